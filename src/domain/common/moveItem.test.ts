import { moveItem } from './moveItem';

it.each([
  [0, 2, 'bca'],
  [2, 1, 'acb'],
  [0, -1, 'abc'],
  [2, 3, 'abc'],
])('moves the item at index %i to index %i', (fromIndex, toIndex, expectedOrder) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex).join('')).toBe(expectedOrder);
});
