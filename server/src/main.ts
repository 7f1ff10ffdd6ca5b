import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { configureTelegramBot } from './adapters/configureTelegramBot.ts';
import { createProviders } from './adapters/createProviders.ts';
import { systemClock } from './adapters/systemClock.ts';
import { readConfig } from './config.ts';
import { createServer } from './createServer.ts';
import { hasDemoMarker } from './database/demoMarker.ts';
import { startListening, stopOnSignal } from './lifecycle.ts';
import { createLogger } from './logger.ts';
import { runEntryPoint, StartupError } from './StartupError.ts';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

await runEntryPoint(async () => {
  const config = readConfig(process.env);
  const { webDirectory } = config;
  const { protocol, hostname } = new URL(config.publicUrl);
  if (protocol !== 'https:' && !LOOPBACK_HOSTNAMES.includes(hostname))
    throw new StartupError('PUBLIC_URL must use https, unless its host is a loopback address.');
  const logger = createLogger(config);
  const dependencies = { config, logger, clock: systemClock, webDirectory };
  const providers = createProviders(process.env, dependencies);
  if (await hasDemoMarker(config.databaseUrl)) {
    throw new StartupError(
      'DATABASE_URL names a demo database. Create a separate database for production.',
    );
  }
  if (!existsSync(join(webDirectory, 'index.html')))
    throw new StartupError(`The web app is missing from ${webDirectory}. Run "npm run build".`);

  const server = await createServer({ ...dependencies, ...providers });
  stopOnSignal(server);
  await server.schedulePeriodicJobs();
  server.startMonitor();
  await startListening(server);
  const disabledProviders = Object.entries(providers).flatMap(([name, provider]) =>
    provider ? [] : name,
  );
  logger.info({ disabledProviders }, 'started');
  if (!config.operator.email)
    logger.warn('OPERATOR_EMAIL is not set, so the terms and the privacy policy name no contact');
  await configureTelegramBot(config, logger);
});
