import { sql } from 'kysely';
import { createScenario } from './scenario.ts';
import { startTestServer } from './testServer.ts';

/**
 * Statistics that are gathered right after a reset describe tables with no rows at any size. The
 * planner then picks arbitrary indexes, and a large import takes quadratic time.
 */
async function disableAutovacuum(db) {
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
    db,
  );
  for (const { tablename } of rows)
    await sql.raw(`alter table ${tablename} set (autovacuum_enabled = false)`).execute(db);
}

/** Returns fixtures for Vitest or Playwright. A worker has one server, and each test starts with no rows. */
export function buildServerFixtures(serverOptions?) {
  return {
    workerServer: [
      async ({}, use) => {
        const server = await startTestServer(serverOptions);
        await disableAutovacuum(server.context.db);
        await use(server);
        await server.stopServer();
      },
      { scope: 'worker' },
    ],
    server: async ({ workerServer }, use) => {
      await workerServer.resetState();
      await use(workerServer);
    },
    scenario: async ({ server }, use) => {
      const scenario = createScenario(server);
      await use(scenario);
      await scenario.stopServerProcesses();
    },
    clock: ({ server }, use) => use(server.dependencies.clock),
  };
}
