import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCheckInStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { LoadGate } from '../storage/LoadGate';
import { ReadProblemNotice } from '../storage/ReadProblemNotice';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { TextLink } from '../ui/TextLink';
import { ChartLegend } from './ChartLegend';
import { MoodChart } from './MoodChart';
import { PeriodPicker } from './PeriodPicker';
import { useMoodHistory } from './useMoodHistory';

export function HistoryCard(): ReactElement {
  const navigation = useNavigation();
  const { period, setPeriod } = useCheckInStore((state) => state);
  const { history, loadStatus } = useMoodHistory();
  return (
    <Card className="gap-3">
      <PeriodPicker value={period} onChange={setPeriod} />
      <LoadGate status={loadStatus} skeletonRowCount={2}>
        <ReadProblemNotice />
        {history?.entries.length ? (
          <View className="-mb-2">
            <MoodChart history={history} />
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <ChartLegend />
              <TextLink
                label={translate('diary.openList')}
                onPress={() => navigation.navigate('MoodEntries')}
              />
            </View>
          </View>
        ) : (
          <View className="items-center gap-1 py-3">
            <IconTile icon={ChartLine} />
            <AppText variant="strong" className="mt-1 text-center">
              {translate('diary.emptyTitle')}
            </AppText>
            <AppText variant="caption" color="textMuted" className="text-center">
              {translate('diary.emptyChart')}
            </AppText>
          </View>
        )}
      </LoadGate>
    </Card>
  );
}
