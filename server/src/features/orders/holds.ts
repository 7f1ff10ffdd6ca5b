import { planRestorationCharges } from '@padel/core/domain/billing/fees.ts';
import {
  type HoldFilter,
  isRestorable,
  RESTORABLE_REASONS,
} from '@padel/core/domain/cancellation.ts';
import { deriveOrderStatus } from '@padel/core/domain/orders.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { runTransaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import type { OrderRow, SubmittedState } from '../../orderHandlers.ts';
import { processRows } from '../../processRows.ts';
import { isBannedFromClub } from '../customers/bans.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { addCharges } from '../ledger/writeLedger.ts';
import { lockActingUser, lockUser } from '../users/locks.ts';
import { cancelOrderIfExpired, cancelOrder } from './cancelOrder.ts';
import { logOrderEvent } from './orderEvents.ts';
import { getOrderRow, lockOrder, lockOrders, updateOrder } from './orderRows.ts';

/** Cancels the card holds of the locked user that `isReplaced` selects, including expired ones that a late payment would restore. */
export async function replaceHolds(
  transaction: Transaction,
  userId: string,
  isReplaced: HoldFilter,
): Promise<void> {
  const { db, now } = transaction;
  const holds = await lockOrders(
    transaction,
    sql`booker_id = ${userId} and (status = 'held'
      or ends_at > ${now} and ${isAnyOf('cancellationReason', RESTORABLE_REASONS)})`,
  );
  for (const hold of holds) {
    const reservation = await db
      .selectFrom('reservations')
      .select('courtId')
      .where('ownerId', '=', hold.id)
      .executeTakeFirst();
    const isExpired = deriveOrderStatus(hold, now).status === 'cancelled';
    if (isReplaced({ ...hold, courtId: reservation?.courtId ?? null, isExpired }))
      await cancelOrder(transaction, hold, { reason: 'hold_replaced', actorId: userId });
  }
}

/** Locks an order of the locked user and, if it is still a checkout, first what `submitHold` needs. */
export async function lockOrderForPayment(
  transaction: Transaction,
  order: OrderRow,
): Promise<OrderRow> {
  if (!order.submittedAt)
    await transaction.orderHandlers[order.kind]?.lockResources?.(transaction, order);
  return lockOrder(transaction, order.id);
}

/** Locks the user and then their order, for a payment. */
export async function lockOwnOrder(
  transaction: Transaction,
  userId: string,
  orderId: string,
): Promise<OrderRow> {
  await lockActingUser(transaction, userId);
  const order = await getOrderRow(transaction.db, orderId);
  if (order.userId !== userId) throw createNotFoundError('orderId');
  return lockOrderForPayment(transaction, order);
}

async function storeSubmission(
  transaction: Transaction,
  order: OrderRow,
  state: SubmittedState,
): Promise<void> {
  const change = {
    ...state,
    submittedAt: transaction.now,
    cancellationReason: null,
    cancelledAt: null,
  };
  await updateOrder(transaction, order, change);
  logOrderEvent(transaction, order, order.bookerId, { action: 'booked' });
  await transaction.orderHandlers[order.kind]?.announceSubmission?.(
    transaction,
    { ...order, ...change },
    { isRestored: order.status === 'cancelled' },
  );
}

/** Turns the running hold of the locked `order` into a booking or a request, and returns whether it did. */
export async function submitHold(transaction: Transaction, order: OrderRow): Promise<boolean> {
  if (deriveOrderStatus(order, transaction.now).status !== 'held') return false;
  const state = await transaction.orderHandlers[order.kind]?.confirmReservation?.(
    transaction,
    order,
  );
  if (state) await storeSubmission(transaction, order, state);
  return state !== undefined;
}

/** Reserves the locked `order` again if its hold ended by itself, and its booker could still book it. */
export async function restoreHold(transaction: Transaction, order: OrderRow): Promise<void> {
  const { db, now } = transaction;
  if (!isRestorable(order) || !order.bookerId || order.startsAt <= now) return;
  const { deletedAt, suspendedAt } = await lockUser(transaction, order.bookerId);
  if (deletedAt || suspendedAt || (await isBannedFromClub(db, order.clubId, order.bookerId)))
    return;
  const state = await transaction.orderHandlers[order.kind]?.restoreReservation?.(
    transaction,
    order,
  );
  if (!state) return;
  await addCharges(
    transaction,
    order,
    planRestorationCharges(await getLedger(db, order.id)),
    order.bookerId,
  );
  await storeSubmission(transaction, order, state);
}

/** Stores the cancellation of expired holds and requests, which readers already derive. */
export async function expireHolds(context: Context, now: Date): Promise<void> {
  const orders = await context.db
    .selectFrom('orders')
    .select('id')
    .where('holdExpiresAt', '<=', now)
    .execute();
  await processRows(context, orders, ({ id }) =>
    runTransaction(context, async (transaction) =>
      cancelOrderIfExpired(transaction, await lockOrder(transaction, id)),
    ),
  );
}
