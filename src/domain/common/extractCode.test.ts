import { extractCode } from './extractCode';

it.each([
  'm3sxfb',
  'm3s xfb',
  'M 3 S X F B',
  'M3S-XFB\u200B\r\n',
  '“M3SXFB”!',
  'meu código é M3S XFB',
  'meu co\u0301digo e\u0301 m3s xfb',
  'Código: m3sxfb',
  'CODIGO:m3sxfb',
  'Para me adicionar, use m3sxfb. De novo: M3SXFB',
])('extracts the invite code from %j', (input) => {
  expect(extractCode(input, 6)).toBe('M3SXFB');
});

it.each(['38P78Y8A.', '38p7 8y8a', 'Ana: O código é: 38P78Y8A\n', 'o código 38p7-8y8a, tá?'])(
  'extracts the seed from %j',
  (input) => {
    expect(extractCode(input, 8)).toBe('38P78Y8A');
  },
);

it('prefers a code of capital letters to words that spell a valid code', () => {
  expect(extractCode('Para me adicionar esta semana: KMXQTZ.', 6)).toBe('KMXQTZ');
});

it('returns a code with a character outside the alphabet, so that the caller can name the cause', () => {
  expect(extractCode('Código: m3sxf0.', 6)).toBe('M3SXF0');
});

it.each([
  ['M3SXFB ou K7M2QX', 'M3SXFBOUK7M2QX'],
  ['m3sxfb2', 'M3SXFB2'],
  ['', ''],
])('returns all of %j when it has no single code', (input, expected) => {
  expect(extractCode(input, 6)).toBe(expected);
});
