export const ABOUT_ME_TOPICS = [
  'communication',
  'senses',
  'touch',
  'pain',
  'overload',
  'waiting',
] as const;

export type AboutMeTopic = (typeof ABOUT_ME_TOPICS)[number];

export const ABOUT_ME_FIELDS = ['name', 'allergies', 'medication', 'contact'] as const;

export type AboutMeField = (typeof ABOUT_ME_FIELDS)[number];

// The three limits below keep Sobre mim on one A4 page, which e2e/report.spec.ts checks.

/** `overload` has a higher limit because it covers both the signs and what helps. */
export const STATEMENT_MAX_COUNTS: Record<AboutMeTopic, number> = {
  communication: 3,
  senses: 3,
  touch: 3,
  pain: 3,
  overload: 5,
  waiting: 3,
};
export const STATEMENT_MAX_LENGTH = 80;
export const ABOUT_ME_FIELD_MAX_LENGTHS: Record<AboutMeField, number> = {
  name: 60,
  allergies: 120,
  medication: 200,
  contact: 80,
};

export const AGENDA_ITEM_MAX_COUNT = 12;
export const AGENDA_ITEM_MAX_LENGTH = 200;
export const REPORT_NOTE_MAX_COUNT = 10;
