import { MAX_SCHEDULE_DAYS } from '@padel/core/domain/clubSetup.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import { createValidationError } from '../../http/ApiError.ts';

export function assertSchedulableDate(field: string, date: string, businessDate: string): void {
  const lastDate = addDays(businessDate, MAX_SCHEDULE_DAYS);
  if (date < businessDate || date > lastDate)
    throw createValidationError(field, `must be between ${businessDate} and ${lastDate}`);
}
