import { isValidInviteCode } from '../../contract/codes';
import { reserveInviteCode } from '../src/inviteCodes';
import { findPathsMentioning } from './database';
import { getOutcome } from './outcomes';
import { firestore } from './adminClients';
import { createContext, createFriendPair, createUser, NOW_MS } from './testUsers';

describe('createProfile', () => {
  it('returns the same valid code and keeps the profile when retried', async () => {
    const ana = await createUser('Ana');

    const retry = await ana.callFunction('createProfile', { nickname: 'Outra' });

    expect(isValidInviteCode(ana.inviteCode)).toBe(true);
    expect(retry).toEqual({
      inviteCode: ana.inviteCode,
      inviteCodeExpiresAt: '2027-03-17T15:00:00.000Z',
    });
    expect(await ana.callFunction('listFriends', {})).toEqual({
      profile: { userId: ana.id, nickname: 'Ana', pushEnabled: true, ...retry },
      friends: [],
      signals: [],
    });
    expect(await findPathsMentioning(ana.id)).toHaveLength(2);
  });

  it('skips a generated code that another user has', async () => {
    const ana = await createUser();
    const context = createContext('collision', NOW_MS, 'address');
    const generateCode = jest.fn(() => 'ZZZZZZ').mockReturnValueOnce(ana.inviteCode);

    const { inviteCode: code } = await firestore.runTransaction((transaction) =>
      reserveInviteCode(context, transaction, generateCode),
    );
    await firestore.doc(`inviteCodes/${code}`).delete();

    expect(code).toBe('ZZZZZZ');
  });
});

describe('updateProfile', () => {
  it('changes only the given fields, and friends see the new nickname', async () => {
    const { ana, bia } = await createFriendPair();

    await ana.callFunction('updateProfile', { pushEnabled: false });
    const { profile } = await ana.callFunction('updateProfile', { nickname: '' });

    expect(profile).toMatchObject({ nickname: '', pushEnabled: false });
    expect((await bia.callFunction('listFriends', {})).friends).toMatchObject([{ nickname: '' }]);
  });
});

describe('regenerateCode', () => {
  it('invalidates the old code and activates the new one', async () => {
    const [ana, bia] = await Promise.all([createUser(), createUser()]);

    const { inviteCode } = await ana.callFunction('regenerateCode', {});

    expect(await getOutcome(bia.callFunction('redeemCode', { code: ana.inviteCode }))).toBe(
      'not_found',
    );
    expect(await getOutcome(bia.callFunction('redeemCode', { code: inviteCode }))).toBe('ok');
  });

  it('issues one code for each requestId', async () => {
    const ana = await createUser();

    const first = await ana.callFunction('regenerateCode', { requestId: 'a' });

    expect(await ana.callFunction('regenerateCode', { requestId: 'a' })).toEqual(first);
    expect(await ana.callFunction('regenerateCode', { requestId: 'b' })).not.toEqual(first);
  });
});
