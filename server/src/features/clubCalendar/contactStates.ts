import type { Displacement } from '@padel/core/contract/clubCalendar.ts';
import { ORDER_KIND_RULES } from '@padel/core/domain/orderKinds.ts';
import type { ReservingOrderKind } from '@padel/core/domain/orders.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { filterUnreachable } from '../calls/participants.ts';
import { selectCallRecipients, selectContactState } from '../calls/readCalls.ts';

export type ReservingOrder = OrderRow & { kind: ReservingOrderKind };

export type ContactStateByOrderId = ReadonlyMap<
  string,
  Pick<Displacement, 'needsCall' | 'isSending'>
>;

/** As in the call list, an order needs a call if any of its participants was not reached. */
export async function getContactStates(
  { db, clock }: Context,
  blockId: string,
): Promise<ContactStateByOrderId> {
  const rows = await selectCallRecipients(db)
    .select([
      'orderId',
      sql<string[]>`array_agg(${selectContactState(clock.getTime())})`.as('states'),
    ])
    .where('blockId', '=', blockId)
    .groupBy('orderId')
    .execute();
  return new Map(
    rows.map(({ orderId, states }) => {
      const needsCall = states.includes('unreached');
      return [orderId, { needsCall, isSending: !needsCall && states.includes('sending') }];
    }),
  );
}

/** Considers only each order's customer. */
export async function predictContactStates(
  context: Context,
  orders: readonly ReservingOrder[],
): Promise<ContactStateByOrderId> {
  const unreachableOrders = new Set(
    await filterUnreachable(
      context,
      orders,
      ({ kind }) => ORDER_KIND_RULES[kind].notificationCategory,
    ),
  );
  return new Map(
    orders.map((order) => [
      order.id,
      { isSending: false, needsCall: unreachableOrders.has(order) },
    ]),
  );
}
