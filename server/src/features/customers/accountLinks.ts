import type { LinkRequest } from '@padel/core/contract/customers.ts';
import type { Channel } from '@padel/core/contract/live.ts';
import { getOrderPath } from '@padel/core/domain/orderKinds.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import type { Operand } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { notifyAboutSubject } from '../clubs/notifyAboutSubject.ts';
import { listStaffIds } from '../clubs/staff.ts';
import { IS_SALE } from '../ledger/readLedger.ts';
import { discardHeldNotifications } from '../notifications/coalescing.ts';
import { lockActingUser } from '../users/locks.ts';
import { findUserIdByPhone } from '../users/readUsers.ts';

function getOwnerChannel({
  clubId,
  coachId,
}: Record<'clubId' | 'coachId', string | null>): Channel {
  return clubId ? `club:${clubId}` : `user:${coachId}`;
}

/** Selects the next order that staff or a coach entered for each unlinked record with `phone`. */
function selectUnclaimedOrders(
  db: Database,
  phone: string | RawBuilder<string | null>,
  now: Operand<Date>,
) {
  return db
    .selectFrom('customers')
    .innerJoin('orders', 'orders.customerId', 'customers.id')
    .innerJoin('clubs', 'clubs.id', 'orders.clubId')
    .distinctOn('customerId')
    .where('customers.phone', '=', phone)
    .where('userId', 'is', null)
    .where('clubs.status', '=', 'active')
    .where('bookerId', 'is', null)
    .where('orders.status', '=', 'confirmed')
    .where('endsAt', '>', now)
    .orderBy('customerId')
    .orderBy('startsAt');
}

const selectLinkRequests = prepareQuery(
  (db, bindParameter: ParameterBinder<{ phone: string | null; now: Date }>) =>
    selectUnclaimedOrders(db, bindParameter('phone'), bindParameter('now'))
      .select(['customerId', 'clubs.name as clubName', 'timeZone', 'startsAt'])
      .limit(sql.lit(LIMITS.pageSize)),
);

/** A request shows only the club and the time, because staff may have mistyped the number. */
export async function listLinkRequests(
  { db, clock }: Context,
  { phone }: SessionUser,
): Promise<LinkRequest[]> {
  const { rows } = await selectLinkRequests(db, { phone, now: clock.getTime() });
  return rows
    .toSorted((first, second) => first.startsAt.getTime() - second.startsAt.getTime())
    .map((row) => ({ ...row, startsAt: formatTimestamp(row.startsAt, row.timeZone) }));
}

/** `ownerId` is the club or the coach that keeps the record. */
const buildRequestSubject = (ownerId: string) => `linkRequest:${ownerId}`;

/**
 * Asks the account with the number of an unlinked record whether `order` is theirs. A number with no
 * account also counts as an invitation, so that the count does not reveal which numbers have one.
 */
export async function sendLinkRequest(
  transaction: Transaction,
  phone: string,
  order: Pick<OrderRow, 'clubId' | 'coachId' | 'startsAt'>,
  actorId: string,
): Promise<void> {
  const userId = (await findUserIdByPhone(transaction.db, phone)) ?? null;
  const subject = buildRequestSubject(order.coachId ?? order.clubId);
  await notifyAboutSubject(
    transaction,
    [userId],
    { ...order, path: '/bookings' },
    { type: 'bookings.linkRequested', actorId, subject },
  );
}

/** Sends a record's new number the link request that its next order sent to the old one. */
export async function resendLinkRequest(
  transaction: Transaction,
  customerId: string,
  phone: string,
  actorId: string,
): Promise<void> {
  const order = await selectUnclaimedOrders(transaction.db, phone, transaction.now)
    .select(['orders.clubId', 'orders.coachId', 'startsAt'])
    .where('customerId', '=', customerId)
    .executeTakeFirst();
  if (order) await sendLinkRequest(transaction, phone, order, actorId);
}

export function answerLinkRequest(
  context: Context,
  user: SessionUser,
  customerId: string,
  isMine: boolean,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockActingUser(transaction, user.id);
    const customer = await db
      .updateTable('customers')
      .set(isMine ? { userId: user.id } : { phone: null })
      .where('id', '=', customerId)
      .where('phone', '=', user.phone)
      .where('userId', 'is', null)
      .where(sql<SqlBool>`not exists (select from clubs where id = club_id and status <> 'active')`)
      .returning(['clubId', 'coachId', 'ownerId'])
      .executeTakeFirst();
    // A repeated answer and another person's record get the same response.
    if (!customer) return;
    const { clubId, coachId, ownerId } = customer;
    await discardHeldNotifications(transaction, buildRequestSubject(ownerId), {
      userIds: [user.id],
    });
    transaction.publishUpdate(`user:${user.id}`);
    transaction.publishUpdate(getOwnerChannel(customer));
    if (!isMine) await announceWrongNumber(transaction, { id: customerId, clubId, coachId });
  });
}

async function announceWrongNumber(
  transaction: Transaction,
  { id, clubId, coachId }: { id: string; clubId: string | null; coachId: string | null },
): Promise<void> {
  const { db, now } = transaction;
  const order = await db
    .selectFrom('orders')
    .select(['id', 'kind', 'clubId', 'startsAt'])
    .where('customerId', '=', id)
    .where((eb) => eb.not(IS_SALE))
    .orderBy(sql`status = 'confirmed' and ends_at > ${now}`, 'desc')
    .orderBy('startsAt')
    .limit(1)
    .executeTakeFirst();
  if (!order) return;
  const recipientIds = clubId ? await listStaffIds(db, clubId) : [coachId];
  const path = clubId
    ? `/clubs/${clubId}/console?section=customers&customerId=${id}`
    : `/coach${getOrderPath(order)}`;
  // The message has no actor, since staff must not learn whose number it is.
  await notifyAboutSubject(
    transaction,
    recipientIds,
    { ...order, path },
    { type: 'clubs.wrongNumber' },
  );
}

/** Gives the locked user's new name to their records, except those that staff have named differently. */
export async function renameLinkedCustomers(
  { db, publishUpdate }: Transaction,
  userId: string,
  name: string | null,
): Promise<void> {
  const customers = await db
    .updateTable('customers')
    .set({ name })
    .where('userId', '=', userId)
    .where(
      'name',
      'is not distinct from',
      db.selectFrom('users').select('displayName').where('id', '=', userId),
    )
    .returning(['clubId', 'coachId'])
    .execute();
  for (const customer of customers) publishUpdate(getOwnerChannel(customer));
}

/** Makes the account's records anonymous. An unlinked one may be someone else's, and loses only the number. */
export async function eraseCustomers(
  { db }: Transaction,
  { id, phone }: { id: string; phone: string | null },
): Promise<void> {
  await db
    .updateTable('customers')
    .set({ userId: null, name: null, phone: null, note: '', isTrusted: false, discountPercent: 0 })
    .where('userId', '=', id)
    .execute();
  await db
    .updateTable('customers')
    .set({ creditUserId: null })
    .where('creditUserId', '=', id)
    .execute();
  await db.updateTable('customers').set({ phone: null }).where('phone', '=', phone).execute();
}
