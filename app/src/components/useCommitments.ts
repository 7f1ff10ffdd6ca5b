import { useApiQuery } from '../api/useApiQuery';

/** Returns what the player's limits count. Until it has loaded, only the server applies them. */
export function useCommitments() {
  return useApiQuery('GET /me/commitments', {}).data;
}
