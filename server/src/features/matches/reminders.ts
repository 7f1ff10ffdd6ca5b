import { computeShares, findSeatShare } from '@padel/core/domain/billing/shares.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import { processRows } from '../../processRows.ts';
import { isInReminderWindow } from '../notifications/reminderWindow.ts';
import { getSharedOrder } from '../orders/shares/readShares.ts';
import { lockMatch, updateMatch } from './matchState.ts';
import { notifyParticipants } from './notifyParticipants.ts';

function selectDueMatches(db: Database, now: Date) {
  return db
    .selectFrom('matches')
    .select('id')
    .where(sql<SqlBool>`(status = 'open' or status = 'full')`)
    .where(isInReminderWindow('matches', now))
    .whereRef('remindedStartsAt', 'is distinct from', 'startsAt');
}

async function sendReminder(transaction: Transaction, matchId: string): Promise<void> {
  const dueMatch = selectDueMatches(transaction.db, transaction.now).where('id', '=', matchId);
  if (!(await dueMatch.forNoKeyUpdate().skipLocked().executeTakeFirst())) return;
  const match = await lockMatch(transaction, matchId);
  await updateMatch(transaction, matchId, { remindedStartsAt: match.startsAt });
  const { db, now } = transaction;
  const shares = match.bookingId
    ? computeShares(await getSharedOrder(db, match.bookingId), now)
    : [];
  // The organiser of a booked match receives the booking's reminder.
  const seats = match.seats.filter(
    ({ userId }) => !match.bookingId || userId !== match.organiserId,
  );
  const seatsByAmount = Map.groupBy(
    seats,
    ({ occupantId }) => findSeatShare(shares, occupantId)?.unpaidTetri ?? 0,
  );
  for (const [unpaidShareTetri, group] of seatsByAmount) {
    const recipientIds = group.map(({ userId }) => userId);
    await notifyParticipants(transaction, match, {
      type: 'reminders.match',
      recipientIds,
      params: { unpaidShareTetri },
    });
  }
}

/** Sends one reminder per match and start time. A match created within the lead time gets none. */
export async function sendMatchReminders(context: Context, now: Date): Promise<void> {
  await processRows(context, await selectDueMatches(context.db, now).execute(), ({ id }) =>
    runTransaction(context, (transaction) => sendReminder(transaction, id)),
  );
}
