import type { Period } from '@padel/core/contract/primitives.ts';
import {
  countDaysBetween,
  fromEpochMinute,
  listDates,
  type TimeSpan,
} from '@padel/core/domain/dates.ts';
import { getBusinessDayInterval, type Schedule } from '@padel/core/domain/schedule.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { createValidationError } from '../../http/ApiError.ts';

/** Throws unless `period` has between 1 and `LIMITS.reportDays` dates. */
export function assertValidPeriod({ firstDate, lastDate }: Period): void {
  const dayOffset = countDaysBetween(firstDate, lastDate);
  if (dayOffset < 0 || dayOffset >= LIMITS.reportDays)
    throw createValidationError(
      'lastDate',
      `must be 0 to ${LIMITS.reportDays - 1} days after firstDate`,
    );
}

export function listPeriodDates(period: Period): string[] {
  assertValidPeriod(period);
  return listDates(period.firstDate, period.lastDate);
}

export function resolvePeriod(schedule: Schedule, { firstDate, lastDate }: Period): TimeSpan {
  return {
    startsAt: fromEpochMinute(getBusinessDayInterval(schedule, firstDate).start),
    endsAt: fromEpochMinute(getBusinessDayInterval(schedule, lastDate).end),
  };
}
