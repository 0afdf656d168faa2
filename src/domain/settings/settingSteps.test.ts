import { stepClockTime, stepTextScale } from './settingSteps';

it.each([
  [1, 1, 1.25],
  [1, -1, 1],
  [2, 1, 2],
  [1.3, 1, 1.5],
  [1.3, -1, 1.25],
])('steps text scale %d in direction %d to %d', (textScale, direction, expected) => {
  expect(stepTextScale(textScale, direction)).toBe(expected);
});

it.each([
  [{ hour: 23, minute: 30 }, 'hour', 1, { hour: 0, minute: 30 }],
  [{ hour: 0, minute: 30 }, 'hour', -1, { hour: 23, minute: 30 }],
  [{ hour: 9, minute: 55 }, 'minute', 1, { hour: 9, minute: 0 }],
  [{ hour: 9, minute: 0 }, 'minute', -1, { hour: 9, minute: 55 }],
  [{ hour: 9, minute: 7 }, 'minute', -1, { hour: 9, minute: 5 }],
])('steps %j by %s in direction %d to %j', (time, unit, direction, expected) => {
  expect(stepClockTime(time, unit, direction)).toEqual(expected);
});
