// Inserts matches directly, at any time and with no notifications, for the demo seed and the tests.
import { addMinutes, createTimeSpan, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { DEFAULT_MATCH_DURATION_MINUTES } from '@padel/core/domain/matches.ts';
import type { SetScore } from '@padel/core/domain/matchScore.ts';
import { MAX_RATING_MILLI, MIN_RATING_MILLI } from '@padel/core/domain/ratingScale.ts';
import type { Insertable } from 'kysely';
import type { Context } from '../src/context.ts';
import type { Tables } from '../src/database/schema.ts';
import { runTransaction } from '../src/database/transaction.ts';
import { lockMatch } from '../src/features/matches/matchState.ts';
import { applyResult } from '../src/features/matches/results/applyResult.ts';
import { writePendingResult } from '../src/features/matches/results/submitResult.ts';

export type MatchOptions = Partial<Insertable<Tables['matches']>> & {
  clubId: string;
  startsAt: Date;
  /** By seat. The first is the organiser, and `undefined` leaves a seat free. */
  players: readonly ({ id: string } | undefined)[];
  /** The score that the organiser submits at the end of the match. */
  sets?: SetScore[];
  isConfirmed?: boolean;
};

/** Returns the id of a new match, by default a competitive padel match for any level. */
export function insertMatch(context: Context, options: MatchOptions): Promise<string> {
  const { players, sets, isConfirmed, seatCount = 4, ...columns } = options;
  const organiserId = players[0]?.id;
  if (!organiserId) throw new Error('players[0] must be the organiser');
  const seats = players.flatMap((player, seatIndex) =>
    player ? { seatIndex, userId: player.id } : [],
  );
  return runTransaction(context, async (transaction) => {
    const seatKey = await transaction.db
      .insertInto('matches')
      .values({
        ...createTimeSpan(columns.startsAt, DEFAULT_MATCH_DURATION_MINUTES),
        organiserId,
        sport: 'padel',
        matchType: 'competitive',
        minRatingMilli: MIN_RATING_MILLI,
        maxRatingMilli: MAX_RATING_MILLI,
        seatCount,
        status: seats.length === seatCount ? 'full' : 'open',
        createdAt: addMinutes(columns.startsAt, -7 * MINUTES_PER_DAY),
        ...columns,
      })
      .returning(['id as matchId', 'startsAt', 'endsAt', 'status as matchStatus', 'seatCount'])
      .executeTakeFirstOrThrow();
    await transaction.db
      .insertInto('matchSeats')
      .values(seats.map((seat) => ({ ...seatKey, ...seat })))
      .execute();

    const { matchId, endsAt } = seatKey;
    if (sets) {
      const score = { sets, isLastSetUnfinished: false };
      const afterMatch = { ...transaction, now: endsAt };
      await writePendingResult(afterMatch, matchId, score, organiserId);
      if (isConfirmed)
        await applyResult(afterMatch, await lockMatch(afterMatch, matchId), score, null);
    }
    return matchId;
  });
}
