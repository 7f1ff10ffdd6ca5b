import { useApiList } from '../../../api/useApiList';

export function useClubCoaches(clubId: string | undefined) {
  return useApiList('GET /clubs/:clubId/coaches', clubId ? { params: { clubId } } : null, {
    shouldLoadAll: true,
  });
}
