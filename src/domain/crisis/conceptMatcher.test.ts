import { compileGrammar, findSpans } from './conceptMatcher';

it.each([
  ['um|dois fim', 'dois fim', true],
  ['sofr* fim', 'sofrendo fim', true],
  ['um NUMBER fim', 'um dois tres fim', true],
  ['um dois? fim', 'um fim', true],
  ['um ~2 fim', 'um a b fim', true],
  ['um ~2 fim', 'um a b d fim', false],
  ['um ~2 fim', 'um . fim', false],
  ['um !fim', 'um dois', true],
  ['um ~1 !fim', 'um dois fim', false],
])('matches the pattern "%s" against "%s": %s', (pattern, text, expectedMatch) => {
  const grammar = compileGrammar({ NUMBER: ['dois tres'], RESULT: [pattern] });

  const [firstSpans] = findSpans(text.split(' '), grammar);

  expect(firstSpans?.some(({ label }) => label === 'RESULT')).toBe(expectedMatch);
});

it('rejects a pattern that names an undefined concept', () => {
  expect(() => compileGrammar({ RESULT: ['um MISSING'] })).toThrow('concept MISSING is missing');
});
