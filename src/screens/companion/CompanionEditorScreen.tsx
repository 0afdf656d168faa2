import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export function CompanionEditorScreen(): ReactElement {
  return <Screen />;
}
