import { useApiQuery } from './useApiQuery';

export function useCustomer(clubId: string, customerId: string | null | undefined) {
  return useApiQuery(
    'GET /clubs/:clubId/customers/:customerId',
    customerId ? { params: { clubId, customerId } } : null,
  );
}
