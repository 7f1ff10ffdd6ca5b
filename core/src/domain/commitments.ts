import { getWallDate } from './dates.ts';
import type { MatchType } from './matches.ts';
import { findCountRefusal, findDailyRefusal, type Refusal } from './refusals.ts';

/** The instants have the club's offset. */
export type ScheduledMatch = Readonly<{ startsAt: string; endsAt: string; matchType: MatchType }>;

/** `seats` are the player's other matches that are not cancelled, scored ones included. */
export function findScheduleRefusal(
  seats: readonly ScheduledMatch[],
  match: ScheduledMatch,
): Refusal | null {
  const hasOverlap = seats.some(
    ({ startsAt, endsAt }) =>
      Date.parse(startsAt) < Date.parse(match.endsAt) &&
      Date.parse(match.startsAt) < Date.parse(endsAt),
  );
  if (hasOverlap) return { code: 'match_overlap', details: {} };
  if (match.matchType !== 'competitive') return null;
  const sameDateSeats = seats.filter(
    ({ matchType, startsAt }) =>
      matchType === 'competitive' && getWallDate(startsAt) === getWallDate(match.startsAt),
  );
  return findCountRefusal(
    sameDateSeats.length,
    'competitiveMatchesPerDate',
    'competitive_limit_reached',
  );
}

/** Decides whether a player with `seats` may take one in `match`. */
export function findSeatRefusal(
  seats: readonly ScheduledMatch[],
  match: ScheduledMatch,
  now: Date,
): Refusal | null {
  const upcomingSeats = seats.filter(({ startsAt }) => new Date(startsAt) > now);
  return (
    findScheduleRefusal(seats, match) ??
    findCountRefusal(upcomingSeats.length, 'seats', 'seat_limit_reached')
  );
}

export function findMatchCreationRefusal(
  organisedMatches: Readonly<{ upcomingCount: number; dailyCount: number }>,
): Refusal | null {
  return (
    findCountRefusal(organisedMatches.upcomingCount, 'organisedMatches', 'match_limit_reached') ??
    findDailyRefusal(organisedMatches.dailyCount, 'matchesPerDay')
  );
}

export function findEntryRefusal(entryCount: number): Refusal | null {
  return findCountRefusal(entryCount, 'tournamentEntries', 'entry_limit_reached');
}
