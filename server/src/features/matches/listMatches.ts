import type { Match, MatchSummary } from '@padel/core/contract/matches.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { roundRating } from '@padel/core/domain/ratingScale.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { type Page, type PageRequest, selectPage } from '../../database/pagination.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { attachClubs } from '../clubs/clubSnapshots.ts';
import { getCity } from '../users/cities.ts';
import {
  selectMatches,
  selectMatchSummaries,
  toMatches,
  toMatchSummary,
  type Viewer,
} from './readMatches.ts';

/** A played match with no score moves from a player's current matches to the past after this long. */
const UNSCORED_LISTING_MINUTES = 7 * MINUTES_PER_DAY;

/** Omits the matches of organisers who block `user`, or whom `user` blocks. */
export async function listOpenMatches(
  { db, clock }: Context,
  user: SessionUser,
  query: RouteQuery<'GET /matches'>,
): Promise<Page<MatchSummary>> {
  const { sport, matchType, date, ratingMilli } = query;
  const now = clock.getTime();
  const city = await getCity(db, query.cityId ?? user.cityId);
  let matches = selectMatchSummaries(db)
    .where('matches.status', '=', sql.lit('open'))
    .where('startsAt', '>', now)
    .where('clubs.cityId', '=', city.id)
    .where('clubs.status', '=', sql.lit('active'))
    .where(sql<SqlBool>`not exists (select from user_blocks
      where (blocker_id, blocked_id) in ((organiser_id, ${user.id}), (${user.id}, organiser_id)))`);
  if (sport) matches = matches.where('sport', '=', sport);
  if (matchType) matches = matches.where('matchType', '=', matchType);
  if (date) {
    matches = matches
      .where('startsAt', '>=', resolveInstant(date, 0, city.timeZone))
      .where('startsAt', '<', resolveInstant(date, MINUTES_PER_DAY, city.timeZone));
  }
  if (ratingMilli) {
    matches = matches
      .where('minRatingMilli', '<=', roundRating(ratingMilli))
      .where('maxRatingMilli', '>=', roundRating(ratingMilli));
  }
  const page = await selectPage(matches.orderBy('startsAt').orderBy('matches.id'), query);
  const rows = await attachClubs(db, page.items);
  return { ...page, items: rows.map((row) => toMatchSummary(row, now)) };
}

async function selectMatchPage(
  context: Context,
  viewer: Viewer,
  matches: ReturnType<typeof selectMatches>,
  pageRequest: PageRequest,
): Promise<Page<Match>> {
  const page = await selectPage(matches.orderBy('matches.id'), pageRequest);
  return { ...page, items: await toMatches(context, viewer, page.items) };
}

export function listOwnMatches(
  context: Context,
  user: Viewer,
  query: RouteQuery<'GET /me/matches'>,
): Promise<Page<Match>> {
  const now = context.clock.getTime();
  const isCurrent = sql<SqlBool>`case matches.status
    when 'open' then starts_at > ${now}
    when 'full' then starts_at > ${addMinutes(now, -UNSCORED_LISTING_MINUTES)}
      or exists (select from match_results where match_id = matches.id)
    else matches.status = 'disputed' end`;
  const matches = selectMatches(context.db).where(hasParticipant(user.id));
  const filtered =
    query.period === 'current'
      ? matches.where(isCurrent).orderBy('startsAt')
      : matches.where((eb) => eb.not(isCurrent)).orderBy('startsAt', 'desc');
  return selectMatchPage(context, user, filtered, query);
}

export function listDisputes(
  context: Context,
  admin: Viewer,
  pageRequest: PageRequest,
): Promise<Page<Match>> {
  const matches = selectMatches(context.db).where('matches.status', '=', sql.lit('disputed'));
  return selectMatchPage(context, admin, matches.orderBy('startsAt'), pageRequest);
}

/** A condition on `matches`: `userId` has a seat or is the organiser. */
export function hasParticipant(userId: string) {
  return sql<SqlBool>`matches.id = any(array(
    select match_id from match_seats where user_id = ${userId}
    union all select id from matches where organiser_id = ${userId}))`;
}
