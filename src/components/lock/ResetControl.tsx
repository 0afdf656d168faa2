import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getRemovalTimeMs, RESET_WAIT_HOURS } from '../../domain/lock/lockRules';
import { useLockStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { ConfirmedAction } from '../ui/ConfirmedAction';
import { TextLink } from '../ui/TextLink';

/** Requests a PIN reset after a confirmation. It renders nothing while a reset is pending. */
export function ResetControl(): ReactElement | null {
  const requestReset = useLockStore((state) => state.requestReset);
  const isWaiting = useLockStore(({ reset }) => getRemovalTimeMs(reset) !== null);
  const hasPin = useLockStore(({ lock }) => lock !== null);
  if (isWaiting) return null;

  return (
    <ConfirmedAction
      question={translate(hasPin ? 'lock.reset.question' : 'lock.reset.questionDamaged', {
        hours: RESET_WAIT_HOURS,
      })}
      confirmLabel={translate('lock.reset.confirm')}
      onConfirm={requestReset}
      renderError={(error) => <SaveErrorNotice error={error} />}
      renderTrigger={(showQuestion) => (
        <View className="flex-row justify-center">
          <TextLink
            label={translate(hasPin ? 'lock.reset.open' : 'lock.reset.openDamaged')}
            onPress={showQuestion}
          />
        </View>
      )}
    />
  );
}
