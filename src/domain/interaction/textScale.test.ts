import { combineTextScales } from './textScale';

it.each([
  [1, 1.5, 1.5],
  [1.2, 1.5, 1.8],
  [1.5, 2, 2],
  [3, 1.5, 3],
])('combines fontScale %d and appScale %d into %d', (fontScale, appScale, expectedScale) => {
  expect(combineTextScales(fontScale, appScale)).toBeCloseTo(expectedScale);
});
