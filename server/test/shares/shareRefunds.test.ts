import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { buildAmount, LATE_TIME } from '../support/orders.ts';
import {
  createSharedBooking,
  describeLatestNotification,
  sendSharePayment,
} from '../support/shares.ts';
import { FRIDAY } from '../support/slots.ts';

const CARD_LINE = 'Goes back to your card: 17.50 ₾';
const CREDIT_LINE = 'Returned to your credit: 17.50 ₾';
const CASH_LINE = 'To be returned in person: 17.50 ₾';

const previewLeave = (player, { id: matchId }) =>
  player.previewEffects('DELETE /matches/:matchId/players/:userId', {
    params: { matchId, userId: player.id },
  });

/** The friends have paid by card, from credit and in cash. */
async function createPaidShares(scenario, clubOptions?) {
  const booking = await createSharedBooking(scenario, clubOptions);
  for (const [index, method] of ['card', 'credit', 'cash'].entries())
    await booking.payShare(booking.friends[index], method);
  return booking;
}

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

test("separates the booker's money to return from the other players'", async ({ scenario }) => {
  const { id, desk, booker, payShare } = await createPaidShares(scenario);
  await payShare(booker, 'cash');
  await desk.updateBooking(id, { priceTetri: 6000 });

  const ownAmounts = { dueTetri: 0, overpaidTetri: 250 };
  expect(await booker.getBooking(id)).toMatchObject(ownAmounts);
  expect((await booker.callApi('GET /me/agenda')).items).toMatchObject([ownAmounts]);
  expect(await desk.searchCustomers({ filter: 'owed' })).toMatchObject([
    { overpaidTetri: 250, shareReturnTetri: 750 },
  ]);
  const [{ players, pendingReturns }] = (await desk.getDay(FRIDAY)).entries;
  expect(players.map(({ displayName }) => displayName)).toEqual(['Nino', 'Mariam', 'Otar', 'Ivan']);
  expect(pendingReturns).toMatchObject(
    ['cash', 'cash', 'credit', 'card'].map((method) => buildAmount(250, method)),
  );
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
  ['the match', false, { feeTetri: 0, dueTetri: 3500 }],
  ['the booking', false, { feeTetri: 1750, dueTetri: -1750 }],
  ['the booking', true, { feeTetri: 7000, dueTetri: 3500 }],
])(
  'returns every share in one notification each when %s is cancelled late (full fee: %s)',
  async ([subject, chargesLateCancellations, expected], { scenario, clock }) => {
    const { id, desk, booker, friends, match, payShare, listPaidAmounts } = await createPaidShares(
      scenario,
      { chargesLateCancellations },
    );
    await payShare(booker);
    clock.setTime(LATE_TIME);
    const routeKey =
      subject === 'the match'
        ? 'POST /matches/:matchId/cancellation'
        : 'POST /bookings/:bookingId/cancellation';
    const input = { params: { matchId: match.id, bookingId: id } };
    const effects = await booker.previewEffects(routeKey, input);
    expect(
      effects.filter(({ type }) => type === 'shareReturned').map(({ params }) => params.name),
    ).toEqual(['Mariam', 'Otar', 'Ivan']);
    expect(effects.flatMap(({ outcome }) => outcome?.returns ?? [])).toEqual([]);
    await booker.callApi(routeKey, input);

    expect(await booker.getOrder(id)).toMatchObject({
      ...expected,
      pendingReturns: [buildAmount(1750)],
    });
    expect(await Promise.all(friends.map(describeLatestNotification))).toEqual(
      [CARD_LINE, CREDIT_LINE, CASH_LINE].map((line) => ['matches.cancelled', line]),
    );
    await desk.recordReturn(id, buildAmount(1750));
    expect(await listPaidAmounts()).toEqual([1750, 0, 0, 0]);
    expect(await friends[0].getOrder(id)).toMatchObject({
      feeTetri: 0,
      shares: [{ status: 'released' }],
    });
  },
);

test.for([
  ['a court block', ({ desk }) => desk.createCourtBlock(), [0, 0, 0, 0]],
  ["the booker's suspension", ({ suspendUser, booker }) => suspendUser(booker), [0, 0, 0, 0]],
  [
    "a player's suspension",
    ({ suspendUser, friends }) => suspendUser(friends[0]),
    [1750, 0, 1750, 0],
  ],
  [
    "the deletion of the booker's account",
    ({ booker }) => booker.callApi('DELETE /me'),
    [1750, 0, 0, 0],
  ],
])(
  'returns shares after the deadline on %s',
  async ([, sendWrite, expected], { scenario, clock }) => {
    const booking = await createSharedBooking(scenario);
    await booking.payShare(booking.booker);
    await booking.payShare(booking.friends[0]);
    await booking.payShare(booking.friends[1], 'credit');
    const admin = await scenario.createAdmin();
    const suspendUser = ({ id: userId }) =>
      admin.callApi('PUT /admin/users/:userId/suspension', { params: { userId } });
    clock.setTime(LATE_TIME);
    await sendWrite({ ...booking, suspendUser });
    expect(await booking.listPaidAmounts()).toEqual(expected);
  },
);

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

test('returns the shares of a booking that the club cancels after its start', async ({
  scenario,
  clock,
}) => {
  const { id, booking, desk, friends } = await createPaidShares(scenario);
  clock.setTime(booking.startsAt);
  await desk.cancelBooking(id);
  expect(await describeLatestNotification(friends[0])).toEqual([
    'matches.shareReturned',
    CARD_LINE,
  ]);
});

test('returns what exceeds a share at the end, while the booker still owes theirs', async ({
  scenario,
  clock,
}) => {
  const { id, booking, desk, friends, listPaidAmounts } = await createPaidShares(scenario);
  await desk.updateBooking(id, { priceTetri: 6000 });
  await scenario.runJobs();
  expect(await listPaidAmounts()).toEqual([0, 1750, 1750, 1750]);

  clock.setTime(booking.endsAt);
  await scenario.runJobs();
  expect(await desk.recordReturn(id, buildAmount(250))).toMatchObject({
    dueTetri: 1500,
    pendingReturns: [],
  });
  expect(await listPaidAmounts()).toEqual([0, 1500, 1500, 1500]);
  expect(await friends[0].listNotifications()).toContainEqual(
    expect.objectContaining({ type: 'matches.shareReturned' }),
  );
});

test("keeps the shares of a match that never filled, and gives a guest's to the account that takes the seat", async ({
  scenario,
  clock,
}) => {
  const {
    id,
    booking,
    booker,
    friends: [friend],
    match,
    payShare,
    listPaidAmounts,
  } = await createSharedBooking(scenario, { friendCount: 1 });
  const { seats } = (await match.seatGuest(booker, 2, 'Dato')).body;
  await payShare(friend);
  await payShare({ id: seats[2].occupantId }, 'cash');
  clock.setTime(booking.startsAt);
  const formerGuest = await scenario.createPlayer();
  await match.takeSeat(formerGuest, 2);
  expect((await sendSharePayment(formerGuest, id)).error.code).toBe('nothing_due');

  clock.advanceMinutes(26 * 60);
  await scenario.runJobs();
  expect(await match.getDetails(friend)).toMatchObject({ status: 'cancelled', canSeeShares: true });
  expect(await listPaidAmounts([friend, formerGuest])).toEqual([1750, 1750]);
  expect((await booker.getOrder(id)).pendingReturns).toEqual([]);
});

test("keeps the shares as a no-show's fee, and returns them with its waiver", async ({
  scenario,
  clock,
}) => {
  const { id, booking, desk, booker, friends, listPaidAmounts } = await createPaidShares(scenario);
  clock.setTime(booking.endsAt);
  await desk.setNoShow(id, { isNoShow: true });
  expect(await desk.getOrder(id)).toMatchObject({
    feeTetri: 5250,
    dueTetri: 0,
    pendingReturns: [],
  });
  await desk.waiveFee(id);
  expect((await booker.getBooking(id)).overpaidTetri).toBe(0);
  expect(await listPaidAmounts()).toEqual([0, 0, 0, 1750]);
  expect(await describeLatestNotification(friends[2])).toEqual([
    'matches.shareReturned',
    CASH_LINE,
  ]);
});

test("exports a payer's entries, and previews and settles their share on deletion", async ({
  scenario,
  clock,
}) => {
  const { id, friends, listPaidAmounts } = await createPaidShares(scenario);
  const previewDeletion = (player) => player.callApi('GET /me/deletion-preview');
  expect(await friends[2].callApi('GET /me/export')).toMatchObject({
    shares: [{ orderId: id }],
    shareEntries: [buildAmount(1750)],
    ledgerEntries: [],
  });
  expect(await Promise.all(friends.map(previewDeletion))).toMatchObject([
    { refundTetri: 1750, openAmounts: [] },
    { refundTetri: 0, openAmounts: [{ kind: 'credit', amountTetri: 1750 }] },
    {
      refundTetri: 0,
      openAmounts: [{ kind: 'return', amountTetri: 1750, reference: friends[2].id.slice(0, 8) }],
    },
  ]);
  await friends[0].callApi('DELETE /me');
  clock.setTime(LATE_TIME);
  expect(await previewDeletion(friends[1])).toMatchObject({
    forfeitedTetri: 1750,
    openAmounts: [],
  });
  await friends[1].callApi('DELETE /me');
  expect(await listPaidAmounts()).toEqual([0, 0, 1750, 1750]);
});
