import { expect } from 'vitest';
import { listNotificationTypes } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient, createFrontDesk } from '../support/frontDesk.ts';
import { buildAmount, createUnpaidBooking } from '../support/orders.ts';
import { buildSlot, TODAY } from '../support/slots.ts';

const PHONE = '+995555123456';

const searchNames = async (desk, text?) =>
  (await desk.searchCustomers({ text })).map(({ name }) => name);

test('keeps one record per number and club, and one per typed name without a number', async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const { customerId } = await desk.createBooking({ customerName: 'Dato', customerPhone: PHONE });
  const expected = { customerId, customerName: 'Dato' };
  expect(
    await desk.createBooking({ startTime: '10:00', customerPhone: '0555 12-34-56' }),
  ).toMatchObject(expected);
  expect(await desk.createBooking({ startTime: '11:00', customerId })).toMatchObject(expected);
  for (const startTime of ['12:00', '13:00']) await desk.createBooking({ startTime });

  expect(await searchNames(desk)).toEqual(['Dato', 'Walk-in', 'Walk-in']);
  const { desk: otherDesk } = await createFrontDesk(scenario);
  expect((await otherDesk.createBooking({ customerPhone: PHONE })).customerName).toBe('Walk-in');
});

test('omits a numberless record whose only order has ended and is paid', async ({ scenario }) => {
  const { desk } = await createFrontDesk(scenario);
  const { id, customerId } = await desk.createBooking({ date: TODAY, startTime: '08:00' });
  expect(await desk.searchCustomers()).toMatchObject([{ unpaidTetri: 5000 }]);
  await desk.recordPayment(id, buildAmount(5000));
  expect(await searchNames(desk)).toEqual([]);
  await desk.createBooking({ date: TODAY, startTime: '09:00', customerId, priceTetri: 0 });
  expect(await searchNames(desk)).toEqual(['Walk-in']);
});

test('searches by part of a name or number', async ({ scenario }) => {
  const { desk, player } = await createUnpaidBooking(scenario);
  await desk.createBooking({ startTime: '08:00', customerName: 'Antonino' });
  await desk.createBooking({ startTime: '09:00', customerName: 'Ґалина', customerPhone: PHONE });
  await desk.createBooking({ startTime: '10:00', customerName: '100% Padel' });
  expect(await searchNames(desk, 'NINO')).toEqual(['Antonino', 'Nino']);
  expect(await searchNames(desk, 'ґал')).toEqual(['Ґалина']);
  expect(await searchNames(desk, '0555 12-34-56')).toEqual(['Ґалина']);
  expect(await searchNames(desk, player.phone)).toEqual(['Nino']);
  expect(await searchNames(desk, '%')).toEqual(['100% Padel']);
});

test('lets a receptionist edit a record, but not ban, trust or renumber one that has payments', async ({
  scenario,
}) => {
  const { club, desk: managerDesk } = await createFrontDesk(scenario);
  const desk = createDeskClient(club, await scenario.createReceptionist(club));
  const { id, customerId } = await desk.createBooking();
  const details = { name: 'Dato', phone: PHONE, note: 'Left-handed' };
  expect(await desk.updateCustomer(customerId, details)).toMatchObject(details);
  await desk.recordPayment(id, buildAmount(1000));

  const refusals = [
    await desk.updateCustomer(customerId, { isBanned: true }),
    await desk.updateCustomer(customerId, { isBanned: false }),
    await desk.updateCustomer(customerId, { isTrusted: true }),
    await desk.updateCustomer(customerId, { phone: null }),
    await desk.updateBooking(id, { customerPhone: '555654321' }),
  ];
  expect(refusals.map(({ code }) => code)).toEqual([
    ...Array(3).fill('forbidden'),
    ...Array(2).fill('customer_has_payments'),
  ]);
  expect(await desk.updateCustomer(customerId, details)).toMatchObject({
    ...details,
    hasPayments: true,
  });
  expect((await managerDesk.updateCustomer(customerId, { phone: null })).phone).toBeNull();
});

test("changes an order's customer only by a merge once it holds payments", async ({ scenario }) => {
  const { desk, player } = await createUnpaidBooking(scenario);
  const [{ id: duplicateId }] = await desk.searchCustomers();
  const { id, customerId } = await desk.createBooking({ startTime: '10:00' });
  await desk.recordPayment(id, buildAmount(2000));
  await desk.updateCustomer(customerId, { note: 'Left-handed' });
  await desk.updateCustomer(duplicateId, { note: 'Rents a racket', isTrusted: true });
  for (const update of [{ customerId: duplicateId }, { customerPhone: player.phone }])
    expect((await desk.updateBooking(id, update)).code).toBe('order_has_payments');
  expect((await desk.updateCustomer(customerId, { phone: player.phone })).code).toBe(
    'customer_phone_taken',
  );

  const merge = [customerId, { duplicateId }, { 'idempotency-key': 'a' }];
  await desk.mergeCustomers(...merge);
  expect(await desk.mergeCustomers(...merge)).toMatchObject({
    name: 'Walk-in',
    phone: player.phone,
    isLinked: true,
    isTrusted: true,
    note: 'Left-handed\nRents a racket',
  });
  expect((await desk.getCustomer(duplicateId)).code).toBe('not_found');
  expect((await player.callApi('GET /bookings')).items).toMatchObject([
    { dueTetri: 3000 },
    { dueTetri: 7000 },
  ]);
});

test('merges no two linked records, and keeps the ban of either record', async ({ scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const customerId = await scenario.linkCustomer(club, player);
  const linkedId = await scenario.linkCustomer(club, await scenario.createPlayer());
  expect((await desk.mergeCustomers(customerId, { duplicateId: linkedId })).code).toBe(
    'customers_both_linked',
  );

  const { customerId: duplicateId } = await desk.createBooking({ customerPhone: PHONE });
  await desk.updateCustomer(duplicateId, { isBanned: true });
  expect(await desk.mergeCustomers(customerId, { duplicateId })).toMatchObject({
    phone: player.phone,
    isBanned: true,
  });
});

test("gives one week of a numberless regular to a newly typed name, and keeps the regular's name", async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const { id } = await desk.createBooking({ customerName: 'Dato', weekCount: 3 });
  await desk.updateBooking(id, { customerName: 'Luka' });
  expect((await desk.listOrders()).map(({ customerName }) => customerName)).toEqual([
    'Dato',
    'Dato',
    'Luka',
  ]);
});

test('keeps a linked record when its booking goes to another number, and tells both people', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const otherPlayer = await scenario.createPlayer();
  const customerId = await scenario.linkCustomer(club, player);
  await desk.updateCustomer(customerId, { isTrusted: true });
  const { id } = await desk.createBooking({ customerId });
  await desk.updateBooking(id, { customerName: 'Dato', customerPhone: otherPlayer.phone });

  expect(await desk.searchCustomers()).toMatchObject([
    { name: 'Dato', isLinked: false, isTrusted: false },
    { name: 'Nino', isLinked: true, isTrusted: true },
  ]);
  expect(await listNotificationTypes(player)).toEqual([
    'bookings.cancelledByClub',
    'bookings.bookedByClub',
  ]);
  expect(await listNotificationTypes(otherPlayer)).toEqual(['bookings.linkRequested']);
});

test("follows the account's name until staff choose another", async ({ scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const { customerId } = await desk.getBooking((await player.bookCourt(buildSlot(club))).id);
  await player.callApi('PATCH /me', { body: { displayName: 'Nino B.' } });
  expect(await searchNames(desk)).toEqual(['Nino B.']);
  await desk.updateCustomer(customerId, { name: 'Nino Beridze' });
  await player.callApi('PATCH /me', { body: { displayName: 'Nina' } });
  expect(await searchNames(desk)).toEqual(['Nino Beridze']);
});

test('refuses an edit of a field that a colleague has changed, but not of another field', async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const { customerId } = await desk.createBooking();
  await desk.updateCustomer(customerId, { note: 'Left-handed' });
  expect(
    await desk.updateCustomer(customerId, { note: 'Rents a racket', expected: { note: '' } }),
  ).toMatchObject({
    code: 'value_changed',
    currentValues: { note: 'Left-handed' },
  });
  const edit = { phone: '555 12 34 56', expected: { phone: null } };
  await desk.updateCustomer(customerId, edit);
  expect(await desk.updateCustomer(customerId, edit)).toMatchObject({
    phone: PHONE,
    note: 'Left-handed',
  });
});
