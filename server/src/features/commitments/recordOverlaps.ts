import { addMinutes, MINUTES_PER_DAY, type TimeSpan } from '@padel/core/domain/dates.ts';
import { type Commitment, listConflicts } from '@padel/core/domain/overlaps.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { belongsToUser, hasTrait, isInForce } from '../orders/orderRows.ts';

async function listCommitments({ db, now }: Transaction, userId: string, span: TimeSpan) {
  // Nothing lasts more than a day, which bounds the index ranges.
  const earliestStart = addMinutes(span.startsAt, -MINUTES_PER_DAY);
  const overlapsSpan = (table: string) => sql`${sql.table(table)}.ends_at > ${span.startsAt}
    and ${sql.table(table)}.starts_at < ${span.endsAt} and ${sql.table(table)}.starts_at > ${earliestStart}`;
  const { rows } = await sql<Commitment & TimeSpan>`
    select kind::text, id, club_id, starts_at, ends_at, null::uuid as booking_id,
        (select tournament_id from bookings where id = orders.id)
      from orders
      where (${belongsToUser(userId)} and ${hasTrait('occupiesCustomer')}
          or coach_id = ${userId} and ${hasTrait('occupiesCoach')})
        and ${overlapsSpan('orders')} and status <> 'held' and ${isInForce(now)}
    union all select 'match', id, club_id, matches.starts_at, matches.ends_at, booking_id, null
      from match_seats join matches on id = match_id
      where user_id = ${userId} and ${overlapsSpan('match_seats')} and match_status <> 'cancelled'
    union all select 'tournament', tournaments.id, club_id, starts_at, ends_at, null, null
      from tournament_entries join tournaments on tournaments.id = tournament_id
      where user_id = ${userId} and ${overlapsSpan('tournaments')} and status in ('open', 'running')
    order by starts_at, id`.execute(db);
  return rows;
}

/** Warns the acting user, through effects, of whatever else they have during `proposal`. */
export async function recordOverlaps(
  transaction: Transaction,
  userId: string,
  proposal: Commitment & TimeSpan,
): Promise<void> {
  if (!transaction.showsEffects) return;
  const commitments = await listCommitments(transaction, userId, proposal);
  for (const conflict of listConflicts(commitments, proposal)) {
    const { name, timeZone } = await getClub(transaction.db, conflict.clubId);
    transaction.recordEffect({
      type: `${conflict.kind}Overlaps`,
      params: { name, ...formatTimeSpan(conflict, timeZone) },
    });
  }
}
