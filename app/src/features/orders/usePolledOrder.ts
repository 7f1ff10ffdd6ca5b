import type { Order } from '@padel/core/contract/orderViews.ts';
import { useEffect, useEffectEvent } from 'react';
import type { Query } from '../../api/useApiQuery';
import { useOrder } from '../../api/useOrder';
import { closeCheckout } from '../../platform/links';

const POLL_INTERVAL_MS = 4000;

/** Reads an order, and polls it during a hold or an open checkout. It closes a checkout that has ended. */
export function usePolledOrder(orderId: string | undefined): Query<Order> {
  const query = useOrder(orderId);
  const hasOpenCheckout = Boolean(query.data?.payment?.checkoutUrl);
  const isAwaitingPayment = hasOpenCheckout || query.data?.status === 'held';
  const refetchOrder = useEffectEvent(query.refetchData);
  useEffect(() => {
    if (!isAwaitingPayment) return undefined;
    const timer = setInterval(() => void refetchOrder(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAwaitingPayment]);
  useEffect(() => (hasOpenCheckout ? () => void closeCheckout() : undefined), [hasOpenCheckout]);
  return query;
}

/** Reads the order in parallel with its subject. `data` waits for both, so that they appear together. */
export function useOrderWithSubject<Subject>(
  orderId: string,
  subjectQuery: Query<Subject>,
): Query<{ order: Order; subject: Subject }> {
  const orderQuery = usePolledOrder(orderId);
  const [order, subject] = [orderQuery.data, subjectQuery.data];
  return {
    data: order && subject ? { order, subject } : undefined,
    error: subjectQuery.error ?? orderQuery.error,
    refetchData: () => Promise.all([subjectQuery.refetchData(), orderQuery.refetchData()]),
  };
}
