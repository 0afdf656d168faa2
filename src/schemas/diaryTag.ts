import { z } from 'zod/v3';

import { TAG_GROUPS } from '../constants/diaryTags';
import { TAG_NAME_MAX_LENGTH } from '../constants/limits';
import { editableRecordSchema, idSchema } from './datedRecord';
import { createTextSchema } from './text';

/** A tag that the user created, or the visibility of a built-in tag, whose `name` is null. */
export const diaryTagSchema = editableRecordSchema.extend({
  id: idSchema,
  group: z.enum(TAG_GROUPS),
  name: createTextSchema(TAG_NAME_MAX_LENGTH).nullable(),
  isHidden: z.boolean(),
});

export type DiaryTag = z.infer<typeof diaryTagSchema>;
