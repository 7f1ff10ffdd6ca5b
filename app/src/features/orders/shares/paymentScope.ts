import type { Order, Share } from '@padel/core/contract/orderViews.ts';

export type PaymentProps = {
  order: Order;
  /** The viewer's own, if they pay only that. */
  share?: Share & { matchId: string };
};

/** A share's checkout returns to its match, so the match's id identifies it. */
export function getPaymentScope({ order, share }: PaymentProps) {
  return {
    scope: share ? 'share' : 'all',
    checkout: { id: share?.matchId ?? order.id, payment: order.payment },
  } as const;
}
