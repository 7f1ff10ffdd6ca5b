import type { TournamentSummary } from '@padel/core/contract/tournamentViews.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { expressionBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import type { Operand } from '../../database/expressions.ts';
import { type Page, selectPage } from '../../database/pagination.ts';
import type { Database, Tables } from '../../database/schema.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { attachClubs } from '../clubs/clubSnapshots.ts';
import { getCity } from '../users/cities.ts';
import { SUMMARY_COLUMNS } from './tournamentState.ts';

/** Literal values let the planner use the partial index. */
export const IS_ACTIVE = sql<SqlBool>`tournaments.status in ('open', 'running')`;

export const ENTRY_COUNT = sql<number>`(
  select count(*) from tournament_entries where tournament_id = tournaments.id and not is_waitlisted)`;

const TEAM_COUNT = sql<number>`(
  select count(distinct team_id) from tournament_entries where tournament_id = tournaments.id and not is_waitlisted)`;

const FIRST_PLAYERS = jsonArrayFrom(
  expressionBuilder<Tables, 'tournaments'>()
    .selectFrom('tournamentEntries')
    .leftJoin('users', 'users.id', 'userId')
    .select(['userId', 'photoId'])
    .select(sql<string | null>`coalesce(guest_name, display_name)`.as('displayName'))
    .whereRef('tournamentId', '=', 'tournaments.id')
    .where(sql<SqlBool>`not is_waitlisted`)
    .orderBy('joinOrder')
    .limit(sql.lit(3)),
);

/** Matches the tournaments that `userId` organises or has entered. */
export function involvesUser(userId: Operand<string>) {
  return sql<SqlBool>`(organiser_id = ${userId} or tournaments.id = any(array(
    select tournament_id from tournament_entries where user_id = ${userId})))`;
}

function selectSummaries(db: Database) {
  return db
    .selectFrom('tournaments')
    .innerJoin('clubs', 'clubs.id', 'tournaments.clubId')
    .select([...SUMMARY_COLUMNS, 'clubs.revision']);
}

function selectOwnSummaries(db: Database, userId: string) {
  return selectSummaries(db)
    .where(involvesUser(userId))
    .orderBy(sql`case when ${IS_ACTIVE} then starts_at end`)
    .orderBy('startsAt', 'desc');
}

function selectCitySummaries(
  { db, clock }: Context,
  cityId: string,
  { period, sport }: RouteQuery<'GET /tournaments'>,
) {
  const now = clock.getTime();
  const weekEnd = sql<Date>`date_trunc('day', ${now}::timestamptz + interval '7 days', clubs.time_zone)`;
  const summaries = selectSummaries(db)
    .where(IS_ACTIVE)
    .where(sql<SqlBool>`(ends_at > ${now} or tournaments.status = 'running')`)
    .where('startsAt', period === 'week' ? '<' : '>=', weekEnd)
    .where('clubs.cityId', '=', cityId)
    .where('clubs.status', '=', 'active')
    .orderBy('startsAt');
  return sport ? summaries.where('sport', '=', sport) : summaries;
}

export async function listTournaments(
  context: Context,
  user: SessionUser,
  query: RouteQuery<'GET /tournaments'>,
): Promise<Page<TournamentSummary>> {
  const { db } = context;
  const cityId = query.cityId ?? user.cityId ?? (await getCity(db)).id;
  const summaries =
    query.period === 'mine'
      ? selectOwnSummaries(db, user.id)
      : selectCitySummaries(context, cityId, query);
  const ownRole = sql<TournamentSummary['ownRole']>`
    case when organiser_id = ${user.id} then 'organiser' else (
      select case when is_waitlisted then 'waitlisted' else 'player' end
      from tournament_entries where tournament_id = tournaments.id and user_id = ${user.id}) end`;
  const { items, nextCursor } = await selectPage(
    summaries
      .select([ENTRY_COUNT.as('entryCount'), TEAM_COUNT.as('teamCount')])
      .select([FIRST_PLAYERS.as('firstPlayers'), ownRole.as('ownRole')])
      .orderBy('tournaments.id'),
    query,
  );
  const rows = await attachClubs(db, items);
  return {
    items: rows.map((row) => ({ ...row, ...formatTimeSpan(row, row.club.timeZone) })),
    nextCursor,
  };
}
