import type { Friend } from '../../../contract/models';
import { CUTE_ANIMAL_IDS, type CuteAnimalId } from '../../constants/animals';

/**
 * Returns the animal of `friendId` until the user chooses one. It is derived from the uid, and
 * skips the animals of older `friends`, so that ten friends have ten different animals.
 */
export function getDefaultAnimalId(friendId: string, friends: Friend[]): CuteAnimalId {
  const usedIds = new Set<CuteAnimalId>();
  for (const { id } of friends) {
    const hash = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
    const startIndex = hash % CUTE_ANIMAL_IDS.length;
    const candidates = [...CUTE_ANIMAL_IDS.slice(startIndex), ...CUTE_ANIMAL_IDS];
    const animalId = candidates.find((candidate) => !usedIds.has(candidate)) ?? CUTE_ANIMAL_IDS[0];
    if (id === friendId) return animalId;
    usedIds.add(animalId);
  }
  return CUTE_ANIMAL_IDS[0];
}
