import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import type { Transaction } from '../../context.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { notifyAboutSubject } from '../clubs/notifyAboutSubject.ts';
import { listStaffIds } from '../clubs/staff.ts';

/** Tells the club's staff of a class or a weekly series, whose courts are unpaid and can be beyond the booking horizon. */
export async function announceCoachCourts(
  transaction: Transaction,
  club: Club,
  coachId: string,
  weeks: readonly { startsAt: Date; courtId: string | null }[],
): Promise<void> {
  if (!weeks[0]?.courtId) return;
  const { startsAt } = weeks[0];
  const path = `/clubs/${club.id}/console?section=calendar&date=${getBusinessDate(club, startsAt)}`;
  await notifyAboutSubject(
    transaction,
    await listStaffIds(transaction.db, club.id),
    { clubId: club.id, startsAt, path },
    {
      type: 'clubs.courtReservedByCoach',
      actorId: coachId,
      subject: `coach-courts:${club.id}:${startsAt.toISOString()}`,
      params: { weekCount: weeks.length },
    },
  );
}
