import { z } from 'zod/v3';

/** The part of "delete all" that has not finished. It is the one value that survives the deletion. */
export const pendingDeletionSchema = z.enum(['phoneAndServer', 'server']);

export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;
