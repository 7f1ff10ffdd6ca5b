import { resolve } from 'node:path';
import { pino } from 'pino';
import { createProviders } from './adapters/createProviders.ts';
import { systemClock } from './adapters/systemClock.ts';
import { PROJECT_DIRECTORY, readConfig } from './config.ts';
import { createServer } from './createServer.ts';
import { hasDemoMarker } from './database/demoMarker.ts';
import { runEntryPoint, StartupError } from './StartupError.ts';

await runEntryPoint(async () => {
  const config = readConfig(process.env);
  const providers = createProviders();
  if (await hasDemoMarker(config.databaseUrl)) {
    throw new StartupError(
      'DATABASE_URL names a demo database. Create a separate database for production.',
    );
  }
  const server = await createServer({
    ...providers,
    config,
    clock: systemClock,
    logger: pino({ level: config.logLevel }),
    webDirectory: resolve(PROJECT_DIRECTORY, 'app/dist'),
  });
  await server.schedulePeriodicJobs();
  await server.app.listen({ host: config.host, port: config.port });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stopServer());
});
