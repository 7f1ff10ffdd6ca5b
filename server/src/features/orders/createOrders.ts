import { type Charge, computeBalance } from '@padel/core/domain/billing/ledger.ts';
import { CARD_HOLD_MINUTES } from '@padel/core/domain/cancellation.ts';
import { addMinutes } from '@padel/core/domain/dates.ts';
import type { BookingPaymentMethod } from '@padel/core/enums.ts';
import type { Transaction } from '../../context.ts';
import { type BulkInsert, defineBulkInsert, executeInserts } from '../../database/bulkInsert.ts';
import type { OrderRow, SubmittedState } from '../../orderHandlers.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import type { CustomerRow } from '../customers/findOrCreateCustomer.ts';
import { buildLineInserts, type NewEntry } from '../ledger/writeLedger.ts';
import { insertPendingPayment } from '../payments/checkout.ts';
import { buildCreationEventInsert } from './orderEvents.ts';
import { publishOrderUpdate } from './orderRows.ts';

export type OrderDraft = Pick<
  OrderRow,
  'id' | 'kind' | 'startsAt' | 'endsAt' | 'freeCancellationUntil'
> &
  Partial<Pick<OrderRow, 'coachId' | 'chargesLateCancellations'> & SubmittedState> &
  Readonly<{
    customer: Pick<CustomerRow, 'id' | 'userId'>;
    charges: readonly Charge[];
    isImported?: boolean;
    /** Payments that preceded an imported order. */
    entries?: readonly NewEntry[];
  }>;

/** A player places an order in the app. Staff or a coach enter one for a customer, who pays in person. */
export type OrderAuthor = Readonly<
  { bookerId: string; paymentMethod: BookingPaymentMethod } | { createdBy: string }
>;

const buildOrderInsert = defineBulkInsert('orders', [
  'id',
  'kind',
  'clubId',
  'customerId',
  'bookerId',
  'coachId',
  'startsAt',
  'endsAt',
  'status',
  'paymentMethod',
  'dueTetri',
  'holdExpiresAt',
  'submittedAt',
  'freeCancellationUntil',
  'chargesLateCancellations',
  'createdBy',
  'createdAt',
]);

/**
 * Inserts orders with their charges and `subjectInserts`, the rows that their kind adds. A card order
 * starts as a hold with a pending payment, for which the caller calls `openCheckout` after the commit.
 * The caller reserves the courts, and pays a credit order with `spendOwnCredit`.
 */
export async function createOrders<Draft extends OrderDraft>(
  transaction: Transaction,
  club: Club,
  author: OrderAuthor,
  drafts: readonly Draft[],
  subjectInserts: readonly BulkInsert[] = [],
): Promise<(Draft & OrderRow)[]> {
  const { db, now } = transaction;
  const origin = { bookerId: null, createdBy: null, paymentMethod: 'cash' as const, ...author };
  const cardHold = origin.paymentMethod === 'card' && {
    status: 'held' as const,
    holdExpiresAt: addMinutes(now, CARD_HOLD_MINUTES),
    submittedAt: null,
  };
  const orders = drafts.map((draft) => {
    const lines = { charges: draft.charges, entries: draft.entries ?? [] };
    return {
      ...draft,
      ...origin,
      ...lines,
      clubId: club.id,
      customerId: draft.customer.id,
      userId: draft.customer.userId,
      coachId: draft.coachId ?? null,
      chargesLateCancellations: draft.chargesLateCancellations ?? false,
      status: draft.status ?? 'confirmed',
      holdExpiresAt: draft.holdExpiresAt ?? null,
      submittedAt: now,
      ...cardHold,
      dueTetri: computeBalance(lines).dueTetri,
      isNoShow: false,
      cancellationReason: null,
      createdAt: now,
    };
  });
  const actorId = origin.bookerId ?? origin.createdBy;
  await executeInserts(db, [
    buildOrderInsert(orders),
    ...buildLineInserts(transaction, club, orders, actorId),
    buildCreationEventInsert(transaction, orders, actorId),
    ...subjectInserts,
  ]);
  if (cardHold && origin.bookerId) {
    const payment = { payerId: origin.bookerId, expiresAt: cardHold.holdExpiresAt };
    for (const { id: orderId, dueTetri: amountTetri } of orders)
      await insertPendingPayment(transaction, { ...payment, orderId, amountTetri });
  }
  for (const order of orders) publishOrderUpdate(transaction, order);
  return orders;
}

export async function createOrder<Draft extends OrderDraft>(
  transaction: Transaction,
  club: Club,
  author: OrderAuthor,
  draft: Draft,
): Promise<Draft & OrderRow> {
  const [order] = await createOrders(transaction, club, author, [draft]);
  if (!order) throw new Error('createOrders must return one order per draft');
  return order;
}
