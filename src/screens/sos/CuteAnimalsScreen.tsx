import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { Gallery } from '../../components/sos/Gallery';

export function CuteAnimalsScreen(): ReactElement {
  return (
    <Screen>
      <Gallery />
    </Screen>
  );
}
