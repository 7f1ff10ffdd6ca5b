// A server with the real adapters. Its parent sets the clock and receives the log.
import { pino } from 'pino';
import { createAdjustableClock } from '../../dev/adjustableClock.ts';
import { readDevConfig } from '../../dev/environment.ts';
import { createProviders } from '../../src/adapters/createProviders.ts';
import { createServer } from '../../src/createServer.ts';
import { REQUEST_TIME_HEADER } from './requests.ts';
import { tagTransactions } from './requestTagging.ts';

Error.stackTraceLimit = 30;
process.once('disconnect', () => process.exit());

const { environment, now } = JSON.parse(process.argv[2]);
const config = readDevConfig(environment);
const clock = createAdjustableClock(() => Date.parse(now));
const logger = pino({ level: 'warn' }, { write: (logLine) => process.send({ logLine }) });
const providers = createProviders(environment, { config, clock });
const server = await createServer({ config, clock, logger, ...providers });
tagTransactions(server.app);
server.app.addHook('onRequest', (_request, reply, done) => {
  reply.header(REQUEST_TIME_HEADER, clock.getTime().toISOString());
  done();
});

let jobRun;
process.on('message', async ({ time, expectsReply }) => {
  clock.setTime(time);
  // A run in progress has begun at an earlier time.
  if (expectsReply) await jobRun;
  await (jobRun ??= server.runPeriodicJobs().finally(() => (jobRun = undefined)));
  if (expectsReply) process.send({ hasRunJobs: true });
});

config.publicUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
process.send({ origin: config.publicUrl });
