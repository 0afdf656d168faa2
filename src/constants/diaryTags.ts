export const TAG_GROUPS = ['event', 'body'] as const;

export type TagGroup = (typeof TAG_GROUPS)[number];

/** Entries store these ids, so an id is never changed or reused. They are short to keep a month small. */
export const BUILT_IN_TAG_IDS = {
  event: [
    'noise',
    'meeting',
    'masking',
    'badSleep',
    'overload',
    'shutdown',
    'interest',
    'alone',
    'change',
    'crowd',
    'commute',
    'conflict',
    'demands',
    'meltdown',
    'company',
    'movement',
    'routine',
    'goodSleep',
  ],
  body: [
    'headache',
    'hunger',
    'heart',
    'tension',
    'breath',
    'stomach',
    'thirst',
    'heavy',
    'senses',
    'relaxed',
  ],
} as const satisfies Record<TagGroup, readonly string[]>;

export type BuiltInTagId = (typeof BUILT_IN_TAG_IDS)[TagGroup][number];
