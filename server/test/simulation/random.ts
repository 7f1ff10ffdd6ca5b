import { createRandomGenerator } from '@padel/core/domain/random.ts';

/** How often a pool returns its previous pick again, which makes concurrent requests collide. */
const REPEAT_PROBABILITY = 0.4;

/** The pools of what the operations create. */
export const RESOURCE_POOL_NAMES = ['orders', 'courtBlocks', 'checkouts', 'matches', 'tournaments'];

export function createRandom(seed) {
  const getRandom = createRandomGenerator(seed);
  const pickInteger = (min, max) => min + Math.floor(getRandom() * (max - min + 1));
  return {
    /** Both bounds are inclusive. */
    pickInteger,
    pickBoolean: (probability = 0.5) => getRandom() < probability,
    /** Returns `maxTetri` or, as often, a positive part of it. */
    pickAmount: (maxTetri) => (getRandom() < 0.5 ? maxTetri : pickInteger(1, maxTetri)),
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
    pickWeighted: (items) => {
      let remainder =
        getRandom() * items.reduce((totalWeight, { weight }) => totalWeight + weight, 0);
      return items.find(({ weight }) => (remainder -= weight) < 0) ?? items.at(-1);
    },
  };
}

/** Holds the clients' latest view of one kind of resource, which may be stale. */
function createPool(random) {
  const itemById = new Map();
  let previousId;
  const listItems = (predicate = (_item) => true) => [...itemById.values()].filter(predicate);
  return {
    listItems,
    getItem: (id) => itemById.get(id),
    storeItem: (item) => void itemById.set(item.id, item),
    updateItem: (change) => {
      const item = itemById.get(change.id);
      if (item) itemById.set(item.id, { ...item, ...change });
    },
    deleteItem: ({ id }) => itemById.delete(id),
    pickItem: (predicate = (_item) => true) => {
      const previousItem = itemById.get(previousId);
      if (previousItem && predicate(previousItem) && random.pickBoolean(REPEAT_PROBABILITY))
        return previousItem;
      const item = random.pickItem(listItems(predicate));
      previousId = item?.id ?? previousId;
      return item;
    },
  };
}

/** Returns a view of `pool` that picks only the items that match `filter`. */
export function filterPool(pool, filter) {
  return {
    ...pool,
    pickItem: (predicate = (_item) => true) =>
      pool.pickItem((item) => filter(item) && predicate(item)),
  };
}

export function createPools(random, names) {
  return Object.fromEntries(names.map((name) => [name, createPool(random)]));
}
