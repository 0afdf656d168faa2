import { test as baseTest, expect, type Page } from '@playwright/test';

import { startPreviewServer } from './previewServer';

export { expect };

export const test = baseTest.extend<object, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
});

/** Opens the preview as a new user and goes through first run to Home. */
export async function completeFirstRun(
  page: Page,
  previewUrl: string,
  nickname: string,
): Promise<void> {
  await page.goto(previewUrl);
  await page.getByRole('button', { name: 'Começar' }).click();
  await page.getByRole('textbox', { name: 'Apelido' }).fill(nickname);
  await page.getByRole('button', { name: 'Continuar' }).click();
  await page.getByRole('button', { name: 'Ir para o Início' }).click();
  await expect(page.getByRole('heading', { name: `Olá, ${nickname}.` })).toBeVisible();
}
