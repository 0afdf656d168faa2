import { listFriendNotices, type FriendNotice } from '../../domain/friends/friends';
import { useFriendsStore, useSettingsStore } from '../../hooks/useStores';

/** Returns the unseen events, newest first. `pushEnabled` governs signals, not new friends. */
export function useFriendNotices(): FriendNotice[] {
  const { list, pushedSignals, activity } = useFriendsStore((state) => state);
  const pushEnabled = useSettingsStore(({ settings }) => settings.pushEnabled);
  return listFriendNotices(
    list?.friends ?? [],
    pushEnabled ? pushedSignals : [],
    activity.seenAtByFriendId,
  );
}
