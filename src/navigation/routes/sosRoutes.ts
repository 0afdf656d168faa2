import { translate } from '../../i18n/translate';
import { BallScreen } from '../../screens/sos/BallScreen';
import { CuteAnimalsScreen } from '../../screens/sos/CuteAnimalsScreen';
import { FarmScreen } from '../../screens/sos/FarmScreen';
import { defineRoute } from '../defineRoute';

export const sosRoutes = {
  Farm: defineRoute(
    () => FarmScreen,
    () => ({ title: translate('sos.farm.title'), isDark: true }),
  ),
  Ball: defineRoute(
    () => BallScreen,
    () => ({ title: translate('sos.ball.title'), isDark: true }),
  ),
  CuteAnimals: defineRoute(
    () => CuteAnimalsScreen,
    () => ({ title: translate('sos.gallery.title'), isDark: true }),
  ),
};
