import type { Scenario } from './scenario';

export const selfCheckScenarios: Scenario[] = [];
