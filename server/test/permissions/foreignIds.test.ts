// The matrix varies the caller. This test keeps an allowed caller and replaces one id of their
// request with that of another player's or club's resource.
import { Id } from '@padel/core/contract/primitives.ts';
import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { hashAllRows } from './hashAllRows.ts';
import { prepareRequest, rules } from './prepareRequest.ts';

/** The ids that may name any player or club. */
const UNRESTRICTED_IDS = {
  'POST /verifications': ['playerId'],
  'PUT /me/coach/clubs/:clubId': ['clubId'],
};

/** Freeing a seat that is already free succeeds, and returns the match, which any user may read. */
const PUBLIC_RESPONSES = ['DELETE /matches/:matchId/players/:userId'];

const getCallerKind = (routeKey) =>
  ['owner', 'manager'].find((kind) => rules[routeKey].allowedCallers.includes(kind));

test.for(
  Object.keys(rules).filter(
    (routeKey) =>
      getCallerKind(routeKey) && !rules[routeKey].allowedCallers.includes('otherPlayer'),
  ),
)('%s neither reads nor changes a foreign resource', async (routeKey, { scenario, server }) => {
  const prepareAllowedRequest = () =>
    prepareRequest({ scenario, server }, routeKey, getCallerKind(routeKey));
  const { input: foreignInput } = await prepareAllowedRequest();
  const { caller, input } = await prepareAllowedRequest();
  await server.drainJobs();

  const acceptedNames = [];
  for (const part of ['params', 'query', 'body']) {
    for (const [name, value] of Object.entries(foreignInput[part] ?? {})) {
      const isSent = part !== 'params' || routeKey.includes(`:${name}`);
      if (!isSent || ![value].flat().some((item) => Id.allows(item))) continue;
      const initialHash = await hashAllRows(scenario.db);
      const { error, status } = await caller.sendRequest(routeKey, {
        ...input,
        [part]: { ...input[part], [name]: value },
      });
      const hasContent = !error && status !== 204 && !PUBLIC_RESPONSES.includes(routeKey);
      if (hasContent || (await hashAllRows(scenario.db)) !== initialHash) acceptedNames.push(name);
    }
  }
  expect(acceptedNames).toEqual(UNRESTRICTED_IDS[routeKey] ?? []);
});
