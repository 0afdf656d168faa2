import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useLockStore } from '../../hooks/useStores';
import { formatTime } from '../../i18n/formatDate';
import { roundUpToMinute } from '../../i18n/formatLock';
import { translate } from '../../i18n/translate';
import { selectRetryTimeMs } from '../../stores/lockStore';
import { Notice } from '../ui/Notice';
import { PinPad } from './PinPad';

interface PinChallengeProps {
  hint?: string;
  onVerified?(): void;
}

/** Asks for the stored PIN. During a retry delay, the time of its end replaces the keypad. */
export function PinChallenge({ hint, onVerified }: PinChallengeProps): ReactElement {
  const verifyPin = useLockStore((state) => state.verifyPin);
  const retryTimeMs = useLockStore(selectRetryTimeMs);
  const failureCount = useLockStore(({ lock }) => lock?.failures?.count);
  const [isRefused, setIsRefused] = useState(false);
  const verification = useAction(async (pin: string) => {
    setIsRefused(false);
    if (await verifyPin(pin)) onVerified?.();
    else setIsRefused(true);
  });

  if (retryTimeMs !== null) {
    const time = formatTime(roundUpToMinute(retryTimeMs));
    return (
      <Notice
        icon={Clock}
        message={translate('lock.delayed', { count: failureCount ?? 0, time })}
      />
    );
  }

  const refusal = isRefused ? translate('lock.wrongPin') : undefined;
  return (
    <PinPad
      title={translate('lock.enterPin')}
      hint={hint}
      error={verification.error ? translate('lock.verificationFailed') : refusal}
      onSubmit={verification.runAction}
    />
  );
}
