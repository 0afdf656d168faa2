import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { getRemovalTimeMs } from '../../domain/lock/lockRules';
import { useLockStore } from '../../hooks/useStores';
import { formatInstant, roundUpToMinute } from '../../i18n/formatLock';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';

/**
 * Shows when the pending reset will remove the lock. Render it above the keypad, so the owner sees
 * it.
 */
export function ResetWaitNotice(): ReactElement | null {
  const removalTimeMs = useLockStore(({ reset }) => getRemovalTimeMs(reset));
  const hasPin = useLockStore(({ lock }) => lock !== null);
  if (removalTimeMs === null) return null;

  const instant = formatInstant(roundUpToMinute(removalTimeMs));
  const messageKey = hasPin ? 'lock.reset.waiting' : 'lock.reset.waitingDamaged';
  return <Notice icon={Clock} message={translate(messageKey, { instant })} />;
}
