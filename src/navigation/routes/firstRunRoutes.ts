import { FirstRunNicknameScreen } from '../../screens/firstRun/FirstRunNicknameScreen';
import { FirstRunSpeciesScreen } from '../../screens/firstRun/FirstRunSpeciesScreen';
import { WelcomeScreen } from '../../screens/firstRun/WelcomeScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const firstRunRoutes = {
  Welcome: defineRoute(
    () => WelcomeScreen,
    createHeaderGetter('common.appName', { isScenic: true, isRoot: true }),
  ),
  FirstRunNickname: defineRoute(
    () => FirstRunNicknameScreen,
    () => ({ isScenic: true }),
  ),
  FirstRunSpecies: defineRoute(
    () => FirstRunSpeciesScreen,
    () => ({ isScenic: true }),
  ),
};
