import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { isInForce } from '../orders/orderRows.ts';
import { IS_ACTIVE } from '../tournaments/listTournaments.ts';

/** Returns the accounts, other than `actorId`, with an upcoming order, lesson, seat or entry at the club. */
async function listVisitorIds({ db, now }: Transaction, clubId: string, actorId: string) {
  const { rows } = await sql<{ userId: string }>`
    select user_id from (
      select unnest(array[coalesce(booker_id, customers.user_id), orders.coach_id]) as user_id
      from orders join customers on customers.id = customer_id
      where orders.club_id = ${clubId} and starts_at > ${now} and ${isInForce(now)}
      union select user_id from matches join match_seats on match_id = matches.id
      where club_id = ${clubId} and matches.starts_at > ${now} and (status = 'open' or status = 'full')
      union select user_id from tournaments join tournament_entries on tournament_id = tournaments.id
      where club_id = ${clubId} and tournaments.starts_at > ${now} and ${IS_ACTIVE}
    ) as visitors where user_id <> ${actorId}`.execute(db);
  return rows.map(({ userId }) => userId);
}

export async function announceAddressChange(
  transaction: Transaction,
  club: Club,
  actorId: string,
): Promise<void> {
  const userIds = await listVisitorIds(transaction, club.id, actorId);
  if (userIds.length === 0) return;
  transaction.recordEffect({ type: 'clubAddressChanged', params: { playerCount: userIds.length } });
  await notifyUsers(transaction, userIds, {
    type: 'bookings.clubAddressChanged',
    params: { address: club.address },
    path: `/clubs/${club.id}`,
    club,
    actorId,
  });
}
