import { Server as TcpServer } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Server } from './createServer.ts';
import { StartupError } from './StartupError.ts';

/** The connections that may wait to be accepted. Beyond Node's default of 511, a burst loses some. */
export const LISTEN_BACKLOG = 4096;

// All three count from the signal.
/** Must exceed the upstream `keepalive_timeout` in deploy/nginx.conf. */
const IDLE_CONNECTION_TIMEOUT_MS = 1000;
const WORK_TIMEOUT_MS = 3500;
const STOP_TIMEOUT_MS = 4500;

/** `variablePrefix` precedes `HOST` and `PORT` in the names of the address's variables. */
async function listenOnAddress(
  app: FastifyInstance,
  host: string,
  port: number,
  variablePrefix = '',
) {
  await app
    .listen({ host, port, backlog: LISTEN_BACKLOG })
    .catch((error: NodeJS.ErrnoException) => {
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

/** Refuses new connections, and answers the requests on open ones until `WORK_TIMEOUT_MS`. */
async function drainConnections(app: FastifyInstance): Promise<void> {
  const workTimer = setTimeout(() => {
    app.log.warn({ timeoutMs: WORK_TIMEOUT_MS }, 'closing the remaining connections');
    app.server.closeAllConnections();
  }, WORK_TIMEOUT_MS);
  await new Promise((resolve) => {
    // `http.Server.close` also closes idle connections, which resets a request in transit on one.
    TcpServer.prototype.close.call(app.server, resolve);
    setTimeout(resolve, IDLE_CONNECTION_TIMEOUT_MS);
  });
  await app.close();
  clearTimeout(workTimer);
}

/**
 * On SIGINT or SIGTERM, exits within `STOP_TIMEOUT_MS`. A job that outlasts `WORK_TIMEOUT_MS` is
 * recorded as failed, so that another process repeats it without waiting for its expiry.
 */
export function stopOnSignal({ app, stopWorkers, stopServer, context: { logger } }: Server): void {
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
    // The job queue stays open, because the remaining requests enqueue jobs.
    await Promise.all([
      drainConnections(app),
      stopWorkers({ timeout: WORK_TIMEOUT_MS, close: false }),
    ]);
    await stopServer();
    logger.info('stopped');
    process.exit(0);
  }
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
