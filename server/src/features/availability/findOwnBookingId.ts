import type { TimeSpan } from '@padel/core/domain/dates.ts';
import type { Database } from '../../database/schema.ts';

/** Returns the confirmed booking by `userId` that occupies the court at `startsAt`, among `reservations`. */
export async function findOwnBookingId(
  db: Database,
  reservations: readonly (TimeSpan & { courtId: string; ownerId: string })[],
  { courtId, startsAt, userId }: { courtId: string; startsAt: Date; userId: string | undefined },
): Promise<string | null> {
  const reservation = reservations.find(
    (row) => row.courtId === courtId && row.startsAt <= startsAt && startsAt < row.endsAt,
  );
  if (!reservation || !userId) return null;
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where((eb) =>
      eb.and({ id: reservation.ownerId, bookerId: userId, kind: 'booking', status: 'confirmed' }),
    )
    .executeTakeFirst();
  return order?.id ?? null;
}
