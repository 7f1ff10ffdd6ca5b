import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCourtDay, listFreeIntervals, listSlots } from '../../src/domain/availability.ts';
import { fromEpochMinute } from '../../src/domain/dates.ts';
import { formatTimestamp, resolveEpochMinute } from '../../src/domain/timeZones.ts';

const repeatDaily = (value) => Array.from({ length: 7 }, () => value);

function listDaySlots({
  timeZone = 'Asia/Tbilisi',
  date = '2027-03-05',
  hours,
  rules,
  reserved = [],
  now = 0,
  durationMinutes = 60,
}) {
  const schedule = { timeZone, weeklyHours: repeatDaily(hours), hoursByDate: {} };
  const day = buildCourtDay(
    schedule,
    [{ firstDate: '2020-01-01', weeklySegments: repeatDaily(rules) }],
    date,
  );
  return listSlots(day, listFreeIntervals(day, reserved, now), durationMinutes);
}

test('matches a cell-by-cell model for any hours, prices, reservations and time', async () => {
  const midnight = resolveEpochMinute('2027-03-05', 0, 'Asia/Tbilisi');
  const isUsuallyTrue = fc.nat(5).map(Boolean);
  const cell = fc.record({
    isOpen: isUsuallyTrue,
    isPriced: isUsuallyTrue,
    isFree: isUsuallyTrue,
    hourlyRateTetri: fc.integer({ min: 1, max: 9999 }),
  });
  await fc.assert(
    fc.property(
      fc.array(cell, { minLength: 40, maxLength: 40 }),
      fc.nat(1700),
      fc.constantFrom(60, 90, 120),
      (states, nowMinute, durationMinutes) => {
        const cells = states.map((state, index) => ({
          ...state,
          start: 480 + index * 30,
          end: 510 + index * 30,
        }));
        const expected = cells.flatMap(({ start }, index) => {
          const coveredMinutes = cells
            .slice(index, index + durationMinutes / 30)
            .filter(({ isOpen, isPriced, isFree }) => isOpen && isPriced && isFree);
          const priceTetri = Math.round(
            coveredMinutes.reduce((sum, { hourlyRateTetri }) => sum + hourlyRateTetri / 2, 0),
          );
          return start > nowMinute && coveredMinutes.length === durationMinutes / 30
            ? { start: midnight + start, priceTetri }
            : [];
        });
        const slots = listDaySlots({
          hours: cells.filter(({ isOpen }) => isOpen),
          rules: cells.filter(({ isPriced }) => isPriced),
          reserved: cells
            .filter(({ isFree }) => !isFree)
            .map(({ start, end }) => ({ start: midnight + start, end: midnight + end })),
          now: midnight + nowMinute,
          durationMinutes,
        });
        expect(slots).toEqual(expected);
      },
    ),
  );
});

const ALWAYS_OPEN = {
  hours: [{ start: 0, end: 1440 }],
  rules: [{ start: 0, end: 1440, hourlyRateTetri: 6000 }],
};

test('lets a slot run past midnight at a club that never closes', () => {
  const slots = listDaySlots({ ...ALWAYS_OPEN, durationMinutes: 120 });
  expect(slots).toHaveLength(48);
  expect(formatTimestamp(fromEpochMinute(slots.at(-1).start), 'Asia/Tbilisi')).toBe(
    '2027-03-05T23:30:00+04:00',
  );
});

test.for([
  ['2027-03-28', 46],
  ['2027-10-31', 50],
])('charges elapsed time on %s, when the UTC offset changes', ([date, expectedSlotCount]) => {
  const slots = listDaySlots({ ...ALWAYS_OPEN, timeZone: 'Europe/Berlin', date });
  expect(slots.map(({ priceTetri }) => priceTetri)).toEqual(Array(expectedSlotCount).fill(6000));
});
