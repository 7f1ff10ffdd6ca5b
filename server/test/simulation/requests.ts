import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { createApiClient } from '../support/apiClient.ts';
import { SUCCESS } from './runSummary.ts';

/** A response header with the server's time at the request's arrival. */
export const REQUEST_TIME_HEADER = 'request-time';

const LOST_RESPONSE_PROBABILITY = 0.03;
const DUPLICATE_PROBABILITY = 0.03;
const RETRY_DELAY_MS = 50;

/** Resolves to the response, or to `undefined` if the request's outcome is unknown. */
async function sendAttempt(
  { cluster, random, runSummary },
  { actor, routeKey, serverIndex, ...input },
) {
  const origins = cluster.listOrigins();
  const client = createApiClient(origins[serverIndex] ?? random.pickItem(origins), actor.token);
  const response = await client.sendRequest(routeKey, input).catch(() => undefined);
  if (!response) return runSummary.countFault('retry after a connection failure');
  if (response.status === 503) return runSummary.countFault(`retry after ${response.error.code}`);
  if (response.status >= 500) runSummary.addFailure(`${routeKey} answered ${response.status}`);
  if (random.pickBoolean(LOST_RESPONSE_PROBABILITY))
    return runSummary.countFault('retry after a discarded response');
  return response;
}

export async function sendRequestWithRetries(simulation, request) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const response = await sendAttempt(simulation, request);
    if (response) return { ...response, attemptCount };
    await setTimeout(RETRY_DELAY_MS);
    simulation.signal.throwIfAborted();
  }
}

/** Resolves to the body of a read that must succeed. */
export async function readBody(simulation, request) {
  const { body, error } = await sendRequestWithRetries(simulation, request);
  if (error) throw new Error(`${request.routeKey} failed: ${JSON.stringify(error)}`);
  return body;
}

export async function readAllPages(simulation, request, cursor?) {
  const { items, nextCursor } = await readBody(simulation, { ...request, query: { cursor } });
  return nextCursor ? [...items, ...(await readAllPages(simulation, request, nextCursor))] : items;
}

/**
 * Sends one write under one `Idempotency-Key`, and resolves to `SUCCESS` or the error code.
 * `listFacts` maps the response body to the `[name, key, value]` triples that the write stores.
 */
export async function sendWrite(simulation, { listFacts, onSuccess, ...input }) {
  const { clock, random, runSummary, writes } = simulation;
  const request = { ...input, headers: { 'idempotency-key': randomUUID() } };
  const startIndex = simulation.getNextIndex();
  simulation.latestActorId = input.actor.id;

  const isDuplicated = random.pickBoolean(DUPLICATE_PROBABILITY);
  if (isDuplicated) runSummary.countFault('concurrent duplicate request');
  // In order of arrival, because a client acts on the first success.
  const responses = [];
  const sendCopy = async () => responses.push(await sendRequestWithRetries(simulation, request));
  await Promise.all(Array.from({ length: isDuplicated ? 2 : 1 }, sendCopy));
  const { body, error } = responses.find((response) => !response.error) ?? responses[0];

  // If a retry is refused, an earlier attempt may still have taken effect.
  const attemptCount = responses.reduce(
    (totalCount, response) => totalCount + response.attemptCount,
    0,
  );
  if (!error || attemptCount > responses.length) {
    const timing = { startIndex, endIndex: simulation.getNextIndex(), endedAt: clock.getTime() };
    const write = { ...timing, actorId: input.actor.id, isAcknowledged: !error, attemptCount };
    for (const [name, key, value = true] of listFacts(error ? {} : body))
      writes.push({ ...write, name, key, value });
  }
  if (error) return error.code;
  onSuccess?.(body);
  return SUCCESS;
}
