import { LIMITS } from '@padel/core/limits.ts';
import { expect } from 'vitest';
import { buildSale, createCreditCustomer, getRevenue } from '../support/credit.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildAmount, createUnpaidBooking, LATE_TIME } from '../support/orders.ts';

const PRODUCT_PATH = '/clubs/:clubId/products/:productId';

/** Creates a booking of 70 GEL with two rackets at 10 GEL each. */
async function createBookingWithRackets(scenario, clubOptions?) {
  const booking = await createUnpaidBooking(scenario, clubOptions);
  const { id: productId } = await booking.desk.createProduct();
  await booking.desk.setProductQuantity(booking.id, productId, 2);
  return { ...booking, productId };
}

test('edits offerings, and refuses a duplicate, a stale edit and too many', async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const { id: productId } = await desk.createProduct('Water', 300);
  expect((await desk.createProduct('water')).code).toBe('product_name_taken');
  const setPrice = (priceTetri) =>
    desk.sendClubRequest(`PATCH ${PRODUCT_PATH}`, {
      params: { productId },
      body: { priceTetri, expected: { priceTetri: 300 } },
    });
  await setPrice(400);
  expect((await setPrice(500)).code).toBe('value_changed');
  expect((await desk.sendClubRequest('GET /clubs/:clubId/offerings')).products).toEqual([
    { id: productId, name: 'Water', priceTetri: 400, isListed: true },
  ]);

  await desk.createCreditPackage();
  expect((await desk.createCreditPackage()).code).toBe('credit_package_amount_taken');
  for (let index = 1; index < LIMITS.creditPackagesPerClub; index += 1)
    await desk.createCreditPackage(index);
  expect((await desk.createCreditPackage(100)).code).toBe('offering_limit_reached');
});

test("keeps a booking's product at its first name and price, and refuses a stale quantity", async ({
  scenario,
}) => {
  const { desk, player, id, productId } = await createBookingWithRackets(scenario);
  expect((await player.listNotifications())[0].title).toMatch(/Products on your booking: 20\s₾/);
  expect((await desk.setProductQuantity(id, productId, 1, { quantity: 0 })).code).toBe(
    'value_changed',
  );

  await desk.sendClubRequest(`PATCH ${PRODUCT_PATH}`, {
    params: { productId },
    body: { name: 'Racket', priceTetri: 1500 },
  });
  await desk.setProductQuantity(id, productId, 3);
  expect(await player.getOrder(id)).toMatchObject({
    products: [{ name: 'Racket rental', priceTetri: 1000, quantity: 3 }],
    priceTetri: 7000,
    dueTetri: 10_000,
  });

  await desk.sendClubRequest(`DELETE ${PRODUCT_PATH}`, { params: { productId } });
  expect(await desk.setProductQuantity(id, productId, 0)).toMatchObject({
    products: [],
    dueTetri: 7000,
  });
  expect((await desk.setProductQuantity(id, productId, 1)).code).toBe('not_found');
});

test('leaves products out of a shortening and a typed price', async ({ scenario }) => {
  const { desk, id } = await createBookingWithRackets(scenario);
  expect(await desk.updateBooking(id, { durationMinutes: 30 })).toMatchObject({
    priceTetri: 3500,
    dueTetri: 5500,
  });
  expect(await desk.updateBooking(id, { priceTetri: 0 })).toMatchObject({
    priceTetri: 0,
    dueTetri: 2000,
  });
});

test('reverses the products of a late cancellation, and keeps only the price as its fee', async ({
  scenario,
  clock,
}) => {
  const { desk, player, id, productId } = await createBookingWithRackets(scenario);
  await desk.recordPayment(id, buildAmount(9000));
  clock.setTime(LATE_TIME);
  await player.cancelBooking(id);
  expect(await desk.getOrder(id)).toMatchObject({
    feeTetri: 7000,
    totalTetri: 7000,
    pendingReturns: [buildAmount(2000)],
  });
  expect((await desk.setProductQuantity(id, productId, 1)).code).toBe('products_not_editable');
});

test('reverses the products of a no-show, and charges them again when the mark is removed', async ({
  scenario,
  clock,
}) => {
  const { desk, id, productId, startsAt } = await createBookingWithRackets(scenario, {
    chargesLateCancellations: true,
  });
  clock.setTime(startsAt);
  expect((await desk.setNoShow(id, { isNoShow: true })).dueTetri).toBe(7000);
  expect((await desk.setProductQuantity(id, productId, 1)).code).toBe('products_not_editable');
  expect((await desk.setNoShow(id, { isNoShow: false })).dueTetri).toBe(9000);
});

test('sells to a walk-in once, at the amount that staff saw, and lists no customer', async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const sale = buildSale((await desk.createProduct()).id, 3);
  expect(await desk.sellProducts({ ...sale, expectedAmountTetri: 2000 })).toMatchObject({
    code: 'amount_due_changed',
    dueTetri: 3000,
  });
  expect((await desk.sellProducts({ ...sale, method: 'credit' })).code).toBe('insufficient_credit');
  expect((await (await createFrontDesk(scenario)).desk.sellProducts(sale)).code).toBe('not_found');

  await desk.sellProducts(sale, { 'idempotency-key': 'a' });
  const order = await desk.sellProducts(sale, { 'idempotency-key': 'a' });
  expect(order).toMatchObject({ kind: 'sale', status: 'completed', paidTetri: 3000, dueTetri: 0 });
  expect((await getRevenue(desk)).kindAmountsTetri.sale).toBe(3000);
  expect(await desk.searchCustomers()).toEqual([]);

  expect(await desk.reverseTransfer(order.id, order.transfers[0].id)).toMatchObject({
    status: 'cancelled',
    dueTetri: 0,
  });
  expect((await getRevenue(desk)).kindAmountsTetri.sale).toBe(0);
});

test('sells from credit, and returns it when the sale is cancelled', async ({ scenario }) => {
  const { desk, customerId, getCredit } = await createCreditCustomer(scenario);
  const { id } = await desk.sellProducts(
    buildSale((await desk.createProduct()).id, 2, { customerId, method: 'credit' }),
  );
  expect(await getCredit()).toBe(8000);
  expect(await desk.cancelSale(id)).toMatchObject({ status: 'cancelled', dueTetri: 0 });
  expect(await getCredit()).toBe(10_000);
});

test("keeps a customer's name in a merge into the record of a nameless sale", async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const { customerId } = await desk.sellProducts(buildSale((await desk.createProduct()).id));
  const { customerId: duplicateId } = await desk.createBooking({ customerName: 'Dato' });
  expect((await desk.mergeCustomers(customerId, { duplicateId })).name).toBe('Dato');
});
