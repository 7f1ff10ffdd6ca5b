import { getOrderPath } from '@padel/core/domain/orderKinds.ts';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../context.ts';
// The seats of a class, and the players who wait for one.
import type { Operand } from '../../database/expressions.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import {
  announceFreeSeat,
  type JoinableSubject,
  retractFreeSeat,
} from '../invitations/candidates.ts';
import { cancelOrderIfExpired } from '../orders/cancelOrder.ts';
import { lockOrders } from '../orders/orderRows.ts';
import { type ClassRow, findClosedError, getClassRow } from './classRows.ts';
import { type ClassIds, markClassChanged } from './markClassChanged.ts';

const FREE_SEAT_TYPE = 'lessons.classSpotAvailable';

export function toJoinableClass({ id, clubId, startsAt }: OrderRow): JoinableSubject {
  return { kind: 'class', id, clubId, startsAt, path: getOrderPath({ kind: 'class', id }) };
}

/** Matches the orders that have a seat in the class, including expired holds that are not yet cancelled. */
export function hasSeatIn(classId: string): RawBuilder<SqlBool> {
  return sql`orders.id = any(array(
    select id from enrollments where class_id = ${classId} and seat_index is not null))`;
}

/** Matches the rows of `enrollments` whose seat is taken at `now`. An expired hold counts as free. */
export function isSeatTaken(now: Operand<Date>): RawBuilder<SqlBool> {
  // Without the lower bound, the planner expects a third of all orders.
  return sql`seat_index is not null and enrollments.id <> all(array(
    select id from orders where hold_expires_at between '-infinity' and ${now}))`;
}

/** Cancels the locked class's expired holds, which the constraints would still count, and returns its seats. */
export async function reclaimSeats(
  transaction: Transaction,
  { id, maxStudents }: Pick<ClassRow, 'id' | 'maxStudents'>,
) {
  const { db, now } = transaction;
  const expiredHolds = await lockOrders(
    transaction,
    sql`${hasSeatIn(id)} and hold_expires_at <= ${now}`,
  );
  for (const hold of expiredHolds) await cancelOrderIfExpired(transaction, hold);
  const seats = await db
    .selectFrom('enrollments')
    .select(['id', 'seatIndex', 'studentRecordId'])
    .where('classId', '=', id)
    .where('seatIndex', 'is not', null)
    .$narrowType<{ seatIndex: number }>()
    .execute();
  const freeIndexes = Array.from({ length: maxStudents }, (_, index) => index).filter(
    (index) => !seats.some(({ seatIndex }) => seatIndex === index),
  );
  return { seats, freeIndexes };
}

/** Returns the index of the seat that the record `customerId` then takes in the locked class, or why it gets none. */
export async function claimSeat(
  transaction: Transaction,
  classRow: ClassRow,
  customerId: string,
): Promise<number | 'already_enrolled' | 'class_full'> {
  const { seats, freeIndexes } = await reclaimSeats(transaction, classRow);
  if (seats.some(({ studentRecordId }) => studentRecordId === customerId))
    return 'already_enrolled';
  markClassChanged(transaction, classRow);
  if (freeIndexes.length === 1)
    await retractFreeSeat(transaction, toJoinableClass(classRow), FREE_SEAT_TYPE);
  return freeIndexes[0] ?? 'class_full';
}

async function isFull({ db }: Transaction, classId: string): Promise<boolean> {
  const seats = await db
    .selectFrom('enrollments')
    .select('seatCount')
    .where('classId', '=', classId)
    .where('seatIndex', 'is not', null)
    .execute();
  return seats.length === seats[0]?.seatCount;
}

/** `actorId` coalesces the messages that one person can cause. */
type Vacancy = Readonly<{ classId: string; actorId: string | null }>;

async function announceVacancies(transaction: Transaction, vacancies: Vacancy[]): Promise<void> {
  const actorIdByClassId = new Map(vacancies.map(({ classId, actorId }) => [classId, actorId]));
  for (const [classId, actorId] of actorIdByClassId) {
    const classRow = await getClassRow(transaction, classId);
    if (findClosedError(classRow, transaction.now) || (await isFull(transaction, classId)))
      continue;
    await announceFreeSeat(transaction, toJoinableClass(classRow), {
      type: FREE_SEAT_TYPE,
      actorId,
    });
  }
}

/** Precedes a write that may free a seat. If the class is full now and not at the commit, its subscribers are told. */
export async function deferVacancyCheck(
  transaction: Transaction,
  classIds: ClassIds,
  actorId: string | null,
): Promise<void> {
  markClassChanged(transaction, classIds);
  if (await isFull(transaction, classIds.id))
    transaction.deferItem(announceVacancies, { classId: classIds.id, actorId });
}
