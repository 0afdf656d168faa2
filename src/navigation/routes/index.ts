import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ParamListOf } from '../defineRoute';
import { cardRoutes } from './cardRoutes';
import { consultationRoutes } from './consultationRoutes';
import { conversationRoutes } from './conversationRoutes';
import { crisisRoutes } from './crisisRoutes';
import { diaryRoutes } from './diaryRoutes';
import { favoritePersonRoutes } from './favoritePersonRoutes';
import { friendsRoutes } from './friendsRoutes';
import { lockRoutes } from './lockRoutes';
import { missionRoutes } from './missionRoutes';
import { practiceRoutes } from './practiceRoutes';
import { safetyPlanRoutes } from './safetyPlanRoutes';
import { screenerRoutes } from './screenerRoutes';
import { selfCheckRoutes } from './selfCheckRoutes';
import { settingsRoutes } from './settingsRoutes';
import { sosRoutes } from './sosRoutes';
import { userDataRoutes } from './userDataRoutes';
import type { firstRunRoutes } from './firstRunRoutes';
import type { tabRoutes } from './tabRoutes';

/** The screens that open above the tabs, or above first run. */
export const stackRoutes = {
  ...cardRoutes,
  ...consultationRoutes,
  ...conversationRoutes,
  ...crisisRoutes,
  ...diaryRoutes,
  ...favoritePersonRoutes,
  ...friendsRoutes,
  ...lockRoutes,
  ...missionRoutes,
  ...practiceRoutes,
  ...safetyPlanRoutes,
  ...screenerRoutes,
  ...selfCheckRoutes,
  ...settingsRoutes,
  ...sosRoutes,
  ...userDataRoutes,
};

export type TabParamList = ParamListOf<typeof tabRoutes>;

export type StackParamList = ParamListOf<typeof stackRoutes & typeof firstRunRoutes> & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It types useNavigation.
    interface RootParamList extends StackParamList {}
  }
}
