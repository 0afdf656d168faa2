import { screen, within } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import { getDefaultCompanion } from '../../domain/companion/companion';
import { ACCESSORY_IDS, FUR_IDS } from '../../schemas/companion';

const route = { name: 'CompanionEditor' };

function countOptions(groupName) {
  const group = screen
    .getAllByLabelText(groupName)
    .find(({ props }) => props.role === 'radiogroup');
  return within(group).getAllByRole('radio').length;
}

it('names nine colours', async () => {
  await renderApp({ route });

  expect(countOptions('Cor')).toBe(9);
});

it('names nine accessories', async () => {
  await renderApp({ route });

  await pressControl('Acessório', 'radio');

  expect(countOptions('Acessório')).toBe(9);
});

it('stores a colour and an accessory at once', async () => {
  const { repositories } = await renderApp({ route });

  await pressControl('Caramelo', 'radio');
  await pressControl('Acessório', 'radio');
  await pressControl('Cordão de girassol', 'radio');

  expect(screen.getByRole('radio', { name: 'Cordão de girassol' })).toBeChecked();
  expect(await repositories.companion.readFields()).toEqual({
    fur: FUR_IDS.indexOf('caramel'),
    accessory: ACCESSORY_IDS.indexOf('sunflowerLanyard'),
  });
});

describe('a change of species', () => {
  it('keeps the name and takes the other defaults when the user chose nothing', async () => {
    const { repositories } = await renderApp({ route });

    await pressControl('Gato', 'radio');

    expect(await repositories.companion.readFields()).toEqual({
      ...getDefaultCompanion('cat'),
      name: 'Bento',
    });
  });

  it('keeps a name, colour and accessory chosen in an earlier launch', async () => {
    const traits = { name: 'Luna', fur: 7, accessory: 3 };
    const { repositories } = await renderApp({
      route,
      setUp: (context) => context.repositories.companion.writeFields(traits),
    });

    await pressControl('Pato', 'radio');

    expect(await repositories.companion.readFields()).toEqual({ species: 'duck', ...traits });
  });

  it("keeps a chosen colour that is another species' default", async () => {
    await renderApp({ route });
    await pressControl('Cinza', 'radio');

    await pressControl('Gato', 'radio');
    await pressControl('Pato', 'radio');

    expect(screen.getByRole('radio', { name: 'Cinza' })).toBeChecked();
    expect(screen.getByRole('heading', { name: 'Bento' })).toBeOnTheScreen();
  });
});

it('renames the companion', async () => {
  const { repositories } = await renderApp({ route });

  await pressControl('Mudar o nome');
  await fillField('Nome do companheiro', ' Luna ');
  await pressControl('Salvar');

  expect(screen.getByRole('heading', { name: 'Luna' })).toBeOnTheScreen();
  expect(await repositories.companion.readFields()).toEqual({ name: 'Luna' });
});

it('refuses a blank name', async () => {
  await renderApp({ route: { name: 'CompanionName' } });

  await fillField('Nome do companheiro', ' ');
  await pressControl('Salvar');

  expect(screen.getByText(/Este campo está vazio/)).toBeOnTheScreen();
});

it('keeps the stored choice and shows a notice when a write fails', async () => {
  const { services } = await renderApp({ route });
  services.storage.isFull = true;

  await pressControl('Creme', 'radio');

  expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Preto' })).toBeChecked();
});

function renderWithFailedRead() {
  return renderApp({
    route,
    async setUp(context) {
      await context.repositories.companion.writeFields({ name: 'Luna' });
      context.services.storage.failingReadKeys = /companion/;
    },
  });
}

it('offers no edit after a failed read', async () => {
  await renderWithFailedRead();

  expect(screen.queryByRole('radio')).toBeNull();
});

it('shows the stored companion once a retried read succeeds', async () => {
  const { services } = await renderWithFailedRead();

  services.storage.failingReadKeys = null;
  await pressControl('Tentar de novo');

  expect(screen.getByRole('heading', { name: 'Luna' })).toBeOnTheScreen();
});
