/** From the head down, which is the order in which a sentence names them. */
export const BODY_REGIONS = [
  'head',
  'ears',
  'mouth',
  'throat',
  'chest',
  'back',
  'arms',
  'belly',
  'hands',
  'pelvis',
  'legs',
  'feet',
] as const;

export const PAIN_LEVELS = ['mild', 'moderate', 'strong', 'severe'] as const;

export type BodyRegion = (typeof BODY_REGIONS)[number];
export type PainLevel = (typeof PAIN_LEVELS)[number];

export interface Pain {
  regions: readonly BodyRegion[];
  level: PainLevel | null;
}

/** Returns `regions` with `region` added or removed, in the order of `BODY_REGIONS`. */
export function toggleRegion(regions: readonly BodyRegion[], region: BodyRegion): BodyRegion[] {
  return BODY_REGIONS.filter((other) => regions.includes(other) !== (other === region));
}
