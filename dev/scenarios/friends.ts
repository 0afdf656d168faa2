import {
  createFakeFriend,
  createFakeProfile,
  createFakeSignal,
  type FakeFriendsState,
} from '../fakes/fakeFriendsApi';
import { createFullFriendList, seedFriends } from '../seeds/seedFriends';
import type { Scenario } from './scenario';

const rafa = createFakeFriend();
const bia = createFakeFriend({ id: 'bia', nickname: 'Bia' });
const activeState: Partial<FakeFriendsState> = {
  friends: [
    { ...rafa, duo: { ...rafa.duo, isDoneByFriend: true } },
    bia,
    createFakeFriend({ id: 'user-7k2q', nickname: '', isAddedBySelf: false }),
  ],
  signals: [
    createFakeSignal(),
    createFakeSignal({ id: 's2', kind: 'preset', presetId: 7, at: '2027-01-10T22:30:00.000Z' }),
    createFakeSignal({ id: 's3', at: '2027-01-08T15:05:00.000Z' }),
    createFakeSignal({ id: 's4', kind: 'preset', presetId: 1, at: '2027-01-05T12:00:00.000Z' }),
  ],
};

const seedActiveFriends = seedFriends(activeState);
const fullList = createFullFriendList();
const seedBusyFriends = seedFriends({
  friends: fullList.map((friend, index) => ({
    ...friend,
    duo: { ...friend.duo, isDoneByFriend: index < 4 },
  })),
  signals: fullList.map(({ id }, index) =>
    createFakeSignal({ id, friendId: id, ...(index % 2 === 0 && { kind: 'preset', presetId: 1 }) }),
  ),
});
const expiredProfile = createFakeProfile({ inviteCodeExpiresAt: '2027-01-10T12:00:00.000Z' });

const listScreen = { tab: 'Friends' } as const;
const friendScreen = { route: { name: 'Friend', params: { friendId: rafa.id } } } as const;
const codeScreen = { route: { name: 'InviteCode' } } as const;
const redeemScreen = { route: { name: 'RedeemCode' } } as const;

function createRedeemScenario(
  name: string,
  text: string,
  state: Partial<FakeFriendsState> = {},
): Scenario {
  return {
    name,
    ...redeemScreen,
    setUp: seedFriends({ friendsByCode: { B4N9TZ: bia }, ...state }),
    steps: [{ fill: 'Código', text }, { press: 'Adicionar à lista' }],
  };
}

export const friendsScenarios: Scenario[] = [
  { name: 'friends-introduction', ...listScreen },
  { name: 'friends-empty', ...listScreen, setUp: seedFriends({ friends: [] }) },
  { name: 'friends-loading', ...listScreen, setUp: seedFriends({ failure: 'hang' }) },
  { name: 'friends-timeout', ...listScreen, setUp: seedFriends({ failure: 'timeout' }) },
  {
    name: 'friends-not-configured',
    ...listScreen,
    setUp: seedFriends({ failure: 'not_configured' }),
  },
  {
    name: 'friends-offline',
    ...listScreen,
    async setUp(context) {
      await seedFriends()(context);
      context.services.network.setOnline(false);
    },
  },
  {
    name: 'friends-deletion-pending',
    ...listScreen,
    async setUp({ services, repositories }) {
      services.friendsApi.state.failure = 'unreachable';
      await repositories.pendingDeletion.updateValue(() => 'server');
    },
  },
  { name: 'friends-reset', ...listScreen, setUp: seedFriends({ profile: null, friends: [] }) },
  { name: 'friends-list', ...listScreen, setUp: seedActiveFriends },
  { name: 'friends-full', ...listScreen, setUp: seedFriends({ friends: createFullFriendList() }) },
  { name: 'friends-home-news', setUp: seedActiveFriends },
  { name: 'friends-home-news-ten', setUp: seedBusyFriends },
  { name: 'friends-code', ...codeScreen, setUp: seedFriends() },
  {
    name: 'friends-code-confirmation',
    ...codeScreen,
    setUp: seedFriends(),
    steps: [{ press: 'Trocar o código' }],
  },
  {
    name: 'friends-code-regenerated',
    ...codeScreen,
    setUp: seedFriends(),
    steps: [{ press: 'Trocar o código' }, { waitMs: 600 }, { press: 'Trocar' }],
  },
  {
    name: 'friends-code-expired',
    ...codeScreen,
    setUp: seedFriends({ profile: expiredProfile, failuresByName: { regenerateCode: 'timeout' } }),
  },
  createRedeemScenario('friends-redeem-invalid', 'B4N0'),
  createRedeemScenario('friends-redeem-full', 'B4N9TZ', { friends: createFullFriendList() }),
  createRedeemScenario('friends-redeem-added', 'b4n 9tz'),
  { name: 'friends-friend', ...friendScreen, setUp: seedActiveFriends },
  {
    name: 'friends-friend-sent',
    ...friendScreen,
    setUp: seedFriends({ friends: [{ ...rafa, nickname: 'Maria Aparecida Lima' }] }),
    steps: [
      { press: 'Pensei em você' },
      { press: 'Enviar a mensagem' },
      { press: 'Marcar como feita' },
      { press: 'Mandar um toque de pata' },
    ],
  },
  {
    name: 'friends-friend-failed',
    ...friendScreen,
    setUp: seedFriends({ failuresByName: { sendPaw: 'rate_limited' } }),
    steps: [{ press: 'Mandar um toque de pata' }],
  },
  {
    name: 'friends-friend-duo-failed',
    ...friendScreen,
    setUp: seedFriends({ failuresByName: { setDuoDone: 'timeout' } }),
    steps: [{ press: 'Marcar como feita' }],
  },
  {
    name: 'friends-friend-preset-failed',
    ...friendScreen,
    setUp: seedFriends({ failuresByName: { sendPreset: 'unreachable' } }),
    steps: [{ press: 'Pensei em você' }, { press: 'Enviar a mensagem' }],
  },
  {
    name: 'friends-picture',
    route: { name: 'FriendPicture', params: { friendId: rafa.id } },
    setUp: seedFriends(),
    steps: [{ press: 'Capivara' }],
  },
  {
    name: 'friends-friend-remove',
    ...friendScreen,
    setUp: seedFriends(),
    steps: [{ press: 'Remover da lista' }],
  },
  { name: 'friends-friend-gone', ...friendScreen, setUp: seedFriends({ friends: [] }) },
];
