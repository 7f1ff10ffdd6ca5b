import { type DestinationStream, type Logger, pino } from 'pino';
import type { Config } from './config.ts';

const MAX_STACK_LENGTH = 1500;

/**
 * Other properties of an error can quote row values or a request, which may be personal data, or
 * hold a whole pg client.
 */
function serializeError({ code, stack, message }: NodeJS.ErrnoException) {
  return { code, stack: (stack ?? message)?.slice(0, MAX_STACK_LENGTH) };
}

/** Returns a logger that writes one JSON object per line, by default to standard output. */
export function createLogger(
  { logLevel }: Pick<Config, 'logLevel'>,
  destination?: DestinationStream,
): Logger {
  return pino({ level: logLevel, serializers: { err: serializeError } }, destination);
}
