import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { createErrorLogger, logError } from '../domain/common/logError';
import {
  type AccessLevel,
  type ClockReading,
  DEFAULT_LOCK_OPTIONS,
  getRemovalTimeMs,
  getRetryTimeMs,
  isTimeoutExpired,
} from '../domain/lock/lockRules';
import type { AppLock, LockOptions, LockReset } from '../schemas/appLock';
import type { BiometricResult } from '../services/biometrics';
import type { StoreContext } from './storeContext';

/** Only `missing`, which means that no PIN is set, and `unlocked` open the private routes. */
export type LockStatus =
  'loading' | 'read_failed' | 'damaged' | 'newer_format' | 'missing' | 'locked' | 'unlocked';

export interface LockState {
  status: LockStatus;
  lock: AppLock | null;
  reset: LockReset | null;
  /** Set while the app is unlocked and in the background. */
  backgroundStart: ClockReading | null;
  /** The time against which the retry delay and the reset wait were last evaluated. */
  checkedAtMs: number;
  /** Does nothing after a successful read. Never rejects: a failure sets `read_failed`. */
  loadLock(): Promise<void>;
  /** Ends an expired retry delay, and removes the lock if its reset is due. Never rejects. */
  checkDeadlines(): Promise<void>;
  handleForegroundChange(isForeground: boolean): void;
  lockApp(): void;
  /**
   * A correct `pin` unlocks the app and cancels a pending reset. During a retry delay, it returns
   * false.
   */
  verifyPin(pin: string): Promise<boolean>;
  /** Does not cancel a pending reset, because a user who forgot the PIN still needs it. */
  unlockWithBiometrics(): Promise<BiometricResult>;
  savePin(pin: string, options?: Partial<LockOptions>): Promise<void>;
  updateOptions(options: Partial<LockOptions>): Promise<void>;
  removePin(): Promise<void>;
  requestReset(): Promise<void>;
  dismissRemovalNotice(): Promise<void>;
  /** Returns true only for the first call of this installation, and never after a PIN was set. */
  claimOffer(): Promise<boolean>;
}

export function selectIsLocked({ status, lock }: LockState, level: AccessLevel): boolean {
  if (level === 'public' || status === 'missing' || status === 'unlocked') return false;
  return level === 'private' || !lock?.isEmergencyDataOpen;
}

/** Returns the end of the running retry delay, or null when a PIN is accepted. */
export function selectRetryTimeMs({ lock, checkedAtMs }: LockState): number | null {
  const retryTimeMs = getRetryTimeMs(lock);
  return retryTimeMs !== null && retryTimeMs > checkedAtMs ? retryTimeMs : null;
}

export function createLockStore({ services, repositories }: StoreContext): StoreApi<LockState> {
  const { biometrics, clock, hashing, random } = services;
  const { appLock, lockOffered, lockReset } = repositories;
  // Each action reads the state and then writes it, so they run one at a time.
  const mutex = new Mutex();

  const hashPin = (pin: string, salt: string): Promise<string> =>
    hashing.computeDigest(`${salt}:${pin}`);

  return createStore((set, get) => {
    async function saveLock(lock: AppLock): Promise<void> {
      set({ lock: await appLock.updateValue(() => lock) });
    }

    async function saveReset(reset: LockReset | null): Promise<void> {
      await (reset ? lockReset.updateValue(() => reset) : lockReset.removeValue());
      set({ reset });
    }

    /**
     * After a failed write the count is kept in memory, so that a full disk does not prevent
     * unlocking.
     */
    async function saveFailures(lock: AppLock, failures: AppLock['failures']): Promise<void> {
      await appLock
        .updateValue(() => ({ ...lock, failures }))
        .catch(createErrorLogger('Saving the PIN failure count'));
    }

    async function deleteLock(): Promise<void> {
      await appLock.removeValue();
      set({ status: 'missing', lock: null, backgroundStart: null });
    }

    /**
     * A stored start time in the future means that the clock moved backwards, so it is reset to
     * `now`.
     */
    async function applyDeadlines(): Promise<void> {
      const now = clock.getNow();
      const nowText = now.toISOString();
      const { lock, reset } = get();
      set({ checkedAtMs: now.getTime() });
      if (lock?.failures && Date.parse(lock.failures.lastAt) > now.getTime()) {
        const failures = { ...lock.failures, lastAt: nowText };
        set({ lock: { ...lock, failures } });
        await saveFailures(lock, failures);
      }

      const removalTimeMs = getRemovalTimeMs(reset);
      if (!reset || removalTimeMs === null) return;
      try {
        if (Date.parse(reset.requestedAt) > now.getTime()) {
          await saveReset({ ...reset, requestedAt: nowText });
        } else if (removalTimeMs <= now.getTime()) {
          const completedReset = { ...reset, removedAt: nowText };
          await deleteLock();
          set({ reset: completedReset });
          await saveReset(completedReset);
        }
      } catch (error) {
        logError('Advancing the lock reset', error);
      }
    }

    async function readLock(): Promise<void> {
      if (get().status === 'missing' || get().lock) return;
      const [lockRead, resetRead] = await Promise.allSettled([
        appLock.inspectValue(),
        lockReset.readValue(),
      ]);
      if (lockRead.status === 'rejected') {
        logError('Reading appLock', lockRead.reason);
        return set({ status: 'read_failed' });
      }
      if (resetRead.status === 'rejected') logError('Reading lockReset', resetRead.reason);

      const stored = lockRead.value;
      set({
        status: stored.status === 'valid' ? 'locked' : stored.status,
        lock: stored.status === 'valid' ? stored.data : null,
        reset: resetRead.status === 'fulfilled' ? resetRead.value : null,
      });
      await applyDeadlines();
    }

    const readClocks = (): ClockReading => ({
      wallMs: clock.getNow().getTime(),
      monotonicMs: clock.getMonotonicMs(),
    });

    /** An unlock can finish after the app has left the foreground, and then starts the timeout. */
    function unlockApp(): void {
      const backgroundStart = services.lifecycle.isForeground() ? null : readClocks();
      set({ status: 'unlocked', backgroundStart });
    }

    return {
      status: 'loading',
      lock: null,
      reset: null,
      backgroundStart: null,
      checkedAtMs: 0,
      loadLock: () => mutex.runExclusive(readLock),
      checkDeadlines: () => mutex.runExclusive(applyDeadlines),
      handleForegroundChange(isForeground) {
        const { status, lock, backgroundStart } = get();
        if (!isForeground) {
          if (status === 'unlocked' && !backgroundStart) set({ backgroundStart: readClocks() });
          return;
        }
        if (lock && backgroundStart) {
          const isExpired = isTimeoutExpired(backgroundStart, readClocks(), lock.timeoutSeconds);
          set({ status: isExpired ? 'locked' : status, backgroundStart: null });
        }
        void get().checkDeadlines();
      },
      lockApp() {
        if (get().status === 'unlocked') set({ status: 'locked' });
      },
      verifyPin: (pin) =>
        mutex.runExclusive(async () => {
          await applyDeadlines();
          const { lock } = get();
          if (!lock || selectRetryTimeMs(get()) !== null) return false;

          // The attempt is stored as a failure before the check, so that closing the app cannot
          // reset the count.
          const count = (lock.failures?.count ?? 0) + 1;
          const failures = { count, lastAt: clock.getNow().toISOString() };
          await saveFailures(lock, failures);
          if ((await hashPin(pin, lock.salt)) !== lock.pinHash) {
            set({ lock: { ...lock, failures } });
            return false;
          }

          await saveFailures(lock, null);
          await saveReset(null).catch(createErrorLogger('Cancelling the reset'));
          set({ lock: { ...lock, failures: null } });
          unlockApp();
          return true;
        }),
      async unlockWithBiometrics() {
        if (!get().lock?.isBiometricsEnabled) return 'failed';
        const result = await biometrics.authenticateUser();
        if (result === 'accepted' && get().status === 'locked') unlockApp();
        return result;
      },
      savePin: (pin, options) =>
        mutex.runExclusive(async () => {
          const salt = random.createId();
          const pinHash = await hashPin(pin, salt);
          // Cancels a pending reset, which would otherwise remove the new lock.
          await saveReset(null);
          await lockOffered.updateValue(() => true);
          const previous = get().lock ?? DEFAULT_LOCK_OPTIONS;
          await saveLock({ ...previous, ...options, salt, pinHash, failures: null });
          if (get().status === 'missing') unlockApp();
        }),
      updateOptions: (options) =>
        mutex.runExclusive(async () => {
          const { lock } = get();
          if (lock) await saveLock({ ...lock, ...options });
        }),
      removePin: () => mutex.runExclusive(deleteLock),
      requestReset: () =>
        mutex.runExclusive(async () => {
          if (getRemovalTimeMs(get().reset) !== null) return;
          const requestedAt = clock.getNow().toISOString();
          await saveReset({ requestedAt, removedAt: null, isNoticeDismissed: false });
        }),
      claimOffer: () =>
        mutex.runExclusive(async () => {
          if (await lockOffered.hasValue()) return false;
          return lockOffered.updateValue(() => true);
        }),
      dismissRemovalNotice: () =>
        mutex.runExclusive(async () => {
          const { reset } = get();
          if (reset) await saveReset({ ...reset, isNoticeDismissed: true });
        }),
    };
  });
}
