import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ILLUSTRATIONS_DIRECTORY = path.join(__dirname, '../assets/illustrations');
const MAX_THEME_BYTES = 120_000;
/** The elements that both AndroidSVG and CoreSVG draw. */
const SUPPORTED_ELEMENTS = [
  'svg',
  'defs',
  'g',
  'path',
  'rect',
  'circle',
  'ellipse',
  'line',
  'polygon',
  'polyline',
  'linearGradient',
  'radialGradient',
  'stop',
];

const illustrations = readdirSync(ILLUSTRATIONS_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((fileName) => fileName.endsWith('.svg'))
  .map((fileName) => ({
    fileName,
    markup: readFileSync(path.join(ILLUSTRATIONS_DIRECTORY, fileName), 'utf8'),
  }));

describe.each(illustrations)('$fileName', ({ markup }) => {
  it('uses only elements that both phone decoders support', () => {
    const elements = markup.match(/(?<=<)[a-zA-Z]+/g) ?? [];

    expect(SUPPORTED_ELEMENTS).toEqual(expect.arrayContaining(elements));
  });
});

it('keeps the theme illustrations within their size limit', () => {
  const themes = illustrations.filter(({ fileName }) => fileName.startsWith('themes'));
  const byteCount = Buffer.byteLength(themes.map(({ markup }) => markup).join(''));

  expect(byteCount).toBeLessThan(MAX_THEME_BYTES);
});
