import { createPhraseId } from '../../src/domain/practice/phrases';
import { isSavedPhrase, type OwnPhrase, type Phrase } from '../../src/schemas/ownPhrase';
import type { SavedPhrase } from '../../src/schemas/savedPhrase';
import type { AppContext } from '../prepareApp';

function createPhrase(
  situationId: string,
  optionIndex: number,
  customText: string | null = null,
): SavedPhrase {
  const id = createPhraseId({ situationId, optionIndex });
  const at = '2027-01-04T12:00:00.000Z';
  return { id, at, date: '2027-01-04', situationId, optionIndex, customText };
}

/** One saved phrase of each kind. */
export const PHRASES = {
  quoted: createPhrase('health-002', 0),
  rewritten: createPhrase('street-003', 0, 'Prefiro ir em silêncio hoje, tudo bem?'),
  action: createPhrase('college-003', 1),
  twoParts: createPhrase('family-020', 2),
  sensitive: createPhrase('work-022', 1),
  followUp: { ...createPhrase('work-001', 0), id: 'work-001:0:followUp', isFollowUp: true },
  unknownSituation: createPhrase('work-999', 0),
} satisfies Record<string, SavedPhrase>;

export const OWN_PHRASE: OwnPhrase = {
  id: 'own-phrase',
  at: '2027-01-05T12:00:00.000Z',
  date: '2027-01-05',
  customText: 'Preciso pensar. Respondo amanhã, por escrito.',
};

export function seedPhrases(...phrases: Phrase[]): (context: AppContext) => Promise<void> {
  return async ({ repositories }) => {
    for (const phrase of phrases) {
      if (isSavedPhrase(phrase)) await repositories.savedPhrases.saveRecord(phrase);
      else await repositories.ownPhrases.saveRecord(phrase);
    }
  };
}
