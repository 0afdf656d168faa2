import type { CommunicationCard } from '../schemas/communicationCard';
import type { Companion } from '../schemas/companion';
import type { DailyMission } from '../schemas/dailyMission';
import type { SavedPhrase } from '../schemas/savedPhrase';
import { getDefaultCompanion } from './companion';

export function completeCompanion(fields: Partial<Companion>): Companion {
  return { ...getDefaultCompanion(fields.species), ...fields };
}

/**
 * First run always stores a default companion, so that counts as unset. A species other than the
 * preselected one is the user's choice, and gives way only to a companion of the same species.
 */
export function canReplaceCompanion(
  stored: Partial<Companion>,
  incoming: Partial<Companion>,
): boolean {
  const { species, name, fur, accessory } = completeCompanion(stored);
  const defaults = getDefaultCompanion(species);
  const isEdited =
    name !== defaults.name || fur !== defaults.fur || accessory !== defaults.accessory;
  return !isEdited && (species === getDefaultCompanion().species || species === incoming.species);
}

export function resolveMissionConflict(stored: DailyMission, incoming: DailyMission): DailyMission {
  return stored.status === 'open' && incoming.status === 'done' ? incoming : stored;
}

/** Gives each phrase the id of the first one for the same response, so that a merge joins them. */
export function alignPhraseIds(stored: SavedPhrase[], incoming: SavedPhrase[]): SavedPhrase[] {
  const idsByResponse = new Map<string, string>();
  return [...stored, ...incoming]
    .map((phrase) => {
      const responseKey = `${phrase.situationId}:${phrase.optionIndex}`;
      const id = idsByResponse.get(responseKey) ?? phrase.id;
      idsByResponse.set(responseKey, id);
      return { ...phrase, id };
    })
    .slice(stored.length);
}

export function resolvePhraseConflict(stored: SavedPhrase, incoming: SavedPhrase): SavedPhrase {
  return { ...stored, customText: stored.customText ?? incoming.customText };
}

/** Omits the cards whose text the phone already has under another id. */
export function selectNewCards(
  stored: CommunicationCard[],
  incoming: CommunicationCard[],
): CommunicationCard[] {
  const storedTexts = new Set(stored.map(({ text }) => text));
  return incoming.filter(({ text }) => !storedTexts.has(text));
}
