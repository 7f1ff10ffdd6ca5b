import type { RouteQueryInput } from '@padel/core/contract/types.ts';
import { useTranslation } from 'react-i18next';
import { translateRefusal } from '../../../api/RequestError';
import { useApiQuery } from '../../../api/useApiQuery';

type QuoteRequest = RouteQueryInput<'GET /me/coach/schedule-quote'>;

const CONFLICT_KEYS = {
  busy: 'errors.coach_busy',
  taken: 'errors.no_court_for_lesson',
  closed: 'errors.slot_not_offered',
} as const;

/** Resolves a coach's wall time on the server, and follows each week's court price and conflict live. */
export function useScheduleQuote({
  kind,
  clubId,
  sport,
  date,
  startMinute,
  durationMinutes,
  weekCount = 1,
}: QuoteRequest) {
  const { t } = useTranslation();
  const { data, error } = useApiQuery('GET /me/coach/schedule-quote', {
    query: { kind, clubId, sport, date, startMinute, durationMinutes, weekCount },
  });
  const occurrences = data?.occurrences ?? [];
  const [firstWeek] = occurrences;
  const freeWeeks = occurrences.filter(({ conflict }) => !conflict);
  const blockingConflict = freeWeeks.length === 0 && firstWeek?.conflict;
  return {
    occurrences,
    freeWeekCount: data ? freeWeeks.length : weekCount,
    courtPriceTetri: freeWeeks.reduce((totalTetri, week) => totalTetri + (week.priceTetri ?? 0), 0),
    /** Set if cancelling a class this close to its start costs the court's whole price. */
    lateFeeHours: data?.chargesLateCancellations ? data.freeCancellationHours : undefined,
    /** The fields of the write that schedule the free weeks. */
    schedule: firstWeek && {
      startsAt: firstWeek.startsAt,
      weekCount,
      skippedDates: occurrences.flatMap((week) => (week.conflict ? week.date : [])),
    },
    disabledReason: blockingConflict
      ? t(CONFLICT_KEYS[blockingConflict])
      : translateRefusal(data?.refusal),
    isLoading: !data && !error,
    error,
  };
}
