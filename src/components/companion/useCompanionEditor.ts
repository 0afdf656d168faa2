import {
  changeSpecies,
  listCustomTraits,
  type Trait,
} from '../../domain/companion/companionEditing';
import { defineDraft, useDraft } from '../../hooks/useDraft';
import { useCompanionStore } from '../../hooks/useStores';
import type { Companion, Species } from '../../schemas/companion';

const CHOSEN_TRAITS_DRAFT = defineDraft<Trait[]>();

interface CompanionEditor {
  companion: Companion;
  saveTrait<Name extends Trait>(trait: Name, value: Companion[Name]): Promise<void>;
  /** Keeps the name and the traits that the user chose. The others take the defaults of `species`. */
  saveSpecies(species: Species): Promise<void>;
}

export function useCompanionEditor(): CompanionEditor {
  const { companion, updateCompanion } = useCompanionStore((state) => state);
  // A chosen value can equal the default, so a draft records which traits the user chose.
  const draftTraits = useDraft(CHOSEN_TRAITS_DRAFT, []);
  const chosenTraits = [...new Set([...draftTraits.value, ...listCustomTraits(companion)])];

  return {
    companion,
    async saveTrait(trait, value) {
      await updateCompanion({ [trait]: value });
      draftTraits.setValue([...chosenTraits, trait]);
    },
    async saveSpecies(species) {
      await updateCompanion(changeSpecies(companion, species, ['name', ...chosenTraits]));
      draftTraits.setValue(chosenTraits);
    },
  };
}
