import { BreathingScreen } from '../../screens/crisis/BreathingScreen';
import { CrisisScreen } from '../../screens/crisis/CrisisScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const crisisRoutes = {
  Crisis: defineRoute(
    () => CrisisScreen,
    ({ isDark }) => ({ isDark }),
    'public',
  ),
  Breathing: defineRoute(
    () => BreathingScreen,
    createHeaderGetter('breathing.title', { isDark: true }),
    'public',
  ),
};
