import { BallScreen } from '../../screens/sos/BallScreen';
import { CuteAnimalsScreen } from '../../screens/sos/CuteAnimalsScreen';
import { FarmScreen } from '../../screens/sos/FarmScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const sosRoutes = {
  Farm: defineRoute(
    () => FarmScreen,
    createHeaderGetter('sos.farm.title', { isDark: true }),
    'public',
  ),
  Ball: defineRoute(
    () => BallScreen,
    createHeaderGetter('sos.ball.title', { isDark: true }),
    'public',
  ),
  CuteAnimals: defineRoute(
    () => CuteAnimalsScreen,
    createHeaderGetter('sos.gallery.title', { isDark: true }),
    'public',
  ),
};
