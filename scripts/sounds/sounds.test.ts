import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MPEGDecoder } from 'mpg123-decoder';

import { ANIMAL_CALLS } from './animalCalls';
import { measureActiveRmsDb, measurePeakDb } from './levels';
import { SAMPLE_RATE, toSampleCount } from './signal';

const SOUND_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');
const ANIMAL_FILE_NAMES = Object.keys(ANIMAL_CALLS).map((animalId) => `${animalId}.mp3`);
const BIRDSONG_FILE_NAME = 'birdsong.mp3';
const MONO_CHANNEL_MODE = 3;
const FILE_NAMES = [...ANIMAL_FILE_NAMES, BIRDSONG_FILE_NAME];

function readSoundFile(fileName: string): Buffer {
  return readFileSync(path.join(SOUND_DIRECTORY, fileName));
}

const decodedSounds = new Map();

beforeAll(async () => {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  for (const fileName of FILE_NAMES) {
    decodedSounds.set(fileName, decoder.decode(readSoundFile(fileName)));
    await decoder.reset();
  }
  decoder.free();
});

function readSamples(fileName: string): Float64Array {
  return Float64Array.from(decodedSounds.get(fileName).channelData[0]);
}

function measureAnimalLevels(): number[] {
  return ANIMAL_FILE_NAMES.map((fileName) => measureActiveRmsDb(readSamples(fileName)));
}

describe('measureActiveRmsDb', () => {
  it('measures -3 dBFS for a full-scale sine followed by silence', () => {
    const samples = Float64Array.from({ length: 2 * SAMPLE_RATE }, (_, index) =>
      index < SAMPLE_RATE ? Math.sin((2 * Math.PI * 1000 * index) / SAMPLE_RATE) : 0,
    );

    expect(measureActiveRmsDb(samples)).toBeCloseTo(-3.01, 2);
  });
});

describe('the sound directory', () => {
  it('contains one file for each animal and the birdsong', () => {
    expect(readdirSync(SOUND_DIRECTORY).sort()).toEqual([...FILE_NAMES].sort());
  });

  it('is smaller than 150 KB', () => {
    const byteCount = FILE_NAMES.reduce((sum, name) => sum + readSoundFile(name).length, 0);

    expect(byteCount).toBeLessThan(150_000);
  });

  it('keeps the animal RMS levels within 1 dB of each other', () => {
    const levels = measureAnimalLevels();

    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(1);
  });

  it('keeps the birdsong at least 8 dB below every animal', () => {
    const birdsongLevel = measureActiveRmsDb(readSamples(BIRDSONG_FILE_NAME));

    expect(birdsongLevel).toBeLessThan(Math.min(...measureAnimalLevels()) - 8);
  });
});

describe.each(FILE_NAMES)('%s', (fileName) => {
  let samples: Float64Array;
  let peakDb: number;

  beforeAll(() => {
    samples = readSamples(fileName);
    peakDb = measurePeakDb(samples);
  });

  it('is a mono MP3 that decodes without errors', () => {
    const channelMode = readSoundFile(fileName)[3] >> 6;

    expect(channelMode).toBe(MONO_CHANNEL_MODE);
    expect(decodedSounds.get(fileName)).toMatchObject({ sampleRate: SAMPLE_RATE, errors: [] });
  });

  it('peaks between -26 and -3 dBFS', () => {
    expect(peakDb).toBeGreaterThan(-26);
    expect(peakDb).toBeLessThan(-3);
  });

  it('stays 12 dB below its peak for 20 ms after the first sample above -90 dBFS', () => {
    const onsetIndex = samples.findIndex((sample) => Math.abs(sample) > 10 ** (-90 / 20));
    const onset = samples.subarray(onsetIndex, onsetIndex + toSampleCount(0.02));

    expect(measurePeakDb(onset)).toBeLessThan(peakDb - 12);
  });

  it('is below -60 dBFS at both ends, so starting, ending and looping cause no click', () => {
    const edgeSampleCount = toSampleCount(0.002);

    expect(measurePeakDb(samples.subarray(0, edgeSampleCount))).toBeLessThan(-60);
    expect(measurePeakDb(samples.subarray(-edgeSampleCount))).toBeLessThan(-60);
  });
});
