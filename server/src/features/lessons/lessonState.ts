import { computeRequestExpiry } from '@padel/core/domain/lessons.ts';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import type { OrderRow, SubmittedState } from '../../orderHandlers.ts';
import type { Coach } from '../coaches/locks.ts';
import { selectChargeSum } from '../ledger/readLedger.ts';
import { lockOrder } from '../orders/orderRows.ts';

export function lockLessonOrder(
  transaction: Transaction,
  lessonId: string,
  isVisible: Expression<SqlBool>,
): Promise<OrderRow> {
  return lockOrder(transaction, lessonId, sql`kind = 'lesson' and ${isVisible}`, 'lessonId');
}

export function getLessonRow(db: Database, lessonId: string) {
  return db
    .selectFrom('lessons')
    .select(['id', 'coachId', 'clubId', 'courtId', 'sport', 'startsAt', 'endsAt'])
    .select(selectChargeSum(['court'], 'lessons.id').as('courtPriceTetri'))
    .where('id', '=', lessonId)
    .executeTakeFirstOrThrow();
}

export type LessonRow = Awaited<ReturnType<typeof getLessonRow>>;

/** Returns the state in which a cash lesson, or one paid by card, reaches `coach`. */
export function getSubmittedState(coach: Coach, startsAt: Date, now: Date): SubmittedState {
  return coach.isAutoAccepting
    ? { status: 'confirmed', holdExpiresAt: null }
    : { status: 'requested', holdExpiresAt: computeRequestExpiry(now, startsAt) };
}
