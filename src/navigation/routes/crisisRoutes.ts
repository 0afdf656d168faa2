import { translate } from '../../i18n/translate';
import { BreathingScreen } from '../../screens/crisis/BreathingScreen';
import { CrisisScreen } from '../../screens/crisis/CrisisScreen';
import { defineRoute } from '../defineRoute';

export const crisisRoutes = {
  Crisis: defineRoute(
    () => CrisisScreen,
    ({ isDark }) => ({ isDark }),
  ),
  Breathing: defineRoute(
    () => BreathingScreen,
    () => ({ title: translate('breathing.title'), isDark: true }),
  ),
};
