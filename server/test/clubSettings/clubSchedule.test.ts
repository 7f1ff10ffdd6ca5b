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

test('applies a scheduled table from its effective date, until it is deleted', async ({
  scenario,
}) => {
  const managedClub = await createManagedClub(scenario);
  await sendPriceEdit(managedClub, {
    effectiveDate: FRIDAY,
    courtIds: [managedClub.club.courts[0].id],
  });
  await sendPriceEdit(managedClub, { hourlyRateTetri: 6000 });
  expect(await listPrices(managedClub, TOMORROW, '18:00')).toEqual([6000, 6000]);
  expect(await listPrices(managedClub, FRIDAY, '18:00')).toEqual([9000, 7000]);
  expect(await listPrices(managedClub, FRIDAY, '10:00')).toEqual([5000, 5000]);

  const deleteTable = (date) =>
    managedClub.client.sendRequest('DELETE /clubs/:clubId/prices/:date', { params: { date } });
  expect((await deleteTable(TODAY)).status).toBe(400);
  await deleteTable(FRIDAY);
  expect(await listPrices(managedClub, FRIDAY, '18:00')).toEqual([6000, 6000]);
});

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
