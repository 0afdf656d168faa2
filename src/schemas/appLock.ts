import { z } from 'zod/v3';

import { instantSchema } from './datedRecord';

export const appLockSchema = z.object({
  salt: z.string().min(1),
  pinHash: z.string().min(1),
  /** The app locks after this time in the background. */
  timeoutSeconds: z.number().int().positive(),
  /** When true, the `emergency` access level needs no PIN. */
  isEmergencyDataOpen: z.boolean(),
  isBiometricsEnabled: z.boolean(),
  /** Counts the wrong PINs since the last correct one. */
  failures: z.object({ count: z.number().int().positive(), lastAt: instantSchema }).nullable(),
});

/**
 * Describes a PIN reset ("Esqueci o PIN"). It has its own key, so that it can remove a damaged
 * lock.
 */
export const lockResetSchema = z.object({
  requestedAt: instantSchema,
  /** Null while the reset is pending. */
  removedAt: instantSchema.nullable(),
  isNoticeDismissed: z.boolean(),
});

export type AppLock = z.infer<typeof appLockSchema>;
export type LockReset = z.infer<typeof lockResetSchema>;
export type LockOptions = Pick<
  AppLock,
  'timeoutSeconds' | 'isEmergencyDataOpen' | 'isBiometricsEnabled'
>;
