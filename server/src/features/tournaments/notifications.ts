import { addMinutes } from '@padel/core/domain/dates.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { notifyUsers, REMINDER_LEAD_MINUTES } from '../notifications/notifyUsers.ts';
import { listEntries } from './entryRows.ts';
import { TOURNAMENT_COLUMNS, type TournamentRow } from './tournamentState.ts';

/** The translation of `type` can use `clubName`, `startsAt` and the given `params`. */
type Message = {
  type: NotificationType;
  actorId: string | null;
  params?: Record<string, string | number>;
};

export async function notifyPlayers(
  transaction: Transaction,
  { id, clubId, startsAt }: TournamentRow,
  players: readonly { userId: string | null }[],
  { params, ...message }: Message,
): Promise<void> {
  const club = await getClub(transaction.db, clubId);
  const userIds = players.map(({ userId }) => userId);
  await notifyUsers(transaction, userIds, {
    ...message,
    path: `/tournaments/${id}`,
    params: { clubName: club.name, startsAt: formatTimestamp(startsAt, club.timeZone), ...params },
  });
}

/** Notifies the organiser, the entries and the waitlist. */
export async function notifyParticipants(
  transaction: Transaction,
  tournament: TournamentRow,
  message: Message,
): Promise<void> {
  const { entries, waitlist } = await listEntries(transaction.db, tournament.id);
  const participants = [{ userId: tournament.organiserId }, ...entries, ...waitlist];
  await notifyPlayers(transaction, tournament, participants, message);
}

/** Sends one reminder per tournament and start time. One created within the lead time gets none. */
export function sendTournamentReminders(context: Context, now: Date): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const tournaments = await transaction.db
      .updateTable('tournaments')
      .set((eb) => ({ remindedStartsAt: eb.ref('startsAt') }))
      .where('status', '=', sql.lit('open'))
      .where('startsAt', '>', now)
      .where('startsAt', '<=', addMinutes(now, REMINDER_LEAD_MINUTES))
      .whereRef('remindedStartsAt', 'is distinct from', 'startsAt')
      .where(
        'createdAt',
        '<',
        sql<Date>`starts_at - make_interval(mins => ${REMINDER_LEAD_MINUTES})`,
      )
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
