// The rating update. docs/player-guide.md has the formula and a worked example.
import { getTeamIndex, listSeatIndexes, type SeatCount } from './matches.ts';
import { clampRating, roundRating } from './ratingScale.ts';

/** A team that is rated this much higher is expected to win ten times as often as it loses. */
const RATING_SCALE_MILLI = 1500;
export const PROVISIONAL_K_FACTOR_MILLI = 300;
const ESTABLISHED_K_FACTOR_MILLI = 150;
export const ESTABLISHED_RELIABILITY = 30;
const RELIABILITY_PER_MATCH = 10;
const MAX_RELIABILITY = 100;

type RatedPlayer = Readonly<{ ratingMilli: number; reliability: number; isVerified: boolean }>;

export type RatingChange = Readonly<{
  beforeMilli: number;
  afterMilli: number;
  kFactorMilli: number;
  /** The probability, before the match, that the player's team wins. */
  expectedScore: number;
}>;

function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** `ratingsMilli` has the 2 or 4 ratings in seat order. The result is from the viewpoint of `seatIndex`. */
export function computeTeamRatings(ratingsMilli: readonly number[], seatIndex: number) {
  const isOwnTeam = (index: number) =>
    (index < ratingsMilli.length / 2 ? 0 : 1) === getTeamIndex(seatIndex);
  return {
    teamRatingMilli: computeMean(ratingsMilli.filter((_, index) => isOwnTeam(index))),
    opponentRatingMilli: computeMean(ratingsMilli.filter((_, index) => !isOwnTeam(index))),
  };
}

/** Returns the terms of the update, before rounding and clamping. A win has `setDifference > 0`. */
export function computeUpdateTerms(
  { kFactorMilli, expectedScore }: Pick<RatingChange, 'kFactorMilli' | 'expectedScore'>,
  setDifference: number,
) {
  const actualScore = setDifference > 0 ? 1 : 0;
  // Whole tenths keep an exact half, such as 82.5, free of floating-point error.
  const marginTenths = 10 + Math.abs(setDifference);
  return {
    actualScore,
    marginFactor: marginTenths / 10,
    deltaMilli: (kFactorMilli * marginTenths * (actualScore - expectedScore)) / 10,
  };
}

/**
 * Rates the `player` on `seatIndex`. `ratingsMilli` has one rating per seat, and `setDifference`
 * is the sets won minus the sets lost by the player's team. It must not be 0: a draw is not rated.
 */
export function computeRatingChange(
  player: RatedPlayer,
  match: { seatIndex: number; ratingsMilli: readonly number[]; setDifference: number },
): RatingChange {
  const { teamRatingMilli, opponentRatingMilli } = computeTeamRatings(
    match.ratingsMilli,
    match.seatIndex,
  );
  const factors = {
    expectedScore: 1 / (1 + 10 ** ((opponentRatingMilli - teamRatingMilli) / RATING_SCALE_MILLI)),
    kFactorMilli:
      player.reliability < ESTABLISHED_RELIABILITY
        ? PROVISIONAL_K_FACTOR_MILLI
        : ESTABLISHED_K_FACTOR_MILLI,
  };
  const { deltaMilli } = computeUpdateTerms(factors, match.setDifference);
  const afterMilli = clampRating(Math.round(player.ratingMilli + deltaMilli), player.isVerified);
  return { ...factors, beforeMilli: player.ratingMilli, afterMilli };
}

export function increaseReliability(reliability: number): number {
  return Math.min(reliability + RELIABILITY_PER_MATCH, MAX_RELIABILITY);
}

/** Returns the difference between the two ratings as shown, so that the figures on screen add up. */
export function computeShownDelta(change: { beforeMilli: number; afterMilli: number }): number {
  return roundRating(change.afterMilli) - roundRating(change.beforeMilli);
}

/**
 * Returns the shown deltas of a win and of a loss on `seatIndex`, each by one set and by two.
 * A seat that is missing from `otherSeats` counts as the mean of the known ratings.
 */
export function previewRatingDeltas(
  player: RatedPlayer,
  seatIndex: number,
  otherSeats: readonly { seatIndex: number; ratingMilli: number | null }[],
  seatCount: SeatCount,
) {
  const seats = [{ seatIndex, ratingMilli: player.ratingMilli }, ...otherSeats];
  const meanRatingMilli = computeMean(seats.flatMap(({ ratingMilli }) => ratingMilli ?? []));
  const ratingsMilli = listSeatIndexes(seatCount).map(
    (index) => seats.find((seat) => seat.seatIndex === index)?.ratingMilli ?? meanRatingMilli,
  );
  const computeDelta = (setDifference: number) =>
    computeShownDelta(computeRatingChange(player, { seatIndex, ratingsMilli, setDifference }));
  return {
    win: [computeDelta(1), computeDelta(2)],
    loss: [computeDelta(-1), computeDelta(-2)],
  } as const;
}
