import type { Config } from '../src/config.ts';
import { createServer } from '../src/createServer.ts';
import { createLogger } from '../src/logger.ts';
import { createAdjustableClock } from './adjustableClock.ts';
import { prepareDemoDatabase } from './demoDatabase.ts';
import { registerDevRoutes } from './devRoutes.ts';
import { createFakeCodeSender } from './fakeCodeSender.ts';
import { createFakeMailer } from './fakeMailer.ts';
import { createFakePaymentProvider } from './fakePaymentProvider.ts';
import { createFakeTelegramBot } from './fakeTelegramBot.ts';
import { seedDemoData } from './seed/index.ts';

/** Returns a server with fake providers and the `/dev` routes, on a seeded demo database. */
export async function createDemoServer(config: Config, options: { shouldReset: boolean }) {
  await prepareDemoDatabase(config.databaseUrl, options);
  const fakes = {
    clock: createAdjustableClock(),
    codeSender: createFakeCodeSender(console.log),
    mailer: createFakeMailer(console.log),
    paymentProvider: createFakePaymentProvider(),
    telegramNotifier: createFakeTelegramBot(),
  };
  const server = await createServer({
    ...fakes,
    smsCodeSender: fakes.codeSender,
    telegramCodeSender: fakes.codeSender,
    config,
    logger: createLogger(config),
  });
  const hasUsers = await server.context.db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!hasUsers) await seedDemoData(server.context);
  await registerDevRoutes(server, fakes);
  return server;
}
