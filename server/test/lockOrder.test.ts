import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from './support/fixtures.ts';
import { buildSlot } from './support/slots.ts';

/**
 * Starts each of `requests` once the previous one is blocked, then releases `lock`. Asserts that
 * no transaction was retried after a deadlock, and returns the HTTP statuses.
 */
async function raceWithoutDeadlock(server, lock, requests) {
  const logWarning = vi.spyOn(server.context.logger, 'warn');
  onTestFinished(() => logWarning.mockRestore());
  const pendingResponses = [];
  for (const sendRequest of requests) {
    pendingResponses.push(sendRequest());
    await lock.waitForBlockedTransactions(pendingResponses.length);
  }
  await lock.releaseLock();
  const responses = await Promise.all(pendingResponses);
  expect(logWarning.mock.calls.map(([, message]) => message)).toEqual([]);
  return responses.map(({ status }) => status);
}

test("deletes an account while its owner's request with an Idempotency-Key waits", async ({
  scenario,
  server,
}) => {
  const [club, player] = await Promise.all([scenario.createClub(), scenario.createPlayer()]);
  const booking = { body: buildSlot(club), headers: { 'idempotency-key': randomUUID() } };
  const lock = await scenario.acquireRowLock('users', player.id);
  const statuses = await raceWithoutDeadlock(server, lock, [
    () => player.sendRequest('DELETE /me'),
    () => player.sendRequest('POST /bookings', booking),
  ]);
  expect(statuses).toEqual([204, 401]);
});
