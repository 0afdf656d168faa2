import type { AppSetup } from '../prepareApp';

/** `press` and `fill` match the start of a control's accessible name. */
export type ScenarioStep = { press: string } | { fill: string; text: string } | { waitMs: number };

/** A named state of a screen, for screenshots and the accessibility test. */
export interface Scenario extends AppSetup {
  name: string;
  steps?: ScenarioStep[];
}
