import { expect, test } from './fixtures';
import { emulateDevice, getDevice, listScenarios, openScenario } from './scenarioRunner';

const SHARD_COUNT = 4;
const SCROLL_TIMEOUT_MS = 2000;
const device = getDevice('common');

/** Every status, error and confirmation is a `ScrollTarget`. The navigator hides covered screens. */
function locateResults(page) {
  return page.locator('[data-testid=scroll-target]:visible:not([aria-hidden=true] *)');
}

function markResultsAsSeen(page) {
  return locateResults(page).evaluateAll((results) => {
    for (const result of results) result.dataset.seenText = result.textContent;
  });
}

/** Returns the texts of new results that their scroll view, or the window, cuts off. */
function findHiddenResults(page) {
  return locateResults(page).evaluateAll((results) =>
    results
      .filter((result) => result.dataset.seenText !== result.textContent)
      .filter((result) => {
        let viewport = result.parentElement;
        while (viewport !== document.body && getComputedStyle(viewport).overflowY !== 'auto') {
          viewport = viewport.parentElement;
        }
        const bounds = viewport.getBoundingClientRect();
        const { top, height } = result.getBoundingClientRect();
        // A result that is taller than its viewport has to start in the upper half.
        const requiredHeight = height > bounds.height ? bounds.height / 2 : height;
        return top < bounds.top - 1 || top + requiredHeight > bounds.bottom + 1;
      })
      .map((result) => result.textContent),
  );
}

for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex += 1) {
  test(`scenario shard ${shardIndex + 1} shows the result of each step in the viewport`, async ({
    page,
    previewUrl,
  }) => {
    test.setTimeout(600_000);
    await emulateDevice(page, device);
    const scenarios = (await listScenarios(page, previewUrl))
      .filter(({ steps = [] }) => steps.some((step) => 'press' in step || 'fill' in step))
      .filter((_, index) => index % SHARD_COUNT === shardIndex);
    expect(scenarios).not.toEqual([]);

    for (const scenario of scenarios) {
      await openScenario(page, previewUrl, scenario, device, async (step) => {
        if (step) {
          const message = `${scenario.name} after ${JSON.stringify(step)}`;
          await expect
            .configure({ soft: true })
            .poll(() => findHiddenResults(page), { message, timeout: SCROLL_TIMEOUT_MS })
            .toEqual([]);
        }
        await markResultsAsSeen(page);
      });
    }
  });
}

for (const [name, role, controlName] of [
  ['first-run-welcome', 'button', 'Restaurar dados de outro celular'],
  ['self-check-longest-question', 'radio', 'Seria difícil'],
  ['screener-longest-item', 'radio', 'Quase todos os dias'],
]) {
  test(`${name} shows "${controlName}" without scrolling`, async ({ page, previewUrl }) => {
    await emulateDevice(page, device);
    const scenario = (await listScenarios(page, previewUrl)).find((item) => item.name === name);

    await openScenario(page, previewUrl, scenario, device);

    await expect(page.getByRole(role, { name: controlName })).toBeInViewport({ ratio: 1 });
  });
}

test('the text size button keeps its position as the text grows', async ({ page, previewUrl }) => {
  await emulateDevice(page, device);
  const button = page.getByRole('button', { name: 'Aumentar o texto' });
  const steps = Array(4).fill({ press: 'Aumentar o texto' });
  const centers = new Set();

  await openScenario(page, previewUrl, { name: 'settings-comfort', steps }, device, async () => {
    const { x, y, width, height } = await button.boundingBox();
    centers.add(`${Math.round(x + width / 2)},${Math.round(y + height / 2)}`);
  });

  expect(centers.size).toBe(1);
});
