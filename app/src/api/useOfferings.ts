import { useApiQuery } from './useApiQuery';

/** The club's products and credit packages. The desk omits the controls of those that it has none of. */
export function useOfferings(clubId: string) {
  return useApiQuery('GET /clubs/:clubId/offerings', { params: { clubId } });
}
