import { act, screen } from '@testing-library/react-native';

import { createFakeFriend, createFakeSignal } from '../../dev/fakes/fakeFriendsApi';
import { seedFriends } from '../../dev/seeds/seedFriends';
import { getCallableNames, getRequests } from '../../test/friendsCalls';
import { advanceTime, pressControl, renderApp } from '../../test/renderApp';
import { createRefreshPush } from '../services/push';

const IDLE_TILE = 'Amigos. Até dez pessoas';
const PAW_TILE = 'Amigos. Rafa mandou um toque de pata.';
const SWITCH = 'Avisos de amigos';

async function returnToForeground(services) {
  act(() => services.lifecycle.setForeground(false));
  act(() => services.lifecycle.setForeground(true));
  await advanceTime();
}

async function seedWithRefreshPush(context) {
  await seedFriends()(context);
  Object.assign(context.services, createRefreshPush(context.services.friendsApi));
}

describe('listFriends', () => {
  it('is not called before the introduction is accepted', async () => {
    const { services } = await renderApp();

    await returnToForeground(services);

    expect(getCallableNames(services)).toEqual([]);
  });

  it('is called once for the launch, each focus and each foreground', async () => {
    const { services } = await renderApp({ setUp: seedWithRefreshPush });
    expect(getCallableNames(services)).toEqual(['listFriends']);

    await pressControl('Amigos', 'tab');
    expect(getCallableNames(services)).toHaveLength(2);
    await pressControl(/^Rafa/);
    expect(getCallableNames(services)).toHaveLength(3);
    await returnToForeground(services);
    expect(getCallableNames(services)).toHaveLength(4);
  });
});

describe("Home's tile", () => {
  it('mentions a pushed signal', async () => {
    const { services } = await renderApp({ setUp: seedFriends() });

    act(() => services.push.emitSignal(createFakeSignal({ kind: 'preset', presetId: 1 })));

    expect(screen.getByRole('button', { name: /Rafa mandou uma mensagem/ })).toBeOnTheScreen();
  });

  it("mentions a signal from the foreground refresh until the friend's screen is opened", async () => {
    const { services } = await renderApp({ setUp: seedWithRefreshPush });
    services.friendsApi.state.signals = [createFakeSignal()];
    await returnToForeground(services);

    await pressControl(PAW_TILE);
    await pressControl(/^Rafa.*Novidade$/);
    screen.unmount();
    await renderApp({ services });

    expect(screen.getByRole('button', { name: IDLE_TILE })).toBeOnTheScreen();
  });

  it("mentions a person who redeemed the user's code", async () => {
    const friends = [createFakeFriend({ isAddedBySelf: false })];
    await renderApp({ setUp: seedFriends({ friends }) });

    expect(screen.getByRole('button', { name: /Rafa entrou na sua lista/ })).toBeOnTheScreen();
  });

  it('says nothing of a failing server', async () => {
    await renderApp({ setUp: seedFriends({ failure: 'unreachable' }) });

    expect(screen.getByRole('button', { name: IDLE_TILE })).toBeOnTheScreen();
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
    expect(screen.getByRole('button', { name: IDLE_TILE })).toBeOnTheScreen();
  });

  it('is synced on reconnection when it changed offline', async () => {
    const { services } = await renderApp({ route: { name: 'Settings' }, setUp: seedFriends() });
    act(() => services.network.setOnline(false));
    await pressControl(SWITCH, 'switch');
    expect(getRequests(services, 'updateProfile')).toEqual([]);

    act(() => services.network.setOnline(true));
    await advanceTime();

    expect(services.friendsApi.state.profile.pushEnabled).toBe(false);
  });

  it('stays on and says so when the write fails', async () => {
    const { services } = await renderApp({ route: { name: 'Settings' } });
    services.storage.isFull = true;

    await pressControl(SWITCH, 'switch');

    expect(screen.getByRole('switch', { name: SWITCH })).toBeChecked();
    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
  });
});
