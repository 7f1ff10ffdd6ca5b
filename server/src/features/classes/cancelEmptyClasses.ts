import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import { hasTooManyLapses } from '@padel/core/domain/orderLimits.ts';
import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../context.ts';
import { isAnyOf, selectValue } from '../../database/expressions.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { notifyAboutSubject } from '../clubs/notifyAboutSubject.ts';
import { selectIsExempt, selectLapsedClassMinutes } from '../orders/bookerStanding.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { lockOrders } from '../orders/orderRows.ts';
import { IS_CLASS } from './classRows.ts';

/** `classes` are ordered by start. */
function listIdsBeyondLimit(classes: readonly OrderRow[]): string[] {
  let totalMinutes = 0;
  return classes.flatMap((order) => {
    totalMinutes += getDurationMinutes(order);
    return totalMinutes > ACCOUNT_LIMITS.classHoursAfterLapses * 60 ? order.id : [];
  });
}

/** If too many of the coach's classes have lapsed, frees the courts of the empty ones beyond the reduced limit. */
export async function cancelEmptyClasses(transaction: Transaction, coachId: string): Promise<void> {
  const { db, now } = transaction;
  if (!hasTooManyLapses(await selectValue(db, selectLapsedClassMinutes(coachId, now)))) return;
  const upcomingClasses = await lockOrders(
    transaction,
    sql`${IS_CLASS} and coach_id = ${coachId} and status = 'confirmed' and starts_at > ${now}
      and not ${selectIsExempt(sql.ref('orders.clubId'), coachId)}`,
  );
  const emptyRows = await db
    .selectFrom('classes')
    .select('id')
    .where(isAnyOf('id', listIdsBeyondLimit(upcomingClasses)))
    .where(sql<SqlBool>`court_id is not null and not exists (
      select from enrollments where class_id = classes.id and seat_index is not null)`)
    .execute();
  const emptyClasses = upcomingClasses.filter(({ id }) => emptyRows.some((row) => row.id === id));
  const [firstClass] = emptyClasses;
  if (!firstClass) return;

  const cancellation = { reason: 'below_minimum', actorId: null, isSilent: true } as const;
  for (const order of emptyClasses) await cancelOrder(transaction, order, cancellation);
  await notifyAboutSubject(
    transaction,
    [coachId],
    { ...firstClass, path: '/coach' },
    { type: 'lessons.emptyClassesCancelled', params: { classCount: emptyClasses.length } },
  );
}
