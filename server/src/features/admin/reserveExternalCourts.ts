import type { CourtConflict } from '@padel/core/contract/admin.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { AdminTransaction } from '../adminLog/runAdminTransaction.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { assignCoachingCourts } from '../lessons/assignCoachingCourts.ts';
import { lockCourts } from '../reservations/lockCourts.ts';
import { IS_ACTIVE } from '../tournaments/listTournaments.ts';

/**
 * Prepares an external club for selling its courts, by reserving one for each upcoming lesson and class.
 * Throws `courts_not_reservable` with those that do not fit and with the upcoming tournaments,
 * whose organisers have not agreed to an order for their courts.
 */
export async function reserveExternalCourts(
  transaction: AdminTransaction,
  club: Club,
): Promise<void> {
  const { db, now, adminId } = transaction;
  const courtIds = club.courts.map(({ id }) => id);
  if (courtIds.length === 0) return;
  await lockCourts(transaction, courtIds);
  const coachingConflicts = await assignCoachingCourts(transaction, club, adminId);
  const tournaments = await db
    .selectFrom('tournaments')
    .innerJoin('users', 'users.id', 'organiserId')
    .select(['displayName as name', 'startsAt'])
    .where('clubId', '=', club.id)
    .where(IS_ACTIVE)
    .where('endsAt', '>', now)
    .orderBy('startsAt')
    .execute();
  const conflicts = [
    ...coachingConflicts,
    ...tournaments.map((tournament) => ({ ...tournament, kind: 'tournament' as const })),
  ].map((conflict): CourtConflict => ({
    ...conflict,
    startsAt: formatTimestamp(conflict.startsAt, club.timeZone),
  }));
  if (conflicts.length > 0) throw new ApiError('courts_not_reservable', { conflicts });
}
