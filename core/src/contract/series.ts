// The fields that every weekly series shares.
import { type } from 'arktype';
import { MAX_SERIES_WEEKS, MAX_UPCOMING_SERIES_WEEKS } from '../domain/weeklySeries.ts';
import { LocalDate } from './primitives.ts';

export const WeekCount = type('number.integer >= 1').atMost(MAX_SERIES_WEEKS);

/** The dates of the occurrences to leave out. Any other conflict refuses the whole request. */
export const SkippedDates = LocalDate.array().atMostLength(MAX_UPCOMING_SERIES_WEEKS);

/** `following` is the addressed week and the later ones of its series, except those that have started. */
export const SeriesScope = type("'single' | 'following'");
export type SeriesScope = typeof SeriesScope.infer;

export const Occurrence = type({
  /** The business date. */
  date: 'string',
  startsAt: 'string',
  endsAt: 'string',
  /** Null if the time is closed or has no list price. */
  priceTetri: 'number | null',
  /** `closed` marks a week of a series that lacks the list price that other weeks have, and `busy` its coach. */
  conflict: "'taken' | 'closed' | 'busy' | null",
});
export type Occurrence = typeof Occurrence.infer;
