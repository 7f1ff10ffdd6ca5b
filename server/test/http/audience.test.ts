import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createAudience } from '../../src/http/audience.ts';

beforeEach(() => vi.useFakeTimers({ toFake: ['setTimeout'] }));
afterEach(() => vi.useRealTimers());

function createListeners(listenerCount) {
  const audience = createAudience('admin:all');
  const writeIdLists = Array.from({ length: listenerCount }, () => []);
  const listeners = writeIdLists.map((writeIds) => (_channel, writeId) => writeIds.push(writeId));
  listeners.forEach(audience.addListener);
  return { audience, listeners, writeIdLists, countMessages: () => writeIdLists.flat().length };
}

test('notifies a small audience at once', () => {
  const { audience, countMessages } = createListeners(5);
  audience.notifyListeners();
  expect(countMessages()).toBe(5);
});

test('spreads the messages to 2,000 listeners evenly over 800 ms', () => {
  const { audience, countMessages } = createListeners(2000);
  audience.notifyListeners();
  const messageCounts = [0, 399, 400, 1000].map((durationMs) => {
    vi.advanceTimersByTime(durationMs);
    return countMessages();
  });
  expect(messageCounts).toEqual([25, 1000, 2000, 2000]);
});

test('reports a second change to every remaining listener, in one message to those that still wait', () => {
  const { audience, listeners, writeIdLists } = createListeners(7);
  audience.notifyListeners('first');
  audience.notifyListeners('second');
  audience.removeListener(listeners[6]);
  vi.advanceTimersByTime(1000);
  expect(writeIdLists.slice(4)).toEqual([['first', 'second'], [undefined], []]);
});
