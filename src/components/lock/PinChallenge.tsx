import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLockStore } from '../../hooks/useStores';
import { formatAtTime, formatTime } from '../../i18n/formatDate';
import { roundUpToMinute } from '../../i18n/formatLock';
import { translate } from '../../i18n/translate';
import { selectRetryTimeMs } from '../../stores/lockStore';
import { EmptyState } from '../ui/EmptyState';
import { PinPad } from './PinPad';

interface PinChallengeProps {
  hint: string;
  onVerified?(): void;
}

function RetryDelay({ retryTimeMs }: { retryTimeMs: number }): ReactElement {
  const count = useLockStore(({ lock }) => lock?.failures?.count ?? 0);
  const body = translate('lock.delayed', {
    count,
    atTime: formatAtTime(formatTime(roundUpToMinute(retryTimeMs))),
  });
  useAnnouncement(body);
  return <EmptyState icon={Clock} title={translate('lock.delayedTitle')} body={body} />;
}

function PinEntry({ hint, onVerified }: PinChallengeProps): ReactElement {
  const verifyPin = useLockStore((state) => state.verifyPin);
  const [isRefused, setIsRefused] = useState(false);
  const verification = useAction(async (pin: string) => {
    setIsRefused(false);
    if (await verifyPin(pin)) onVerified?.();
    else setIsRefused(true);
  });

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

/**
 * Asks for the stored PIN. During a retry delay, it shows the delay's end time instead of the
 * keypad.
 */
export function PinChallenge(props: PinChallengeProps): ReactElement {
  const retryTimeMs = useLockStore(selectRetryTimeMs);
  return retryTimeMs === null ? <PinEntry {...props} /> : <RetryDelay retryTimeMs={retryTimeMs} />;
}
