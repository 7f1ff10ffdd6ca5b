/** Small enough that building one statement holds the event loop for only a few milliseconds. */
const ROWS_PER_STATEMENT = 250;

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize = ROWS_PER_STATEMENT,
): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
