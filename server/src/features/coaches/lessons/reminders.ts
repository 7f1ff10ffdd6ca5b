import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../../context.ts';
import { runTransaction } from '../../../database/transaction.ts';
import { isInReminderWindow } from '../../notifications/reminderWindow.ts';
import { selectLessonsForUpdate, updateLesson } from './lessonState.ts';
import { notifyCoach, notifyStudent } from './notifications.ts';

/** Reminds the student and the coach once. A lesson booked within the lead time gets no reminder. */
export function sendLessonReminders(context: Context, now: Date): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const lessons = await selectLessonsForUpdate(transaction)
      // Lets the planner use the index on (club_id, starts_at).
      .where(sql<SqlBool>`club_id = any(array(select id from clubs))`)
      .where(isInReminderWindow(now))
      .where((eb) => eb.and({ status: 'confirmed', isReminded: false }))
      .skipLocked()
      .execute();
    for (const lesson of lessons) {
      await updateLesson(transaction, lesson, { isReminded: true });
      await notifyStudent(transaction, lesson, { type: 'reminders.lesson' });
      await notifyCoach(transaction, lesson, { type: 'reminders.lesson' });
    }
  });
}
