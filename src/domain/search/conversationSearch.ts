import type { Conversation } from '../../schemas/conversation';
import { foldText } from '../common/text';
import { createTimeSlicer } from '../common/timeSlicer';
import { getScriptTexts } from '../conversations/script';
import { getStem, isLightStem, listContentWords } from './portuguese';

const RESULT_MAX_COUNT = 3;
/** A query word scores this much in the script, and 1 in the title or a blank. */
const SCRIPT_WORD_SCORE = 0.5;
/** A conversation matches when the mean score of the query's words reaches this value. */
const MIN_SCORE = 0.5;

/** One of the user's conversations, with its texts in lower case and without accents. */
export interface SearchableConversation {
  conversation: Conversation;
  heading: string;
  script: string;
}

export async function prepareConversations(
  conversations: readonly Conversation[],
): Promise<SearchableConversation[]> {
  const yieldIfDue = createTimeSlicer();
  const searchables: SearchableConversation[] = [];
  for (const conversation of conversations) {
    searchables.push({
      conversation,
      heading: foldText([conversation.title, ...Object.values(conversation.blankValues)].join(' ')),
      script: foldText(getScriptTexts(conversation).join(' ')),
    });
    await yieldIfDue();
  }
  return searchables;
}

/** Returns whether a word of `text` starts with `prefix`. */
function hasPrefix(text: string, prefix: string): boolean {
  let offset = text.indexOf(prefix);
  while (offset > 0 && /\w/.test(text.charAt(offset - 1)))
    offset = text.indexOf(prefix, offset + 1);
  return offset !== -1;
}

/** Returns the conversations that best match the words of `query`, names and numbers included. */
export function searchConversations(
  searchables: readonly SearchableConversation[],
  query: string,
): Conversation[] {
  if (searchables.length === 0) return [];
  const words = listContentWords(query).map((word) => ({ word, stem: getStem(word) }));
  const subjectWords = words.filter(({ stem }) => !isLightStem(stem));
  const searchedWords = subjectWords.length > 0 ? subjectWords : words;

  function scoreConversation({ heading, script }: SearchableConversation): number {
    let total = 0;
    for (const { word, stem } of searchedWords) {
      // A stem is shorter than its word, unless the word is an irregular form.
      const prefix = word.startsWith(stem) ? stem : word;
      if (hasPrefix(heading, prefix)) total += 1;
      else if (subjectWords.length > 0 && hasPrefix(script, prefix)) total += SCRIPT_WORD_SCORE;
    }
    return total / Math.max(1, searchedWords.length);
  }

  return searchables
    .map((searchable) => ({ ...searchable, score: scoreConversation(searchable) }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score)
    .slice(0, RESULT_MAX_COUNT)
    .map(({ conversation }) => conversation);
}
