// Each `*.rules.ts` file maps a route to `{ allowed, prepareInput }`. An allowed caller must
// succeed with the prepared input, and every other kind of caller must be refused.
import { routes } from '@padel/core/contract/index.ts';
import { expect } from 'vitest';
import { features } from '../../src/features/index.ts';
import { test } from '../support/fixtures.ts';
import { EVERYONE } from './callers.ts';

const rules = Object.assign(
  {},
  ...Object.values(import.meta.glob('./*.rules.ts', { eager: true, import: 'default' })),
);
const registeredKeys = features.flatMap((feature) => feature.routes ?? []).map(({ key }) => key);

async function createResources(scenario, server) {
  const club = await scenario.createClub();
  const [owner, manager] = await Promise.all([
    scenario.createPlayer(),
    scenario.createManager(club),
  ]);
  return { scenario, server, club, owner, manager };
}

const CALLER_FACTORIES = {
  anonymous: ({ scenario }) => scenario.anonymous,
  suspended: ({ scenario }) => scenario.createPlayer({ isAdmin: true, suspendedAt: new Date(0) }),
  phoneless: ({ scenario }) => scenario.createPlayer({ phone: null, telegramId: '1001' }),
  stranger: ({ scenario }) => scenario.createPlayer(),
  owner: ({ owner }) => owner,
  manager: ({ manager }) => manager,
  otherManager: async ({ scenario }) =>
    scenario.createManager(await scenario.createClub({ courtCount: 0 })),
  admin: ({ scenario }) => scenario.createAdmin(),
};

test('lists exactly the routes that the contract declares and the server registers', () => {
  expect(new Set(registeredKeys)).toEqual(new Set(Object.keys(routes)));
  expect(new Set(Object.keys(rules))).toEqual(new Set(registeredKeys));
});

test.for(Object.keys(rules))(
  '%s admits only its allowed callers',
  async (routeKey, { scenario, server }) => {
    const { allowed, prepareInput } = rules[routeKey];
    const outcomes = {};
    for (const kind of EVERYONE) {
      const resources = await createResources(scenario, server);
      const caller = await CALLER_FACTORIES[kind](resources);
      const { status, error } = await caller.sendRequest(
        routeKey,
        await prepareInput?.({ ...resources, caller }),
      );
      outcomes[kind] = [401, 403, 404].includes(status) ? 'refused' : (error ?? 'allowed');
    }
    expect(outcomes).toEqual(
      Object.fromEntries(
        EVERYONE.map((kind) => [kind, allowed.includes(kind) ? 'allowed' : 'refused']),
      ),
    );
  },
);
