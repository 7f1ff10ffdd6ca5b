import { expect, test } from 'vitest';
import { memoize } from '../../src/memoize.ts';

const createArrayCache = () =>
  memoize((length) => Array.from({ length }), {
    buildKey: (length) => [length],
    maxSize: 10,
    getSize: ({ length }) => length,
  });

test('returns one frozen result per key', () => {
  const getArray = createArrayCache();
  expect(getArray(4)).toBe(getArray(4));
  expect(Object.isFrozen(getArray(4))).toBe(true);
  expect(getArray(5)).toHaveLength(5);
});

test('evicts the least recently used result beyond maxSize, and caches no larger one', () => {
  const getArray = createArrayCache();
  const [first, second] = [4, 5, 3].map((length) => getArray(length));
  expect(getArray(5)).toBe(second);
  expect(getArray(4)).not.toBe(first);
  expect(getArray(11)).not.toBe(getArray(11));
});
