import { z } from 'zod/v3';

import { MISSION_TEXT_MAX_LENGTH } from '../constants/limits';
import { idSchema, localDateSchema } from './datedRecord';
import { createTextSchema } from './text';

export const dailyMissionSchema = z.object({
  date: localDateSchema,
  missionId: idSchema.nullable(),
  customText: createTextSchema(MISSION_TEXT_MAX_LENGTH).nullable(),
  status: z.enum(['open', 'done']),
  swaps: z.number().int().min(0),
});

export type DailyMission = z.infer<typeof dailyMissionSchema>;
