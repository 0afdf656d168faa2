export const CUTE_ANIMAL_IDS = [
  'capybara',
  'sloth',
  'kitten',
  'otter',
  'owl',
  'rabbit',
  'fox',
  'turtle',
  'penguin',
  'tamarin',
] as const;

export type CuteAnimalId = (typeof CUTE_ANIMAL_IDS)[number];
