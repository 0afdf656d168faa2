/**
 * Renders the scenarios of dev/scenarios to screenshots/, for each device and colour scheme. A
 * screen that scrolls also gets a `-full` screenshot of its whole height.
 * Usage: npm run screenshots [-- <scenario name pattern> [<device name pattern>]]
 */
import path from 'node:path';

import { type Browser, chromium, type Page } from '@playwright/test';

import { CONTEXT_OPTIONS, LAUNCH_OPTIONS } from './browserOptions';
import { startPreviewServer } from './previewServer';
import {
  type Device,
  DEVICES,
  emulateDevice,
  listScenarios,
  openScenario,
  type ScenarioScript,
} from './scenarioRunner';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');
const FULL_HEIGHT_MAX = 3400;

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div:not([aria-hidden=true] *)')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

async function captureScenario(page: Page, name: string, device: Device): Promise<void> {
  const basePath = path.join(OUTPUT_DIRECTORY, `${name}.${device.name}`);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(150);
    await page.screenshot({ path: `${basePath}.${colorScheme}.png` });
  }

  const hiddenHeight = await measureHiddenHeight(page);
  if (hiddenHeight === 0) return;
  // Only the viewport grows. The app still reads the device's original window size.
  const { width, height } = device.viewport;
  const fullHeight = Math.min(height + hiddenHeight, FULL_HEIGHT_MAX);
  const styleTag = await page.addStyleTag({
    content: `html, body { height: ${fullHeight}px; overflow: visible }`,
  });
  await page.waitForTimeout(150);
  await page.screenshot({
    path: `${basePath}.light-full.png`,
    fullPage: true,
    clip: { x: 0, y: 0, width, height: fullHeight },
  });
  await styleTag.evaluate((element) => element.parentNode?.removeChild(element));
}

async function captureDevice(
  browser: Browser,
  previewUrl: string,
  scenarios: ScenarioScript[],
  device: Device,
): Promise<void> {
  const page = await browser.newPage(CONTEXT_OPTIONS);
  await emulateDevice(page, device);
  for (const scenario of scenarios) {
    try {
      await openScenario(page, previewUrl, scenario, device);
      await captureScenario(page, scenario.name, device);
    } catch (error) {
      console.error(`Scenario ${scenario.name} failed on device ${device.name}:`, error);
      process.exitCode = 1;
    }
  }
}

async function takeScreenshots(namePattern: RegExp, devicePattern: RegExp): Promise<void> {
  const server = await startPreviewServer();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const allScenarios = await listScenarios(await browser.newPage(), server.url);
    const scenarios = allScenarios.filter(({ name }) => namePattern.test(name));
    await Promise.all(
      DEVICES.filter(({ name }) => devicePattern.test(name)).map((device) =>
        captureDevice(browser, server.url, scenarios, device),
      ),
    );
    console.log(`Rendered ${scenarios.length} scenarios to ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    server.closeServer();
  }
}

void takeScreenshots(new RegExp(process.argv[2] ?? ''), new RegExp(process.argv[3] ?? ''));
