import { expect } from 'vitest';
import { buildSale, createCreditCustomer } from '../support/credit.ts';
import { test } from '../support/fixtures.ts';
import { buildTbilisiTime, FRIDAY, TODAY, TOMORROW } from '../support/slots.ts';

async function getFigures(desk, date) {
  const { revenue, chargesTetri } = await desk.sendClubRequest('GET /clubs/:clubId/report', {
    query: { firstDate: date, lastDate: date },
  });
  return { sources: revenue[0].sourceAmountsTetri, charges: chargesTetri };
}

test('attributes money when it moves, so that later changes leave a past date unchanged', async ({
  scenario,
  clock,
}) => {
  const { desk, customerId } = await createCreditCustomer(scenario, 50_000, {
    chargesLateCancellations: true,
  });
  const racket = await desk.createProduct();
  const [booking, missedBooking] = [
    await desk.createBooking(),
    await desk.createBooking({ startTime: '20:00' }),
  ];
  await desk.setProductQuantity(booking.id, racket.id, 2);
  await desk.setProductQuantity(missedBooking.id, racket.id, 4);
  await desk.recordPayment(booking.id, { amountTetri: 9000, method: 'terminal' });
  await desk.sellProducts(buildSale(racket.id));
  await desk.sellProducts(buildSale(racket.id, 3, { method: 'credit', customerId }));
  const expectedFigures = {
    sources: { courts: 7000, credit: 50_000, products: 3000, fees: 0 },
    charges: { products: 10_000, fees: 0 },
  };
  expect(await getFigures(desk, TODAY)).toEqual(expectedFigures);

  clock.setTime(buildTbilisiTime(TOMORROW, '12:00'));
  await desk.setProductQuantity(booking.id, racket.id, 1);
  await desk.recordReturn(booking.id, { amountTetri: 1000, method: 'terminal' });
  expect(await getFigures(desk, TOMORROW)).toEqual({
    sources: { courts: 0, credit: 0, products: -1000, fees: 0 },
    charges: { products: -1000, fees: 0 },
  });

  clock.setTime(buildTbilisiTime(FRIDAY, '21:30'));
  await desk.setNoShow(missedBooking.id, { isNoShow: true });
  await desk.recordPayment(missedBooking.id, { amountTetri: 5000, method: 'cash' });
  expect(await getFigures(desk, FRIDAY)).toEqual({
    sources: { courts: 0, credit: 0, products: 0, fees: 5000 },
    charges: { products: -4000, fees: 7000 },
  });
  expect(await getFigures(desk, TODAY)).toEqual(expectedFigures);
});
