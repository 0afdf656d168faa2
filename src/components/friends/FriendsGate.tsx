import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';

import type { FriendsList } from '../../domain/friends/friends';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useFriendsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { FriendsErrorNotice } from './FriendsErrorNotice';
import { FriendsIntroduction } from './FriendsIntroduction';
import { FriendsOverview } from './FriendsOverview';

/** Refreshes on focus, shows why Friends is unavailable, and passes the list to `children`. */
export function FriendsGate({
  children,
}: {
  children(list: FriendsList): ReactNode;
}): ReactElement {
  const { access, list, error, isOnline, refreshFriends } = useFriendsStore((state) => state);
  useLoadOnFocus(refreshFriends);

  function renderNotice(): ReactElement {
    if (access === 'deletionPending') {
      return <Notice icon={CloudOff} message={translate('friends.deletionPending')} />;
    }
    if (!isOnline) return <Notice icon={WifiOff} message={translate('friends.offline')} />;
    return <FriendsErrorNotice error={error} onRetry={refreshFriends} />;
  }

  function renderContent(): ReactNode {
    if (list) return children(list);
    if (access === 'introduction') return <FriendsIntroduction />;
    const isUnavailable = access === 'deletionPending' || !isOnline || error;
    return isUnavailable ? <FriendsOverview /> : <Skeleton />;
  }

  return (
    <>
      {renderNotice()}
      {renderContent()}
    </>
  );
}
