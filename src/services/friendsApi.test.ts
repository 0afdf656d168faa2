import { createUnconfiguredFriendsApi } from './friendsApi';

it('rejects sign-in and calls with not_configured', async () => {
  const api = createUnconfiguredFriendsApi();

  await expect(api.signIn()).rejects.toMatchObject({ code: 'not_configured' });
  await expect(api.callFunction('listFriends', {})).rejects.toMatchObject({
    code: 'not_configured',
  });
});

it('counts deleteAccount as finished, because no account can exist', async () => {
  await expect(createUnconfiguredFriendsApi().deleteAccount()).resolves.toBeUndefined();
});
