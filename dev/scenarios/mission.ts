import type { Scenario } from './scenario';

export const missionScenarios: Scenario[] = [];
