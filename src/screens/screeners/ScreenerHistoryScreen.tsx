import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useCallback, useState } from 'react';

import { ScreenerCharts } from '../../components/diary/charts/ScreenerCharts';
import { ListScreen } from '../../components/layout/ListScreen';
import { ScreenerRow } from '../../components/screeners/ScreenerRow';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useScreenerStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

const PAGE_SIZE = 20;

export function ScreenerHistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const { results, hasOlderResults, loadResults } = useScreenerStore((state) => state);
  const [minCount, setMinCount] = useState(PAGE_SIZE);
  const loadStatus = useLoadOnFocus(
    useCallback(() => loadResults(minCount), [loadResults, minCount]),
  );
  return (
    <ListScreen
      items={loadStatus === 'ready' ? results : []}
      getKey={({ id }) => id}
      renderItem={(screener) => <ScreenerRow screener={screener} />}
      footer={
        hasOlderResults &&
        loadStatus === 'ready' && (
          <Button
            variant="secondary"
            label={translate('screeners.history.showOlder')}
            onPress={() => setMinCount(results.length + PAGE_SIZE)}
          />
        )
      }
    >
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        <ScreenerCharts results={results} minCount={2} />
        {results.length > 0 ? (
          <AppText variant="caption" color="textMuted">
            {translate('screeners.history.note')}
          </AppText>
        ) : (
          <EmptyState
            icon={Archive}
            title={translate('screeners.history.emptyTitle')}
            body={translate('screeners.history.emptyBody')}
          >
            <Button
              variant="secondary"
              label={translate('screeners.history.emptyAction')}
              onPress={navigation.goBack}
            />
          </EmptyState>
        )}
      </LoadGate>
    </ListScreen>
  );
}
