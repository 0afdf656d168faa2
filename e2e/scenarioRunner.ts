import type { Page } from '@playwright/test';

import type { Scenario, ScenarioStep } from '../dev/scenarios/scenario';

export type ScenarioScript = Pick<Scenario, 'name' | 'steps'>;

/** Longer than a double tap, and than the delay before a confirmation accepts a tap. */
export const TAP_INTERVAL_MS = 550;
const SETTLE_MS = 250;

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

export async function emulateDevice(page: Page, { viewport, insets }: Device): Promise<void> {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function runStep(page: Page, step: ScenarioStep): Promise<void> {
  if ('waitMs' in step) return page.waitForTimeout(step.waitMs);

  const [selector, name] =
    'press' in step
      ? [':not(input, textarea, [role$=group])', step.press]
      : [':is(input, textarea)', step.fill];
  // A covered screen stays mounted, but the navigator hides it.
  const control = page
    .locator(`${selector}[aria-label^=${JSON.stringify(name)}]:visible:not([aria-hidden=true] *)`)
    .first();
  await ('press' in step ? control.click() : control.fill(step.text));
}

/** Opens `scenario` in `page` and performs its steps. */
export async function openScenario(
  page: Page,
  previewUrl: string,
  { name, steps = [] }: ScenarioScript,
  { textScale }: Device,
): Promise<void> {
  await page.goto(`${previewUrl}/?scenario=${name}&textScale=${textScale}`);
  await page.getByRole('button', { name: 'Linha de apoio em crise' }).last().waitFor();
  for (const [index, step] of steps.entries()) {
    if (index > 0) await page.waitForTimeout(TAP_INTERVAL_MS);
    await runStep(page, step);
  }
  await page.waitForTimeout(SETTLE_MS);
}
