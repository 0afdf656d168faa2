import { z } from 'zod/v3';

import { COMPANION_NAME_MAX_LENGTH } from '../constants/limits';
import { createTextSchema } from './text';

export const SPECIES = ['dog', 'cat', 'duck'] as const;

/** `Companion.fur` is an index into this list, so its order is part of the stored format. */
export const FUR_IDS = [
  'black',
  'chocolate',
  'caramel',
  'golden',
  'cream',
  'white',
  'grey',
  'ginger',
  'slate',
] as const;

/** `Companion.accessory` is an index into this list, so its order is part of the stored format. */
export const ACCESSORY_IDS = [
  'tagCollar',
  'bandana',
  'sunflowerLanyard',
  'earDefenders',
  'bowTie',
  'scarf',
  'bellCollar',
  'flowerGarland',
  'glasses',
] as const;

function createIndexSchema(list: readonly string[]): z.ZodNumber {
  return z
    .number()
    .int()
    .min(0)
    .max(list.length - 1);
}

export const companionSchema = z.object({
  species: z.enum(SPECIES),
  fur: createIndexSchema(FUR_IDS),
  accessory: createIndexSchema(ACCESSORY_IDS),
  name: createTextSchema(COMPANION_NAME_MAX_LENGTH),
});

export type Species = (typeof SPECIES)[number];
export type FurId = (typeof FUR_IDS)[number];
export type AccessoryId = (typeof ACCESSORY_IDS)[number];
export type Companion = z.infer<typeof companionSchema>;
export type CompanionAppearance = Omit<Companion, 'name'>;
