/** Returns a copy of `items` with one item moved. An index outside `items` moves nothing. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  const isInRange = [fromIndex, toIndex].every((index) => index >= 0 && index < items.length);
  if (isInRange) result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}
