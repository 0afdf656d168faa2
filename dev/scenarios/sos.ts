import type { Scenario } from './scenario';

export const sosScenarios: Scenario[] = [];
