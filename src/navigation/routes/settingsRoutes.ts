import { CompanionEditorScreen } from '../../screens/companion/CompanionEditorScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { defineRoute } from '../defineRoute';

export const settingsRoutes = {
  CompanionEditor: defineRoute(() => CompanionEditorScreen),
  Settings: defineRoute(() => SettingsScreen),
};
