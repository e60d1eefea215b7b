const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export type Random = ReturnType<typeof createRandom>;

/** A seeded Lehmer generator. `seed` must be a positive integer. */
export function createRandom(seed: number) {
  let state = seed;

  /** Returns a number between 0 and 1, both exclusive. */
  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[nextInteger(0, items.length - 1)] as Item;
  }

  return {nextFraction, nextInteger, pickItem};
}
