import type { Context, Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import { processRows } from '../../processRows.ts';
import { getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { isReminderDue } from '../orders/orderRows.ts';
import { selectBookings } from './bookingRows.ts';

function selectDueBookings(db: Database, now: Date) {
  return selectBookings(db)
    .where(isReminderDue(now))
    .where('tournamentId', 'is', null)
    .whereRef('remindedStartsAt', 'is distinct from', 'startsAt');
}

async function sendReminder(transaction: Transaction, bookingId: string): Promise<void> {
  const { db, now } = transaction;
  const booking = await selectDueBookings(db, now)
    .where('orders.id', '=', bookingId)
    .forNoKeyUpdate(['orders', 'bookings'])
    .skipLocked()
    .executeTakeFirst();
  if (!booking) return;
  await db
    .updateTable('bookings')
    .set({ remindedStartsAt: booking.startsAt })
    .where('id', '=', bookingId)
    .execute();
  const courtName = getCourt(await getClub(db, booking.clubId), booking.courtId).name;
  await notifyCustomer(transaction, booking, { type: 'reminders.booking', params: { courtName } });
}

/** Sends one reminder per booking and start time. A booking made within the lead time gets none. */
export async function sendBookingReminders(context: Context, now: Date): Promise<void> {
  await processRows(context, await selectDueBookings(context.db, now).execute(), ({ id }) =>
    runTransaction(context, (transaction) => sendReminder(transaction, id)),
  );
}
