import type { Scenario } from './scenario';

export const friendsScenarios: Scenario[] = [];
