import type { Scenario } from './scenario';

export const phraseScenarios: Scenario[] = [];
