import type { ReviewedCoach } from '@padel/core/contract/coachViews.ts';
import { sql } from 'kysely';
import type { Context } from '../../../context.ts';
import { buildContainsPattern } from '../../../database/expressions.ts';
import {
  fetchPage,
  type Page,
  type PageRequest,
  type RowRange,
} from '../../../database/pagination.ts';
import { type ParameterBinder, prepareQueryVariants } from '../../../database/prepareQuery.ts';
import { countUpcomingLessons, selectApplicants } from '../queries.ts';

type ListParams = RowRange & { namePattern: string; now: Date };

const selectReviewedCoaches = prepareQueryVariants(
  (db, bindParameter: ParameterBinder<ListParams>, isByName: boolean) => {
    const lessonCount = countUpcomingLessons(sql`orders.coach_id = users.id`, bindParameter('now'));
    return selectApplicants(db)
      .select(['displayName', 'photoId', 'phone', lessonCount.as('upcomingLessonCount')])
      .$if(isByName, (query) => query.where('displayName', 'ilike', bindParameter('namePattern')))
      .orderBy(sql`status = 'pending' desc, submitted_at desc, coach_id`)
      .limit(bindParameter('limit'))
      .offset(bindParameter('offset'));
  },
);

export function listReviewedCoaches(
  { db, clock }: Context,
  name: string,
  page: PageRequest,
): Promise<Page<ReviewedCoach>> {
  const params = { namePattern: buildContainsPattern(name), now: clock.getTime() };
  return fetchPage(
    page,
    async (range) => (await selectReviewedCoaches(db, { ...params, ...range }, name !== '')).rows,
  );
}
