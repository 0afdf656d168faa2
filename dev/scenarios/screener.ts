import type { Scenario } from './scenario';

export const screenerScenarios: Scenario[] = [];
