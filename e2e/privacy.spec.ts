import { readFileSync } from 'node:fs';

import workSituations from '../content/situations/work.json';
import { findPathsMentioning } from '../functions/test/database';
import { completeFirstRun, expect, joinFriends, pressControl, test } from './fixtures';

const PRIVATE_TEXT = 'Estou lendo um segredo';

async function recordPrivateData(page) {
  await pressControl(page, 'Início', 'tab');
  await pressControl(page, 'Humor: ruim', 'radio');
  await pressControl(page, 'Energia: baixa', 'radio');

  await pressControl(page, 'Missão de hoje');
  await pressControl(page, 'Já estou fazendo');
  await page.getByRole('textbox').fill(PRIVATE_TEXT);
  await pressControl(page, 'Salvar como feita');
  await pressControl(page, /^Voltar$/);

  await pressControl(page, 'Praticar', 'tab');
  await pressControl(page, /^Trabalho/);
  await pressControl(page, /^Começar$/);
  await pressControl(page, 'Marcar para rever');
  await pressControl(page, workSituations[0].options[0].text);
  await pressControl(page, 'Guardar em Minhas frases');
  await pressControl(page, /^Voltar$/);
  await pressControl(page, /^Voltar$/);
  await pressControl(page, 'Buscar uma situação');
  await page.locator('input').fill('dentista');
  await pressControl(page, /^Voltar$/);

  await pressControl(page, 'Diário', 'tab');
  await pressControl(page, 'Questionários');
  await pressControl(page, 'Sintomas de depressão');
  for (let itemIndex = 0; itemIndex < 9; itemIndex += 1) {
    await pressControl(page, itemIndex === 0 ? 'Começar' : 'Próxima');
    await pressControl(page, 'Vários dias', 'radio');
  }
  await pressControl(page, 'Agora não');
  await pressControl(page, 'Concluir');
  await pressControl(page, /^Voltar$/);

  await pressControl(page, 'SOS', 'tab');
  await pressControl(page, 'Ver outras opções');
  await pressControl(page, 'Animais fofos');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Adicionar fotos');
  await (await fileChooser).setFiles('assets/images/notification-icon.png');
  await expect(page.getByRole('radio', { name: 'Sua foto 1' })).toBeVisible();
  await pressControl(page, /^Voltar$/);
}

async function openSettingsRow(page, name) {
  await pressControl(page, 'Início', 'tab');
  await pressControl(page, 'Ajustes');
  await pressControl(page, name);
}

async function exportData(page) {
  await openSettingsRow(page, 'Exportar dados');
  const download = page.waitForEvent('download');
  await pressControl(page, 'Exportar arquivo');
  return JSON.parse(readFileSync(await (await download).path(), 'utf8')).data;
}

/** Returns the request's method, endpoint and body, with tokens masked. */
function describeRequest(request) {
  const endpoint = new URL(request.url()).pathname.split('/').at(-1);
  const body = request.postData()?.replace(/"idToken":"[^"]*"/, '"idToken":"…"');
  return `${request.method()} ${endpoint} ${body}`;
}

test('a tour of the app sends no mood, screener, practice or photo data', async ({
  page,
  previewUrl,
}) => {
  const requests = new Set();
  page.on('request', (request) => {
    const { origin, search } = new URL(request.url());
    const isAppFile = origin === previewUrl && request.method() === 'GET' && search === '';
    if (!isAppFile) requests.add(describeRequest(request));
  });

  await completeFirstRun(page, previewUrl, 'Ana');
  await joinFriends(page);
  await recordPrivateData(page);
  const data = await exportData(page);
  await page.reload();
  await pressControl(page, 'Amigos', 'tab');
  await expect(page.getByRole('heading', { name: 'Sua lista está vazia.' })).toBeVisible();

  expect(data).toMatchObject({
    moodEntries: [{ mood: 2, energy: 2 }],
    screeners: [{ total: 9, crisisFlag: true }],
    practiceLogs: [{ chosenIndex: 0 }],
    dailyMissions: [{ customText: PRIVATE_TEXT }],
  });
  expect([...requests].sort()).toEqual([
    'POST accounts:lookup {"idToken":"…"}',
    'POST accounts:signUp {"returnSecureToken":true}',
    'POST createProfile {"data":{"nickname":"Ana","pushEnabled":true}}',
    'POST listFriends {"data":{}}',
  ]);
});

test.describe('delete all', () => {
  async function prepareUser(page, previewUrl) {
    const signUp = page.waitForResponse((response) => response.url().includes('accounts:signUp'));
    await completeFirstRun(page, previewUrl, 'Ana');
    const { localId: userId } = await (await signUp).json();
    await joinFriends(page);
    expect(await findPathsMentioning(userId)).toContain(`profiles/${userId}`);
    await openSettingsRow(page, 'Apagar tudo');
    return userId;
  }

  async function confirmDeletion(page) {
    await pressControl(page, 'Apagar tudo');
    await pressControl(page, 'Sim, apagar tudo');
    await expect(page.getByRole('button', { name: 'Começar' })).toBeVisible();
  }

  test('returns to first run and leaves nothing on the server or the phone', async ({
    page,
    previewUrl,
  }) => {
    const userId = await prepareUser(page, previewUrl);

    await confirmDeletion(page);

    await expect(page.getByText('apagados deste celular e do servidor')).toBeVisible();
    expect(await findPathsMentioning(userId)).toEqual([]);
    expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  });

  /** Blocks the callable, confirms the deletion, and checks that the server part is pending. */
  async function deleteWithUnreachableServer(page, userId) {
    await page.route('**/deleteAll', (route) => route.abort());
    await confirmDeletion(page);
    await expect(page.getByText('Não foi possível apagar os dados do servidor')).toBeVisible();
    expect(await findPathsMentioning(userId)).not.toEqual([]);
  }

  test('finishes the server part on a later launch when the server was unreachable', async ({
    page,
    previewUrl,
  }) => {
    const userId = await prepareUser(page, previewUrl);
    await deleteWithUnreachableServer(page, userId);

    await page.unrouteAll();
    await page.reload();

    await expect.poll(() => findPathsMentioning(userId)).toEqual([]);
  });
});
