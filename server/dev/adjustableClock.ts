import { MINUTE_MS } from '@padel/core/domain/dates.ts';

/** Returns a `Clock` that can be moved. With a constant `getBaseMs` it advances only when moved. */
export function createAdjustableClock(getBaseMs: () => number = Date.now) {
  let offsetMs = 0;
  return {
    getTime: () => new Date(getBaseMs() + offsetMs),
    setTime: (time: Date | string) => {
      offsetMs = new Date(time).getTime() - getBaseMs();
    },
    advanceMinutes: (minuteCount: number) => {
      offsetMs += minuteCount * MINUTE_MS;
    },
  };
}

export type AdjustableClock = ReturnType<typeof createAdjustableClock>;
