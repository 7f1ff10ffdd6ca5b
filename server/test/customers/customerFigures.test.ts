import { expect } from 'vitest';
import { createCoach } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildAmount } from '../support/orders.ts';
import { buildTbilisiTime, FRIDAY, TODAY } from '../support/slots.ts';

const DATO = { customerName: 'Dato', customerPhone: '555123456' };
const ZURA = { customerName: 'Zura', customerPhone: '555123457' };

const listNames = async (desk, filter) =>
  (await desk.searchCustomers({ filter })).map(({ name }) => name);

test('counts a visit from its start and an absence from 30 days later, without a job', async ({
  scenario,
  clock,
}) => {
  const { desk } = await createFrontDesk(scenario);
  await desk.createBooking({ ...DATO, date: TODAY, startTime: '08:00' });
  const { startsAt } = await desk.createBooking(ZURA);
  await desk.createBooking({ courtIndex: 1, priceTetri: 0 });
  expect(await listNames(desk, 'all')).toEqual(['Dato', 'Walk-in', 'Zura']);
  expect(await desk.getCustomerTotals()).toMatchObject({ customerCount: 3, owingCount: 1 });

  clock.setTime(startsAt);
  expect(await desk.searchCustomers()).toMatchObject([
    { name: 'Walk-in' },
    { name: 'Zura', lastVisitDate: FRIDAY, visitCount: 1, unpaidTetri: 0 },
    { name: 'Dato', lastVisitDate: TODAY, visitCount: 1, unpaidTetri: 5000 },
  ]);
  clock.setTime(buildTbilisiTime('2027-03-31', '07:59'));
  expect(await desk.getCustomerTotals()).toMatchObject({ customerCount: 2, absentCount: 0 });
  clock.advanceMinutes(1);
  expect(await desk.getCustomerTotals()).toMatchObject({
    absentCount: 1,
    owingCount: 2,
    unpaidTetri: 12_000,
  });
  expect(await listNames(desk, 'absent')).toEqual(['Dato']);
});

test("keeps the list and its totals equal to each customer's page through a no-show, a cancellation and a merge", async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const missed = await desk.createBooking({ ...DATO, date: TODAY, startTime: '08:00' });
  const cancelled = await desk.createBooking({ ...DATO, date: TODAY, startTime: '09:00' });
  const { customerId: duplicateId } = await desk.createBooking({ ...ZURA, date: '2027-01-04' });
  await scenario.runJobs();
  await desk.setNoShow(missed.id, { isNoShow: true });
  await desk.recordPayment(cancelled.id, buildAmount(2000));
  await desk.cancelBooking(cancelled.id);
  expect(await listNames(desk, 'owed')).toEqual(['Dato']);
  expect(await listNames(desk, 'owing')).toEqual(['Zura']);

  const customer = await desk.mergeCustomers(missed.customerId, { duplicateId });
  const expected = { visitCount: 1, noShowCount: 1, lastVisitDate: '2027-01-04' };
  expect([customer, ...(await desk.searchCustomers())]).toMatchObject([expected, expected]);
  expect(await desk.getCustomerTotals()).toMatchObject({
    customerCount: 1,
    absentCount: 1,
    owingCount: 1,
    owedCount: 1,
  });
});

test('reads without waiting for a locked record, and refreshes that one afterwards', async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const { customerId } = await desk.createBooking({ ...DATO, date: TODAY, startTime: '08:00' });
  await desk.createBooking({ ...ZURA, date: TODAY, startTime: '09:00' });
  const lock = await scenario.acquireRowLock('customers', customerId);
  expect(await desk.searchCustomers()).toMatchObject([{ visitCount: 1 }, { visitCount: 0 }]);
  await lock.releaseLock();
  expect(await desk.searchCustomers()).toMatchObject([{ visitCount: 1 }, { visitCount: 1 }]);
});

test('counts a record once, with a change that commits during two overlapping refreshes', async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const { id } = await desk.createBooking({ date: TODAY, startTime: '09:30' });
  const lock = await scenario.acquireTableLock('customer_counts');
  const reads = Promise.all([desk.getCustomerTotals(), desk.getCustomerTotals()]);
  await lock.waitForBlockedTransactions(2);
  await desk.setNoShow(id, { isNoShow: true });
  await lock.releaseLock();
  expect(await reads).toMatchObject([{ customerCount: 1 }, { customerCount: 1 }]);
  expect(await desk.searchCustomers()).toMatchObject([{ visitCount: 0, noShowCount: 1 }]);
});

test('keeps one refresh per record with a coming order, and one count for all absent records', async ({
  scenario,
  server,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const { customerId } = await desk.createBooking({ ...DATO, date: '2027-01-04', weekCount: 3 });
  await desk.createBooking({ ...ZURA, date: '2027-01-05' });
  const { customerId: duplicateId } = await desk.createBooking({ weekCount: 3 });
  await desk.mergeCustomers(customerId, { duplicateId });
  await scenario.runJobs();
  const listRows = (table) =>
    server.context.db.selectFrom(table).selectAll().where('ownerId', '=', club.id).execute();
  expect(await listRows('customerRefreshes')).toMatchObject([{ customerId }]);
  expect(await listRows('customerCounts')).toMatchObject([{ customerCount: 2 }]);
});

test("keeps a ban after its record has got another number, and lists the number's next record", async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const { customerId } = await desk.createBooking(DATO);
  await desk.updateCustomer(customerId, { isBanned: true });
  await desk.updateCustomer(customerId, { phone: ZURA.customerPhone });
  expect(await listNames(desk, 'banned')).toEqual([]);
  expect((await desk.getCustomerTotals()).banCount).toBe(1);

  await desk.sendClubRequest('POST /clubs/:clubId/customers', {
    body: { name: 'Davit', phone: DATO.customerPhone },
  });
  expect(await listNames(desk, 'banned')).toEqual(['Davit']);
});

test('lists a banned number through a merge, and again after its account is deleted and recreated', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const duplicateId = await scenario.linkCustomer(club, player);
  await desk.updateCustomer(duplicateId, { isBanned: true });
  const { customerId } = await desk.createBooking(DATO);
  await desk.mergeCustomers(customerId, { duplicateId });
  expect(await desk.searchCustomers({ filter: 'banned' })).toMatchObject([
    { id: customerId, phone: player.phone },
  ]);

  await player.callApi('DELETE /me');
  expect(await listNames(desk, 'banned')).toEqual([]);
  await scenario.linkCustomer(
    club,
    await scenario.createPlayer({ phone: player.phone, displayName: 'Nina' }),
  );
  expect(await listNames(desk, 'banned')).toEqual(['Nina']);
});

test('lists a buyer of credit under withCredit, with no visit', async ({ scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  await desk.createBooking(DATO);
  await desk.sendClubRequest('POST /clubs/:clubId/customers/:customerId/credit-purchases', {
    params: { customerId: await scenario.linkCustomer(club, player) },
    body: buildAmount(30_000),
  });
  expect(await desk.searchCustomers({ filter: 'withCredit' })).toMatchObject([
    { name: 'Nino', creditTetri: 30_000, visitCount: 0, lastVisitDate: null },
  ]);
  expect(await desk.getCustomerTotals()).toMatchObject({ withCreditCount: 1, creditTetri: 30_000 });
});

test("counts a coach's own student as owing, and lists their lesson instead of a record", async ({
  scenario,
  server,
  clock,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const { id } = await coach.callApi('POST /me/coach/lessons', { body: coach.buildLesson(ZURA) });
  clock.setTime((await desk.createBooking(DATO)).endsAt);
  expect(await desk.getCustomerTotals()).toMatchObject({ owingCount: 2, unpaidTetri: 20_000 });
  expect(await listNames(desk, 'owing')).toEqual(['Dato']);
  expect(await desk.listOrders({ balanceStatus: 'unpaid', isCoachCustomer: true })).toMatchObject([
    { id },
  ]);
});
