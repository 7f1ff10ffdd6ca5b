import type { ClassDetails } from '@padel/core/contract/classes.ts';
import type { SeriesScope } from '@padel/core/contract/series.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import { lockActingCoach } from '../coaches/locks.ts';
import { lockCoachWeeks } from '../lessons/seriesScope.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { lockOrderIds, publishOrderUpdate } from '../orders/orderRows.ts';
import { assertClassOpen, type ClassRow, getClassRow } from './classRows.ts';
import { getClassDetails } from './getClassDetails.ts';
import { markClassChanged } from './markClassChanged.ts';
import { deferVacancyCheck, hasSeatIn, reclaimSeats } from './seats.ts';

export type ClassReference = Readonly<{ coachId: string; classId: string }>;

/** Locks the acting coach, and returns their classes in `scope`. */
export async function lockOwnClasses(
  transaction: Transaction,
  { coachId, classId: id }: ClassReference,
  scope: SeriesScope | undefined,
): Promise<ClassRow[]> {
  await lockActingCoach(transaction, coachId);
  const { weeks } = await lockCoachWeeks(transaction, { kind: 'class', id, coachId, scope });
  const classRows = [];
  for (const week of weeks) classRows.push(await getClassRow(transaction, week.id));
  return classRows;
}

/** Moves the students into the first `maxStudents` seats, or throws if they do not fit. */
async function fitSeats(
  transaction: Transaction,
  { id, clubId, coachId }: ClassRow,
  maxStudents: number,
): Promise<void> {
  await lockOrderIds(transaction, hasSeatIn(id));
  await deferVacancyCheck(transaction, { id, clubId, coachId }, coachId);
  const { seats, freeIndexes } = await reclaimSeats(transaction, { id, maxStudents });
  if (seats.length > maxStudents)
    throw new ApiError('class_has_more_students', { field: 'maxStudents' });
  for (const seat of seats.filter(({ seatIndex }) => seatIndex >= maxStudents)) {
    await transaction.db
      .updateTable('enrollments')
      .set({ seatIndex: freeIndexes.shift() })
      .where('id', '=', seat.id)
      .execute();
  }
}

export async function updateClass(
  context: Context,
  reference: ClassReference,
  { scope, expected, ...change }: RouteBody<'PATCH /classes/:classId'>,
): Promise<ClassDetails> {
  await runTransaction(context, async (transaction) => {
    const weeks = await lockOwnClasses(transaction, reference, scope);
    const { title, maxStudents, priceTetri, ignoresMinimum } = await getClassRow(
      transaction,
      reference.classId,
    );
    assertUnchanged({ title, maxStudents, priceTetri, ignoresMinimum }, { ...change, expected });
    for (const week of weeks) {
      assertClassOpen(week, transaction.now);
      if (change.maxStudents) await fitSeats(transaction, week, change.maxStudents);
      await transaction.db
        .updateTable('classes')
        .set({ ...change, minStudents: sql`least(min_students, ${change.maxStudents ?? null})` })
        .where('id', '=', week.id)
        .execute();
      markClassChanged(transaction, week);
      publishOrderUpdate(transaction, week);
    }
  });
  return getClassDetails(context, reference.coachId, reference.classId);
}

export async function cancelClass(
  context: Context,
  reference: ClassReference,
  scope: SeriesScope | undefined,
): Promise<ClassDetails> {
  await runTransaction(context, async (transaction) => {
    for (const week of await lockOwnClasses(transaction, reference, scope)) {
      if (week.status === 'cancelled' || week.isBelowMinimum) continue;
      assertClassOpen(week, transaction.now);
      await cancelOrder(transaction, week, { reason: 'player', actorId: reference.coachId });
    }
  });
  return getClassDetails(context, reference.coachId, reference.classId);
}
