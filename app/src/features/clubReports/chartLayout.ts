import type { DailyRevenue } from '@padel/core/contract/clubReports.ts';
import { REVENUE_SOURCES } from '@padel/core/domain/billing/sources.ts';

export const AXIS_HEIGHT = 170;
export const LABEL_HEIGHT = 18;

/** `from` and `to` are tetri. */
export type Bar = Readonly<{ dayIndex: number; from: number; to: number }>;

/** Stacks each day's receipts above zero and its net refunds below. */
export function stackSegments(days: readonly DailyRevenue[]) {
  return days.flatMap(({ sourceAmountsTetri }, dayIndex) => {
    const totalsTetri = { positive: 0, negative: 0 };
    return REVENUE_SOURCES.map((source) => {
      const sign = sourceAmountsTetri[source] < 0 ? 'negative' : 'positive';
      const from = totalsTetri[sign];
      totalsTetri[sign] += sourceAmountsTetri[source];
      return { source, dayIndex, from, to: totalsTetri[sign] };
    });
  });
}

/** Returns descending round ticks that cover zero and `bars`, and the scale from tetri to points. */
export function computeAxis(bars: readonly Bar[]) {
  const values = bars.map(({ to }) => to);
  const [minTetri, maxTetri] = [Math.min(0, ...values), Math.max(400, ...values)];
  const minStepTetri = (maxTetri - minTetri) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(minStepTetri));
  const stepTetri =
    magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStepTetri) ?? 10);
  const topTickTetri = Math.ceil(maxTetri / stepTetri) * stepTetri;
  const stepCount = Math.ceil((topTickTetri - minTetri) / stepTetri);
  return {
    ticks: Array.from({ length: stepCount + 1 }, (_, index) => topTickTetri - index * stepTetri),
    getY: (value: number) =>
      LABEL_HEIGHT / 2 + (AXIS_HEIGHT * (topTickTetri - value)) / (stepCount * stepTetri),
  };
}
