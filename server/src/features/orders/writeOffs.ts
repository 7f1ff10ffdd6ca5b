import type { RouteBody } from '@padel/core/contract/types.ts';
import { computeBalance, sumAmounts, sumReduction } from '@padel/core/domain/billing/ledger.ts';
import {
  planWriteOff,
  planWriteOffReversal,
  sumWriteOffs,
} from '@padel/core/domain/billing/writeOffs.ts';
import { sql } from 'kysely';
import { splitIntoChunks } from '../../chunks.ts';
import type { Context, Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { resolvePeriod } from '../clubs/period.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { getLedger, isUnpaid, LEDGER_SELECTIONS } from '../ledger/readLedger.ts';
import { addCharges, addWriteOffs } from '../ledger/writeLedger.ts';
import { notifyCustomer } from './notifyCustomer.ts';
import { logReduction } from './orderEvents.ts';
import { isPayableTo, lockOrderIds, publishOrderUpdate, selectOrders } from './orderRows.ts';
import type { PayeeActor } from './payeeActions.ts';

type WriteOffScope = RouteBody<'POST /clubs/:clubId/write-offs'>;

function lockUnpaidOrderIds(
  transaction: Transaction,
  club: Club,
  { customerId, beforeDate }: WriteOffScope,
): Promise<string[]> {
  const conditions = [isPayableTo('club', club.id), isUnpaid(transaction.now)];
  if (customerId) conditions.push(sql`customer_id = ${customerId}`);
  if (beforeDate) {
    const { startsAt } = resolvePeriod(club, { firstDate: beforeDate, lastDate: beforeDate });
    conditions.push(sql`starts_at < ${startsAt}`);
  }
  return lockOrderIds(transaction, sql`${sql.join(conditions, sql` and `)}`);
}

/** Returns those of the locked orders that owed the club anything, each with only its new `charges`. */
async function writeOffOrders(
  transaction: Transaction,
  club: Club,
  orderIds: readonly string[],
  actorId: string,
) {
  const ledgers = await selectOrders(transaction.db)
    .select(LEDGER_SELECTIONS)
    .where(isAnyOf('orders.id', orderIds))
    .execute();
  const orders = ledgers
    .map((ledger) => ({
      ...ledger,
      charges: planWriteOff(ledger, 'club'),
      coachDueTetri: Math.max(0, computeBalance(ledger, 'coach').dueTetri),
    }))
    .filter(({ charges }) => charges.length > 0);
  await addWriteOffs(transaction, club, orders, actorId);
  for (const order of orders) {
    const reductionTetri = sumReduction(order.charges);
    logReduction(transaction, order, actorId, { action: 'writtenOff', reductionTetri });
    publishOrderUpdate(transaction, order);
  }
  return orders;
}

type WrittenOffOrders = Awaited<ReturnType<typeof writeOffOrders>>;

/** Records the sums as effects, and sends each account one notification, which links to its latest order. */
async function announceWriteOffs(
  transaction: Transaction,
  orders: WrittenOffOrders,
  actorId: string,
): Promise<void> {
  const sumOrders = (group: WrittenOffOrders) =>
    sumWriteOffs({ charges: group.flatMap(({ charges }) => charges) });
  const customerCount = new Set(orders.map(({ customerId }) => customerId)).size;
  transaction.recordEffect({
    type: 'debtsWrittenOff',
    params: { amountTetri: sumOrders(orders), orderCount: orders.length, customerCount },
  });
  const coachDueTetri = orders.reduce((totalTetri, order) => totalTetri + order.coachDueTetri, 0);
  if (coachDueTetri > 0)
    transaction.recordEffect({ type: 'coachDebtKept', params: { amountTetri: coachDueTetri } });

  for (const group of Map.groupBy(orders, ({ userId }) => userId).values()) {
    const latestOrder = group.reduce((first, second) =>
      second.startsAt > first.startsAt ? second : first,
    );
    await notifyCustomer(transaction, latestOrder, {
      type: 'bookings.debtWrittenOff',
      actorId,
      params: { amountTetri: sumOrders(group) },
    });
  }
}

export async function writeOffDebts(
  context: Context,
  staff: Staff,
  scope: WriteOffScope,
  idempotency?: IdempotentRequest,
): Promise<void> {
  if (!scope.customerId && !scope.beforeDate)
    throw createValidationError('beforeDate', 'must be present unless customerId is');
  await runIdempotentWrite(context, idempotency, async (transaction) => {
    const club = await beginStaffWrite(transaction, staff);
    const orders: WrittenOffOrders = [];
    for (const orderIds of splitIntoChunks(await lockUnpaidOrderIds(transaction, club, scope)))
      orders.push(...(await writeOffOrders(transaction, club, orderIds, staff.userId)));
    if (orders.length === 0) throw new ApiError('nothing_to_write_off');
    await announceWriteOffs(transaction, orders, staff.userId);
  });
}

/** Does nothing unless `order` is unpaid and the coach's part of it is due. */
export async function writeOffCoachDebt(
  transaction: Transaction,
  order: OrderRow,
  { actorId }: PayeeActor,
): Promise<void> {
  const ledger = await transaction.db
    .selectFrom('orders')
    .select(LEDGER_SELECTIONS)
    .where('id', '=', order.id)
    .where(isUnpaid(transaction.now))
    .executeTakeFirst();
  const charges = ledger ? planWriteOff(ledger, 'coach') : [];
  if (charges.length === 0) return;
  await addCharges(transaction, order, charges, actorId);
  const params = { amountTetri: sumReduction(charges) };
  transaction.recordEffect({ type: 'coachDebtWrittenOff', params });
  await notifyCustomer(transaction, order, {
    type: 'bookings.coachDebtWrittenOff',
    actorId,
    params,
  });
}

export async function reverseWriteOff(
  transaction: Transaction,
  order: OrderRow,
  { payee, actorId }: PayeeActor,
): Promise<void> {
  const charges = planWriteOffReversal(await getLedger(transaction.db, order.id), payee);
  if (charges.length === 0) return;
  await addCharges(transaction, order, charges, actorId);
  await notifyCustomer(transaction, order, {
    type: 'bookings.writeOffReversed',
    actorId,
    params: { amountTetri: sumAmounts(charges) },
  });
}
