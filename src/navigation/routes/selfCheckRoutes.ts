import { translate } from '../../i18n/translate';
import { SelfCheckQuestionsScreen } from '../../screens/selfCheck/SelfCheckQuestionsScreen';
import { SelfCheckResultScreen } from '../../screens/selfCheck/SelfCheckResultScreen';
import { SelfCheckScreen } from '../../screens/selfCheck/SelfCheckScreen';
import { SelfCheckSeedEntryScreen } from '../../screens/selfCheck/SelfCheckSeedEntryScreen';
import { SelfCheckSeedScreen } from '../../screens/selfCheck/SelfCheckSeedScreen';
import { defineRoute } from '../defineRoute';

export const selfCheckRoutes = {
  SelfCheck: defineRoute(
    () => SelfCheckScreen,
    () => ({ title: translate('selfCheck.title') }),
  ),
  SelfCheckQuestions: defineRoute(
    () => SelfCheckQuestionsScreen,
    () => ({ title: translate('selfCheck.title') }),
  ),
  SelfCheckResult: defineRoute(
    () => SelfCheckResultScreen,
    () => ({ title: translate('selfCheck.result.title') }),
  ),
  SelfCheckSeed: defineRoute(
    () => SelfCheckSeedScreen,
    () => ({ title: translate('selfCheck.seed.title') }),
  ),
  SelfCheckSeedEntry: defineRoute(
    () => SelfCheckSeedEntryScreen,
    () => ({ title: translate('selfCheck.seedEntry.title') }),
  ),
};
