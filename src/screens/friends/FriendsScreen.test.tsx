import { act, screen } from '@testing-library/react-native';

import { createFakeFriend, createFakeProfile } from '../../../dev/fakes/fakeFriendsApi';
import { createFullFriendList, seedFriends } from '../../../dev/seeds/seedFriends';
import { failReads } from '../../../dev/fakes/simulateFailures';
import { getCallableNames, getRequests } from '../../../test/friendsCalls';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';
import { FRIENDS_API_TIMEOUT_MS, runWithTimeout } from '../../services/friendsApiTimeout';

const tab = 'Friends';
const RESET_NOTICE = /sua lista começa vazia/;

async function setOnline(services, isOnline) {
  act(() => services.network.setOnline(isOnline));
  await advanceTime();
}

describe('the introduction', () => {
  it('precedes every callable and the push registration', async () => {
    const { services } = await renderApp({ tab });

    expect(screen.getByText(/Seus amigos e o servidor do app veem/)).toBeOnTheScreen();
    expect(getCallableNames(services)).toEqual([]);
    expect(services.push.registrationCount).toBe(0);
  });

  it('creates the profile from the settings when it is accepted', async () => {
    const { services } = await renderApp({
      tab,
      setUp: ({ repositories }) =>
        repositories.settings.writeFields({ nickname: 'Ana', pushEnabled: false }),
    });

    await pressControl('Usar Amigos');

    expect(getCallableNames(services)).toEqual(['createProfile', 'listFriends']);
    expect(getRequests(services, 'createProfile')).toEqual([
      { nickname: 'Ana', pushEnabled: false },
    ]);
    expect(services.push.registrationCount).toBe(1);
    expect(screen.getByRole('heading', { name: 'Sua lista está vazia.' })).toBeOnTheScreen();
    expect(screen.queryByText(RESET_NOTICE)).toBeNull();
  });

  it('calls nothing when the consent cannot be stored', async () => {
    const { services } = await renderApp({ tab });
    services.storage.isFull = true;

    await pressControl('Usar Amigos');

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(getCallableNames(services)).toEqual([]);
  });

  it('creates the profile on a retry after createProfile failed', async () => {
    const { services } = await renderApp({ tab });
    services.friendsApi.state.failure = 'unreachable';
    await pressControl('Usar Amigos');
    services.friendsApi.state.failure = null;

    await pressControl('Tentar de novo');

    expect(screen.getByRole('heading', { name: 'Sua lista está vazia.' })).toBeOnTheScreen();
    expect(screen.queryByText(RESET_NOTICE)).toBeNull();
  });

  it('is not shown when the stored consent cannot be read', async () => {
    await renderApp({
      tab,
      setUp: failReads(/friendsActivity/),
    });

    expect(screen.getByText(/não conseguiu ler/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Usar Amigos' })).toBeNull();
  });
});

describe('the list', () => {
  it('gives each of ten friends a distinct label and states that it is full', async () => {
    await renderApp({ tab, setUp: seedFriends({ friends: createFullFriendList() }) });

    for (const name of [/^Pessoa 7K3Q/, /^Pessoa 7K9Q/, /^Caio \(7K4Q\)/, /^Caio \(7K5Q\)/]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
    expect(screen.getByText(/Sua lista está completa/)).toBeOnTheScreen();
  });

  it.each([
    [FRIENDS_API_TIMEOUT_MS - 1, false],
    [FRIENDS_API_TIMEOUT_MS, true],
  ])('has timed out after %d ms: %s', async (durationMs, isTimedOut) => {
    await renderApp({
      tab,
      async setUp(context) {
        await seedFriends({ failure: 'hang' })(context);
        const originalCall = context.services.friendsApi.callFunction;
        context.services.friendsApi.callFunction = (name, request) =>
          runWithTimeout(() => originalCall(name, request));
      },
    });

    await advanceTime(durationMs);

    expect(screen.queryByRole('progressbar', { name: 'Carregando' }) === null).toBe(isTimedOut);
    expect(screen.queryByText(/não respondeu em 10 segundos/) !== null).toBe(isTimedOut);
  });

  it('replaces the timeout notice after a retry', async () => {
    const { services } = await renderApp({ tab, setUp: seedFriends({ failure: 'timeout' }) });
    services.friendsApi.state.failure = null;

    await pressControl('Tentar de novo');

    expect(screen.getByRole('button', { name: /^Rafa/ })).toBeOnTheScreen();
    expect(screen.queryByText(/não respondeu/)).toBeNull();
  });

  it('shows a new friend and the time after "Atualizar"', async () => {
    const { services } = await renderApp({ tab, setUp: seedFriends({ friends: [] }) });
    services.friendsApi.state.friends = [createFakeFriend()];
    await advanceTime(120_000);

    await pressControl('Atualizar');

    expect(screen.getByRole('button', { name: /^Rafa/ })).toBeOnTheScreen();
    expect(screen.getByText('Atualizado hoje às 9:43')).toBeOnTheScreen();
  });

  it('stays, with a notice, when "Atualizar" fails', async () => {
    const { services } = await renderApp({ tab, setUp: seedFriends() });
    services.friendsApi.state.failure = 'unreachable';

    await pressControl('Atualizar');

    expect(screen.getByText(/A lista não foi atualizada/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Rafa/ })).toBeOnTheScreen();
  });

  it('shows a waiting state while a failed refresh is retried', async () => {
    const { services } = await renderApp({ tab, setUp: seedFriends() });
    services.friendsApi.state.failure = 'unreachable';
    await pressControl('Atualizar');
    services.friendsApi.state.failure = 'hang';

    await pressControl('Tentar de novo');

    expect(screen.getByText('Aguarde')).toBeOnTheScreen();
  });

  it('offers no retry in a build without Firebase settings', async () => {
    await renderApp({ tab, setUp: seedFriends({ failure: 'not_configured' }) });

    expect(screen.getByText(/não está disponível nesta versão/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Tentar de novo' })).toBeNull();
  });
});

describe('the name that friends see', () => {
  it('is a label when there is no nickname', async () => {
    await renderApp({ tab, setUp: seedFriends() });

    expect(screen.getByText('Seus amigos veem você como “Pessoa SELF”.')).toBeOnTheScreen();
  });

  it('can be set from the list', async () => {
    await renderApp({ tab, setUp: seedFriends() });

    await pressControl(/^Escolher um apelido/);
    await fillField(/Apelido/, 'Ana');
    await pressControl('Salvar');

    expect(screen.getByRole('button', { name: /Mudar o apelido.*como “Ana”/ })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  function launchOffline() {
    return renderApp({
      tab,
      async setUp(context) {
        await seedFriends()(context);
        context.services.network.setOnline(false);
      },
    });
  }

  async function loadThenDisconnect() {
    const { services } = await renderApp({ tab, setUp: seedFriends() });
    await setOnline(services, false);
  }

  it('shows a notice and calls nothing', async () => {
    const { services } = await launchOffline();

    expect(screen.getByText(/O celular está sem internet/)).toBeOnTheScreen();
    expect(getCallableNames(services)).toEqual([]);
  });

  it('loads the list on reconnection', async () => {
    const { services } = await launchOffline();

    await setOnline(services, true);

    expect(screen.getByRole('button', { name: /^Rafa/ })).toBeOnTheScreen();
  });

  it('ends after a successful retry, although the network status is stale', async () => {
    await launchOffline();

    await pressControl('Tentar de novo');

    expect(screen.getByRole('button', { name: 'Digitar um código' })).toBeEnabled();
    expect(screen.queryByText(/sem internet/)).toBeNull();
  });

  it('disables the entry of a code', async () => {
    await loadThenDisconnect();

    expect(screen.getByRole('button', { name: 'Digitar um código' })).toBeDisabled();
  });

  it('opens a loaded friend with the actions disabled', async () => {
    await loadThenDisconnect();

    await pressControl(/^Rafa/);

    expect(screen.getByRole('button', { name: 'Mandar um toque de pata' })).toBeDisabled();
  });

  it('opens the loaded code', async () => {
    await loadThenDisconnect();

    await pressControl('Meu código');

    expect(screen.getByRole('img', { name: 'K 7 M 2 Q X' })).toBeOnTheScreen();
  });
});

describe('a lost profile', () => {
  it('is created again, with a notice that the list starts empty', async () => {
    const { services } = await renderApp({
      tab,
      setUp: seedFriends({ profile: null, friends: [] }),
    });

    expect(screen.getByText(RESET_NOTICE)).toBeOnTheScreen();
    expect(getCallableNames(services)).toEqual(['listFriends', 'createProfile', 'listFriends']);
  });

  it('keeps its notice across launches until the notice is closed', async () => {
    const profile = createFakeProfile({ userId: 'other-uid' });
    const { services } = await renderApp({ tab, setUp: seedFriends({ profile, friends: [] }) });
    screen.unmount();
    await renderApp({ tab, services });

    await pressControl('Fechar aviso');
    screen.unmount();
    await renderApp({ tab, services });

    expect(screen.getByRole('heading', { name: 'Sua lista está vazia.' })).toBeOnTheScreen();
    expect(screen.queryByText(RESET_NOTICE)).toBeNull();
  });
});

describe('a pending server deletion', () => {
  async function seedPendingDeletion({ services, repositories }) {
    services.friendsApi.state.failuresByName.deleteAccount = 'unreachable';
    services.friendsApi.state.friends = [createFakeFriend()];
    await repositories.pendingDeletion.updateValue(() => 'server');
  }

  it('keeps Friends closed and calls nothing', async () => {
    const { services } = await renderApp({ tab, setUp: seedPendingDeletion });

    expect(screen.getByText(/A aba Amigos fica fechada/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Usar Amigos' })).toBeNull();
    expect(getCallableNames(services)).toEqual([]);
  });

  it('is replaced by the introduction when it ends while the tab is open', async () => {
    const { services } = await renderApp({ tab, setUp: seedPendingDeletion });
    await setOnline(services, false);
    services.friendsApi.state.failuresByName = {};

    await setOnline(services, true);

    expect(screen.queryByText(/A aba Amigos fica fechada/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Usar Amigos' })).toBeEnabled();
  });
});
