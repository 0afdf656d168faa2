import type { PropsWithChildren, ReactElement } from 'react';

import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from './AppText';
import { Card } from './Card';

export function FactCard({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  // Large text hides the icons, so space separates the rows.
  const { isLargeText } = useAppearance();
  return (
    <Card className={isLargeText ? 'gap-6' : 'gap-3'}>
      {title && (
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
      )}
      {children}
    </Card>
  );
}
