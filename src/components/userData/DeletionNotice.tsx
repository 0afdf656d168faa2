import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { useDeletionStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';

const SERVER_NOTICES = {
  serverQueued: { icon: Cloud, textName: 'serverInProgress' },
  deletingServer: { icon: Cloud, textName: 'serverInProgress' },
  serverOffline: { icon: CloudOff, textName: 'serverOffline' },
  serverFailed: { icon: CloudOff, textName: 'serverFailed' },
} as const;

/** Reports which parts of "delete all" are confirmed as finished, and which is pending. */
export function DeletionNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { status, isLocalDataDeleted, isMarkerStored, resumeServerDeletion } = useDeletionStore(
    (state) => state,
  );
  const retryLabel = translate('common.retry');

  if (status === 'none' || status === 'deletingLocal') return null;
  if (status === 'localFailed') {
    const action = { label: retryLabel, onPress: () => navigation.navigate('DeleteAll') };
    return (
      <Notice
        tone="crisis"
        message={translate('userData.deletionStatus.localFailed')}
        action={action}
      />
    );
  }
  if (status === 'finished') {
    const message = translate(
      `userData.deletionStatus.${isLocalDataDeleted ? 'allDeleted' : 'serverDeleted'}`,
    );
    return <Notice tone="primary" icon={CircleCheck} message={message} />;
  }

  const { icon, textName } = SERVER_NOTICES[status];
  const sentences = [
    isLocalDataDeleted && translate('userData.deletionStatus.phoneDeleted'),
    translate(`userData.deletionStatus.${textName}`),
    !isMarkerStored && translate('userData.deletionStatus.markerUnsaved'),
  ];
  const retryAction = {
    label: retryLabel,
    onPress: () => void resumeServerDeletion({ isOnline: true }),
  };
  return (
    <Notice
      tone={status === 'serverFailed' ? 'accent' : 'primary'}
      icon={icon}
      message={sentences.filter(Boolean).join(' ')}
      action={status === 'serverFailed' ? retryAction : undefined}
    />
  );
}
