import { CODE_ALPHABET, isValidCode } from '../../../contract/codes';
import { SEED_LENGTH } from '../../schemas/selfCheck';
import { extractCode } from '../common/extractCode';

// A seed is one character for the pool version, six random characters and one check character.
const RANDOM_LENGTH = SEED_LENGTH - 2;

export type SeedProblem = 'length' | 'character' | 'typo' | 'newerVersion';

/**
 * Weights each character by its position, modulo the alphabet size. That size is prime and the
 * weights are distinct and non-zero, so any substitution or transposition changes the result.
 */
function computeChecksum(code: string): number {
  const sum = Array.from(code).reduce(
    (total, character, index) => total + (index + 1) * CODE_ALPHABET.indexOf(character),
    0,
  );
  return sum % CODE_ALPHABET.length;
}

export function createSeed(poolVersion: number, getFraction: () => number): string {
  const randomIndexes = Array.from({ length: RANDOM_LENGTH }, () =>
    Math.floor(getFraction() * CODE_ALPHABET.length),
  );
  const body = [poolVersion, ...randomIndexes].map((index) => CODE_ALPHABET[index]).join('');
  return body + Array.from(CODE_ALPHABET).find((check) => computeChecksum(body + check) === 0);
}

export function getPoolVersion(seed: string): number {
  return CODE_ALPHABET.indexOf(seed.charAt(0));
}

/** `input` is a typed seed or a message that contains one. */
export function extractSeed(input: string): string {
  return extractCode(input, SEED_LENGTH);
}

/** The checksum is verified before the version, so a mistyped version character is a typo. */
export function findSeedProblem(seed: string, latestPoolVersion: number): SeedProblem | null {
  if (seed.length !== SEED_LENGTH) return 'length';
  if (!isValidCode(seed, SEED_LENGTH)) return 'character';
  const poolVersion = getPoolVersion(seed);
  if (computeChecksum(seed) !== 0 || poolVersion < 1) return 'typo';
  return poolVersion > latestPoolVersion ? 'newerVersion' : null;
}
