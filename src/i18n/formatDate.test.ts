import { formatAtTime } from './formatDate';

it.each([
  ['0:10', 'à 0:10'],
  ['1:05', 'à 1:05'],
  ['2:00', 'às 2:00'],
  ['11:30', 'às 11:30'],
])('gives %s the preposition of its hour', (clockTime, expected) => {
  expect(formatAtTime(clockTime)).toBe(expected);
});
