import { createLargestPlanContent } from '../dev/seeds/seedSafetyPlan';
import { buildSafetyPlanHtml } from '../src/documents/safetyPlan/buildSafetyPlanHtml';
import { expect, test } from './fixtures';
import { countPrintedPages, PRINT_SCALES } from './printedPages';
import { emulateDevice, getDevice, openScenario } from './scenarioRunner';

const FIRST_CONTROL_NAMES = [
  /^Ligar para 188$/,
  /^Escrever para /,
  /^Meu plano de segurança/,
  /^Mostrar um cartão/,
];

for (const name of ['crisis', 'crisis-with-person', 'crisis-from-text', 'crisis-long-name']) {
  test(`${name} shows 188, the message, the plan and the cards without scrolling`, async ({
    page,
    previewUrl,
  }) => {
    const device = getDevice('common');
    await emulateDevice(page, device);

    await openScenario(page, previewUrl, { name }, device);

    for (const controlName of FIRST_CONTROL_NAMES) {
      await expect(page.getByRole('button', { name: controlName })).toBeInViewport({ ratio: 1 });
    }
  });
}

for (const name of ['crisis', 'crisis-from-answer', 'crisis-from-text']) {
  test(`${name} shows 192 without scrolling`, async ({ page, previewUrl }) => {
    const device = getDevice('common');
    await emulateDevice(page, device);

    await openScenario(page, previewUrl, { name }, device);

    await expect(page.getByRole('button', { name: /^Ligar para 192/ })).toBeInViewport({
      ratio: 1,
    });
  });
}

for (const filler of ['Pedir que alguém fique comigo. ', 'PEDIR QUE ALGUÉM FIQUE ', 'W', '🙂']) {
  test(`the largest plan made of "${filler}" prints on one page`, async ({ page }) => {
    const html = buildSafetyPlanHtml(createLargestPlanContent(filler));

    for (const [platform, scale] of Object.entries(PRINT_SCALES)) {
      expect(await countPrintedPages(page, html, { scale }), platform).toBe(1);
    }
  });
}
