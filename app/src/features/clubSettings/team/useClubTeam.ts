import { useApiQuery } from '../../../api/useApiQuery';

export function useClubTeam(clubId: string) {
  return useApiQuery('GET /clubs/:clubId/team', { params: { clubId } });
}
