import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getVisibleInterval, listBlockIntervals } from '../../src/domain/calendarDay.ts';
import {
  areIntervalsOrdered,
  mergeIntervals,
  subtractIntervals,
} from '../../src/domain/intervals.ts';

const DAY = { start: 120, end: 1560 };
const generateInterval = (minStart, maxStart, maxLength) =>
  fc
    .tuple(fc.integer({ min: minStart, max: maxStart }), fc.integer({ min: 1, max: maxLength }))
    .map(([start, length]) => ({ start, end: start + length, isBlock: false }));

test('getVisibleInterval is on the grid and covers the hours and every booking of the day', async () => {
  await fc.assert(
    fc.property(fc.array(generateInterval(DAY.start, DAY.end - 1, 300)), (bookings) => {
      const open = { start: 600, end: 1200 };
      const visible = getVisibleInterval(DAY, [open], bookings);
      expect([visible.start % 30, visible.end % 30]).toEqual([0, 0]);
      expect(subtractIntervals(visible, [DAY])).toEqual([]);
      for (const { start, end } of [open, ...bookings])
        expect(subtractIntervals({ start, end: Math.min(end, DAY.end) }, [visible])).toEqual([]);
    }),
  );
});

test('listBlockIntervals covers exactly the free time, in rows of at most 24 hours', async () => {
  await fc.assert(
    fc.property(
      generateInterval(0, 2000, 9000),
      fc.array(generateInterval(0, 9000, 200)),
      (block, reserved) => {
        const rows = listBlockIntervals(block, reserved);
        expect(areIntervalsOrdered(rows)).toBe(true);
        expect(rows.filter(({ start, end }) => end - start > 1440)).toEqual([]);
        expect(mergeIntervals(rows)).toEqual(subtractIntervals(block, reserved));
      },
    ),
  );
});
