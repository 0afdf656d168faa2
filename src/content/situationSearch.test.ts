import fc from 'fast-check';

import keywordsById from '../../content/searchKeywords.json';
import synonyms from '../../content/synonyms.json';
import { RESULT_MAX_COUNT } from '../domain/search/searchIndex';
import { THEME_IDS } from '../schemas/content';
import { getSituations } from './bundledContent';
import { buildSearchIndex, searchSituations } from './situationSearch';

function searchIds(query) {
  return searchSituations(query).map(({ id }) => id);
}

// Two callers overlap when Search is closed and opened again during the build.
beforeAll(() => Promise.all([buildSearchIndex(), buildSearchIndex()]));

it.each([
  ['case and accents', 'RESSONANCIA', 'health-029'],
  ['a plural', 'dentistas', 'health-002'],
  ['a prefix', 'dentis', 'health-002'],
  ['a missing letter', 'dentsta', 'health-002'],
  ['an extra letter', 'denttista', 'health-002'],
  ['a wrong letter', 'dentosta', 'health-002'],
  ['swapped letters', 'dentsita', 'health-002'],
  ['a word of a response only', 'pomar', 'family-034'],
  ['the synonym zap', 'áudio no zap', 'phone-001'],
  ['the synonym patrão', 'patrão', expect.stringMatching(/^work-/)],
  ['the synonym busão', 'busão', expect.stringMatching(/^(street-0(01|12)|setbacks-008)$/)],
  ['the synonym postinho', 'postinho', 'health-001'],
  ['a typo in a synonym', 'postinoh', 'health-001'],
])('handles %s', (_case, query, expectedId) => {
  expect(searchIds(query).slice(0, 3)).toContainEqual(expectedId);
});

it('ranks the subject of a query above its generic words', () => {
  expect(searchIds('medo de falar pela primeira vez no cartório')[0]).toBe('money-010');
});

it('ranks a negated phrase above the same word without the negation', () => {
  expect(searchIds('não tenho amigos')[0]).toBe('friends-002');
  expect(searchIds('tenho amigos')[0]).not.toBe('friends-002');
});

it.each([
  'chefe',
  'namorado',
  'vizinho',
  'professor',
  'tio',
  'metrô lotado',
  'primeira vez',
  'medo',
  'carona',
  'foto',
  'encontro',
  'celular',
  'ajudar um amigo',
])('has no sensitive situation in the top three for "%s"', (query) => {
  const isSensitive = searchSituations(query).map(({ tags }) => tags.includes('sensitive'));

  expect(isSensitive.slice(0, 3)).toEqual([false, false, false]);
});

it.each([
  ['meu namorado me ameaça', 'dating-025'],
  ['assédio do chefe', 'work-022'],
  ['homem me seguindo na rua', 'street-035'],
])('ranks a sensitive situation first for "%s"', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

it.each(['', 'o que eu faço', 'xilofone', '?!'])('finds nothing for "%s"', (query) => {
  expect(searchIds(query)).toEqual([]);
});

it('returns a few distinct situations for any input', () => {
  const word = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('chefe', 'constructor'));
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const ids = searchIds(words.join(' '));
      expect(ids.length).toBeLessThanOrEqual(RESULT_MAX_COUNT);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 8 },
  );
});

it('has keywords for exactly the bundled situations', () => {
  const situationIds = THEME_IDS.flatMap(getSituations).map(({ id }) => id);

  expect(Object.keys(keywordsById).sort()).toEqual(situationIds.sort());
});

it('finds a situation for each word of the synonym list', () => {
  const words = synonyms.flatMap(({ words, matches }) => [...words, ...matches]);

  expect(words.filter((word) => searchIds(word).length === 0)).toEqual([]);
});
