// Each test reads before a change, so that the read after it could be answered from a cache.
import { sql } from 'kysely';
import { expect } from 'vitest';
import { getDayGrid } from '../../src/features/availability/getDayGrid.ts';
import { searchClubs } from '../../src/features/availability/searchClubs.ts';
import { createApiClient } from '../support/apiClient.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY, TOMORROW } from '../support/slots.ts';

/** The search suggests all of this club's starts. */
const EVENING_CLUB = { courtCount: 1, dailyHours: [{ start: 1080, end: 1200 }] };
const ALL_TIMES = ['18:00', '18:30', '19:00'];

/** Returns the slots of the club's only court, on which its grid and the search must agree. */
async function listSlots(client, club, query = { date: FRIDAY }) {
  const params = { clubId: club.id };
  const grid = await client.callApi('GET /clubs/:clubId/availability', { params, query });
  const [{ slots, slotRefusal }] = grid.courts;
  const { date, bookableDates, discountPercent } = grid;
  expect(await client.callApi('GET /clubs', { query })).toMatchObject({
    date,
    bookableDates,
    items: [{ slots, slotRefusal, discountPercent }],
  });
  return slots;
}

const toTimes = (slots) => slots.map(({ startsAt }) => startsAt.slice(11, 16));
const listTimes = async (client, club, query?) => toTimes(await listSlots(client, club, query));
const getFridayGrid = (context, club) =>
  getDayGrid(context, club.id, { date: FRIDAY, durationMinutes: 60 });

/** Returns `context` with a database that awaits `onRow` before it returns a club's reserved time. */
function interceptResults(context, onRow) {
  const db = context.db.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => {
      if (result.rows[0]?.fingerprint) await onRow(result.rows[0]);
      return result;
    },
  });
  return { ...context, db };
}

test('shows a booking, a move and a cancellation on every process', async ({ scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario, EVENING_CLUB);
  const clients = [scenario.anonymous, createApiClient(await scenario.startServerProcess())];
  async function expectTimes(expected) {
    for (const client of clients) expect(await listTimes(client, club)).toEqual(expected);
  }
  await expectTimes(ALL_TIMES);
  const booking = await player.bookCourt(buildSlot(club));
  await expectTimes(['19:00']);
  await desk.updateBooking(booking.id, { startsAt: buildTbilisiTime(FRIDAY, '19:00') });
  await expectTimes(['18:00']);
  await desk.updateBooking(booking.id, { startsAt: buildTbilisiTime(FRIDAY, '18:00') });
  await expectTimes(['19:00']);
  await desk.updateBooking(booking.id, { durationMinutes: 90 });
  await expectTimes([]);
  await player.cancelBooking(booking.id);
  await expectTimes(ALL_TIMES);
});

test('frees a hold at the millisecond of its expiry, unless it is paid', async ({
  scenario,
  clock,
}) => {
  const { club, player } = await createFrontDesk(scenario, EVENING_CLUB);
  clock.advanceMinutes(0.5);
  const paidBooking = await player.bookCourt(buildSlot(club), 'card');
  await scenario.finalizePayment(paidBooking.payment.id);
  const hold = await player.bookCourt(buildSlot(club, { startTime: '19:00' }), 'card');
  const { holdExpiresAt } = await scenario.db
    .selectFrom('reservations')
    .select('holdExpiresAt')
    .where('ownerId', '=', hold.id)
    .executeTakeFirstOrThrow();

  clock.setTime(new Date(holdExpiresAt - 1));
  expect(await listTimes(scenario.anonymous, club)).toEqual([]);
  clock.setTime(holdExpiresAt);
  expect(await listTimes(scenario.anonymous, club)).toEqual(['19:00']);
});

test('shows two bookings that have exchanged their courts', async ({ scenario, server }) => {
  const { club, desk } = await createFrontDesk(scenario, { ...EVENING_CLUB, courtCount: 2 });
  await desk.createBooking();
  await desk.createBooking({ courtIndex: 1, startTime: '19:00' });
  const listCourtTimes = async () =>
    (await getFridayGrid(server.context, club)).courts.map(({ slots }) => toTimes(slots));
  expect(await listCourtTimes()).toEqual([['19:00'], ['18:00']]);

  await sql`update reservations set court_id = (select id from courts where id <> court_id)`.execute(
    scenario.db,
  );
  expect(await listCourtTimes()).toEqual([['18:00'], ['19:00']]);
});

test('shows a changed price to everyone, and a changed discount only to its player', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario, EVENING_CLUB);
  const customerId = await scenario.linkCustomer(club, player);
  const getPrice = async (client) => (await listSlots(client, club))[0].priceTetri;
  const listPrices = async () => [await getPrice(player), await getPrice(scenario.anonymous)];
  expect(await listPrices()).toEqual([7000, 7000]);
  await desk.updateCustomer(customerId, { discountPercent: 20 });
  expect(await listPrices()).toEqual([5600, 7000]);
  await desk.sendClubRequest('PATCH /clubs/:clubId/prices', {
    body: {
      courtIds: [club.courts[0].id],
      weekdayIndexes: [4],
      start: 1080,
      end: 1200,
      hourlyRateTetri: 10_000,
      effectiveDate: FRIDAY,
    },
  });
  expect(await listPrices()).toEqual([8000, 10_000]);
  await desk.updateCustomer(customerId, { discountPercent: 0 });
  expect(await listPrices()).toEqual([10_000, 10_000]);
});

test('removes a slot at its start', async ({ scenario, clock }) => {
  const club = await scenario.createClub(EVENING_CLUB);
  clock.setTime(`${FRIDAY}T17:59:59.999+04:00`);
  expect(await listTimes(scenario.anonymous, club)).toEqual(ALL_TIMES);
  clock.setTime(buildTbilisiTime(FRIDAY, '18:00'));
  expect(await listTimes(scenario.anonymous, club)).toEqual(['18:30', '19:00']);
});

test('advances the default date and the booking horizon at midnight', async ({
  scenario,
  clock,
}) => {
  const { club, desk } = await createFrontDesk(scenario, {
    ...EVENING_CLUB,
    bookingHorizonDays: 3,
  });
  await desk.createBooking({ date: TOMORROW });
  const listDefaultAndFridayTimes = async () => [
    await listTimes(scenario.anonymous, club, {}),
    await listTimes(scenario.anonymous, club),
  ];
  clock.setTime(`${TODAY}T23:59:59.999+04:00`);
  expect(await listDefaultAndFridayTimes()).toEqual([[], []]);
  clock.setTime(buildTbilisiTime(TOMORROW, '00:00'));
  expect(await listDefaultAndFridayTimes()).toEqual([['19:00'], ALL_TIMES]);
});

test('computes a day once per change of that day', async ({ scenario, server }) => {
  const { club, desk } = await createFrontDesk(scenario);
  const grids = new Set();
  for (const booking of [{}, { date: TOMORROW }, { startTime: '19:00' }]) {
    await desk.createBooking(booking);
    const requests = Array.from({ length: 50 }, () => getFridayGrid(server.context, club));
    for (const grid of await Promise.all(requests)) grids.add(grid);
  }
  expect(grids.size).toBe(2);
});

test("transfers a day's reservations only after a change of that day", async ({
  scenario,
  server,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const transfers = [];
  const context = interceptResults(server.context, (row) =>
    transfers.push(row.intervalsJson !== ''),
  );
  for (const booking of [{}, { date: TOMORROW }, { startTime: '19:00' }]) {
    await desk.createBooking(booking);
    await getFridayGrid(context, club);
  }
  expect(transfers).toEqual([true, false, true]);
});

test("computes only the changed club's item of a search", async ({ scenario, server }) => {
  const { desk } = await createFrontDesk(scenario, { ...EVENING_CLUB, name: 'A' });
  await scenario.createClub({ name: 'B' });
  const query = { date: FRIDAY, durationMinutes: 60, slotOrder: 'time', limit: 50 };
  const firstPage = await searchClubs(server.context, query);
  expect(await searchClubs(server.context, query)).toBe(firstPage);

  await desk.createBooking();
  const { items } = await searchClubs(server.context, query);
  expect(toTimes(items[0].slots)).toEqual(['19:00']);
  expect(items[1]).toBe(firstPage.items[1]);
});

test('gives each request the rows of its own statement when results arrive out of order', async ({
  scenario,
  server,
}) => {
  const { club, desk } = await createFrontDesk(scenario, EVENING_CLUB);
  const delivery = Promise.withResolvers();
  const delayedGrids = [];
  function startDelayedRead() {
    return new Promise((resolve) => {
      const context = interceptResults(server.context, () => {
        resolve();
        return delivery.promise;
      });
      delayedGrids.push(getFridayGrid(context, club));
    });
  }
  await desk.createBooking();
  // The first delayed read transfers the reservations, and the second knows their fingerprint.
  await startDelayedRead();
  expect(await listTimes(scenario.anonymous, club)).toEqual(['19:00']);
  await startDelayedRead();
  await desk.createBooking({ startTime: '19:00' });
  expect(await listTimes(scenario.anonymous, club)).toEqual([]);

  delivery.resolve();
  for (const { courts } of await Promise.all(delayedGrids))
    expect(toTimes(courts[0].slots)).toEqual(['19:00']);
  expect(await listTimes(scenario.anonymous, club)).toEqual([]);
});
