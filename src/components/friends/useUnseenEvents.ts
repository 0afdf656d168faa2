import type { Friend } from '../../../contract/models';
import { type FriendEventKind, listUnseenEventKinds } from '../../domain/friends/friendEvents';
import { useFriendsStore, useSettingsStore } from '../../hooks/useStores';

/**
 * Returns a function that lists the events of a friend that need a notice. A new friend needs one
 * even when `pushEnabled` is false, because anyone with the code can join the list.
 */
export function useUnseenEvents(): (friend: Friend) => FriendEventKind[] {
  const list = useFriendsStore((state) => state.list);
  const activity = useFriendsStore((state) => state.activity);
  const pushEnabled = useSettingsStore(({ settings }) => settings.pushEnabled);
  return (friend) =>
    list
      ? listUnseenEventKinds(list, activity, friend).filter(
          (kind) => pushEnabled || kind === 'friendship',
        )
      : [];
}
