/** @jest-environment node */
import path from 'node:path';

import { openSync } from 'fontkit';

import { FONT_FAMILIES } from '../../src/constants/typography';
import { ptBR } from '../../src/i18n/ptBR';

const ACCENTED_NAMES =
  'Conceição Iñaki Zoë Søren Łukasz Dvořák Şebnem Ștefan Győző Þórunn Nguyễn Phước Đặng Ọlásadé Yẽ Kuñatãĩ';

describe.each(Object.values(FONT_FAMILIES))('%s', (family) => {
  const font = openSync(path.resolve(__dirname, `../../assets/fonts/${family}.ttf`));

  it.each([
    ['accented names', ACCENTED_NAMES],
    ['accented names in capitals', ACCENTED_NAMES.toUpperCase()],
    ['accented names with combining accents', ACCENTED_NAMES.normalize('NFD')],
    ['punctuation and symbols', '“”‘’«»–—…•·ªº°×½§€'],
    ['the interface strings', JSON.stringify(ptBR)],
  ])('has a glyph for each character of %s', (_name, text) => {
    const missingCharacters = [...new Set(text)].filter(
      (character) => !font.hasGlyphForCodePoint(character.codePointAt(0)),
    );

    expect(missingCharacters).toEqual([]);
  });
});
