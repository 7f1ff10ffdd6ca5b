import { type RawBuilder, sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { Operand } from '../../database/expressions.ts';
import type { JoinableSubject } from './candidates.ts';

export function hasSeatSubscription(
  subjectId: RawBuilder<string>,
  userId: Operand<string>,
): RawBuilder<boolean> {
  return sql`exists (select from seat_subscriptions where subject_id = ${subjectId} and user_id = ${userId})`;
}

/** The subscription lasts until `userId` takes a seat in the locked subject, or ends it. */
export async function subscribeToSeats(
  { db, now }: Transaction,
  { kind, id }: JoinableSubject,
  userId: string,
): Promise<void> {
  await db
    .insertInto('seatSubscriptions')
    .values({ subjectKind: kind, subjectId: id, userId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unsubscribeFromSeats(
  { db }: Transaction,
  subjectId: string,
  userId: string,
): Promise<void> {
  await db
    .deleteFrom('seatSubscriptions')
    .where((eb) => eb.and({ subjectId, userId }))
    .execute();
}
