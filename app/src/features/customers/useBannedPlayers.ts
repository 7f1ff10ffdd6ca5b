import { useApiList } from '../../api/useApiList';

export function useBannedPlayers(clubId: string) {
  return useApiList('GET /clubs/:clubId/bans', { params: { clubId } }, { shouldLoadAll: true });
}
