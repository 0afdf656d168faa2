import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export function ScreenersScreen(): ReactElement {
  return <Screen />;
}
