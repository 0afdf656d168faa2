import { PRESET_COUNT } from '../contract/limits';
import { isSensitive } from '../src/domain/practice/practice';
import { foldText } from '../src/domain/common/text';
import {
  getConversationTemplates,
  getMissions,
  getPresets,
  getSituations,
  getThemes,
} from '../src/content/bundledContent';
import { createTemplateScript, getScriptTexts } from '../src/domain/conversations/script';
import { MISSION_LEVELS, THEME_IDS, TOPIC_TAGS } from '../src/schemas/content';

const BANNED_PHRASES = [
  'resposta certa',
  'resposta errada',
  'pessoa normal',
  'portador',
  'autismo leve',
  'anjo azul',
  'cura',
  'é só',
  'parabéns',
];
const NEAR_DUPLICATE_SIMILARITY = 0.4;

// The repository validates each file against its zod schema.
const situations = THEME_IDS.flatMap(getSituations);
const options = situations.flatMap(({ id, options }) =>
  options.map((option) => ({ id, ...option })),
);
const followUps = options.flatMap(({ id, followUp }) => (followUp ? [{ id, ...followUp }] : []));
const allTexts = [
  ...getConversationTemplates().flatMap((template) => [
    template.title,
    template.overview,
    ...getScriptTexts(createTemplateScript(template, {})),
  ]),
  ...[...situations, ...options, ...getMissions(), ...getPresets()].map(({ text }) => text),
  ...options.map(({ outcome }) => outcome),
  ...situations.flatMap(({ title, notice }) => (notice ? [title, notice] : [title])),
  ...followUps.flatMap(({ prompt, reply }) => [prompt, reply]),
];

function countWords(text) {
  return text.trim().split(/\s+/).length;
}

function findDuplicates(values) {
  return [...values].sort().filter((value, index, sorted) => value === sorted[index - 1]);
}

function getSimilarity(firstWords, secondWords) {
  const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
  return sharedCount / (firstWords.size + secondWords.size - sharedCount);
}

describe('themes', () => {
  it('are in the order of THEME_IDS', () => {
    expect(getThemes().map(({ id, order }) => [id, order])).toEqual(
      THEME_IDS.map((id, index) => [id, index + 1]),
    );
  });

  it.each(THEME_IDS)('%s has its expected count of situations', (themeId) => {
    expect(getSituations(themeId)).toHaveLength(themeId === 'setbacks' ? 41 : 42);
  });

  it.each(THEME_IDS)('%s holds only its own situations', (themeId) => {
    const foreignSituations = getSituations(themeId).filter(
      (situation) => situation.themeId !== themeId || !situation.id.startsWith(`${themeId}-`),
    );

    expect(foreignSituations).toEqual([]);
  });

  it.each(THEME_IDS.filter((id) => id !== 'dating'))('%s is under a tenth sensitive', (themeId) => {
    const themeSituations = getSituations(themeId);

    expect(themeSituations.filter(isSensitive).length / themeSituations.length).toBeLessThan(0.1);
  });
});

describe('situations', () => {
  it('have 461 unique ids', () => {
    expect(new Set(situations.map(({ id }) => id)).size).toBe(461);
  });

  it.each([
    ['scene', situations, 'text', 15, 60],
    ['response', options, 'text', 1, 25],
    ['outcome', options, 'outcome', 15, 50],
    ['follow-up prompt', followUps, 'prompt', 1, 25],
    ['follow-up reply', followUps, 'reply', 1, 25],
  ])('keep each %s within its word limits', (_part, records, field, minCount, maxCount) => {
    const violations = records.filter(
      (record) => countWords(record[field]) < minCount || countWords(record[field]) > maxCount,
    );

    expect(violations).toEqual([]);
  });

  it('have unique titles', () => {
    expect(findDuplicates(situations.map(({ title }) => foldText(title)))).toEqual([]);
  });

  it('have titles of at most 45 characters', () => {
    expect(situations.map(({ title }) => title).filter(({ length }) => length > 45)).toEqual([]);
  });

  it('have no digit in a title, because the self-check result shows titles and no number', () => {
    expect(situations.map(({ title }) => title).filter((title) => /\d/.test(title))).toEqual([]);
  });

  it('have a notice exactly when they are sensitive', () => {
    const listIds = (predicate) => situations.filter(predicate).map(({ id }) => id);

    expect(listIds(({ notice }) => notice !== undefined)).toEqual(listIds(isSensitive));
  });

  it('share no notice', () => {
    expect(findDuplicates(situations.flatMap(({ notice }) => notice ?? []))).toEqual([]);
  });

  it('have at least 700 follow-ups', () => {
    expect(followUps.length).toBeGreaterThanOrEqual(700);
  });

  it('have no follow-up in quotation marks, because the screen adds them', () => {
    const texts = followUps.flatMap(({ prompt, reply }) => [prompt, reply]);

    expect(texts.filter((text) => /^“[^”]*”$/.test(text))).toEqual([]);
  });

  it.each(TOPIC_TAGS)('have %s at least 25 times across at least 6 themes', (tag) => {
    const taggedSituations = situations.filter(({ tags }) => tags.includes(tag));

    expect(taggedSituations.length).toBeGreaterThanOrEqual(25);
    expect(new Set(taggedSituations.map(({ themeId }) => themeId)).size).toBeGreaterThanOrEqual(6);
  });

  it('include no two near-duplicate scenes', () => {
    const scenes = situations.map(({ id, text }) => ({
      id,
      words: new Set(foldText(text).match(/\w+/g)),
    }));
    const similarPairs = scenes.flatMap((first, index) =>
      scenes
        .slice(index + 1)
        .filter((second) => getSimilarity(first.words, second.words) > NEAR_DUPLICATE_SIMILARITY)
        .map((second) => [first.id, second.id]),
    );

    expect(similarPairs).toEqual([]);
  });

  it('repeat no outcome sentence of eight or more words', () => {
    const sentences = options
      .flatMap(({ outcome }) => foldText(outcome).split(/(?<=[.?!]”?)\s+/))
      .filter((sentence) => countWords(sentence) >= 8);

    expect(findDuplicates(sentences)).toEqual([]);
  });

  it.each([0, 1, 2])('have the longest response at index %d at most 45%% of the time', (index) => {
    const matches = situations.filter(({ options }) =>
      options.every(({ text }) => text.length <= options[index].text.length),
    );

    expect(matches.length / situations.length).toBeLessThanOrEqual(0.45);
  });
});

describe('missions and presets', () => {
  it.each(MISSION_LEVELS)('include at least 40 %s missions', (level) => {
    expect(
      getMissions().filter((mission) => mission.level === level).length,
    ).toBeGreaterThanOrEqual(40);
  });

  it('repeat no id or text', () => {
    const values = [...getMissions(), ...getPresets()].flatMap(({ id, text }) => [id, text]);

    expect(findDuplicates(values)).toEqual([]);
  });

  it('include each preset id that the server accepts', () => {
    expect(getPresets().map(({ id }) => id)).toEqual(
      Array.from({ length: PRESET_COUNT }, (_, index) => index + 1),
    );
  });
});

describe('every text', () => {
  it.each(BANNED_PHRASES)('avoids "%s"', (phrase) => {
    const pattern = new RegExp(`(?<!\\p{L})${phrase}(?!\\p{L})`, 'iu');

    expect(allTexts.filter((text) => pattern.test(text))).toEqual([]);
  });

  it('has balanced curly quotes and no straight ones', () => {
    expect(allTexts.filter((text) => /["“”]/.test(text.replace(/“[^“”"]*”/g, '')))).toEqual([]);
  });

  it('has no gendered ending in parentheses', () => {
    expect(allTexts.filter((text) => /\p{L}\((a|as|o|os)\)/u.test(text))).toEqual([]);
  });
});
