import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';

import { openSync } from 'fontkit';

import { FONT_FAMILIES } from '../../src/constants/typography';
import { ptBR } from '../../src/i18n/ptBR';

// cspell:disable-next-line
const ACCENTED_NAMES = 'Conceição Iñaki Zoë Søren Łukasz Dvořák Ștefan Győző Nguyễn Phước Đặng Ọlá';

const REQUIRED_TEXTS = {
  'accented names': ACCENTED_NAMES,
  'accented names in capitals': ACCENTED_NAMES.toUpperCase(),
  'Portuguese with combining accents': 'àáâãçéêíóôõúü'.normalize('NFD'),
  'punctuation and symbols': '“”‘’«»–—…•·ªº°×½§€',
  'the interface strings': JSON.stringify(ptBR),
};

for (const family of Object.values(FONT_FAMILIES)) {
  describe(family, () => {
    const font = openSync(path.resolve(__dirname, `../../assets/fonts/${family}.ttf`));

    for (const [name, text] of Object.entries(REQUIRED_TEXTS)) {
      it(`has a glyph for each character of ${name}`, () => {
        const missingCharacters = [...new Set(text)].filter(
          (character) => !font.hasGlyphForCodePoint(character.codePointAt(0)),
        );

        assert.deepEqual(missingCharacters, []);
      });
    }
  });
}
