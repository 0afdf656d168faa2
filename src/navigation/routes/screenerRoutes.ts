import { translate } from '../../i18n/translate';
import { ScreenerHistoryScreen } from '../../screens/screeners/ScreenerHistoryScreen';
import { ScreenerResultScreen } from '../../screens/screeners/ScreenerResultScreen';
import { ScreenerScreen } from '../../screens/screeners/ScreenerScreen';
import { ScreenersScreen } from '../../screens/screeners/ScreenersScreen';
import { defineRoute } from '../defineRoute';

export const screenerRoutes = {
  Screeners: defineRoute(
    () => ScreenersScreen,
    () => ({ title: translate('screeners.title') }),
  ),
  Screener: defineRoute(
    () => ScreenerScreen,
    ({ type }) => ({ title: translate(`screeners.name.${type}`) }),
  ),
  ScreenerHistory: defineRoute(
    () => ScreenerHistoryScreen,
    () => ({ title: translate('screeners.history.title') }),
  ),
  ScreenerResult: defineRoute(
    () => ScreenerResultScreen,
    () => ({ title: translate('screeners.result.title') }),
  ),
};
