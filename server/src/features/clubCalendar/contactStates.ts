import type { Displacement } from '@padel/core/contract/clubCalendar.ts';
// Which customers of a court block a message has reached, so that staff call the others.
import { ORDER_KIND_RULES } from '@padel/core/domain/orderKinds.ts';
import type { Context } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { filterUnreachable, listParticipants } from '../calls/participants.ts';
import { selectCallRecipients, selectContactState } from '../calls/readCalls.ts';

export type ContactStateByOrderId = ReadonlyMap<
  string,
  Pick<Displacement, 'needsCall' | 'isSending'>
>;

export async function getContactStates(
  { db, clock }: Context,
  blockId: string,
): Promise<ContactStateByOrderId> {
  const rows = await selectCallRecipients(db)
    .select(['orderId', selectContactState(clock.getTime()).as('state')])
    .where((eb) => eb.and({ blockId, isCustomer: true }))
    .execute();
  return new Map(
    rows.map(({ orderId, state }) => [
      orderId,
      { isSending: state === 'sending', needsCall: state === 'unreached' },
    ]),
  );
}

export async function predictContactStates(
  context: Context,
  orderIds: readonly string[],
): Promise<ContactStateByOrderId> {
  const participants = await listParticipants(context.db, isAnyOf('orders.id', orderIds));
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
