import type { RouteQuery } from '@padel/core/contract/types.ts';
import { addMinutes } from '@padel/core/domain/dates.ts';
import { MAX_LESSON_MINUTES } from '@padel/core/domain/lessons.ts';
import type { Context } from '../../context.ts';
import { type Page, selectPage } from '../../database/pagination.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { attachClubs } from '../clubs/clubSnapshots.ts';
import { belongsToUser, filterByPeriod, hasOrderId, isPayableTo } from '../orders/orderRows.ts';
import {
  type LessonQuery,
  type LessonViewRow,
  selectLessons,
  toLesson,
  toTaughtLesson,
} from './lessonViews.ts';

/** The lessons that one caller may see, and what the caller sees of each. */
type Scope<View> = { query: LessonQuery; toView: (row: LessonViewRow, now: Date) => View };

function getStudentScope({ db }: Context, userId: string) {
  return { query: selectLessons(db).where(belongsToUser(userId)), toView: toLesson };
}

function getCoachScope({ db }: Context, coachId: string) {
  return { query: selectLessons(db).where(isPayableTo('coach', coachId)), toView: toTaughtLesson };
}

async function getLesson<View>(
  { db, clock }: Context,
  { query, toView }: Scope<View>,
  lessonId: string,
): Promise<View> {
  const [row] = await attachClubs(db, await query.where(hasOrderId(lessonId)).execute());
  if (!row) throw createNotFoundError('lessonId');
  return toView(row, clock.getTime());
}

async function listLessons<View>(
  { db, clock }: Context,
  { query, toView }: Scope<View>,
  request: RouteQuery<'GET /lessons'>,
): Promise<Page<View>> {
  const now = clock.getTime();
  const { items, nextCursor } = await selectPage(
    filterByPeriod(query, request.period, now),
    request,
  );
  return { items: (await attachClubs(db, items)).map((row) => toView(row, now)), nextCursor };
}

export function getOwnLesson(context: Context, userId: string, lessonId: string) {
  return getLesson(context, getStudentScope(context, userId), lessonId);
}

export function listOwnLessons(
  context: Context,
  userId: string,
  query: RouteQuery<'GET /lessons'>,
) {
  return listLessons(context, getStudentScope(context, userId), query);
}

export function getTaughtLesson(context: Context, coachId: string, lessonId: string) {
  return getLesson(context, getCoachScope(context, coachId), lessonId);
}

export function listTaughtLessons(
  context: Context,
  coachId: string,
  { period, ...page }: RouteQuery<'GET /me/coach/lessons'>,
) {
  const scope = getCoachScope(context, coachId);
  if (period === 'past') return listLessons(context, scope, { ...page, period });
  const query = scope.query
    .where('orders.status', '=', period === 'requested' ? period : 'confirmed')
    .where('orders.startsAt', '>', addMinutes(context.clock.getTime(), -MAX_LESSON_MINUTES));
  return listLessons(context, { ...scope, query }, { ...page, period: 'upcoming' });
}
