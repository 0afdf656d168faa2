import fc from 'fast-check';

import synonyms from '../../content/synonyms.json';
import { search } from '../i18n/ptBR/search';
import { getConversationTemplates } from './bundledContent';
import { RESULT_LIMITS, searchContent } from './contentSearch';

function searchSituations(query) {
  return searchContent(query).situations;
}

function searchIds(query) {
  return searchSituations(query).map(({ id }) => id);
}

it.each([
  ['case and accents', 'RESSONANCIA', 'health-029'],
  ['a plural', 'dentistas', 'health-002'],
  ['a prefix', 'dentis', 'health-002'],
  ['a missing letter', 'dentsta', 'health-002'],
  ['an extra letter', 'denttista', 'health-002'],
  ['a wrong letter', 'dentosta', 'health-002'],
  ['swapped letters', 'dentsita', 'health-002'],
  ['a word of a response only', 'pomar', 'family-034'],
  ['a word of a title only', 'desvaloriza', 'family-007'],
  ['a word of a follow-up only', 'coxinha', 'street-033'],
  ['an expression', 'me mandaram embora', 'work-039'],
  ['a word of two letters', 'meu ex', 'dating-042'],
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

it('ranks appointments above the internet plan for a cancelled appointment', () => {
  expect(searchIds('cancelar a consulta de amanhã')[0]).toMatch(/^health-/);
});

it('ranks the situations of a topic first for its technical name', () => {
  const topResults = searchSituations('ruminação').slice(0, 3);

  expect(topResults.map(({ tags }) => tags.includes('rumination'))).toEqual([true, true, true]);
});

it.each(['não quero ir', 'não sei o que fazer'])('finds situations for "%s"', (query) => {
  expect(searchIds(query)).not.toEqual([]);
});

it('fills the results from other themes when a theme is hidden', () => {
  const { situations } = searchContent('chefe', (themeId) => themeId !== 'work');

  expect(situations.map(({ id }) => id)).toContain('phone-026');
  expect(situations.map(({ themeId }) => themeId)).not.toContain('work');
});

it.each([
  ['plano de segurança', 'safetyPlan'],
  ['cartão', 'cards'],
  ['sobre mim', 'aboutMe'],
  ['PHQ', 'screeners'],
  ['gad-7', 'screeners'],
  ['preciso respirar', 'breathing'],
  ['diario', 'diary'],
  ['como exportar', 'export'],
  ['PIN', 'lock'],
  ['colocar senha no app', 'lock'],
  ['modo escuro', 'comfort'],
])('ranks a tool first for "%s"', (query, expectedId) => {
  expect(searchContent(query).toolIds[0]).toBe(expectedId);
});

it.each(Object.entries(search.tools))('finds the tool %s by its name', (toolId, name) => {
  expect(searchContent(name).toolIds).toContain(toolId);
});

it.each(['cobrança errada no cartão', 'plano de saúde negou', 'meu amigo sumiu'])(
  'offers no tool for "%s"',
  (query) => {
    expect(searchContent(query).toolIds).toEqual([]);
  },
);

it('finds each template by its title', () => {
  const missedTemplates = getConversationTemplates().filter(
    ({ id, title }) => !searchContent(title).templates.some((template) => template.id === id),
  );

  expect(missedTemplates.map(({ id }) => id)).toEqual([]);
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

it.each(['', 'o que', 'xilofone', '?!'])('finds nothing for "%s"', (query) => {
  expect(searchIds(query)).toEqual([]);
});

it('returns a few distinct situations for any input', () => {
  const word = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('chefe', 'constructor'));
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const ids = searchIds(words.join(' '));
      expect(ids.length).toBeLessThanOrEqual(RESULT_LIMITS.situation.maxCount);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 8 },
  );
});

it('finds a situation for each word of the synonym list', () => {
  const words = synonyms.flatMap(({ words, matches }) => [...words, ...matches]);

  expect(words.filter((word) => searchIds(word).length === 0)).toEqual([]);
});
