import { z } from 'zod/v3';

import { userIdSchema } from '../../contract/models';
import { CUTE_ANIMAL_IDS } from '../constants/animals';
import { editableRecordSchema } from './datedRecord';

/** The animal that the user chose for the friend whose uid is `id`. It is never sent. */
export const friendPictureSchema = editableRecordSchema.extend({
  id: userIdSchema,
  animalId: z.enum(CUTE_ANIMAL_IDS),
});

export type FriendPicture = z.infer<typeof friendPictureSchema>;
