import { translate } from '../../i18n/translate';
import { ScreenerHistoryScreen } from '../../screens/screeners/ScreenerHistoryScreen';
import { ScreenerResultScreen } from '../../screens/screeners/ScreenerResultScreen';
import { ScreenerScreen } from '../../screens/screeners/ScreenerScreen';
import { ScreenersScreen } from '../../screens/screeners/ScreenersScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const screenerRoutes = {
  Screeners: defineRoute(() => ScreenersScreen, createHeaderGetter('screeners.title')),
  Screener: defineRoute(
    () => ScreenerScreen,
    ({ type }) => ({ title: translate(`screeners.name.${type}`) }),
  ),
  ScreenerHistory: defineRoute(
    () => ScreenerHistoryScreen,
    createHeaderGetter('screeners.history.title'),
  ),
  ScreenerResult: defineRoute(
    () => ScreenerResultScreen,
    createHeaderGetter('screeners.result.title'),
  ),
};
