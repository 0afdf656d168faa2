import type { Scenario } from './scenario';

export const companionScenarios: Scenario[] = [];
