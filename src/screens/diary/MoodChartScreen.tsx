import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactElement, useCallback, useState } from 'react';

import { MoodChart } from '../../components/diary/charts/MoodChart';
import { ScreenerCharts } from '../../components/diary/charts/ScreenerCharts';
import { PeriodPicker } from '../../components/diary/PeriodPicker';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { TextLink } from '../../components/ui/TextLink';
import type { Period } from '../../domain/diary/moodHistory';
import { useQuery } from '../../hooks/useQuery';
import { useMoodEntryStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { translate } from '../../i18n/translate';
import { hasScaleAnswer } from '../../schemas/moodEntry';

const PERIODS: readonly Period[] = [7, 30, 90, 365];

export function MoodChartScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { readHistory, readScreeners } = useMoodEntryStore((state) => state);
  const [period, setPeriod] = useState<Period>(30);
  const { value, loadStatus } = useQuery(
    useCallback(
      () => Promise.all([readHistory(period, today), readScreeners(period, today)]),
      [readHistory, readScreeners, period, today],
    ),
  );
  const [history, results = []] = value ?? [];

  return (
    <Screen>
      <PeriodPicker periods={PERIODS} value={period} onChange={setPeriod} />
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        {history?.entries.some(hasScaleAnswer) ? (
          <MoodChart history={history} />
        ) : (
          <EmptyState
            icon={ChartLine}
            title={translate('diary.chart.emptyTitle')}
            body={translate('diary.chart.emptyBody')}
          />
        )}
        {results.length > 0 && (
          <>
            <ScreenerCharts results={results} />
            <AppText variant="caption" color="textMuted">
              {translate('diary.chart.screenerNote')}
            </AppText>
            <TextLink
              label={translate('diary.chart.openResults')}
              onPress={() => navigation.navigate('ScreenerHistory')}
              className="-mt-3"
            />
          </>
        )}
      </LoadGate>
    </Screen>
  );
}
