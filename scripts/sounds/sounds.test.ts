import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ANIMAL_CALLS } from './animalCalls';
import { measureActiveRmsDb, measurePeakDb } from './levels';
import { SAMPLE_RATE, toSampleCount } from './signal';
import { decodeWav } from './wav';

const SOUND_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');
const ANIMAL_FILE_NAMES = Object.keys(ANIMAL_CALLS).map((animalId) => `${animalId}.wav`);
const BIRDSONG_FILE_NAME = 'birdsong.wav';
const FILE_NAMES = [...ANIMAL_FILE_NAMES, BIRDSONG_FILE_NAME];

function readSoundFile(fileName: string): Buffer {
  return readFileSync(path.join(SOUND_DIRECTORY, fileName));
}

function readSamples(fileName: string): Float64Array {
  return decodeWav(readSoundFile(fileName));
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

  it('is smaller than 1.5 MB', () => {
    const byteCount = FILE_NAMES.reduce((sum, name) => sum + readSoundFile(name).length, 0);

    expect(byteCount).toBeLessThan(1_500_000);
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
  const samples = readSamples(fileName);
  const peakDb = measurePeakDb(samples);

  it('is mono 16-bit PCM', () => {
    const file = readSoundFile(fileName);

    expect({
      container: file.toString('ascii', 8, 12),
      format: file.readUInt16LE(20),
      channelCount: file.readUInt16LE(22),
      sampleRate: file.readUInt32LE(24),
      bitDepth: file.readUInt16LE(34),
    }).toEqual({
      container: 'WAVE',
      format: 1,
      channelCount: 1,
      sampleRate: SAMPLE_RATE,
      bitDepth: 16,
    });
  });

  it('peaks between -26 and -3 dBFS', () => {
    expect(peakDb).toBeGreaterThan(-26);
    expect(peakDb).toBeLessThan(-3);
  });

  it('stays 12 dB below its peak for 20 ms after the first nonzero sample', () => {
    const onsetIndex = samples.findIndex((sample) => sample !== 0);
    const onset = samples.subarray(onsetIndex, onsetIndex + toSampleCount(0.02));

    expect(measurePeakDb(onset)).toBeLessThan(peakDb - 12);
  });

  it('is below -60 dBFS at both ends, so starting, ending and looping cause no click', () => {
    const edgeSampleCount = toSampleCount(0.002);

    expect(measurePeakDb(samples.subarray(0, edgeSampleCount))).toBeLessThan(-60);
    expect(measurePeakDb(samples.subarray(-edgeSampleCount))).toBeLessThan(-60);
  });
});
