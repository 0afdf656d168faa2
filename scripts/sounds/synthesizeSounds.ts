import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ANIMAL_CALLS } from './animalCalls';
import { synthesizeBirdsong } from './birdsong';
import { measureActiveRmsDb, measurePeakDb, normalizeLevel } from './levels';
import { SAMPLE_RATE } from './signal';
import { synthesizeCall } from './voice';
import { encodeWav } from './wav';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');
const NOISE_SEED = 188;
const ANIMAL_LEVEL_DB = -24;
const BIRDSONG_LEVEL_DB = -34;

function writeSound(name: string, samples: Float64Array): void {
  const file = encodeWav(samples);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), file);
  const measurements = [
    `${(samples.length / SAMPLE_RATE).toFixed(2)} s`,
    `active RMS ${measureActiveRmsDb(samples).toFixed(1)} dBFS`,
    `peak ${measurePeakDb(samples).toFixed(1)} dBFS`,
    `${file.length} bytes`,
  ];
  process.stdout.write(`${name}.wav: ${measurements.join(', ')}\n`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [animalId, syllables] of Object.entries(ANIMAL_CALLS)) {
  writeSound(animalId, normalizeLevel(synthesizeCall(syllables, NOISE_SEED), ANIMAL_LEVEL_DB));
}
writeSound('birdsong', normalizeLevel(synthesizeBirdsong(NOISE_SEED), BIRDSONG_LEVEL_DB));
