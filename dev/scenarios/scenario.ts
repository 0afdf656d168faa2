import type { AppSetup } from '../prepareApp';

/**
 * `press` and `fill` match the start of a control's accessible name. `skipMs` advances the page's
 * clock at once. `waitMs` takes real time, for an animation or a computation.
 */
export type ScenarioStep =
  { press: string } | { fill: string; text: string } | { skipMs: number } | { waitMs: number };

/** A named state of a screen, for screenshots and the accessibility test. */
export interface Scenario extends AppSetup {
  name: string;
  steps?: ScenarioStep[];
}
