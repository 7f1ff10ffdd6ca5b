import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { buildAmount, LATE_TIME } from '../support/orders.ts';
import {
  CARD_LINE,
  CASH_LINE,
  createPaidShares,
  createSharedBooking,
  CREDIT_LINE,
  describeLatestNotification,
  sendSharePayment,
} from '../support/shares.ts';
import { FRIDAY } from '../support/slots.ts';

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
