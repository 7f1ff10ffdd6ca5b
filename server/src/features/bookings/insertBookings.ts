import { computeFreeCancellationDeadline } from '@padel/core/domain/cancellation.ts';
import type { Transaction } from '../../context.ts';
import { defineBulkInsert } from '../../database/bulkInsert.ts';
import type { Tables } from '../../database/schema.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { createOrders, type OrderAuthor, type OrderDraft } from '../orders/createOrders.ts';
import { reserveCourts } from '../reservations/writeReservations.ts';

type BookingDraft = Pick<OrderDraft, 'id' | 'customer' | 'entries' | 'startsAt' | 'endsAt'> &
  Readonly<{ courtId: string; priceTetri: number; note?: string; seriesId?: string | null }>;

const buildBookingInsert = defineBulkInsert('bookings', [
  'id',
  'clubId',
  'courtId',
  'source',
  'note',
  'seriesId',
]);

/** Inserts bookings with their orders and reservations, or throws `slot_taken`. The caller has locked the courts. */
export async function insertBookings<Draft extends BookingDraft>(
  transaction: Transaction,
  club: Club,
  { source, ...author }: OrderAuthor & Pick<Tables['bookings'], 'source'>,
  drafts: readonly Draft[],
) {
  const { now } = transaction;
  const { freeCancellationHours } = club;
  const orderDrafts = drafts.map((draft) => ({
    ...draft,
    source,
    isImported: source === 'import',
    kind: 'booking' as const,
    clubId: club.id,
    ownerId: draft.id,
    note: draft.note ?? '',
    charges: [{ kind: 'court', payee: 'club', amountTetri: draft.priceTetri } as const],
    freeCancellationUntil: computeFreeCancellationDeadline({
      bookedAt: now,
      startsAt: draft.startsAt,
      freeCancellationHours,
    }),
    // An imported booking was agreed under the terms of another system.
    chargesLateCancellations: club.chargesLateCancellations && source !== 'import',
  }));
  const bookings = await createOrders(transaction, club, author, orderDrafts, [
    buildBookingInsert(orderDrafts),
  ]);
  await reserveCourts(transaction, club, bookings);
  return bookings;
}
