import type { BookingHistoryEntry } from '@padel/core/contract/clubCalendarBookings.ts';
import { isRestorable } from '@padel/core/domain/cancellation.ts';
import { HISTORY_ACTIONS, type HistoryAction } from '@padel/core/domain/orderEvents.ts';
import type { CancellationReason } from '@padel/core/domain/orders.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { listTransfers } from '../ledger/transfers.ts';

type HistoryRow = Pick<BookingHistoryEntry, 'action' | 'actor'> &
  Partial<Pick<BookingHistoryEntry, 'params'>> & { createdAt: Date };

const CREATION_ACTIONS = {
  app: 'bookedInApp',
  staff: 'bookedByStaff',
  import: 'imported',
} as const;

function getCancellationAction(cancellationReason: CancellationReason) {
  if (isRestorable({ cancellationReason })) return 'notPaidInTime';
  return cancellationReason === 'club' ? 'cancelledByClub' : 'cancelledByCustomer';
}

const selectLifecycle = prepareQuery((db, bindParameter: ParameterBinder<{ bookingId: string }>) =>
  db
    .selectFrom('bookings')
    .innerJoin('orders', 'orders.id', 'bookings.id')
    .leftJoin('users as creator', 'creator.id', 'createdBy')
    .leftJoin('users as canceller', 'canceller.id', 'cancelledBy')
    .select(['source', 'orders.createdAt', 'createdBy', 'cancelledAt', 'cancellationReason'])
    .select(['creator.displayName as creatorName', 'canceller.displayName as cancellerName'])
    .select(
      sql<boolean | null>`cancellation_reason = 'club' or cancelled_by in (
      select user_id from club_staff where club_id = orders.club_id)`.as('isCancelledByStaff'),
    )
    .where('bookings.id', '=', bindParameter('bookingId')),
);

const selectChanges = prepareQuery((db, bindParameter: ParameterBinder<{ bookingId: string }>) =>
  db
    .selectFrom('orderEvents')
    .innerJoin('users', 'users.id', 'actorId')
    .select(['action', 'params', 'orderEvents.createdAt', 'displayName'])
    .where('orderId', '=', bindParameter('bookingId'))
    .where('action', 'in', HISTORY_ACTIONS)
    .$narrowType<{ action: HistoryAction }>()
    .orderBy('orderEvents.id'),
);

/** Returns the creation, every change by staff, every desk payment and any cancellation, oldest first. */
export async function listBookingHistory(
  db: Database,
  club: Club,
  bookingId: string,
): Promise<BookingHistoryEntry[]> {
  const [booking] = (await selectLifecycle(db, { bookingId })).rows;
  if (!booking) throw createNotFoundError('bookingId');
  const { rows: changes } = await selectChanges(db, { bookingId });

  const deskTransfers = listTransfers((await getLedger(db, bookingId)).entries).filter(
    ({ receivedBy, payerId }) => receivedBy === 'club' && payerId === null,
  );

  const rows: HistoryRow[] = [
    {
      action: CREATION_ACTIONS[booking.source],
      actor: booking.createdBy ? { displayName: booking.creatorName } : null,
      createdAt: booking.createdAt,
    },
    ...changes.map(({ displayName, ...change }) => ({ ...change, actor: { displayName } })),
    ...deskTransfers.map(({ amountTetri, method, actor, occurredAt }): HistoryRow => ({
      action: amountTetri > 0 ? 'paid' : 'paymentReturned',
      params: { amountTetri: Math.abs(amountTetri), method },
      actor,
      createdAt: new Date(occurredAt),
    })),
  ];
  if (booking.cancellationReason && booking.cancelledAt) {
    rows.push({
      action: getCancellationAction(booking.cancellationReason),
      actor: booking.isCancelledByStaff ? { displayName: booking.cancellerName } : null,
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
