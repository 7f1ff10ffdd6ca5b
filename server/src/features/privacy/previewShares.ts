import type { OpenAmount } from '@padel/core/contract/privacy.ts';
import { hasAmount, returnsAutomatically, sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { planReturns } from '@padel/core/domain/billing/payments.ts';
import { computeKeptAmount } from '@padel/core/domain/billing/shareMoney.ts';
import { computeLeaveDeadline } from '@padel/core/domain/billing/shares.ts';
import { formatReference } from '@padel/core/domain/orders.ts';
import { sql } from 'kysely';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { HAS_PENDING_RETURNS } from '../ledger/readLedger.ts';
import { selectSharedOrders, type SharedOrder } from '../orders/shares/readShares.ts';
import { type PreviewParams, selectOwnShares } from './ownRows.ts';

/** Returns what goes back to `userId` once they have left their seat, and what the club keeps. */
function previewLeave(order: SharedOrder, userId: string, now: Date) {
  const ownShares = order.shares.filter((share) => share.userId === userId);
  const vacatedShare = ownShares.find(({ status }) => status === 'active' && order.startsAt > now);
  const isLate = now > computeLeaveDeadline(order, userId);
  const shares = order.shares.filter((share) => isLate || share !== vacatedShare);
  return {
    amountTetri: isLate ? computeKeptAmount(order, vacatedShare) : 0,
    returns: planReturns({ ...order, shares }).filter(({ shareId }) =>
      ownShares.some(({ id }) => id === shareId),
    ),
  };
}

const selectOrdersWithOwnShare = prepareQuery(
  (db, bindParameter: ParameterBinder<PreviewParams>) => {
    const [userId, now] = [bindParameter('userId'), bindParameter('now')];
    const ownCustomerId = sql<string | null>`(
    select id from customers where user_id = ${userId} and owner_id = clubs.id)`;
    return selectSharedOrders(db)
      .innerJoin('clubs', 'clubs.id', 'orders.clubId')
      .select(['clubs.name as clubName', ownCustomerId.as('ownCustomerId')])
      .where('orders.id', 'in', selectOwnShares(db, userId).select('orderId'))
      .where((eb) => eb('orders.startsAt', '>', now).or(HAS_PENDING_RETURNS))
      .orderBy('orders.startsAt');
  },
);

/** Previews what the deletion of an account does to its shares of other people's bookings. */
export async function previewOwnShares(db: Database, userId: string, now: Date) {
  const { rows: orders } = await selectOrdersWithOwnShare(db, { userId, now });
  const previews = orders.map((order) => ({ ...order, ...previewLeave(order, userId, now) }));
  const returnsInPerson = previews.map(({ clubName, returns }): OpenAmount => ({
    kind: 'return',
    counterpartyName: clubName,
    amountTetri: sumAmounts(returns.filter(({ method }) => !returnsAutomatically(method))),
    reference: formatReference(userId),
  }));
  return {
    refundTetri: sumAmounts(
      previews.flatMap(({ returns }) => returns.filter(({ method }) => method === 'card')),
    ),
    forfeitedTetri: sumAmounts(previews),
    credits: previews.flatMap(({ ownCustomerId: customerId, clubId, clubName, returns }) => {
      const creditTetri = sumAmounts(returns.filter(({ method }) => method === 'credit'));
      return customerId ? { customerId, clubId, clubName, creditTetri } : [];
    }),
    openAmounts: returnsInPerson.filter(hasAmount),
  };
}
