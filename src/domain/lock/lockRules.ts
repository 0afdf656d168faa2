import type { AppLock, LockOptions, LockReset } from '../../schemas/appLock';

/**
 * `public` never needs the PIN. `emergency` is the safety plan, the contacts, the user's cards and
 * "Sobre mim", which need it only if the user chose so. `private` always needs it.
 */
export type AccessLevel = 'public' | 'emergency' | 'private';

export const PIN_MIN_LENGTH = 4;
export const PIN_MAX_LENGTH = 8;
export const RESET_WAIT_HOURS = 72;
export const TIMEOUT_CHOICES_SECONDS = [15, 60, 300, 900] as const;

export const DEFAULT_LOCK_OPTIONS: LockOptions = {
  timeoutSeconds: 60,
  isEmergencyDataOpen: true,
  isBiometricsEnabled: false,
};

/** The delay after each consecutive wrong PIN. The last value repeats. */
const RETRY_DELAYS_MINUTES = [0, 0, 0, 0, 1, 5, 15, 60];
const MINUTE_MS = 60_000;

/** Returns the time from which a PIN is accepted again, or null when no delay applies. */
export function getRetryTimeMs(lock: AppLock | null): number | null {
  if (!lock?.failures) return null;
  const { count, lastAt } = lock.failures;
  const delayMinutes = RETRY_DELAYS_MINUTES.slice(0, count).pop();
  return delayMinutes ? Date.parse(lastAt) + delayMinutes * MINUTE_MS : null;
}

/** Returns the time at which the lock is removed, or null when no reset is pending. */
export function getRemovalTimeMs(reset: LockReset | null): number | null {
  if (!reset || reset.removedAt) return null;
  return Date.parse(reset.requestedAt) + RESET_WAIT_HOURS * 60 * MINUTE_MS;
}

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/**
 * The user can set the wall clock, and the monotonic clock can pause while the phone sleeps, so
 * either one expires the timeout. A wall clock that moved backwards expires it too.
 */
export function isTimeoutExpired(
  start: ClockReading,
  end: ClockReading,
  timeoutSeconds: number,
): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const elapsedMs = Math.max(wallElapsedMs, end.monotonicMs - start.monotonicMs);
  return wallElapsedMs < 0 || elapsedMs >= timeoutSeconds * 1000;
}
