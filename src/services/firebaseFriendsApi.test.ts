import { FirebaseError } from 'firebase/app';
import { signInAnonymously, signOut, type User, type UserCredential } from 'firebase/auth';
import { type HttpsCallable, httpsCallable } from 'firebase/functions';

import type { FirebaseClients } from './firebaseClients';
import { createFirebaseFriendsApi } from './firebaseFriendsApi';
import type { FriendsApi } from './friendsApi';
import { FRIENDS_API_TIMEOUT_MS } from './friendsApiTimeout';

const INVITATION = { inviteCode: 'K7M2QX', inviteCodeExpiresAt: '2027-01-18T12:00:00.000Z' };

// These tests cover timing and failures that the emulators cannot produce.
jest.mock('firebase/auth', () => ({ signInAnonymously: jest.fn(), signOut: jest.fn() }));
jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

const SIGN_UP_DURATION_MS = 4000;

const getIdToken = jest.fn<Promise<string>, []>();
const sendRequest = jest.fn<Promise<unknown>, [string]>();
const getClients = jest.fn<FirebaseClients, []>();
let auth: { currentUser: User | null; authStateReady: () => Promise<void> };
let signUpCount: number;
let api: FriendsApi;

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function createUser(uid: string): User {
  return { uid, getIdToken } as unknown as User;
}

function createCallableError(code: string): FirebaseError {
  return Object.assign(new FirebaseError('functions/unknown', code), { details: { code } });
}

/** Resolves to `ok` or to the error code of `operation`. */
function getOutcome(operation: Promise<unknown>): Promise<unknown> {
  return operation.then(
    () => 'ok',
    (error: { code: unknown }) => error.code,
  );
}

async function runToCompletion(...operations: Promise<unknown>[]): Promise<unknown[]> {
  const outcomes = Promise.all(operations.map(getOutcome));
  await jest.runAllTimersAsync();
  return outcomes;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  signUpCount = 0;
  auth = { currentUser: createUser('stored'), authStateReady: () => Promise.resolve() };
  getClients.mockReturnValue({ auth, functions: {} } as unknown as FirebaseClients);
  getIdToken.mockResolvedValue('token');
  sendRequest.mockImplementation(async (name) => (name === 'deleteAll' ? {} : INVITATION));
  jest
    .mocked(httpsCallable)
    .mockImplementation(
      (_functions, name) => (async () => ({ data: await sendRequest(name) })) as HttpsCallable,
    );
  jest.mocked(signInAnonymously).mockImplementation(async () => {
    if (!auth.currentUser) {
      await waitForDuration(SIGN_UP_DURATION_MS);
      auth.currentUser = createUser(`new-${++signUpCount}`);
    }
    return { user: auth.currentUser } as UserCredential;
  });
  jest.mocked(signOut).mockImplementation(async () => {
    auth.currentUser = null;
  });
  api = createFirebaseFriendsApi(getClients);
});

afterEach(() => {
  jest.useRealTimers();
});

describe('call', () => {
  it('creates no clients before the first use', () => {
    expect(getClients).not.toHaveBeenCalled();
  });

  it('creates the clients once', async () => {
    await runToCompletion(api.signIn(), api.callFunction('regenerateCode', {}));

    expect(getClients).toHaveBeenCalledTimes(1);
  });

  it.each([
    [FRIENDS_API_TIMEOUT_MS - 1, []],
    [FRIENDS_API_TIMEOUT_MS, [['timeout']]],
  ])(
    'applies one deadline to sign-in, token and request (at %i ms)',
    async (elapsedMs, expectedCalls) => {
      auth.currentUser = null;
      getIdToken.mockImplementation(() => waitForDuration(4000).then(() => 'token'));
      sendRequest.mockImplementation(() => waitForDuration(4000));
      const onSettled = jest.fn();
      void getOutcome(api.callFunction('regenerateCode', {})).then(onSettled);

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(onSettled.mock.calls).toEqual(expectedCalls);
    },
  );

  it('sends no request after the deadline', async () => {
    getIdToken.mockImplementation(() =>
      waitForDuration(FRIENDS_API_TIMEOUT_MS + 1).then(() => 'token'),
    );

    expect(await runToCompletion(api.callFunction('regenerateCode', {}))).toEqual(['timeout']);
    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('retries sign-in after a failure', async () => {
    const networkError = new FirebaseError('auth/network-request-failed', '');
    jest.mocked(signInAnonymously).mockRejectedValueOnce(networkError);

    expect(await runToCompletion(api.signIn())).toEqual(['unreachable']);
    expect(await runToCompletion(api.signIn())).toEqual(['ok']);
  });

  it.each([
    ['unreachable', new FirebaseError('functions/internal', '')],
    ['unreachable', createCallableError('unknown_code')],
    ['unauthenticated', createCallableError('unauthenticated')],
    ['other_full', createCallableError('other_full')],
  ])('rejects with %s and keeps the session (case %#)', async (expectedCode, error) => {
    sendRequest.mockRejectedValue(error);

    expect(await runToCompletion(api.callFunction('regenerateCode', {}))).toEqual([expectedCode]);
    expect(auth.currentUser?.uid).toBe('stored');
  });

  it('rejects an invalid response', async () => {
    sendRequest.mockResolvedValue({ ...INVITATION, inviteCode: 7, addedField: true });

    expect(await runToCompletion(api.callFunction('regenerateCode', {}))).toEqual(['unreachable']);
  });

  it('accepts a response with an added field', async () => {
    sendRequest.mockResolvedValue({ ...INVITATION, addedField: true });

    expect(await runToCompletion(api.callFunction('regenerateCode', {}))).toEqual(['ok']);
  });
});

describe('deleteAccount', () => {
  it('finishes without a session and creates no identity', async () => {
    auth.currentUser = null;

    expect(await runToCompletion(api.deleteAccount())).toEqual(['ok']);
    expect(signInAnonymously).not.toHaveBeenCalled();
    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('keeps the session after a failure, so that a retry succeeds', async () => {
    sendRequest.mockRejectedValueOnce(new FirebaseError('functions/internal', ''));

    expect(await runToCompletion(api.deleteAccount())).toEqual(['unreachable']);
    expect(auth.currentUser?.uid).toBe('stored');
    expect(await runToCompletion(api.deleteAccount())).toEqual(['ok']);
    expect(auth.currentUser).toBeNull();
  });

  it('finishes when the token refresh reports a deleted user', async () => {
    getIdToken.mockRejectedValue(new FirebaseError('auth/user-token-expired', ''));

    expect(await runToCompletion(api.deleteAccount())).toEqual(['ok']);
    expect(auth.currentUser).toBeNull();
  });

  it('waits for a pending sign-in, cancels its call and deletes its user', async () => {
    auth.currentUser = null;
    const creation = getOutcome(api.callFunction('createProfile', { nickname: '' }));
    await jest.advanceTimersByTimeAsync(SIGN_UP_DURATION_MS / 2);

    expect(await runToCompletion(api.deleteAccount())).toEqual(['ok']);
    expect(await creation).toBe('account_deleted');
    expect(sendRequest.mock.calls).toEqual([['deleteAll']]);
    expect(auth.currentUser).toBeNull();
  });

  it('lets no earlier or concurrent call create an identity afterwards', async () => {
    sendRequest.mockImplementationOnce(async () => {
      await waitForDuration(2000);
      throw createCallableError('account_deleted');
    });
    const creation = getOutcome(api.callFunction('createProfile', { nickname: '' }));
    await jest.advanceTimersByTimeAsync(1000);

    const outcomes = await runToCompletion(api.deleteAccount(), api.signIn());

    expect([await creation, ...outcomes]).toEqual(['account_deleted', 'ok', 'account_deleted']);
    expect(signUpCount).toBe(0);
  });

  it('allows a new identity once it has finished', async () => {
    await runToCompletion(api.deleteAccount());

    expect(await runToCompletion(api.signIn())).toEqual(['ok']);
    expect(auth.currentUser?.uid).toBe('new-1');
  });
});
