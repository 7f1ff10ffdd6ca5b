import type { PlayerProfile } from '@padel/core/contract/players.ts';
import { addMinutes } from '@padel/core/domain/dates.ts';
import { getTeamIndex } from '@padel/core/domain/match.ts';
import { type MatchScore, orientScore } from '@padel/core/domain/matchScore.ts';
import { RANKING_MIN_MATCH_COUNT, RANKING_PERIOD_MINUTES } from '@padel/core/domain/ranking.ts';
import { formatTimestamp, getLocalDate } from '@padel/core/domain/timeZones.ts';
import type { Sport } from '@padel/core/enums.ts';
import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import type { Tables } from '../../database/schema.ts';
import { SEAT_RATING_CHANGE } from '../matches/readMatches.ts';
import { RATING_COLUMNS } from '../ratings/ratingStore.ts';
import { selectRank } from './cityRanking.ts';
import { getPlayer } from './getPlayer.ts';

const RECENT_MATCH_COUNT = 10;
const RATING_SERIES_LENGTH = 30;
const SCORE = sql<MatchScore>`json_build_object('sets', sets, 'isLastSetUnfinished', is_last_set_unfinished)`;

type RatingKey = Readonly<{ userId: string; sport: Sport }>;

const subquery = expressionBuilder<Tables>();

function selectScoredSeats({ userId, sport }: RatingKey) {
  return subquery
    .selectFrom('matchSeats')
    .innerJoin('matches', 'matches.id', 'matchSeats.matchId')
    .where('userId', '=', userId)
    .where('sport', '=', sport)
    .where('matchStatus', '=', sql.lit('scored'));
}

function selectRecentMatches(key: RatingKey) {
  return selectScoredSeats(key)
    .innerJoin('matchResults', 'matchResults.matchId', 'matches.id')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['matches.id', 'matches.startsAt', 'timeZone', 'matchType', 'seatIndex'])
    .select([SCORE.as('score'), SEAT_RATING_CHANGE.as('ratingChange')])
    .orderBy('matchSeats.startsAt', 'desc')
    .limit(sql.lit(RECENT_MATCH_COUNT));
}

/** Counts the matches that qualify for a rank, up to the number that a rank needs. */
function countQualifyingMatches(key: RatingKey, now: Date) {
  const matches = selectScoredSeats(key)
    .select('matches.id')
    .where('matchType', '=', sql.lit('competitive'))
    .where('matchSeats.startsAt', '>', addMinutes(now, -RANKING_PERIOD_MINUTES))
    .orderBy('matchSeats.startsAt', 'desc')
    .limit(sql.lit(RANKING_MIN_MATCH_COUNT));
  return sql<number>`(select count(*) from ${matches} as qualifying_matches)`;
}

function selectRating(key: RatingKey) {
  return subquery
    .selectFrom('ratings')
    .select(RATING_COLUMNS)
    .where((eb) => eb.and(key));
}

function selectLatestHistory(key: RatingKey) {
  return subquery
    .selectFrom('ratingHistory')
    .select(['afterMilli', 'createdAt'])
    .where((eb) => eb.and(key))
    .orderBy('id', 'desc')
    .limit(sql.lit(RATING_SERIES_LENGTH));
}

export async function getPlayerProfile(
  { db, clock }: Context,
  userId: string,
  requestedSport: Sport | undefined,
): Promise<PlayerProfile> {
  const now = clock.getTime();
  const player = await getPlayer(db, userId);
  const sport = requestedSport ?? player.mainSport;
  const key = { userId, sport };
  const { rating, cityRank, qualifyingMatchCount, history, matches } = await db
    .selectNoFrom([
      jsonObjectFrom(selectRating(key)).as('rating'),
      selectRank({ cityId: player.cityId, sport, now }, userId).as('cityRank'),
      countQualifyingMatches(key, now).as('qualifyingMatchCount'),
      jsonArrayFrom(selectLatestHistory(key)).as('history'),
      jsonArrayFrom(selectRecentMatches(key)).as('matches'),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...player,
    sport,
    rating,
    cityRank,
    missingMatchCount: RANKING_MIN_MATCH_COUNT - qualifyingMatchCount,
    ratingSeries: history.toReversed().map(({ afterMilli, createdAt }) => ({
      ratingMilli: afterMilli,
      date: getLocalDate(new Date(createdAt), player.timeZone),
    })),
    recentMatches: matches.map((match) => ({
      ...match,
      startsAt: formatTimestamp(new Date(match.startsAt), match.timeZone),
      score: orientScore(match.score, getTeamIndex(match.seatIndex)),
    })),
  };
}
