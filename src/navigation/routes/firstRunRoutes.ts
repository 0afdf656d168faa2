import { translate } from '../../i18n/translate';
import { FirstRunNicknameScreen } from '../../screens/firstRun/FirstRunNicknameScreen';
import { FirstRunSpeciesScreen } from '../../screens/firstRun/FirstRunSpeciesScreen';
import { WelcomeScreen } from '../../screens/firstRun/WelcomeScreen';
import { defineRoute } from '../defineRoute';

export const firstRunRoutes = {
  Welcome: defineRoute(
    () => WelcomeScreen,
    () => ({ isScenic: true, title: translate('common.appName') }),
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
