import type { Page } from '@playwright/test';

import type { PreviewGlobals } from '../dev/browser/BrowserPreview';
import type { Scenario, ScenarioStep } from '../dev/scenarios/scenario';

export type ScenarioScript = Pick<Scenario, 'name' | 'steps'>;

/** Exceeds the double-tap interval and the delay before a confirmation accepts a tap. */
export const TAP_INTERVAL_MS = 550;
/** A page has settled after this long without a DOM change, or after `SETTLE_MAX_MS` at most. */
const SETTLE_QUIET_MS = 60;
const SETTLE_MAX_MS = 300;

export interface Device {
  name: string;
  viewport: { width: number; height: number };
  textScale: number;
  insets: { top: number; bottom: number };
}

export const DEVICES: Device[] = [
  {
    name: 'regular',
    viewport: { width: 390, height: 844 },
    textScale: 1,
    insets: { top: 47, bottom: 34 },
  },
  {
    name: 'common',
    viewport: { width: 360, height: 740 },
    textScale: 1,
    insets: { top: 24, bottom: 16 },
  },
  {
    name: 'small-200',
    viewport: { width: 320, height: 568 },
    textScale: 2,
    insets: { top: 20, bottom: 0 },
  },
];

export async function listScenarios(page: Page, previewUrl: string): Promise<ScenarioScript[]> {
  await page.goto(previewUrl);
  return page.evaluate<ScenarioScript[]>('globalThis.scenarios');
}

export function getDevice(name: string): Device {
  const device = DEVICES.find((candidate) => candidate.name === name);
  if (!device) throw new RangeError(`name "${name}" is not in DEVICES`);
  return device;
}

/** Gives `page` the window of a device, and a running clock that the steps can advance. */
export async function emulateDevice(page: Page, { viewport, insets }: Device): Promise<void> {
  await page.clock.install();
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    ({ quietMs, maxMs }) =>
      new Promise((resolve) => {
        let timeoutId = setTimeout(resolve, quietMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(resolve, quietMs);
        });
        observer.observe(document.body, { childList: true, characterData: true, subtree: true });
        setTimeout(() => resolve(observer.disconnect()), maxMs);
      }),
    { quietMs: SETTLE_QUIET_MS, maxMs: SETTLE_MAX_MS },
  );
}

async function runStep(page: Page, step: ScenarioStep): Promise<void> {
  if ('waitMs' in step) return page.waitForTimeout(step.waitMs);
  if ('skipMs' in step) return page.clock.fastForward(step.skipMs);

  const [selector, name] =
    'press' in step
      ? [':not(input, textarea, [role$=group])', step.press]
      : [':is(input, textarea)', step.fill];
  // A covered screen stays mounted, but the navigator hides it.
  const control = page
    .locator(`${selector}[aria-label^=${JSON.stringify(name)}]:visible:not([aria-hidden=true] *)`)
    .first();
  await control.waitFor();
  await page.clock.fastForward(TAP_INTERVAL_MS);
  await ('press' in step ? control.click() : control.fill(step.text));
}

/** Shows a scenario without a page load. Returns false if `page` has no running preview. */
function replaceRunningApp(page: Page, name: string, textScale: number): Promise<boolean> {
  return page.evaluate(
    async (scenario) => {
      const { showScenario } = globalThis as PreviewGlobals;
      await showScenario?.(scenario.name, scenario.textScale);
      return showScenario !== undefined;
    },
    { name, textScale },
  );
}

/** Opens a scenario and performs its steps. `inspectPage` runs after the load and after each step. */
export async function openScenario(
  page: Page,
  previewUrl: string,
  { name, steps = [] }: ScenarioScript,
  { textScale }: Device,
  inspectPage?: (step?: ScenarioStep) => Promise<void>,
): Promise<void> {
  if (!(await replaceRunningApp(page, name, textScale))) {
    await page.goto(`${previewUrl}/?scenario=${name}&textScale=${textScale}`);
  }
  await page.getByRole('button', { name: 'Linha de apoio em crise' }).last().waitFor();
  await waitUntilSettled(page);
  await inspectPage?.();
  for (const step of steps) {
    await runStep(page, step);
    await waitUntilSettled(page);
    await inspectPage?.(step);
  }
}
