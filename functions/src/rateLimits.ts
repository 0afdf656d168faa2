import type { RateLimit } from '../../contract/limits';
import { createDomainError } from './errors';

export function filterTimesInWindow(timesMs: number[], limit: RateLimit, nowMs: number): number[] {
  return timesMs.filter((timeMs) => nowMs - timeMs < limit.windowMs);
}

/** Throws `rate_limited` if an event at `nowMs`, after those at `timesMs`, would exceed `limit`. */
export function assertWithinRateLimit(timesMs: number[], limit: RateLimit, nowMs: number): void {
  if (filterTimesInWindow(timesMs, limit, nowMs).length >= limit.maxCount) {
    throw createDomainError('rate_limited');
  }
}

/**
 * Returns a function that counts a call of `userId`, and throws `rate_limited` above `limit`. The
 * counts are in this process's memory and are cleared with each window, so they cost no Firestore
 * operation.
 */
export function createCallCounter(limit: RateLimit): (userId: string, nowMs: number) => void {
  const countByUserId = new Map<string, number>();
  let windowEndMs = 0;

  return (userId, nowMs) => {
    if (nowMs >= windowEndMs) {
      countByUserId.clear();
      windowEndMs = nowMs + limit.windowMs;
    }
    const count = countByUserId.get(userId) ?? 0;
    if (count >= limit.maxCount) throw createDomainError('rate_limited');
    countByUserId.set(userId, count + 1);
  };
}
