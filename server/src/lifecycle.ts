import type { Server } from './createServer.ts';
import { StartupError } from './StartupError.ts';

const STOP_TIMEOUT_MS = 45_000;

export async function startListening({ app, context: { config } }: Server): Promise<void> {
  const { host, port } = config;
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (!error.syscall) throw error;
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} on ${host} is in use. Stop the other process, or set PORT.`
        : `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`,
    );
  });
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
