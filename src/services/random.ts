import { getRandomValues, randomUUID } from 'expo-crypto';

export interface Random {
  createId(): string;
  /** Returns a number from 0, inclusive, to 1, exclusive. */
  getFraction(): number;
}

export const deviceRandom: Random = {
  createId: () => randomUUID(),
  getFraction() {
    const [value = 0] = getRandomValues(new Uint32Array(1));
    return value / 2 ** 32;
  },
};
