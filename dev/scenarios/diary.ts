import type { Scenario } from './scenario';

export const diaryScenarios: Scenario[] = [];
