import { FieldValue } from 'firebase-admin/firestore';

import { INVITE_CODE_LIFETIME_MS } from '../../contract/limits';
import { firestore } from './adminClients';
import { getOutcome } from './outcomes';
import { createFriendPair, createUser, NOW_MS, type TestUser } from './testUsers';

const EXPIRY_MS = NOW_MS + INVITE_CODE_LIFETIME_MS;
const BOUNDARY_CASES = [
  [-1, 'ok'],
  [0, 'not_found'],
] as const;

async function redeemAsNewUser(code: string, nowMs: number): Promise<string> {
  return getOutcome((await createUser()).callFunction('redeemCode', { code }, nowMs));
}

it.each(BOUNDARY_CASES)(
  'answers a redemption at expiry + %d ms with %s',
  async (offsetMs, expected) => {
    const { inviteCode } = await createUser();

    expect(await redeemAsNewUser(inviteCode, EXPIRY_MS + offsetMs)).toBe(expected);
  },
);

it('keeps a valid code when onlyIfExpired is set', async () => {
  const ana = await createUser();

  const invitation = await ana.callFunction(
    'regenerateCode',
    { onlyIfExpired: true },
    EXPIRY_MS - 1,
  );

  expect(invitation.inviteCode).toBe(ana.inviteCode);
});

it('renews an expired code for seven days when onlyIfExpired is set', async () => {
  const ana = await createUser();

  const invitation = await ana.callFunction('regenerateCode', { onlyIfExpired: true }, EXPIRY_MS);

  expect(invitation.inviteCode).not.toBe(ana.inviteCode);
  expect(invitation.inviteCodeExpiresAt).toBe('2027-03-24T15:00:00.000Z');
  expect(await redeemAsNewUser(invitation.inviteCode, EXPIRY_MS)).toBe('ok');
});

describe('a profile without inviteCodeExpiresAt', () => {
  /** Deletes the field, and returns the time seven days after the code's document was created. */
  async function removeStoredExpiry({ id, inviteCode }: TestUser): Promise<number> {
    await firestore.doc(`profiles/${id}`).update({ inviteCodeExpiresAt: FieldValue.delete() });
    const { createTime } = await firestore.doc(`inviteCodes/${inviteCode}`).get();
    if (!createTime) throw new Error(`code ${inviteCode} has no document`);
    return createTime.toMillis() + INVITE_CODE_LIFETIME_MS;
  }

  it('keeps its friends and reports the expiry of its code', async () => {
    const { ana, bia } = await createFriendPair();
    const expiryMs = await removeStoredExpiry(ana);

    expect(await ana.callFunction('listFriends', {}, expiryMs)).toMatchObject({
      profile: {
        inviteCode: ana.inviteCode,
        inviteCodeExpiresAt: new Date(expiryMs).toISOString(),
      },
      friends: [{ id: bia.id }],
    });
  });

  it.each(BOUNDARY_CASES)(
    'answers a redemption at expiry + %d ms with %s',
    async (offsetMs, expected) => {
      const ana = await createUser();
      const expiryMs = await removeStoredExpiry(ana);

      expect(await redeemAsNewUser(ana.inviteCode, expiryMs + offsetMs)).toBe(expected);
    },
  );

  it('can change its nickname', async () => {
    const ana = await createUser();
    await removeStoredExpiry(ana);

    const { profile } = await ana.callFunction('updateProfile', { nickname: 'Ana' });

    expect(profile).toMatchObject({ nickname: 'Ana', inviteCode: ana.inviteCode });
  });
});
