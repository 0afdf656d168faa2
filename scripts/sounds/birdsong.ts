import { addReflections } from './filters';
import {
  type Contour,
  createNoise,
  createSmoothNoise,
  getFadeGain,
  interpolateContour,
  mixInto,
  type NoiseSource,
  SAMPLE_RATE,
  toSampleCount,
} from './signal';

interface Note {
  pitchHz: Contour;
  durationSeconds: number;
  pauseSeconds: number;
}

interface Phrase {
  startSeconds: number;
  notes: readonly Note[];
  pitchRatio: number;
  gain: number;
}

const LOOP_SECONDS = 18;
const REFLECTION_GAIN = 0.3;
const WARBLE_RATE_HZ = 40;
const WARBLE_DEPTH = 0.012;
const SECOND_HARMONIC_GAIN = 0.04;

const THRUSH_NOTES: readonly Note[] = [
  { pitchHz: [1650, 2050, 2100], durationSeconds: 0.24, pauseSeconds: 0.06 },
  { pitchHz: [2450, 2300, 1850], durationSeconds: 0.2, pauseSeconds: 0.09 },
  { pitchHz: [1700, 2100, 2150], durationSeconds: 0.24, pauseSeconds: 0.06 },
  { pitchHz: [2500, 2650, 2200, 2350], durationSeconds: 0.26, pauseSeconds: 0.1 },
  { pitchHz: [2000, 1800, 1750], durationSeconds: 0.32, pauseSeconds: 0 },
];

const WHISTLE_NOTES: readonly Note[] = [
  { pitchHz: [2500, 2900, 2850], durationSeconds: 0.3, pauseSeconds: 0.12 },
  { pitchHz: [2950, 2500, 2250], durationSeconds: 0.42, pauseSeconds: 0 },
];

const TRILL_NOTES: readonly Note[] = Array.from({ length: 9 }, (_, index) => ({
  pitchHz: [3300 - index * 45, 3050 - index * 45, 2550 - index * 30],
  durationSeconds: 0.06,
  pauseSeconds: 0.035,
}));

const DOVE_NOTES: readonly Note[] = [
  { pitchHz: [480, 560, 540], durationSeconds: 0.3, pauseSeconds: 0.12 },
  { pitchHz: [520, 620, 570, 500], durationSeconds: 0.55, pauseSeconds: 0.2 },
  { pitchHz: [490, 530, 480], durationSeconds: 0.4, pauseSeconds: 0 },
];

/** The loop boundary is in a pause, so a player that leaves a gap there cuts no note. */
const PHRASES: readonly Phrase[] = [
  { startSeconds: 0.25, notes: THRUSH_NOTES, pitchRatio: 1, gain: 0.9 },
  { startSeconds: 2.3, notes: TRILL_NOTES, pitchRatio: 1, gain: 0.35 },
  { startSeconds: 3.2, notes: DOVE_NOTES, pitchRatio: 1, gain: 0.5 },
  { startSeconds: 4.9, notes: WHISTLE_NOTES, pitchRatio: 1, gain: 0.5 },
  { startSeconds: 6.5, notes: THRUSH_NOTES.slice(1), pitchRatio: 0.94, gain: 1 },
  { startSeconds: 8.4, notes: WHISTLE_NOTES, pitchRatio: 0.9, gain: 0.3 },
  { startSeconds: 9.6, notes: TRILL_NOTES, pitchRatio: 0.92, gain: 0.45 },
  { startSeconds: 11.1, notes: THRUSH_NOTES, pitchRatio: 1.05, gain: 0.7 },
  { startSeconds: 12.5, notes: DOVE_NOTES, pitchRatio: 0.96, gain: 0.45 },
  { startSeconds: 14.1, notes: TRILL_NOTES.slice(3), pitchRatio: 1.04, gain: 0.3 },
  { startSeconds: 15.1, notes: THRUSH_NOTES.slice(0, 3), pitchRatio: 0.9, gain: 0.55 },
  { startSeconds: 16.5, notes: WHISTLE_NOTES, pitchRatio: 0.97, gain: 0.45 },
];

function synthesizeNote(note: Note, pitchRatio: number, noise: NoiseSource): Float64Array {
  const getWarble = createSmoothNoise(noise, WARBLE_RATE_HZ);
  const sampleCount = toSampleCount(note.durationSeconds);
  let phase = 0;
  return Float64Array.from({ length: sampleCount }, (_, index) => {
    const progress = index / sampleCount;
    const pitchHz = interpolateContour(note.pitchHz, progress) * pitchRatio;
    phase += (2 * Math.PI * pitchHz * (1 + WARBLE_DEPTH * getWarble())) / SAMPLE_RATE;
    const envelope = getFadeGain(progress / 0.35) * getFadeGain((1 - progress) / 0.5);
    return envelope * (Math.sin(phase) + SECOND_HARMONIC_GAIN * Math.sin(2 * phase));
  });
}

/** Renders a loop of four birds. The same `seed` gives the same samples. */
export function synthesizeBirdsong(seed: number): Float64Array {
  const noise = createNoise(seed);
  const output = new Float64Array(toSampleCount(LOOP_SECONDS));
  for (const { startSeconds, notes, pitchRatio, gain } of PHRASES) {
    let noteStartSeconds = startSeconds;
    for (const note of notes) {
      mixInto(output, synthesizeNote(note, pitchRatio, noise), noteStartSeconds, gain);
      noteStartSeconds += note.durationSeconds + note.pauseSeconds;
    }
  }
  return addReflections(output, REFLECTION_GAIN);
}
