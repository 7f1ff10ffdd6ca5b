import type { HoldFilter } from '@padel/core/domain/cancellation.ts';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../context.ts';
import { selectValue } from '../../database/expressions.ts';
import { type Bind, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { isUserBanned } from '../customers/bans.ts';
import {
  type CustomerOwner,
  getOwnerId,
  linkCustomerAccount,
} from '../customers/findOrCreateCustomer.ts';
import { HAS_ENTRIES } from '../ledger/readLedger.ts';
import type { OrderDraft } from './createOrders.ts';
import { replaceHolds } from './holds.ts';
import { isInForce } from './orderRows.ts';

type IdOperand = string | Expression<string>;

/** The club's staff and its trusted customers are outside the unpaid and tournament limits. */
function selectIsExempt(clubId: IdOperand, userId: IdOperand): RawBuilder<boolean> {
  const isUserAtClub = sql`club_id = ${clubId} and user_id = ${userId}`;
  return sql`(exists (select from club_staff where ${isUserAtClub})
    or exists (select from customers where ${isUserAtClub} and is_trusted))`;
}

export function isExemptFromLimits(db: Database, clubId: string, userId: string): Promise<boolean> {
  return selectValue(db, selectIsExempt(clubId, userId));
}

type StandingParams = { clubId: string; ownerId: string; userId: string; now: Date };

/** One statement, since every booking runs it. */
const selectStanding = prepareQuery((db, bind: Bind<StandingParams>) => {
  const ownOrders = db
    .selectFrom('orders')
    .where('bookerId', '=', bind('userId'))
    .where('endsAt', '>', bind('now'));
  const unpaidOrders = ownOrders
    .select('id')
    .where('clubId', '=', bind('clubId'))
    .where('startsAt', '>', bind('now'))
    .where('submittedAt', 'is not', null)
    .where(isInForce(bind('now')))
    // An order that costs nothing counts too, or a player could reserve every free court.
    .where(sql<SqlBool>`(due_tetri > 0 or not ${HAS_ENTRIES})`);
  // `orders_one_hold_per_user` counts a hold until it is stored as cancelled, even after its end.
  const storedHold = db
    .selectFrom('orders')
    .select('id')
    .where('bookerId', '=', bind('userId'))
    .where('status', '=', sql.lit('held'));
  return db.selectNoFrom((eb) => [
    db
      .selectFrom('customers')
      .select('id')
      .where('userId', '=', bind('userId'))
      .where('ownerId', '=', bind('ownerId'))
      .forKeyShare()
      .as('customerId'),
    isUserBanned(bind('clubId'), bind('userId')).as('isBanned'),
    selectIsExempt(bind('clubId'), bind('userId')).as('isExempt'),
    sql<string[]>`array${unpaidOrders}`.as('unpaidOrderIds'),
    eb
      .exists(ownOrders.select('id').where('submittedAt', 'is', null))
      .or(eb.exists(storedHold))
      .as('hasCheckout'),
  ]);
});

type OrderRequest = Readonly<{
  userId: string;
  orderId: string;
  /** Whether the order will count against the club's limit of unpaid ones. */
  isUnpaid: boolean;
  /** The owner of the customer's record, by default the club. */
  owner?: CustomerOwner;
}>;

async function getStanding(
  { db, now }: Transaction,
  clubId: string,
  { userId, owner = { clubId } }: OrderRequest,
) {
  const [standing] = (await selectStanding(db, { clubId, ownerId: getOwnerId(owner), userId, now }))
    .rows;
  if (!standing) throw new Error('selectStanding must return one row');
  return standing;
}

function assertStanding(
  { isBanned, isExempt, unpaidOrderIds }: Awaited<ReturnType<typeof getStanding>>,
  { maxUnpaidBookings }: Club,
  { orderId, isUnpaid }: OrderRequest,
): void {
  if (isBanned) throw new ApiError('banned_from_club');
  const unpaidCount = unpaidOrderIds.filter((id) => id !== orderId).length;
  if (isUnpaid && !isExempt && unpaidCount >= maxUnpaidBookings)
    throw new ApiError('unpaid_limit_reached', { maxUnpaidBookings });
}

/** Applies the club's bans and its limit on unpaid orders. The user's lock serializes the count. */
export async function assertCanOrder(
  transaction: Transaction,
  club: Club,
  request: OrderRequest,
): Promise<void> {
  assertStanding(await getStanding(transaction, club.id, request), club, request);
}

/** Applies `assertCanOrder`, ends the card holds that the order replaces, and returns the user's record. */
export async function admitBooker(
  transaction: Transaction,
  club: Club,
  request: OrderRequest & { isReplaced: HoldFilter },
): Promise<OrderDraft['customer']> {
  const { userId, owner = { clubId: club.id } } = request;
  const standing = await getStanding(transaction, club.id, request);
  assertStanding(standing, club, request);
  const id = standing.customerId ?? (await linkCustomerAccount(transaction, owner, userId));
  if (standing.hasCheckout) await replaceHolds(transaction, userId, request.isReplaced);
  return { id, userId };
}
