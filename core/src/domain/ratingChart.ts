import { MAX_RATING_MILLI } from './ratingScale.ts';

const TICK_UNIT_MILLI = 100;

/** What both chart renderers draw. The x domain is 0 to 1, and the outer ticks bound the y domain. */
export type LineChart = Readonly<{
  points: { x: number; y: number }[];
  yTicks: [bottom: number, middle: number, top: number];
}>;

/** Spaces `ratingsMilli`, at least two of them, evenly between three ticks that are multiples of 0.1. */
export function buildRatingChart(ratingsMilli: readonly number[]): LineChart {
  const floor = Math.floor(Math.min(...ratingsMilli) / TICK_UNIT_MILLI) * TICK_UNIT_MILLI;
  const halfRange = (Math.max(...ratingsMilli) - floor) / 2;
  const step = Math.max(1, Math.ceil(halfRange / TICK_UNIT_MILLI)) * TICK_UNIT_MILLI;
  const top = Math.min(floor + 2 * step, MAX_RATING_MILLI);
  return {
    points: ratingsMilli.map((y, index) => ({ x: index / (ratingsMilli.length - 1), y })),
    yTicks: [top - 2 * step, top - step, top],
  };
}
