import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { useUserDataStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';

/** States only the parts of "delete all" that are known to be finished, and the pending one. */
export function DeletionNotice(): ReactElement | null {
  const { eraseOutcome, isServerDeletionPending, isServerDeletionFinished } = useUserDataStore(
    (state) => state,
  );

  if (isServerDeletionPending) {
    const sentences = [
      eraseOutcome?.isPhoneErased && translate('userData.deletionStatus.phoneErased'),
      translate('userData.deletionStatus.serverPending'),
      eraseOutcome?.isMarkerStored === false && translate('userData.deletionStatus.markerUnsaved'),
    ];
    return <Notice tone="primary" icon={CloudOff} message={sentences.filter(Boolean).join(' ')} />;
  }
  if (!isServerDeletionFinished) return null;

  const status = eraseOutcome?.isPhoneErased ? 'allErased' : 'serverErased';
  return (
    <Notice
      tone="primary"
      icon={CircleCheck}
      message={translate(`userData.deletionStatus.${status}`)}
    />
  );
}
