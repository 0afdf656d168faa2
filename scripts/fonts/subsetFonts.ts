import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { FONT_FAMILIES } from '../../src/constants/typography';
import { FONT_CHARACTERS } from './characters';

const SOURCE_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/inter/package.json'));
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/fonts');

const SUBSET_OPTIONS = {
  targetFormat: 'sfnt' as const,
  // Kerning, and the composition and placement of accents.
  keepFeatures: ['kern', 'ccmp', 'mark', 'mkmk'],
  // The licence description and its address.
  preserveNameIds: [13, 14],
};

async function writeFonts(): Promise<void> {
  for (const family of Object.values(FONT_FAMILIES)) {
    const fileName = `${family}.ttf`;
    const sourcePath = path.join(SOURCE_DIRECTORY, family.replace('Inter_', ''), fileName);
    const file = await subsetFont(readFileSync(sourcePath), FONT_CHARACTERS, SUBSET_OPTIONS);
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), file);
    process.stdout.write(`${fileName}: ${file.length} bytes\n`);
  }
  copyFileSync(path.join(SOURCE_DIRECTORY, 'LICENSE_FONT'), path.join(OUTPUT_DIRECTORY, 'OFL.txt'));
}

void writeFonts();
