import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { buildAmount, LATE_TIME } from '../support/orders.ts';
import {
  CARD_LINE,
  createPaidShares,
  createSharedBooking,
  CREDIT_LINE,
  describeLatestNotification,
  sendSharePayment,
} from '../support/shares.ts';

const previewLeave = (player, { id: matchId }) =>
  player.previewEffects('DELETE /matches/:matchId/players/:userId', {
    params: { matchId, userId: player.id },
  });

test('refunds a player who leaves in time, or is removed at any time', async ({
  scenario,
  clock,
}) => {
  const { id, booker, friends, match, listPaidAmounts } = await createPaidShares(scenario);
  expect(await previewLeave(friends[0], match)).toEqual([
    { type: 'ownShareReturned', params: { route: 'card', amountTetri: 1750 } },
  ]);
  await match.removePlayer(friends[0], friends[0]);
  clock.setTime(LATE_TIME);
  await match.removePlayer(booker, friends[1]);

  expect(await listPaidAmounts()).toEqual([0, 0, 0, 1750]);
  expect((await friends[0].getOrder(id)).refunds).toEqual([
    { userId: friends[0].id, amountTetri: 1750 },
  ]);
  expect(await describeLatestNotification(friends[1])).toEqual(['matches.removed', CREDIT_LINE]);
});

test("lists a leaver's cash under money to return while the booking has an amount due", async ({
  scenario,
}) => {
  const { id, desk, friends, match, payShare, listPaidAmounts } =
    await createSharedBooking(scenario);
  for (const friend of friends.slice(0, 2)) {
    await payShare(friend, 'cash');
    await match.removePlayer(friend, friend);
  }
  expect(await desk.listOrders({ balanceStatus: 'overpaid' })).toMatchObject([
    { id, dueTetri: 3500 },
  ]);
  expect(await desk.getCustomerTotals()).toMatchObject({ owedCount: 1, overpaidTetri: 3500 });
  expect(await desk.searchCustomers({ filter: 'owed' })).toMatchObject([
    { overpaidTetri: 0, shareReturnTetri: 3500 },
  ]);

  const shareId = (await desk.getOrder(id)).shares.find(
    ({ userId }) => userId === friends[0].id,
  ).id;
  await desk.recordReturn(id, { ...buildAmount(1750), shareId });
  await match.joinMatch(friends[1]);
  expect(await listPaidAmounts()).toEqual([0, 0, 1750, 0]);
  expect(await desk.listOrders({ balanceStatus: 'overpaid' })).toEqual([]);
  expect((await sendSharePayment(friends[1], id)).error.code).toBe('nothing_due');
});

test('refunds one late leaver for each new player who pays, oldest first', async ({
  scenario,
  clock,
}) => {
  const { friends, match, payShare, setDirectPayment, listPaidAmounts } =
    await createSharedBooking(scenario);
  const leavers = [friends[1], friends[0]];
  for (const friend of leavers.toReversed()) await payShare(friend);
  clock.setTime(LATE_TIME);
  expect(await previewLeave(friends[0], match)).toEqual([
    { type: 'shareRetained', params: { amountTetri: 1750 } },
  ]);
  for (const friend of leavers) {
    await match.removePlayer(friend, friend);
    clock.advanceMinutes(1);
  }
  const replacements = await scenario.createPlayers(2);
  for (const player of replacements) await match.joinMatch(player);
  await payShare(friends[2]);
  expect(await listPaidAmounts(leavers)).toEqual([1750, 1750]);

  for (const isPaidDirectly of [true, false, true])
    await setDirectPayment(replacements[0], isPaidDirectly);
  expect(await listPaidAmounts(leavers)).toEqual([0, 1750]);
  await payShare(replacements[1]);
  expect(await listPaidAmounts(leavers)).toEqual([0, 0]);
  expect(await describeLatestNotification(friends[0])).toEqual([
    'matches.shareReturned',
    CARD_LINE,
  ]);
});

test('lets a replacement pay although the desk has taken the rest', async ({ scenario, clock }) => {
  const { id, desk, booker, friends, match, payShare, listPaidAmounts } =
    await createSharedBooking(scenario);
  await payShare(friends[0]);
  await desk.recordPayment(id, buildAmount(5250));
  clock.setTime(LATE_TIME);
  await match.removePlayer(friends[0], friends[0]);
  const replacement = await scenario.createPlayer();
  await match.joinMatch(replacement);

  expect((await sendSharePayment(friends[1], id)).error.code).toBe('share_not_payable');
  await payShare(replacement, 'cash');
  expect(await listPaidAmounts([booker, friends[0], replacement])).toEqual([5250, 0, 1750]);
});

test.for([
  ['leaves', ({ match, friends: [friend] }) => match.removePlayer(friend, friend), 0],
  ['is ticked as paid', ({ setDirectPayment, friends }) => setDirectPayment(friends[0]), 0],
  ['pays at the desk', ({ payShare, friends }) => payShare(friends[0], 'cash'), 1750],
])(
  'refunds a share that is captured after its player %s',
  async ([, sendWrite, expectedTetri], { scenario }) => {
    const booking = await createSharedBooking(scenario, { friendCount: 1 });
    const { payment } = (await sendSharePayment(booking.friends[0], booking.id)).body;
    await sendWrite(booking);
    await scenario.finalizePayment(payment.id);
    expect(await booking.listPaidAmounts()).toEqual([0, expectedTetri]);
    expect((await booking.friends[0].getOrder(booking.id)).refunds).toMatchObject([
      { amountTetri: 1750 },
    ]);
  },
);
