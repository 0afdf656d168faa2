import { z } from 'zod/v3';

import { instantSchema } from './datedRecord';

export const EXPORT_FORMAT = 'ao-lado-export';
export const EXPORT_MAX_SIZE_MB = 50;
export const EXPORT_MAX_SIZE_BYTES = EXPORT_MAX_SIZE_MB * 1_000_000;

export const exportFileSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.number().int().min(1),
  exportedAt: instantSchema,
  /** False when the phone held data that could not be read, and that the file therefore lacks. */
  isComplete: z.boolean(),
  /** One section for each exported record kind, which the schema of that kind validates. */
  data: z.record(z.unknown()),
});

export type ExportFile = z.infer<typeof exportFileSchema>;
