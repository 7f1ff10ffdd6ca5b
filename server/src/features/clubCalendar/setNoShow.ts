import type { ClubBookingDetails } from '@padel/core/contract/clubBookings.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { notifyCustomer } from '../bookings/notifyCustomer.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { logBookingChange } from './bookingHistory.ts';
import { getClubBooking } from './readClubBookings.ts';
import { lockClubBooking } from './staffLocks.ts';

export async function setNoShow(
  context: Context,
  staff: Staff,
  bookingId: string,
  isNoShow: boolean,
): Promise<ClubBookingDetails> {
  await runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await beginStaffWrite(transaction, staff);
    const booking = await lockClubBooking(transaction, staff.clubId, bookingId);
    if (booking.isNoShow === isNoShow) return;
    if (booking.status !== 'confirmed') throw new ApiError('booking_not_confirmed');
    if (booking.startsAt > now) throw new ApiError('booking_not_started');

    await db.updateTable('bookings').set({ isNoShow }).where('id', '=', bookingId).execute();
    const actorId = staff.userId;
    await logBookingChange(transaction, bookingId, actorId, {
      action: isNoShow ? 'noShowMarked' : 'noShowCleared',
    });
    if (isNoShow)
      await notifyCustomer(transaction, booking, { type: 'bookings.markedNoShow', actorId });
  });
  return getClubBooking(context, staff.clubId, bookingId);
}
