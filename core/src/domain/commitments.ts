import { getWallDate } from './dates.ts';
import type { MatchType } from './matches.ts';
import { findOverlapRefusal, type ScheduledTime } from './overlaps.ts';
import { findCountRefusal, findDailyRefusal, type Refusal } from './refusals.ts';

/** The instants have the club's offset. */
export type ScheduledMatch = Readonly<{ startsAt: string; endsAt: string; matchType: MatchType }>;

/** `seats` are the player's other matches that are not cancelled, scored ones included. */
export function findScheduleRefusal(
  seats: readonly ScheduledMatch[],
  match: ScheduledMatch,
): Refusal | null {
  const overlapRefusal = findOverlapRefusal('match', seats, match);
  if (overlapRefusal) return overlapRefusal;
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

/** `entries` are the player's in the other tournaments that have not ended, waitlists included. */
export function findEntryRefusal(
  entries: readonly ScheduledTime[],
  tournament: ScheduledTime,
): Refusal | null {
  return (
    findOverlapRefusal('tournament', entries, tournament) ??
    findCountRefusal(entries.length, 'tournamentEntries', 'entry_limit_reached')
  );
}
