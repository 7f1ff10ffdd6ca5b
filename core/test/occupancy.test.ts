import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromEpochMinute, getWeekdayIndex, listDates } from '../src/domain/dates.ts';
import { mergeIntervals } from '../src/domain/intervals.ts';
import { computeOccupancy } from '../src/domain/occupancy.ts';
import { getBusinessDate, resolveOpenIntervals } from '../src/domain/schedule.ts';
import { resolveEpochMinute } from '../src/domain/timeZones.ts';

const timeZone = 'Asia/Tbilisi';
const DATES = listDates('2027-03-01', '2027-03-08');
const FIRST_MINUTE = resolveEpochMinute(DATES[0], 0, timeZone);

const createIntervals = (offset, stepMinutes, maxStartStep) =>
  fc.array(fc.tuple(fc.nat(maxStartStep), fc.integer({ min: 1, max: 20 }))).map((pairs) =>
    mergeIntervals(
      pairs.map(([step, stepCount]) => ({
        start: offset + step * stepMinutes,
        end: offset + (step + stepCount) * stepMinutes,
      })),
    ),
  );
const weeklyHours = fc.array(createIntervals(0, 30, 40), { minLength: 7, maxLength: 7 });
const court = createIntervals(FIRST_MINUTE, 15, 800).map((reserved) => ({
  reserved,
  blocked: reserved.filter((_, index) => index % 3 === 0),
}));
const includesMinute = (intervals, minute) =>
  intervals.some(({ start, end }) => start <= minute && minute < end);

function countByQuarterHour(schedule, courts) {
  const cells = {};
  for (const { start, end } of DATES.flatMap((date) => resolveOpenIntervals(schedule, date))) {
    for (let minute = start; minute < end; minute += 15) {
      const date = getBusinessDate(schedule, fromEpochMinute(minute));
      const hour = Math.floor((minute - resolveEpochMinute(date, 0, timeZone)) / 60);
      const cell = (cells[`${getWeekdayIndex(date)} ${hour}`] ??= {
        availableMinutes: 0,
        bookedMinutes: 0,
      });
      const available = courts.filter(({ blocked }) => !includesMinute(blocked, minute));
      cell.availableMinutes += 15 * available.length;
      cell.bookedMinutes +=
        15 * available.filter(({ reserved }) => includesMinute(reserved, minute)).length;
    }
  }
  return cells;
}

test('computeOccupancy equals a count of every quarter hour', async () => {
  await fc.assert(
    fc.property(weeklyHours, fc.array(court, { maxLength: 3 }), (hours, courts) => {
      const schedule = { timeZone, weeklyHours: hours, hoursByDate: {} };
      const cells = computeOccupancy(schedule, DATES, courts).map(
        ({ weekdayIndex, hour, ...minutes }) => [`${weekdayIndex} ${hour}`, minutes],
      );
      expect(Object.fromEntries(cells)).toEqual(countByQuarterHour(schedule, courts));
    }),
  );
});

test.for([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('counts the real length of %s, when Kyiv changes its offset', ([date, expectedHours]) => {
  const schedule = {
    timeZone: 'Europe/Kyiv',
    weeklyHours: Array(7).fill([{ start: 0, end: 1440 }]),
    hoursByDate: {},
  };
  const cells = computeOccupancy(schedule, [date], [{ reserved: [], blocked: [] }]);
  expect(cells.reduce((total, cell) => total + cell.availableMinutes, 0)).toBe(expectedHours * 60);
});
