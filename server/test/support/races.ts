import { expect, onTestFinished, vi } from 'vitest';

/**
 * Starts each of `requests` once the previous one is blocked, then releases `lock`. Asserts that
 * no transaction was retried after a deadlock, and returns the requests' results.
 */
export async function raceWithoutDeadlock(server, lock, requests) {
  const logWarning = vi.spyOn(server.context.logger, 'warn');
  onTestFinished(() => logWarning.mockRestore());
  const pendingResults = [];
  for (const sendRequest of requests) {
    pendingResults.push(sendRequest());
    await lock.waitForBlockedTransactions(pendingResults.length);
  }
  await lock.releaseLock();
  const results = await Promise.all(pendingResults);
  expect(logWarning.mock.calls.map(([, message]) => message)).toEqual([]);
  return results;
}
