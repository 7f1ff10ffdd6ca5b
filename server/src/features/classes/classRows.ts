import type { ClassStudent } from '@padel/core/contract/classes.ts';
import { type NotNull, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { QueryContext, Transaction } from '../../context.ts';
import type { Operand } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import { hasOrderId, lockOrderIds, selectOrders } from '../orders/orderRows.ts';

/** The literal lets the planner use the partial indexes of `orders`. */
export const IS_CLASS = sql<SqlBool>`orders.kind = 'class'`;

/**
 * Whether a row of `classes` has failed its minimum check, which `applyMinimumChecks` has yet to
 * store. It counts the students at the time of the check, so a delay of the job changes nothing.
 */
export function isBelowMinimum(now: Operand<Date>): RawBuilder<boolean> {
  return sql`case when minimum_check_at <= ${now} and not ignores_minimum then min_students > (
    select count(*) from enrollments join orders as enrollment_orders using (id)
    where class_id = classes.id and enrollment_orders.submitted_at < minimum_check_at
      and coalesce(enrollment_orders.cancelled_at >= minimum_check_at, true)) else false end`;
}

/** Selects the confirmed students of a row of `classes`. Only the coach and staff see what the coach typed. */
export function selectStudents({
  hasTypedNames,
}: {
  hasTypedNames: boolean;
}): RawBuilder<ClassStudent[]> {
  return sql`to_json(array(
    select json_build_object('id', users.id, 'photoId', users.photo_id,
      'displayName', coalesce(users.display_name, ${hasTypedNames ? sql`records.name` : sql`null`}))
    from enrollments join orders as enrollment_orders using (id)
      join customers as records on records.id = student_record_id
      left join users on users.id = records.user_id
    where class_id = classes.id and enrollment_orders.status = 'confirmed' order by seat_index))`;
}

export function getClassRow({ db, now }: QueryContext, classId: string) {
  return selectOrders(db)
    .innerJoin('classes', 'classes.id', 'orders.id')
    .select(['sport', 'priceTetri', 'maxStudents', 'minRatingMilli', 'maxRatingMilli'])
    .select(['title', 'courtId', 'ignoresMinimum', isBelowMinimum(now).as('isBelowMinimum')])
    .$narrowType<{ coachId: NotNull }>()
    .where(hasOrderId(classId))
    .executeTakeFirstOrThrow(() => createNotFoundError('classId'));
}

/** A class's order, with its terms. */
export type ClassRow = Awaited<ReturnType<typeof getClassRow>>;

/** Serializes taking seats with the class's edits and its cancellation. It precedes the locks of its enrollments. */
export async function lockClass(transaction: Transaction, classId: string): Promise<ClassRow> {
  await lockOrderIds(transaction, sql`${hasOrderId(classId)} and ${IS_CLASS}`);
  return getClassRow(transaction, classId);
}

/** Returns the error for a class that takes no more students or edits. */
export function findClosedError(classRow: ClassRow, now: Date): ApiError | undefined {
  if (classRow.status === 'cancelled' || classRow.isBelowMinimum)
    return new ApiError('class_cancelled');
  return classRow.startsAt <= now ? new ApiError('class_started') : undefined;
}

export function assertClassOpen(classRow: ClassRow, now: Date): void {
  const error = findClosedError(classRow, now);
  if (error) throw error;
}

export async function getClassId(db: Database, enrollmentId: string): Promise<string> {
  const { classId } = await db
    .selectFrom('enrollments')
    .select('classId')
    .where('id', '=', enrollmentId)
    .executeTakeFirstOrThrow();
  return classId;
}
