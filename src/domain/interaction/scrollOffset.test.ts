import { getRevealOffset } from './scrollOffset';

it.each([
  ['stays for a visible target', { top: 300, height: 100 }, 200],
  ['scrolls up to a target above', { top: 50, height: 100 }, 50],
  ['scrolls down only to the bottom of a target below', { top: 650, height: 100 }, 250],
  ['shows the top of a target taller than the viewport', { top: 650, height: 900 }, 650],
])('%s', (_behavior, target, expectedOffset) => {
  expect(getRevealOffset(target, { top: 200, height: 500 })).toBe(expectedOffset);
});
