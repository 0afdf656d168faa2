import { createFakeRandom } from '../../../dev/fakes/fakeRandom';
import { createMoodEntry, createTaggedEntries } from '../../../dev/seeds/sampleDiary';
import { PLANTED_TAG_ID, simulateDiary } from '../../../dev/seeds/simulateDiary';
import { analyzePatterns } from './patterns';
import { getFisherPValue } from './statistics';

const USER_COUNT = 200;

/** Returns the share of simulated users for whose entries `isCounted` is true. */
function getUserShare(options, isCounted) {
  const random = createFakeRandom(17);
  const users = Array.from({ length: USER_COUNT }, () => isCounted(simulateDiary(random, options)));
  return users.filter(Boolean).length / USER_COUNT;
}

describe.each([
  { correlation: 0, tagCount: 28 },
  { correlation: 0.5, tagCount: 4 },
  { correlation: 0.7, tagCount: 28 },
])('with $tagCount tags and a day-to-day correlation of $correlation', (options) => {
  it('shows at most 10% of users without an effect a pattern in any period', () => {
    const share = getUserShare({ ...options, dayCount: 365 }, (entries) =>
      [30, 90, 365].some((period) => analyzePatterns(entries.slice(-period)).patterns.length > 0),
    );

    expect(share).toBeLessThanOrEqual(0.1);
  });

  it.each([
    ['sameDay', 0],
    ['nextDay', 1],
  ])(
    'finds a strong %s effect for at least 80%% of users with 90 days',
    (timing, plantedLagDays) => {
      const share = getUserShare({ ...options, dayCount: 90, plantedLagDays }, (entries) =>
        analyzePatterns(entries).patterns.some(
          (pattern) =>
            pattern.tagId === PLANTED_TAG_ID &&
            pattern.scale === 'energy' &&
            pattern.timing === timing,
        ),
      );

      expect(share).toBeGreaterThanOrEqual(0.8);
    },
  );
});

describe('analyzePatterns', () => {
  it('counts a day with only "Não sei" in neither group', () => {
    const entries = createTaggedEntries(90);
    const unknownDays = Array.from({ length: 20 }, (_, index) => ({
      ...createMoodEntry(100 + index, null, null),
      tagIds: ['meeting'],
    }));

    expect(analyzePatterns([...entries, ...unknownDays]).patterns).toEqual(
      analyzePatterns(entries).patterns,
    );
  });

  it('counts a day with several entries once', () => {
    const entries = createTaggedEntries(90);

    expect(analyzePatterns([...entries, ...entries])).toEqual(analyzePatterns(entries));
  });

  it('finds no pattern in one bad fortnight that coincides with a tag', () => {
    const entries = Array.from({ length: 30 }, (_, daysAgo) => ({
      ...createMoodEntry(daysAgo, 3, daysAgo < 15 ? 2 : 3),
      tagIds: daysAgo < 18 ? ['commute'] : [],
    }));

    expect(analyzePatterns(entries).patterns).toEqual([]);
  });

  it('reports low and high levels of one scale as one pattern', () => {
    const entries = createTaggedEntries(90).map((entry) => ({
      ...entry,
      mood: 3,
      energy: entry.energy === 2 ? 1 : 5,
    }));

    const patterns = analyzePatterns(entries).patterns.filter(({ timing }) => timing === 'sameDay');

    expect(patterns).toMatchObject([{ tagId: 'meeting', level: 'low' }]);
  });
});

describe('getFisherPValue', () => {
  it('returns 1/70 for four matches of four against none of four', () => {
    expect(
      getFisherPValue({ matchCount: 0, dayCount: 4 }, { matchCount: 4, dayCount: 4 }),
    ).toBeCloseTo(1 / 70, 10);
  });

  it('stays finite for a year of days', () => {
    expect(
      getFisherPValue({ matchCount: 92, dayCount: 183 }, { matchCount: 91, dayCount: 183 }),
    ).toBeCloseTo(0.5, 2);
  });
});
