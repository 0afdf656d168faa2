import type { Locator, Page } from '@playwright/test';

import { CONTEXT_OPTIONS } from './browserOptions';
import { completeFirstRun, expect, test } from './fixtures';

/** Longer than the app's double-tap guard. */
const TAP_INTERVAL_MS = 550;

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function joinFriends(page: Page, previewUrl: string, nickname: string): Promise<void> {
  await completeFirstRun(page, previewUrl, nickname);
  await page.getByRole('tab', { name: 'Amigos' }).click();
  await getButton(page, 'Usar Amigos').click();
  await expect(page.getByRole('heading', { name: 'Sua lista está vazia.' })).toBeVisible();
}

async function readInviteCode(page: Page): Promise<string> {
  await getButton(page, 'Meu código').click();
  const code = await page.getByRole('img', { name: /^(\w ){5}\w$/ }).innerText();
  await getButton(page, 'Voltar').click();
  return code;
}

async function submitCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Código da outra pessoa' }).fill(code);
  await getButton(page, 'Adicionar à lista').click();
}

function readDuoText(page: Page): Promise<string> {
  return page.getByRole('heading', { name: 'Missão em dupla' }).locator('+ *').innerText();
}

test('two users go from code to paw to duo mission', async ({ browser, page: ana, previewUrl }) => {
  const rafa = await browser.newPage(CONTEXT_OPTIONS);
  await Promise.all([joinFriends(ana, previewUrl, 'Ana'), joinFriends(rafa, previewUrl, 'Rafa')]);
  const anaCode = await readInviteCode(ana);

  await test.step("Rafa redeems Ana's code", async () => {
    await getButton(rafa, 'Digitar um código').click();
    await submitCode(rafa, anaCode.toLowerCase());
    await expect(rafa.getByText('Ana está na sua lista.')).toBeVisible();
    await getButton(rafa, /^Ana\./).click();

    await ana.reload();
    await getButton(ana, 'Amigos. Rafa entrou na sua lista.').click();
    await getButton(ana, /^Rafa\./).click();
  });

  await test.step('Ana sends a paw, and a second one is refused', async () => {
    await getButton(ana, 'Mandar um toque de pata').click();
    await expect(ana.getByText('Toque de pata enviado')).toBeVisible();
    await ana.waitForTimeout(TAP_INTERVAL_MS);
    await getButton(ana, 'Mandar um toque de pata').click();
    await expect(ana.getByText('um toque de pata por minuto')).toBeVisible();
  });

  await test.step('Ana completes the duo mission, and Rafa sees both', async () => {
    await getButton(ana, 'Marcar como feita').click();
    await expect(ana.getByText('Você fez')).toBeVisible();

    await rafa.reload();
    await getButton(rafa, 'Amigos. Ana mandou um toque de pata.').click();
    await getButton(rafa, /^Ana\./).click();
    await expect(rafa.getByText('Ana fez')).toBeVisible();
    expect(await readDuoText(rafa)).toBe(await readDuoText(ana));
  });

  await test.step('Rafa completes it and sends a preset', async () => {
    await getButton(rafa, 'Marcar como feita').click();
    await expect(rafa.getByText('Você fez')).toBeVisible();
    await rafa.getByRole('radio', { name: 'Pensei em você' }).click();
    await getButton(rafa, 'Enviar a mensagem').click();
    await expect(rafa.getByText('Mensagem enviada')).toBeVisible();

    await ana.reload();
    await getButton(ana, 'Amigos. Rafa mandou uma mensagem.').click();
    await getButton(ana, /^Rafa\./).click();
    await expect(ana.getByText('Rafa fez')).toBeVisible();
    await expect(ana.getByText('Você fez')).toBeVisible();
    await expect(ana.getByText(/Pensei em você.*(hoje|ontem) às? \d/)).toBeVisible();
  });

  await test.step('Ana removes Rafa, who cannot return with her old code', async () => {
    await getButton(ana, 'Remover da lista').click();
    await ana.waitForTimeout(TAP_INTERVAL_MS);
    await getButton(ana, 'Remover').click();
    await expect(ana.getByRole('heading', { name: 'não está mais na sua lista' })).toBeVisible();

    await getButton(rafa, 'Mandar um toque de pata').click();
    await getButton(rafa, 'Voltar para a lista').click();
    await getButton(rafa, 'Digitar um código').click();
    await submitCode(rafa, anaCode);
    await expect(rafa.getByText('Este código não foi encontrado.')).toBeVisible();
  });

  await rafa.close();
});
