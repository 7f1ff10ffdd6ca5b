/** Splits `items` into groups of equal value, the highest first. */
export function groupDescending<Item>(
  items: readonly Item[],
  getValue: (item: Item, index: number) => number,
): Item[][] {
  const values = items.map(getValue);
  return [...new Set(values)]
    .sort((first, second) => second - first)
    .map((value) => items.filter((_, index) => values[index] === value));
}
