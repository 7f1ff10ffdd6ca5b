import type { TaughtLesson } from '@padel/core/contract/lessons.ts';
import type { OrderCustomer, OrderState } from '@padel/core/contract/orderViews.ts';
import type { Payment } from '@padel/core/contract/payments.ts';
import { splitAmountDue } from '@padel/core/domain/billing/ledger.ts';
import {
  deriveOrderStatus,
  findExpiryReason,
  type StoredOrderState,
} from '@padel/core/domain/orders.ts';
import { formatTimeSpan, formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { selectChargeSum } from '../ledger/readLedger.ts';
import { LATEST_PAYMENT } from '../payments/paymentView.ts';
import { selectOrders } from './orderRows.ts';

/** Selects what `toOrderState` needs. A kind joins its own table to it. */
export function selectOrderStates(db: Database) {
  return selectOrders(db).select([
    selectChargeSum().as('priceTetri'),
    LATEST_PAYMENT.as('payment'),
  ]);
}

type PricedOrder = StoredOrderState & { priceTetri: number; dueTetri: number };

/** Returns the amounts for the desk, without the price of a card hold or of an expired request. */
export function getDeskAmounts(order: PricedOrder, now: Date) {
  const isCharged = order.status !== 'held' && !findExpiryReason(order, now);
  return splitAmountDue(order.dueTetri - (isCharged ? 0 : order.priceTetri));
}

/** Like `getDeskAmounts`, but `overpaidTetri` is only what goes back to the customer. */
export function getCustomerAmounts(order: PricedOrder & { shareReturnTetri: number }, now: Date) {
  const { dueTetri, overpaidTetri } = getDeskAmounts(order, now);
  return { dueTetri, overpaidTetri: Math.max(0, overpaidTetri - order.shareReturnTetri) };
}

export function toOrderState(
  row: OrderRow & { priceTetri: number; payment: Payment | null },
  { timeZone }: Club,
  now: Date,
): OrderState & { holdExpiresAt: string | null } {
  const { id, isNoShow, priceTetri, paymentMethod, payment, holdExpiresAt } = row;
  const state = deriveOrderStatus(row, now);
  return {
    id,
    isNoShow,
    priceTetri,
    paymentMethod,
    ...state,
    ...formatTimeSpan(row, timeZone),
    ...getDeskAmounts(row, now),
    payment: payment && {
      ...payment,
      checkoutUrl: state.status === 'held' ? payment.checkoutUrl : null,
    },
    holdExpiresAt:
      holdExpiresAt && holdExpiresAt > now ? formatTimestamp(holdExpiresAt, timeZone) : null,
    freeCancellationUntil: formatTimestamp(row.freeCancellationUntil, timeZone),
  };
}

/** With `selectOrders`, these are what `toOrderCustomer` needs. */
export const CUSTOMER_COLUMNS = [
  'customers.clubId as customerClubId',
  'customers.name as customerName',
  'customers.phone as customerPhone',
] as const;

export function toOrderCustomer(
  row: OrderCustomer & { customerClubId: string | null },
): OrderCustomer {
  const { customerId, customerClubId, customerName, customerPhone } = row;
  return { customerId: customerClubId && customerId, customerName, customerPhone };
}

/** The customer as their coach sees them: the account that booked, since a club's record is for its staff only. */
export const STUDENT = sql<TaughtLesson['student']>`coalesce(
  (select json_build_object('id', id, 'displayName', display_name, 'phone', phone)
    from users where id = booker_id),
  json_build_object('id', null, 'displayName', customers.name, 'phone', customers.phone))`;
