import type { Scenario } from './scenario';

export const reportScenarios: Scenario[] = [];
