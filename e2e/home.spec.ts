import { expect, test } from './fixtures';
import { emulateDevice, getDevice, openScenario } from './scenarioRunner';

for (const [scenarioName, deviceName, controlName] of [
  ['home', 'regular', /^Praticar$/],
  ['mission-home-open', 'regular', /^Amigos$/],
  ['friends-home-news-ten', 'common', /^Amigos\. /],
  ['home-long-names', 'common', /^Não consigo falar$/],
]) {
  test(`${scenarioName} shows ${controlName} without scrolling on the ${deviceName} device`, async ({
    page,
    previewUrl,
  }) => {
    const device = getDevice(deviceName);
    await emulateDevice(page, device);

    await openScenario(page, previewUrl, { name: scenarioName }, device);

    await expect(page.getByRole('button', { name: controlName })).toBeInViewport({ ratio: 1 });
  });
}
