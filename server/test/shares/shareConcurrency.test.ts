import { expect } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient } from '../support/frontDesk.ts';
import { buildAmount, tryBookCourt } from '../support/orders.ts';
import { raceWithoutDeadlock } from '../support/races.ts';
import { createSharedBooking, sendMove, sendSharePayment } from '../support/shares.ts';
import { buildSlot } from '../support/slots.ts';

/** Races a player's write with a write of the desk on a second process, once in each order. */
async function raceWithDesk({ server, scenario }, prepareWrites) {
  const origin = await scenario.startServerProcess();
  const races = [];
  for (const isDeskFirst of [false, true]) {
    const booking = await createSharedBooking(scenario);
    const writes = await prepareWrites(
      booking,
      createDeskClient(booking.club, createApiClient(origin, booking.manager.token)),
    );
    const lock = await scenario.acquireRowLock('orders', booking.id);
    const results = await raceWithoutDeadlock(
      server,
      lock,
      isDeskFirst ? writes.toReversed() : writes,
    );
    races.push({
      ...booking,
      errorCodes: results.flatMap((result) => result?.code ?? []),
      paidAmounts: await booking.listPaidAmounts(),
    });
  }
  return races;
}

test('keeps either a card share or a desk payment of the whole amount', async ({
  server,
  scenario,
}) => {
  const races = await raceWithDesk({ server, scenario }, async ({ id, friends }, desk) => {
    const { payment } = (await sendSharePayment(friends[0], id)).body;
    return [
      () => scenario.finalizePayment(payment.id),
      () => desk.recordPayment(id, buildAmount(7000)),
    ];
  });
  expect(races).toMatchObject([
    { errorCodes: ['desk_payment_exceeds_due'], paidAmounts: [0, 1750, 0, 0] },
    { errorCodes: [], paidAmounts: [7000, 0, 0, 0] },
  ]);
});

test('frees both slots and refunds once when a move races a cancellation', async ({
  server,
  scenario,
}) => {
  const target = { startTime: '10:00', courtIndex: 1 };
  const races = await raceWithDesk(
    { server, scenario },
    async ({ id, club, booker, friends, payShare }, desk) => {
      await payShare(booker, 'credit');
      await payShare(friends[0], 'credit');
      return [
        async () => (await sendMove(booker, id, buildSlot(club, target))).body,
        () => desk.cancelBooking(id),
      ];
    },
  );
  expect(races).toMatchObject([
    { errorCodes: [], paidAmounts: [0, 0, 0, 0] },
    { errorCodes: ['booking_not_confirmed'], paidAmounts: [0, 0, 0, 0] },
  ]);
  for (const { id, club, booker, match } of races) {
    expect(await booker.getOrder(id)).toMatchObject({
      status: 'cancelled',
      totalTetri: 0,
      dueTetri: 0,
    });
    expect((await match.getDetails(booker)).status).toBe('cancelled');
    for (const options of [{}, target])
      expect(await tryBookCourt(booker, club, options)).toBeUndefined();
  }
});

test('refunds a share once when its player leaves during a cancellation', async ({
  server,
  scenario,
}) => {
  const races = await raceWithDesk(
    { server, scenario },
    async ({ id, friends, match, payShare }, desk) => {
      await payShare(friends[0], 'credit');
      return [
        async () => (await match.removePlayer(friends[0], friends[0])).body,
        () => desk.cancelBooking(id),
      ];
    },
  );
  expect(races).toMatchObject([
    { errorCodes: [], paidAmounts: [0, 0, 0, 0] },
    { errorCodes: ['match_cancelled'], paidAmounts: [0, 0, 0, 0] },
  ]);
});
