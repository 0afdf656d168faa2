import { translate } from '../../i18n/translate';
import { SafetyPlanContactScreen } from '../../screens/safetyPlan/SafetyPlanContactScreen';
import { SafetyPlanEditorScreen } from '../../screens/safetyPlan/SafetyPlanEditorScreen';
import { SafetyPlanPartScreen } from '../../screens/safetyPlan/SafetyPlanPartScreen';
import { SafetyPlanScreen } from '../../screens/safetyPlan/SafetyPlanScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const safetyPlanRoutes = {
  SafetyPlan: defineRoute(
    () => SafetyPlanScreen,
    createHeaderGetter('safetyPlan.shortTitle', { isDark: true }),
    'public',
  ),
  SafetyPlanEditor: defineRoute(
    () => SafetyPlanEditorScreen,
    (params) => ({ title: translate('safetyPlan.title'), isDark: params?.isDark }),
  ),
  SafetyPlanPart: defineRoute(
    () => SafetyPlanPartScreen,
    ({ isDark }) => ({ title: translate('safetyPlan.use.edit'), isDark }),
  ),
  SafetyPlanContact: defineRoute(
    () => SafetyPlanContactScreen,
    ({ isDark }) => ({ title: translate('safetyPlan.contacts.title'), isDark }),
  ),
};
