import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getWeekdayIndex, listDates } from '../../src/domain/dates.ts';
import { doIntervalsOverlap, mergeIntervals } from '../../src/domain/intervals.ts';
import { computeBookedPercent, computeOccupancy } from '../../src/domain/occupancy.ts';
import { getBusinessDayInterval, resolveOpenIntervals } from '../../src/domain/schedule.ts';
import { resolveEpochMinute } from '../../src/domain/timeZones.ts';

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
const OPEN_COURT = { isArchived: false, serviceHistory: [] };
const courtUsage = fc
  .tuple(createIntervals(FIRST_MINUTE, 15, 800), fc.subarray(DATES))
  .map(([reservedIntervals, serviceDates]) => ({
    court: {
      isArchived: false,
      serviceHistory: DATES.map((date) => ({ lastDate: date, value: serviceDates.includes(date) })),
    },
    serviceDates,
    reservedIntervals,
    blockedIntervals: reservedIntervals.filter((_, index) => index % 3 === 0),
    bookedIntervals: reservedIntervals.filter((_, index) => index % 3 !== 0),
  }));
const includesMinute = (intervals, minute) =>
  intervals.some(({ start, end }) => start <= minute && minute < end);

function countMinutesByQuarterHour(schedule, courts) {
  const cells = {};
  for (const date of DATES) {
    const day = getBusinessDayInterval(schedule, date);
    const openIntervals = resolveOpenIntervals(schedule, date);
    const countedCourts = courts.filter(
      ({ serviceDates, bookedIntervals }) =>
        serviceDates.includes(date) ||
        bookedIntervals.some((interval) => doIntervalsOverlap(interval, day)),
    );
    for (let minute = day.start; minute < day.end; minute += 15) {
      const isOpen = includesMinute(openIntervals, minute);
      const bookedCourts = courts.filter(({ bookedIntervals }) =>
        includesMinute(bookedIntervals, minute),
      );
      if (!isOpen && bookedCourts.length === 0) continue;
      const hour = Math.floor((minute - resolveEpochMinute(date, 0, timeZone)) / 60);
      const cell = (cells[`${getWeekdayIndex(date)} ${hour}`] ??= {
        availableMinutes: 0,
        bookedMinutes: 0,
      });
      const unblockedCourts = countedCourts.filter(
        ({ blockedIntervals }) => !includesMinute(blockedIntervals, minute),
      );
      cell.availableMinutes += 15 * (isOpen ? unblockedCourts : bookedCourts).length;
      cell.bookedMinutes += 15 * bookedCourts.length;
    }
  }
  return cells;
}

test('computeOccupancy equals a count of every quarter hour', async () => {
  await fc.assert(
    fc.property(weeklyHours, fc.array(courtUsage, { maxLength: 3 }), (hours, courts) => {
      const schedule = { timeZone, weeklyHours: hours, hoursByDate: {} };
      const cells = computeOccupancy(schedule, DATES, courts).map(
        ({ weekdayIndex, hour, ...minutes }) => [`${weekdayIndex} ${hour}`, minutes],
      );
      expect(Object.fromEntries(cells)).toEqual(countMinutesByQuarterHour(schedule, courts));
    }),
  );
});

test('computeBookedPercent excludes blocked time, and closed time unless it is booked', () => {
  const courts = [{ ...OPEN_COURT, id: 'court' }];
  const club = { timeZone, weeklyHours: [[{ start: 600, end: 840 }]], hoursByDate: {}, courts };
  const buildReservation = (start, end, isCourtBlock = false) => ({
    courtId: 'court',
    start: FIRST_MINUTE + start,
    end: FIRST_MINUTE + end,
    isCourtBlock,
  });
  const courtBlock = buildReservation(720, 900, true);
  expect(computeBookedPercent(club, DATES[0], [buildReservation(600, 660), courtBlock])).toBe(50);
  expect(computeBookedPercent(club, DATES[0], [buildReservation(540, 660), courtBlock])).toBe(67);
  expect(computeBookedPercent(club, DATES[1], [])).toBe(0);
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
  const cells = computeOccupancy(
    schedule,
    [date],
    [{ court: OPEN_COURT, reservedIntervals: [], blockedIntervals: [] }],
  );
  expect(cells.reduce((totalMinutes, cell) => totalMinutes + cell.availableMinutes, 0)).toBe(
    expectedHours * 60,
  );
});
