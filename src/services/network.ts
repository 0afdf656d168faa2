import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from './subscription';

export interface Network {
  /** Calls `handler` with the current status, then on each change. Unknown counts as online. */
  watchStatus(handler: (isOnline: boolean) => void): Unsubscribe;
}

export function createDeviceNetwork(): Network {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watchStatus: (handler) =>
      NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false)),
  };
}
