// Each `*.rules.ts` file maps a route to `{ allowedCallers, prepareInput }`. Those callers must
// succeed with the prepared input, and every other kind of caller must be refused. With `needsCaller`,
// `prepareInput` also receives the caller.
import { routes } from '@padel/core/contract/index.ts';
import { expect } from 'vitest';
import { features } from '../../src/features/index.ts';
import { test } from '../support/fixtures.ts';
import { EVERYONE } from './callers.ts';
import { prepareRequest, rules } from './prepareRequest.ts';

const registeredKeys = features.flatMap((feature) => feature.routes ?? []).map(({ key }) => key);

test('lists exactly the routes that the contract declares and the server registers', () => {
  expect(new Set(registeredKeys)).toEqual(new Set(Object.keys(routes)));
  expect(new Set(Object.keys(rules))).toEqual(new Set(registeredKeys));
});

test.for(Object.keys(rules))(
  '%s admits only its allowed callers',
  async (routeKey, { scenario, server }) => {
    const { allowedCallers, needsCaller } = rules[routeKey];
    const refusedCallers = EVERYONE.filter((kind) => !allowedCallers.includes(kind));
    const outcomes = {};
    let reusableRequest;
    // Only an accepted write consumes its input, so the first allowed caller sends the refused input.
    for (const kind of [...refusedCallers, ...allowedCallers]) {
      const request =
        reusableRequest ?? (await prepareRequest({ scenario, server }, routeKey, kind));
      const caller = reusableRequest ? await request.createCaller(kind) : request.caller;
      const { status, error } = await caller.sendRequest(routeKey, request.input);
      const isConsumed = needsCaller || (!error && !routeKey.startsWith('GET'));
      reusableRequest = isConsumed ? undefined : request;
      outcomes[kind] = [401, 403, 404].includes(status) ? 'refused' : (error ?? 'allowed');
    }
    expect(outcomes).toEqual(
      Object.fromEntries(
        EVERYONE.map((kind) => [kind, allowedCallers.includes(kind) ? 'allowed' : 'refused']),
      ),
    );
  },
);
