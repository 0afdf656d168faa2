import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Screen } from './Screen';

export function ErrorView({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <Screen footer={<Button label={translate('common.retry')} onPress={onRetry} />}>
      <EmptyState
        icon={Wrench}
        title={translate('common.errorScreen.title')}
        body={translate('common.errorScreen.body')}
      />
      <Notice isStatic message={translate('common.errorScreen.crisisLine')} />
    </Screen>
  );
}
