import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';

import { translate } from '../../../i18n/translate';
import { ListRow } from '../../ui/ListRow';

export function ChartLink({ variant }: { variant?: 'grouped' }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      variant={variant}
      icon={ChartLine}
      title={translate('diary.chart.open')}
      subtitle={translate('diary.chart.subtitle')}
      onPress={() => navigation.navigate('MoodChart')}
    />
  );
}
