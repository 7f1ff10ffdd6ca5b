import type {
  ClubBookingDetails,
  DeskBalance,
  DeskPayment,
} from '@padel/core/contract/clubBookings.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { createIdempotently, type IdempotentRequest } from '../../http/idempotency.ts';
import { computeAmountDue } from '../bookings/bookingState.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { updateReservations } from '../reservations/writeReservations.ts';
import { logBookingChange } from './bookingHistory.ts';
import { getDebtorId } from './bookingRows.ts';
import { getClubBooking } from './readClubBookings.ts';
import { lockClubBooking } from './staffLocks.ts';

/** Returns the amount of `payment`, negative for a return. Throws if it exceeds what the balance allows. */
export function getSignedAmount(
  { amountTetri, isReturn }: DeskPayment,
  { dueTetri, deskPaidTetri }: Omit<DeskBalance, 'overpaidTetri'>,
): number {
  const maxTetri = isReturn ? deskPaidTetri : dueTetri;
  if (amountTetri > maxTetri) {
    const code = isReturn ? 'desk_return_exceeds_paid' : 'desk_payment_exceeds_due';
    throw new ApiError(code, { field: 'amountTetri', maxTetri });
  }
  return isReturn ? -amountTetri : amountTetri;
}

export async function recordDeskPayment(
  context: Context,
  staff: Staff,
  payment: DeskPayment & { bookingId: string },
  idempotency?: IdempotentRequest,
): Promise<ClubBookingDetails> {
  const { bookingId, amountTetri, method, isReturn } = payment;
  await createIdempotently(context, idempotency, async (transaction, id) => {
    const { db, now } = transaction;
    await beginStaffWrite(transaction, staff);
    const booking = await lockClubBooking(transaction, staff.clubId, bookingId);
    if (!isReturn && booking.status !== 'confirmed') throw new ApiError('booking_not_confirmed');

    const signedTetri = getSignedAmount(payment, {
      ...booking,
      dueTetri: computeAmountDue(booking),
    });
    const deskPaidTetri = booking.deskPaidTetri + signedTetri;
    await db
      .insertInto('deskPayments')
      .values({ id, bookingId, amountTetri: signedTetri, method, createdAt: now })
      .execute();
    await db.updateTable('bookings').set({ deskPaidTetri }).where('id', '=', bookingId).execute();
    await updateReservations(transaction, bookingId, {
      debtorId: getDebtorId({ ...booking, deskPaidTetri }),
    });
    await logBookingChange(transaction, bookingId, staff.userId, {
      action: isReturn ? 'paymentReturned' : 'paid',
      params: { amountTetri, method },
    });
    if (booking.userId) transaction.publishUpdate(`user:${booking.userId}`);
  });
  return getClubBooking(context, staff.clubId, bookingId);
}
