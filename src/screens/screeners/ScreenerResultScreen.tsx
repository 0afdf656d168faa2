import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ScreenerResultDetails } from '../../components/screeners/ScreenerResultDetails';
import type { Screener } from '../../schemas/screener';

export function ScreenerResultScreen({
  route,
}: StaticScreenProps<{ screener: Screener }>): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenerResultDetails screener={route.params.screener} onRemoved={navigation.goBack} />
    </Screen>
  );
}
