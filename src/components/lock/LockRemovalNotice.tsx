import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { useLockStore } from '../../hooks/useStores';
import { formatInstant } from '../../i18n/formatLock';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { Notice } from '../ui/Notice';

interface LockRemovalNoticeProps {
  /** When true, the notice cannot be dismissed, so another person cannot conceal the removal. */
  isPermanent?: boolean;
}

/** Shows when the PIN reset ("Esqueci o PIN") was requested and when it removed the lock. */
export function LockRemovalNotice({ isPermanent }: LockRemovalNoticeProps): ReactElement | null {
  const reset = useLockStore((state) => state.reset);
  const dismissal = useAction(useLockStore((state) => state.dismissRemovalNotice));
  if (!reset?.removedAt || (reset.isNoticeDismissed && !isPermanent)) return null;

  const action = { label: translate('common.dismissNotice'), onPress: dismissal.runAction };
  return (
    <>
      <Notice
        icon={LockKeyholeOpen}
        message={translate('lock.reset.removed', {
          removedAt: formatInstant(new Date(reset.removedAt)),
          requestedAt: formatInstant(new Date(reset.requestedAt)),
        })}
        action={isPermanent ? undefined : action}
      />
      <SaveErrorNotice error={dismissal.error} />
    </>
  );
}
