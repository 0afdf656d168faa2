import { AppState } from 'react-native';

import type { Unsubscribe } from './subscription';

export interface Lifecycle {
  isForeground(): boolean;
  onChange(handler: (isForeground: boolean) => void): Unsubscribe;
}

export const deviceLifecycle: Lifecycle = {
  // iOS reports "inactive" during launch and system prompts, while the app is still visible.
  isForeground: () => AppState.currentState !== 'background',
  onChange(handler) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') handler(state !== 'background');
    });
    return () => subscription.remove();
  },
};
