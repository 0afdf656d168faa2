import { useEffect } from 'react';

import { selectIsDeletionPending } from '../stores/deletionStore';
import { useIsForeground } from './useIsActive';
import { useServices } from './useServices';
import { useDeletionStore, useFriendsStore, useSettingsStore } from './useStores';

/** Connects the friends store to the network, the app's lifecycle, push and the settings. */
export function useFriendsSync(): void {
  const { network, push } = useServices();
  const isForeground = useIsForeground();
  const isOnline = useFriendsStore((state) => state.isOnline);
  const setOnline = useFriendsStore((state) => state.setOnline);
  const receiveSignal = useFriendsStore((state) => state.receiveSignal);
  const refresh = useFriendsStore((state) => state.refreshFriends);
  const syncProfile = useFriendsStore((state) => state.syncProfile);
  const nickname = useSettingsStore(({ settings }) => settings.nickname);
  const pushEnabled = useSettingsStore(({ settings }) => settings.pushEnabled);
  const isDeletionPending = useDeletionStore(selectIsDeletionPending);

  useEffect(() => network.watchStatus(setOnline), [network, setOnline]);
  useEffect(() => push.onSignal(receiveSignal), [push, receiveSignal]);
  useEffect(() => push.setEnabled(pushEnabled), [push, pushEnabled]);
  useEffect(() => void syncProfile(), [syncProfile, nickname, pushEnabled]);
  useEffect(() => {
    if (isForeground) void refresh();
  }, [refresh, isForeground, isOnline, isDeletionPending]);
}
