import { CALLABLE_NAMES, type CallableName } from '../../contract/callables';
import type { FirebaseClients } from '../../src/services/firebaseClients';
import { getDuoId, getFriendshipId } from '../src/documentIds';
import { getDuoDate } from '../src/duoSchedule';
import { readAllDocuments } from './database';
import { createSignedInClients, createTestClients, getHttpOutcome } from './testClients';
import { createFriendPair, type TestUser } from './testUsers';

type Requests = Partial<Record<CallableName, object>>;

/** Returns a valid request for every callable, each referring to `target` where it can. */
function createRequests(target: TestUser, targetFriendId: string): Record<CallableName, object> {
  const friendId = target.id;
  const duoId = getDuoId(getFriendshipId(friendId, targetFriendId), getDuoDate(Date.now()));
  return {
    createProfile: { nickname: '' },
    updateProfile: { nickname: 'Outra' },
    regenerateCode: {},
    redeemCode: { code: target.inviteCode },
    listFriends: {},
    removeFriend: { friendId },
    sendPaw: { friendId },
    sendPreset: { friendId, presetId: 1 },
    setDuoDone: { duoId },
    deleteAll: {},
  };
}

/** Sends `requests`, asserts that no document changed, and returns the outcomes by name. */
async function callWithoutChanges(
  clients: FirebaseClients,
  requests: Requests,
): Promise<Record<string, string>> {
  const initialDocuments = await readAllDocuments();
  const outcomes: Record<string, string> = {};
  for (const name of CALLABLE_NAMES.filter((callableName) => callableName in requests)) {
    outcomes[name] = await getHttpOutcome(clients, name, requests[name]);
  }
  expect(await readAllDocuments()).toEqual(initialDocuments);
  return outcomes;
}

async function callSuccessfully(clients: FirebaseClients, name: CallableName, request: object) {
  expect(await getHttpOutcome(clients, name, request)).toBe('ok');
}

async function createSignedInFriend(user: TestUser) {
  const clients = await createSignedInClients();
  await callSuccessfully(clients, 'redeemCode', { code: user.inviteCode });
  return clients;
}

function mapAllCallablesTo(outcome: string): Record<string, string> {
  return Object.fromEntries(CALLABLE_NAMES.map((name) => [name, outcome]));
}

const NON_FRIEND_OUTCOMES = {
  removeFriend: 'ok',
  sendPaw: 'not_friends',
  sendPreset: 'not_friends',
  setDuoDone: 'not_friends',
};

it('rejects every call without a token', async () => {
  const { ana, bia } = await createFriendPair();

  const outcomes = await callWithoutChanges(createTestClients(), createRequests(ana, bia.id));

  expect(outcomes).toEqual(mapAllCallablesTo('unauthenticated'));
});

it("lets a deleted user's unexpired token read and write nothing", async () => {
  const { ana } = await createFriendPair();
  const clients = await createSignedInFriend(ana);
  await callSuccessfully(clients, 'deleteAll', {});

  const outcomes = await callWithoutChanges(clients, createRequests(ana, clients.userId));

  expect(outcomes).toEqual({
    ...mapAllCallablesTo('no_profile'),
    createProfile: 'account_deleted',
    deleteAll: 'ok',
  });
});

it("lets a stranger change nothing in other users' friendship", async () => {
  const { ana, bia } = await createFriendPair();
  const { removeFriend, sendPaw, sendPreset, setDuoDone } = createRequests(ana, bia.id);
  const requests = { removeFriend, sendPaw, sendPreset, setDuoDone };

  const outcomes = await callWithoutChanges(await createSignedInClients(), requests);

  expect(outcomes).toEqual(NON_FRIEND_OUTCOMES);
});

it('lets a removed friend change nothing', async () => {
  const { ana } = await createFriendPair();
  const clients = await createSignedInFriend(ana);
  await ana.callFunction('removeFriend', { friendId: clients.userId });
  const { removeFriend, sendPaw, sendPreset, setDuoDone } = createRequests(ana, clients.userId);
  const requests = { removeFriend, sendPaw, sendPreset, setDuoDone };

  expect(await callWithoutChanges(clients, requests)).toEqual(NON_FRIEND_OUTCOMES);
});

it.each(['role', 'isPaid', 'userId'])('rejects every request with the field %s', async (field) => {
  const { ana, bia } = await createFriendPair();
  const requests = Object.fromEntries(
    Object.entries(createRequests(ana, bia.id)).map(([name, request]) => [
      name,
      { ...request, [field]: ana.id },
    ]),
  );

  const outcomes = await callWithoutChanges(await createSignedInClients(), requests);

  expect(outcomes).toEqual(mapAllCallablesTo('invalid_request'));
});
