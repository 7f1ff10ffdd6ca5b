import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';

type MemoizeOptions<Args extends unknown[], Result> = Readonly<{
  /** Returns values whose JSON text determines the result. Only its digest is stored. */
  buildKey: (...args: Args) => readonly unknown[];
  /** Bounds the sum of `getSize` over the cached results. */
  maxSize: number;
  /** Returns a positive integer, by default 1. */
  getSize?: (result: Result) => number;
}>;

/** Caches the most recently used results of a pure function. Callers share them, so they are frozen. */
export function memoize<Args extends unknown[], Result extends object>(
  computeResult: (...args: Args) => Result,
  { buildKey, maxSize, getSize = () => 1 }: NoInfer<MemoizeOptions<Args, Result>>,
): (...args: Args) => Result {
  const resultByKey = new LRUCache<string, Result>({ maxSize, sizeCalculation: getSize });
  return (...args) => {
    const key = hash('sha256', JSON.stringify(buildKey(...args)), 'base64');
    let result = resultByKey.get(key);
    if (!result) {
      result = Object.freeze(computeResult(...args));
      resultByKey.set(key, result);
    }
    return result;
  };
}
