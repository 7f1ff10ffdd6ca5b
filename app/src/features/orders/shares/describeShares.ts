import type { Order, Share } from '@padel/core/contract/orderViews.ts';
import { formatDistinctNames } from '@padel/core/domain/names.ts';
import { describeReturns } from '@padel/core/i18n/cancellations.ts';
import type { TFunction } from 'i18next';
import { describeTransfer } from '../../../components/texts/orderText';
import { formatHolderName } from '../../../components/texts/shareText';
import type { ShareStatusText } from './ShareRow';

const MAX_NAME_LENGTH = 16;

/** Adds to each share a name that no other has. */
export function nameShares(t: TFunction, shares: readonly Share[]) {
  const names = formatDistinctNames(
    shares.map((share) => formatHolderName(t, share)),
    MAX_NAME_LENGTH,
  );
  return shares.map((share, index) => ({
    ...share,
    name: (share.displayName && names[index]) ?? formatHolderName(t, share),
  }));
}

export type NamedShare = ReturnType<typeof nameShares>[number];

export function listShareReturns({ pendingReturns }: Order, { id }: Share) {
  return pendingReturns.filter(({ shareId }) => id !== null && shareId === id);
}

/** Names the method of the latest payment that the viewer may see. A null `shareId` is the customer. */
export function describePaidAmount(
  t: TFunction,
  { transfers }: Order,
  shareId: string | null,
): ShareStatusText {
  const payment = transfers
    .filter((transfer) => transfer.kind === 'payment' && transfer.shareId === shareId)
    .at(-1);
  return {
    status: payment ? describeTransfer(t, payment) : t('orders.badges.paid'),
    color: 'success',
  };
}

export function describeShare(t: TFunction, order: Order, share: Share): ShareStatusText {
  const returns = listShareReturns(order, share);
  if (returns.length > 0) return { status: describeReturns(t, returns), color: 'warning' };
  if (share.seatIndex === null && share.paidTetri === 0)
    return { status: t('shares.returned'), color: 'textMuted' };
  if (share.status === 'retained') return { status: t('shares.retained'), color: 'textMuted' };
  if (share.isPaidDirectly) return { status: t('shares.paidDirectly'), color: 'success' };
  if (share.unpaidTetri > 0)
    return { status: t('shares.unpaid', { amountTetri: share.unpaidTetri }), color: 'warning' };
  return describePaidAmount(t, order, share.id);
}
