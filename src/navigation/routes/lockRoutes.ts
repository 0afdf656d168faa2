import { LockSettingsScreen } from '../../screens/lock/LockSettingsScreen';
import { UnlockScreen } from '../../screens/lock/UnlockScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const lockRoutes = {
  LockSettings: defineRoute(() => LockSettingsScreen, createHeaderGetter('lock.shortTitle')),
  Unlock: defineRoute(
    () => UnlockScreen,
    ({ isDark }) => ({ isDark }),
  ),
};
