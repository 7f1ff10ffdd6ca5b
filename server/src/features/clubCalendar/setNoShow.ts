import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import { computeCustomerDue } from '@padel/core/domain/billing/payments.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { setNoShow } from '../orders/cancelOrder.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { getClubBooking } from './readClubBookings.ts';
import { lockWeeksInScope } from './seriesWeeks.ts';

export async function setBookingNoShow(
  context: Context,
  staff: Staff,
  bookingId: string,
  isNoShow: boolean,
): Promise<ClubBookingDetails> {
  const actorId = staff.userId;
  await runTransaction(context, async (transaction) => {
    await beginStaffWrite(transaction, staff);
    const { booking } = await lockWeeksInScope(transaction, staff.clubId, bookingId);
    if (booking.isNoShow === isNoShow) return;
    await setNoShow(transaction, booking, isNoShow, actorId);
    const type = isNoShow ? 'bookings.markedNoShow' : 'bookings.noShowRemoved';
    const params = { balanceTetri: computeCustomerDue(await getLedger(transaction.db, bookingId)) };
    await notifyCustomer(transaction, booking, { type, actorId, params });
  });
  return getClubBooking(context, staff.clubId, bookingId);
}
