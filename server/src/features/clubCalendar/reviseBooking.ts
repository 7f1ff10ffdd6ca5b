import { splitAmountDue, sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Transaction } from '../../context.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { buildBookingParams, hasSameSpan, moveBooking } from '../bookings/moveBooking.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { addCharges } from '../ledger/writeLedger.ts';
import { discardHeldNotifications } from '../notifications/coalescing.ts';
import { setNoShow } from '../orders/cancelOrder.ts';
import { logOrderEvent, logReduction } from '../orders/orderEvents.ts';
import { publishOrderUpdate } from '../orders/orderRows.ts';
import type { Revision } from './announceRevisions.ts';
import {
  applyBookingUpdate,
  type BookingUpdate,
  planBookingCharges,
} from './applyBookingUpdate.ts';
import { changeBookingCustomer } from './bookingCustomers.ts';
import { type ClubBookingRow, getClubBookingRow } from './bookingRows.ts';

/** Stores and logs `update` for one locked booking. The caller notifies. */
export async function reviseBooking(
  transaction: Transaction,
  staff: Staff,
  club: Club,
  oldBooking: ClubBookingRow,
  update: BookingUpdate,
): Promise<Revision> {
  const { db, now } = transaction;
  const { id } = oldBooking;
  const actorId = staff.userId;
  const ledger = await getLedger(db, id);
  const { charges, newBooking } = applyBookingUpdate(
    club,
    { ...oldBooking, ...ledger },
    update,
    now,
  );
  const { note, isNoShow } = newBooking;
  const hasCustomerChange = await changeBookingCustomer(transaction, staff, oldBooking, update);
  if (hasCustomerChange)
    await transaction.emitEvent('bookingCustomerChanged', {
      bookingId: id,
      formerUserId: oldBooking.userId,
      actorId,
    });

  await addCharges(transaction, oldBooking, charges, actorId);
  // A no-show's fee follows the new price, and ends with a move into the future.
  if (oldBooking.isNoShow && (charges.length > 0 || !isNoShow))
    await setNoShow(transaction, oldBooking, isNoShow, actorId);
  if (oldBooking.isNoShow && !isNoShow)
    await discardHeldNotifications(transaction, `/bookings/${id}`, {
      types: ['bookings.markedNoShow'],
    });
  await moveBooking(transaction, club, oldBooking, newBooking, actorId);
  if (note !== oldBooking.note)
    await db.updateTable('bookings').set({ note }).where('id', '=', id).execute();

  const prices = { from: oldBooking.priceTetri, to: newBooking.priceTetri };
  if (prices.from !== prices.to) {
    logOrderEvent(transaction, oldBooking, actorId, { action: 'priceChanged', params: prices });
    const hasNewTime = !hasSameSpan(oldBooking, { ...newBooking, courtId: oldBooking.courtId });
    await transaction.emitEvent('bookingRepriced', { bookingId: id, hasNewTime, actorId });
  }
  // Added time below its list price is a reduction, even if the total rises.
  const listCharges = planBookingCharges(club, { ...oldBooking, ...ledger }, newBooking) ?? [];
  const reductionTetri = prices.from + Math.max(0, sumAmounts(listCharges)) - prices.to;
  logReduction(transaction, oldBooking, actorId, { action: 'priceReduced', reductionTetri });
  if (hasCustomerChange || note !== oldBooking.note)
    logOrderEvent(transaction, oldBooking, actorId, { action: 'detailsEdited' });
  publishOrderUpdate(transaction, oldBooking);
  return { oldBooking, newBooking: await getClubBookingRow(db, club.id, id) };
}

/** Each effect names the value that it replaces, so that a week that changes meanwhile is confirmed again. */
function recordWeekEffects(
  { recordEffect }: Transaction,
  club: Club,
  { oldBooking, newBooking }: Revision,
): void {
  const describeBooking = (booking: ClubBookingRow) => ({
    ...buildBookingParams(club, booking),
    startsAt: formatTimestamp(booking.startsAt, club.timeZone),
    name: booking.customerName,
  });
  const old = describeBooking(oldBooking);
  const params = {
    ...describeBooking(newBooking),
    oldCourtName: old.courtName,
    oldStartsAt: old.startsAt,
    oldEndsAt: old.endsAt,
    oldPriceTetri: old.priceTetri,
    oldCustomerId: oldBooking.customerId,
  };
  if (!hasSameSpan(oldBooking, newBooking)) recordEffect({ type: 'weekMoved', params });
  else if (old.priceTetri !== params.priceTetri) recordEffect({ type: 'weekRepriced', params });
  if (oldBooking.customerId !== newBooking.customerId)
    recordEffect({ type: 'weekReassigned', params });
}

export function recordSeriesEffects(
  transaction: Transaction,
  club: Club,
  revisions: readonly Revision[],
): void {
  const amountTetri = revisions
    .filter(({ oldBooking, newBooking }) => newBooking.priceTetri < oldBooking.priceTetri)
    .reduce((sum, { newBooking }) => sum + splitAmountDue(newBooking.dueTetri).overpaidTetri, 0);
  if (amountTetri > 0) transaction.recordEffect({ type: 'weeksOverpaid', params: { amountTetri } });
  for (const revision of revisions) recordWeekEffects(transaction, club, revision);
}
