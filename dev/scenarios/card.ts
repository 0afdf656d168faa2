import type { Scenario } from './scenario';

export const cardScenarios: Scenario[] = [];
