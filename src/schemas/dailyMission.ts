import { z } from 'zod/v3';

import { MISSION_TEXT_MAX_LENGTH } from '../constants/limits';
import { MISSION_LEVELS } from './content';
import { idSchema, localDateSchema } from './datedRecord';
import { createTextSchema } from './text';

export const dailyMissionSchema = z.object({
  date: localDateSchema,
  missionId: idSchema.nullable(),
  customText: createTextSchema(MISSION_TEXT_MAX_LENGTH).nullable(),
  status: z.enum(['open', 'done']),
  swaps: z.number().int().min(0),
  /** The latest mission offered at each visited level, the current level last. */
  latestMissionIds: z.array(idSchema).max(MISSION_LEVELS.length).optional(),
});

export type DailyMission = z.infer<typeof dailyMissionSchema>;
