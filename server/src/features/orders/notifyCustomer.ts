import type { Transaction } from '../../context.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { notifyAboutSubject, type SubjectMessage } from '../clubs/notifyAboutSubject.ts';
import { sendLinkRequest } from '../customers/accountLinks.ts';

/** Notifies the account that sees `order`, if there is one. */
export async function notifyCustomer(
  transaction: Transaction,
  order: Pick<OrderRow, 'id' | 'kind' | 'clubId' | 'userId' | 'startsAt'>,
  message: SubjectMessage,
): Promise<void> {
  if (!order.userId) return;
  const path = `/${order.kind}s/${order.id}`;
  await notifyAboutSubject(transaction, [order.userId], { ...order, path }, message);
}

/** Announces an order that staff or a coach entered. An unlinked record's number gets only a link request. */
export async function announceEnteredOrder(
  transaction: Transaction,
  order: OrderRow,
  customerPhone: string | null,
  message: SubjectMessage & { actorId: string },
): Promise<void> {
  if (order.userId) await notifyCustomer(transaction, order, message);
  else if (customerPhone) await sendLinkRequest(transaction, customerPhone, order, message.actorId);
}
