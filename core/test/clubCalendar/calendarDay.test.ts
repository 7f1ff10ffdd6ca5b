import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getVisibleInterval } from '../../src/domain/calendarDay.ts';
import { subtractIntervals } from '../../src/domain/intervals.ts';

const DAY = { start: 120, end: 1560 };
const generateInterval = (minStart, maxStart, maxLength) =>
  fc
    .tuple(fc.integer({ min: minStart, max: maxStart }), fc.integer({ min: 1, max: maxLength }))
    .map(([start, durationMinutes]) => ({
      start,
      end: start + durationMinutes,
      isCourtBlock: false,
    }));

test('getVisibleInterval is on the grid and covers the hours and every booking of the day', async () => {
  await fc.assert(
    fc.property(fc.array(generateInterval(DAY.start, DAY.end - 1, 300)), (bookings) => {
      const openInterval = { start: 600, end: 1200 };
      const visibleInterval = getVisibleInterval(DAY, [openInterval], bookings);
      expect([visibleInterval.start % 30, visibleInterval.end % 30]).toEqual([0, 0]);
      expect(subtractIntervals(visibleInterval, [DAY])).toEqual([]);
      for (const { start, end } of [openInterval, ...bookings])
        expect(
          subtractIntervals({ start, end: Math.min(end, DAY.end) }, [visibleInterval]),
        ).toEqual([]);
    }),
  );
});
