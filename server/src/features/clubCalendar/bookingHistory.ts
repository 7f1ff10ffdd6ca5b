import type { BookingHistoryEntry } from '@padel/core/contract/clubBookings.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Transaction } from '../../context.ts';
import { toJsonb } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import type { Club } from '../clubs/clubSnapshots.ts';

export type BookingChange = Pick<BookingHistoryEntry, 'action'> &
  Partial<Pick<BookingHistoryEntry, 'params'>>;

type HistoryRow = BookingChange & Pick<BookingHistoryEntry, 'actor'> & { createdAt: Date };

const CREATION_ACTIONS = {
  app: 'bookedInApp',
  staff: 'bookedByStaff',
  import: 'imported',
} as const;
const CANCELLATION_ACTIONS = {
  club: 'cancelledByClub',
  player: 'cancelledByCustomer',
  hold_replaced: 'cancelledByCustomer',
  hold_expired: 'notPaidInTime',
  payment_failed: 'notPaidInTime',
} as const;

export async function logBookingChange(
  { db, now }: Transaction,
  bookingId: string,
  actorId: string,
  { action, params = {} }: BookingChange,
): Promise<void> {
  await db
    .insertInto('bookingChanges')
    .values({ bookingId, actorId, action, params: toJsonb(params), createdAt: now })
    .execute();
}

/** Returns the creation, every change by staff and any cancellation, oldest first. */
export async function listBookingHistory(
  db: Database,
  club: Club,
  bookingId: string,
): Promise<BookingHistoryEntry[]> {
  const booking = await db
    .selectFrom('bookings')
    .leftJoin('users as creator', 'creator.id', 'bookings.createdBy')
    .leftJoin('users as canceller', 'canceller.id', 'bookings.cancelledBy')
    .select(['source', 'bookings.createdAt', 'createdBy', 'cancelledAt', 'cancellationReason'])
    .select(['creator.displayName as creatorName', 'canceller.displayName as cancellerName'])
    .where('bookings.id', '=', bookingId)
    .executeTakeFirstOrThrow();
  const changes = await db
    .selectFrom('bookingChanges')
    .innerJoin('users', 'users.id', 'bookingChanges.actorId')
    .select(['action', 'params', 'bookingChanges.createdAt', 'displayName'])
    .where('bookingId', '=', bookingId)
    .orderBy('bookingChanges.id')
    .execute();

  const rows: HistoryRow[] = [
    {
      action: CREATION_ACTIONS[booking.source],
      actor: booking.createdBy ? { displayName: booking.creatorName } : null,
      createdAt: booking.createdAt,
    },
    ...changes.map(({ displayName, ...change }) => ({ ...change, actor: { displayName } })),
  ];
  if (booking.cancellationReason && booking.cancelledAt) {
    rows.push({
      action: CANCELLATION_ACTIONS[booking.cancellationReason],
      // The account that cancelled a staff booking under its phone number stays unnamed.
      actor: booking.cancellationReason === 'club' ? { displayName: booking.cancellerName } : null,
      createdAt: booking.cancelledAt,
    });
  }
  return rows
    .toSorted((first, second) => first.createdAt.getTime() - second.createdAt.getTime())
    .map((row) => ({
      params: {},
      ...row,
      createdAt: formatTimestamp(row.createdAt, club.timeZone),
    }));
}
