import {
  DocumentReference,
  Firestore,
  Query,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';

import { DAY_MS, SIGNAL_MAX_COUNT } from '../../contract/limits';
import { getOutcome } from './outcomes';
import {
  createFriendPair,
  createFriendsOf,
  createUser,
  createUserWithoutProfile,
  getDuoIdOf,
  NOW_MS,
} from './testUsers';

/** Returns the documents that `call` reads and writes. Fails on reads of uncounted size. */
async function countOperations(call: () => Promise<unknown>): Promise<[number, number]> {
  const readSpy = jest.spyOn(Transaction.prototype, 'get');
  const uncountedSpies = [
    jest.spyOn(Transaction.prototype, 'getAll'),
    jest.spyOn(Firestore.prototype, 'getAll'),
    jest.spyOn(Query.prototype, 'get'),
  ];
  // Transactions and single writes both delegate to a WriteBatch.
  const writeSpies = (['create', 'set', 'update', 'delete'] as const).map((method) =>
    jest.spyOn(WriteBatch.prototype, method),
  );

  try {
    await getOutcome(call());
    for (const spy of uncountedSpies) expect(spy).not.toHaveBeenCalled();
    for (const [target] of readSpy.mock.calls) expect(target).toBeInstanceOf(DocumentReference);
    return [readSpy.mock.calls.length, writeSpies.flatMap((spy) => spy.mock.calls).length];
  } finally {
    jest.restoreAllMocks();
  }
}

it('reads as many documents in listFriends after a year of daily signals', async () => {
  const { ana, bia } = await createFriendPair();
  const initialCounts = await countOperations(() => ana.callFunction('listFriends', {}));

  let nowMs = NOW_MS;
  for (let dayIndex = 0; dayIndex < 365; dayIndex += 1) {
    nowMs += DAY_MS;
    if (dayIndex % 2 === 0) await bia.callFunction('sendPaw', { friendId: ana.id }, nowMs);
    else await bia.callFunction('sendPreset', { friendId: ana.id, presetId: 1 }, nowMs);
  }

  expect(await countOperations(() => ana.callFunction('listFriends', {}, nowMs))).toEqual(
    initialCounts,
  );
  expect((await ana.callFunction('listFriends', {}, nowMs)).signals).toHaveLength(
    2 * SIGNAL_MAX_COUNT,
  );
});

it('performs the [reads, writes] that docs/server.md lists', async () => {
  const [ana, bia] = await Promise.all([createUserWithoutProfile(), createUser()]);
  const caio = await createUser();
  await createFriendsOf(caio, 10);
  const friendId = bia.id;
  const code = bia.inviteCode;

  const counts = {
    createProfile: await countOperations(() => ana.callFunction('createProfile', { nickname: '' })),
    updateProfile: await countOperations(() =>
      ana.callFunction('updateProfile', { nickname: 'Ana' }),
    ),
    regenerateCode: await countOperations(() => ana.callFunction('regenerateCode', {})),
    redeemUnknownCode: await countOperations(() =>
      ana.callFunction('redeemCode', { code: '222222' }),
    ),
    redeemCode: await countOperations(() => ana.callFunction('redeemCode', { code })),
    listOneFriend: await countOperations(() => ana.callFunction('listFriends', {})),
    listTenFriends: await countOperations(() => caio.callFunction('listFriends', {})),
    sendPaw: await countOperations(() => ana.callFunction('sendPaw', { friendId })),
    sendPreset: await countOperations(() =>
      ana.callFunction('sendPreset', { friendId, presetId: 1 }),
    ),
    setDuoDone: await getDuoIdOf(bia).then((duoId) =>
      countOperations(() => ana.callFunction('setDuoDone', { duoId })),
    ),
    removeFriend: await countOperations(() => ana.callFunction('removeFriend', { friendId })),
    deleteWithoutFriends: await countOperations(() => ana.callFunction('deleteAll', {})),
    deleteWithTenFriends: await countOperations(() => caio.callFunction('deleteAll', {})),
  };

  expect(counts).toEqual({
    createProfile: [2, 2],
    updateProfile: [1, 1],
    regenerateCode: [2, 3],
    redeemUnknownCode: [3, 2],
    redeemCode: [5, 3],
    listOneFriend: [5, 0],
    listTenFriends: [41, 0],
    sendPaw: [2, 1],
    sendPreset: [2, 1],
    setDuoDone: [2, 1],
    removeFriend: [5, 9],
    deleteWithoutFriends: [2, 2],
    deleteWithTenFriends: [2, 52],
  });
});
