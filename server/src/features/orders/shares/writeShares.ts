// The only module that creates shares and changes their status. Every function needs the order's lock.
import type { Share } from '@padel/core/contract/orderViews.ts';
import { computeKeptAmount, findReplacedShare } from '@padel/core/domain/billing/shareMoney.ts';
import {
  computeLeaveDeadline,
  computeShares,
  findSeatShare,
  type Seating,
} from '@padel/core/domain/billing/shares.ts';
import { sql, type Updateable } from 'kysely';
import type { Transaction } from '../../../context.ts';
import { isAnyOf } from '../../../database/expressions.ts';
import type { Tables } from '../../../database/schema.ts';
import type { ShareReturn } from '../../../events.ts';
import type { OrderRow } from '../../../orderHandlers.ts';
import { markSharesChanged } from '../../ledger/markSharesChanged.ts';
import { publishOrderUpdate } from '../orderRows.ts';
import { getSharedOrder, type SharedOrder } from './readShares.ts';
import { announceShareReturns, refundShares } from './shareReturns.ts';

type SeatHolder = Pick<Share, 'occupantId' | 'userId'> & Pick<Seating, 'matchId' | 'seatCount'>;

/** Returns the id of another player's `share`, and first inserts it if it has none. */
export async function storeShare(
  { db }: Transaction,
  { id: orderId, seating }: SharedOrder,
  share: Share,
): Promise<string> {
  if (share.id) return share.id;
  if (!seating) throw new Error(`order ${orderId} must have a match to store a share`);
  const { matchId, seatCount } = seating;
  const { id } = await db
    .insertInto('shares')
    .values({ orderId, matchId, seatCount, occupantId: share.occupantId, userId: share.userId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateShares(
  transaction: Transaction,
  order: OrderRow,
  shareIds: readonly string[],
  change: Updateable<Tables['shares']>,
): Promise<void> {
  await transaction.db.updateTable('shares').set(change).where(isAnyOf('id', shareIds)).execute();
  markSharesChanged(transaction, order.id);
  publishOrderUpdate(transaction, order);
}

/** Gives a new occupant the share of the guest whose seat they take, or else their own earlier one. */
export async function resumeShare(
  transaction: Transaction,
  orderId: string,
  holder: SeatHolder,
  replacedOccupantIds: readonly string[],
): Promise<void> {
  const { db } = transaction;
  const shareId = db
    .selectFrom('shares')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select('shares.id')
    // A match that has started outlasts the cancellation of its booking.
    .where((eb) => eb.and({ orderId, 'orders.status': 'confirmed' }))
    .where(isAnyOf('occupantId', [holder.occupantId, ...replacedOccupantIds]))
    .orderBy(sql`array_position(array['active', 'retained', 'released'], shares.status)`)
    .limit(1);
  await db
    .updateTable('shares')
    .set({ ...holder, status: 'active', retainedAt: null })
    .where('id', '=', shareId)
    .execute();
  markSharesChanged(transaction, orderId);
}

/** Returns all the money of `shares`, by default of all the order's. The caller notifies of the result. */
export async function releaseShares(
  transaction: Transaction,
  order: OrderRow & Pick<SharedOrder, 'shares'>,
  actorId: string | null,
  shares: readonly { id: string }[] = order.shares.filter(({ status }) => status !== 'released'),
): Promise<ShareReturn[]> {
  const shareIds = shares.map(({ id }) => id);
  if (shareIds.length === 0) return [];
  await updateShares(transaction, order, shareIds, { status: 'released', retainedAt: null });
  return refundShares(transaction, order, actorId, ({ shareId }) =>
    shareIds.some((id) => id === shareId),
  );
}

export type SeatLoss = Readonly<{
  actorId: string;
  /** True if the occupant chose to leave. */
  isVoluntary: boolean;
}>;

/** Releases the share of an occupant who is about to lose their seat, or retains it if they leave late. */
export async function settleVacatedShare(
  transaction: Transaction,
  orderId: string,
  occupantId: string,
  { actorId, isVoluntary }: SeatLoss,
): Promise<ShareReturn[]> {
  const { db, now } = transaction;
  const order = await getSharedOrder(db, orderId);
  const share = order.shares.find(
    (row) => row.occupantId === occupantId && row.status === 'active',
  );
  if (!share) return [];
  const amountTetri = computeKeptAmount(order, share);
  const isLate = isVoluntary && now > computeLeaveDeadline(order, occupantId);
  if (!isLate || amountTetri === 0) return releaseShares(transaction, order, actorId, [share]);

  transaction.recordEffect({ type: 'shareRetained', params: { amountTetri } });
  await updateShares(transaction, order, [share.id], {
    status: 'retained',
    retainedAt: now,
    nonReplacementIds: order.seating?.seats.map((seat) => seat.occupantId),
  });
  return [];
}

/**
 * Follows a payment of the share of `occupantId`, and returns whether all of it is paid. If so, the
 * share that it replaces goes back.
 */
export async function completeShare(
  transaction: Transaction,
  orderId: string,
  occupantId: string,
  actorId: string,
): Promise<boolean> {
  const { db, now } = transaction;
  const order = await getSharedOrder(db, orderId);
  if (findSeatShare(computeShares(order, now), occupantId)?.unpaidTetri !== 0) return false;
  const replacedShare = findReplacedShare(order, occupantId);
  // A no-show's fee includes the retained shares.
  if (!replacedShare || order.isNoShow) return true;

  await announceShareReturns(
    transaction,
    order,
    await releaseShares(transaction, order, actorId, [replacedShare]),
  );
  await db
    .updateTable('shares')
    .set({ nonReplacementIds: sql`non_replacement_ids || ${occupantId}::uuid` })
    .where((eb) => eb.and({ orderId, status: 'retained' }))
    .execute();
  return true;
}
