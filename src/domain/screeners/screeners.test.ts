import { findCrisisReason, getMaxTotal, getScreenerBand, scoreScreener } from './screeners';

describe('getScreenerBand', () => {
  it.each([
    ['PHQ9', 0, 'minimal'],
    ['PHQ9', 4, 'minimal'],
    ['PHQ9', 5, 'mild'],
    ['PHQ9', 9, 'mild'],
    ['PHQ9', 10, 'moderate'],
    ['PHQ9', 14, 'moderate'],
    ['PHQ9', 15, 'moderatelySevere'],
    ['PHQ9', 19, 'moderatelySevere'],
    ['PHQ9', 20, 'severe'],
    ['PHQ9', 27, 'severe'],
    ['GAD7', 0, 'minimal'],
    ['GAD7', 4, 'minimal'],
    ['GAD7', 5, 'mild'],
    ['GAD7', 9, 'mild'],
    ['GAD7', 10, 'moderate'],
    ['GAD7', 14, 'moderate'],
    ['GAD7', 15, 'severe'],
    ['GAD7', 21, 'severe'],
  ])('maps the %s total %i to %s', (type, total, expectedBand) => {
    expect(getScreenerBand(type, total)).toBe(expectedBand);
  });

  it.each(['PHQ9', 'GAD7'])('rejects a total outside the range of %s', (type) => {
    expect(() => getScreenerBand(type, -1)).toThrow(RangeError);
    expect(() => getScreenerBand(type, getMaxTotal(type) + 1)).toThrow(RangeError);
  });
});

describe('findCrisisReason', () => {
  it.each([
    ['item 9 = 1', 'PHQ9', [0, 0, 0, 0, 0, 0, 0, 0, 1], 'answer'],
    ['item 9 = 3 and total 27', 'PHQ9', [3, 3, 3, 3, 3, 3, 3, 3, 3], 'answer'],
    ['total 19', 'PHQ9', [3, 3, 3, 3, 3, 3, 1, 0, 0], null],
    ['total 20', 'PHQ9', [3, 3, 3, 3, 3, 3, 2, 0, 0], 'total'],
    ['total 21', 'GAD7', [3, 3, 3, 3, 3, 3, 3], null],
  ])('handles %s of the %s', (_description, type, answers, expectedReason) => {
    expect(findCrisisReason(type, answers)).toBe(expectedReason);
  });
});

describe('scoreScreener', () => {
  it('flags a minimal total when item 9 is above 0', () => {
    expect(scoreScreener('PHQ9', [1, 0, 2, 0, 0, 0, 0, 0, 1])).toMatchObject({
      total: 4,
      band: 'minimal',
      crisisFlag: true,
    });
  });

  it('rejects incomplete answers', () => {
    expect(() => scoreScreener('GAD7', [1, 2])).toThrow(RangeError);
  });
});
