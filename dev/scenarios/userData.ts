import type { Scenario } from './scenario';

export const userDataScenarios: Scenario[] = [];
