import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import type { Context } from '../context.ts';
import { ApiError } from './ApiError.ts';

/** Counts each account's writes in the current minute. The counts are this process's own. */
export function createWriteLimiter({ config }: Context) {
  const limit = config.writesPerAccountPerMinute;
  const writeCountByUserId = new Map<string, number>();
  let windowEndMs = 0;

  return {
    /** Throws if the account has reached its limit. */
    countWrite: (userId: string) => {
      // Elapsed time, because the load on the server does not depend on `Clock`.
      const nowMs = performance.now();
      if (nowMs >= windowEndMs) {
        writeCountByUserId.clear();
        windowEndMs = nowMs + MINUTE_MS;
      }

      const writeCount = writeCountByUserId.get(userId) ?? 0;
      if (writeCount >= limit) {
        const retryAfterSeconds = Math.ceil((windowEndMs - nowMs) / 1000);
        throw new ApiError('write_limit_reached', { limit, retryAfterSeconds });
      }
      writeCountByUserId.set(userId, writeCount + 1);
    },
  };
}

export type WriteLimiter = ReturnType<typeof createWriteLimiter>;
