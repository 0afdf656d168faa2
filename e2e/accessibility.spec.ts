import { expect, test } from './fixtures';
import { emulateDevice, getDevice, listScenarios, openScenario } from './scenarioRunner';

const SHARD_COUNT = 4;
const TARGET_MIN_SIZE = 48;

function findAxeViolations(page) {
  return page.evaluate(async () => {
    const { violations } = await globalThis.axe.run({ resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
  });
}

function findSmallTargets(page) {
  return page
    .locator('[tabindex="0"][role]:visible, button:visible, input:visible')
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => `small target: ${control.getAttribute('aria-label')}`),
      TARGET_MIN_SIZE,
    );
}

function findOverflowingText(page) {
  return page.locator('[dir=auto]:visible').evaluateAll((texts) =>
    texts
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < 0 || right > innerWidth;
      })
      .map((text) => `text outside the window: ${text.textContent}`),
  );
}

/** Ignores a word of 20 or more letters, which is user input that must break in order to fit. */
function findBrokenWords(page) {
  return page.locator('div[dir=auto]:visible, [role=heading]:visible').evaluateAll((texts) =>
    texts
      .flatMap((text) => [...text.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE))
      .flatMap((node) =>
        [...node.data.matchAll(/(?<!\p{L})\p{L}{1,19}(?!\p{L})/gu)]
          .filter(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return range.getClientRects().length > 1;
          })
          .map(([word]) => `word broken across lines: ${word}`),
      ),
  );
}

for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex += 1) {
  test(`scenario shard ${shardIndex + 1} has no serious violation, small target or layout fault`, async ({
    page,
    previewUrl,
  }) => {
    test.setTimeout(600_000);
    // The smallest window with 200% text has the least space, so it exposes the most layout errors.
    const device = getDevice('small-200');
    await emulateDevice(page, device);
    await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
    await page.emulateMedia({ colorScheme: shardIndex % 2 === 0 ? 'light' : 'dark' });
    const scenarios = (await listScenarios(page, previewUrl)).filter(
      (_, index) => index % SHARD_COUNT === shardIndex,
    );
    expect(scenarios).not.toEqual([]);

    for (const scenario of scenarios) {
      await openScenario(page, previewUrl, scenario, device);
      const problems = [
        ...(await findAxeViolations(page)),
        ...(await findSmallTargets(page)),
        ...(await findOverflowingText(page)),
        ...(await findBrokenWords(page)),
      ];
      expect.soft(problems, scenario.name).toEqual([]);
    }
  });
}
