import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { type ReactElement, useCallback, useState } from 'react';

import { ChartLink } from '../../components/diary/charts/ChartLink';
import { PatternCard } from '../../components/diary/patterns/PatternCard';
import { TagCounts } from '../../components/diary/patterns/TagCounts';
import { PeriodPicker } from '../../components/diary/PeriodPicker';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import type { Period } from '../../domain/diary/moodHistory';
import {
  getUnmetRequirement,
  getPatternKey,
  GROUP_MIN_DAY_COUNT,
} from '../../domain/diary/patterns';
import { findTags } from '../../domain/diary/tags';
import { useQuery } from '../../hooks/useQuery';
import { useDiaryTagStore, useMoodEntryStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { translate } from '../../i18n/translate';

const PERIODS: readonly Period[] = [30, 90, 365];

export function PatternsScreen(): ReactElement {
  const today = useToday();
  const readPatterns = useMoodEntryStore((state) => state.readPatterns);
  const { tags, loadTags } = useDiaryTagStore((state) => state);
  const [period, setPeriod] = useState<Period>(90);
  const { value: analysis, loadStatus } = useQuery(
    useCallback(async () => {
      await loadTags();
      return readPatterns(period, today);
    }, [loadTags, readPatterns, period, today]),
  );

  return (
    <Screen>
      <PeriodPicker periods={PERIODS} value={period} onChange={setPeriod} />
      <AppText variant="caption" color="textMuted">
        {translate('diary.patterns.introduction')}
      </AppText>
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        {analysis?.patterns.flatMap((pattern) =>
          findTags(tags, [pattern.tagId]).map((tag) => (
            <PatternCard key={getPatternKey(pattern)} pattern={pattern} tag={tag} />
          )),
        )}
        {analysis?.patterns.length === 0 && (
          <EmptyState
            icon={ChartNoAxesColumn}
            title={translate('diary.patterns.noneTitle')}
            body={translate(`diary.patterns.missing.${getUnmetRequirement(analysis)}`, {
              minDayCount: GROUP_MIN_DAY_COUNT,
            })}
          />
        )}
        <ChartLink />
        {analysis && analysis.tagCounts.length > 0 && <TagCounts analysis={analysis} />}
      </LoadGate>
    </Screen>
  );
}
