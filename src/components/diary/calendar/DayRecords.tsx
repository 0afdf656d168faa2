import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getMissions } from '../../../content/bundledContent';
import { sortNewestFirst } from '../../../domain/diary/moodHistory';
import { findMissionText } from '../../../domain/mission/mission';
import { useAppearance } from '../../../hooks/useAppearance';
import { useToday } from '../../../hooks/useToday';
import { formatDayHeading } from '../../../i18n/formatDayHeading';
import { translate } from '../../../i18n/translate';
import type { DailyMission } from '../../../schemas/dailyMission';
import type { LocalDate } from '../../../schemas/datedRecord';
import type { DiaryMonth } from '../../../stores/diaryReads';
import { LockOffer } from '../../lock/LockOffer';
import { ScreenerRow } from '../../screeners/ScreenerRow';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ScrollTarget } from '../../ui/ScrollTarget';
import { TextLink } from '../../ui/TextLink';
import { MoodEntryRow } from '../entry/MoodEntryRow';
import { getListableText } from '../../../i18n/formatListedText';

function DoneMissionRow({ mission }: { mission: DailyMission }): ReactElement {
  const { isLargeText } = useAppearance();
  const text = mission.customText
    ? getListableText(mission.customText)
    : findMissionText(getMissions(), mission);
  return (
    <Card variant="flush" className="flex-row items-center gap-3 px-3.5 py-3">
      {!isLargeText && <IconTile icon={Check} tone="accent" />}
      <View className="flex-1">
        <AppText variant="strong">{translate('diary.day.mission')}</AppText>
        {text && (
          <AppText variant="caption" color="textMuted">
            {text}
          </AppText>
        )}
      </View>
    </Card>
  );
}

interface DayRecordsProps {
  date: LocalDate;
  records: DiaryMonth;
  /** When true, scrolls to the heading and the first row. Set it after the user selects `date`. */
  isRevealed: boolean;
}

/** The entries, questionnaire results and done mission of one day. */
export function DayRecords({ date, records, isRevealed }: DayRecordsProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { title, subtitle } = formatDayHeading(date, today);
  const isOnDate = (record: { date: LocalDate }): boolean => record.date === date;
  const [firstRow, ...otherRows] = [
    ...sortNewestFirst(records.entries.filter(isOnDate)).map((entry) => (
      <MoodEntryRow key={entry.id} entry={entry} />
    )),
    ...sortNewestFirst(records.screeners.filter(isOnDate)).map((screener) => (
      <ScreenerRow key={screener.id} screener={screener} />
    )),
    ...records.doneMissions
      .filter(isOnDate)
      .map((mission) => <DoneMissionRow key={mission.date} mission={mission} />),
  ];
  const notes = records.entries.filter(isOnDate).flatMap(({ note }) => note ?? []);
  const canOfferLock =
    notes.length > 0 &&
    notes.every((note) => getListableText(note) !== undefined) &&
    !records.screeners.some((screener) => isOnDate(screener) && screener.crisisFlag);
  const addLink = date <= today && (
    <TextLink
      icon={Plus}
      label={translate('diary.day.add')}
      onPress={() => navigation.navigate('CheckIn', date === today ? {} : { pastDate: date })}
      className="px-2.5"
    />
  );

  return (
    <View className="gap-2">
      <ScrollTarget key={date} isDisabled={!isRevealed} className="gap-2">
        <AppText role="heading" variant="label" color="textMuted" className="px-2.5">
          {`${title}, ${subtitle}`}
        </AppText>
        {firstRow ?? (
          <Card variant="flush" className="px-1.5 pt-3.5">
            <AppText color="textMuted" className="px-2.5">
              {translate('diary.day.empty')}
            </AppText>
            {addLink}
          </Card>
        )}
      </ScrollTarget>
      {otherRows}
      {canOfferLock && <LockOffer />}
      {firstRow && addLink}
    </View>
  );
}
