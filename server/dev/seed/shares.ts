import { computeShares, findSeatShare } from '@padel/core/domain/billing/shares.ts';
import type { Context } from '../../src/context.ts';
import { getMatch } from '../../src/features/matches/readMatches.ts';
import { payByCard } from '../../src/features/orders/cardPayments.ts';
import { getSharedOrder } from '../../src/features/orders/shares/readShares.ts';
import { recordPaymentStatus } from '../../src/features/payments/paymentStatus.ts';
import type { SessionUser } from '../../src/http/defineRoute.ts';

export async function payDemoShare(
  context: Context,
  user: SessionUser,
  matchId: string,
): Promise<void> {
  const { bookingId: orderId } = await getMatch(context, user, matchId);
  if (!orderId) throw new Error(`match ${matchId} must have a booking`);
  const shares = computeShares(await getSharedOrder(context.db, orderId), context.clock.getTime());
  const expectedAmountTetri = findSeatShare(shares, user.id)?.payableTetri ?? 0;
  const { payment } = await payByCard(context, user, {
    orderId,
    method: 'card',
    scope: 'share',
    expectedAmountTetri,
  });
  if (payment) await recordPaymentStatus(context, { ...payment, payerId: user.id }, 'paid');
}
