import { SettingsButton } from '../../components/home/SettingsButton';
import { translate } from '../../i18n/translate';
import { DiaryScreen } from '../../screens/diary/DiaryScreen';
import { FriendsScreen } from '../../screens/friends/FriendsScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { PracticeScreen } from '../../screens/practice/PracticeScreen';
import { SosScreen } from '../../screens/sos/SosScreen';
import { defineRoute } from '../defineRoute';

export const tabRoutes = {
  Home: defineRoute(
    () => HomeScreen,
    () => ({ isScenic: true, leftButton: <SettingsButton /> }),
  ),
  Practice: defineRoute(
    () => PracticeScreen,
    () => ({ title: translate('common.tabs.Practice') }),
  ),
  Sos: defineRoute(
    () => SosScreen,
    () => ({ title: translate('common.tabs.Sos'), isDark: true }),
  ),
  Diary: defineRoute(
    () => DiaryScreen,
    () => ({ title: translate('common.tabs.Diary') }),
  ),
  Friends: defineRoute(
    () => FriendsScreen,
    () => ({ title: translate('common.tabs.Friends') }),
  ),
};

export type TabName = keyof typeof tabRoutes;
