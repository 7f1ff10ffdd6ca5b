import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { createAdjustableClock } from '../../dev/adjustableClock.ts';
import { dropDatabase } from '../../dev/databases.ts';
import { registerDevRoutes } from '../../dev/devRoutes.ts';
import { readDevConfig } from '../../dev/environment.ts';
import { createFakeCodeSender } from '../../dev/fakeCodeSender.ts';
import { createFakeMailer } from '../../dev/fakeMailer.ts';
import { createFakePaymentProvider } from '../../dev/fakePaymentProvider.ts';
import { createFakeTelegramBot } from '../../dev/fakeTelegramBot.ts';
import { createServer } from '../../src/createServer.ts';
import { createLogger } from '../../src/logger.ts';
import { createRecordingNotifier } from './recordingNotifier.ts';
import { START_TIME } from './slots.ts';
import { createTestDatabase } from './testDatabase.ts';

const MAX_DELETED_TABLE_BYTES = 128 * 1024;

export function createFakes() {
  return {
    clock: createAdjustableClock(() => Date.parse(START_TIME)),
    codeSender: createFakeCodeSender(),
    mailer: createFakeMailer(),
    paymentProvider: createFakePaymentProvider(),
    pushNotifier: createRecordingNotifier(),
    telegramNotifier: { ...createFakeTelegramBot(), ...createRecordingNotifier() },
  };
}

/** Starts a server on a free loopback port, which becomes its `publicUrl`. */
export async function listenOnLoopback(dependencies) {
  const config = { ...dependencies.config };
  const server = await createServer({
    logger: createLogger(config),
    smsCodeSender: dependencies.codeSender,
    telegramCodeSender: dependencies.codeSender,
    ...dependencies,
    config,
  });
  await registerDevRoutes(server, dependencies);
  config.publicUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  return { ...server, origin: config.publicUrl };
}

async function deleteAllRows(db) {
  const { rows } = await sql`
    select tablename, pg_relation_size(format('public.%I', tablename)) as size_bytes from pg_tables
    where schemaname = 'public' and tablename not in ('cities', 'phone_hash_key')
      and tablename not like 'kysely%'`.execute(db);
  // Each deleted row scans the tables that refer to it, so the time grows with the square of the size.
  if (rows.some(({ sizeBytes }) => sizeBytes > MAX_DELETED_TABLE_BYTES))
    await sql.raw(`truncate ${rows.map(({ tablename }) => tablename).join(', ')}`).execute(db);
  // These refuse a `delete`.
  const lines = await sql`select from charges union all select from credit_entries
    union all select from shifts limit 1`.execute(db);
  if (lines.rows.length > 0)
    await sql`truncate charges, ledger_entries, credit_entries, order_events, shifts`.execute(db);
  // One statement, so that foreign keys are checked after every table is empty.
  const deletions = rows.map(
    ({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`,
  );
  await sql
    .raw(`with ${deletions.join(', ')} update cities set is_active = (sort_index = 0)`)
    .execute(db);
}

/** Starts the real server with fake providers, on its own database and photo directory. */
export async function startTestServer({ environment = {}, templateName, ...overrides } = {}) {
  const databaseUrl = await createTestDatabase(templateName);
  const photoDirectory = await mkdtemp(join(tmpdir(), 'padel-photos-'));
  const config = readDevConfig({
    DATABASE_URL: databaseUrl,
    PHOTO_DIRECTORY: photoDirectory,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environment,
  });
  const dependencies = { ...createFakes(), config, ...overrides };
  const server = await listenOnLoopback(dependencies);
  return {
    ...server,
    dependencies,
    /** Restores the state after startup: no rows, fresh fakes and the initial time. */
    resetState: async () => {
      await server.drainJobs();
      await server.context.flushHealth();
      await deleteAllRows(server.context.db);
      for (const [name, fake] of Object.entries(createFakes())) {
        if (!(name in overrides)) Object.assign(dependencies[name], fake);
      }
    },
    stopServer: async () => {
      server.app.server.closeAllConnections();
      await server.stopServer();
      await dropDatabase(databaseUrl);
      await rm(photoDirectory, { recursive: true, force: true });
    },
  };
}
