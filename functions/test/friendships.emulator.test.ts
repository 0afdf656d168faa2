import { FAILED_GUESS_RATE_LIMIT } from '../../contract/limits';
import { findPathsMentioning } from './database';
import { getOutcome } from './outcomes';
import {
  createFriendPair,
  createFriendsOf,
  createSharedHistory,
  createUser,
  NOW_MS,
} from './testUsers';

async function countFriendships(userId: string): Promise<number> {
  const paths = await findPathsMentioning(userId);
  return paths.filter((path) => path.startsWith('friendships/')).length;
}

describe('redeemCode', () => {
  it('links both users, given a code in lower case with spaces', async () => {
    const [ana, bia] = await Promise.all([createUser('Ana'), createUser('Bia')]);
    const code = ` ${bia.inviteCode.slice(0, 3)} ${bia.inviteCode.slice(3)}`.toLowerCase();

    const { friend } = await ana.callFunction('redeemCode', { code });

    expect(friend).toMatchObject({ id: bia.id, nickname: 'Bia', isAddedBySelf: true });
    expect((await ana.callFunction('listFriends', {})).friends).toEqual([friend]);
    expect((await bia.callFunction('listFriends', {})).friends).toMatchObject([
      { id: ana.id, nickname: 'Ana', isAddedBySelf: false },
    ]);
  });

  it("never returns a friend's code", async () => {
    const { ana, bia } = await createFriendPair();

    const responses = [
      await ana.callFunction('redeemCode', { code: bia.inviteCode }),
      await ana.callFunction('listFriends', {}),
    ];

    expect(JSON.stringify(responses)).not.toContain(bia.inviteCode);
  });

  it("rejects the caller's own code", async () => {
    const ana = await createUser();

    expect(await getOutcome(ana.callFunction('redeemCode', { code: ana.inviteCode }))).toBe(
      'own_code',
    );
  });

  it('rejects an eleventh friend from both sides and creates no friendship', async () => {
    const [ana, bia] = await Promise.all([createUser(), createUser()]);
    await createFriendsOf(ana, 10);

    expect(await getOutcome(ana.callFunction('redeemCode', { code: bia.inviteCode }))).toBe(
      'self_full',
    );
    expect(await getOutcome(bia.callFunction('redeemCode', { code: ana.inviteCode }))).toBe(
      'other_full',
    );
    expect(await findPathsMentioning(ana.id, bia.id)).toEqual([]);
  });

  it('returns the same friendship when the tenth redemption is retried', async () => {
    const [ana, bia] = await Promise.all([createUser(), createUser()]);
    await createFriendsOf(ana, 9);

    const first = await ana.callFunction('redeemCode', { code: bia.inviteCode });

    expect(await ana.callFunction('redeemCode', { code: bia.inviteCode }, NOW_MS + 1000)).toEqual(
      first,
    );
  });

  it('leaves exactly ten friends when five users race for the tenth slot', async () => {
    const ana = await createUser();
    await createFriendsOf(ana, 9);
    const callers = await Promise.all(Array.from({ length: 5 }, () => createUser()));

    const outcomes = await Promise.all(
      callers.map((caller) =>
        getOutcome(caller.callFunction('redeemCode', { code: ana.inviteCode })),
      ),
    );

    expect(outcomes.sort()).toEqual(['ok', ...Array<string>(4).fill('other_full')]);
    expect((await ana.callFunction('listFriends', {})).friends).toHaveLength(10);
    expect(await countFriendships(ana.id)).toBe(10);
  });

  it("creates one friendship when two users redeem each other's codes concurrently", async () => {
    const [ana, bia] = await Promise.all([createUser(), createUser()]);

    const responses = await Promise.all([
      ana.callFunction('redeemCode', { code: bia.inviteCode }),
      bia.callFunction('redeemCode', { code: ana.inviteCode }),
    ]);

    expect(responses.map(({ friend }) => friend.id)).toEqual([bia.id, ana.id]);
    expect((await ana.callFunction('listFriends', {})).friends).toHaveLength(1);
    expect(await countFriendships(ana.id)).toBe(1);
  });

  it.each(['', 'a/b', '222222'])('answers the unknown code "%s" with not_found', async (code) => {
    const ana = await createUser();

    expect(await getOutcome(ana.callFunction('redeemCode', { code }))).toBe('not_found');
  });

  it.each([
    [-1, 'rate_limited'],
    [0, 'ok'],
  ])(
    'answers a valid code an hour + %d ms after ten failed guesses with %s',
    async (offsetMs, expected) => {
      const [ana, bia] = await Promise.all([createUser(), createUser()]);
      for (const code of ['', 'a/b', ...Array<string>(8).fill('222222')]) {
        await getOutcome(ana.callFunction('redeemCode', { code }));
      }
      const nowMs = NOW_MS + FAILED_GUESS_RATE_LIMIT.windowMs + offsetMs;

      expect(
        await getOutcome(ana.callFunction('redeemCode', { code: bia.inviteCode }, nowMs)),
      ).toBe(expected);
    },
  );
});

describe('removeFriend', () => {
  it("deletes every shared document and invalidates the remover's code", async () => {
    const { ana, bia } = await createFriendPair();
    await createSharedHistory(ana, bia);

    await ana.callFunction('removeFriend', { friendId: bia.id });

    expect(await findPathsMentioning(ana.id, bia.id)).toEqual([]);
    expect(await bia.callFunction('listFriends', {})).toMatchObject({ friends: [], signals: [] });
    expect(await getOutcome(bia.callFunction('redeemCode', { code: ana.inviteCode }))).toBe(
      'not_found',
    );
  });

  it('replaces the code once when the other side has already ended the friendship', async () => {
    const { ana, bia } = await createFriendPair();
    await bia.callFunction('removeFriend', { friendId: ana.id });
    const request = { friendId: bia.id, requestId: 'removal-1' };

    const first = await ana.callFunction('removeFriend', request);

    expect(await ana.callFunction('removeFriend', request)).toEqual(first);
    expect(await getOutcome(bia.callFunction('redeemCode', { code: ana.inviteCode }))).toBe(
      'not_found',
    );
  });

  it('returns the same new code when retried', async () => {
    const { ana, bia } = await createFriendPair();

    const first = await ana.callFunction('removeFriend', { friendId: bia.id });

    expect(await ana.callFunction('removeFriend', { friendId: bia.id })).toEqual(first);
    expect((await ana.callFunction('listFriends', {})).profile).toMatchObject(first);
  });
});
