import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { isReminderDue, selectOrders } from '../orders/orderRows.ts';
import { notifyCoach } from './notifications.ts';

/** Reminds the student and the coach once. A lesson booked within the lead time gets no reminder. */
export function sendLessonReminders(context: Context, now: Date): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    const orders = await selectOrders(db)
      .innerJoin('lessons', 'lessons.id', 'orders.id')
      .where(isReminderDue(now))
      .where('isReminded', '=', false)
      .forNoKeyUpdate(['orders', 'lessons'])
      .skipLocked()
      .execute();
    for (const order of orders) {
      await db
        .updateTable('lessons')
        .set({ isReminded: true })
        .where('id', '=', order.id)
        .execute();
      await notifyCustomer(transaction, order, { type: 'reminders.lesson' });
      await notifyCoach(transaction, order, { type: 'reminders.lesson' });
    }
  });
}
