import { useEffect } from 'react';

import { DAY_MS } from '../../contract/limits';
import { getDuoEndMs } from '../domain/friends/friends';
import { selectIsDeletionPending } from '../stores/deletionStore';
import { useIsForeground } from './useIsActive';
import { useServices } from './useServices';
import { useDeletionStore, useFriendsStore, useSettingsStore } from './useStores';

/** The second refresh covers a phone whose clock is ahead of the server's. */
const DATE_CHANGE_DELAYS_MS = [0, 60_000];

/** Connects the friends store to the network, the app's lifecycle, the date, push and the settings. */
export function useFriendsSync(): void {
  const { clock, network, push } = useServices();
  const isForeground = useIsForeground();
  const isOnline = useFriendsStore((state) => state.isOnline);
  const setOnline = useFriendsStore((state) => state.setOnline);
  const receiveSignal = useFriendsStore((state) => state.receiveSignal);
  const refreshFriends = useFriendsStore((state) => state.refreshFriends);
  const syncProfile = useFriendsStore((state) => state.syncProfile);
  const duoDate = useFriendsStore(({ list }) => list?.friends[0]?.duo.date);
  const nickname = useSettingsStore(({ settings }) => settings.nickname);
  const pushEnabled = useSettingsStore(({ settings }) => settings.pushEnabled);
  const isDeletionPending = useDeletionStore(selectIsDeletionPending);

  useEffect(() => network.watchStatus(setOnline), [network, setOnline]);
  useEffect(() => push.onSignal(receiveSignal), [push, receiveSignal]);
  useEffect(() => push.setEnabled(pushEnabled), [push, pushEnabled]);
  useEffect(() => void syncProfile(), [syncProfile, nickname, pushEnabled]);
  useEffect(() => {
    if (isForeground) void refreshFriends('lifecycle');
  }, [refreshFriends, isForeground, isOnline, isDeletionPending]);
  useEffect(() => {
    if (!duoDate || !isForeground) return;
    const remainingMs = Math.min(getDuoEndMs(duoDate) - clock.getNow().getTime(), DAY_MS);
    const timeoutIds = DATE_CHANGE_DELAYS_MS.map((delayMs) => remainingMs + delayMs)
      .filter((delayMs) => delayMs > 0)
      .map((delayMs) => setTimeout(() => void refreshFriends('lifecycle'), delayMs));
    return () => timeoutIds.forEach(clearTimeout);
  }, [clock, refreshFriends, duoDate, isForeground]);
}
