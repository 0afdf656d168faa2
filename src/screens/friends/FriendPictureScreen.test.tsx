import { screen } from '@testing-library/react-native';

import { seedFriends } from '../../../dev/seeds/seedFriends';
import { exportAndRestore } from '../../../test/exportAndRestore';
import { getCallableNames } from '../../../test/friendsCalls';
import { pressControl, renderApp } from '../../../test/renderApp';

const route = { name: 'Friend', params: { friendId: 'rafa' } };

async function openPicker(setup = { setUp: seedFriends() }) {
  const app = await renderApp({ route, ...setup });
  await pressControl('Trocar o desenho');
  return app;
}

it('has an animal before the user chooses one', async () => {
  await openPicker();

  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(1);
});

it('keeps the choice after a restart, and never sends it', async () => {
  const { services } = await openPicker();

  await pressControl('Tartaruga-marinha', 'radio');
  screen.unmount();
  await openPicker({ services });

  expect(screen.getByRole('radio', { name: 'Tartaruga-marinha' })).toBeChecked();
  expect(getCallableNames(services)).toEqual(['listFriends', 'listFriends']);
});

it('keeps the previous animal and shows an error when the write fails', async () => {
  const { services } = await openPicker();
  services.storage.isFull = true;

  await pressControl('Tartaruga-marinha', 'radio');

  expect(screen.getByRole('radio', { name: 'Tartaruga-marinha' })).not.toBeChecked();
  expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
});

it('is retained by export and restore', async () => {
  const { repositories } = await openPicker();
  await pressControl('Tartaruga-marinha', 'radio');
  screen.unmount();
  jest.useRealTimers();

  const restored = await exportAndRestore(repositories);

  expect(await restored.friendPictures.readAll()).toMatchObject([
    { id: 'rafa', animalId: 'turtle' },
  ]);
});
