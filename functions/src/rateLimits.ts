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
