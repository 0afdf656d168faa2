import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { useLockStore } from '../../hooks/useStores';
import { formatInstant } from '../../i18n/formatLock';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { Notice } from '../ui/Notice';

interface LockRemovalNoticeProps {
  /** The notice stays until a new PIN is set, so that another person cannot hide the removal. */
  isPermanent?: boolean;
}

/** Says when "Esqueci o PIN" removed the lock. */
export function LockRemovalNotice({ isPermanent }: LockRemovalNoticeProps): ReactElement | null {
  const reset = useLockStore((state) => state.reset);
  const dismissal = useAction(useLockStore((state) => state.dismissRemovalNotice));
  if (!reset?.removedAt || (reset.isNoticeDismissed && !isPermanent)) return null;

  const action = { label: translate('common.readProblem.dismiss'), onPress: dismissal.runAction };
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
