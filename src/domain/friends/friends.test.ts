import { createFakeFriend, createFakeSignal } from '../../../dev/fakes/fakeFriendsApi';
import { createFullFriendList } from '../../../dev/seeds/seedFriends';
import { INITIAL_FRIENDS_ACTIVITY } from '../../schemas/friendsActivity';
import { listUnseenEventKinds, markEventsSeen } from './friendEvents';
import { getDefaultAnimalId } from './friendPictures';
import { createSignalPatch, getDuoEndMs, parseInviteCode } from './friends';

describe('parseInviteCode', () => {
  it.each([
    ['k7m 2qx', 'K7M2QX'],
    ['K7M-2QX\u200B', 'K7M2QX'],
    ['Meu código é K7M2QX. Abra o app.', 'K7M2QX'],
    ['K7M2QX ou B4N9TZ', null],
    ['meu código é M3S XFB', 'M3SXFB'],
    ['Código: m3sxfb', 'M3SXFB'],
    ['K7M2Q0', null],
    ['', null],
  ])('returns for %j the code %j', (input, expected) => {
    expect(parseInviteCode(input)).toBe(expected);
  });
});

describe('listUnseenEventKinds', () => {
  const rafa = createFakeFriend();
  const activeFriend = {
    ...rafa,
    isAddedBySelf: false,
    duo: { ...rafa.duo, isDoneByFriend: true },
  };
  const list = { signals: [createFakeSignal(), createFakeSignal({ id: 's2', kind: 'preset' })] };
  const seenActivity = markEventsSeen(list, INITIAL_FRIENDS_ACTIVITY, activeFriend);

  it('returns every kind, in order of importance', () => {
    expect(listUnseenEventKinds(list, INITIAL_FRIENDS_ACTIVITY, activeFriend)).toEqual([
      'friendship',
      'preset',
      'duo',
      'paw',
    ]);
  });

  it('omits what has been seen', () => {
    expect(listUnseenEventKinds(list, seenActivity, activeFriend)).toEqual([]);
  });

  it('includes the done duo mission of a later date', () => {
    const friend = { ...activeFriend, duo: { ...activeFriend.duo, id: 'duo-next' } };

    expect(listUnseenEventKinds(list, seenActivity, friend)).toEqual(['duo']);
  });

  it('omits a signal of an earlier friendship with the same person', () => {
    const friend = { ...rafa, createdAt: '2027-01-11T12:00:00.000Z' };

    expect(listUnseenEventKinds(list, INITIAL_FRIENDS_ACTIVITY, friend)).toEqual([]);
  });
});

describe('createSignalPatch', () => {
  const older = createFakeSignal({ id: 'older', at: '2027-01-10T10:00:00.000Z' });
  const newer = createFakeSignal({ id: 'newer' });

  it.each([
    ['a newer signal', newer, [older]],
    ['an older signal', older, [newer]],
    ['a repeated signal', older, [newer, older]],
  ])('keeps each signal once and the newest first, given %s', (_description, signal, signals) => {
    expect(createSignalPatch(signal)({ signals }).signals).toEqual([newer, older]);
  });
});

it('ends a duo mission at midnight in São Paulo', () => {
  expect(getDuoEndMs('2027-12-31')).toBe(Date.parse('2028-01-01T03:00:00Z'));
});

it('gives ten friends ten different animals', () => {
  const friends = createFullFriendList();

  expect(new Set(friends.map(({ id }) => getDefaultAnimalId(id, friends))).size).toBe(10);
});
