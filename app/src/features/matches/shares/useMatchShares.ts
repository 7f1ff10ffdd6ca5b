import type { Match } from '@padel/core/contract/matchViews.ts';
import { findSeatShare } from '@padel/core/domain/billing/shares.ts';
import { useConfig } from '../../../api/account';
import { useUserId } from '../../../state/session';
import { usePolledOrder } from '../../orders/usePolledOrder';

/** Reads the order of the match's booking. `payment` is set if the viewer can pay their share in the app. */
export function useMatchShares({ id: matchId, bookingId, canSeeShares }: Match) {
  const query = usePolledOrder(canSeeShares && bookingId ? bookingId : undefined);
  const hasCardPayments = useConfig().data?.hasCardPayments;
  const order = query.data;
  const ownShare = findSeatShare(order?.shares ?? [], useUserId());
  const canPay =
    order &&
    ownShare &&
    ownShare.payableTetri > 0 &&
    (hasCardPayments === true || order.ownCreditTetri > 0);
  return {
    query,
    ownShare,
    payment: canPay ? { order, share: { ...ownShare, matchId } } : undefined,
  };
}

export type MatchShares = ReturnType<typeof useMatchShares>;
