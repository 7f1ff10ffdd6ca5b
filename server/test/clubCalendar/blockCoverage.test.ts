import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createDeskClient, createFrontDesk } from '../support/frontDesk.ts';
import { tryBookCourt } from '../support/orders.ts';
import { raceWithoutDeadlock } from '../support/races.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY } from '../support/slots.ts';

/** It is 10:00. The first court has a game from 09:30 to 12:30, and `blockCourt` closes it until 13:00. */
async function createGameInProgress(scenario) {
  const frontDesk = await createFrontDesk(scenario);
  const { club, desk } = frontDesk;
  const { id } = await desk.createBooking({
    date: TODAY,
    startTime: '09:30',
    durationMinutes: 180,
  });
  const area = { courtIds: [club.courts[0].id], date: TODAY, startTime: '10:00', endTime: '13:00' };
  return {
    ...frontDesk,
    id,
    otherDesk: createDeskClient(club, await scenario.createManager(club)),
    blockCourt: () => desk.createCourtBlock(area),
    describeCourt: () => desk.describeCourt(TODAY, club.courts[0]),
  };
}

test('keeps time blocked, with no alert, until the last of two overlapping blocks is removed', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario, { courtCount: 1 });
  const rain = await desk.createCourtBlock();
  const maintenance = await desk.createCourtBlock({
    startTime: '18:00',
    endTime: '20:00',
    reason: 'Repair',
  });
  expect(maintenance.courts).toMatchObject([{ id: club.courts[0].id }]);
  await player.callApi('POST /slot-alerts', {
    body: { sport: 'padel', date: FRIDAY, fromMinute: 1080, toMinute: 1200, durationMinutes: 60 },
  });

  await desk.removeCourtBlock(rain.id);
  await scenario.runJobs();
  expect(await desk.describeCourt(FRIDAY, club.courts[0])).toEqual(['Repair 18:00-20:00']);
  expect(await tryBookCourt(player, club)).toBe('slot_taken');
  expect(await player.listNotifications()).toEqual([]);

  await desk.removeCourtBlock(maintenance.id);
  await scenario.runJobs();
  expect(await player.listNotifications()).toMatchObject([{ type: 'slotAlerts.courtFreed' }]);
  expect(await tryBookCourt(player, club)).toBeUndefined();
});

test.for([
  ['cancelled', ({ desk, id }) => desk.cancelBooking(id), ['Rain 10:00-13:00']],
  [
    'moved',
    ({ desk, id, club }) => desk.updateBooking(id, { courtId: club.courts[1].id }),
    ['Rain 10:00-13:00'],
  ],
  [
    'shortened',
    ({ desk, id }) => desk.updateBooking(id, { durationMinutes: 60 }),
    ['booking 09:30-10:30', 'Rain 10:30-13:00'],
  ],
])(
  'covers the time of a game in progress that is %s',
  async ([, releaseTime, expected], { scenario }) => {
    const game = await createGameInProgress(scenario);
    await game.blockCourt();
    await releaseTime(game);
    expect(await game.describeCourt()).toEqual(expected);
    expect(await tryBookCourt(game.player, game.club, { date: TODAY, startTime: '11:00' })).toBe(
      'slot_taken',
    );
  },
);

test('covers nothing more after its removal, and keeps its call list', async ({ scenario }) => {
  const { desk, id, blockCourt, describeCourt } = await createGameInProgress(scenario);
  const later = await desk.createBooking({ date: TODAY, startTime: '12:30' });
  const courtBlock = await blockCourt();
  await desk.removeCourtBlock(courtBlock.id);
  await desk.cancelBooking(id);
  expect(await describeCourt()).toEqual([]);
  expect(await desk.getCourtBlock(courtBlock.id)).toMatchObject({
    courts: [],
    displacements: [{ entry: { id: later.id }, outcome: 'cancelled', needsCall: true }],
  });
});

test.for([
  ['still runs', 6],
  ['has expired', 11],
])(
  'leaves no free time in place of a card hold that has started and %s',
  async ([, minuteCount], { scenario, clock }) => {
    const { club, desk, player } = await createFrontDesk(scenario, { courtCount: 1 });
    clock.setTime(buildTbilisiTime(TODAY, '10:25'));
    const slot = buildSlot(club, { date: TODAY, startTime: '10:30', durationMinutes: 120 });
    const hold = await player.bookCourt(slot, 'card');
    clock.advanceMinutes(minuteCount);
    await desk.createCourtBlock({ date: TODAY, startTime: '10:00' });

    clock.advanceMinutes(10);
    expect(await desk.describeCourt(TODAY, club.courts[0])).toEqual(['Rain 10:00-22:00']);
    await scenario.finalizePayment(hold.payment.id);
    expect((await player.getBooking(hold.id)).payment.status).toBe('refunded');
  },
);

test('covers the time of a game whose cancellation commits during the creation', async ({
  server,
  scenario,
}) => {
  const { club, desk, otherDesk, player, blockCourt, describeCourt, id } =
    await createGameInProgress(scenario);
  await desk.updateBooking(id, { customerId: await scenario.linkCustomer(club, player) });
  await server.drainJobs();
  // The cancellation waits at its notification, after it has found no block over its time.
  const lock = await scenario.acquireTableLock('notifications');
  await raceWithoutDeadlock(server, lock, [() => otherDesk.cancelBooking(id), blockCourt]);
  expect(await describeCourt()).toEqual(['Rain 10:00-13:00']);
});

test('frees the time of a game whose cancellation commits during the removal', async ({
  server,
  scenario,
}) => {
  const { club, desk, otherDesk, player, blockCourt, describeCourt, id } =
    await createGameInProgress(scenario);
  await desk.updateBooking(id, { customerId: await scenario.linkCustomer(club, player) });
  const courtBlock = await blockCourt();
  await server.drainJobs();
  // The cancellation waits at its notification, after it has given its time to the block.
  const lock = await scenario.acquireTableLock('notifications');
  await raceWithoutDeadlock(server, lock, [
    () => otherDesk.cancelBooking(id),
    () => desk.removeCourtBlock(courtBlock.id),
  ]);
  expect(await describeCourt()).toEqual([]);
});
