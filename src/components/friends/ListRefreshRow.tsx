import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFriendsStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { formatSignalTime } from '../../i18n/formatFriend';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { TextLink } from '../ui/TextLink';

/** Shows the time of the last refresh, with a link that refreshes the list. */
export function ListRefreshRow(): ReactElement {
  const refreshedAtMs = useFriendsStore((state) => state.refreshedAtMs);
  const isRefreshing = useFriendsStore((state) => state.isRefreshing);
  const refreshFriends = useFriendsStore((state) => state.refreshFriends);
  const time = formatSignalTime(new Date(refreshedAtMs).toISOString(), useToday());
  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText variant="caption" color="textMuted" className="shrink">
        {translate('friends.refresh.time', { time })}
      </AppText>
      <TextLink
        icon={RefreshCw}
        label={translate(isRefreshing ? 'friends.wait' : 'friends.refresh.action')}
        onPress={() => refreshFriends('user')}
      />
    </View>
  );
}
