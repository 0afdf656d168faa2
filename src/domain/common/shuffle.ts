// Shared self-check seeds depend on every step of this file: a change needs a new pool version.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a copy of `items` in an order that depends only on `seed`, on any JavaScript engine. */
export function shuffleWithSeed<Item>(items: readonly Item[], seed: string): Item[] {
  let state = 1;
  function advanceState(increment: number): number {
    // The product stays below 2 ** 53, so it is exact.
    state = ((state + increment) * MULTIPLIER) % MODULUS;
    return state;
  }
  for (const character of seed) advanceState(character.charCodeAt(0));

  const remaining = [...items];
  return items.flatMap(() => remaining.splice(advanceState(1) % remaining.length, 1));
}
