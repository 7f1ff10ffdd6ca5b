// Each `*.rules.ts` file maps a route to `{ allowedCallers, prepareInput }`. Those callers must
// succeed with the prepared input, and every other kind of caller must be refused.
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
    const { allowedCallers } = rules[routeKey];
    const outcomes = {};
    for (const kind of EVERYONE) {
      const { caller, input } = await prepareRequest({ scenario, server }, routeKey, kind);
      const { status, error } = await caller.sendRequest(routeKey, input);
      outcomes[kind] = [401, 403, 404].includes(status) ? 'refused' : (error ?? 'allowed');
    }
    expect(outcomes).toEqual(
      Object.fromEntries(
        EVERYONE.map((kind) => [kind, allowedCallers.includes(kind) ? 'allowed' : 'refused']),
      ),
    );
  },
);
