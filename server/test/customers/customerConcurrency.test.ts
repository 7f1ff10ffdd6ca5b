import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createDeskClient, createFrontDesk } from '../support/frontDesk.ts';
import { raceWithoutDeadlock } from '../support/races.ts';
import { buildSlot } from '../support/slots.ts';

/** The player's record has a staff booking, and is about to be merged into a walk-in's. */
async function prepareMerge(scenario) {
  const { club, desk, player } = await createFrontDesk(scenario);
  const secondDesk = createDeskClient(club, await scenario.createManager(club));
  const duplicateId = await scenario.linkCustomer(club, player);
  const { id } = await desk.createBooking({ customerId: duplicateId, startTime: '10:00' });
  const { customerId } = await desk.createBooking({ startTime: '11:00' });
  const mergeRecords = () => secondDesk.mergeCustomers(customerId, { duplicateId });
  return { club, desk, player, id, customerId, duplicateId, mergeRecords };
}

test.for([
  ['its player cancels a booking', ({ player, id }) => player.cancelBooking(id)],
  [
    'staff rename it through a booking',
    ({ desk, id }) => desk.updateBooking(id, { customerName: 'Nina' }),
  ],
  ['its player deletes their account', ({ player }) => player.callApi('DELETE /me')],
])('merges a record while %s', async ([, sendWrite], { server, scenario }) => {
  const state = await prepareMerge(scenario);
  const { desk, id, customerId, mergeRecords } = state;
  const lock = await scenario.acquireRowLock('orders', id);
  await raceWithoutDeadlock(server, lock, [() => sendWrite(state), mergeRecords]);
  expect(await desk.listOrders({ customerId })).toHaveLength(2);
});

test.for(['before', 'after'])(
  'gives the merged record a booking that its player makes just %s the merge',
  async (position, { server, scenario }) => {
    const { club, desk, player, customerId, mergeRecords } = await prepareMerge(scenario);
    const hold = await player.bookCourt(buildSlot(club), 'card');
    const writes = [() => player.bookCourt(buildSlot(club)), mergeRecords];
    const lock = await scenario.acquireRowLock('orders', hold.id);
    await raceWithoutDeadlock(server, lock, position === 'before' ? writes : writes.toReversed());

    expect(await desk.searchCustomers()).toMatchObject([{ id: customerId, isLinked: true }]);
    expect(await desk.listOrders({ customerId })).toHaveLength(3);
  },
);

test('gives a player a new record when they book while theirs is renumbered', async ({
  server,
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const { customerId } = await desk.createBooking({
    startTime: '10:00',
    customerPhone: player.phone,
  });
  const lock = await scenario.acquireRowLock('customers', customerId);
  const [, booking] = await raceWithoutDeadlock(server, lock, [
    () => desk.updateCustomer(customerId, { phone: '555123456' }),
    () => player.bookCourt(buildSlot(club)),
  ]);

  expect((await player.callApi('GET /bookings')).items).toMatchObject([{ id: booking.id }]);
  expect(await desk.searchCustomers()).toMatchObject([
    { name: 'Nino', phone: player.phone, isLinked: true },
    { id: customerId, phone: '+995555123456', isLinked: false },
  ]);
});
