import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import type { Charge } from '@padel/core/domain/billing/ledger.ts';
import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { addCharges } from '../ledger/writeLedger.ts';
import { setNoShow } from '../orders/cancelOrder.ts';
import { announceEnteredOrder, notifyCustomer } from '../orders/notifyCustomer.ts';
import { updateOrder } from '../orders/orderRows.ts';
import { releaseReservations, reserveCourts } from '../reservations/writeReservations.ts';
import {
  applyBookingUpdate,
  type BookingUpdate,
  hasSameSpan,
  hasSameStart,
} from './applyBookingUpdate.ts';
import { changeBookingCustomer } from './bookingCustomers.ts';
import { type BookingChange, logBookingChange } from './bookingHistory.ts';
import { type ClubBookingRow, getClubBookingRow } from './bookingRows.ts';
import { getClubBooking } from './readClubBookings.ts';
import { lockClubBooking, lockClubCourts } from './staffLocks.ts';

type Revision = Readonly<{
  club: Club;
  oldBooking: ClubBookingRow;
  newBooking: ClubBookingRow;
  charges: readonly Charge[];
  hasCustomerChange: boolean;
  actorId: string;
}>;

function listChanges({
  club,
  oldBooking,
  newBooking,
  hasCustomerChange,
}: Revision): BookingChange[] {
  const changes: BookingChange[] = [];
  if (!hasSameStart(oldBooking, newBooking)) {
    const params = {
      fromCourtName: getCourt(club, oldBooking.courtId).name,
      toCourtName: getCourt(club, newBooking.courtId).name,
      from: formatTimestamp(oldBooking.startsAt, club.timeZone),
      to: formatTimestamp(newBooking.startsAt, club.timeZone),
    };
    changes.push({ action: 'moved', params });
  }
  const durationsMinutes = {
    from: getDurationMinutes(oldBooking),
    to: getDurationMinutes(newBooking),
  };
  if (durationsMinutes.from !== durationsMinutes.to)
    changes.push({ action: 'durationChanged', params: durationsMinutes });
  const prices = { from: oldBooking.priceTetri, to: newBooking.priceTetri };
  if (prices.from !== prices.to) changes.push({ action: 'priceChanged', params: prices });
  if (hasCustomerChange || oldBooking.note !== newBooking.note)
    changes.push({ action: 'detailsEdited' });
  return changes;
}

async function storeRevision(transaction: Transaction, revision: Revision): Promise<void> {
  const { club, oldBooking, newBooking, charges, actorId } = revision;
  const {
    id: bookingId,
    courtId,
    startsAt,
    endsAt,
    freeCancellationUntil,
    note,
    isNoShow,
  } = newBooking;
  await updateOrder(transaction, oldBooking, { startsAt, endsAt, freeCancellationUntil });
  await transaction.db
    .updateTable('bookings')
    .set({ courtId, note })
    .where('id', '=', bookingId)
    .execute();
  await addCharges(transaction, oldBooking, charges, actorId);
  // A no-show's fee follows the new price, and ends with a move into the future.
  if (oldBooking.isNoShow && (charges.length > 0 || !isNoShow))
    await setNoShow(transaction, oldBooking, isNoShow, actorId);
  for (const change of listChanges(revision))
    await logBookingChange(transaction, bookingId, actorId, change);

  if (hasSameSpan(oldBooking, newBooking)) return;
  const span = { courtId, startsAt, endsAt };
  // Releasing first lets the new span overlap the old one. A conflict rolls both back.
  await releaseReservations(transaction, bookingId, actorId);
  await reserveCourts(transaction, club.id, [{ ...span, kind: 'booking', ownerId: bookingId }]);
  await transaction.emitEvent('bookingMoved', { ...span, bookingId, actorId });
}

/** A correction of a booking that is over sends no message. */
async function announceRevision(
  transaction: Transaction,
  { club, oldBooking, newBooking, hasCustomerChange, actorId }: Revision,
): Promise<void> {
  const { id, courtId, endsAt, priceTetri } = newBooking;
  if (endsAt <= transaction.now) return;
  const booking = await getClubBookingRow(transaction.db, club.id, id);
  const params = {
    courtName: getCourt(club, courtId).name,
    endsAt: formatTimestamp(endsAt, club.timeZone),
    priceTetri,
  };
  if (hasCustomerChange && booking.customerPhone !== oldBooking.customerPhone) {
    await notifyCustomer(transaction, oldBooking, { type: 'bookings.cancelledByClub', actorId });
    await announceEnteredOrder(transaction, booking, booking.customerPhone, {
      type: 'bookings.bookedByClub',
      actorId,
      params,
    });
  } else if (!hasSameSpan(oldBooking, booking) || oldBooking.priceTetri !== priceTetri) {
    const type = hasSameStart(oldBooking, booking)
      ? 'bookings.changedByClub'
      : 'bookings.movedByClub';
    await notifyCustomer(transaction, booking, { type, actorId, params });
  }
}

export async function updateClubBooking(
  context: Context,
  staff: Staff,
  bookingId: string,
  update: BookingUpdate,
): Promise<ClubBookingDetails> {
  await runTransaction(context, async (transaction) => {
    const club = await lockClubCourts(transaction, await beginStaffWrite(transaction, staff));
    const oldBooking = await lockClubBooking(transaction, club.id, bookingId);
    const ledger = await getLedger(transaction.db, bookingId);
    const revision = {
      ...applyBookingUpdate(club, { ...oldBooking, ...ledger }, update, transaction.now),
      club,
      oldBooking,
      hasCustomerChange: await changeBookingCustomer(transaction, staff, oldBooking, update),
      actorId: staff.userId,
    };
    await storeRevision(transaction, revision);
    await announceRevision(transaction, revision);
  });
  return getClubBooking(context, staff.clubId, bookingId);
}
