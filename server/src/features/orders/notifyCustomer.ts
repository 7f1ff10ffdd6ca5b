import { getOrderPath } from '@padel/core/domain/orderKinds.ts';
import type { Transaction } from '../../context.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { notifyAboutSubject, type SubjectMessage } from '../clubs/notifyAboutSubject.ts';
import { sendLinkRequest } from '../customers/accountLinks.ts';
import { lockCreditBalance } from '../ledger/writeCredit.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';

/** Notifies the account that sees `order`, if there is one. */
export async function notifyCustomer(
  transaction: Transaction,
  order: Pick<OrderRow, 'id' | 'kind' | 'clubId' | 'userId' | 'startsAt'>,
  message: SubjectMessage,
): Promise<void> {
  if (!order.userId) return;
  const path = getOrderPath(order);
  await notifyAboutSubject(transaction, [order.userId], { ...order, path }, message);
}

/** Separate from the order's own subject, so that a change of products never replaces a held move. */
export const buildProductsSubject = (orderId: string) => `products:${orderId}`;

/** Tells the record's linked account its balance, after staff have changed it. */
export async function announceCreditChange(
  transaction: Transaction,
  { clubId, customerId }: Pick<OrderRow, 'clubId' | 'customerId'>,
  type:
    | 'bookings.creditAdded'
    | 'bookings.creditCorrected'
    | 'bookings.creditSpent'
    | 'bookings.creditConfirmed',
  actorId: string,
): Promise<void> {
  const { userId, creditTetri } = await lockCreditBalance(transaction, clubId, customerId);
  if (!userId) return;
  await notifyUsers(transaction, [userId], {
    type,
    actorId,
    path: '/profile',
    subject: `credit:${clubId}`,
    club: await getClub(transaction.db, clubId),
    params: { creditTetri },
  });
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
