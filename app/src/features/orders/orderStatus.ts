import type { Order, OrderState } from '@padel/core/contract/orderViews.ts';

export const STATUS_TONES = {
  held: 'warning',
  requested: 'warning',
  cancelled: 'danger',
  no_show: 'danger',
  completed: 'neutral',
} as const;

export function getDisplayedStatus({ status, isNoShow }: Pick<OrderState, 'status' | 'isNoShow'>) {
  return isNoShow && status !== 'cancelled' ? 'no_show' : status;
}

/** False for a lesson at an external club, which only its coach takes cash for. */
export function isPayableAtClub({ charges }: Order): boolean {
  return charges.some(({ payee }) => payee === 'club');
}
