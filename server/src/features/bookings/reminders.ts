import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { isReminderDue } from '../orders/orderRows.ts';
import { selectBookings } from './bookingRows.ts';

/** Sends one reminder per booking and start time. A booking made within the lead time gets none. */
export function sendBookingReminders(context: Context, now: Date): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    const bookings = await selectBookings(db)
      .where(isReminderDue(now))
      .where('tournamentId', 'is', null)
      .whereRef('remindedStartsAt', 'is distinct from', 'startsAt')
      .forNoKeyUpdate(['orders', 'bookings'])
      .skipLocked()
      .execute();
    for (const booking of bookings) {
      await db
        .updateTable('bookings')
        .set({ remindedStartsAt: booking.startsAt })
        .where('id', '=', booking.id)
        .execute();
      const courtName = getCourt(await getClub(db, booking.clubId), booking.courtId).name;
      await notifyCustomer(transaction, booking, {
        type: 'reminders.booking',
        params: { courtName },
      });
    }
  });
}
