import { FRIEND_MAX_COUNT } from '../../contract/limits';
import type { Friend } from '../../contract/models';
import { INITIAL_FRIENDS_ACTIVITY } from '../../src/schemas/friendsActivity';
import {
  createFakeFriend,
  createFakeProfile,
  type FakeFriendsState,
} from '../fakes/fakeFriendsApi';
import type { AppContext } from '../prepareApp';

/** Returns the `setUp` of a user who has accepted Friends, on a server that holds `state`. */
export function seedFriends(
  state: Partial<FakeFriendsState> = {},
): (context: AppContext) => Promise<void> {
  return async ({ services, repositories }) => {
    const profile = createFakeProfile();
    Object.assign(services.friendsApi.state, { profile, friends: [createFakeFriend()], ...state });
    await repositories.friendsActivity.updateValue(() => ({
      ...INITIAL_FRIENDS_ACTIVITY,
      userId: profile.userId,
    }));
  };
}

export function createFullFriendList(): Friend[] {
  const nicknames = [
    'Rafa',
    'Bia',
    'Maria Aparecida Lima',
    '',
    'Caio',
    'Caio',
    'Lu',
    'Davi',
    'Nina',
  ];
  return Array.from({ length: FRIEND_MAX_COUNT }, (_, index) =>
    createFakeFriend({ id: `friend-7k${index}q`, nickname: nicknames[index] ?? '' }),
  );
}
