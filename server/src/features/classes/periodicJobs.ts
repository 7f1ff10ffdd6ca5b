import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { processRows } from '../../processRows.ts';
import { isInReminderWindow } from '../notifications/reminderWindow.ts';
import { cancelOrder } from '../orders/cancelOrder.ts';
import { cancelEmptyClasses } from './cancelEmptyClasses.ts';
import { findClosedError, IS_CLASS, lockClass } from './classRows.ts';
import { markClassChanged } from './markClassChanged.ts';
import { notifyClass } from './notifications.ts';

/** Stores the result of each minimum check that is due, which readers already derive. */
export async function applyMinimumChecks(context: Context, now: Date): Promise<void> {
  const classes = await context.db
    .selectFrom('classes')
    .innerJoin('orders', 'orders.id', 'classes.id')
    .select(['classes.id', 'coachId'])
    .where('minimumCheckAt', '<=', now)
    .execute();
  await processRows(context, classes, ({ id }) =>
    runTransaction(context, async (transaction) => {
      const classRow = await lockClass(transaction, id);
      if (classRow.isBelowMinimum)
        await cancelOrder(transaction, classRow, { reason: 'below_minimum', actorId: null });
      await transaction.db
        .updateTable('classes')
        .set({ minimumCheckAt: null })
        .where('id', '=', id)
        .execute();
      markClassChanged(transaction, classRow);
    }),
  );
  const coachIds = new Set(classes.flatMap(({ coachId }) => coachId ?? []));
  await processRows(
    context,
    Array.from(coachIds, (id) => ({ id })),
    ({ id }) => runTransaction(context, (transaction) => cancelEmptyClasses(transaction, id)),
  );
}

/** Reminds the coach and the students once. A class that was created within the lead time gets no reminder. */
export async function sendClassReminders(context: Context, now: Date): Promise<void> {
  const classes = await context.db
    .selectFrom('orders')
    .innerJoin('classes', 'classes.id', 'orders.id')
    .select('orders.id')
    .where(IS_CLASS)
    .where(isInReminderWindow('orders', now))
    .where((eb) => eb.and({ status: 'confirmed', isReminded: false }))
    .execute();
  await processRows(context, classes, ({ id }) =>
    runTransaction(context, async (transaction) => {
      const classRow = await lockClass(transaction, id);
      const { numUpdatedRows } = await transaction.db
        .updateTable('classes')
        .set({ isReminded: true })
        .where((eb) => eb.and({ id, isReminded: false }))
        .executeTakeFirst();
      if (numUpdatedRows && !findClosedError(classRow, transaction.now))
        await notifyClass(transaction, classRow, { type: 'reminders.class' });
    }),
  );
}
