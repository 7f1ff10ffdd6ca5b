import type { RouteQuery } from '@padel/core/contract/types.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../../context.ts';
import { selectPage, type Page, type PageRequest } from '../../../database/pagination.ts';
import { createNotFoundError } from '../../../http/ApiError.ts';
import { hasCustomer, type Customer } from '../../bookings/readBookings.ts';
import { attachClubs } from '../../clubs/clubSnapshots.ts';
import {
  selectLessons,
  toLesson,
  toTaughtLesson,
  type LessonQuery,
  type LessonViewRow,
} from './lessonViews.ts';

/** The lessons that one caller may see, and what the caller sees of each. */
type Scope<View> = { query: LessonQuery; toView: (row: LessonViewRow, now: Date) => View };

function getStudentScope({ db }: Context, student: Customer) {
  const query = selectLessons(db).where(hasCustomer('lessons', student));
  return { query, toView: toLesson };
}

function getCoachScope({ db }: Context, coachId: string, status?: 'requested' | 'confirmed') {
  const query = selectLessons(db)
    .where((eb) => eb.and({ coachId, 'lessons.status': status }))
    .where('submittedAt', 'is not', null);
  return { query, toView: toTaughtLesson };
}

async function getLesson<View>(
  { db, clock }: Context,
  scope: Scope<View>,
  lessonId: string,
): Promise<View> {
  const [row] = await attachClubs(
    db,
    await scope.query.where('lessons.id', '=', lessonId).execute(),
  );
  if (!row) throw createNotFoundError('lessonId');
  return scope.toView(row, clock.getTime());
}

async function listLessons<View>(
  { db, clock }: Context,
  { query, toView }: Scope<View>,
  request: PageRequest & { period: string },
): Promise<Page<View>> {
  const now = clock.getTime();
  const isUpcoming = sql<SqlBool>`(starts_at > ${now}::timestamptz - interval '2 hours'
    and ends_at > ${now} and (lessons.status = 'confirmed' or coalesce(expires_at > ${now}, false)))`;
  const filtered =
    request.period === 'past'
      ? query.where((eb) => eb.not(isUpcoming)).orderBy('startsAt', 'desc')
      : query.where(isUpcoming).orderBy('startsAt');
  const { items, nextCursor } = await selectPage(filtered.orderBy('lessons.id'), request);
  return { items: (await attachClubs(db, items)).map((row) => toView(row, now)), nextCursor };
}

export function getOwnLesson(context: Context, student: Customer, lessonId: string) {
  return getLesson(context, getStudentScope(context, student), lessonId);
}

export function listOwnLessons(
  context: Context,
  student: Customer,
  query: RouteQuery<'GET /lessons'>,
) {
  return listLessons(context, getStudentScope(context, student), query);
}

export function getTaughtLesson(context: Context, coachId: string, lessonId: string) {
  return getLesson(context, getCoachScope(context, coachId), lessonId);
}

const STATUS_BY_PERIOD = {
  requested: 'requested',
  upcoming: 'confirmed',
  past: undefined,
} as const;

export function listTaughtLessons(
  context: Context,
  coachId: string,
  query: RouteQuery<'GET /me/coach/lessons'>,
) {
  return listLessons(
    context,
    getCoachScope(context, coachId, STATUS_BY_PERIOD[query.period]),
    query,
  );
}
