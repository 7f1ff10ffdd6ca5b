import { expect } from 'vitest';
import { createCreditCustomer } from '../support/credit.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildAmount } from '../support/orders.ts';

test("lists a series' coming weeks from the next one, and its past weeks from the last one", async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const { customerId } = await desk.createBooking({ date: '2027-02-19', weekCount: 10 });
  const listDates = async (hasEnded) =>
    (await desk.listOrders({ customerId, hasEnded, limit: 3 })).map(({ date }) => date);
  expect(await listDates(false)).toEqual(['2027-03-05', '2027-03-12', '2027-03-19']);
  expect(await listDates(true)).toEqual(['2027-02-26', '2027-02-19']);
});

test("counts credit once in the money lines, and sums a day's changes of a product", async ({
  scenario,
}) => {
  const { desk, customerId } = await createCreditCustomer(scenario);
  const { id } = await desk.createBooking({ customerId });
  const [racket, water] = [await desk.createProduct('Racket'), await desk.createProduct('Water')];
  for (const quantity of [1, 3, 2]) await desk.setProductQuantity(id, racket.id, quantity);
  for (const quantity of [1, 0]) await desk.setProductQuantity(id, water.id, quantity);
  await desk.recordPayment(id, buildAmount(9000, 'credit'));
  expect(
    await desk.sendClubRequest('GET /clubs/:clubId/customers/:customerId/money-lines', {
      params: { customerId },
    }),
  ).toMatchObject({
    chargedTetri: 9000,
    paidTetri: 9000,
    items: [
      { amountTetri: 9000, transfer: { method: 'credit' } },
      { amountTetri: 2000, charge: { productName: 'Racket', quantity: 2 } },
      { amountTetri: 7000, charge: { kind: 'court' } },
    ],
  });
});
