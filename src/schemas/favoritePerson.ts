import { z } from 'zod/v3';

import { CONTACT_NOTE_MAX_LENGTH, PERSON_NAME_MAX_LENGTH } from '../constants/limits';
import { idSchema } from './datedRecord';
import { phoneNumberSchema } from './phoneNumber';
import { createTextSchema } from './text';

export const favoritePersonSchema = z.object({
  name: createTextSchema(PERSON_NAME_MAX_LENGTH),
  phone: phoneNumberSchema,
  note: createTextSchema(CONTACT_NOTE_MAX_LENGTH).optional(),
  /** A `MediaStore` id. A file path would not survive an iOS app update. */
  photoId: idSchema.nullable(),
});

export type FavoritePerson = z.infer<typeof favoritePersonSchema>;
