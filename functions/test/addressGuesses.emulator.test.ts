import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { ADDRESS_GUESS_RATE_LIMIT } from '../../contract/limits';
import { firestore } from './adminClients';
import { getOutcome } from './outcomes';
import { createUser, NOW_MS } from './testUsers';

const { maxCount, windowMs } = ADDRESS_GUESS_RATE_LIMIT;
const expiresAt = Timestamp.fromMillis(NOW_MS + windowMs);

async function redeemFrom(addressHash: string, code: string, nowMs = NOW_MS): Promise<string> {
  const user = await createUser('', addressHash);
  return getOutcome(user.callFunction('redeemCode', { code }, nowMs));
}

async function createAddress(count: number): Promise<string> {
  const addressHash = randomUUID();
  await firestore.doc(`addressGuesses/${addressHash}`).set({ count, expiresAt });
  return addressHash;
}

it('stores only a count of the failed guesses of all accounts, and the end of the window', async () => {
  const addressHash = randomUUID();

  await redeemFrom(addressHash, '222222');
  await redeemFrom(addressHash, '222222', NOW_MS + 1000);
  await redeemFrom(addressHash, (await createUser()).inviteCode);

  const snapshot = await firestore.doc(`addressGuesses/${addressHash}`).get();
  expect(snapshot.data()).toEqual({ count: 2, expiresAt });
});

it.each([
  [-1, 'rate_limited'],
  [0, 'ok'],
])(
  'answers a valid code at the limit, at window end + %d ms, with %s',
  async (offsetMs, expected) => {
    const addressHash = await createAddress(maxCount);
    const { inviteCode } = await createUser();

    expect(await redeemFrom(addressHash, inviteCode, NOW_MS + windowMs + offsetMs)).toBe(expected);
  },
);

it('evaluates one of three concurrent guesses when one is left', async () => {
  const addressHash = await createAddress(maxCount - 1);

  const outcomes = await Promise.all([1, 2, 3].map(() => redeemFrom(addressHash, '222222')));

  expect(outcomes.sort()).toEqual(['not_found', 'rate_limited', 'rate_limited']);
});
