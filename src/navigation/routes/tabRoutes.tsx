import { SettingsButton } from '../../components/home/SettingsButton';
import { DiaryScreen } from '../../screens/diary/DiaryScreen';
import { FriendsScreen } from '../../screens/friends/FriendsScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { PracticeScreen } from '../../screens/practice/PracticeScreen';
import { SosScreen } from '../../screens/sos/SosScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const tabRoutes = {
  Home: defineRoute(
    () => HomeScreen,
    () => ({ isScenic: true, leftButton: <SettingsButton /> }),
  ),
  Practice: defineRoute(() => PracticeScreen, createHeaderGetter('common.tabs.Practice')),
  Sos: defineRoute(
    () => SosScreen,
    createHeaderGetter('common.tabs.Sos', { isDark: true }),
    'public',
  ),
  Diary: defineRoute(() => DiaryScreen, createHeaderGetter('common.tabs.Diary')),
  Friends: defineRoute(() => FriendsScreen, createHeaderGetter('common.tabs.Friends')),
};

export type TabName = keyof typeof tabRoutes;
