import type { FastifyInstance } from 'fastify';
import type { Server } from './createServer.ts';
import { StartupError } from './StartupError.ts';

const STOP_TIMEOUT_MS = 45_000;

/** `variablePrefix` precedes `HOST` and `PORT` in the names of the address's variables. */
async function listenOnAddress(
  app: FastifyInstance,
  host: string,
  port: number,
  variablePrefix = '',
) {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (!error.syscall) throw error;
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} on ${host} is in use. Stop the other process, or set ${variablePrefix}PORT.`
        : `Cannot listen on ${host}:${port} (${error.code}). Check ${variablePrefix}HOST and ${variablePrefix}PORT.`,
    );
  });
}

export async function startListening({ app, metricsApp, context: { config } }: Server) {
  if (metricsApp && config.metricsPort)
    await listenOnAddress(metricsApp, config.metricsHost, config.metricsPort, 'METRICS_');
  await listenOnAddress(app, config.host, config.port);
}

/** On SIGINT or SIGTERM, finishes the requests and jobs in progress, then exits. */
export function stopOnSignal({ stopServer, context: { logger } }: Server): void {
  let isStopping = false;
  async function handleSignal(signal: NodeJS.Signals) {
    // Ctrl+C under npm delivers the signal twice.
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'stopping');
    setTimeout(() => {
      logger.error({ timeoutMs: STOP_TIMEOUT_MS }, 'stopping timed out');
      process.exit(1);
    }, STOP_TIMEOUT_MS);
    await stopServer();
    logger.info('stopped');
    process.exit(0);
  }
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
