import type { CoachAccount, CoachClub } from '@padel/core/contract/coachViews.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { getUtcOffsetMinutes } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../../context.ts';
import {
  COACH_LANGUAGES,
  COACH_LESSON_TYPES,
  selectApplicants,
  selectUnbookableReason,
} from '../queries.ts';

async function listCoachClubs({ db, clock }: Context, coachId: string): Promise<CoachClub[]> {
  const now = clock.getTime();
  const clubs = await db
    .selectFrom('coachClubs')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['id', 'name', 'timeZone', 'bookingHorizonDays'])
    .select(['isAccepted', 'coachClubs.weeklyHours', 'hoursByDate'])
    .select(selectUnbookableReason(now).as('unbookableReason'))
    .where('coachId', '=', coachId)
    .orderBy('name')
    .execute();
  return clubs.map((club) => ({
    ...club,
    utcOffsetMinutes: getUtcOffsetMinutes(now, club.timeZone),
    overrides: Object.entries(club.hoursByDate)
      .map(([date, intervals]) => ({ date, intervals }))
      .filter(({ date }) => date >= getBusinessDate(club, now))
      .sort((first, second) => first.date.localeCompare(second.date)),
  }));
}

export async function findCoachAccount(
  context: Context,
  userId: string,
): Promise<CoachAccount | null> {
  const coach = await selectApplicants(context.db)
    .select(['coaches.sports', 'bios', 'isAutoAccepting', COACH_LESSON_TYPES.as('lessonTypes')])
    .select(COACH_LANGUAGES.as('languages'))
    .where('userId', '=', userId)
    .executeTakeFirst();
  return coach ? { ...coach, clubs: await listCoachClubs(context, userId) } : null;
}
