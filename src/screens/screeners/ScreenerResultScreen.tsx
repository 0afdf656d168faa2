import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ScreenerResultDetails } from '../../components/screeners/ScreenerResultDetails';
import { useRouteActions } from '../../hooks/useRouteActions';
import type { Screener } from '../../schemas/screener';

export function ScreenerResultScreen({
  route,
}: StaticScreenProps<{ screener: Screener }>): ReactElement {
  const { closeScreen } = useRouteActions();
  return (
    <Screen>
      <ScreenerResultDetails screener={route.params.screener} onRemoved={closeScreen} />
    </Screen>
  );
}
