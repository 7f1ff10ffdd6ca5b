import { deriveOrderStatus } from '@padel/core/domain/orders.ts';
import type { InferResult } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { CHARGE_SUMMARY, selectReceivedSum } from '../ledger/readLedger.ts';
import { CUSTOMER_COLUMNS, getDeskAmounts, toOrderCustomer } from '../orders/orderState.ts';

/** Selects what the calendar shows of an order of any kind, and no more: a day has hundreds. */
export function selectDeskOrders(db: Database) {
  return db
    .selectFrom('orders')
    .innerJoin('customers', 'customers.id', 'orders.customerId')
    .crossJoinLateral(CHARGE_SUMMARY.as('chargeSummary'))
    .select(['orders.id', 'orders.status', 'orders.cancellationReason', 'holdExpiresAt'])
    .select(['orders.endsAt', 'isNoShow', 'customerId', ...CUSTOMER_COLUMNS])
    .select(['chargeSummary.priceTetri', 'dueTetri', 'isWrittenOff'])
    .select(selectReceivedSum('club').as('deskPaidTetri'));
}

export type DeskOrderRow = InferResult<ReturnType<typeof selectDeskOrders>>[number];

export function toDeskOrder(row: DeskOrderRow, now: Date) {
  const { id, isNoShow, isWrittenOff, deskPaidTetri } = row;
  const { status } = deriveOrderStatus(row, now);
  return {
    id,
    status,
    isNoShow,
    isWrittenOff,
    deskPaidTetri,
    ...toOrderCustomer(row),
    ...getDeskAmounts(row, now),
  };
}
