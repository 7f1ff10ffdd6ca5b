import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCourtDay, listFreeIntervals } from '../../src/domain/availability.ts';
import { listOpenStarts } from '../../src/domain/openingHours.ts';
import {
  buildOpenDay,
  findSlotRefusal,
  isOpenDuring,
  listOfferedSlots,
  spreadSlots,
  UNBOUNDED_WINDOW,
} from '../../src/domain/slotOffers.ts';
import { combineRefusals } from '../../src/domain/slotRefusals.ts';
import { resolveEpochMinute } from '../../src/domain/timeZones.ts';

const DATE = '2027-03-05';
const MIDNIGHT = resolveEpochMinute(DATE, 0, 'Asia/Tbilisi');
const ALL_DAY = [{ start: 0, end: 1440 }];

const toEpoch = ({ start, end }) => ({ start: MIDNIGHT + start, end: MIDNIGHT + end });

/** Takes minutes from the midnight of `DATE`. By default: open 08:00 to 22:00, and priced from 09:00. */
function buildOffer({
  hours = [{ start: 480, end: 1320 }],
  priced = [{ start: 540, end: 1320 }],
  reserved = [],
  window = UNBOUNDED_WINDOW,
  durationMinutes = 60,
  nowMinute = -1440,
  avoidsGaps = true,
}) {
  const club = {
    timeZone: 'Asia/Tbilisi',
    weeklyHours: Array(7).fill(hours),
    hoursByDate: {},
    bookingHorizonDays: 2,
    avoidsGaps,
  };
  const segments = priced.map(({ start, end }) => ({ start, end, hourlyRateTetri: 5000 }));
  const openDay = buildOpenDay(club, DATE);
  const day = buildCourtDay(
    club,
    [{ firstDate: '2020-01-01', weeklySegments: Array(7).fill(segments) }],
    DATE,
  );
  const now = MIDNIGHT + nowMinute;
  const reservedIntervals = reserved.map(toEpoch);
  const court = {
    day,
    reservedIntervals,
    freeIntervals: listFreeIntervals(day, reservedIntervals, now),
  };
  const search = { window: toEpoch(window), durationMinutes, now };
  return {
    club,
    openDay,
    starts: listOfferedSlots(openDay, court, search).map(({ start }) => start - MIDNIGHT),
    refusal: findSlotRefusal(openDay, [court], search),
  };
}

test.for([
  ['window_too_short', { window: { start: 1080, end: 1140 }, durationMinutes: 90 }],
  ['started', { window: { start: 1080, end: 1140 }, nowMinute: 1080 }],
  ['started', { nowMinute: 1260 }],
  ['closed', { hours: [] }],
  ['closed', { window: { start: 1260, end: 1380 }, durationMinutes: 90 }],
  ['unpriced', { window: { start: 480, end: 570 } }],
  ['taken', { window: { start: 1080, end: 1320 }, reserved: [{ start: 1110, end: 1290 }] }],
  ['leaves_gap', { window: { start: 1230, end: 1290 } }],
])('gives the reason %s for %j', ([reason, options]) => {
  expect(buildOffer(options)).toMatchObject({ starts: [], refusal: { reason } });
});

test('refuses a start that is off the grid as unpriced', () => {
  expect(buildOffer({ window: { start: 1095, end: 1155 } }).refusal).toEqual({
    reason: 'unpriced',
  });
});

test('opens booking at the midnight of the date that it names', () => {
  expect(buildOffer({ nowMinute: -2881 })).toMatchObject({
    starts: [],
    refusal: { reason: 'beyond_horizon', bookingOpenDate: '2027-03-03' },
  });
  expect(buildOffer({ nowMinute: -2880 }).refusal).toBeNull();
});

test('counts the free time of both adjacent dates at a club that never closes', () => {
  const options = { hours: ALL_DAY, priced: ALL_DAY };
  expect(buildOffer(options).starts).toHaveLength(48);
  expect(buildOffer({ ...options, reserved: [{ start: -90, end: -30 }] }).starts[0]).toBe(30);
});

const isUsuallyTrue = fc.nat(9).map((value) => value !== 5);
const dayCells = fc
  .array(fc.record({ isOpen: isUsuallyTrue, isPriced: isUsuallyTrue, isFree: isUsuallyTrue }), {
    minLength: 36,
    maxLength: 36,
  })
  .map((states) =>
    states.map((state, index) => ({ ...state, start: 480 + index * 30, end: 510 + index * 30 })),
  );

test('offers the starts of a cell-by-cell model, and has a refusal exactly if there is none', async () => {
  const search = fc.record({
    window: fc.tuple(fc.nat(36), fc.nat(36)).map(([index, cellCount]) => ({
      start: 480 + index * 30,
      end: 480 + (index + cellCount) * 30,
    })),
    durationMinutes: fc.constantFrom(60, 90, 120),
    nowMinute: fc.nat(40).map((stepCount) => stepCount * 15),
    avoidsGaps: isUsuallyTrue,
  });
  await fc.assert(
    fc.property(dayCells, search, (cells, options) => {
      const { window, durationMinutes, nowMinute, avoidsGaps } = options;
      const countFreeCells = (index, step) =>
        cells[index]?.isOpen && cells[index].isPriced && cells[index].isFree
          ? 1 + countFreeCells(index + step, step)
          : 0;
      const expectedCells = cells.filter(({ start }, index) => {
        const countBefore = countFreeCells(index - 1, -1);
        const countAfter = countFreeCells(index, 1) - durationMinutes / 30;
        const hasGap =
          (countBefore === 1 && countAfter > 0) || (countAfter === 1 && countBefore > 0);
        const isInWindow = window.start <= start && start + durationMinutes <= window.end;
        return (
          isInWindow &&
          start > nowMinute &&
          countAfter >= 0 &&
          !(avoidsGaps && hasGap && start - nowMinute > 180)
        );
      });
      const { starts, refusal } = buildOffer({
        ...options,
        hours: cells.filter(({ isOpen }) => isOpen),
        priced: cells.filter(({ isPriced }) => isPriced),
        reserved: cells.filter(({ isFree }) => !isFree),
      });
      expect(starts).toEqual(expectedCells.map(({ start }) => start));
      expect(refusal === null).toBe(starts.length > 0);
    }),
    { numRuns: 300 },
  );
});

test("a picker's starts are those at which the club is open throughout", async () => {
  const dailyHours = fc.oneof(
    fc.constant(ALL_DAY),
    dayCells.map((cells) => cells.filter(({ isOpen }) => isOpen)),
  );
  await fc.assert(
    fc.property(dailyHours, (hours) => {
      const { club, openDay } = buildOffer({ hours });
      expect(listOpenStarts(club, DATE, 90).map((minute) => MIDNIGHT + minute)).toEqual(
        openDay.startMinutes.filter((start) => isOpenDuring(openDay, { start, end: start + 90 })),
      );
    }),
  );
});

test('spreadSlots keeps the order and the first slot, and picks as many as it can', async () => {
  await fc.assert(
    fc.property(fc.uniqueArray(fc.nat(40)), (starts) => {
      const slots = starts.toSorted((first, second) => first - second).map((start) => ({ start }));
      const pickedSlots = spreadSlots(slots, 4);
      expect(pickedSlots).toHaveLength(Math.min(4, slots.length));
      expect(pickedSlots).toEqual(
        slots.filter((slot, index) => index === 0 || pickedSlots.includes(slot)),
      );
    }),
  );
});

test('combineRefusals returns the reason nearest to a free slot, and the earliest opening', () => {
  const [earlier, later] = ['2027-03-02', '2027-03-09'].map((bookingOpenDate) => ({
    reason: 'beyond_horizon',
    bookingOpenDate,
  }));
  expect(combineRefusals([{ reason: 'closed' }, later, earlier])).toBe(earlier);
  expect(combineRefusals([later, { reason: 'taken' }])).toEqual({ reason: 'taken' });
  expect(combineRefusals([later, null])).toBeNull();
});
