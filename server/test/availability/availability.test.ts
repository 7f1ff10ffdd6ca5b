import { expect } from 'vitest';
import { toJsonb } from '../../src/database/expressions.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY, TOMORROW } from '../support/slots.ts';

const getGrid = ({ anonymous }, club, query?) =>
  anonymous.callApi('GET /clubs/:clubId/availability', { params: { clubId: club.id }, query });
const listTimes = (slots) => slots.map(({ startsAt }) => startsAt.slice(11, 16));
const searchClubs = ({ anonymous }, query?) => anonymous.callApi('GET /clubs', { query });

test('offers every remaining start of today with its price', async ({ scenario, clock }) => {
  const club = await scenario.createClub({ dailyHours: [{ start: 540, end: 1080 }] });
  clock.setTime(buildTbilisiTime(TODAY, '15:30'));
  expect((await getGrid(scenario, club)).courts[0].slots).toEqual([
    { startsAt: '2027-03-01T16:00:00+04:00', priceTetri: 5000 },
    { startsAt: '2027-03-01T16:30:00+04:00', priceTetri: 6000 },
    { startsAt: '2027-03-01T17:00:00+04:00', priceTetri: 7000 },
  ]);
});

test("offers the previous business date's remaining slots at 00:30", async ({
  scenario,
  clock,
}) => {
  const club = await scenario.createClub();
  clock.setTime(buildTbilisiTime(TOMORROW, '00:30'));
  const expectedDates = { firstDate: TODAY, today: TOMORROW, lastDate: '2027-03-16' };
  const grid = await getGrid(scenario, club, { date: TODAY });
  expect(grid.bookableDates).toEqual(expectedDates);
  expect(grid.courts[0].slots).toEqual([
    { startsAt: '2027-03-02T01:00:00+04:00', priceTetri: 7000 },
  ]);
  expect((await searchClubs(scenario)).bookableDates).toEqual(expectedDates);
});

test('offers nothing beyond the horizon or in the past', async ({ scenario }) => {
  const club = await scenario.createClub({ bookingHorizonDays: 4 });
  expect((await getGrid(scenario, club, { date: FRIDAY })).courts[0].slots).toHaveLength(35);
  for (const date of ['2027-03-06', '2027-02-27']) {
    expect((await getGrid(scenario, club, { date })).courts[0].slots).toEqual([]);
    expect((await searchClubs(scenario, { date })).items).toMatchObject([
      { slots: [], freeHourCount: 0 },
    ]);
  }
});

test('applies a date override and a future price layer in the next read', async ({ scenario }) => {
  const club = await scenario.createClub();
  await getGrid(scenario, club, { date: FRIDAY });
  const weeklySegments = toJsonb(
    Array.from({ length: 7 }, () => [{ start: 0, end: 1800, hourlyRateTetri: 9000 }]),
  );
  await scenario.db
    .insertInto('hoursOverrides')
    .values({ clubId: club.id, date: FRIDAY, intervals: toJsonb([{ start: 600, end: 660 }]) })
    .execute();
  await scenario.db
    .insertInto('priceLayers')
    .values({ clubId: club.id, courtId: club.courts[0].id, firstDate: FRIDAY, weeklySegments })
    .execute();

  expect((await getGrid(scenario, club, { date: FRIDAY })).courts[0].slots).toEqual([
    { startsAt: '2027-03-05T10:00:00+04:00', priceTetri: 9000 },
  ]);
  expect((await getGrid(scenario, club, { date: TOMORROW })).courts[0].slots[0].priceTetri).toBe(
    5000,
  );
});

test('searches the city by sport, window, duration and indoor, on the cheapest free court', async ({
  scenario,
}) => {
  const cheapRules = [{ start: 480, end: 1560, hourlyRateTetri: 4000 }];
  const club = await scenario.createClub({
    name: 'B',
    courts: [{ isIndoor: true }, { priceRules: cheapRules }],
  });
  await scenario.createClub({ name: 'A', kind: 'external' });
  await scenario.createClub({ name: 'Tennis', courts: [{ sport: 'tennis' }] });
  await scenario.createClub({ name: 'Hidden', status: 'hidden' });
  await (
    await scenario.createPlayer()
  ).bookCourt(buildSlot(club, { courtIndex: 1, startTime: '17:30' }));
  const query = {
    sport: 'padel',
    date: FRIDAY,
    fromMinute: 1080,
    toMinute: 1200,
    durationMinutes: 90,
  };

  const { items } = await searchClubs(scenario, query);
  expect(items).toMatchObject([
    { name: 'B', freeHourCount: 35 },
    { name: 'A', slots: [] },
  ]);
  expect(items[0].slots).toEqual([
    { startsAt: '2027-03-05T18:00:00+04:00', priceTetri: 10_500, courtId: club.courts[0].id },
    { startsAt: '2027-03-05T18:30:00+04:00', priceTetri: 6000, courtId: club.courts[1].id },
  ]);
  expect((await searchClubs(scenario, { ...query, isIndoor: true })).items).toMatchObject([
    { courtCount: 1 },
  ]);
});

test('spreads the suggested times over the rest of the day unless there is a window', async ({
  scenario,
}) => {
  await scenario.createClub();
  const listSuggestions = async (query?) =>
    listTimes((await searchClubs(scenario, query)).items[0].slots);
  expect(await listSuggestions()).toEqual(['10:30', '14:30', '18:00', '21:30']);
  expect(await listSuggestions({ fromMinute: 1080 })).toEqual(['18:00', '18:30', '19:00', '19:30']);
});

test('keeps the rows of a full evening, up to the last start that ends by closing time', async ({
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario, {
    dailyHours: [{ start: 960, end: 1200 }],
  });
  await desk.createCourtBlock({ startTime: '18:00' });
  const { startTimes } = await getGrid(scenario, club, { date: FRIDAY, durationMinutes: 90 });
  expect(startTimes.map((startsAt) => startsAt.slice(11, 16))).toEqual([
    '16:00',
    '16:30',
    '17:00',
    '17:30',
    '18:00',
    '18:30',
  ]);
});

test('pages through the clubs of a city', async ({ scenario }) => {
  for (const name of ['A', 'B', 'C']) await scenario.createClub({ name });
  const firstPage = await searchClubs(scenario, { limit: 2 });
  expect(firstPage.items).toMatchObject([{ name: 'A' }, { name: 'B' }]);
  expect(await searchClubs(scenario, { limit: 2, cursor: firstPage.nextCursor })).toMatchObject({
    items: [{ name: 'C' }],
    nextCursor: null,
  });
});

test('omits a hidden phone number and undeclared fields from the club profile', async ({
  scenario,
}) => {
  const club = await scenario.createClub({ phone: '+995555000111', isPhoneHidden: true });
  const details = await scenario.anonymous.callApi('GET /clubs/:clubId', {
    params: { clubId: club.id },
  });
  const booking = await (await scenario.createPlayer()).bookCourt(buildSlot(club));
  expect(JSON.stringify([details, booking])).not.toMatch(/555000111|revision|priceLayers/);
});

test("quotes the nearest alternatives for a taken slot, and ignores the caller's own hold", async ({
  scenario,
}) => {
  const club = await scenario.createClub();
  const player = await scenario.createPlayer();
  const slot = buildSlot(club);
  await player.bookCourt(slot, 'card');
  const input = { params: { courtId: slot.courtId }, query: { startsAt: slot.startsAt } };

  const [option] = (await scenario.anonymous.callApi('GET /courts/:courtId/quote', input)).options;
  expect(option.priceTetri).toBeNull();
  expect(listTimes(option.alternatives)).toEqual(['18:00', '17:30', '18:30', '17:00']);
  const { options } = await player.callApi('GET /courts/:courtId/quote', input);
  expect(options.map(({ priceTetri }) => priceTetri)).toEqual([7000, 10_500, 14_000]);
});

test("lists Friday 23:30 for 90 minutes on Friday's grid at 105 GEL, and then blocks Saturday 00:30", async ({
  scenario,
}) => {
  const club = await scenario.createClub();
  const [first, second] = await scenario.createPlayers(2);
  const grid = await getGrid(scenario, club, { date: FRIDAY, durationMinutes: 90 });
  expect(grid.courts[0].slots).toContainEqual({
    startsAt: '2027-03-05T23:30:00+04:00',
    priceTetri: 10_500,
  });

  await first.bookCourt(
    buildSlot(club, { startTime: '23:30', durationMinutes: 90, expectedPriceTetri: 10_500 }),
  );
  const { error } = await second.sendRequest('POST /bookings', {
    body: buildSlot(club, { date: '2027-03-06', startTime: '00:30' }),
  });
  expect(error.code).toBe('slot_taken');
  expect(
    listTimes((await getGrid(scenario, club, { date: FRIDAY })).courts[0].slots).slice(-2),
  ).toEqual(['22:30', '01:00']);
});
