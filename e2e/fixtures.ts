import { test as baseTest, expect, type Page } from '@playwright/test';

import { startPreviewServer } from './previewServer';
import { TAP_INTERVAL_MS } from './scenarioRunner';

export { expect };

export const test = baseTest.extend<object, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.closeServer();
    },
    { scope: 'worker' },
  ],
});

/** Presses a control and waits, so that the next press is not filtered as a double tap. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' | 'tab' = 'button',
): Promise<void> {
  await page.getByRole(role, { name }).first().click();
  await page.waitForTimeout(TAP_INTERVAL_MS);
}

/** Opens the preview as a new user and goes through first run to Home. */
export async function completeFirstRun(
  page: Page,
  previewUrl: string,
  nickname: string,
): Promise<void> {
  await page.goto(previewUrl);
  await pressControl(page, 'Começar');
  await page.getByRole('textbox', { name: 'Apelido' }).fill(nickname);
  await pressControl(page, 'Continuar');
  await pressControl(page, 'Ir para o Início');
  await expect(page.getByRole('heading', { name: `Olá, ${nickname}.` })).toBeVisible();
}

/** Accepts the introduction of Friends, which creates the server profile. */
export async function joinFriends(page: Page): Promise<void> {
  await pressControl(page, 'Amigos', 'tab');
  await pressControl(page, 'Usar Amigos');
  await expect(page.getByRole('heading', { name: 'Sua lista está vazia.' })).toBeVisible();
}
