import { expect, vi } from 'vitest';
import { releasedFixture } from './releasedDatabase.ts';
import { test } from './upgradeFixtures.ts';

const { ids, paymentIds, refundKeys } = releasedFixture;

function listRefundedAmounts({ paymentProvider }, name) {
  return paymentProvider
    .listRefunds()
    .filter(({ paymentId }) => paymentId === paymentIds[name])
    .map(({ amountTetri }) => amountTetri);
}

test('runs the queued jobs', async ({ runUpgrade, fakes }) => {
  const { server, elene } = await runUpgrade();
  await server.drainJobs();
  expect(fakes.paymentProvider.listRefunds()).toEqual([
    { paymentId: paymentIds.refundQueued, amountTetri: 5000 },
  ]);
  expect(fakes.pushNotifier.messages).toMatchObject([
    { address: 'ExponentPushToken[nino]', path: `/bookings/${ids.refundQueued}` },
  ]);
  expect((await elene.listNotifications())[0].type).toMatch(/^slotAlerts\./);
});

test('completes each open refund once, with its key and provider id, and starts no other', async ({
  runUpgrade,
  fakes,
}) => {
  const requestRefund = vi.spyOn(fakes.paymentProvider, 'requestRefund');
  const getRefundStatus = vi.spyOn(fakes.paymentProvider, 'getRefundStatus');
  const { scenario, getOrder } = await runUpgrade();
  for (const minuteCount of [10, 10]) {
    fakes.clock.advanceMinutes(minuteCount);
    await scenario.runJobs();
  }

  expect(getRefundStatus.mock.calls).toMatchObject([
    [
      {
        paymentId: paymentIds.refundInProgress,
        providerRefundId: 'bank-refund-1',
        refundTetri: 5000,
      },
    ],
  ]);
  expect(requestRefund).toHaveBeenCalledTimes(3);
  for (const name of ['refundQueued', 'refundRejected', 'refundWithUnknownOutcome']) {
    const expected = {
      paymentId: paymentIds[name],
      idempotencyKey: refundKeys[name],
      refundTetri: 5000,
    };
    expect(requestRefund).toHaveBeenCalledWith(expect.objectContaining(expected));
  }
  for (const name of Object.keys(refundKeys)) {
    expect(await getOrder(name)).toMatchObject({
      payment: { status: 'refunded' },
      transfers: [{ amountTetri: 5000 }, { amountTetri: -5000, isPending: false }],
    });
  }
});

test('captures running, expired and declined checkouts, and refunds a replaced one', async ({
  runUpgrade,
  fakes,
}) => {
  const { scenario, getOrder } = await runUpgrade();
  const priceTetriByName = {
    runningHold: 5000,
    expiredHold: 5000,
    expiredHoldBeforeJob: 5000,
    declinedHold: 5000,
    runningLessonHold: 13_000,
    expiredLessonHold: 13_000,
  };
  for (const [name, paidTetri] of Object.entries(priceTetriByName)) {
    await scenario.finalizePayment(paymentIds[name]);
    expect(await getOrder(name), name).toMatchObject({
      status: 'confirmed',
      paidTetri,
      dueTetri: 0,
    });
  }
  await scenario.finalizePayment(paymentIds.replacedHold);
  expect(await getOrder('replacedHold')).toMatchObject({ status: 'cancelled', dueTetri: 0 });
  expect(listRefundedAmounts(fakes, 'replacedHold')).toEqual([5000]);
});

test("replays the released version's idempotency keys", async ({ runUpgrade }) => {
  const { clients } = await runUpgrade();
  expect.hasAssertions();
  for (const { account, routeKey, input, id } of releasedFixture.idempotentWrites)
    expect((await clients[account].callApi(routeKey, input)).id, routeKey).toBe(id);
});

test('takes the amount due on migrated orders', async ({ runUpgrade }) => {
  const { callClubApi, getOrder, scenario, luka, largeClubManager } = await runUpgrade();
  const routeKey = 'POST /clubs/:clubId/orders/:orderId/desk-payments';
  const dueTetriByName = {
    pastUnpaid: 7000,
    noShowUnpaid: 7000,
    importedPartlyPaid: 3000,
    returnedThenPaid: 5000,
    lessonUpcomingCourtPaid: 8000,
    tournamentWithLinkedBooking: 21_000,
  };
  for (const [name, amountTetri] of Object.entries(dueTetriByName)) {
    const order = await callClubApi(routeKey, { name, body: { amountTetri, method: 'cash' } });
    expect(order.dueTetri, name).toBe(0);
  }

  const { payment } = await luka.callApi('POST /orders/:orderId/payments', {
    params: { orderId: ids.extendedCard },
    body: { method: 'card', expectedAmountTetri: 2500 },
  });
  await scenario.finalizePayment(payment.id);
  expect(await getOrder('extendedCard')).toMatchObject({ paidTetri: 10_500, dueTetri: 0 });

  const largeOrder = await largeClubManager.callApi(routeKey, {
    params: { clubId: ids.largeClub, orderId: ids.largeTournament },
    body: { amountTetri: 2000, method: 'transfer' },
  });
  expect(largeOrder).toMatchObject({ priceTetri: 2_400_000_000, dueTetri: 2_399_997_000 });
});

test('returns migrated overpayments by the method of their payments', async ({ runUpgrade }) => {
  const { callClubApi } = await runUpgrade();
  for (const [name, amountTetri, method] of [
    ['shortenedOverpaid', 3500, 'transfer'],
    ['returnedByOtherMethod', 3500, 'cash'],
    ['cancelledLateExtended', 3500, 'cash'],
    ['lessonCancelledAfterCash', 3000, 'cash'],
    ['tournamentCancelledPaid', 6000, 'cash'],
    ['tournamentOverpaid', 7000, 'cash'],
  ]) {
    const order = await callClubApi('POST /clubs/:clubId/orders/:orderId/desk-returns', {
      name,
      body: { amountTetri, method },
    });
    expect(order, name).toMatchObject({ dueTetri: 0, pendingReturns: [] });
  }
});

test('cancels migrated orders, and returns their money from whoever received it', async ({
  runUpgrade,
  fakes,
}) => {
  const { server, nino, coach, organiser, callClubApi, getOrder } = await runUpgrade();
  await nino.cancelBooking(ids.upcomingCard);
  await callClubApi('POST /clubs/:clubId/bookings/:bookingId/cancellation', {
    name: 'extendedCard',
  });
  for (const lessonId of [ids.lessonUpcomingCard, ids.lessonUpcomingPaidToCoach])
    await coach.callApi('POST /me/coach/lessons/:lessonId/cancellation', { params: { lessonId } });
  await organiser.callApi('POST /tournaments/:tournamentId/cancellation', {
    params: { tournamentId: ids.tournamentOverpaid },
  });
  await server.drainJobs();

  for (const [name, refundedAmounts, pendingReturns] of [
    ['upcomingCard', [7000], []],
    ['extendedCard', [7000], [{ receivedBy: 'club', method: 'terminal', amountTetri: 1000 }]],
    ['lessonUpcomingCard', [13_000], []],
    [
      'lessonUpcomingPaidToCoach',
      [],
      [{ receivedBy: 'coach', method: 'cash', amountTetri: 13_000 }],
    ],
    ['tournamentOverpaid', [], [{ receivedBy: 'club', method: 'cash', amountTetri: 28_000 }]],
  ]) {
    expect(await getOrder(name), name).toMatchObject({
      status: 'cancelled',
      totalTetri: 0,
      pendingReturns,
    });
    expect(listRefundedAmounts(fakes, name), name).toEqual(refundedAmounts);
  }
});

test("refunds each payee's part of a migrated fee that they waive", async ({
  runUpgrade,
  fakes,
}) => {
  const { server, coach, callClubApi } = await runUpgrade();
  for (const name of ['cancelledLateCard', 'lessonCancelledLateCard'])
    await callClubApi('PUT /clubs/:clubId/orders/:orderId/fee-waiver', { name });
  await coach.callApi('PUT /me/coach/orders/:orderId/fee-waiver', {
    params: { orderId: ids.lessonCancelledLateCard },
  });
  await server.drainJobs();
  expect(listRefundedAmounts(fakes, 'cancelledLateCard')).toEqual([7000]);
  expect(listRefundedAmounts(fakes, 'lessonCancelledLateCard')).toEqual([5000, 8000]);
});
