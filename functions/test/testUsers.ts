import { randomUUID } from 'node:crypto';

import { afterAll } from '@jest/globals';

import type { CallableName, CallableRequest, CallableResponse } from '../../contract/callables';
import type { CallContext } from '../src/context';
import { HANDLERS } from '../src/handlers';
import { auth, firestore } from './adminClients';

afterAll(() => firestore.terminate());

/** 12:00 in São Paulo. */
export const NOW_MS = Date.parse('2027-03-10T15:00:00Z');

/** Calls the handlers in this process, against the emulators, so that a test controls the time. */
export interface TestUser {
  id: string;
  /** Holds the code that `createProfile` returned. It is not updated when the code is replaced. */
  inviteCode: string;
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
    nowMs?: number,
  ): Promise<CallableResponse<Name>>;
}

export function createContext(userId: string, nowMs: number, addressHash: string): CallContext {
  return { firestore, auth, userId, nowMs, getAddressHash: () => addressHash };
}

/** Each user has a distinct network address unless `addressHash` is given. */
export async function createUserWithoutProfile(
  addressHash: string = randomUUID(),
): Promise<Omit<TestUser, 'inviteCode'>> {
  const { uid: userId } = await auth.createUser({ uid: randomUUID() });
  return {
    id: userId,
    callFunction: (name, request, nowMs = NOW_MS) =>
      HANDLERS[name](createContext(userId, nowMs, addressHash), request),
  };
}

export async function createUser(nickname = '', addressHash?: string): Promise<TestUser> {
  const user = await createUserWithoutProfile(addressHash);
  const { inviteCode } = await user.callFunction('createProfile', { nickname });
  return { ...user, inviteCode };
}

/** Creates `count` users, each of whom redeems `inviteCode`. */
export async function createFriendsOf(
  { inviteCode }: { inviteCode: string },
  count: number,
): Promise<TestUser[]> {
  const friends = await Promise.all(Array.from({ length: count }, () => createUser()));
  for (const friend of friends) await friend.callFunction('redeemCode', { code: inviteCode });
  return friends;
}

export async function createFriendPair(): Promise<{ ana: TestUser; bia: TestUser }> {
  const [ana, bia] = await Promise.all([createUser('Ana'), createUser('Bia')]);
  await ana.callFunction('redeemCode', { code: bia.inviteCode });
  return { ana, bia };
}

export async function getDuoIdOf(user: TestUser, nowMs?: number): Promise<string> {
  const [friend] = (await user.callFunction('listFriends', {}, nowMs)).friends;
  if (!friend) throw new Error(`user ${user.id} has no friend`);
  return friend.duo.id;
}

/** Stores a document in every shared collection of `user` and their first friend, `friend`. */
export async function createSharedHistory(user: TestUser, friend: TestUser): Promise<void> {
  await user.callFunction('sendPaw', { friendId: friend.id });
  await friend.callFunction('sendPreset', { friendId: user.id, presetId: 1 });
  await user.callFunction('setDuoDone', { duoId: await getDuoIdOf(user) });
}
