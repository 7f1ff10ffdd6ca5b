import type { Enrollment, TaughtEnrollment } from '@padel/core/contract/classes.ts';
import type { Download, RouteQuery } from '@padel/core/contract/types.ts';
import { getOrderPath } from '@padel/core/domain/orderKinds.ts';
import type { Expression, InferResult, SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { type Page, type PageRequest, selectPage } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { getTranslator } from '../../translator.ts';
import { attachClubs, getCourt } from '../clubs/clubSnapshots.ts';
import { HAS_ENTRIES } from '../ledger/readLedger.ts';
import { renderCalendarFile } from '../orders/calendarFile.ts';
import { countSpanChanges } from '../orders/orderEvents.ts';
import { belongsToUser, filterByPeriod, hasOrderId, isPayableTo } from '../orders/orderRows.ts';
import { selectOrderStates, STUDENT, toOrderState } from '../orders/orderState.ts';
import { selectUserSummary } from '../users/readUsers.ts';
import { getClassRow } from './classRows.ts';

function selectEnrollments(db: Database) {
  return selectOrderStates(db)
    .innerJoin('enrollments', 'enrollments.id', 'orders.id')
    .innerJoin('classes', 'classes.id', 'classId')
    .innerJoin('clubs', 'clubs.id', 'orders.clubId')
    .select(['revision', 'classId', 'seriesId', 'title', 'sport', 'courtId'])
    .select([selectUserSummary('orders.coachId').as('coach'), STUDENT.as('student')])
    .where('orders.kind', '=', 'enrollment');
}

/** A route for the student omits `student`, as its schema does not declare it. */
async function toEnrollments(
  { db, clock }: Context,
  rows: InferResult<ReturnType<typeof selectEnrollments>>,
): Promise<TaughtEnrollment[]> {
  return (await attachClubs(db, rows)).map((row) => {
    const { classId, seriesId, title, sport, coach, club, student, courtId } = row;
    const court = courtId ? getCourt(club, courtId) : null;
    const state = toOrderState(row, club, clock.getTime());
    return { ...state, classId, seriesId, title, sport, coach, club, court, student };
  });
}

async function getEnrollment(
  context: Context,
  enrollmentId: string,
  isVisible: Expression<SqlBool>,
) {
  const query = selectEnrollments(context.db).where(hasOrderId(enrollmentId)).where(isVisible);
  const [enrollment] = await toEnrollments(context, await query.execute());
  if (!enrollment) throw createNotFoundError('enrollmentId');
  return enrollment;
}

export function getOwnEnrollment(
  context: Context,
  userId: string,
  enrollmentId: string,
): Promise<Enrollment> {
  return getEnrollment(context, enrollmentId, belongsToUser(userId));
}

export function getTaughtEnrollment(context: Context, coachId: string, enrollmentId: string) {
  return getEnrollment(context, enrollmentId, isPayableTo('coach', coachId));
}

export async function listOwnEnrollments(
  context: Context,
  userId: string,
  request: RouteQuery<'GET /enrollments'>,
): Promise<Page<Enrollment>> {
  const query = selectEnrollments(context.db).where(belongsToUser(userId));
  const page = await selectPage(
    filterByPeriod(query, request.period, context.clock.getTime()),
    request,
  );
  return { ...page, items: await toEnrollments(context, page.items) };
}

export async function listClassEnrollments(
  context: Context,
  coachId: string,
  classId: string,
  request: PageRequest,
): Promise<Page<TaughtEnrollment>> {
  const { db, clock } = context;
  const classRow = await getClassRow({ db, now: clock.getTime() }, classId);
  if (classRow.coachId !== coachId) throw createNotFoundError('classId');
  const query = selectEnrollments(db)
    .where('classId', '=', classId)
    .where('submittedAt', 'is not', null)
    .where((eb) => eb('orders.status', '=', 'confirmed').or(HAS_ENTRIES))
    .orderBy('seatIndex')
    .orderBy('orders.id');
  const page = await selectPage(query, request);
  return { ...page, items: await toEnrollments(context, page.items) };
}

export async function getEnrollmentCalendarFile(
  context: Context,
  user: SessionUser,
  id: string,
): Promise<Download> {
  const enrollment = await getOwnEnrollment(context, user.id, id);
  return renderCalendarFile(context, {
    ...enrollment,
    summary: enrollment.title || getTranslator(user.language)('classes.class'),
    path: getOrderPath({ kind: 'enrollment', id }),
    changeCount: await countSpanChanges(context.db, enrollment.classId),
  });
}
