import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** A titled card of `FactRow`s. */
export function FactCard({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Card className="gap-2.5">
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
