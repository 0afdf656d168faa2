import { addReflections, applyLowPass, createBandPassFilter } from './filters';
import { normalizeLevel } from './levels';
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

interface Formant {
  centerHz: Contour;
  bandwidthHz: number;
  gain: Contour;
}

export interface Syllable {
  startSeconds: number;
  durationSeconds: number;
  attackSeconds: number;
  releaseSeconds: number;
  /** Level relative to the other syllables of the call. */
  levelDb: number;
  pitchHz: Contour;
  amplitude: Contour;
  /** Harmonic `n` has the amplitude `n ** -spectralTilt`. */
  spectralTilt: number;
  /** Largest random pitch deviation, as a fraction of the pitch. */
  jitter: number;
  /** Depth of the amplitude modulation at half the pitch, which adds subharmonics. */
  roughness: Contour;
  /** Amplitude of the breath noise. */
  aspiration: Contour;
  vibrato?: { rateHz: Contour; pitchDepth: Contour; amplitudeDepth: Contour };
  formants: readonly Formant[];
}

const MAX_HARMONIC_HZ = 6000;
const HARMONIC_FADE_HZ = 1500;
const JITTER_RATE_HZ = 70;
const SHIMMER_RATE_HZ = 45;
const SHIMMER_DEPTH = 0.14;
const LOW_PASS_HZ = 3200;
const REFLECTION_GAIN = 0.09;
/** Longer than the last reflection delay, so no echo wraps to the start of a call. */
const TAIL_SECONDS = 0.25;

/** Returns one sample of a band-limited glottal pulse train. */
function sumHarmonics(phase: number, pitchHz: number, spectralTilt: number): number {
  let sum = 0;
  for (let harmonic = 1; harmonic * pitchHz < MAX_HARMONIC_HZ; harmonic += 1) {
    const fade = getFadeGain((MAX_HARMONIC_HZ - harmonic * pitchHz) / HARMONIC_FADE_HZ);
    sum += fade * harmonic ** -spectralTilt * Math.sin(harmonic * phase);
  }
  return sum;
}

function synthesizeSource(syllable: Syllable, noise: NoiseSource): Float64Array {
  const getJitter = createSmoothNoise(noise, JITTER_RATE_HZ);
  const getShimmer = createSmoothNoise(noise, SHIMMER_RATE_HZ);
  const sampleCount = toSampleCount(syllable.durationSeconds);
  let phase = 0;
  let vibratoPhase = 0;

  return Float64Array.from({ length: sampleCount }, (_, index) => {
    const getValue = (contour: Contour = [0]): number =>
      interpolateContour(contour, index / sampleCount);
    vibratoPhase += (2 * Math.PI * getValue(syllable.vibrato?.rateHz)) / SAMPLE_RATE;
    const vibrato = Math.sin(vibratoPhase);
    const pitchDeviation =
      syllable.jitter * getJitter() + getValue(syllable.vibrato?.pitchDepth) * vibrato;
    const pitchHz = getValue(syllable.pitchHz) * (1 + pitchDeviation);
    phase += (2 * Math.PI * pitchHz) / SAMPLE_RATE;

    const voicing =
      sumHarmonics(phase, pitchHz, syllable.spectralTilt) *
      (1 + getValue(syllable.roughness) * Math.cos(phase / 2));
    const breath = noise() * getValue(syllable.aspiration) * (1 + 0.6 * Math.cos(phase));
    const modulation =
      1 + SHIMMER_DEPTH * getShimmer() + getValue(syllable.vibrato?.amplitudeDepth) * vibrato;
    return (voicing + breath) * modulation;
  });
}

function synthesizeSyllable(syllable: Syllable, noise: NoiseSource): Float64Array {
  const source = synthesizeSource(syllable, noise);
  const resonators = syllable.formants.map((formant) => ({
    ...formant,
    applyFilter: createBandPassFilter(),
  }));

  const samples = source.map((sample, index) => {
    const progress = index / source.length;
    // Alternating polarity keeps parallel resonators from cancelling between their peaks.
    const filtered = resonators.reduce(
      (sum, { applyFilter, centerHz, bandwidthHz, gain }, formantIndex) =>
        sum +
        (-1) ** formantIndex *
          interpolateContour(gain, progress) *
          applyFilter(sample, interpolateContour(centerHz, progress), bandwidthHz),
      0,
    );
    const seconds = index / SAMPLE_RATE;
    const envelope =
      getFadeGain(seconds / syllable.attackSeconds) *
      getFadeGain((syllable.durationSeconds - seconds) / syllable.releaseSeconds);
    return filtered * envelope * interpolateContour(syllable.amplitude, progress);
  });
  return normalizeLevel(samples, syllable.levelDb);
}

/** Renders `syllables` with a source-filter model. The same `seed` gives the same samples. */
export function synthesizeCall(syllables: readonly Syllable[], seed: number): Float64Array {
  const noise = createNoise(seed);
  const endSeconds = Math.max(
    ...syllables.map(({ startSeconds, durationSeconds }) => startSeconds + durationSeconds),
  );
  const output = new Float64Array(toSampleCount(endSeconds + TAIL_SECONDS));
  for (const syllable of syllables) {
    mixInto(output, synthesizeSyllable(syllable, noise), syllable.startSeconds, 1);
  }
  return addReflections(applyLowPass(output, LOW_PASS_HZ), REFLECTION_GAIN);
}
