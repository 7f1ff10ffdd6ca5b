import { addDays } from '@padel/core/domain/dates.ts';
import { expect } from 'vitest';
import { createManagedClub } from '../support/clubConsole.ts';
import { test } from '../support/fixtures.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY, TOMORROW } from '../support/slots.ts';

const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
const SATURDAY = '2027-03-06';

function sendPriceEdit({ club, client }, overrides) {
  const body = {
    courtIds: club.courts.map(({ id }) => id),
    weekdayIndexes: EVERY_WEEKDAY,
    start: 1080,
    end: 1560,
    hourlyRateTetri: 9000,
    ...overrides,
  };
  return client.sendRequest('PATCH /clubs/:clubId/prices', { body });
}

/** Returns each court's price for the hour from `startTime`, or null if it is not offered. */
async function listPrices({ client }, date, startTime) {
  const { courts } = await client.callApi('GET /clubs/:clubId/availability', { query: { date } });
  return courts.map(
    ({ slots }) =>
      slots.find(({ startsAt }) => startsAt.includes(`T${startTime}`))?.priceTetri ?? null,
  );
}

test('sets one rate on the selected courts and weekdays, and keeps booked prices', async ({
  scenario,
}) => {
  const managedClub = await createManagedClub(scenario, { courtCount: 3 });
  const player = await scenario.createPlayer();
  const booking = await player.bookCourt(buildSlot(managedClub.club, { startTime: '21:00' }));
  const courtIds = managedClub.club.courts.slice(0, 2).map(({ id }) => id);
  await sendPriceEdit(managedClub, { courtIds, weekdayIndexes: [4, 5] });

  expect(await listPrices(managedClub, FRIDAY, '17:30')).toEqual([8000, 8000, 7000]);
  expect(await listPrices(managedClub, SATURDAY, '18:00')).toEqual([9000, 9000, 7000]);
  expect(await listPrices(managedClub, TOMORROW, '18:00')).toEqual([7000, 7000, 7000]);
  expect(await player.getBooking(booking.id)).toEqual(booking);

  await sendPriceEdit(managedClub, { courtIds, hourlyRateTetri: null });
  expect(await listPrices(managedClub, FRIDAY, '17:30')).toEqual([null, null, 7000]);
});

test('applies a scheduled change only to the hours that it sets, until it is deleted', async ({
  scenario,
}) => {
  const managedClub = await createManagedClub(scenario);
  await sendPriceEdit(managedClub, {
    effectiveDate: FRIDAY,
    courtIds: [managedClub.club.courts[0].id],
  });
  await sendPriceEdit(managedClub, { hourlyRateTetri: 6000 });
  expect(await listPrices(managedClub, TOMORROW, '18:00')).toEqual([6000, 6000]);
  expect(await listPrices(managedClub, FRIDAY, '18:00')).toEqual([9000, 6000]);
  expect(await listPrices(managedClub, FRIDAY, '10:00')).toEqual([5000, 5000]);

  const deleteTable = (date) =>
    managedClub.client.sendRequest('DELETE /clubs/:clubId/prices/:date', { params: { date } });
  expect((await deleteTable(TODAY)).status).toBe(400);
  await deleteTable(FRIDAY);
  expect(await listPrices(managedClub, FRIDAY, '18:00')).toEqual([6000, 6000]);
});

test('keeps a temporary price under a later change, and restores the earlier price after it', async ({
  scenario,
}) => {
  const managedClub = await createManagedClub(scenario, { courtCount: 1 });
  await sendPriceEdit(managedClub, { effectiveDate: FRIDAY, start: 1200 });
  await sendPriceEdit(managedClub, {
    effectiveDate: TOMORROW,
    lastDate: FRIDAY,
    hourlyRateTetri: 4000,
  });
  await sendPriceEdit(managedClub, { effectiveDate: TOMORROW, end: 1140, hourlyRateTetri: 8000 });
  const listEveningPrices = async (date) =>
    (
      await Promise.all(
        ['18:00', '19:00', '20:00'].map((time) => listPrices(managedClub, date, time)),
      )
    ).flat();
  expect(await listEveningPrices(TODAY)).toEqual([7000, 7000, 7000]);
  expect(await listEveningPrices(TOMORROW)).toEqual([4000, 4000, 4000]);
  expect(await listEveningPrices(FRIDAY)).toEqual([4000, 4000, 9000]);
  expect(await listEveningPrices(SATURDAY)).toEqual([8000, 7000, 9000]);

  const { courts } = await managedClub.client.getSettings();
  expect(courts[0].priceTables.map(({ effectiveDate }) => effectiveDate)).toEqual([
    TODAY,
    TOMORROW,
    FRIDAY,
    SATURDAY,
  ]);
});

test('ends a temporary price early, and keeps it on its past dates', async ({
  scenario,
  clock,
}) => {
  const managedClub = await createManagedClub(scenario, { courtCount: 1 });
  const { club, client } = managedClub;
  await sendPriceEdit(managedClub, { lastDate: SATURDAY });
  clock.setTime(buildTbilisiTime(FRIDAY, '10:00'));
  await client.callApi('DELETE /clubs/:clubId/prices/:date', {
    params: { date: TODAY },
    query: { lastDate: SATURDAY },
  });
  expect(await listPrices(managedClub, FRIDAY, '18:00')).toEqual([7000]);
  const { occurrences } = await client.callApi('GET /clubs/:clubId/booking-quote', {
    query: { courtId: club.courts[0].id, date: TOMORROW, startMinute: 1080, durationMinutes: 60 },
  });
  expect(occurrences).toMatchObject([{ priceTetri: 9000 }]);
});

test('postpones a price change, and extends it after it has begun', async ({ scenario, clock }) => {
  const managedClub = await createManagedClub(scenario, { courtCount: 1 });
  const sendDates = async ([date, lastDate], [firstDate, newLastDate]) =>
    (
      await managedClub.client.sendRequest('PATCH /clubs/:clubId/prices/:date', {
        params: { date },
        query: { lastDate },
        body: { firstDate, lastDate: newLastDate },
      })
    ).status;
  const listEveningPrices = async (...dates) =>
    (await Promise.all(dates.map((date) => listPrices(managedClub, date, '18:00')))).flat();
  const [sunday, monday] = [1, 2].map((dayCount) => addDays(SATURDAY, dayCount));
  await sendPriceEdit(managedClub, { effectiveDate: TOMORROW });

  expect(await sendDates([TOMORROW], [FRIDAY, SATURDAY])).toBe(204);
  expect(await sendDates([TOMORROW], [FRIDAY, SATURDAY])).toBe(204);
  expect(await sendDates([TOMORROW], [sunday, null])).toBe(404);
  expect(await listEveningPrices(TOMORROW, FRIDAY, sunday)).toEqual([7000, 9000, 7000]);

  clock.setTime(buildTbilisiTime(SATURDAY, '10:00'));
  expect(await sendDates([FRIDAY, SATURDAY], [SATURDAY, sunday])).toBe(400);
  expect(await sendDates([FRIDAY, SATURDAY], [FRIDAY, FRIDAY])).toBe(400);
  expect(await sendDates([FRIDAY, SATURDAY], [FRIDAY, sunday])).toBe(204);
  expect(await listEveningPrices(sunday, monday)).toEqual([9000, 7000]);
});

test('limits the scheduled periods to 24, and still edits them and the current price', async ({
  scenario,
}) => {
  const managedClub = await createManagedClub(scenario, { courtCount: 1 });
  const sendEdit = (dayOffset) =>
    sendPriceEdit(managedClub, { effectiveDate: addDays(TODAY, dayOffset) });
  for (let dayOffset = 1; dayOffset <= 24; dayOffset += 1) await sendEdit(dayOffset);
  expect((await sendEdit(25)).error).toMatchObject({
    code: 'price_table_limit_reached',
    limit: 24,
  });
  for (const dayOffset of [0, 24]) expect((await sendEdit(dayOffset)).status).toBe(204);
});

test('sets special hours on a range of dates, shortens the range and removes it', async ({
  scenario,
}) => {
  const { client } = await createManagedClub(scenario);
  const setOverride = async (date, body) => {
    await client.callApi('PUT /clubs/:clubId/hours-overrides/:date', { params: { date }, body });
    return (await client.getSettings()).hoursByDate;
  };
  expect(
    Object.keys(await setOverride(TOMORROW, { lastDate: FRIDAY, intervals: [] })),
  ).toHaveLength(4);
  const replacedPeriod = { firstDate: TOMORROW, lastDate: FRIDAY };
  expect(await setOverride(FRIDAY, { lastDate: SATURDAY, intervals: [], replacedPeriod })).toEqual({
    [FRIDAY]: [],
    [SATURDAY]: [],
  });
  expect(await setOverride(FRIDAY, { lastDate: SATURDAY, intervals: null })).toEqual({});
});

const MORNING_HOURS = [{ start: 480, end: 720 }];

test.for([
  {
    routeKey: 'PATCH /clubs/:clubId/prices',
    edits: [{ hourlyRateTetri: 8000 }, { hourlyRateTetri: 9000 }],
    expected: { hourlyRatesTetri: [5000, 7000] },
    currentValues: { hourlyRatesTetri: [8000] },
  },
  {
    routeKey: 'PATCH /clubs/:clubId/weekly-hours',
    edits: [{ intervals: MORNING_HOURS }, { intervals: [] }],
    expected: { weekdayHours: [[{ start: 480, end: 1560 }]] },
    currentValues: { weekdayHours: [MORNING_HOURS] },
  },
  {
    routeKey: 'PUT /clubs/:clubId/hours-overrides/:date',
    edits: [{ intervals: MORNING_HOURS }, { intervals: [], lastDate: SATURDAY }],
    expected: { hoursByDate: {} },
    currentValues: { hoursByDate: { [FRIDAY]: MORNING_HOURS } },
  },
])(
  '$routeKey accepts a repeated save and refuses a stale one',
  async ({ routeKey, edits, expected, currentValues }, { scenario }) => {
    const { club, client } = await createManagedClub(scenario);
    const scope = { courtIds: [club.courts[0].id], weekdayIndexes: [4], start: 960, end: 1080 };
    const sendEdit = (edit) =>
      client.sendRequest(routeKey, {
        params: { date: FRIDAY },
        body: { ...scope, ...edit, expected },
      });
    expect([
      await sendEdit(edits[0]),
      await sendEdit(edits[0]),
      await sendEdit(edits[1]),
    ]).toMatchObject([
      { status: 204 },
      { status: 204 },
      { error: { code: 'value_changed', currentValues } },
    ]);
  },
);

test('applies an edit made after midnight to the business date in progress', async ({
  scenario,
  clock,
}) => {
  const managedClub = await createManagedClub(scenario);
  clock.setTime(buildTbilisiTime(TOMORROW, '00:15'));
  await sendPriceEdit(managedClub, {});
  expect(await listPrices(managedClub, TODAY, '01:00')).toEqual([9000, 9000]);
});

test.for([
  ['effectiveDate', '2027-02-28'],
  ['effectiveDate', '2099-01-01'],
  ['lastDate', '2027-02-28'],
  ['end', 1080],
  ['start', 1085],
  ['hourlyRateTetri', 1e7],
  ['weekdayIndexes', []],
])('rejects a price edit with %s = %j', async ([field, value], { scenario }) => {
  const { error } = await sendPriceEdit(await createManagedClub(scenario), { [field]: value });
  expect(error).toMatchObject({ code: 'validation_failed', issues: [{ field }] });
});

test('lists the bookings that new hours exclude, and leaves them confirmed', async ({
  scenario,
}) => {
  const { club, client } = await createManagedClub(scenario);
  const player = await scenario.createPlayer({ displayName: 'Nino' });
  const [earlyBooking, overlappingBooking, afterMidnightBooking] = [
    await player.bookCourt(buildSlot(club, { startTime: '20:00' })),
    await player.bookCourt(buildSlot(club, { startTime: '21:30' })),
    await player.bookCourt(buildSlot(club, { date: SATURDAY, startTime: '00:30' })),
  ];
  const listExcludedReservations = (query?) =>
    client.callApi('GET /clubs/:clubId/reservations-outside-hours', { query });
  expect((await listExcludedReservations()).items).toEqual([]);

  await client.callApi('PATCH /clubs/:clubId/weekly-hours', {
    body: { weekdayIndexes: [4], intervals: [{ start: 480, end: 1320 }] },
  });
  expect((await listExcludedReservations()).items).toMatchObject([
    {
      ownerId: overlappingBooking.id,
      customerName: 'Nino',
      courtName: 'Court 1',
      businessDate: FRIDAY,
    },
    { ownerId: afterMidnightBooking.id },
  ]);
  expect(await player.getBooking(overlappingBooking.id)).toEqual(overlappingBooking);

  const params = { date: FRIDAY };
  await client.callApi('PUT /clubs/:clubId/hours-overrides/:date', {
    params,
    body: { intervals: [] },
  });
  expect(await listPrices({ client }, FRIDAY, '10:00')).toEqual([null, null]);
  expect(await listExcludedReservations({ limit: 1 })).toMatchObject({
    items: [{ ownerId: earlyBooking.id }],
    nextCursor: '1',
    totalCount: 3,
  });

  await client.callApi('DELETE /clubs/:clubId/hours-overrides/:date', { params });
  expect(await listPrices({ client }, FRIDAY, '10:00')).toEqual([5000, 5000]);
});

test('rejects overlapping hours and an override in the past', async ({ scenario }) => {
  const { client } = await createManagedClub(scenario);
  const getIssues = async (date, intervals) => {
    const input = { params: { date }, body: { intervals } };
    return (await client.sendRequest('PUT /clubs/:clubId/hours-overrides/:date', input)).error
      .issues;
  };
  const interval = { start: 480, end: 600 };
  expect(await getIssues(FRIDAY, [interval, interval])).toMatchObject([{ field: 'intervals' }]);
  expect(await getIssues('2027-02-28', [])).toMatchObject([{ field: 'date' }]);
  expect(await getIssues('2027-04-31', [])).toMatchObject([{ field: 'date' }]);
});
