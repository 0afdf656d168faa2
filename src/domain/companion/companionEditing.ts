import type { Companion, Species } from '../../schemas/companion';
import { getDefaultCompanion } from './companion';

const TRAITS = ['name', 'fur', 'accessory'] as const;

export type Trait = (typeof TRAITS)[number];

/** Returns the traits of `companion` that differ from the defaults of its species. */
export function listCustomTraits(companion: Companion): Trait[] {
  const defaults = getDefaultCompanion(companion.species);
  return TRAITS.filter((trait) => companion[trait] !== defaults[trait]);
}

/** Returns the default companion of `species`, with the `keptTraits` of `companion`. */
export function changeSpecies(
  companion: Companion,
  species: Species,
  keptTraits: readonly Trait[],
): Companion {
  return {
    ...getDefaultCompanion(species),
    ...Object.fromEntries(keptTraits.map((trait) => [trait, companion[trait]])),
  };
}
