import type { Scenario } from './scenario';

export const settingsScenarios: Scenario[] = [];
