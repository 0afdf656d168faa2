import { SelfCheckQuestionsScreen } from '../../screens/selfCheck/SelfCheckQuestionsScreen';
import { SelfCheckResultScreen } from '../../screens/selfCheck/SelfCheckResultScreen';
import { SelfCheckScreen } from '../../screens/selfCheck/SelfCheckScreen';
import { SelfCheckSeedEntryScreen } from '../../screens/selfCheck/SelfCheckSeedEntryScreen';
import { SelfCheckSeedScreen } from '../../screens/selfCheck/SelfCheckSeedScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const selfCheckRoutes = {
  SelfCheck: defineRoute(() => SelfCheckScreen, createHeaderGetter('selfCheck.title')),
  SelfCheckQuestions: defineRoute(
    () => SelfCheckQuestionsScreen,
    createHeaderGetter('selfCheck.title'),
  ),
  SelfCheckResult: defineRoute(
    () => SelfCheckResultScreen,
    createHeaderGetter('selfCheck.result.title'),
  ),
  SelfCheckSeed: defineRoute(() => SelfCheckSeedScreen, createHeaderGetter('selfCheck.seed.title')),
  SelfCheckSeedEntry: defineRoute(
    () => SelfCheckSeedEntryScreen,
    createHeaderGetter('selfCheck.seedEntry.title'),
  ),
};
