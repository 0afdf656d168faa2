import { signInAnonymously, signOut, type User } from 'firebase/auth';

import { createErrorLogger } from '../domain/common/logError';
import { shareInFlightCall } from '../domain/common/shareInFlightCall';
import { invokeCallable } from './firebaseCallable';
import type { FirebaseClients } from './firebaseClients';
import { convertToFriendsApiError, isAccountDeletedError } from './firebaseErrors';
import { type FriendsApi, FriendsApiError } from './friendsApi';
import { runWithTimeout } from './friendsApiTimeout';

/** Calls `getClients` once, on first use, so that Firebase is not initialized at start-up. */
export function createFirebaseFriendsApi(getClients: () => FirebaseClients): FriendsApi {
  let clients: FirebaseClients | undefined;
  let deletionCount = 0;
  // Concurrent `signInAnonymously` calls would create one user each.
  const signIn = shareInFlightCall(() => signInAnonymously(loadClients().auth));
  const deletion = shareInFlightCall(() =>
    runWithTimeout(deleteCurrentUser).catch((error: unknown) => {
      throw convertToFriendsApiError(error);
    }),
  );

  function loadClients(): FirebaseClients {
    clients ??= getClients();
    return clients;
  }

  async function getOrCreateUser(assertActive: () => void): Promise<User> {
    const { auth } = loadClients();
    await auth.authStateReady();
    assertActive();
    return (await signIn.runTask()).user;
  }

  async function endSession(user: User): Promise<void> {
    const { auth } = loadClients();
    if (auth.currentUser?.uid === user.uid) await signOut(auth);
  }

  async function runAsUser<Result>(
    action: () => Promise<Result>,
    assertActive: () => void,
  ): Promise<Result> {
    const user = await getOrCreateUser(assertActive);
    try {
      // The functions SDK discards token errors and would send the request without a token.
      await user.getIdToken();
      assertActive();
      return await action();
    } catch (error) {
      // A cancelled operation must not sign out, because `deleteAccount` still needs the session.
      assertActive();
      if (isAccountDeletedError(error)) await endSession(user);
      throw error;
    }
  }

  /** Runs `action` signed in, and once more as a new user if the auth user no longer exists. */
  async function runInSession<Result>(action: () => Promise<Result>): Promise<Result> {
    if (deletion.getPendingResult()) throw new FriendsApiError('account_deleted');
    const initialDeletionCount = deletionCount;

    try {
      return await runWithTimeout((assertNotTimedOut) => {
        // An operation that predates `deleteAccount` must not create an identity after it.
        const assertActive = (): void => {
          assertNotTimedOut();
          if (deletionCount !== initialDeletionCount) throw new FriendsApiError('account_deleted');
        };
        return runAsUser(action, assertActive).catch((error: unknown) => {
          if (!isAccountDeletedError(error)) throw error;
          return runAsUser(action, assertActive);
        });
      });
    } catch (error) {
      throw convertToFriendsApiError(error);
    }
  }

  async function deleteCurrentUser(assertNotTimedOut: () => void): Promise<void> {
    const { auth, functions } = loadClients();
    await auth.authStateReady();
    await signIn.getPendingResult()?.catch(createErrorLogger('signIn'));
    const user = auth.currentUser;
    if (!user) return;

    try {
      await user.getIdToken();
      assertNotTimedOut();
      await invokeCallable(functions, 'deleteAll', {});
    } catch (error) {
      if (!isAccountDeletedError(error)) throw error;
    }
    await endSession(user);
  }

  return {
    signIn: () => runInSession(() => Promise.resolve()),
    callFunction: (name, request) =>
      runInSession(() => invokeCallable(loadClients().functions, name, request)),
    deleteAccount: () => {
      deletionCount += 1;
      return deletion.runTask();
    },
  };
}
