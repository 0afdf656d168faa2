import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

export interface Hashing {
  /** Returns the hexadecimal digest of `text`, computed off the JavaScript thread. */
  computeDigest(text: string): Promise<string>;
}

export const deviceHashing: Hashing = {
  computeDigest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
