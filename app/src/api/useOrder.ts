import type { Order } from '@padel/core/contract/orderViews.ts';
import { type Query, useApiQuery } from './useApiQuery';

/** Reads the order of a booking, lesson or tournament. Staff pass `clubId`, so that it follows the club's changes. */
export function useOrder(orderId: string | undefined, clubId?: string): Query<Order> {
  return useApiQuery('GET /orders/:orderId', orderId ? { params: { orderId } } : null, {
    channels: clubId ? [`club:${clubId}`] : [],
  });
}
