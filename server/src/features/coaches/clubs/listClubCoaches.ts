import type { ClubCoach } from '@padel/core/contract/coachViews.ts';
import { sql } from 'kysely';
import type { Context } from '../../../context.ts';
import { selectPage, type Page, type PageRequest } from '../../../database/pagination.ts';
import { selectUserSummary } from '../../users/readUsers.ts';
import { countUpcomingLessons, IS_BOOKABLE, selectCoaches } from '../queries.ts';

export function listClubCoaches(
  { db, clock }: Context,
  filter: { clubId?: string; kind?: 'external'; isAccepted?: boolean },
  page: PageRequest,
): Promise<Page<ClubCoach>> {
  const lessonCount = countUpcomingLessons(
    sql`orders.coach_id = users.id and orders.club_id = clubs.id`,
    clock.getTime(),
  );
  const coaches = selectCoaches(db)
    .innerJoin('coachClubs', 'coachClubs.coachId', 'coaches.userId')
    .innerJoin('clubs', 'clubs.id', 'coachClubs.clubId')
    .select(['sports', 'clubId', 'clubs.name as clubName', 'isAccepted'])
    .select([
      selectUserSummary('coaches.userId').as('coach'),
      lessonCount.as('upcomingLessonCount'),
    ])
    .where((eb) => eb.and(filter))
    .where(IS_BOOKABLE)
    .orderBy('isAccepted')
    .orderBy('displayName')
    .orderBy('coachId')
    .orderBy('clubId');
  return selectPage(coaches, page);
}
