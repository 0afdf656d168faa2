/** The built-in cards of the grid, in their default order. */
export const GRID_CARD_IDS = [
  'noTouch',
  'time',
  'quiet',
  'leave',
  'write',
  'yesOrNo',
  'help',
  'pain',
  'callPerson',
  'autistic',
  'reaching',
] as const;

export type GridCardId = (typeof GRID_CARD_IDS)[number];

/**
 * `suicide` is listed only when `isFromCrisis` is set, so that a bystander does not see it in the
 * grid.
 */
export type BuiltInCardId = GridCardId | 'suicide';
