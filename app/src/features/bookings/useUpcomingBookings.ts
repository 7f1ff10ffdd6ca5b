import { useApiQuery } from '../../api/useApiQuery';
import { useUserId } from '../../state/session';

export function useUpcomingBookings() {
  return useApiQuery('GET /bookings', useUserId() ? {} : null);
}
