import { COLLECTION_NAMES } from '../src/documents';
import { findPathsMentioning } from './database';
import { getOutcome } from './outcomes';
import { auth } from './adminClients';
import {
  createFriendPair,
  createFriendsOf,
  createSharedHistory,
  createUserWithoutProfile,
} from './testUsers';

const USER_NOT_FOUND = { code: 'auth/user-not-found' };

afterEach(() => jest.restoreAllMocks());

/** Returns a pair whose first user is mentioned in every collection that stores a uid. */
async function createPairInAllCollections() {
  const { ana, bia } = await createFriendPair();
  await createSharedHistory(ana, bia);
  await createFriendsOf(ana, 2);
  await ana.callFunction('regenerateCode', {});
  await getOutcome(ana.callFunction('redeemCode', { code: '222222' }));
  const collectionNames = (await findPathsMentioning(ana.id)).map((path) => path.split('/')[0]);
  expect(new Set(collectionNames)).toEqual(
    new Set(COLLECTION_NAMES.filter((name) => name !== 'addressGuesses')),
  );
  return { ana, bia };
}

async function interruptDeletion(user) {
  jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('interrupted'));
  await expect(user.callFunction('deleteAll', {})).rejects.toThrow('interrupted');
}

it('leaves no document that mentions the uid, and no auth user', async () => {
  const { ana, bia } = await createPairInAllCollections();

  await ana.callFunction('deleteAll', {});

  expect(await findPathsMentioning(ana.id)).toEqual([]);
  await expect(auth.getUser(ana.id)).rejects.toMatchObject(USER_NOT_FOUND);
  expect(await bia.callFunction('listFriends', {})).toMatchObject({ friends: [], signals: [] });
});

it("leaves no uid in a former friend's profile", async () => {
  const { ana, bia } = await createFriendPair();
  await createSharedHistory(ana, bia);
  await ana.callFunction('removeFriend', { friendId: bia.id });

  await ana.callFunction('deleteAll', {});

  expect(await findPathsMentioning(ana.id)).toEqual([]);
});

it('leaves nothing by which the limits of a former friend could recognize the uid', async () => {
  const { ana, bia } = await createFriendPair();
  await bia.callFunction('sendPaw', { friendId: ana.id });
  await ana.callFunction('removeFriend', { friendId: bia.id });
  await ana.callFunction('deleteAll', {});
  await auth.createUser({ uid: ana.id });
  await ana.callFunction('createProfile', { nickname: '' });
  await ana.callFunction('redeemCode', { code: bia.inviteCode });

  expect(await getOutcome(bia.callFunction('sendPaw', { friendId: ana.id }))).toBe('ok');
});

it('works without a profile, and when repeated', async () => {
  const user = await createUserWithoutProfile();

  await user.callFunction('deleteAll', {});

  await expect(auth.getUser(user.id)).rejects.toMatchObject(USER_NOT_FOUND);
  await expect(user.callFunction('deleteAll', {})).resolves.toEqual({});
});

it('resumes after an interruption before the auth user is deleted', async () => {
  const { ana } = await createFriendPair();
  await interruptDeletion(ana);

  await ana.callFunction('deleteAll', {});

  expect(await findPathsMentioning(ana.id)).toEqual([]);
  await expect(auth.getUser(ana.id)).rejects.toMatchObject(USER_NOT_FOUND);
});

it('deletes a profile that is created while it runs', async () => {
  const user = await createUserWithoutProfile();
  const deleteUser = auth.deleteUser.bind(auth);
  jest.spyOn(auth, 'deleteUser').mockImplementationOnce(async (userId) => {
    await user.callFunction('createProfile', { nickname: '' });
    await deleteUser(userId);
  });

  await user.callFunction('deleteAll', {});

  expect(await findPathsMentioning(user.id)).toEqual([]);
});
