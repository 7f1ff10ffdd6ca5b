import { expect, onTestFinished, vi } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { createClass } from '../support/classes.ts';
import { bookLesson, createCoach } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient, createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot, FRIDAY } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

const EVENING_HOUR = { date: FRIDAY, fromMinute: 1080, toMinute: 1140, durationMinutes: 60 };

/** Gives the player's number a record with a discount. */
async function createDiscountedDesk(
  scenario,
  { discountPercent = 20, isLinked = true, ...clubOptions } = {},
) {
  const frontDesk = await createFrontDesk(scenario, clubOptions);
  const { desk, player } = frontDesk;
  const { id: customerId } = await desk.sendClubRequest('POST /clubs/:clubId/customers', {
    body: { name: 'Nino', phone: player.phone },
  });
  expect(await desk.updateCustomer(customerId, { discountPercent })).toMatchObject({
    discountPercent,
  });
  if (isLinked) await scenario.linkCustomer(frontDesk.club, player);
  return { ...frontDesk, customerId };
}

/** Returns the price of Friday 18:00 in the grid, the search and the quote. */
async function listShownPrices(client, club) {
  const { courtId, startsAt } = buildSlot(club);
  const grid = await client.callApi('GET /clubs/:clubId/availability', {
    params: { clubId: club.id },
    query: { date: FRIDAY },
  });
  const { items } = await client.callApi('GET /clubs', { query: EVENING_HOUR });
  const { options } = await client.callApi('GET /courts/:courtId/quote', {
    params: { courtId },
    query: { startsAt },
  });
  return [
    grid.courts[0].slots.find((slot) => slot.startsAt === startsAt),
    items.find(({ id }) => id === club.id).slots[0],
    options[0],
  ].map(({ priceTetri }) => priceTetri);
}

test('shows the discount only to its customer at its club, and charges the price shown', async ({
  scenario,
}) => {
  const { club, player, manager } = await createDiscountedDesk(scenario);
  expect(await listShownPrices(player, club)).toEqual([5600, 5600, 5600]);
  for (const client of [scenario.anonymous, manager])
    expect(await listShownPrices(client, club)).toEqual([7000, 7000, 7000]);
  expect(await listShownPrices(player, await scenario.createClub())).toEqual([7000, 7000, 7000]);

  const { error } = await player.sendRequest('POST /bookings', { body: buildSlot(club) });
  expect(error).toMatchObject({ code: 'price_changed', priceTetri: 5600 });
  for (const startTime of ['18:00', '19:00'])
    expect(
      await player.bookCourt(buildSlot(club, { startTime, expectedPriceTetri: 5600 })),
    ).toMatchObject({ priceTetri: 5600, dueTetri: 5600 });
});

test('hides the discount of an unlinked record, and applies it to the booking that links it', async ({
  scenario,
}) => {
  const { club, player } = await createDiscountedDesk(scenario, { isLinked: false });
  expect(await listShownPrices(player, club)).toEqual([7000, 7000, 7000]);
  const body = buildSlot(club, { expectedPriceTetri: 6000 });
  expect((await player.sendRequest('POST /bookings', { body })).error).toMatchObject({
    code: 'price_changed',
    priceTetri: 7000,
  });

  expect(await player.bookCourt(buildSlot(club))).toMatchObject({ priceTetri: 5600 });
  expect(
    await player.bookCourt(buildSlot(club, { startTime: '19:00', expectedPriceTetri: 5600 })),
  ).toMatchObject({ priceTetri: 5600 });
});

test('applies a discount that commits while the linking booking waits for its record', async ({
  scenario,
}) => {
  const { club, desk, player, customerId } = await createDiscountedDesk(scenario, {
    isLinked: false,
  });
  const lock = await scenario.acquireRowLock('customers', customerId);
  const update = desk.updateCustomer(customerId, { discountPercent: 50 });
  await lock.waitForBlockedTransactions(1);
  const booking = player.bookCourt(buildSlot(club));
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();

  await update;
  expect(await booking).toMatchObject({ priceTetri: 3500 });
});

test('discounts the tournament or the class that links a record', async ({ server, scenario }) => {
  const { club, desk, player } = await createDiscountedDesk(scenario, { isLinked: false });
  const options = { club, organiser: player, expectedPriceTetri: 28_000 };
  const tournament = await createTournament(scenario, options);
  expect(await player.getOrder(tournament.id)).toMatchObject({ totalTetri: 22_400 });

  const coach = await createCoach(server, scenario, { clubs: [club] });
  const { customerId } = await desk.createBooking({
    startTime: '08:00',
    customerPhone: coach.phone,
  });
  await desk.updateCustomer(customerId, { discountPercent: 20 });
  const { id } = await createClass(coach, club, { expectedCourtPriceTetri: 5000 });
  expect(await desk.getOrder(id)).toMatchObject({ totalTetri: 4000 });
});

test("reads only the city and the clubs for an anonymous caller's search and grid", async ({
  scenario,
}) => {
  const { club } = await createDiscountedDesk(scenario);
  await listShownPrices(scenario.anonymous, club);
  const executeQuery = vi.spyOn(scenario.db, 'executeQuery');
  onTestFinished(() => executeQuery.mockRestore());
  for (const routeKey of ['GET /clubs', 'GET /clubs/:clubId/availability'])
    await scenario.anonymous.callApi(routeKey, { params: { clubId: club.id } });
  const tableNames = executeQuery.mock.calls.map(([query]) => /from "(\w+)"/.exec(query.sql)[1]);
  expect(tableNames).toEqual(['cities', 'clubs', 'clubs']);
});

test('answers a search with an invalid session as an anonymous one', async ({
  server,
  scenario,
}) => {
  await scenario.createClub();
  expect(await createApiClient(server.origin, 'expired').callApi('GET /clubs')).toEqual(
    await scenario.anonymous.callApi('GET /clubs'),
  );
});

test.for([
  { isLinked: true, expectedPriceTetri: 0 },
  { isLinked: false, expectedPriceTetri: 0 },
  { isLinked: false, expectedPriceTetri: 7000 },
])(
  'confirms a card booking with a discount of 100% without a checkout, if isLinked is $isLinked and expectedPriceTetri is $expectedPriceTetri',
  async ({ isLinked, expectedPriceTetri }, { scenario }) => {
    const { club, player } = await createDiscountedDesk(scenario, {
      discountPercent: 100,
      isLinked,
    });
    expect(await player.bookCourt(buildSlot(club, { expectedPriceTetri }), 'card')).toMatchObject({
      status: 'confirmed',
      priceTetri: 0,
      payment: null,
    });
  },
);

test("discounts a staff booking, each week of a series and a tournament's courts", async ({
  scenario,
}) => {
  const { club, desk, player, customerId } = await createDiscountedDesk(scenario);
  const { occurrences } = await desk.sendClubRequest('GET /clubs/:clubId/booking-quote', {
    query: {
      courtId: club.courts[0].id,
      date: FRIDAY,
      startMinute: 600,
      durationMinutes: 60,
      weekCount: 2,
      customerId,
    },
  });
  expect(occurrences).toMatchObject([{ priceTetri: 4000 }, { priceTetri: 4000 }]);
  await desk.createBooking({
    customerId,
    startTime: '10:00',
    weekCount: 2,
    expectedPriceTetri: undefined,
  });
  await desk.createBooking({
    customerPhone: player.phone,
    startTime: '12:00',
    expectedPriceTetri: undefined,
  });
  expect((await desk.listOrders({ customerId })).map(({ dueTetri }) => dueTetri)).toEqual([
    4000, 4000, 4000,
  ]);

  const tournament = await createTournament(scenario, { club, organiser: player });
  expect(await player.getOrder(tournament.id)).toMatchObject({ totalTetri: 22_400 });
});

test('discounts an extension, but no existing charge, typed price or lesson', async ({
  server,
  scenario,
}) => {
  const { club, desk, player, customerId } = await createDiscountedDesk(scenario, {
    discountPercent: 0,
  });
  const { id } = await desk.createBooking({ customerId });
  await desk.updateCustomer(customerId, { discountPercent: 20 });
  for (const [change, priceTetri] of [
    [{ durationMinutes: 90 }, 7000 + 2800],
    [{ durationMinutes: 120, extensionPriceTetri: 1000 }, 7000 + 2800 + 1000],
    [{ durationMinutes: 60 }, 7000],
  ])
    expect(await desk.updateBooking(id, change)).toMatchObject({ priceTetri });
  expect(
    await desk.createBooking({ customerId, startTime: '12:00', priceTetri: 4500 }),
  ).toMatchObject({ priceTetri: 4500 });

  const coach = await createCoach(server, scenario, { clubs: [club] });
  const lesson = await bookLesson(player, coach.buildLesson());
  expect(await player.getOrder(lesson.id)).toMatchObject({ totalTetri: 13_000 });
});

test("names each player's own price in a slot alert", async ({ scenario }) => {
  const { desk, player } = await createDiscountedDesk(scenario, { courtCount: 1 });
  const otherPlayer = await scenario.createPlayer();
  const booking = await desk.createBooking();
  for (const user of [player, otherPlayer])
    await user.callApi('POST /slot-alerts', { body: { ...EVENING_HOUR, sport: 'padel' } });
  await desk.cancelBooking(booking.id);
  await scenario.runJobs();
  expect((await player.listNotifications())[0].body).toContain('for 56');
  expect((await otherPlayer.listNotifications())[0].body).toContain('for 70');
});

test('lets only a manager set a whole percentage, and keeps the higher one in a merge', async ({
  scenario,
}) => {
  const { club, desk, customerId } = await createDiscountedDesk(scenario);
  const receptionistDesk = createDeskClient(club, await scenario.createReceptionist(club));
  expect(await receptionistDesk.updateCustomer(customerId, { discountPercent: 0 })).toMatchObject({
    code: 'forbidden',
  });
  for (const discountPercent of [-1, 2.5, 101])
    expect(await desk.updateCustomer(customerId, { discountPercent })).toMatchObject({
      code: 'validation_failed',
    });

  const booking = await desk.createBooking();
  expect(await desk.mergeCustomers(booking.customerId, { duplicateId: customerId })).toMatchObject({
    discountPercent: 20,
  });
});
