import { z } from 'zod/v3';

/** Records the unfinished part of "delete all". It is the only key that the deletion keeps. */
export const pendingDeletionSchema = z.enum(['phoneAndServer', 'server']);

export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;
