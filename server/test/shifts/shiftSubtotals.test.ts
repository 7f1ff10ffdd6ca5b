import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { expect } from 'vitest';
import { storeShiftSubtotals } from '../../src/features/shifts/shiftTotals.ts';
import { test } from '../support/fixtures.ts';
import { buildAmount, createUnpaidBooking } from '../support/orders.ts';
import { raceWithoutDeadlock } from '../support/races.ts';

test('counts each transfer once in a shift that has stored subtotals, and in no other shift', async ({
  scenario,
  server,
  clock,
}) => {
  const { desk, id } = await createUnpaidBooking(scenario);
  const emptyShift = await desk.closeShift();
  clock.advanceMinutes(8 * MINUTES_PER_DAY);

  const { transfers } = await desk.recordPayment(id, buildAmount(1000));
  await server.runPeriodicJobs();
  await desk.recordPayment(id, buildAmount(2000, 'terminal'));
  await desk.reverseTransfer(id, transfers[0].id, 'Wrong amount', buildAmount(300));
  await server.runPeriodicJobs();
  await desk.recordPayment(id, buildAmount(400));

  const subtotals = scenario.db
    .selectFrom('shiftSubtotals')
    .select('transferCount')
    .orderBy('method');
  expect(await subtotals.execute()).toEqual([{ transferCount: 3 }, { transferCount: 1 }]);
  const totals = {
    expectedCashTetri: 700,
    methodTotals: [
      { method: 'cash', receivedTetri: 1700, returnedTetri: 1000, transferCount: 4 },
      { method: 'terminal', receivedTetri: 2000, returnedTetri: 0, transferCount: 1 },
    ],
  };
  expect(await desk.getShift()).toMatchObject(totals);
  expect(await desk.getClosedShift((await desk.closeShift()).id)).toMatchObject(totals);
  expect((await desk.getClosedShift(emptyShift.id)).methodTotals).toEqual([]);
  expect((await desk.getShift()).methodTotals).toEqual([]);
});

test('waits for a payment that has its id but has not committed', async ({
  scenario,
  server,
  clock,
}) => {
  const { desk, id } = await createUnpaidBooking(scenario);
  await desk.closeShift();
  clock.advanceMinutes(8 * MINUTES_PER_DAY);
  // A payment updates `orders.due_tetri` after inserting its entry.
  await raceWithoutDeadlock(server, await scenario.acquireTableLock('orders'), [
    () => desk.recordPayment(id, buildAmount(1000)),
    () => storeShiftSubtotals(server.context, clock.getTime()),
  ]);

  const subtotals = scenario.db.selectFrom('shiftSubtotals').select('receivedTetri');
  expect(await subtotals.execute()).toEqual([{ receivedTetri: 1000 }]);
  expect((await desk.getShift()).expectedCashTetri).toBe(1000);
});
