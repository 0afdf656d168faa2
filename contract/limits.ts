const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export const DAY_MS = 24 * HOUR_MS;

/** Counted in code points. The empty nickname is valid. */
export const NICKNAME_MAX_LENGTH = 20;
export const FRIEND_MAX_COUNT = 10;
/** Preset ids are the integers from 1 to `PRESET_COUNT`. */
export const PRESET_COUNT = 12;
/** Signals kept for each sender, recipient and kind. Must cover every signal rate limit. */
export const SIGNAL_MAX_COUNT = 10;
/** Lifetime of a signal or a duo mission. */
export const RETENTION_MS = 30 * DAY_MS;
export const INVITE_CODE_LIFETIME_MS = 7 * DAY_MS;

/** Allows `maxCount` events in a window of `windowMs`. */
export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

export const PAW_RATE_LIMIT: RateLimit = { maxCount: 1, windowMs: MINUTE_MS };
export const PRESET_RATE_LIMIT: RateLimit = { maxCount: 10, windowMs: HOUR_MS };
export const FAILED_GUESS_RATE_LIMIT: RateLimit = { maxCount: 10, windowMs: HOUR_MS };
/** Limits the failed code guesses of all the accounts at one network address. */
export const ADDRESS_GUESS_RATE_LIMIT: RateLimit = { maxCount: 100, windowMs: DAY_MS };
/** Limits the calls of one user to one callable, on one server instance. */
export const FREQUENT_CALL_RATE_LIMIT: RateLimit = { maxCount: 60, windowMs: 5 * MINUTE_MS };
export const INFREQUENT_CALL_RATE_LIMIT: RateLimit = { maxCount: 20, windowMs: 5 * MINUTE_MS };
