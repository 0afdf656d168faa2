import { CALLABLE_NAMES } from '../../contract/callables';
import { createResponder } from '../../dev/emulators/testFriendResponder';
import type { FirebaseClients } from '../../src/services/firebaseClients';
import { createFirebaseFriendsApi } from '../../src/services/firebaseFriendsApi';
import type { FriendsApi } from '../../src/services/friendsApi';
import { findPathsMentioning } from './database';
import { createTestClients, getHttpOutcome } from './testClients';
import { auth } from './adminClients';

function createClient(): { api: FriendsApi; clients: FirebaseClients } {
  const clients = createTestClients();
  return { api: createFirebaseFriendsApi(() => clients), clients };
}

async function createClientWithProfile(): Promise<
  ReturnType<typeof createClient> & { userId: string; inviteCode: string }
> {
  const client = createClient();
  await client.api.callFunction('createProfile', { nickname: 'Ana' });
  const { profile } = await client.api.callFunction('listFriends', {});
  return { ...client, ...profile };
}

async function countAuthUsers(): Promise<number> {
  return (await auth.listUsers()).users.length;
}

// The emulator starts one process for each function, which must not count against the deadline.
beforeAll(async () => {
  const clients = createTestClients();
  for (const name of CALLABLE_NAMES) await getHttpOutcome(clients, name, {});
});

it('exchanges a paw, a preset and a duo mission with the test friend', async () => {
  const { api } = await createClientWithProfile();
  const testFriend = await createClientWithProfile();
  const { friend } = await api.callFunction('redeemCode', { code: testFriend.inviteCode });

  await api.callFunction('sendPaw', { friendId: friend.id, requestId: undefined });
  await api.callFunction('sendPreset', { friendId: friend.id, presetId: 12 });
  await api.callFunction('setDuoDone', { duoId: friend.duo.id });
  await createResponder(testFriend.api)();

  const { friends, signals } = await api.callFunction('listFriends', {});
  expect(signals.map(({ kind }) => kind).sort()).toEqual(['paw', 'preset']);
  expect(friends).toMatchObject([{ duo: { isDoneBySelf: true, isDoneByFriend: true } }]);
  await expect(api.callFunction('sendPaw', { friendId: friend.id })).rejects.toMatchObject({
    name: 'FriendsApiError',
    code: 'rate_limited',
  });
});

it('updates the profile, regenerates the code and removes a friend', async () => {
  const { api, inviteCode } = await createClientWithProfile();
  const other = await createClientWithProfile();
  await other.api.callFunction('redeemCode', { code: inviteCode });

  await api.callFunction('updateProfile', { nickname: ' Bia ' });
  await api.callFunction('regenerateCode', {});
  const removal = await api.callFunction('removeFriend', { friendId: other.userId });

  expect(await api.callFunction('listFriends', {})).toMatchObject({
    profile: { nickname: 'Bia', inviteCode: removal.inviteCode },
    friends: [],
  });
});

it('creates one auth user for concurrent sign-ins', async () => {
  const { api } = createClient();
  const initialCount = await countAuthUsers();

  await Promise.all([
    api.signIn(),
    api.signIn(),
    api.callFunction('createProfile', { nickname: '' }),
  ]);

  expect(await countAuthUsers()).toBe(initialCount + 1);
});

it('deletes the documents and the auth user, then signs out', async () => {
  const { api, clients, userId } = await createClientWithProfile();

  await api.deleteAccount();

  expect(clients.auth.currentUser).toBeNull();
  expect(await findPathsMentioning(userId)).toEqual([]);
  await expect(auth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('finishes deleteAccount when the auth user is already deleted', async () => {
  const { api, clients, userId } = await createClientWithProfile();
  await getHttpOutcome(clients, 'deleteAll', {});

  await api.deleteAccount();

  expect(clients.auth.currentUser).toBeNull();
  expect(await findPathsMentioning(userId)).toEqual([]);
});

it('rejects with no_profile when the auth user was deleted while its token is valid', async () => {
  const { api, clients } = await createClientWithProfile();
  await getHttpOutcome(clients, 'deleteAll', {});

  await expect(api.callFunction('listFriends', {})).rejects.toMatchObject({ code: 'no_profile' });
});

it('replaces a session whose auth user was deleted while its token is valid', async () => {
  const { api, clients, userId } = await createClientWithProfile();
  await getHttpOutcome(clients, 'deleteAll', {});
  await Promise.allSettled([api.callFunction('listFriends', {})]);

  await api.callFunction('createProfile', { nickname: '' });

  expect((await api.callFunction('listFriends', {})).profile.userId).not.toBe(userId);
});

it('replaces a session whose token cannot be refreshed', async () => {
  const { api, clients, userId } = await createClientWithProfile();
  await getHttpOutcome(clients, 'deleteAll', {});
  const user = clients.auth.currentUser;
  if (!user) throw new Error('expected a signed-in user');
  const getIdToken = user.getIdToken.bind(user);
  jest.spyOn(user, 'getIdToken').mockImplementation(() => getIdToken(true));

  await api.signIn();

  expect(clients.auth.currentUser?.uid).toEqual(expect.not.stringMatching(userId));
  await expect(api.callFunction('createProfile', { nickname: '' })).resolves.toHaveProperty(
    'inviteCode',
  );
});
