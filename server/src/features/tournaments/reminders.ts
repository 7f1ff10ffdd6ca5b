import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { isInReminderWindow } from '../notifications/reminderWindow.ts';
import { listEntries } from './entryRows.ts';
import { notifyPlayers } from './notifications.ts';
import { TOURNAMENT_COLUMNS } from './tournamentState.ts';

/** Sends one reminder per tournament and start time. One created within the lead time gets none. */
export function sendTournamentReminders(context: Context, now: Date): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const tournaments = await transaction.db
      .updateTable('tournaments')
      .set((eb) => ({ remindedStartsAt: eb.ref('startsAt') }))
      .where('status', '=', sql.lit('open'))
      .where(isInReminderWindow('tournaments', now))
      .whereRef('remindedStartsAt', 'is distinct from', 'startsAt')
      .returning(TOURNAMENT_COLUMNS)
      .execute();
    for (const tournament of tournaments) {
      const { entries } = await listEntries(transaction.db, tournament.id);
      const players = [{ userId: tournament.organiserId }, ...entries];
      await notifyPlayers(transaction, tournament, players, {
        type: 'reminders.tournament',
        actorId: null,
      });
    }
  });
}
