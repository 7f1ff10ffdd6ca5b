/** Returns the next number in [0, 1). */
export type RandomGenerator = () => number;

/** Returns a deterministic generator: a Weyl sequence passed through the MurmurHash3 finalizer. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = seed | 0;
  return () => {
    state = (state + 0x9e37_79b9) | 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85eb_ca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2_ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
}

export function shuffleItems<Item>(items: readonly Item[], getRandom: RandomGenerator): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
