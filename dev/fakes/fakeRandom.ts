import type { Random } from '../../src/services/random';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns the same sequence on each run. Ids have the length of a UUID. */
export function createFakeRandom(seed = 20_270_111): Random {
  let state = seed;
  let idCount = 0;
  return {
    createId: () =>
      `${String(seed).padStart(8, '0')}-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    getFraction() {
      state = (state * MULTIPLIER) % MODULUS;
      return state / MODULUS;
    },
  };
}
