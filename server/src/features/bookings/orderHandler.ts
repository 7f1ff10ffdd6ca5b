import { computeBalance } from '@padel/core/domain/billing/ledger.ts';
import { applyGracePeriod } from '@padel/core/domain/cancellation.ts';
import type { OrderHandler, OrderRow, SubmittedState } from '../../orderHandlers.ts';
import { findCourtPrice } from '../availability/quoteCourtTime.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { discardHeldNotifications } from '../notifications/coalescing.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { lockCourts } from '../reservations/lockCourts.ts';
import { reserveFreeCourts, setReservationExpiry } from '../reservations/writeReservations.ts';
import { getBookingRow } from './bookingRows.ts';
import { buildBookingParams, moveBooking } from './moveBooking.ts';

/** A checkout becomes a booking at `bookedAt`, so its grace period starts then. */
function buildConfirmedState(
  { startsAt, freeCancellationUntil }: OrderRow,
  bookedAt: Date,
): SubmittedState {
  return {
    status: 'confirmed',
    holdExpiresAt: null,
    freeCancellationUntil: applyGracePeriod(freeCancellationUntil, { bookedAt, startsAt }),
  };
}

export const bookingOrderHandler: OrderHandler = {
  // Staff move only confirmed bookings, so a checkout's court is still current after the lock.
  async lockResources(transaction, { id }) {
    await lockCourts(transaction, [(await getBookingRow(transaction.db, id)).courtId]);
  },

  async confirmReservation(transaction, order) {
    const isReserved = await setReservationExpiry(transaction, order.id, null);
    return isReserved ? buildConfirmedState(order, transaction.now) : undefined;
  },

  async restoreReservation(transaction, { id, clubId }) {
    const booking = await getBookingRow(transaction.db, id);
    const club = await getClub(transaction.db, clubId);
    if (club.status !== 'active' || findCourtPrice(club, booking.courtId, booking) === undefined)
      return undefined;
    const reservations = await reserveFreeCourts(transaction, club, [
      { ...booking, kind: 'booking', ownerId: id },
    ]);
    return reservations.length > 0 ? buildConfirmedState(booking, transaction.now) : undefined;
  },

  async releaseReservation(
    transaction,
    { id: bookingId, userId },
    { reason, actorId, shareReturns },
  ) {
    // A cancellation by the player, or with a series, sends no message that would supersede these.
    if (userId)
      await discardHeldNotifications(transaction, `/bookings/${bookingId}`, { userIds: [userId] });
    await transaction.emitEvent('bookingCancelled', { bookingId, reason, actorId, shareReturns });
  },

  async moveToCourt(transaction, { id, clubId }, { courtId, actorId }) {
    const { db } = transaction;
    const club = await getClub(db, clubId);
    const booking = await getBookingRow(db, id);
    await moveBooking(transaction, club, booking, { ...booking, courtId }, actorId);
    const { priceTetri } = computeBalance(await getLedger(db, id));
    const params = buildBookingParams(club, { ...booking, courtId, priceTetri });
    await notifyCustomer(transaction, booking, { type: 'bookings.movedByClub', actorId, params });
  },

  async announceSubmission(transaction, order, { isRestored }) {
    if (isRestored)
      await notifyCustomer(transaction, order, { type: 'bookings.latePaymentConfirmed' });
  },

  async announceCancellation(transaction, order, { reason, actorId, ...params }) {
    if (reason !== 'club') return;
    const type =
      params.refundTetri > 0 ? 'bookings.cancelledWithRefund' : 'bookings.cancelledByClub';
    await notifyCustomer(transaction, order, { type, actorId, params });
  },
};
