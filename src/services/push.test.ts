import {
  createFakeFriendsApi,
  createFakeProfile,
  createFakeSignal,
} from '../../dev/fakes/fakeFriendsApi';
import { createRefreshPush } from './push';

function createSubscribedPush() {
  const baseApi = createFakeFriendsApi({
    profile: createFakeProfile(),
    signals: [createFakeSignal({ id: 'first' })],
  });
  const { push, friendsApi } = createRefreshPush(baseApi);
  const emittedIds = [];
  const unsubscribe = push.onSignal(({ id }) => emittedIds.push(id));
  const listFriends = () => friendsApi.callFunction('listFriends', {});
  return { baseApi, push, emittedIds, unsubscribe, listFriends };
}

it('emits each signal once and makes no call of its own', async () => {
  const { baseApi, push, emittedIds, listFriends } = createSubscribedPush();
  push.register();

  await listFriends();
  baseApi.state.signals.unshift(createFakeSignal({ id: 'second' }));
  await listFriends();

  expect(emittedIds).toEqual(['first', 'second']);
  expect(baseApi.calls).toHaveLength(2);
});

it('emits nothing before register', async () => {
  const { emittedIds, listFriends } = createSubscribedPush();

  await listFriends();

  expect(emittedIds).toEqual([]);
});

it('withholds signals while it is disabled', async () => {
  const { push, emittedIds, listFriends } = createSubscribedPush();
  push.register();

  push.setEnabled(false);
  await listFriends();
  expect(emittedIds).toEqual([]);
  push.setEnabled(true);
  await listFriends();

  expect(emittedIds).toEqual(['first']);
});

it('does not call a handler that has unsubscribed', async () => {
  const { push, emittedIds, unsubscribe, listFriends } = createSubscribedPush();
  push.register();

  unsubscribe();
  await listFriends();

  expect(emittedIds).toEqual([]);
});
