import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function goToSpecies(nickname = '') {
  await pressControl('Começar');
  await fillField(/Apelido/, nickname);
  await pressControl('Continuar');
}

function countSignIns({ friendsApi }) {
  return friendsApi.calls.filter(({ name }) => name === 'signIn').length;
}

it('states that the app does not replace professional care', async () => {
  await renderApp({ isFirstRun: true });

  expect(screen.getByText('Este app não substitui atendimento profissional.')).toBeOnTheScreen();
});

it('has no sign-up form', async () => {
  await renderApp({ isFirstRun: true });

  await goToSpecies();

  expect(screen.queryByLabelText(/e-?mail|senha/i, { includeHiddenElements: true })).toBeNull();
});

it('treats a nickname of invisible characters as blank', async () => {
  await renderApp({ isFirstRun: true });
  await goToSpecies('\u200D\uFE0F\u115F');

  await pressControl('Ir para o Início');

  expect(screen.getByRole('heading', { name: 'Olá.' })).toBeOnTheScreen();
});

it('reaches Home with the crisis button', async () => {
  await renderApp({ isFirstRun: true });
  await goToSpecies();

  await pressControl('Ir para o Início');

  expect(screen.getByRole('heading', { name: 'Olá.' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Linha de apoio em crise, CVV 188' }),
  ).toBeOnTheScreen();
});

it('keeps the nickname and the species for the next launch', async () => {
  const { services } = await renderApp({ isFirstRun: true });
  await goToSpecies('  Ana ');
  await pressControl('Gato', 'radio');
  await pressControl('Ir para o Início');
  screen.unmount();

  await renderApp({ services });

  expect(screen.getByText('Olá, Ana.')).toBeOnTheScreen();
  expect(screen.getByText('Nino está aqui com você.')).toBeOnTheScreen();
});

it('refuses a nickname of 21 characters and keeps the text', async () => {
  await renderApp({ isFirstRun: true });

  await goToSpecies('a'.repeat(21));

  expect(screen.getByText(/O limite é de 20 caracteres/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a'.repeat(21))).toBeOnTheScreen();
});

it('keeps the nickname after Back', async () => {
  await renderApp({ isFirstRun: true });
  await goToSpecies('Ana');

  await pressControl('Voltar');
  await pressControl('Voltar');
  await pressControl('Começar');

  expect(screen.getByDisplayValue('Ana')).toBeOnTheScreen();
});

it('does not sign in during first run', async () => {
  const { services } = await renderApp({ isFirstRun: true });

  await goToSpecies();

  expect(countSignIns(services)).toBe(0);
});

it('signs in when first run ends', async () => {
  const { services } = await renderApp({ isFirstRun: true });
  await goToSpecies();

  await pressControl('Ir para o Início');

  expect(countSignIns(services)).toBe(1);
});

it('repeats a failed sign-in on the next launch', async () => {
  const { services } = await renderApp({ isFirstRun: true });
  services.friendsApi.state.failure = 'unreachable';
  await goToSpecies();
  await pressControl('Ir para o Início');
  screen.unmount();

  await renderApp({ services });

  expect(countSignIns(services)).toBe(2);
});

async function finishOnFullDisk() {
  const { services } = await renderApp({ isFirstRun: true });
  services.storage.isFull = true;
  await goToSpecies();
  await pressControl('Ir para o Início');
}

it('reports a full disk', async () => {
  await finishOnFullDisk();

  expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
});

it('opens Home on a full disk', async () => {
  await finishOnFullDisk();

  await pressControl('Continuar sem salvar');

  expect(screen.getByRole('tab', { name: 'SOS' })).toBeOnTheScreen();
});

it('keeps an edited companion when first run repeats', async () => {
  const { repositories } = await renderApp({
    isFirstRun: true,
    setUp: ({ repositories }) => repositories.companion.writeFields({ name: 'Thor', fur: 3 }),
  });
  await goToSpecies();

  await pressControl('Ir para o Início');

  expect(await repositories.companion.readFields()).toMatchObject({ name: 'Thor', fur: 3 });
});
