import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ReadyMessage } from './ReadyMessage';

export function MessageCard({ phone }: { phone?: string }): ReactElement {
  return (
    <Card className="gap-2">
      <AppText role="heading" variant="strong">
        {translate('contact.message.title')}
      </AppText>
      <ReadyMessage phone={phone} />
    </Card>
  );
}
