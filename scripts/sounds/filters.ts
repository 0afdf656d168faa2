import { mixInto, SAMPLE_RATE } from './signal';

export type BandPassFilter = (sample: number, centerHz: number, bandwidthHz: number) => number;

/** Returns a unity-gain state-variable filter, which stays stable while `centerHz` changes. */
export function createBandPassFilter(): BandPassFilter {
  let bandState = 0;
  let lowState = 0;
  return (sample, centerHz, bandwidthHz) => {
    const gain = Math.tan((Math.PI * centerHz) / SAMPLE_RATE);
    const damping = bandwidthHz / centerHz;
    const band = (bandState + gain * (sample - lowState)) / (1 + gain * (gain + damping));
    bandState = 2 * band - bandState;
    lowState += 2 * gain * band;
    return band * damping;
  };
}

/** Applies a one-pole low-pass filter. */
export function applyLowPass(samples: Float64Array, cutoffHz: number): Float64Array {
  const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE);
  let state = 0;
  return samples.map((sample) => (state += coefficient * (sample - state)));
}

const REFLECTION_DELAYS_SECONDS = [0.023, 0.037, 0.059, 0.083, 0.113, 0.149, 0.191];
const REFLECTION_DECAY_SECONDS = 0.09;

/** Adds decaying echoes. They wrap past the end of `samples`, so a loop stays continuous. */
export function addReflections(samples: Float64Array, gain: number): Float64Array {
  const output = samples.slice();
  for (const delay of REFLECTION_DELAYS_SECONDS) {
    mixInto(output, samples, delay, gain * Math.exp(-delay / REFLECTION_DECAY_SECONDS));
  }
  return output;
}
