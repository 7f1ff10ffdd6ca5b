import type { TFunction } from 'i18next';
import type { CancellationOutcome } from '../contract/orderViews.ts';
import { hasAmount, LEDGER_METHODS, sumAmounts } from '../domain/billing/ledger.ts';

/** Sums returns by the way that they go back: a method of the app or the desk, or the coach's cash. */
export function sumReturnsByRoute(returns: CancellationOutcome['returns']) {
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

export function describeReturns(t: TFunction, returns: CancellationOutcome['returns']): string {
  return sumReturnsByRoute(returns)
    .map(({ route, amountTetri }) =>
      t('orders.outcome.return', { label: t(`orders.pendingReturn.${route}`), amountTetri }),
    )
    .join(' ');
}

/** States a cancellation's fee and returns, in words that suit the customer, staff and the coach. */
export function describeCancellation(
  t: TFunction,
  { feeTetri, dueTetri, returns }: CancellationOutcome,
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
