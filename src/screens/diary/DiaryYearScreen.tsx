import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { MonthTile } from '../../components/diary/calendar/MonthTile';
import { PeriodHeader } from '../../components/diary/calendar/PeriodHeader';
import { useDiarySelection } from '../../components/diary/calendar/useDiarySelection';
import { YearLegend } from '../../components/diary/calendar/YearLegend';
import { ScaleSwitch } from '../../components/diary/scale/ScaleSwitch';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { getMonth } from '../../domain/common/dates';
import { groupBy } from '../../domain/common/groupBy';
import { getYear, listYearMonths } from '../../domain/diary/calendar';
import { useAppearance } from '../../hooks/useAppearance';
import { useQuery } from '../../hooks/useQuery';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useMoodEntryStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { translate } from '../../i18n/translate';

/** Shows the twelve months of a year. The previous and next buttons skip years without records. */
export function DiaryYearScreen({ route }: StaticScreenProps<{ year: string }>): ReactElement {
  const today = useToday();
  const { isLargeText } = useAppearance();
  const { closeScreen } = useRouteActions();
  const { selectMonth } = useDiarySelection();
  const { scale, readYear } = useMoodEntryStore((state) => state);
  const [year, setYear] = useState(route.params.year);
  const { value, loadStatus } = useQuery(useCallback(() => readYear(year), [readYear, year]));
  const years = [...(value?.storedYears ?? []), getYear(today)].sort();
  const entriesByMonth = groupBy(value?.entries ?? [], ({ date }) => getMonth(date));

  function openMonth(month: string): void {
    selectMonth(month);
    closeScreen();
  }

  return (
    <Screen>
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        <Card variant="flush" className="gap-1 px-2.5 pb-4">
          <PeriodHeader
            previous={{
              label: translate('diary.year.previous'),
              target: years.filter((other) => other < year).at(-1),
            }}
            next={{
              label: translate('diary.year.next'),
              target: years.find((other) => other > year),
            }}
            onChange={setYear}
          >
            <AppText role="heading" variant="heading" aria-live="polite">
              {year}
            </AppText>
          </PeriodHeader>
          {!isLargeText && <ScaleSwitch />}
          <View className="flex-row flex-wrap">
            {listYearMonths(year).map((month) => (
              <MonthTile
                key={month}
                month={month}
                entries={entriesByMonth.get(month) ?? []}
                scale={scale}
                isDisabled={month > getMonth(today) && !entriesByMonth.has(month)}
                onPress={() => openMonth(month)}
              />
            ))}
          </View>
          {!isLargeText && <YearLegend scale={scale} />}
        </Card>
        {!isLargeText && (
          <AppText variant="caption" color="textMuted" className="px-4">
            {translate('diary.year.hint')}
          </AppText>
        )}
      </LoadGate>
    </Screen>
  );
}
