import { addDays, getLocalDate, getMsUntilMidnight, listMonths } from './dates';

it('returns the local date when UTC is already on the next day', () => {
  expect(getLocalDate(new Date('2027-01-12T00:30:00Z'))).toBe('2027-01-11');
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts the time until local midnight', () => {
  expect(getMsUntilMidnight(new Date('2027-01-11T23:59:00-03:00'))).toBe(60_000);
});

it('lists every month of a range, February included', () => {
  expect(listMonths('2026-12-31', '2027-03-01')).toEqual([
    '2026-12',
    '2027-01',
    '2027-02',
    '2027-03',
  ]);
});
