import { expect } from 'vitest';
import { buildSale } from '../support/credit.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient, createFrontDesk } from '../support/frontDesk.ts';
import { buildAmount } from '../support/orders.ts';
import { createReceptionDesk, listLines } from '../support/shifts.ts';
import { buildSlot, TODAY } from '../support/slots.ts';

const REDUCTIONS = { lineType: 'reductions' };

test('lists every way in which staff lower a price, and no rise', async ({ scenario }) => {
  const { club, desk } = await createFrontDesk(scenario);
  const reception = await createReceptionDesk(scenario, club);
  const product = await desk.createProduct();
  await reception.createBooking({ courtIndex: 1, priceTetri: 9000 });
  const { id } = await reception.createBooking({ priceTetri: 6000 });
  await reception.updateBooking(id, { priceTetri: 5500 });
  await reception.updateBooking(id, { durationMinutes: 90 });
  await reception.updateBooking(id, { durationMinutes: 120, extensionPriceTetri: 100 });
  await reception.updateBooking(id, { durationMinutes: 60 });
  await reception.setProductQuantity(id, product.id, 3);
  await reception.setProductQuantity(id, product.id, 1);
  await reception.cancelBooking(id);
  await reception.cancelSale((await reception.sellProducts(buildSale(product.id))).id);

  const shift = await desk.getShift(REDUCTIONS);
  expect(listLines(shift)).toEqual([
    ['pricedBelowList', -1000],
    ['priceReduced', -500],
    ['priceReduced', -3400],
    ['priceReduced', -3600],
    ['productRemoved', -2000],
    ['cancelled', -6500],
    ['saleCancelled', -1000],
  ]);
  expect(shift.reductionCount).toBe(7);
  expect(new Set(shift.items.map(({ actorName }) => actorName))).toEqual(new Set(['Salome']));
});

test('lists no-shows, waivers and write-offs, each in its own shift', async ({ scenario }) => {
  const { desk } = await createFrontDesk(scenario);
  const { id } = await desk.createBooking({ date: TODAY, startTime: '08:00' });
  await desk.recordPayment(id, buildAmount(2000));
  await desk.setNoShow(id, { isNoShow: true });
  const closing = await desk.closeShift();
  await desk.waiveFee(id);
  const { customerId } = await desk.createBooking({ date: TODAY, startTime: '09:00' });
  await desk.writeOffDebts({ customerId });

  expect(listLines(await desk.getClosedShift(closing.id, REDUCTIONS))).toEqual([
    ['noShowMarked', -3000],
  ]);
  expect(listLines(await desk.getShift(REDUCTIONS))).toEqual([
    ['feeWaived', -2000],
    ['writtenOff', -5000],
  ]);
});

test("lists an administrator's cancellation and that of staff's own booking, but not a customer's", async ({
  scenario,
}) => {
  const { club, desk, manager, player } = await createFrontDesk(scenario);
  const admin = await scenario.createPlayer({ isAdmin: true, displayName: 'Admin' });
  for (const user of [player, manager])
    await user.cancelBooking((await user.bookCourt(buildSlot(club))).id);
  await createDeskClient(club, admin).cancelBooking((await desk.createBooking()).id);

  expect((await desk.getShift(REDUCTIONS)).items).toMatchObject([
    { actorName: 'Admin' },
    { actorName: 'Maia' },
  ]);
});
