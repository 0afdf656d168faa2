import { cleanMultilineText, foldText } from '../common/text';

/** Folded abbreviations that usually precede a capitalised word, so their full stop ends nothing. */
const ABBREVIATIONS = new Set(
  `al ap apt apto av bl cap cel cond dep dr dra ed end enf eng estr ex exmo exma gov hosp jd km lgo
   med obs pc pca pe pq pres prof profa res rod sr sra srta sta sto tel trav tv vl`.split(/\s+/),
);

function isSentenceEnd(word: string): boolean {
  if (/[?!…]$/.test(word)) return true;
  if (!word.endsWith('.')) return false;
  const stem = word.replace(/^[("“]|[.ªº]+$/g, '');
  const isInitial = /^[A-Za-z]$/.test(stem);
  return !isInitial && !ABBREVIATIONS.has(foldText(stem));
}

/**
 * Returns the lines in which a card shows `text`. The writer's own line breaks are kept as they
 * are. A text without any gets one line for each sentence.
 */
export function splitCardLines(text: string): string[] {
  const cleanedText = cleanMultilineText(text);
  if (cleanedText.includes('\n')) return cleanedText.split('\n');
  return cleanedText
    .replace(/(\S+) (?=\p{Lu})/gu, (match, word: string) =>
      isSentenceEnd(word) ? `${word}\n` : match,
    )
    .split('\n');
}
