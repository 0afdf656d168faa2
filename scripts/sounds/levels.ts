import { toSampleCount } from './signal';

const WINDOW_SAMPLE_COUNT = toSampleCount(0.02);
/** Windows more than 20 dB below the loudest window count as pauses. */
const GATE_POWER_RATIO = 0.01;

/** Returns the largest absolute sample in dBFS, or -Infinity for silence. */
export function measurePeakDb(samples: Float64Array): number {
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

/** Returns the RMS level in dBFS without the pauses, so short and long calls are comparable. */
export function measureActiveRmsDb(samples: Float64Array): number {
  const powers: number[] = [];
  for (let start = 0; start < samples.length; start += WINDOW_SAMPLE_COUNT) {
    const window = samples.subarray(start, start + WINDOW_SAMPLE_COUNT);
    powers.push(window.reduce((sum, sample) => sum + sample ** 2, 0) / window.length);
  }
  const threshold = Math.max(...powers) * GATE_POWER_RATIO;
  const activePowers = powers.filter((power) => power >= threshold);
  return 10 * Math.log10(activePowers.reduce((sum, power) => sum + power, 0) / activePowers.length);
}

/** Scales `samples` so that their active RMS level equals `targetDb`. */
export function normalizeLevel(samples: Float64Array, targetDb: number): Float64Array {
  const gain = 10 ** ((targetDb - measureActiveRmsDb(samples)) / 20);
  return samples.map((sample) => sample * gain);
}
