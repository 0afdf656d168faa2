import type { FarmAnimalId } from '../../src/constants/farm';
import type { Syllable } from './voice';

/** Starts nasal with a closed mouth, opens as the pitch rises, then closes. */
const MOO: Syllable = {
  startSeconds: 0,
  durationSeconds: 1.8,
  attackSeconds: 0.2,
  releaseSeconds: 0.4,
  levelDb: 0,
  pitchHz: [92, 104, 138, 152, 154, 150, 144, 128, 96],
  amplitude: [0.55, 0.7, 1, 1, 0.95, 0.7],
  spectralTilt: 0.85,
  jitter: 0.012,
  roughness: [0.15, 0.02, 0.03, 0.1, 0.4],
  aspiration: [0.08, 0.15, 0.25],
  formants: [
    { centerHz: [230, 260, 400, 470, 450, 380, 290], bandwidthHz: 130, gain: [0.8] },
    {
      centerHz: [620, 660, 800, 880, 840, 740, 640],
      bandwidthHz: 150,
      gain: [0.1, 0.25, 1.1, 1.4, 1.2, 0.8, 0.3],
    },
    {
      centerHz: [1300, 1500, 1520, 1350],
      bandwidthHz: 220,
      gain: [0.03, 0.08, 0.5, 0.6, 0.3, 0.08],
    },
    { centerHz: [2100, 2300, 2150], bandwidthHz: 300, gain: [0.02, 0.05, 0.25, 0.25, 0.1, 0.02] },
  ],
};

/** An open front vowel with a strong tremor. */
const BLEAT: Syllable = {
  startSeconds: 0,
  durationSeconds: 1.1,
  attackSeconds: 0.09,
  releaseSeconds: 0.25,
  levelDb: 0,
  pitchHz: [215, 268, 274, 268, 260, 250, 218],
  amplitude: [0.6, 1, 0.95, 0.85, 0.7],
  spectralTilt: 0.7,
  jitter: 0.025,
  roughness: [0.1, 0.18, 0.35],
  aspiration: [0.2, 0.35],
  vibrato: {
    rateHz: [11, 10, 8.5],
    pitchDepth: [0.01, 0.05, 0.06],
    amplitudeDepth: [0.1, 0.5, 0.6, 0.6],
  },
  formants: [
    { centerHz: [350, 740, 800, 800, 780, 760, 720, 620], bandwidthHz: 190, gain: [1] },
    {
      centerHz: [1250, 1750, 1820, 1780, 1700, 1620],
      bandwidthHz: 240,
      gain: [0.3, 1.2, 1.2, 1.1, 0.8],
    },
    { centerHz: [2500, 2800, 2700], bandwidthHz: 350, gain: [0.2, 0.6, 0.4] },
  ],
};

/** A high onset that descends in pulses, which become slower and deeper. */
const WHINNY: Syllable = {
  startSeconds: 0,
  durationSeconds: 1.45,
  attackSeconds: 0.14,
  releaseSeconds: 0.22,
  levelDb: 0,
  pitchHz: [520, 860, 900, 800, 690, 570, 450, 340, 250],
  amplitude: [0.6, 0.9, 1, 0.9, 0.6],
  spectralTilt: 0.9,
  jitter: 0.025,
  roughness: [0.1, 0.3, 0.5, 0.6],
  aspiration: [0.15, 0.3, 0.7],
  vibrato: {
    rateHz: [13, 12, 10, 7.5],
    pitchDepth: [0.01, 0.09, 0.14, 0.14],
    amplitudeDepth: [0.05, 0.3, 0.65, 0.85],
  },
  formants: [
    { centerHz: [700, 820, 720, 540], bandwidthHz: 380, gain: [0.7, 0.7, 1] },
    { centerHz: [1700, 1800, 1500, 1200], bandwidthHz: 420, gain: [1] },
    { centerHz: [2600, 2650, 2300], bandwidthHz: 500, gain: [0.45, 0.3] },
  ],
};

/** A breathy lip flutter; `pitchHz` is the flutter rate. */
const SNORT: Syllable = {
  startSeconds: 1.55,
  durationSeconds: 0.5,
  attackSeconds: 0.07,
  releaseSeconds: 0.3,
  levelDb: -8,
  pitchHz: [38, 32, 25],
  amplitude: [1, 0.7],
  spectralTilt: 0.7,
  jitter: 0.08,
  roughness: [0.1],
  aspiration: [2.5],
  formants: [
    { centerHz: [460, 340], bandwidthHz: 240, gain: [1] },
    { centerHz: [1100, 900], bandwidthHz: 400, gain: [0.4] },
  ],
};

/** A low, irregular pulse train whose second formant glides upwards. */
const GRUNT: Syllable = {
  startSeconds: 0,
  durationSeconds: 0.28,
  attackSeconds: 0.08,
  releaseSeconds: 0.09,
  levelDb: 0,
  pitchHz: [70, 105, 135, 88],
  amplitude: [0.8, 1, 0.8],
  spectralTilt: 0.6,
  jitter: 0.16,
  roughness: [0.55],
  aspiration: [1.1, 0.7, 1.2],
  formants: [
    { centerHz: [380, 540, 480, 340], bandwidthHz: 150, gain: [1] },
    { centerHz: [820, 1000, 1500, 1800], bandwidthHz: 220, gain: [0.7, 1, 0.6] },
    { centerHz: [2200, 2450], bandwidthHz: 350, gain: [0.3] },
  ],
};

const CLUCK: Syllable = {
  startSeconds: 0,
  durationSeconds: 0.115,
  attackSeconds: 0.03,
  releaseSeconds: 0.06,
  levelDb: -1,
  pitchHz: [290, 400, 360, 270],
  amplitude: [1],
  spectralTilt: 0.8,
  jitter: 0.04,
  roughness: [0.3],
  aspiration: [0.35],
  formants: [
    { centerHz: [520, 780, 600], bandwidthHz: 200, gain: [1] },
    { centerHz: [1050, 1350, 1150], bandwidthHz: 260, gain: [0.8] },
    { centerHz: [2400], bandwidthHz: 400, gain: [0.3] },
  ],
};

/** The long, higher note that follows a series of clucks. */
const CACKLE: Syllable = {
  ...CLUCK,
  durationSeconds: 0.44,
  attackSeconds: 0.05,
  releaseSeconds: 0.14,
  levelDb: 0,
  pitchHz: [390, 590, 620, 600, 560, 420],
  jitter: 0.025,
  formants: [
    { centerHz: [650, 950, 900, 700], bandwidthHz: 320, gain: [0.9] },
    { centerHz: [1250, 1650, 1550, 1250], bandwidthHz: 340, gain: [1] },
    { centerHz: [2600], bandwidthHz: 450, gain: [0.4] },
  ],
};

/** Nasal and harmonically rich, with little energy at the fundamental. */
const QUACK: Syllable = {
  startSeconds: 0,
  durationSeconds: 0.27,
  attackSeconds: 0.07,
  releaseSeconds: 0.08,
  levelDb: 0,
  pitchHz: [195, 240, 228, 205, 165],
  amplitude: [0.8, 1, 0.75],
  spectralTilt: 0.45,
  jitter: 0.04,
  roughness: [0.3, 0.2, 0.45],
  aspiration: [0.5],
  formants: [
    { centerHz: [600, 1000, 1060, 980, 800], bandwidthHz: 200, gain: [1] },
    { centerHz: [1100, 1600, 1720, 1650, 1500], bandwidthHz: 220, gain: [1.1] },
    { centerHz: [2300, 2600, 2450], bandwidthHz: 320, gain: [0.55] },
  ],
};

function transposeSyllable(syllable: Syllable, pitchRatio: number): Syllable {
  const [firstHz, ...remainingHz] = syllable.pitchHz;
  return {
    ...syllable,
    pitchHz: [firstHz * pitchRatio, ...remainingHz.map((hz) => hz * pitchRatio)],
  };
}

export const ANIMAL_CALLS: Record<FarmAnimalId, readonly Syllable[]> = {
  horse: [WHINNY, SNORT],
  cow: [MOO],
  sheep: [BLEAT],
  pig: [
    GRUNT,
    { ...transposeSyllable(GRUNT, 1.15), startSeconds: 0.42, durationSeconds: 0.22 },
    { ...transposeSyllable(GRUNT, 0.9), startSeconds: 0.8, durationSeconds: 0.36, levelDb: -2 },
  ],
  hen: [
    { ...CLUCK, attackSeconds: 0.06, durationSeconds: 0.13, levelDb: -4 },
    { ...transposeSyllable(CLUCK, 1.05), startSeconds: 0.25, levelDb: -2 },
    { ...transposeSyllable(CLUCK, 0.97), startSeconds: 0.47 },
    { ...transposeSyllable(CLUCK, 1.1), startSeconds: 0.72 },
    { ...CACKLE, startSeconds: 0.87 },
    { ...transposeSyllable(CLUCK, 0.92), startSeconds: 1.48, levelDb: -4 },
  ],
  duck: [
    QUACK,
    { ...transposeSyllable(QUACK, 0.96), startSeconds: 0.39, durationSeconds: 0.23, levelDb: -1.5 },
    { ...transposeSyllable(QUACK, 0.9), startSeconds: 0.73, durationSeconds: 0.21, levelDb: -4 },
  ],
};
