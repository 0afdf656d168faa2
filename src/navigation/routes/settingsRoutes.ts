import { CompanionEditorScreen } from '../../screens/companion/CompanionEditorScreen';
import { CompanionNameScreen } from '../../screens/companion/CompanionNameScreen';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { ComfortScreen } from '../../screens/settings/ComfortScreen';
import { NicknameScreen } from '../../screens/settings/NicknameScreen';
import { ReminderScreen } from '../../screens/settings/ReminderScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const settingsRoutes = {
  About: defineRoute(() => AboutScreen, createHeaderGetter('about.title')),
  Comfort: defineRoute(() => ComfortScreen, createHeaderGetter('settings.links.Comfort.title')),
  CompanionEditor: defineRoute(
    () => CompanionEditorScreen,
    () => ({ isScenic: true }),
  ),
  CompanionName: defineRoute(
    () => CompanionNameScreen,
    createHeaderGetter('companionEditor.title'),
  ),
  Nickname: defineRoute(() => NicknameScreen, createHeaderGetter('settings.nickname.title')),
  Reminder: defineRoute(() => ReminderScreen, createHeaderGetter('reminder.title')),
  Settings: defineRoute(() => SettingsScreen, createHeaderGetter('settings.title')),
};
