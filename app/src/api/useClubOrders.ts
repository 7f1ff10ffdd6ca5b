import type { OrderQuery } from '@padel/core/contract/orders.ts';
import { useApiList } from './useApiList';

/** A null `query` disables the request. */
export function useClubOrders(clubId: string, query: Partial<OrderQuery> | null) {
  return useApiList('GET /clubs/:clubId/orders', query && { params: { clubId }, query });
}
