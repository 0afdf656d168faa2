import type { Page } from '@playwright/test';

import { CONTEXT_OPTIONS } from './browserOptions';
import { completeFirstRun, expect, joinFriends, pressControl, test } from './fixtures';

async function createUser(page: Page, previewUrl: string, nickname: string): Promise<void> {
  await completeFirstRun(page, previewUrl, nickname);
  await joinFriends(page);
}

async function readInviteCode(page: Page): Promise<string> {
  await pressControl(page, 'Meu código');
  const code = await page.getByRole('img', { name: /^(\w ){5}\w$/ }).innerText();
  await pressControl(page, /^Voltar$/);
  return code;
}

async function submitCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Código da outra pessoa' }).fill(code);
  await pressControl(page, 'Adicionar à lista');
}

function readDuoText(page: Page): Promise<string> {
  return page.getByRole('heading', { name: 'Missão em dupla' }).locator('+ *').innerText();
}

test('two users go from code to paw to duo mission', async ({ browser, page: ana, previewUrl }) => {
  const rafa = await browser.newPage(CONTEXT_OPTIONS);
  await Promise.all([createUser(ana, previewUrl, 'Ana'), createUser(rafa, previewUrl, 'Rafa')]);
  const anaCode = await readInviteCode(ana);

  await test.step("Rafa redeems Ana's code", async () => {
    await pressControl(rafa, 'Digitar um código');
    await submitCode(rafa, anaCode.toLowerCase());
    await expect(rafa.getByText('Ana está na sua lista.')).toBeVisible();
    await pressControl(rafa, /^Ana\./);

    await ana.reload();
    await pressControl(ana, 'Amigos. Rafa entrou na sua lista.');
    await pressControl(ana, /^Rafa\./);
  });

  await test.step('Ana sends a paw, and a second one is refused', async () => {
    await pressControl(ana, 'Mandar um toque de pata');
    await expect(ana.getByText('Toque de pata enviado')).toBeVisible();
    await pressControl(ana, 'Mandar um toque de pata');
    await expect(ana.getByText('um toque de pata por minuto')).toBeVisible();
  });

  await test.step('Ana completes the duo mission, and Rafa sees both', async () => {
    await pressControl(ana, 'Marcar como feita');
    await expect(ana.getByText('Você fez')).toBeVisible();

    await rafa.reload();
    await pressControl(rafa, 'Amigos. Ana fez a missão em dupla. Ana mandou um toque de pata.');
    await pressControl(rafa, /^Ana\./);
    await expect(rafa.getByText('Ana fez')).toBeVisible();
    expect(await readDuoText(rafa)).toBe(await readDuoText(ana));
  });

  await test.step('Rafa completes it and sends a preset', async () => {
    await pressControl(rafa, 'Marcar como feita');
    await expect(rafa.getByText('Você fez')).toBeVisible();
    await pressControl(rafa, 'Pensei em você', 'radio');
    await pressControl(rafa, 'Enviar a mensagem');
    await expect(rafa.getByText('Mensagem enviada')).toBeVisible();

    await ana.reload();
    await pressControl(ana, 'Amigos. Rafa mandou uma mensagem. Rafa fez a missão em dupla.');
    await pressControl(ana, /^Rafa\./);
    await expect(ana.getByText('Rafa fez')).toBeVisible();
    await expect(ana.getByText('Você fez')).toBeVisible();
    await expect(ana.getByText(/Pensei em você.*(hoje|ontem) às? \d/)).toBeVisible();
  });

  await test.step('Ana removes Rafa, who cannot return with her old code', async () => {
    await pressControl(ana, 'Remover da lista');
    await pressControl(ana, /^Remover$/);
    await expect(ana.getByRole('heading', { name: 'não está mais na sua lista' })).toBeVisible();

    await pressControl(rafa, 'Mandar um toque de pata');
    await pressControl(rafa, 'Voltar para a lista');
    await pressControl(rafa, 'Digitar um código');
    await submitCode(rafa, anaCode);
    await expect(rafa.getByText('Este código não foi encontrado.')).toBeVisible();
  });

  await rafa.close();
});
