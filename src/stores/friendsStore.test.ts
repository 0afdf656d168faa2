import { createFakeFriend, createFakeProfile } from '../../dev/fakes/fakeFriendsApi';
import { prepareApp } from '../../dev/prepareApp';
import { seedFriends } from '../../dev/seeds/seedFriends';
import { delayNextResponse, getCallableNames, getRequests } from '../../test/friendsCalls';
import { createStores } from './createStores';
import { createDeletionStore } from './deletionStore';
import { createFriendsStore } from './friendsStore';
import { createSettingsStore } from './settingsStore';

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

async function createSeededStores(state = {}) {
  const context = await prepareApp({ setUp: seedFriends(state) });
  const stores = createStores(context.services, () => undefined);
  const settings = stores.getStore(createSettingsStore);
  const store = createFriendsStore(stores, settings);
  return { ...stores, store, settings: settings.getState(), friends: store.getState() };
}

describe('the nickname', () => {
  it('is sent once when it changes', async () => {
    const { services, settings, friends } = await createSeededStores();
    await friends.refreshFriends('lifecycle');

    await settings.updateSettings({ nickname: 'Ana' });
    await Promise.all([friends.syncProfile(), friends.syncProfile()]);

    expect(getRequests(services, 'updateProfile')).toEqual([
      { nickname: 'Ana', pushEnabled: true },
    ]);
  });

  it('is sent by the next refresh after updateProfile failed', async () => {
    const { services, settings, friends } = await createSeededStores({
      failuresByName: { updateProfile: 'timeout' },
    });
    await settings.updateSettings({ nickname: 'Ana' });
    await friends.refreshFriends('lifecycle');
    await flushPromises();
    services.friendsApi.state.failuresByName = {};

    await friends.refreshFriends('lifecycle');
    await flushPromises();

    expect(services.friendsApi.state.profile.nickname).toBe('Ana');
  });

  it('is not replaced by the default when the settings cannot be read', async () => {
    const profile = createFakeProfile({ nickname: 'Ana' });
    const { services, friends } = await createSeededStores({ profile });
    services.storage.failingReadKeys = /settings/;

    await friends.refreshFriends('lifecycle');
    await flushPromises();

    expect(getCallableNames(services)).toEqual(['listFriends']);
  });
});

it('applies an addition and a removal to an older listFriends response', async () => {
  const friendsByCode = { B4N9TZ: createFakeFriend({ id: 'bia' }) };
  const { services, store, friends } = await createSeededStores({ friendsByCode });
  const releaseResponse = delayNextResponse(services, 'listFriends');
  const refreshed = friends.refreshFriends('lifecycle');
  await flushPromises();

  await friends.startAttempt({ name: 'redeemCode', code: 'B4N9TZ' });
  await friends.startAttempt({ name: 'removeFriend', friendId: 'rafa' });
  releaseResponse();
  await refreshed;

  expect(store.getState().list).toMatchObject({
    profile: { inviteCode: 'R4T8W2' },
    friends: [{ id: 'bia' }],
  });
});

it('creates no profile when "delete all" finishes during a refresh', async () => {
  const { services, getStore, friends } = await createSeededStores({ profile: null });
  const originalCall = services.friendsApi.callFunction;
  services.friendsApi.callFunction = async (name, request) => {
    await getStore(createDeletionStore).getState().deleteAll();
    return originalCall(name, request);
  };

  await friends.refreshFriends('lifecycle');

  expect(getCallableNames(services)).toEqual(['listFriends']);
  expect([...services.storage.values.keys()]).toEqual(['aolado:pendingDeletion']);
});

it('stores a seen entry for a friend', async () => {
  const { repositories, friends } = await createSeededStores();
  await friends.refreshFriends('lifecycle');

  friends.markSeen(createFakeFriend());

  expect((await repositories.friendsActivity.readValue()).seenAtByFriendId).toHaveProperty('rafa');
});

it('keeps no seen entry of a person who has left the list', async () => {
  const { services, repositories, friends } = await createSeededStores();
  await friends.refreshFriends('lifecycle');
  friends.markSeen(createFakeFriend());
  services.friendsApi.state.friends = [];

  await friends.refreshFriends('lifecycle');

  expect((await repositories.friendsActivity.readValue()).seenAtByFriendId).toEqual({});
});

it.each([
  ['no_consent', ({ friendsActivity }) => friendsActivity.removeValue()],
  ['deletion_pending', ({ pendingDeletion }) => pendingDeletion.updateValue(() => 'server')],
])('refuses an action with %s and calls nothing', async (code, changeStorage) => {
  const { services, repositories, store, friends } = await createSeededStores();
  await changeStorage(repositories);

  await friends.startAttempt({ name: 'sendPaw', friendId: 'rafa' });

  expect(store.getState().attempts).toMatchObject([{ status: 'failed', error: { code } }]);
  expect(getCallableNames(services)).toEqual([]);
});
