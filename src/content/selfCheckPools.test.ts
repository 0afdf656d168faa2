import { createHash } from 'node:crypto';

import { createFakeRandom } from '../../dev/fakes/fakeRandom';
import { getThemeId, isSensitive } from '../domain/practice/practice';
import { createSeed } from '../domain/selfCheck/selfCheckSeed';
import { THEME_IDS } from '../schemas/content';
import { getSituations } from './bundledContent';
import { getSeedSituationIds, getSelfCheckPool, LATEST_POOL_VERSION } from './selfCheckPools';

const poolVersions = Array.from({ length: LATEST_POOL_VERSION }, (_value, index) => index + 1);

describe.each(poolVersions)('pool version %i', (poolVersion) => {
  const pool = getSelfCheckPool(poolVersion);
  const { getFraction } = createFakeRandom();
  const selections = Array.from({ length: 600 }, () =>
    getSeedSituationIds(createSeed(poolVersion, getFraction)),
  );

  it.each(THEME_IDS)('holds only existing, non-sensitive situations of %s', (themeId) => {
    const allowedIds = getSituations(themeId)
      .filter((situation) => !isSensitive(situation))
      .map(({ id }) => id);

    expect(pool[themeId].filter((id) => !allowedIds.includes(id))).toEqual([]);
  });

  it('selects one situation of each theme', () => {
    for (const situationIds of selections) {
      expect(situationIds.map(getThemeId).sort()).toEqual([...THEME_IDS].sort());
    }
  });

  it('can select every situation of the pool', () => {
    expect(new Set(selections.flat())).toEqual(new Set(Object.values(pool).flat()));
  });
});

it('keeps pool version 1 unchanged', () => {
  const digest = createHash('sha256')
    .update(JSON.stringify(getSelfCheckPool(1)))
    .digest('hex');

  expect(digest).toBe('f5c5932cf1aaf559b21e17893b4ab48ca4d73f2666ef20ce01e3e2a13a7da21a');
});

it.each([
  [
    '3G6QWUKS',
    [
      'college-021',
      'money-029',
      'phone-005',
      'friends-012',
      'setbacks-029',
      'work-027',
      'family-037',
      'health-002',
      'dating-009',
      'noise-042',
      'street-027',
    ],
  ],
  [
    '38CHZ39A',
    [
      'college-032',
      'dating-034',
      'money-030',
      'noise-018',
      'friends-024',
      'phone-026',
      'setbacks-014',
      'street-031',
      'family-030',
      'work-016',
      'health-019',
    ],
  ],
])('selects the pinned situations for seed %s', (seed, expectedIds) => {
  expect(getSeedSituationIds(seed)).toEqual(expectedIds);
});
