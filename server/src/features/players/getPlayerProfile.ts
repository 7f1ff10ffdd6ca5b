import type { PlayerProfile } from '@padel/core/contract/players.ts';
import { addMinutes } from '@padel/core/domain/dates.ts';
import { getTeamIndex } from '@padel/core/domain/matches.ts';
import { type MatchScore, orientScore } from '@padel/core/domain/matchScore.ts';
import { findPartnerSeat } from '@padel/core/domain/matchTeams.ts';
import { RANKING_MIN_MATCH_COUNT, RANKING_PERIOD_MINUTES } from '@padel/core/domain/ranking.ts';
import { formatTimestamp, getLocalDate } from '@padel/core/domain/timeZones.ts';
import type { Sport } from '@padel/core/enums.ts';
import { sql, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import { getOnlyRow, type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import { SEAT_RATING_CHANGE } from '../matches/readMatches.ts';
import { type Occupant, OCCUPANTS } from '../matches/seats/occupants.ts';
import { RATING_COLUMNS } from '../ratings/ratingStore.ts';
import { selectRank } from './cityRanking.ts';
import { getPlayer } from './getPlayer.ts';
import { selectBestPartners, selectRecord } from './playerRecords.ts';

const RECENT_MATCH_COUNT = 10;
const RATING_SERIES_LENGTH = 30;
const SCORE = sql<MatchScore>`json_build_object('sets', sets, 'isLastSetUnfinished', is_last_set_unfinished)`;

type StatisticsParams = {
  userId: string;
  callerId: string;
  cityId: string | null;
  sport: Sport;
  now: Date;
  rankingPeriodStart: Date;
};

const selectStatistics = prepareQuery((db, bindParameter: ParameterBinder<StatisticsParams>) => {
  const hasUserAndSport = sql<SqlBool>`user_id = ${bindParameter('userId')} and sport = ${bindParameter('sport')}`;
  const ranking = {
    cityId: bindParameter('cityId'),
    sport: bindParameter('sport'),
    now: bindParameter('now'),
  };
  const player = { userId: bindParameter('userId'), sport: bindParameter('sport') };
  const caller = { ...player, userId: bindParameter('callerId') };
  const rating = db.selectFrom('ratings').select(RATING_COLUMNS).where(hasUserAndSport);
  const history = db
    .selectFrom('ratingHistory')
    .select(['afterMilli', 'createdAt'])
    .where(hasUserAndSport)
    .orderBy('id', 'desc')
    .limit(sql.lit(RATING_SERIES_LENGTH));
  const scoredMatches = db
    .selectFrom('matchSeats')
    .innerJoin('matches', 'matches.id', 'matchSeats.matchId')
    .select('matches.id')
    .where(hasUserAndSport)
    .where('matchStatus', '=', sql.lit('scored'))
    .orderBy('matchSeats.startsAt', 'desc');
  const qualifyingMatches = scoredMatches
    .where('matchType', '=', sql.lit('competitive'))
    .where('matchSeats.startsAt', '>', bindParameter('rankingPeriodStart'))
    .limit(sql.lit(RANKING_MIN_MATCH_COUNT));
  const recentMatches = scoredMatches
    .innerJoin('matchResults', 'matchResults.matchId', 'matches.id')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['matches.startsAt', 'timeZone', 'matchType', 'seatIndex'])
    .select([SCORE.as('score'), SEAT_RATING_CHANGE.as('ratingChange'), OCCUPANTS.as('seats')])
    .limit(sql.lit(RECENT_MATCH_COUNT));
  return db.selectNoFrom([
    jsonObjectFrom(rating).as('rating'),
    selectRank(ranking, bindParameter('userId')).as('cityRank'),
    sql<number>`(select count(*) from ${qualifyingMatches} as qualifying)`.as('qualifyingCount'),
    jsonArrayFrom(history).as('history'),
    jsonArrayFrom(recentMatches).as('matches'),
    jsonArrayFrom(selectBestPartners(db, player)).as('bestPartners'),
    selectRecord(player).as('record'),
    selectRecord(caller, { otherUserId: player.userId, isSameTeam: true }).as('asPartner'),
    selectRecord(caller, { otherUserId: player.userId, isSameTeam: false }).as('asOpponent'),
  ]);
});

function listOpponents(seats: readonly Occupant[], ownSeatIndex: number): Occupant[] {
  return seats.filter(({ seatIndex }) => getTeamIndex(seatIndex) !== getTeamIndex(ownSeatIndex));
}

export async function getPlayerProfile(
  { db, clock }: Context,
  callerId: string,
  userId: string,
  requestedSport: Sport | undefined,
): Promise<PlayerProfile> {
  const now = clock.getTime();
  const player = await getPlayer(db, userId);
  const sport = requestedSport ?? player.mainSport;
  const rankingPeriodStart = addMinutes(now, -RANKING_PERIOD_MINUTES);
  const params = { userId, callerId, cityId: player.cityId, sport, now, rankingPeriodStart };
  const statistics = getOnlyRow(await selectStatistics(db, params));
  const { rating, cityRank, qualifyingCount, history, matches } = statistics;
  const { record, bestPartners, asPartner, asOpponent } = statistics;
  return {
    ...player,
    sport,
    rating,
    cityRank,
    record,
    bestPartners,
    callerRecords: callerId === userId ? null : { asPartner, asOpponent },
    missingMatchCount: RANKING_MIN_MATCH_COUNT - qualifyingCount,
    ratingSeries: history.toReversed().map(({ afterMilli, createdAt }) => ({
      ratingMilli: afterMilli,
      date: getLocalDate(new Date(createdAt), player.timeZone),
    })),
    recentMatches: matches.map((match) => ({
      ...match,
      startsAt: formatTimestamp(new Date(match.startsAt), match.timeZone),
      score: orientScore(match.score, getTeamIndex(match.seatIndex)),
      partner: findPartnerSeat(match.seats, userId) ?? null,
      opponents: listOpponents(match.seats, match.seatIndex),
    })),
  };
}
