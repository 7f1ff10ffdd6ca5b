import type { AgendaItem } from '@padel/core/contract/agenda.ts';
import { TOURNAMENT_OVERRUN_MINUTES } from '@padel/core/domain/agenda.ts';
import type { TimeSpan } from '@padel/core/domain/dates.ts';
import type { Commitment } from '@padel/core/domain/overlaps.ts';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
// The one definition of what a user takes part in. The agenda and the overlap warnings both read it.
import { isMatchCancelled } from '../../database/matchExpressions.ts';
import type { ParameterBinder } from '../../database/prepareQuery.ts';
import { hasTrait, isInForce, listOwnerConditions } from '../orders/orderRows.ts';

export type CommitmentRow = Required<Commitment> & TimeSpan & Pick<AgendaItem, 'role' | 'status'>;
export type ScheduleParams = { userId: string; now: Date };
export type ScheduleScope = Readonly<{ userId: RawBuilder<string>; now: RawBuilder<Date> }>;

export function bindScheduleScope(bindParameter: ParameterBinder<ScheduleParams>): ScheduleScope {
  return {
    userId: bindParameter('userId'),
    now: sql`${bindParameter('now')}::timestamptz`,
  };
}

// A source reads one range of an index whose last column it selects as `indexed_at`.
const SOURCE_COLUMNS = sql`kind, id, club_id, starts_at, ends_at, booking_id, tournament_id, status, role, indexed_at`;

function listOrderSources({ userId, now }: ScheduleScope) {
  const columns = sql`kind::text, id, club_id, starts_at, ends_at, null::uuid,
    (select tournament_id from bookings where id = orders.id),
    case when not ${isInForce(now)} then 'cancelled'
      when ends_at <= ${now} then 'completed' else status end`;
  return [
    ...listOwnerConditions(userId).map(
      (isOwner) => sql`select ${columns}, 'player', ends_at from orders
        where ${isOwner} and ${hasTrait('occupiesCustomer')}
          and (submitted_at is not null or ${isInForce(now)})`,
    ),
    sql`select ${columns}, 'coach', starts_at from orders
      where coach_id = ${userId} and ${hasTrait('occupiesCoach')} and submitted_at is not null`,
  ];
}

function listMatchSources({ userId, now }: ScheduleScope) {
  const columns = sql`'match', id, club_id, matches.starts_at, matches.ends_at, booking_id, null::uuid,
    case when ${isMatchCancelled(now)} then 'cancelled'
      when matches.ends_at <= ${now} then 'completed' else 'confirmed' end,
    case organiser_id when ${userId} then 'organiser' else 'player' end`;
  return [
    sql`select ${columns}, match_seats.starts_at
      from match_seats join matches on id = match_id where user_id = ${userId}`,
    sql`select ${columns}, starts_at from matches where organiser_id = ${userId}`,
  ];
}

/** A tournament that has not started by its end is not held. */
function listTournamentSources({ userId, now }: ScheduleScope) {
  const overrun = sql`make_interval(mins => ${sql.lit(TOURNAMENT_OVERRUN_MINUTES)})`;
  const columns = sql`'tournament', tournaments.id, club_id, starts_at, ends_at, null::uuid, null::uuid,
    case when status = 'open' and ends_at > ${now}
        or status = 'running' and ends_at + ${overrun} > ${now} then 'confirmed'
      when status in ('running', 'finished') then 'completed' else 'cancelled' end`;
  const entrantRole = sql`case when organiser_id = ${userId} then 'organiser'
    when is_waitlisted then 'waitlisted' else 'player' end`;
  return [
    sql`select ${columns}, ${entrantRole}, tournament_starts_at
      from tournament_entries join tournaments on tournaments.id = tournament_id where user_id = ${userId}`,
    sql`select ${columns}, 'organiser', starts_at from tournaments where organiser_id = ${userId}`,
  ];
}

/** A condition on `commitments`. Nothing lasts more than a day, which bounds the index ranges. */
export function canEndAfter(instant: RawBuilder<Date>): RawBuilder<SqlBool> {
  return sql`commitments.indexed_at > ${instant}::timestamptz - interval '24 hours'`;
}

/**
 * A subquery for the user's commitments of any status. `clauses`, from `where` on, restrict each
 * source under the name `commitments`. They must bound or order `indexed_at`, its start or its end.
 */
export function selectCommitments(
  scope: ScheduleScope,
  clauses: RawBuilder<unknown>,
): RawBuilder<CommitmentRow> {
  const sources = [listOrderSources, listMatchSources, listTournamentSources]
    .flatMap((listSources) => listSources(scope))
    .map(
      (source) => sql`(select * from (${source}) as commitments (${SOURCE_COLUMNS}) ${clauses})`,
    );
  return sql`(${sql.join(sources, sql` union `)})`;
}
