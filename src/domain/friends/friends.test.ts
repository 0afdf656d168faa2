import { createFakeFriend, createFakeSignal } from '../../../dev/fakes/fakeFriendsApi';
import { addPushedSignal, listFriendNotices, parseInviteCode } from './friends';

describe('parseInviteCode', () => {
  it.each([
    ['k7m 2qx', 'K7M2QX'],
    ['K7M-2QX\u200B', 'K7M2QX'],
    ['Meu código é K7M2QX. Abra o app.', 'K7M2QX'],
    ['K7M2QX ou B4N9TZ', null],
    ['K7M2Q0', null],
    ['', null],
  ])('returns for %j the code %j', (input, expected) => {
    expect(parseInviteCode(input)).toBe(expected);
  });
});

describe('listFriendNotices', () => {
  const rafa = createFakeFriend();
  const signal = createFakeSignal();

  it('omits a signal that has been seen', () => {
    expect(listFriendNotices([rafa], [signal], { rafa: signal.at })).toEqual([]);
  });

  it('omits a signal of an earlier friendship with the same person', () => {
    const friend = { ...rafa, createdAt: '2027-01-11T12:00:00.000Z' };

    expect(listFriendNotices([friend], [signal], {})).toEqual([]);
  });

  it('returns one notice for each friend, newest first', () => {
    const bia = createFakeFriend({ id: 'bia', isAddedBySelf: false });
    const signals = [signal, createFakeSignal({ friendId: 'bia' })];

    expect(listFriendNotices([bia, rafa], signals, {})).toMatchObject([
      { friend: rafa, kind: 'paw' },
      { friend: bia, kind: 'friendship' },
    ]);
  });
});

it('keeps the newest pushed signal of a sender, in either order of arrival', () => {
  const older = createFakeSignal({ id: 'older', at: '2027-01-10T10:00:00.000Z' });
  const newer = createFakeSignal({ id: 'newer' });

  expect(addPushedSignal([older], newer)).toEqual([newer]);
  expect(addPushedSignal([newer], older)).toEqual([newer]);
});
