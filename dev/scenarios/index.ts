import { aboutMeScenarios } from './aboutMe';
import { cardScenarios } from './card';
import { companionScenarios } from './companion';
import { conversationScenarios } from './conversation';
import { crisisScenarios } from './crisis';
import { diaryScenarios } from './diary';
import { favoritePersonScenarios } from './favoritePerson';
import { firstRunScenarios } from './firstRun';
import { friendsScenarios } from './friends';
import { homeScenarios } from './home';
import { lockScenarios } from './lock';
import { missionScenarios } from './mission';
import { phraseScenarios } from './phrase';
import { practiceScenarios } from './practice';
import { reportScenarios } from './report';
import { safetyPlanScenarios } from './safetyPlan';
import { screenerScenarios } from './screener';
import { searchScenarios } from './search';
import { selfCheckScenarios } from './selfCheck';
import { settingsScenarios } from './settings';
import { sosScenarios } from './sos';
import { userDataScenarios } from './userData';
import type { Scenario } from './scenario';

export const SCENARIOS: Scenario[] = [
  ...aboutMeScenarios,
  ...cardScenarios,
  ...companionScenarios,
  ...conversationScenarios,
  ...crisisScenarios,
  ...diaryScenarios,
  ...favoritePersonScenarios,
  ...firstRunScenarios,
  ...friendsScenarios,
  ...homeScenarios,
  ...lockScenarios,
  ...missionScenarios,
  ...phraseScenarios,
  ...practiceScenarios,
  ...reportScenarios,
  ...safetyPlanScenarios,
  ...screenerScenarios,
  ...searchScenarios,
  ...selfCheckScenarios,
  ...settingsScenarios,
  ...sosScenarios,
  ...userDataScenarios,
];
