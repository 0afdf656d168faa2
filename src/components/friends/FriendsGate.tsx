import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import type { FriendsList } from '../../domain/friends/friends';
import { useIsScreenFocused } from '../../hooks/useIsActive';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useFriendPictureStore, useFriendsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { FriendsApiError } from '../../services/friendsApi';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { describeFriendsError } from './describeFriendsError';
import { FriendsIntroduction } from './FriendsIntroduction';
import { FriendsOverview } from './FriendsOverview';

/**
 * Refreshes a stale list on focus, shows why Friends is unavailable, and passes the list to
 * `children`.
 */
export function FriendsGate({
  children,
}: {
  children(list: FriendsList): ReactNode;
}): ReactElement {
  const { access, list, error, isOnline, isRefreshing, refreshFriends } = useFriendsStore(
    (state) => state,
  );
  const pictureStatus = useLoadOnFocus(useFriendPictureStore((state) => state.loadPictures));
  const isFocused = useIsScreenFocused();
  const retryAction = {
    label: translate(isRefreshing ? 'friends.wait' : 'common.retry'),
    onPress: () => refreshFriends('user'),
  };

  useEffect(() => {
    if (isFocused) void refreshFriends('focus');
  }, [isFocused, refreshFriends]);

  function renderNotice(): ReactNode {
    if (access === 'deletionPending') {
      return <Notice icon={CloudOff} message={translate('friends.errors.deletion_pending')} />;
    }
    if (!isOnline) {
      const action = access === 'open' ? retryAction : undefined;
      return <Notice icon={WifiOff} message={translate('friends.offline')} action={action} />;
    }
    if (!error) return null;
    const isConfigured = !(error instanceof FriendsApiError && error.code === 'not_configured');
    const cause = describeFriendsError(error);
    return (
      <Notice
        message={list ? `${translate('friends.refresh.failed')} ${cause}` : cause}
        action={isConfigured ? retryAction : undefined}
      />
    );
  }

  function renderContent(): ReactNode {
    if (list) return pictureStatus === 'loading' ? <Skeleton /> : children(list);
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
