import { type Logger, pino } from 'pino';
import type { Config } from './config.ts';

/** Other properties of an error can quote row values or a request, which may be personal data. */
function serializeError({ code, stack }: NodeJS.ErrnoException) {
  return { code, stack };
}

/** Returns a logger that writes one JSON object per line to standard output. */
export function createLogger({ logLevel }: Config): Logger {
  return pino({ level: logLevel, serializers: { err: serializeError } });
}
