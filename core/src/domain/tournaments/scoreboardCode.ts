import { addMinutes, MINUTES_PER_DAY } from '../dates.ts';

const CODE_LIFETIME_DAYS = 7;

/** A code is short enough to guess, so only those of recent tournaments work. */
export function isScoreboardCodeValid({ endsAt }: { endsAt: Date | string }, now: Date): boolean {
  return now < addMinutes(new Date(endsAt), CODE_LIFETIME_DAYS * MINUTES_PER_DAY);
}
