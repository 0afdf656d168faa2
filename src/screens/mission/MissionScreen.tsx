import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export function MissionScreen(): ReactElement {
  return <Screen />;
}
