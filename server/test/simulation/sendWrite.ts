import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { createApiClient } from '../support/apiClient.ts';
import { SUCCESS } from './report.ts';

const LOST_RESPONSE_PROBABILITY = 0.03;
const DUPLICATE_PROBABILITY = 0.03;
const RETRY_DELAY_MS = 50;

/** Resolves to the response, or to `undefined` if the request's outcome is unknown. */
async function sendAttempt({ cluster, random, report }, { actor, routeKey, ...input }) {
  const client = createApiClient(random.pickItem(cluster.listOrigins()), actor.token);
  const response = await client.sendRequest(routeKey, input).catch(() => undefined);
  if (!response) return report.countEvent('retry after a connection failure');
  if (response.status === 503) return report.countEvent(`retry after ${response.error.code}`);
  if (response.status >= 500) report.addFailure(`${routeKey} answered ${response.status}`);
  if (random.pickBoolean(LOST_RESPONSE_PROBABILITY))
    return report.countEvent('retry after a discarded response');
  return response;
}

async function sendUntilAnswered(simulation, request) {
  for (let isRetried = false; ; isRetried = true) {
    const response = await sendAttempt(simulation, request);
    if (response) return { ...response, isRetried };
    await setTimeout(RETRY_DELAY_MS);
    simulation.signal.throwIfAborted();
  }
}

/**
 * Sends one write under one `Idempotency-Key`, and resolves to `SUCCESS` or the error code.
 * `listFacts` maps the response body to the `[name, key, value]` triples that the write stores.
 */
export async function sendWrite(simulation, { listFacts, onSuccess, ...input }) {
  const { clock, random, report, writes } = simulation;
  const request = { ...input, headers: { 'idempotency-key': randomUUID() } };
  const startIndex = simulation.getNextIndex();
  simulation.latestActorId = input.actor.id;

  const isDuplicated = random.pickBoolean(DUPLICATE_PROBABILITY);
  if (isDuplicated) report.countEvent('concurrent duplicate request');
  // In order of arrival, because a client acts on the first success.
  const responses = [];
  const sendCopy = async () => responses.push(await sendUntilAnswered(simulation, request));
  await Promise.all(Array.from({ length: isDuplicated ? 2 : 1 }, sendCopy));
  const { body, error } = responses.find((response) => !response.error) ?? responses[0];

  // If a retry is refused, an earlier attempt may still have taken effect.
  if (!error || responses.some(({ isRetried }) => isRetried)) {
    const timing = { startIndex, endIndex: simulation.getNextIndex(), endedAt: clock.getTime() };
    for (const [name, key, value = true] of listFacts(error ? {} : body))
      writes.push({ name, key, value, isAcknowledged: !error, ...timing });
  }
  if (error) return error.code;
  onSuccess?.(body);
  return SUCCESS;
}
