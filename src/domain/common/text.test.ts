import { cleanMultilineText, cleanText, findTextProblem, getInitials } from './text';

it('cleans pasted text to the same result as typed text', () => {
  expect(cleanText('\u202A Joa\u0303o \r\n da\u00A0Silva\u202C ')).toBe('João da Silva');
});

it('keeps the lines of a multiline text, with at most one empty line in a row', () => {
  expect(cleanMultilineText('\n a  b \r\nc\r\n \n\n\u2028d\n')).toBe('a b\nc\n\nd');
});

it('keeps the joiners of an emoji sequence', () => {
  expect(cleanText('🐕‍🦺')).toBe('🐕‍🦺');
});

it.each([
  [' \u200B\n', 'blank'],
  ['\u2800\u3164', 'blank'],
  ['\u200D\u200C', 'blank'],
  ['\uFE0F\u034F\u180E\u0007', 'blank'],
  ['\u115F\u1160\uFFA0\u{E0041}', 'blank'],
  ['🐕🐕🐕', null],
  ['abcd', 'tooLong'],
])('finds the problem of %j with maxLength 3', (input, expectedProblem) => {
  expect(findTextProblem(input, 3)).toBe(expectedProblem);
});

it.each([
  ['maria da conceição', 'MC'],
  ['Érica', 'É'],
  ['🌻 Mãe', 'M'],
])('returns the initials of "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
