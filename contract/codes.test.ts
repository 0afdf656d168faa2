import { CODE_ALPHABET, isValidInviteCode, normalizeCode } from './codes';

it('has no confusable or repeated character in the alphabet', () => {
  expect(CODE_ALPHABET).not.toMatch(/[0O1IL]/);
  expect(new Set(CODE_ALPHABET).size).toBe(CODE_ALPHABET.length);
});

it.each([
  ['lower case', 'k7m2qx'],
  ['whitespace', ' K7M\u00A02QX\n'],
  ['hyphens', 'K7-M2\u2013QX'],
  ['invisible marks', '\uFEFF\u202AK7M\u200B2QX\u202C'],
])('normalizes a code with %s', (_description, input) => {
  expect(normalizeCode(input)).toBe('K7M2QX');
});

it.each([
  ['K7M2QX', true],
  ['K7M2Q', false],
  ['K7M2QXA', false],
  ['K7M2Q0', false],
  ['K7M/QX', false],
])('reports the validity of invite code %s as %s', (code, expected) => {
  expect(isValidInviteCode(code)).toBe(expected);
});
