import { addMonths, listMonthDates, listMonthWeeks } from './calendar';

describe('addMonths', () => {
  it.each([
    ['2027-01', -1, '2026-12'],
    ['2026-12', 1, '2027-01'],
    ['0099-12', 1, '0100-01'],
  ])('moves %s by %i to %s', (month, monthCount, expectedMonth) => {
    expect(addMonths(month, monthCount)).toBe(expectedMonth);
  });
});

describe('listMonthDates', () => {
  it.each([
    ['2028-02', '2028-02-29'],
    ['2100-02', '2100-02-28'],
    ['9999-12', '9999-12-31'],
  ])('ends %s on %s', (month, expectedDate) => {
    expect(listMonthDates(month).at(-1)).toBe(expectedDate);
  });
});

describe('listMonthWeeks', () => {
  it('starts each row on Sunday', () => {
    expect(listMonthWeeks('2027-01')[0]).toEqual([
      ...Array(5).fill(null),
      '2027-01-01',
      '2027-01-02',
    ]);
  });

  it.each([
    ['2026-02', 4],
    ['2027-01', 6],
  ])('gives %s %i rows', (month, rowCount) => {
    expect(listMonthWeeks(month)).toHaveLength(rowCount);
  });
});
