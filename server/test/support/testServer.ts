import { mkdtemp, rm } from 'node:fs/promises';
import { flushCompileCache } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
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
import { deleteAllRows } from './databaseReset.ts';
import { createRecordingNotifier } from './recordingNotifier.ts';
import { restoreAdmission } from './rowLock.ts';
import { START_TIME } from './slots.ts';
import { createTestDatabase } from './testDatabase.ts';
import { waitForJobs } from './waitForJobs.ts';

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
  // Node would write the cache only at a normal exit, too late for the processes that tests fork.
  flushCompileCache();
  return { ...server, origin: config.publicUrl };
}

/** Returns what a reset replaces. Each code channel delegates to `codeSender` until it gets an adapter. */
function createReplaceableDependencies() {
  const fakes = createFakes();
  return {
    ...fakes,
    smsCodeSender: Object.create(fakes.codeSender),
    telegramCodeSender: Object.create(fakes.codeSender),
    logDestination: { write: (line) => process.env.LOG_LEVEL && process.stdout.write(line) },
  };
}

/** The server keeps its references, so a dependency is replaced in place. */
function replaceMembers(target, source) {
  for (const key of Object.keys(target)) delete target[key];
  Object.assign(target, source);
}

/** Starts the real server with fake providers, on its own database and photo directory. */
export async function startTestServer({ environment = {}, templateName, ...overrides } = {}) {
  const databaseUrl = await createTestDatabase(templateName);
  const photoDirectory = await mkdtemp(join(tmpdir(), 'padel-photos-'));
  const config = readDevConfig({
    DATABASE_URL: databaseUrl,
    PHOTO_DIRECTORY: photoDirectory,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    ...environment,
  });
  const dependencies = { ...createReplaceableDependencies(), config, ...overrides };
  dependencies.logger ??= createLogger(config, dependencies.logDestination);
  const server = await listenOnLoopback(dependencies);
  return {
    ...server,
    dependencies,
    drainJobs: () => waitForJobs(server),
    /** Restores the state after startup: no rows, the initial time, and fresh fakes or `replacements`. */
    resetState: async (replacements?) => {
      restoreAdmission(server.context);
      await waitForJobs(server);
      await server.context.flushHealth();
      await deleteAllRows(server.context.db);
      for (const [name, fake] of Object.entries(createReplaceableDependencies())) {
        if (!(name in overrides)) replaceMembers(dependencies[name], replacements?.[name] ?? fake);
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
