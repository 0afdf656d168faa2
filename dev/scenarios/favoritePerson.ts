import type { Scenario } from './scenario';

export const favoritePersonScenarios: Scenario[] = [];
