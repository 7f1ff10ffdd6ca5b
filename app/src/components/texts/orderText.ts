import type { CancellationTerms, OrderSummary, Transfer } from '@padel/core/contract/orderViews.ts';
import type { ProductLine } from '@padel/core/domain/billing/products.ts';
import { isCancellationFree } from '@padel/core/domain/cancellation.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { TFunction } from 'i18next';

export function formatProductLine({
  name,
  quantity,
}: Pick<ProductLine, 'name' | 'quantity'>): string {
  return quantity > 1 ? `${name} ×\u00A0${quantity}` : name;
}

/** Names a sale's products, or else the order's courts, after its kind unless it is a court booking. */
export function describeOrderSubject(
  t: TFunction,
  {
    kind,
    courtNames,
    products = [],
  }: Pick<OrderSummary, 'kind' | 'courtNames'> & { products?: readonly ProductLine[] },
): string {
  if (kind === 'sale') return products.map(formatProductLine).join(', ');
  return joinDetails(kind !== 'booking' && t(`desk.kinds.${kind}`), courtNames.join(', '));
}

export function describeTransfer(
  t: TFunction,
  { kind, method, receivedBy }: Pick<Transfer, 'kind' | 'method' | 'receivedBy'>,
): string {
  if (kind === 'reversal') return t('orders.reversal');
  return t(`orders.${kind}.${receivedBy === 'coach' ? receivedBy : method}`);
}

/** Returns what a cancellation by the customer would do at `now`. */
export function getCustomerCancellation(order: CancellationTerms, now: Date) {
  const freeCancellationUntil = new Date(order.freeCancellationUntil);
  const isFree = isCancellationFree({ status: order.status, freeCancellationUntil }, now);
  return { isFree, ...order.cancellationOutcomes[isFree ? 'free' : 'late'] };
}
