// The app sends a dry run before the user has agreed, so no route may act on one.
import { routes } from '@padel/core/contract/index.ts';
import { CONFIRMED_EFFECTS_HEADER, DRY_RUN } from '@padel/core/contract/route.ts';
import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { hashAllRows } from './hashAllRows.ts';
import { prepareRequest, rules } from './prepareRequest.ts';

test.for(
  Object.keys(rules).filter(
    (routeKey) => !routeKey.startsWith('GET') && !routes[routeKey].isSearch,
  ),
)('a dry run of %s writes nothing', async (routeKey, { scenario, server }) => {
  const [callerKind] = rules[routeKey].allowedCallers;
  const { caller, input } = await prepareRequest({ scenario, server }, routeKey, callerKind);
  // Each call to a provider or the photo store changes a row at `flushHealth`.
  async function hashState() {
    await server.drainJobs();
    await server.context.flushHealth();
    return hashAllRows(scenario.db);
  }
  const initialHash = await hashState();

  const headers = { [CONFIRMED_EFFECTS_HEADER]: DRY_RUN, 'idempotency-key': 'key' };
  const { error } = await caller.sendRequest(routeKey, { ...input, headers });

  expect(error).toMatchObject({ code: 'effects_unconfirmed' });
  expect(await hashState()).toBe(initialHash);
});
