import type { ClassSummary } from '@padel/core/contract/classes.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { MAX_LESSON_MINUTES } from '@padel/core/domain/lessons.ts';
import { deriveOrderStatus } from '@padel/core/domain/orders.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { type Expression, type InferResult, sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import type { Operand } from '../../database/expressions.ts';
import { fetchPage, type Page, type RowRange, selectPage } from '../../database/pagination.ts';
import { type ParameterBinder, prepareQueryVariants } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { attachClubs, type Club } from '../clubs/clubSnapshots.ts';
import { filterByPeriod } from '../orders/orderRows.ts';
import { IS_CLASS, isBelowMinimum } from './classRows.ts';
import { isSeatTaken } from './seats.ts';

const WEEK_MINUTES = 7 * MINUTES_PER_DAY;

export function selectClassSummaries(
  db: Database,
  viewerId: string | Expression<string | null>,
  now: Operand<Date>,
) {
  const fromTakenSeats = sql`from enrollments where class_id = classes.id and ${isSeatTaken(now)}`;
  const isOwnSeat = sql`student_record_id = any(array(select id from customers where user_id = ${viewerId}))`;
  const seats = sql<{ studentCount: number; ownEnrollmentId: string | null }>`(
    select count(*) as student_count, min(id::text) filter (where ${isOwnSeat}) as own_enrollment_id
    ${fromTakenSeats})`;
  return db
    .selectFrom('orders')
    .innerJoin('classes', 'classes.id', 'orders.id')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .innerJoin('users', 'users.id', 'coachId')
    .innerJoinLateral(seats.as('seats'), (join) => join.onTrue())
    .select(['orders.id', 'orders.status', 'cancellationReason', 'startsAt', 'endsAt'])
    .select(['title', 'sport', 'priceTetri', 'maxStudents', 'minRatingMilli', 'maxRatingMilli'])
    .select(['clubId', 'revision', 'users.id as coachId', 'displayName', 'photoId'])
    .select(['studentCount', 'ownEnrollmentId', isBelowMinimum(now).as('isBelowMinimum')])
    .where(IS_CLASS);
}

type SummaryRow = InferResult<ReturnType<typeof selectClassSummaries>>[number];

export function toClassSummary(row: SummaryRow & { club: Club }, now: Date): ClassSummary {
  const { coachId, displayName, photoId } = row;
  const state =
    row.status === 'confirmed' && row.isBelowMinimum
      ? ({ status: 'cancelled', cancellationReason: 'below_minimum' } as const)
      : deriveOrderStatus({ ...row, holdExpiresAt: null }, now);
  return {
    ...row,
    ...state,
    ...formatTimeSpan(row, row.club.timeZone),
    coach: { id: coachId, displayName, photoId },
  };
}

async function toSummaryPage(
  db: Database,
  page: Page<SummaryRow>,
  now: Date,
): Promise<Page<ClassSummary>> {
  return {
    ...page,
    items: (await attachClubs(db, page.items)).map((row) => toClassSummary(row, now)),
  };
}

/** Matches the classes that will take place after `instant`, as far as is known at `now`. */
export function isScheduledAfter(instant: Operand<Date>, now: Operand<Date>) {
  return sql<SqlBool>`starts_at > ${instant} and orders.status = 'confirmed' and not ${isBelowMinimum(now)}`;
}

const COLUMN_BY_FILTER = {
  cityId: 'clubs.cityId',
  clubId: 'clubId',
  coachId: 'coachId',
  sport: 'sport',
};
type FilterName = keyof typeof COLUMN_BY_FILTER;
const FILTER_NAMES = Object.keys(COLUMN_BY_FILTER) as FilterName[];

type ListParams = RowRange &
  Partial<Record<FilterName, string>> & {
    viewerId: string | null;
    now: Date;
    startsAfter: Date;
    startsUntil: Date | 'infinity';
  };

const selectListedClasses = prepareQueryVariants(
  (db, bindParameter: ParameterBinder<ListParams>, filterNames: FilterName[]) =>
    selectClassSummaries(db, bindParameter('viewerId'), bindParameter('now'))
      .where(isScheduledAfter(bindParameter('startsAfter'), bindParameter('now')))
      .where(sql<SqlBool>`starts_at <= ${bindParameter('startsUntil')} and clubs.status = 'active'`)
      .where((eb) =>
        eb.and(
          filterNames.map((name) => eb(sql.ref(COLUMN_BY_FILTER[name]), '=', bindParameter(name))),
        ),
      )
      .orderBy('startsAt')
      .orderBy('orders.id')
      .limit(bindParameter('limit'))
      .offset(bindParameter('offset')),
);

export async function listClasses(
  { db, clock }: Context,
  viewerId: string | null,
  query: RouteQuery<'GET /classes'>,
): Promise<Page<ClassSummary>> {
  const now = clock.getTime();
  const { period } = query;
  const weekEnd = addMinutes(now, WEEK_MINUTES);
  const startsAfter = period === 'later' ? weekEnd : now;
  const startsUntil = period === 'week' ? weekEnd : ('infinity' as const);
  const params = { ...query, viewerId, now, startsAfter, startsUntil };
  const filterNames = FILTER_NAMES.filter((name) => query[name]);
  const page = await fetchPage(
    query,
    async (range) => (await selectListedClasses(db, { ...params, ...range }, filterNames)).rows,
  );
  return toSummaryPage(db, page, now);
}

export async function listTaughtClasses(
  { db, clock }: Context,
  coachId: string,
  { period, ...page }: RouteQuery<'GET /me/coach/classes'>,
): Promise<Page<ClassSummary>> {
  const now = clock.getTime();
  const classes = selectClassSummaries(db, coachId, now)
    .where('coachId', '=', coachId)
    .$if(period === 'upcoming', (query) =>
      query.where('startsAt', '>', addMinutes(now, -MAX_LESSON_MINUTES)),
    );
  return toSummaryPage(db, await selectPage(filterByPeriod(classes, period, now), page), now);
}
