import type { Match, MatchSummary } from '@padel/core/contract/matchViews.ts';
import type { RouteQuery, RouteResponse } from '@padel/core/contract/types.ts';
import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import type { MatchType, SeatCount } from '@padel/core/domain/matches.ts';
import { roundRating } from '@padel/core/domain/ratingScale.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { Sport } from '@padel/core/enums.ts';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import type { Operand } from '../../database/expressions.ts';
import { isMatchListed, isPastSeatingDeadline } from '../../database/matchExpressions.ts';
import {
  fetchPage,
  type Page,
  type PageRequest,
  type RowRange,
  selectPage,
} from '../../database/pagination.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { attachClubs } from '../clubs/clubSnapshots.ts';
import { hasCandidate } from '../invitations/candidates.ts';
import { selectInviteeIds } from '../invitations/invitations.ts';
import { listAdminIds } from '../users/administrators.ts';
import { getCity } from '../users/cities.ts';
import {
  selectMatches,
  selectMatchSummaries,
  toMatches,
  toMatchSummary,
  type Viewer,
} from './readMatches.ts';

/** A played match with no score moves from a player's current matches to the past after this long. */
export const UNSCORED_LISTING_MINUTES = 7 * MINUTES_PER_DAY;

type OpenMatchParams = RowRange & {
  userId: string;
  cityId: string;
  now: Date;
  /** This filter and those below are off if null. */
  sport: Sport | null;
  matchType: MatchType | null;
  seatCount: SeatCount | null;
  ratingMilli: number | null;
  dayStart: Date | null;
  dayEnd: Date | null;
};

/** A condition on `matches`: neither the organiser nor `userId` has blocked the other. */
export function hasNoOrganiserBlock(userId: string | RawBuilder<string | null>) {
  return sql<SqlBool>`not exists (select from user_blocks
    where (blocker_id, blocked_id) in ((organiser_id, ${userId}), (${userId}, organiser_id)))`;
}

const selectOpenMatches = prepareQuery((db, bindParameter: ParameterBinder<OpenMatchParams>) =>
  selectMatchSummaries(db)
    .where(
      sql<SqlBool>`matches.status = 'open' and ${isMatchListed(bindParameter('now'))}
        and clubs.status = 'active' and clubs.city_id = ${bindParameter('cityId')}
        and starts_at >= coalesce(${bindParameter('dayStart')}, ${bindParameter('now')}::timestamptz)
        and starts_at < coalesce(${bindParameter('dayEnd')}, timestamptz 'infinity')
        and (sport = ${bindParameter('sport')}) is not false
        and (match_type = ${bindParameter('matchType')}) is not false
        and (seat_count = ${bindParameter('seatCount')}) is not false
        and (${bindParameter('ratingMilli')} between min_rating_milli and max_rating_milli) is not false
        and ${hasNoOrganiserBlock(bindParameter('userId'))}`,
    )
    .orderBy('startsAt')
    .orderBy('matches.id')
    .limit(bindParameter('limit'))
    .offset(bindParameter('offset')),
);

/** Omits the matches of organisers who block `user`, or whom `user` blocks. */
export async function listOpenMatches(
  { db, clock }: Context,
  user: SessionUser,
  query: RouteQuery<'GET /matches'>,
): Promise<Page<MatchSummary>> {
  const { sport = null, matchType = null, seatCount = null, date, ratingMilli } = query;
  const now = clock.getTime();
  const { id: cityId, timeZone } = await getCity(db, query.cityId ?? user.cityId);
  const params = {
    userId: user.id,
    cityId,
    now,
    sport,
    matchType,
    seatCount,
    ratingMilli: ratingMilli ? roundRating(ratingMilli) : null,
    dayStart: date ? resolveInstant(date, 0, timeZone) : null,
    dayEnd: date ? resolveInstant(date, MINUTES_PER_DAY, timeZone) : null,
  };
  const page = await fetchPage(
    query,
    async (range) => (await selectOpenMatches(db, { ...params, ...range })).rows,
  );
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
    when 'open' then not ${isPastSeatingDeadline(now)}
    when 'full' then starts_at > ${addMinutes(now, -UNSCORED_LISTING_MINUTES)}
      or exists (select from match_results where match_id = matches.id)
    else matches.status = 'disputed' end`;
  const matches = selectMatches(context.db, user);
  const ownMatches = matches.where(hasParticipant(user.id));
  const queriesByPeriod = {
    current: ownMatches.where(isCurrent).orderBy('startsAt'),
    past: ownMatches.where((eb) => eb.not(isCurrent)).orderBy('startsAt', 'desc'),
    prospective: matches.where(isProspectiveFor(user.id, now)).where(isCurrent).orderBy('startsAt'),
  };
  return selectMatchPage(context, user, queriesByPeriod[query.period], query);
}

export async function listDisputes(
  context: Context,
  admin: Viewer,
  pageRequest: PageRequest,
): Promise<RouteResponse<'GET /admin/disputes'>> {
  const matches = selectMatches(context.db, admin).where(
    'matches.status',
    '=',
    sql.lit('disputed'),
  );
  const page = await selectMatchPage(context, admin, matches.orderBy('startsAt'), pageRequest);
  return { ...page, adminCount: (await listAdminIds(context.db)).length };
}

/** A condition on `matches`: `userId` has a seat or is the organiser. */
export function hasParticipant(userId: Operand<string>) {
  return sql<SqlBool>`matches.id = any(array(
    select match_id from match_seats where user_id = ${userId}
    union all select id from matches where organiser_id = ${userId}))`;
}

/** A condition on `matches`: `userId` is invited, or waits for a seat of a match that has not started. */
function isProspectiveFor(userId: string, now: Date) {
  return sql<SqlBool>`${hasCandidate('matches.id', userId)} and ${hasNoOrganiserBlock(userId)}
    and (starts_at > ${now} or ${userId} = any(${selectInviteeIds(sql.ref('matches.id'))}))`;
}
