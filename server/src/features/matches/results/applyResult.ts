import { addMinutes } from '@padel/core/domain/dates.ts';
import { getTeamIndex } from '@padel/core/domain/matches.ts';
import {
  computeSetDifference,
  type MatchScore,
  orientScore,
} from '@padel/core/domain/matchScore.ts';
import { hasGuest } from '@padel/core/domain/matchSeating.ts';
import { RANKING_MIN_MATCH_COUNT, RANKING_PERIOD_MINUTES } from '@padel/core/domain/ranking.ts';
import { computeRatingChange, increaseReliability } from '@padel/core/domain/ratings.ts';
import type { Sport } from '@padel/core/enums.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../../context.ts';
import { toJsonb } from '../../../database/expressions.ts';
import { lockRatings, writeRating } from '../../ratings/ratingStore.ts';
import { type LockedMatch, updateMatch } from '../matchState.ts';

/** `userIds` has one player per seat, each with a rating in the match's sport. */
async function updateRatings(
  transaction: Transaction,
  { id: matchId, sport, seats }: LockedMatch,
  userIds: readonly string[],
  score: MatchScore,
): Promise<void> {
  const ratings = await lockRatings(transaction, userIds, sport);
  // A draw also takes the locks, which serialize `extendRankingEntries` per player.
  if (computeSetDifference(score) === 0) return;
  const ratedSeats = seats.flatMap(({ seatIndex, userId }) =>
    ratings.filter((rating) => rating.userId === userId).map((rating) => ({ seatIndex, rating })),
  );
  const ratingsMilli = ratedSeats.map(({ rating }) => rating.ratingMilli);
  for (const { seatIndex, rating } of ratedSeats) {
    const setDifference = computeSetDifference(orientScore(score, getTeamIndex(seatIndex)));
    const change = computeRatingChange(rating, { seatIndex, ratingsMilli, setDifference });
    await writeRating(
      transaction,
      {
        ...rating,
        ratingMilli: change.afterMilli,
        reliability: increaseReliability(rating.reliability),
        ratedMatchCount: rating.ratedMatchCount + 1,
      },
      { reason: 'match', matchId },
    );
    await transaction.db
      .updateTable('matchSeats')
      .set(change)
      .where((eb) => eb.and({ matchId, seatIndex }))
      .execute();
  }
}

/** A player is ranked until the oldest of the newest qualifying matches leaves the ranking period. */
async function extendRankingEntries(
  { db, now }: Transaction,
  userIds: readonly string[],
  sport: Sport,
): Promise<void> {
  await sql`
    insert into ranking_entries (user_id, sport, ranked_until)
    select player_id, sport, starts_at + make_interval(mins => ${RANKING_PERIOD_MINUTES})
    from unnest(${userIds}::uuid[]) as player_id, lateral (
      select sport, match_seats.starts_at from match_seats join matches on matches.id = match_id
      where user_id = player_id and sport = ${sport}
        and match_status = 'scored' and match_type = 'competitive'
        and match_seats.starts_at > ${addMinutes(now, -RANKING_PERIOD_MINUTES)}
      order by match_seats.starts_at desc
      offset ${RANKING_MIN_MATCH_COUNT - 1} limit 1) as qualifying_match
    on conflict (user_id, sport) do update set ranked_until = excluded.ranked_until`.execute(db);
}

/**
 * Makes `score` the final result of the locked `match`, and rates a competitive match. One with a
 * guest becomes friendly, so that it counts for no rating and no rank.
 */
export async function applyResult(
  transaction: Transaction,
  match: LockedMatch,
  score: MatchScore,
  confirmedBy: string | null,
): Promise<void> {
  const { sets, isLastSetUnfinished } = score;
  await transaction.db
    .updateTable('matchResults')
    .set({ status: 'confirmed', sets: toJsonb(sets), isLastSetUnfinished, confirmedBy })
    .where('matchId', '=', match.id)
    .execute();
  const matchType = hasGuest(match) ? 'friendly' : match.matchType;
  await updateMatch(transaction, match.id, { status: 'scored', matchType });
  await transaction.emitEvent('matchScored', { sport: match.sport, seats: match.seats, score });
  if (matchType === 'friendly') return;
  const userIds = match.seats.flatMap(({ userId }) => userId ?? []);
  await updateRatings(transaction, match, userIds, score);
  await extendRankingEntries(transaction, userIds, match.sport);
}
