import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getYear } from '../../../domain/diary/calendar';
import { getDayAnswer, groupByDate } from '../../../domain/diary/dayValues';
import { useMoodEntryStore } from '../../../hooks/useStores';
import { describeAnswer } from '../../../i18n/formatScale';
import { translate } from '../../../i18n/translate';
import type { LocalDate } from '../../../schemas/datedRecord';
import type { MoodEntry } from '../../../schemas/moodEntry';
import { Card } from '../../ui/Card';
import { AnswerMark } from '../scale/AnswerMark';
import { ScaleSwitch } from '../scale/ScaleSwitch';
import { DAY_MARK_SIZE, DayGrid, type DayMark } from './DayGrid';
import { MonthHeader } from './MonthHeader';
import { useDiarySelection } from './useDiarySelection';

interface MonthCardProps {
  /** The entries of the selected month. */
  entries: readonly MoodEntry[];
  onSelectMonth(month: string): void;
  onSelectDate(date: LocalDate): void;
}

export function MonthCard({ entries, onSelectMonth, onSelectDate }: MonthCardProps): ReactElement {
  const navigation = useNavigation();
  const scale = useMoodEntryStore((state) => state.scale);
  const { month, date } = useDiarySelection();
  const entriesByDate = groupByDate(entries);

  function findMark(markedDate: LocalDate): DayMark | undefined {
    const dayEntries = entriesByDate.get(markedDate);
    if (!dayEntries) return undefined;
    const answer = getDayAnswer(dayEntries, scale);
    return {
      picture: <AnswerMark scale={scale} answer={answer} size={DAY_MARK_SIZE} />,
      description:
        answer === undefined
          ? translate('diary.calendar.hasEntry')
          : describeAnswer(scale, answer).toLowerCase(),
    };
  }

  return (
    <Card variant="flush" className="pb-2">
      <MonthHeader
        month={month}
        onChange={onSelectMonth}
        onOpenYear={() => navigation.navigate('DiaryYear', { year: getYear(month) })}
      />
      <View className="px-2.5 pb-2">
        <ScaleSwitch />
      </View>
      <DayGrid month={month} selectedDate={date} findMark={findMark} onSelect={onSelectDate} />
    </Card>
  );
}
