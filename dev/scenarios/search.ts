import type { Scenario } from './scenario';

export const searchScenarios: Scenario[] = [];
