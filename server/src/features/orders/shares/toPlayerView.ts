import type { Order, Share } from '@padel/core/contract/orderViews.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';

const NO_OUTCOME = { feeTetri: 0, dueTetri: 0, returns: [] };

function hidePaymentDetails(share: Share): Share {
  const paidTetri = share.amountTetri - share.unpaidTetri;
  return { ...share, id: null, isPaidDirectly: false, paidTetri, payableTetri: 0, dueTetri: 0 };
}

/** Returns the balance without the products and the money that pays for them. */
function computeCourtBalance({ priceTetri, paidTetri, products }: Order) {
  const productTetri = products.reduce(
    (totalTetri, line) => totalTetri + line.priceTetri * line.quantity,
    0,
  );
  return {
    totalTetri: priceTetri,
    paidTetri: Math.max(Math.min(paidTetri, priceTetri), paidTetri - productTetri),
  };
}

/**
 * Returns what another player of its match may see of `order`: the court's price, who has paid, and
 * their own money. It names every field, so that a new one is not shown by accident.
 */
export function toPlayerView(order: Order, viewerId: string, leaveDeadline: string): Order {
  const { id, kind, status, clubId, courtNames, date, startsAt, endsAt, priceTetri } = order;
  const isOwnMoney = ({ shareId }: { shareId?: string | null }) =>
    Boolean(shareId) &&
    order.shares.some((share) => share.id === shareId && share.userId === viewerId);
  const transfers = order.transfers.filter(isOwnMoney);
  const { totalTetri, paidTetri } =
    status === 'cancelled'
      ? { totalTetri: 0, paidTetri: sumAmounts(transfers) }
      : computeCourtBalance(order);
  return {
    id,
    kind,
    status,
    clubId,
    courtNames,
    date,
    startsAt,
    endsAt,
    priceTetri,
    totalTetri,
    paidTetri,
    dueTetri: totalTetri - paidTetri,
    shares: order.shares.flatMap((share) => {
      if (share.userId === viewerId) return { ...share, dueTetri: share.payableTetri };
      return share.seatIndex === null ? [] : hidePaymentDetails(share);
    }),
    transfers,
    pendingReturns: order.pendingReturns.filter(isOwnMoney),
    refunds: order.refunds.filter(({ userId }) => userId === viewerId),
    payment: order.payment,
    freeCancellationUntil: leaveDeadline,
    ownCreditTetri: order.ownCreditTetri,
    refusals: order.refusals,

    cancellationReason: null,
    isNoShow: false,
    isWrittenOff: false,
    customerId: null,
    customerName: null,
    customerPhone: null,
    charges: [],
    products: [],
    bonusTetri: 0,
    feeTetri: 0,
    creditPayableTetri: 0,
    holdExpiresAt: null,
    cancellationOutcomes: { free: NO_OUTCOME, late: NO_OUTCOME },
  };
}
