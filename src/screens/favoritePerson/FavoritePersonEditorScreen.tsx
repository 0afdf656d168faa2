import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export function FavoritePersonEditorScreen(): ReactElement {
  return <Screen />;
}
