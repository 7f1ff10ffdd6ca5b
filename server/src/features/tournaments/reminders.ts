import { sql, type SqlBool } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { processRows } from '../../processRows.ts';
import { isInReminderWindow } from '../notifications/reminderWindow.ts';
import { notifyParticipants } from './notifications.ts';
import { TOURNAMENT_COLUMNS } from './tournamentState.ts';

function isReminderDue(now: Date) {
  return sql<SqlBool>`status = 'open' and ${isInReminderWindow('tournaments', now)}
    and reminded_starts_at is distinct from starts_at`;
}

async function sendReminder(transaction: Transaction, tournamentId: string): Promise<void> {
  const { db, now } = transaction;
  const tournament = await db
    .updateTable('tournaments')
    .set((eb) => ({ remindedStartsAt: eb.ref('startsAt') }))
    .where('id', '=', tournamentId)
    .where(isReminderDue(now))
    .returning(TOURNAMENT_COLUMNS)
    .executeTakeFirst();
  if (tournament)
    await notifyParticipants(transaction, tournament, { type: 'reminders.tournament' });
}

/** Sends one reminder per tournament and start time. One created within the lead time gets none. */
export async function sendTournamentReminders(context: Context, now: Date): Promise<void> {
  const tournaments = context.db.selectFrom('tournaments').select('id').where(isReminderDue(now));
  await processRows(context, await tournaments.execute(), ({ id }) =>
    runTransaction(context, (transaction) => sendReminder(transaction, id)),
  );
}
