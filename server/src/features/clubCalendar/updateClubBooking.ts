import type { ClubBookingDetails } from '@padel/core/contract/clubBookings.ts';
import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { notifyCustomer } from '../bookings/notifyCustomer.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import {
  releaseReservations,
  reserveCourts,
  updateReservations,
} from '../reservations/writeReservations.ts';
import {
  applyBookingUpdate,
  type BookingUpdate,
  hasSameSpan,
  hasSameStart,
} from './applyBookingUpdate.ts';
import { type BookingChange, logBookingChange } from './bookingHistory.ts';
import { type ClubBookingRow, getDebtorId } from './bookingRows.ts';
import { getClubBooking } from './readClubBookings.ts';
import { lockClubBooking, lockClubCourts } from './staffLocks.ts';

type Revision = Readonly<{
  club: Club;
  before: ClubBookingRow;
  after: ClubBookingRow;
  actorId: string;
}>;

function listChanges({ club, before, after }: Revision): BookingChange[] {
  const changes: BookingChange[] = [];
  if (!hasSameStart(before, after)) {
    const params = {
      fromCourtName: getCourt(club, before.courtId).name,
      toCourtName: getCourt(club, after.courtId).name,
      from: formatTimestamp(before.startsAt, club.timeZone),
      to: formatTimestamp(after.startsAt, club.timeZone),
    };
    changes.push({ action: 'moved', params });
  }
  const durations = { from: getDurationMinutes(before), to: getDurationMinutes(after) };
  if (durations.from !== durations.to)
    changes.push({ action: 'durationChanged', params: durations });
  const prices = { from: before.priceTetri, to: after.priceTetri };
  if (prices.from !== prices.to) changes.push({ action: 'priceChanged', params: prices });
  const textFields = ['customerName', 'customerPhone', 'note'] as const;
  if (textFields.some((field) => before[field] !== after[field]))
    changes.push({ action: 'detailsEdited' });
  return changes;
}

async function storeRevision(transaction: Transaction, revision: Revision): Promise<void> {
  const { club, before, after, actorId } = revision;
  const { id: bookingId, courtId, startsAt, endsAt } = after;
  const span = { courtId, startsAt, endsAt };
  await transaction.db
    .updateTable('bookings')
    .set({
      ...span,
      priceTetri: after.priceTetri,
      freeCancellationUntil: after.freeCancellationUntil,
      isNoShow: after.isNoShow,
      customerName: after.customerName,
      customerPhone: after.customerPhone,
      note: after.note,
    })
    .where('id', '=', bookingId)
    .execute();
  for (const change of listChanges(revision))
    await logBookingChange(transaction, bookingId, actorId, change);

  if (!hasSameSpan(before, after)) {
    // Releasing first lets the new span overlap the old one. A conflict rolls both back.
    await releaseReservations(transaction, bookingId, actorId);
    await reserveCourts(transaction, club.id, [{ ...span, kind: 'booking', ownerId: bookingId }]);
    await transaction.emitEvent('bookingMoved', { ...span, bookingId, actorId });
  }
  await updateReservations(transaction, bookingId, { debtorId: getDebtorId(after) });
}

/** A correction of a booking that is over sends no message. */
async function notifyOfRevision(
  transaction: Transaction,
  { club, before, after, actorId }: Revision,
): Promise<void> {
  const isUnchanged = hasSameSpan(before, after) && before.priceTetri === after.priceTetri;
  if (isUnchanged || after.endsAt <= transaction.now) return;
  await notifyCustomer(transaction, after, {
    type: hasSameStart(before, after) ? 'bookings.changedByClub' : 'bookings.movedByClub',
    actorId,
    params: { endsAt: formatTimestamp(after.endsAt, club.timeZone), priceTetri: after.priceTetri },
  });
}

export async function updateClubBooking(
  context: Context,
  staff: Staff,
  bookingId: string,
  update: BookingUpdate,
): Promise<ClubBookingDetails> {
  await runTransaction(context, async (transaction) => {
    const club = await lockClubCourts(transaction, await beginStaffWrite(transaction, staff));
    const before = await lockClubBooking(transaction, club.id, bookingId);
    const after = applyBookingUpdate(club, before, update, transaction.now);
    const revision = { club, before, after, actorId: staff.userId };
    await storeRevision(transaction, revision);
    await notifyOfRevision(transaction, revision);
  });
  return getClubBooking(context, staff.clubId, bookingId);
}
