import type { Species } from '../../../schemas/companion';
import { CAT_ARTWORK } from './cat';
import { DOG_ARTWORK } from './dog';
import { DUCK_ARTWORK } from './duck';
import type { SpeciesArtwork } from './geometry';

export const SPECIES_ARTWORK: Record<Species, SpeciesArtwork> = {
  dog: DOG_ARTWORK,
  cat: CAT_ARTWORK,
  duck: DUCK_ARTWORK,
};
