import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { shareReads } from '../../src/database/shareReads.ts';

const SOURCE = {};

/** Each of `reads` stays pending until the test settles it. */
function createReader() {
  const reads = [];
  const readShared = shareReads((_source, key, items) => {
    reads.push({ key, items, ...Promise.withResolvers() });
    return reads.at(-1).promise;
  });
  return { reads, readShared };
}

test('gives the calls that arrive during a read the next one, in their order', async () => {
  const { reads, readShared } = createReader();
  const results = [];
  const callReader = async (item) => results.push([item, await readShared(SOURCE, 'key', item)]);
  const calls = [callReader('a')];
  await setImmediate();
  calls.push(callReader('b'), callReader('c'));
  await setImmediate();
  expect(reads).toHaveLength(1);

  reads[0].resolve('old');
  await setImmediate();
  reads[1].resolve('new');
  await Promise.all(calls);

  expect(reads.map(({ items }) => items)).toEqual([['a'], ['b', 'c']]);
  expect(results.map(String)).toEqual(['a,old', 'b,new', 'c,new']);
});

test('shares no read between keys or sources', async () => {
  const { reads, readShared } = createReader();
  for (const [source, key] of [
    [SOURCE, 'a'],
    [SOURCE, 'b'],
    [{}, 'a'],
  ])
    void readShared(source, key);
  await setImmediate();
  expect(reads.map(({ key }) => key)).toEqual(['a', 'b', 'a']);
});

test('starts the next read after one that fails, and during one that hangs', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const { reads, readShared } = createReader();
  const failingCall = readShared(SOURCE, 'key');
  await setImmediate();
  void readShared(SOURCE, 'key');
  reads[0].reject(new Error('Connection terminated'));
  await expect(failingCall).rejects.toThrow('Connection terminated');
  await setImmediate();
  expect(reads).toHaveLength(2);

  const lastCall = readShared(SOURCE, 'key');
  await vi.advanceTimersByTimeAsync(1000);
  reads[2].resolve('current');
  expect(await lastCall).toBe('current');
});
