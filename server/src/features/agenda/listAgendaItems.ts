import type { AgendaItem } from '@padel/core/contract/agenda.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { isMatchCancelled } from '../../database/matchExpressions.ts';
import { fetchPage, type Page, type RowRange } from '../../database/pagination.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { attachClubs } from '../clubs/clubSnapshots.ts';
import {
  bindScheduleScope,
  canEndAfter,
  type CommitmentRow,
  type ScheduleParams,
  type ScheduleScope,
  selectCommitments,
} from '../commitments/selectCommitments.ts';
import { ITEM_DETAILS, selectOwnOrders } from './itemDetails.ts';
import { toAgendaItem } from './toAgendaItem.ts';

const IS_OVER = sql<SqlBool>`commitments.status in ('completed', 'cancelled')`;
const SOONEST_FIRST = sql`starts_at, id`;
const NEWEST_FIRST = sql`indexed_at desc, starts_at desc, id`;

/** A match or a tournament stands for the bookings that it uses, and a booking for its cancelled match. */
function isItem({ userId, now }: ScheduleScope): RawBuilder<SqlBool> {
  return sql`case commitments.kind
    when 'booking' then tournament_id is null and ${userId} is distinct from (
      select organiser_id from matches where booking_id = commitments.id and not ${isMatchCancelled(now)})
    else booking_id is null or role <> 'organiser' or status <> 'cancelled' end`;
}

/**
 * An instant that at least `rowCount` past items follow. Without it, the search for a booking with
 * no match would read the whole history of a player who always makes one.
 */
function selectHistoryBound(
  { userId, now }: ScheduleScope,
  rowCount: RawBuilder<number>,
): RawBuilder<Date> {
  return sql`coalesce((
    select match_seats.starts_at from match_seats join matches on id = match_id
    where user_id = ${userId} and matches.ends_at <= ${now} and not ${isMatchCancelled(now)}
    order by match_seats.starts_at desc offset ${rowCount} limit 1), '-infinity')`;
}

/**
 * `buildClauses` restricts the commitments. No page needs more than the first `rowCount` of a source.
 * The table `history` is evaluated once for all sources, and only if the clauses read it.
 */
function prepareItemQuery(
  order: RawBuilder<unknown>,
  buildClauses: (scope: ScheduleScope, rowCount: RawBuilder<number>) => RawBuilder<unknown>,
) {
  return prepareQuery((db, bindParameter: ParameterBinder<ScheduleParams & RowRange>) => {
    const scope = bindScheduleScope(bindParameter);
    const limit = bindParameter('limit');
    const offset = bindParameter('offset');
    const rowCount = sql<number>`${offset}::bigint + ${limit}`;
    const commitments = selectCommitments(scope, buildClauses(scope, rowCount));
    const items = sql<CommitmentRow>`(
      select * from ${commitments} as commitments order by ${order} limit ${limit} offset ${offset})`;
    return db
      .with('history', () => sql`(select ${selectHistoryBound(scope, rowCount)} as bound)`)
      .selectFrom(items.as('items'))
      .selectAll()
      .select([
        sql<string>`(select revision from clubs where id = items.club_id)`.as('revision'),
        ITEM_DETAILS.as('details'),
        selectOwnOrders(scope.userId).as('ownOrders'),
      ])
      .orderBy(order);
  });
}

const ITEM_QUERIES = {
  upcoming: prepareItemQuery(
    SOONEST_FIRST,
    (scope) => sql`where ${canEndAfter(scope.now)} and not ${IS_OVER} and ${isItem(scope)}`,
  ),
  past: prepareItemQuery(
    NEWEST_FIRST,
    (scope, rowCount) =>
      sql`where indexed_at >= (select bound from history) and ${IS_OVER} and ${isItem(scope)}
        order by ${NEWEST_FIRST} limit ${rowCount}`,
  ),
};

export async function listAgendaItems(
  db: Database,
  params: ScheduleParams,
  query: RouteQuery<'GET /me/agenda'>,
): Promise<Page<AgendaItem>> {
  const { items, nextCursor } = await fetchPage(
    query,
    async (range) => (await ITEM_QUERIES[query.period](db, { ...params, ...range })).rows,
  );
  const rows = await attachClubs(db, items);
  return { items: rows.map((row) => toAgendaItem(row, params)), nextCursor };
}
