import { type ReactElement, useContext } from 'react';

import { AppText } from '../ui/AppText';
import { OverflowTitleContext } from './ScreenFrame';

export function OverflowTitle(): ReactElement | null {
  const title = useContext(OverflowTitleContext);
  if (!title) return null;
  return (
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
  );
}
