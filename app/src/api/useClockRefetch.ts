import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { useEffect } from 'react';
import { SKEW_TOLERANCE_MS, toServerTime } from '../state/serverTime';
import { refetchThrottled } from './liveQueries';

/** Also spreads the refetches of all devices over this time. */
const CHECK_INTERVAL_MS = 30_000;

function getGridStepIndex(deviceTimeMs: number): number {
  const earliestServerTimeMs = toServerTime(deviceTimeMs) - SKEW_TOLERANCE_MS;
  return Math.floor(earliestServerTimeMs / (GRID_STEP_MINUTES * MINUTE_MS));
}

/**
 * Refetches the mounted queries after each half hour of the server's clock. Dates change, slots start
 * and bookings end at those times, with no write that a channel could report.
 */
export function useClockRefetch(): void {
  useEffect(() => {
    let previousTimeMs = Date.now();
    const timer = setInterval(() => {
      const timeMs = Date.now();
      if (getGridStepIndex(timeMs) !== getGridStepIndex(previousTimeMs)) refetchThrottled();
      previousTimeMs = timeMs;
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
