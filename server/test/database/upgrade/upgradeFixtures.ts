import { API_PREFIX } from '@padel/core/contract/route.ts';
import { test as baseTest } from 'vitest';
import { dropDatabase, getDatabaseName } from '../../../dev/databases.ts';
import { createApiClient } from '../../support/apiClient.ts';
import { createScenario } from '../../support/scenario.ts';
import { createFakes, startTestServer } from '../../support/testServer.ts';
import {
  createTemporaryDatabase,
  loadReleasedDatabase,
  releasedFixture,
} from './releasedDatabase.ts';

/** Starts today's server, which migrates the database at `databaseUrl`. */
async function startUpgradedServer({ ids, tokens, responses }, databaseUrl, fakes, environment?) {
  const server = await startTestServer({
    ...fakes,
    environment: { DATABASE_URL: databaseUrl, ...environment },
  });
  const clients = Object.fromEntries(
    Object.entries(tokens).map(([name, token]) => [name, createApiClient(server.origin, token)]),
  );
  return {
    ...clients,
    server,
    clients,
    scenario: createScenario(server),
    /** Repeats each recorded read in its account's session. */
    async *repeatReads() {
      for (const [accountName, bodyByPath] of Object.entries(responses)) {
        const headers = { authorization: `Bearer ${tokens[accountName]}` };
        for (const [path, releasedBody] of Object.entries(bodyByPath)) {
          const body = await (await fetch(server.origin + API_PREFIX + path, { headers })).json();
          yield { description: `${accountName}: ${path}`, body, releasedBody };
        }
      }
    },
    getOrder: (name) =>
      clients.admin.callApi('GET /orders/:orderId', { params: { orderId: ids[name] } }),
    /** Calls a route of the main club as its manager, for the order `name` if the route takes one. */
    callClubApi: (routeKey, { name, ...input } = {}) =>
      clients.manager.callApi(routeKey, {
        ...input,
        params: { clubId: ids.club, orderId: ids[name], bookingId: ids[name], ...input.params },
      }),
  };
}

/** Returns a `test` whose database has the rows of `fixture`. */
export const createUpgradeTest = (fixture) =>
  baseTest.extend({
    templateName: [
      async ({}, use) => {
        await using resources = new AsyncDisposableStack();
        const databaseUrl = resources.adopt(await createTemporaryDatabase(), dropDatabase);
        await loadReleasedDatabase(databaseUrl, fixture);
        await use(getDatabaseName(databaseUrl));
      },
      { scope: 'file' },
    ],
    databaseUrl: async ({ templateName }, use) => {
      const databaseUrl = await createTemporaryDatabase(templateName);
      await use(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    fakes: ({}, use) => {
      const fakes = createFakes();
      fakes.clock.setTime(fixture.now);
      return use(fakes);
    },
    runUpgrade: async ({ databaseUrl, fakes }, use) => {
      await using resources = new AsyncDisposableStack();
      await use(async (environment?) =>
        resources.adopt(
          await startUpgradedServer(fixture, databaseUrl, fakes, environment),
          ({ server }) => server.stopServer(),
        ),
      );
    },
  });

export const test = createUpgradeTest(releasedFixture);
