import type { Hashing } from '../../src/services/hashing';

/** A polynomial hash, which is not cryptographic and runs in both Jest and the browser. */
export const fakeHashing: Hashing = {
  computeDigest: async (text) =>
    [...text]
      .reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) >>> 0, 0)
      .toString(16),
};
