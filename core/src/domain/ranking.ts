import { MINUTES_PER_DAY } from './dates.ts';

/** A city rank needs this many confirmed competitive matches within the ranking period. */
export const RANKING_MIN_MATCH_COUNT = 5;
export const RANKING_PERIOD_DAYS = 180;
export const RANKING_PERIOD_MINUTES = RANKING_PERIOD_DAYS * MINUTES_PER_DAY;
