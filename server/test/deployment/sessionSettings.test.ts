import { sql } from 'kysely';
import { PgBoss } from 'pg-boss';
import { expect, onTestFinished, test } from 'vitest';
import { buildClientOptions, SessionClient } from '../../src/database/connection.ts';
import { startProxiedServer } from '../support/databaseProxy.ts';

const SETTINGS_SQL = "select name, setting from pg_settings where source = 'session'";

async function startServer() {
  const server = await startProxiedServer({ environment: { DATABASE_TIMEOUT_MS: '17000' } });
  onTestFinished(server.stopServer);
  return server;
}

test('sends only startup parameters that PgBouncer accepts', async () => {
  const { proxy, runPeriodicJobs, origin } = await startServer();

  await runPeriodicJobs();
  expect((await fetch(`${origin}/api/v1/health`)).status).toBe(200);

  expect(proxy.startupParameterNames).toEqual(
    new Set(['user', 'database', 'application_name', 'client_encoding']),
  );
});

test("applies the session's settings to a pool, the job queue and a single client", async () => {
  const { db, config } = (await startServer()).context;
  const options = buildClientOptions(config);
  const boss = await new PgBoss({ ...options, schedule: false, supervise: false }).start();
  onTestFinished(() => boss.stop());
  const client = await new SessionClient(options).connect();
  onTestFinished(() => client.end());

  const results = [
    await sql.raw(SETTINGS_SQL).execute(db),
    await boss.getDb().executeSql(SETTINGS_SQL),
    await client.query(SETTINGS_SQL),
  ];

  const settings = {
    statement_timeout: '17000',
    idle_in_transaction_session_timeout: '17000',
    jit: 'off',
    random_page_cost: '1.1',
    TimeZone: 'UTC',
  };
  expect(
    results.map(({ rows }) => Object.fromEntries(rows.map(({ name, setting }) => [name, setting]))),
  ).toEqual([{ ...settings, plan_cache_mode: 'force_generic_plan' }, settings, settings]);
});
