import {
  findScheduleRefusal,
  findSeatRefusal,
  type ScheduledMatch,
} from '@padel/core/domain/commitments.ts';
import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../../context.ts';
import { countMatchingRows, isAnyOf } from '../../../database/expressions.ts';
import type { Database } from '../../../database/schema.ts';
import { assertNoRefusal } from '../../../http/ApiError.ts';
import { getClub } from '../../clubs/clubSnapshots.ts';
import { lockPlayerSchedules } from '../../commitments/lockPlayerSchedules.ts';
import { isCreatedInLastDay } from '../../users/dailyLimits.ts';
import { listParticipantIds, type LockedMatch } from '../matchState.ts';

/** Returns the seats of `userIds` in the matches that are not cancelled, and can overlap or share a date with one from `earliestStart` on. */
export async function listSeats(db: Database, userIds: readonly string[], earliestStart: Date) {
  const seats = await db
    .selectFrom('matchSeats')
    .innerJoin('matches', 'matches.id', 'matchId')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['userId', 'matchId', 'matchType', 'matches.status', 'cancellationReason'])
    .select(['matches.startsAt', 'matches.endsAt', 'bookingId', 'timeZone'])
    .where(isAnyOf('userId', userIds))
    .where('matchSeats.startsAt', '>', addMinutes(earliestStart, -2 * MINUTES_PER_DAY))
    .where('matchStatus', '<>', 'cancelled')
    .execute();
  return seats.map((seat) => ({ ...seat, ...formatTimeSpan(seat, seat.timeZone) }));
}

/**
 * Locks the match schedules of `userIds`, and returns their seats outside `match`. A seat gets a
 * time only under this lock, because writers in two matches can deadlock on the exclusion
 * constraint alone.
 */
async function lockSchedules(
  transaction: Transaction,
  userIds: readonly string[],
  match: LockedMatch,
) {
  const { db, now } = transaction;
  await lockPlayerSchedules(transaction, userIds);
  const seats = await listSeats(db, userIds, match.startsAt < now ? match.startsAt : now);
  return seats.filter(({ matchId }) => matchId !== match.id);
}

async function toScheduledMatch(db: Database, match: LockedMatch): Promise<ScheduledMatch> {
  return { ...match, ...formatTimeSpan(match, (await getClub(db, match.clubId)).timeZone) };
}

/** Locks the schedule of `userId`, and throws unless it admits a seat in `match`. */
export async function assertCanTakeSeat(
  transaction: Transaction,
  match: LockedMatch,
  userId: string,
): Promise<void> {
  const { db, now } = transaction;
  const seats = await lockSchedules(transaction, [userId], match);
  if (seats.length > 0)
    assertNoRefusal(findSeatRefusal(seats, await toScheduledMatch(db, match), now));
}

/** Locks the schedules of the players of `movedMatch`, and returns the seats that cannot follow it. */
export async function lockConflictingSeats(transaction: Transaction, movedMatch: LockedMatch) {
  const otherSeats = await lockSchedules(transaction, listParticipantIds(movedMatch), movedMatch);
  const scheduledMatch = await toScheduledMatch(transaction.db, movedMatch);
  return movedMatch.seats.filter((seat) => {
    const playerSeats = otherSeats.filter(({ userId }) => userId === seat.userId);
    return findScheduleRefusal(playerSeats, scheduledMatch);
  });
}

export function countOrganisedMatches(db: Database, userId: string, now: Date) {
  return db
    .selectFrom('matches')
    .select([
      countMatchingRows(sql`starts_at > ${now} and status <> 'cancelled'`).as('upcomingCount'),
      countMatchingRows(isCreatedInLastDay(now)).as('dailyCount'),
    ])
    .where('organiserId', '=', userId)
    .executeTakeFirstOrThrow();
}
