import type { Customer } from '@padel/core/contract/customers.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { getCustomer } from '../customers/readCustomers.ts';
import { isUnpaid } from '../ledger/readLedger.ts';
import { lockOrders, publishOrderUpdate } from './orderRows.ts';
import { takePayment } from './payeeActions.ts';

/** Each order gets a payment of its own, which can be reversed or returned alone. */
export async function collectDebt(
  context: Context,
  staff: Staff,
  customerId: string,
  {
    method,
    expectedAmountTetri,
  }: RouteBody<'POST /clubs/:clubId/customers/:customerId/debt-payments'>,
  idempotency?: IdempotentRequest,
): Promise<Customer> {
  const customerKey = { clubId: staff.clubId, customerId };
  await runIdempotentWrite(context, idempotency, async (transaction) => {
    const { db, now } = transaction;
    await beginStaffWrite(transaction, staff);
    const { id } = await getCustomer(db, customerKey, now);
    const orders = await lockOrders(transaction, sql`customer_id = ${id} and ${isUnpaid(now)}`);
    if (orders.length === 0) throw new ApiError('nothing_due');
    const dueTetri = orders.reduce((totalTetri, order) => totalTetri + order.dueTetri, 0);
    if (dueTetri !== expectedAmountTetri) throw new ApiError('amount_due_changed', { dueTetri });

    const actor = { payee: 'club', actorId: staff.userId } as const;
    for (const order of orders) {
      await takePayment(transaction, order, actor, { amountTetri: order.dueTetri, method });
      publishOrderUpdate(transaction, order);
    }
  });
  return getCustomer(context.db, customerKey, context.clock.getTime());
}
