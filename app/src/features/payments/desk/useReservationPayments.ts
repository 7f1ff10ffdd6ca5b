import { useApiList } from '../../../api/useApiList';

/** Returns the desk payments of the lesson or tournament `ownerId`, oldest first. */
export function useReservationPayments(clubId: string, ownerId: string) {
  return useApiList(
    'GET /clubs/:clubId/reservations/:ownerId/desk-payments',
    { params: { clubId, ownerId } },
    { channel: `club:${clubId}`, shouldLoadAll: true },
  ).data?.items;
}
