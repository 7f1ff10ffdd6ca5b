import type { Database } from '../../database/schema.ts';
import type { ReservationDetails } from '../reservations/readReservations.ts';

export async function listLessonDetails(
  _db: Database,
  _ownerIds: readonly string[],
): Promise<ReservationDetails[]> {
  return [];
}
