import type { CancellationTerms, Order, OrderSummary } from '@padel/core/contract/orders.ts';
import { hasAmount, LEDGER_METHODS, sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { isCancellationFree } from '@padel/core/domain/cancellation.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { TFunction } from 'i18next';

/** Names the order's courts, after its kind unless it is a court booking. */
export function describeOrderSubject(t: TFunction, { kind, courtNames }: OrderSummary): string {
  return joinDetails(kind !== 'booking' && t(`desk.kinds.${kind}`), courtNames.join(', '));
}

/** Sums returns by the way that they go back: a method of the app or the desk, or the coach's cash. */
export function sumReturnsByRoute(returns: Order['pendingReturns']) {
  return ([...LEDGER_METHODS, 'coach'] as const)
    .map((route) => ({
      route,
      amountTetri: sumAmounts(
        returns.filter(
          ({ method, receivedBy }) => (receivedBy === 'coach' ? receivedBy : method) === route,
        ),
      ),
    }))
    .filter(hasAmount);
}

export function describeReturns(t: TFunction, returns: Order['pendingReturns']): string {
  return sumReturnsByRoute(returns)
    .map(({ route, amountTetri }) =>
      t('orders.outcome.return', { label: t(`orders.pendingReturn.${route}`), amountTetri }),
    )
    .join(' ');
}

/** Returns what a cancellation by the customer would do at `now`. */
export function getCustomerCancellation(order: CancellationTerms, now: Date) {
  const freeCancellationUntil = new Date(order.freeCancellationUntil);
  const isFree = isCancellationFree({ status: order.status, freeCancellationUntil }, now);
  return { isFree, ...order.cancellationOutcomes[isFree ? 'free' : 'late'] };
}

/** States a cancellation's fee and returns, in words that suit the customer, staff and the coach. */
export function describeCancellation(
  t: TFunction,
  { feeTetri, dueTetri, returns }: Order['cancellationOutcomes']['free'],
): string {
  const keptTetri = feeTetri - dueTetri;
  return [
    feeTetri > 0 ? t('orders.outcome.fee', { feeTetri }) : t('orders.outcome.noFee'),
    keptTetri > 0 && t('orders.outcome.kept', { keptTetri }),
    dueTetri > 0 && t('orders.outcome.due', { dueTetri }),
    describeReturns(t, returns),
  ]
    .filter(Boolean)
    .join(' ');
}
