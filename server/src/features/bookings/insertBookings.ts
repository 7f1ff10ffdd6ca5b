import { computeFreeCancellationDeadline } from '@padel/core/domain/cancellation.ts';
import type { Transaction } from '../../context.ts';
import { prepareBulkInsert } from '../../database/prepareBulkInsert.ts';
import type { Tables } from '../../database/schema.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { createOrders, type OrderAuthor, type OrderDraft } from '../orders/createOrders.ts';
import { reserveCourts } from '../reservations/writeReservations.ts';

type BookingDraft = Pick<OrderDraft, 'id' | 'customer' | 'entries' | 'startsAt' | 'endsAt'> &
  Readonly<{ courtId: string; priceTetri: number; note?: string; seriesId?: string | null }>;

const insertBookingRows = prepareBulkInsert('bookings', [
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
  const { db, now } = transaction;
  const { freeCancellationHours } = club;
  const orderDrafts = drafts.map((draft) => ({
    ...draft,
    source,
    kind: 'booking' as const,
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
  const bookings = await createOrders(transaction, club, author, orderDrafts);
  await reserveCourts(transaction, club.id, bookings);
  await insertBookingRows(db, bookings);
  return bookings;
}
