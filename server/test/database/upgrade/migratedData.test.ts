import { expect } from 'vitest';
import { migrateDatabase } from '../../../src/database/migrate.ts';
import { buildExpectedBody, sortCalendarEntries } from './expectedResponses.ts';
import { executeSql, releasedFixture } from './releasedDatabase.ts';
import { test } from './upgradeFixtures.ts';

const { ids } = releasedFixture;

test("returns the released version's responses to every session", async ({
  databaseUrl,
  runUpgrade,
}) => {
  // The responses were recorded before these jobs ran.
  await executeSql(databaseUrl, 'delete from pgboss.job');
  const { repeatReads } = await runUpgrade();
  expect.hasAssertions();
  for await (const { description, body, releasedBody } of repeatReads())
    expect
      .soft(sortCalendarEntries(body), description)
      .toMatchObject(buildExpectedBody(releasedBody));
});

test('charges a cancelled order only the card money that was kept', async ({ runUpgrade }) => {
  const { callClubApi } = await runUpgrade();
  const { items } = await callClubApi('GET /clubs/:clubId/orders', { query: { limit: 100 } });
  const nameById = new Map(Object.entries(ids).map(([name, id]) => [id, name]));
  const getPositiveAmounts = (getAmount) =>
    Object.fromEntries(
      items
        .map((order) => [nameById.get(order.id), getAmount(order)])
        .filter(([, amountTetri]) => amountTetri > 0),
    );
  expect(getPositiveAmounts(({ feeTetri }) => feeTetri)).toEqual({
    cancelledLateCard: 7000,
    cancelledLateExtended: 7000,
    lessonCancelledLateCard: 13_000,
  });
  expect(
    getPositiveAmounts(({ status, dueTetri }) => (status === 'cancelled' ? dueTetri : 0)),
  ).toEqual({});
  expect(getPositiveAmounts(({ dueTetri }) => -dueTetri)).toEqual({
    cancelledLateDeskPaid: 7000,
    cancelledLateExtended: 3500,
    deletedAccountOverpaid: 2000,
    returnedByOtherMethod: 3500,
    shortenedOverpaid: 3500,
    lessonCancelledAfterCash: 3000,
    tournamentCancelledPaid: 6000,
    tournamentOverpaid: 7000,
  });
});

test("leaves the coach owing the club's part only of lessons that have not ended", async ({
  databaseUrl,
}) => {
  await migrateDatabase(databaseUrl, new Date(releasedFixture.now));
  const rows = await executeSql(
    databaseUrl,
    `select order_id, sum(amount_tetri) as amount_tetri from ledger_entries
     where payee = 'club' and received_by = 'coach' group by order_id`,
  );
  expect(
    Object.fromEntries(rows.map((row) => [row.order_id ?? 'opening', row.amount_tetri])),
  ).toEqual({
    [ids.lessonPastCash]: 5000,
    [ids.lessonCoachThenDesk]: 3000,
    opening: -8000,
    [ids.lessonCancelledAfterCash]: 0,
    [ids.lessonUpcomingPaidToCoach]: 5000,
  });
});

test('creates one record per number, and links those that an account saw', async ({
  runUpgrade,
}) => {
  const { callClubApi, getOrder } = await runUpgrade();
  const { items } = await callClubApi('POST /clubs/:clubId/customer-searches', { body: {} });
  const records = items.filter(({ phone }) => phone).sort((a, b) => a.name.localeCompare(b.name));
  expect(records.map(({ name, isLinked }) => [name, isLinked])).toEqual([
    ['Ana', true],
    ['Banned', true],
    ['Dato', true],
    ['Elene K.', true],
    ['Gio Beridze', false],
    ['Keti', true],
    ['Luka', true],
    ['Maia', true],
    ['Nino', true],
    ['Organiser', true],
    ['Tamar', false],
  ]);
  expect(await getOrder('lessonEnteredForAccount')).toMatchObject({
    customerId: null,
    customerName: 'Ani from work',
  });

  const countOrdersOfCustomer = async (name) => {
    const { customerId } = await getOrder(name);
    return (await callClubApi('GET /clubs/:clubId/orders', { query: { customerId } })).items.length;
  };
  expect(await countOrdersOfCustomer('series')).toBe(3);
  expect(await countOrdersOfCustomer('deletedAccountPast')).toBe(3);
  // Another booking without a number has the same name.
  expect(await countOrdersOfCustomer('freeStaffBooking')).toBe(1);
});

test('keeps a ban, which staff can remove', async ({ runUpgrade }) => {
  const { banned, callClubApi } = await runUpgrade();
  const body = {
    ...releasedFixture.idempotentWrites[0].input.body,
    startsAt: '2027-03-07T18:00:00+04:00',
  };
  expect((await banned.sendRequest('POST /bookings', { body })).error.code).toBe(
    'banned_from_club',
  );

  const { items } = await callClubApi('POST /clubs/:clubId/customer-searches', {
    body: { filter: 'banned' },
  });
  expect(items).toMatchObject([{ name: 'Banned' }]);
  await callClubApi('PATCH /clubs/:clubId/customers/:customerId', {
    params: { customerId: items[0].id },
    body: { isBanned: false },
  });
  expect(await banned.bookCourt(body)).toMatchObject({ status: 'confirmed' });
});

test("keeps an upcoming lesson's coach reserved, and frees a cancelled one's", async ({
  runUpgrade,
}) => {
  const { coach } = await runUpgrade();
  const routeKey = 'POST /me/coach/lessons';
  const { body } = releasedFixture.idempotentWrites.find(
    (write) => write.routeKey === routeKey,
  ).input;
  const enterLesson = (time) =>
    coach.sendRequest(routeKey, { body: { ...body, startsAt: `2027-03-05T${time}:00+04:00` } });
  expect((await enterLesson('09:00')).error.code).toBe('coach_busy');
  expect((await enterLesson('16:00')).status).toBe(201);
});
