import { useApiList } from '../../api/useApiList';

type CustomerSearch = { text?: string; isBanned?: boolean; limit?: number };

/** A null `search` disables the query. */
export function useCustomerSearch(clubId: string, search: CustomerSearch | null) {
  const { limit, ...body } = search ?? {};
  return useApiList(
    'POST /clubs/:clubId/customer-searches',
    search && { params: { clubId }, query: { limit }, body },
    { channel: `club:${clubId}` },
  );
}
