import { CODE_ALPHABET } from '../../../contract/codes';
import { createFakeRandom } from '../../../dev/fakes/fakeRandom';
import { createSeed, extractSeed, findSeedProblem, getPoolVersion } from './selfCheckSeed';

const { getFraction } = createFakeRandom();
const seeds = Array.from({ length: 200 }, () => createSeed(1, getFraction));

function collectProblems(candidates) {
  return new Set(candidates.map((candidate) => findSeedProblem(candidate, 1)));
}

function listSubstitutions(seed, index) {
  return Array.from(CODE_ALPHABET)
    .filter((character) => character !== seed[index])
    .map((character) => seed.slice(0, index) + character + seed.slice(index + 1));
}

it('accepts the seeds that it creates', () => {
  expect(collectProblems(seeds)).toEqual(new Set([null]));
});

it('encodes the pool version', () => {
  expect(getPoolVersion(createSeed(7, getFraction))).toBe(7);
});

it.each([0, 1, 2, 3, 4, 5, 6, 7])('reports every substitution at index %i as a typo', (index) => {
  const candidates = seeds.flatMap((seed) => listSubstitutions(seed, index));

  expect(collectProblems(candidates)).toEqual(new Set(['typo']));
});

it.each([0, 1, 2, 3, 4, 5, 6])('reports a transposition at index %i as a typo', (index) => {
  const candidates = seeds
    .filter((seed) => seed[index] !== seed[index + 1])
    .map((seed) => seed.slice(0, index) + seed[index + 1] + seed[index] + seed.slice(index + 2));

  expect(collectProblems(candidates)).toEqual(new Set(['typo']));
});

it.each([
  ['', 'length'],
  ['3G6QWUK', 'length'],
  ['3G6QWUKSS', 'length'],
  ['3G6OWUKS', 'character'],
  ['22222222', 'typo'],
  ['4RRUZH3T', 'newerVersion'],
])('reports "%s" as %s', (seed, expectedProblem) => {
  expect(findSeedProblem(seed, 1)).toBe(expectedProblem);
});

it.each(['3g6qwuks', ' 3G6Q WUKS ', '3g6q-WUKS', '3G6QWUKS.', 'Ana: O código é: 3G6QWUKS\n'])(
  'extracts the seed from %j',
  (input) => {
    expect(extractSeed(input)).toBe('3G6QWUKS');
  },
);
