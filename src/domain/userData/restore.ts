import type { CommunicationCard } from '../../schemas/communicationCard';
import type { Companion } from '../../schemas/companion';
import type { DailyMission } from '../../schemas/dailyMission';
import type { SavedPhrase } from '../../schemas/savedPhrase';
import { completeCompanion, getDefaultCompanion } from '../companion/companion';
import { listCustomTraits } from '../companion/companionEditing';
import { createPhraseId } from '../practice/phrases';

/**
 * First run always stores a default companion, so that counts as unset. A species other than the
 * preselected one is the user's choice, and is replaced only by a companion of the same species.
 */
export function canReplaceCompanion(
  stored: Partial<Companion>,
  incoming: Partial<Companion>,
): boolean {
  const companion = completeCompanion(stored);
  const { species } = companion;
  const isEdited = listCustomTraits(companion).length > 0;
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
      const responseKey = createPhraseId(phrase.situationId, phrase.optionIndex);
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
