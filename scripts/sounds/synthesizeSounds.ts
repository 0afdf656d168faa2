import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ANIMAL_CALLS } from './animalCalls';
import { synthesizeBirdsong } from './birdsong';
import { measureActiveRmsDb, measurePeakDb, normalizeLevel } from './levels';
import { type Bitrate, encodeMp3 } from './mp3';
import { SAMPLE_RATE } from './signal';
import { synthesizeCall } from './voice';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');
const NOISE_SEED = 188;
const ANIMAL_LEVEL_DB = -24;
const BIRDSONG_LEVEL_DB = -34;
const ANIMAL_BITRATE = 48;
/** Whistles are nearly pure tones, which need fewer bits than the noisy calls. */
const BIRDSONG_BITRATE = 32;

async function writeSound(name: string, samples: Float64Array, bitrate: Bitrate): Promise<void> {
  const file = await encodeMp3(samples, bitrate);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.mp3`), file);
  const measurements = [
    `${(samples.length / SAMPLE_RATE).toFixed(2)} s`,
    `active RMS ${measureActiveRmsDb(samples).toFixed(1)} dBFS`,
    `peak ${measurePeakDb(samples).toFixed(1)} dBFS`,
    `${file.length} bytes`,
  ];
  process.stdout.write(`${name}.mp3: ${measurements.join(', ')}\n`);
}

async function writeSounds(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [animalId, syllables] of Object.entries(ANIMAL_CALLS)) {
    const samples = normalizeLevel(synthesizeCall(syllables, NOISE_SEED), ANIMAL_LEVEL_DB);
    await writeSound(animalId, samples, ANIMAL_BITRATE);
  }
  const birdsong = normalizeLevel(synthesizeBirdsong(NOISE_SEED), BIRDSONG_LEVEL_DB);
  await writeSound('birdsong', birdsong, BIRDSONG_BITRATE);
}

void writeSounds();
