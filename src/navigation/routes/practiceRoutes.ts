import { getTheme } from '../../repositories/contentRepository';
import { SituationListScreen } from '../../screens/practice/SituationListScreen';
import { SituationScreen } from '../../screens/practice/SituationScreen';
import { defineRoute } from '../defineRoute';

export const practiceRoutes = {
  Situation: defineRoute(
    () => SituationScreen,
    ({ themeId }) => ({ title: getTheme(themeId).title }),
  ),
  SituationList: defineRoute(
    () => SituationListScreen,
    ({ themeId }) => ({ title: getTheme(themeId).title }),
  ),
};
