import { act, screen } from '@testing-library/react-native';

import { createFakeFriend, createFakeSignal } from '../../dev/fakes/fakeFriendsApi';
import { seedFriends } from '../../dev/seeds/seedFriends';
import { getCallableNames, getRequests } from '../../test/friendsCalls';
import { advanceTime, pressControl, renderApp } from '../../test/renderApp';
import { getDuoEndMs } from '../domain/friends/friends';
import { LIST_MAX_AGE_MS } from '../stores/friendsSync';

const NEWS = /mandou|mandaram|entrou|fez a missão/;
const PAW_NEWS = 'Amigos. Rafa mandou um toque de pata.';
const SWITCH = 'Avisos de amigos';

async function returnToForeground(services) {
  act(() => services.lifecycle.setForeground(false));
  act(() => services.lifecycle.setForeground(true));
  await advanceTime();
}

describe('listFriends', () => {
  it('is not called before the introduction is accepted', async () => {
    const { services } = await renderApp();

    await returnToForeground(services);

    expect(getCallableNames(services)).toEqual([]);
  });

  it('is called once for a launch and six tab taps', async () => {
    const { services } = await renderApp({ setUp: seedFriends() });

    for (const tab of ['Amigos', 'Início', 'Praticar', 'Início', 'Amigos', 'Início']) {
      await pressControl(tab, 'tab');
    }

    expect(getCallableNames(services)).toEqual(['listFriends']);
  });

  it.each([
    ['Amigos', 2],
    ['Início', 1],
  ])(
    'has been called, after %s gains focus with an old list, %d times',
    async (tab, expectedCount) => {
      const { services } = await renderApp({ tab: 'Practice', setUp: seedFriends() });
      await advanceTime(LIST_MAX_AGE_MS);

      await pressControl(tab, 'tab');

      expect(getCallableNames(services)).toHaveLength(expectedCount);
    },
  );

  it('is called on return to the foreground', async () => {
    const { services } = await renderApp({ setUp: seedFriends() });

    await returnToForeground(services);

    expect(getCallableNames(services)).toHaveLength(2);
  });

  it('replaces the duo mission on an open screen at midnight', async () => {
    const rafa = createFakeFriend();
    const route = { name: 'Friend', params: { friendId: rafa.id } };
    const { services } = await renderApp({ route, setUp: seedFriends() });
    const duo = { ...rafa.duo, id: 'duo-next', date: '2027-01-12', text: 'Abra a janela.' };
    services.friendsApi.state.friends = [{ ...rafa, duo }];

    await advanceTime(getDuoEndMs(rafa.duo.date) - services.clock.getNow().getTime());

    expect(screen.getByText(duo.text)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Missão em dupla de hoje' })).toBeOnTheScreen();
    expect(getCallableNames(services)).toHaveLength(2);
  });
});

describe('Home', () => {
  it('mentions a pushed signal', async () => {
    const { services } = await renderApp({ setUp: seedFriends() });

    act(() => services.push.emitSignal(createFakeSignal({ kind: 'preset', presetId: 1 })));

    expect(screen.getByRole('button', { name: /Rafa mandou uma mensagem/ })).toBeOnTheScreen();
  });

  it('names everyone who sent something or did the duo mission', async () => {
    const [rafa, bia, caio] = ['Rafa', 'Bia', 'Caio'].map((nickname) =>
      createFakeFriend({ id: nickname, nickname }),
    );
    const friends = [rafa, bia, { ...caio, duo: { ...caio.duo, isDoneByFriend: true } }];
    const signals = [
      ...friends.map(({ id }) => createFakeSignal({ id, friendId: id })),
      createFakeSignal({ friendId: bia.id, kind: 'preset', presetId: 1 }),
    ];

    await renderApp({ setUp: seedFriends({ friends, signals }) });

    expect(screen.getByRole('button', { name: NEWS })).toHaveAccessibleName(
      'Amigos. Bia mandou uma mensagem. Caio fez a missão em dupla. Rafa, Bia e Caio mandaram toques de pata.',
    );
  });

  it("stops mentioning a signal once the friend's screen was opened, also after a restart", async () => {
    const { services } = await renderApp({ setUp: seedFriends() });
    services.friendsApi.state.signals = [createFakeSignal()];
    await returnToForeground(services);

    await pressControl(PAW_NEWS);
    await pressControl(/^Rafa.*Novidade$/);
    screen.unmount();
    await renderApp({ services });

    expect(screen.queryByRole('button', { name: NEWS })).toBeNull();
  });

  it("mentions a person who redeemed the user's code", async () => {
    const friends = [createFakeFriend({ isAddedBySelf: false })];
    await renderApp({ setUp: seedFriends({ friends }) });

    expect(screen.getByRole('button', { name: /Rafa entrou na sua lista/ })).toBeOnTheScreen();
  });

  it('shows no error when the server fails', async () => {
    await renderApp({ setUp: seedFriends({ failure: 'unreachable' }) });

    expect(screen.getByRole('button', { name: /^Amigos/ })).toBeOnTheScreen();
    expect(screen.queryByText(/conectar/)).toBeNull();
  });
});

describe('the notices switch', () => {
  it('turns off push, the notice on Home and pushEnabled on the server', async () => {
    const { services } = await renderApp({ setUp: seedFriends() });
    act(() => services.push.emitSignal(createFakeSignal()));

    await pressControl('Ajustes');
    await pressControl(SWITCH, 'switch');
    await pressControl('Voltar');

    expect(services.push.isEnabled).toBe(false);
    expect(getRequests(services, 'updateProfile')).toEqual([{ nickname: '', pushEnabled: false }]);
    expect(screen.queryByRole('button', { name: NEWS })).toBeNull();
  });

  it('is synced on reconnection when it changed offline', async () => {
    const { services } = await renderApp({ route: { name: 'Settings' }, setUp: seedFriends() });
    act(() => services.network.setOnline(false));
    await advanceTime();
    await pressControl(SWITCH, 'switch');
    const offlineRequests = getRequests(services, 'updateProfile');

    act(() => services.network.setOnline(true));
    await advanceTime();
    expect(offlineRequests).toEqual([]);
    expect(services.friendsApi.state.profile.pushEnabled).toBe(false);
  });

  it('stays on and shows a notice when the write fails', async () => {
    const { services } = await renderApp({ route: { name: 'Settings' } });
    services.storage.isFull = true;

    await pressControl(SWITCH, 'switch');

    expect(screen.getByRole('switch', { name: SWITCH })).toBeChecked();
    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
  });
});
