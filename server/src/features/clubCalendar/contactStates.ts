import type { Displacement } from '@padel/core/contract/clubCalendar.ts';
import { ORDER_KIND_RULES } from '@padel/core/domain/orderKinds.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { filterUnreachable, listOrderParticipants } from '../calls/participants.ts';
import { selectCallRecipients, selectContactState } from '../calls/readCalls.ts';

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

export async function predictContactStates(
  context: Context,
  orderIds: readonly string[],
): Promise<ContactStateByOrderId> {
  const participants = await listOrderParticipants(context.db, orderIds);
  const customers = participants.filter(({ isCustomer }) => isCustomer);
  const unreachableCustomers = new Set(
    await filterUnreachable(
      context,
      customers,
      ({ kind }) => ORDER_KIND_RULES[kind].notificationCategory,
    ),
  );
  return new Map(
    customers.map((customer) => [
      customer.orderId,
      { isSending: false, needsCall: unreachableCustomers.has(customer) },
    ]),
  );
}
