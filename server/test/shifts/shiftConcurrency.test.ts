import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { buildAmount, createUnpaidBooking } from '../support/orders.ts';
import { raceWithoutDeadlock } from '../support/races.ts';
import { createReceptionDesk, listLines } from '../support/shifts.ts';

test('waits for a payment that has its id but has not committed, and closes with it', async ({
  server,
  scenario,
}) => {
  const { club, desk, id } = await createUnpaidBooking(scenario);
  const reception = await createReceptionDesk(scenario, club);
  // A payment updates `orders.due_tetri` after inserting its entry.
  const [, closing] = await raceWithoutDeadlock(server, await scenario.acquireTableLock('orders'), [
    () => reception.recordPayment(id, buildAmount(7000)),
    () => desk.closeShift(),
  ]);

  expect(closing.expectedCashTetri).toBe(7000);
  expect(listLines(await desk.getClosedShift(closing.id))).toEqual([['payment', 7000]]);
  expect(await desk.getShift()).toMatchObject({ expectedCashTetri: 0, items: [] });
});

test('puts the writes that arrive during a closing in the next shift, and refuses the outdated ones', async ({
  server,
  scenario,
}) => {
  const { club, desk, id } = await createUnpaidBooking(scenario);
  const [payer, canceller, reverser, closer] = await Promise.all(
    Array.from({ length: 4 }, () => createReceptionDesk(scenario, club)),
  );
  const cancelledId = (await desk.createBooking({ startTime: '19:00' })).id;
  const paidId = (await desk.createBooking({ startTime: '20:00' })).id;
  const [payment] = (await desk.recordPayment(paidId, buildAmount(100))).transfers;
  const count = { expected: { shiftNumber: 1, expectedCashTetri: 100 } };
  const [closing, , , reversal, secondClosing] = await raceWithoutDeadlock(
    server,
    await scenario.acquireTableLock('shifts'),
    [
      () => desk.closeShift(count),
      () => payer.recordPayment(id, buildAmount(7000)),
      () => canceller.cancelBooking(cancelledId),
      () => reverser.reverseTransfer(paidId, payment.id),
      () => closer.closeShift(count),
    ],
  );

  expect([reversal.code, secondClosing.code]).toEqual(['reversal_needs_manager', 'value_changed']);
  expect(await desk.getClosedShift(closing.id)).toMatchObject({
    expectedCashTetri: 100,
    reductionCount: 0,
    items: [{ amountTetri: 100 }],
  });
  expect(await desk.getShift()).toMatchObject({
    expectedCashTetri: 7000,
    reductionCount: 1,
    items: [{ amountTetri: 7000 }],
  });
});
