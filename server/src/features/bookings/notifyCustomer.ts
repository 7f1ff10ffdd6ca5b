import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import type { Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { findUserIdByPhone } from '../users/readUsers.ts';
import type { BookingRow } from './bookingState.ts';

type NotifiedBooking = Pick<
  BookingRow,
  'id' | 'clubId' | 'courtId' | 'userId' | 'customerPhone' | 'startsAt'
>;

/** Returns the account that sees `booking`, if there is one. */
export async function findCustomerId(
  db: Database,
  { userId, customerPhone }: Pick<BookingRow, 'userId' | 'customerPhone'>,
): Promise<string | null> {
  if (userId || !customerPhone) return userId;
  return (await findUserIdByPhone(db, customerPhone)) ?? null;
}

/** The translation of `type` can use `clubName`, `courtName`, `startsAt` and the given `params`. */
export async function notifyCustomer(
  transaction: Transaction,
  booking: NotifiedBooking,
  {
    type,
    actorId = null,
    params,
  }: { type: NotificationType; actorId?: string | null; params?: Record<string, string | number> },
): Promise<void> {
  const customerId = await findCustomerId(transaction.db, booking);
  if (!customerId) return;
  const club = await getClub(transaction.db, booking.clubId);
  await notifyUsers(transaction, [customerId], {
    type,
    actorId,
    path: `/bookings/${booking.id}`,
    params: {
      clubName: club.name,
      courtName: getCourt(club, booking.courtId).name,
      startsAt: formatTimestamp(booking.startsAt, club.timeZone),
      ...params,
    },
  });
}
