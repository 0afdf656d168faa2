import { z } from 'zod/v3';

/** The part of "delete all" that has not finished. It is the one value that survives the erase. */
export const pendingDeletionSchema = z.enum(['phoneAndServer', 'server']);

export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;

/** The result of the phone part of "delete all", which the replaced stores hand to the new ones. */
export interface EraseOutcome {
  isPhoneErased: boolean;
  /** When false, only memory holds the pending server part, and closing the app loses it. */
  isMarkerStored: boolean;
}
