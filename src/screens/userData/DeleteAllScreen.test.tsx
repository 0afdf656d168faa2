import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeFriend, createFakeProfile } from '../../../dev/fakes/fakeFriendsApi';
import { seedHistory } from '../../../dev/seeds/generateHistory';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { DELETION_RETRY_INTERVAL_MS } from '../../hooks/usePendingDeletion';

const ALL_DELETED = 'Seus dados foram apagados deste celular e do servidor.';
const SERVER_PENDING = /Falta apagar os dados do servidor/;

async function renderSeededApp() {
  const app = await renderApp({
    route: { name: 'DeleteAll' },
    async setUp({ services, repositories }) {
      await seedHistory(repositories, 40);
      await repositories.settings.writeFields({ isReminderEnabled: true });
      await repositories.galleryPhotos.saveRecord({
        id: await services.mediaStore.save('file:///a.jpg'),
      });
      Object.assign(services.friendsApi.state, {
        profile: createFakeProfile(),
        friends: [createFakeFriend()],
      });
    },
  });
  await app.services.files.shareJson('ao-lado.json', '{}');
  await app.services.reminders.scheduleReminder({ hour: 9, minute: 0 }, {});
  app.services.friendsApi.calls.length = 0;
  return app;
}

async function deleteAll() {
  await pressControl('Apagar tudo');
  await pressControl('Sim, apagar tudo');
  await advanceTime();
}

async function setOnline({ network }, isOnline) {
  act(() => network.setOnline(isOnline));
  await advanceTime();
}

async function finishFirstRun() {
  await pressControl('Começar');
  await pressControl('Continuar');
  await pressControl('Ir para o Início');
}

function expectEmptyPhone(services, expectedKeys = []) {
  expect(screen.getByRole('button', { name: 'Começar' })).toBeOnTheScreen();
  expect([...services.storage.values.keys()]).toEqual(expectedKeys);
  expect(services.mediaStore.urisById.size).toBe(0);
  expect(services.files.cachedFiles).toEqual([]);
  expect(services.reminders.scheduled).toBeNull();
}

describe('online', () => {
  it('returns to first run and leaves no profile on the server', async () => {
    const { services } = await renderSeededApp();

    await deleteAll();

    expectEmptyPhone(services);
    expect(services.friendsApi.state).toMatchObject({ profile: null, friends: [] });
    expect(screen.getByText(ALL_DELETED)).toBeOnTheScreen();
  });

  it('keeps nothing of the earlier user in memory', async () => {
    await renderSeededApp();
    await deleteAll();

    await finishFirstRun();

    expect(screen.getByText('Bento está aqui com você.')).toBeOnTheScreen();
    expect(screen.queryByText(/Ana|Paçoca/)).toBeNull();
  });

  it('states that the server part is in progress, not that it waits for the network', async () => {
    const { services } = await renderSeededApp();
    services.friendsApi.deleteAccount = () => new Promise(() => undefined);

    await deleteAll();

    expect(screen.getByText(/Apagando os dados do servidor/)).toBeOnTheScreen();
    expect(services.accessibility.announcements.join()).not.toMatch(SERVER_PENDING);
  });

  describe('after a failed server call', () => {
    beforeEach(async () => {
      const { services } = await renderSeededApp();
      services.friendsApi.state.failure = 'unreachable';
      await deleteAll();
      services.friendsApi.state.failure = null;
    });

    it('states that it failed', () => {
      expect(screen.getByText(/Não foi possível apagar os dados do servidor/)).toBeOnTheScreen();
    });

    it('repeats the call after a minute', async () => {
      await advanceTime(DELETION_RETRY_INTERVAL_MS);

      expect(screen.getByText(ALL_DELETED)).toBeOnTheScreen();
    });

    it('repeats the call on request', async () => {
      await pressControl('Tentar de novo');

      expect(screen.getByText(ALL_DELETED)).toBeOnTheScreen();
    });
  });
});

describe('offline', () => {
  async function deleteOffline() {
    const app = await renderSeededApp();
    await setOnline(app.services, false);
    await deleteAll();
    return app;
  }

  it('deletes local data at once and states that the server part is pending', async () => {
    const { services } = await deleteOffline();

    expectEmptyPhone(services, ['aolado:pendingDeletion']);
    expect(screen.getByText(SERVER_PENDING)).toBeOnTheScreen();
    expect(services.friendsApi.state.profile).not.toBeNull();
  });

  it('finishes on reconnection', async () => {
    const { services } = await deleteOffline();

    await setOnline(services, true);

    expectEmptyPhone(services);
    expect(services.friendsApi.state.profile).toBeNull();
  });

  it('creates no identity until then', async () => {
    const { services } = await deleteOffline();
    services.friendsApi.state.failuresByName.deleteAccount = 'timeout';
    await setOnline(services, true);

    await finishFirstRun();
    await pressControl(/Amigos/, 'tab');

    expect(services.friendsApi.calls).toEqual([{ name: 'deleteAccount' }]);
  });

  it('finishes at a later launch and keeps the data made since', async () => {
    const { services, repositories } = await deleteOffline();
    await finishFirstRun();
    screen.unmount();
    services.network.setOnline(true);

    await renderApp({ services });
    await advanceTime();

    expect(services.friendsApi.state.profile).toBeNull();
    expect(await repositories.pendingDeletion.hasValue()).toBe(false);
    expect(await repositories.companion.readFields()).toMatchObject({ name: 'Bento' });
  });
});

describe('the confirmation', () => {
  it('deletes nothing on cancel', async () => {
    const { repositories } = await renderSeededApp();

    await pressControl('Apagar tudo');
    await pressControl('Cancelar');

    expect(await repositories.moodEntries.readAll()).toHaveLength(120);
  });

  it('ignores the second tap of a double tap', async () => {
    const { repositories } = await renderSeededApp();

    fireEvent.press(screen.getByRole('button', { name: 'Apagar tudo' }));
    fireEvent.press(screen.getByRole('button', { name: 'Sim, apagar tudo' }));
    await advanceTime();

    expect(await repositories.moodEntries.readAll()).toHaveLength(120);
  });
});

describe('a device failure', () => {
  it('deletes local data and the server on a full disk', async () => {
    const { services } = await renderSeededApp();
    services.storage.isFull = true;

    await deleteAll();

    expectEmptyPhone(services);
    expect(services.friendsApi.state.profile).toBeNull();
  });

  it('shows a notice when the pending server part could not be stored', async () => {
    const { services } = await renderSeededApp();
    services.storage.isFull = true;
    await setOnline(services, false);

    await deleteAll();

    expect(screen.getByText(/não conseguiu guardar esse pedido/)).toBeOnTheScreen();
  });

  describe.each([
    ['mediaStore', 'removeAll'],
    ['storage', 'getAllKeys'],
    ['storage', 'removeItem'],
  ])('of %s.%s', (serviceName, method) => {
    async function failDeletion() {
      const { services } = await renderSeededApp();
      const spy = jest
        .spyOn(services[serviceName], method)
        .mockRejectedValueOnce(new Error('Simulated failure'));
      await deleteAll();
      spy.mockRestore();
      return services;
    }

    it('is reported', async () => {
      const services = await failDeletion();

      expect(screen.getByText(/não conseguiu apagar tudo/)).toBeOnTheScreen();
      expect(services.accessibility.announcements.join()).not.toMatch(
        /foram apagados deste celular/,
      );
    });

    it('is overcome by a second attempt', async () => {
      const services = await failDeletion();

      await deleteAll();

      expectEmptyPhone(services);
    });

    it('is overcome by the next launch', async () => {
      const services = await failDeletion();
      screen.unmount();

      await renderApp({ services });
      await advanceTime();

      expectEmptyPhone(services);
    });
  });
});

it('is not confirmed by a quick tap at another point', async () => {
  const { repositories } = await renderSeededApp();

  fireEvent.press(screen.getByRole('button', { name: 'Apagar tudo' }));
  await advanceTime(150);
  fireEvent.press(screen.getByRole('button', { name: 'Sim, apagar tudo' }), {
    nativeEvent: { pageX: 200, pageY: 700 },
  });
  await advanceTime();

  expect(await repositories.moodEntries.readAll()).not.toEqual([]);
});

it('leaves Crisis open when the user opens it during the deletion', async () => {
  const { services } = await renderSeededApp();
  services.mediaStore.removeAll = () => new Promise((resolve) => setTimeout(resolve, 2000));
  await deleteAll();

  await pressControl('Linha de apoio em crise, CVV 188');
  await advanceTime(2000);
  await advanceTime();

  await pressControl('Agora não');
  expect(screen.getByRole('button', { name: 'Começar' })).toBeOnTheScreen();
});
