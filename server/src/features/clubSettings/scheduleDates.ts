import { MAX_SCHEDULE_DAYS } from '@padel/core/domain/clubSetup.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import { createValidationError } from '../../http/ApiError.ts';

/** `firstDateField` is the request's name for `firstDate`. */
export function assertSchedulablePeriod(
  firstDateField: string,
  { firstDate, lastDate }: { firstDate: string; lastDate: string | null },
  businessDate: string,
): void {
  const maxDate = addDays(businessDate, MAX_SCHEDULE_DAYS);
  if (firstDate < businessDate || firstDate > maxDate)
    throw createValidationError(firstDateField, `must be between ${businessDate} and ${maxDate}`);
  if (lastDate && (lastDate < firstDate || lastDate > maxDate))
    throw createValidationError('lastDate', `must be between ${firstDate} and ${maxDate}`);
}
