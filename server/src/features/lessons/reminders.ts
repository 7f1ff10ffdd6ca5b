import type { Context, Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import { processRows } from '../../processRows.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { isReminderDue, selectOrders } from '../orders/orderRows.ts';
import { notifyCoach } from './notifications.ts';

function selectDueLessons(db: Database, now: Date) {
  return selectOrders(db)
    .innerJoin('lessons', 'lessons.id', 'orders.id')
    .where(isReminderDue(now))
    .where('isReminded', '=', false);
}

async function sendReminder(transaction: Transaction, lessonId: string): Promise<void> {
  const { db, now } = transaction;
  const order = await selectDueLessons(db, now)
    .where('orders.id', '=', lessonId)
    .forNoKeyUpdate(['orders', 'lessons'])
    .skipLocked()
    .executeTakeFirst();
  if (!order) return;
  await db.updateTable('lessons').set({ isReminded: true }).where('id', '=', lessonId).execute();
  await notifyCustomer(transaction, order, { type: 'reminders.lesson' });
  await notifyCoach(transaction, order, { type: 'reminders.lesson' });
}

/** Reminds the student and the coach once. A lesson booked within the lead time gets no reminder. */
export async function sendLessonReminders(context: Context, now: Date): Promise<void> {
  await processRows(context, await selectDueLessons(context.db, now).execute(), ({ id }) =>
    runTransaction(context, (transaction) => sendReminder(transaction, id)),
  );
}
