import type { ErrorCode } from '@padel/core/contract/types.ts';
import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import type { Context } from '../context.ts';
import { ApiError } from './ApiError.ts';

/**
 * Returns a function that counts a caller's requests in the current minute, and throws `errorCode`
 * past `limit`. The counts are this process's own.
 */
export function createRequestCounter(limit: number, errorCode: ErrorCode) {
  const requestCountByCaller = new Map<string, number>();
  let windowEndMs = 0;

  return (callerKey: string) => {
    // Elapsed time, because the load on the server does not depend on `Clock`.
    const nowMs = performance.now();
    if (nowMs >= windowEndMs) {
      requestCountByCaller.clear();
      windowEndMs = nowMs + MINUTE_MS;
    }

    const requestCount = requestCountByCaller.get(callerKey) ?? 0;
    if (requestCount >= limit) {
      const retryAfterSeconds = Math.ceil((windowEndMs - nowMs) / 1000);
      throw new ApiError(errorCode, { limit, retryAfterSeconds });
    }
    requestCountByCaller.set(callerKey, requestCount + 1);
  };
}

/** `countWrite` takes the account's id. */
export function createWriteLimiter({ config }: Context) {
  return {
    countWrite: createRequestCounter(config.writesPerAccountPerMinute, 'write_limit_reached'),
  };
}

export type WriteLimiter = ReturnType<typeof createWriteLimiter>;
