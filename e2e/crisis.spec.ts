import { expect, test } from './fixtures';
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
