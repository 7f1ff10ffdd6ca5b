import type { OrderCustomer, OrderSummary } from '@padel/core/contract/orderViews.ts';
import { planCancellationCharges } from '@padel/core/domain/billing/fees.ts';
import { computeBalance, type Payee } from '@padel/core/domain/billing/ledger.ts';
import { planReturns } from '@padel/core/domain/billing/payments.ts';
import { listProductLines } from '@padel/core/domain/billing/products.ts';
import { sumWriteOffs } from '@padel/core/domain/billing/writeOffs.ts';
import { deriveOrderStatus, findExpiryReason } from '@padel/core/domain/orders.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { type InferResult, sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { PURCHASE_BONUS } from '../ledger/readCredit.ts';
import { LEDGER_SELECTIONS } from '../ledger/readLedger.ts';
import { getFeeTerms } from './cancelOrder.ts';
import { selectOrders } from './orderRows.ts';
import { CUSTOMER_COLUMNS, STUDENT, toOrderCustomer } from './orderState.ts';

export const COURT_IDS = sql<(string | null)[]>`to_json(case orders.kind
  when 'booking' then (select array[court_id] from bookings where id = orders.id)
  when 'lesson' then (select array[court_id] from lessons where id = orders.id)
  when 'class' then (select array[court_id] from classes where id = orders.id)
  when 'tournament' then (select court_ids from tournaments where id = orders.id)
  else '{}' end)`;

export function selectDescribedOrders(db: Database) {
  return selectOrders(db)
    .innerJoin('clubs', 'clubs.id', 'orders.clubId')
    .select(['revision', STUDENT.as('student'), ...CUSTOMER_COLUMNS])
    .select([COURT_IDS.as('courtIds'), PURCHASE_BONUS.as('bonusTetri')]);
}

export function selectOrdersWithLedger(db: Database) {
  return selectDescribedOrders(db).select(LEDGER_SELECTIONS);
}

type LedgerRow = InferResult<ReturnType<typeof selectOrdersWithLedger>>[number] & { club: Club };

/** Adds the reversal that `expireHolds` will store for an expired hold or request. */
export function applyExpiry<Row extends LedgerRow>(row: Row, now: Date): Row {
  const reason = findExpiryReason(row, now);
  if (!reason) return row;
  const reversals = planCancellationCharges(row, 'cancellation_fee', getFeeTerms(row, reason, now));
  const occurredAt = row.holdExpiresAt?.toISOString();
  return {
    ...row,
    charges: [...row.charges, ...reversals.map((charge) => ({ ...charge, occurredAt }))],
  };
}

function toVisibleCustomer(row: LedgerRow, viewingPayee: Payee | undefined): OrderCustomer {
  if (viewingPayee === 'club') return toOrderCustomer(row);
  const { displayName, phone } = viewingPayee ? row.student : { displayName: null, phone: null };
  return { customerId: null, customerName: displayName, customerPhone: phone };
}

export function toOrderSummary(
  row: LedgerRow,
  viewingPayee: Payee | undefined,
  now: Date,
): OrderSummary {
  const { id, kind, isNoShow, clubId, club } = row;
  return {
    id,
    kind,
    isNoShow,
    clubId,
    courtNames: club.courts.flatMap((court) => (row.courtIds.includes(court.id) ? court.name : [])),
    date: getBusinessDate(club, row.startsAt),
    ...deriveOrderStatus(row, now),
    ...formatTimeSpan(row, club.timeZone),
    ...toVisibleCustomer(row, viewingPayee),
    ...computeBalance(row),
    products: listProductLines(row.charges),
    bonusTetri: row.bonusTetri,
    isWrittenOff: sumWriteOffs(row) > 0,
    pendingReturns: planReturns(row),
  };
}
