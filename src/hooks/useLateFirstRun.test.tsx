import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../../test/renderApp';
import { STARTUP_TIMEOUT_MS } from '../stores/sessionStore';

const READ_DURATION_MS = 10_000;

async function renderSlowInstall() {
  const app = await renderApp({
    setUp({ services: { storage } }) {
      const { getItem } = storage;
      storage.values.clear();
      storage.getItem = (key) =>
        new Promise((resolve) => setTimeout(resolve, READ_DURATION_MS)).then(() => getItem(key));
    },
  });
  await advanceTime(STARTUP_TIMEOUT_MS);
  return app;
}

it('opens first run once slow storage reports a fresh install', async () => {
  const { services } = await renderSlowInstall();

  await advanceTime(READ_DURATION_MS);

  expect(screen.getByRole('button', { name: 'Começar' })).toBeOnTheScreen();
  expect(services.friendsApi.calls).toEqual([]);
});

describe('when Crisis is open by then', () => {
  beforeEach(async () => {
    await renderSlowInstall();
    await pressControl(/Linha de apoio em crise/);
    await advanceTime(READ_DURATION_MS);
  });

  it('leaves Crisis open', () => {
    expect(screen.getByRole('button', { name: 'Agora não' })).toBeOnTheScreen();
  });

  it('opens first run after Crisis closes', async () => {
    await pressControl('Agora não');

    expect(screen.getByRole('button', { name: 'Começar' })).toBeOnTheScreen();
  });
});
