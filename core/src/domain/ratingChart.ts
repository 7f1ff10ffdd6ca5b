import { MAX_RATING_MILLI } from './ratingScale.ts';

const TICK_UNIT_MILLI = 100;
const TICK_POSITIONS = [1, 0.5, 0];

/** What both chart renderers draw. Coordinates run from 0 at the bottom left to 1 at the top right. */
export type LineChart = Readonly<{
  points: { x: number; y: number }[];
  /** From top to bottom. */
  ticks: { y: number; ratingMilli: number }[];
}>;

/** Spaces `ratingsMilli`, at least two of them, evenly between three ticks that are multiples of 0.1. */
export function buildRatingChart(ratingsMilli: readonly number[]): LineChart {
  const floorMilli = Math.floor(Math.min(...ratingsMilli) / TICK_UNIT_MILLI) * TICK_UNIT_MILLI;
  const unitsPerTick = Math.ceil((Math.max(...ratingsMilli) - floorMilli) / (2 * TICK_UNIT_MILLI));
  const spanMilli = 2 * TICK_UNIT_MILLI * Math.max(1, unitsPerTick);
  const bottomMilli = Math.min(floorMilli, MAX_RATING_MILLI - spanMilli);
  return {
    points: ratingsMilli.map((ratingMilli, index) => ({
      x: index / (ratingsMilli.length - 1),
      y: (ratingMilli - bottomMilli) / spanMilli,
    })),
    ticks: TICK_POSITIONS.map((y) => ({ y, ratingMilli: bottomMilli + y * spanMilli })),
  };
}
