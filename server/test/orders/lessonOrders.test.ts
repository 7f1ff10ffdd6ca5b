import { expect } from 'vitest';
import {
  bookLesson,
  bookPaidLesson,
  buildLessonInput,
  cancelLesson,
  createCoach,
  getLesson,
} from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildAmount, LATE_TIME, payByCard } from '../support/orders.ts';
import { FRIDAY, TODAY } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

/** The player has a cash lesson on Friday: 80 GEL for the coach and, at a managed club, 50 for the court. */
async function createCashLesson({ server, scenario }, clubOptions?, coachOptions?) {
  const frontDesk = await createFrontDesk(scenario, clubOptions);
  const coach = await createCoach(server, scenario, { clubs: [frontDesk.club], ...coachOptions });
  const expectedPriceTetri = frontDesk.club.kind === 'managed' ? 13_000 : 8000;
  const lesson = await bookLesson(frontDesk.player, coach.buildLesson({ expectedPriceTetri }));
  return { ...frontDesk, coach, lesson, params: { orderId: lesson.id } };
}

const listEarnings = async (coach) => (await coach.callApi('GET /me/coach/earnings')).items;
const getRevenue = async (desk) =>
  (
    await desk.sendClubRequest('GET /clubs/:clubId/report', {
      query: { firstDate: TODAY, lastDate: TODAY },
    })
  ).revenue[0];

test("takes a lesson's whole total at the desk, and counts only the court as the club's revenue", async ({
  server,
  scenario,
  clock,
}) => {
  const { desk, player, coach, lesson } = await createCashLesson({ server, scenario });
  expect((await desk.getDay(FRIDAY)).entries).toMatchObject([
    { dueTetri: 13_000, lessonPayment: null },
  ]);
  await desk.recordPayment(lesson.id, buildAmount(13_000));

  expect((await getLesson(player, lesson)).dueTetri).toBe(0);
  expect((await getRevenue(desk)).amountsTetri.cash).toBe(5000);
  await expect(coach.setCashPayment(lesson)).rejects.toThrow('lesson_not_payable');
  clock.setTime(lesson.endsAt);
  expect(await listEarnings(coach)).toMatchObject([
    { cashTetri: 8000, unpaidTetri: 0, cashCourtTetri: 0 },
  ]);
});

test("covers the club's charge first, so that the coach holds the rest of it", async ({
  server,
  scenario,
  clock,
}) => {
  const { desk, player, coach, lesson } = await createCashLesson({ server, scenario });
  await desk.recordPayment(lesson.id, buildAmount(2000));
  expect((await getLesson(player, lesson)).dueTetri).toBe(11_000);
  await coach.setCashPayment(lesson);
  expect((await coach.setCashPayment(lesson, false)).dueTetri).toBe(11_000);
  await coach.setCashPayment(lesson);
  await coach.setCashPayment(lesson);

  expect((await desk.getDay(FRIDAY)).entries).toMatchObject([
    { dueTetri: 0, deskPaidTetri: 2000, lessonPayment: 'cash' },
  ]);
  clock.setTime(lesson.endsAt);
  expect(await listEarnings(coach)).toMatchObject([{ cashTetri: 8000, cashCourtTetri: 3000 }]);
});

test('records no cash for the coach if the desk has since taken a part', async ({
  server,
  scenario,
}) => {
  const { desk, coach, lesson } = await createCashLesson({ server, scenario });
  const sendCashPayment = (expectedAmountTetri) =>
    coach.sendRequest(
      'PUT /me/coach/lessons/:lessonId/cash-payment',
      buildLessonInput(lesson, { isPaidInCash: true, expectedAmountTetri }),
    );
  await desk.recordPayment(lesson.id, buildAmount(5000));
  expect((await sendCashPayment(13_000)).error.code).toBe('amount_due_changed');
  expect((await coach.getOrder(lesson.id)).dueTetri).toBe(8000);

  await sendCashPayment(8000);
  expect((await sendCashPayment(8000)).body).toMatchObject({ isPaidInCash: true, dueTetri: 0 });
});

test("omits from the earnings a cancelled lesson whose only fee is the club's", async ({
  server,
  scenario,
  clock,
}) => {
  const { desk, player, coach, lesson } = await createCashLesson({ server, scenario });
  await desk.recordPayment(lesson.id, buildAmount(5000));
  clock.setTime(LATE_TIME);
  await cancelLesson(player, lesson);
  expect((await player.getOrder(lesson.id)).feeTetri).toBe(5000);
  expect(await listEarnings(coach)).toEqual([]);
});

test('lists the cash of a lesson cancelled in time for its coach to return, and not the desk', async ({
  server,
  scenario,
}) => {
  const { desk, player, coach, lesson, params } = await createCashLesson({ server, scenario });
  await coach.setCashPayment(lesson);
  await cancelLesson(player, lesson);
  const listOverpaidOrders = async () =>
    (await coach.callApi('GET /me/coach/orders', { query: { balanceStatus: 'overpaid' } })).items;

  const expected = {
    dueTetri: -13_000,
    pendingReturns: [{ ...buildAmount(13_000), receivedBy: 'coach' }],
  };
  const order = await player.getOrder(lesson.id);
  expect([order, ...(await listOverpaidOrders())]).toMatchObject([expected, expected]);
  expect((await desk.recordReturn(lesson.id, buildAmount(5000))).code).toBe(
    'return_exceeds_overpayment',
  );
  expect((await desk.reverseTransfer(lesson.id, order.transfers[0].id)).code).toBe('not_found');

  for (const amountTetri of [6000, 7000])
    await coach.callApi('POST /me/coach/orders/:orderId/cash-returns', {
      params,
      body: { amountTetri },
    });
  expect(await listOverpaidOrders()).toEqual([]);
  expect(await listEarnings(coach)).toEqual([]);
});

test('takes a missed cash lesson out of the earnings, whatever the club charges for courts', async ({
  server,
  scenario,
  clock,
}) => {
  const { coach, lesson } = await createCashLesson(
    { server, scenario },
    { chargesLateCancellations: true },
  );
  const setNoShow = async (isNoShow) =>
    (
      await coach.sendRequest(
        'PUT /me/coach/lessons/:lessonId/no-show',
        buildLessonInput(lesson, { isNoShow }),
      )
    ).body;
  expect((await setNoShow(true)).code).toBe('booking_not_started');

  clock.setTime(lesson.endsAt);
  expect(await setNoShow(true)).toMatchObject({ isNoShow: true, dueTetri: 0 });
  expect(await listEarnings(coach)).toEqual([]);
  expect((await setNoShow(false)).dueTetri).toBe(13_000);
  expect(await listEarnings(coach)).toMatchObject([{ totalTetri: 8000, unpaidTetri: 8000 }]);
});

test('lets the coach and the manager each waive only their own part of a fee', async ({
  server,
  scenario,
  clock,
  payments,
}) => {
  const { desk, player, coach, lesson, params } = await createCashLesson({ server, scenario });
  await payByCard(scenario, player, lesson.id, 13_000);
  clock.setTime(LATE_TIME);
  await cancelLesson(player, lesson);

  expect(
    (await coach.callApi('PUT /me/coach/orders/:orderId/fee-waiver', { params })).feeTetri,
  ).toBe(5000);
  expect((await desk.waiveFee(lesson.id)).feeTetri).toBe(0);
  await scenario.runJobs();
  expect(payments.listRefunds().map(({ amountTetri }) => amountTetri)).toEqual([8000, 5000]);
});

test.for([
  [false, { feeTetri: 0, dueTetri: -6000 }],
  [true, { feeTetri: 6000, dueTetri: 0 }],
])(
  'a late cancellation by the coach with isCustomerRequest %s leaves %j',
  async ([isCustomerRequest, expected], { server, scenario, clock }) => {
    const { desk, player, coach, lesson } = await createCashLesson({ server, scenario });
    await desk.recordPayment(lesson.id, buildAmount(6000));
    clock.setTime(LATE_TIME);
    await coach.callApi(
      'POST /me/coach/lessons/:lessonId/cancellation',
      buildLessonInput(lesson, { isCustomerRequest }),
    );
    expect(await player.getOrder(lesson.id)).toMatchObject(expected);
  },
);

test('lists the desk payment as a pending return for an expired request, before and after the expiry job', async ({
  server,
  scenario,
  clock,
}) => {
  const { desk, player, lesson } = await createCashLesson(
    { server, scenario },
    {},
    { isAutoAccepting: false },
  );
  await desk.recordPayment(lesson.id, buildAmount(6000));
  clock.setTime(lesson.expiresAt);
  const readState = async () => [await player.getOrder(lesson.id), await getLesson(player, lesson)];
  const expected = [
    { status: 'cancelled', dueTetri: -6000 },
    { dueTetri: 0, overpaidTetri: 6000 },
  ];

  expect(await readState()).toMatchObject(expected);
  expect((await desk.recordPayment(lesson.id, buildAmount(100))).code).toBe(
    'desk_payment_exceeds_due',
  );
  expect((await desk.recordReturn(lesson.id, buildAmount(1000))).dueTetri).toBe(-5000);
  await scenario.runJobs();
  expect(await readState()).toMatchObject([{ dueTetri: -5000 }, { overpaidTetri: 5000 }]);
});

test("uses the club's record for a lesson booked in the app, and shows the coach the student's own details", async ({
  server,
  scenario,
}) => {
  const { desk, player, coach, lesson } = await createCashLesson({ server, scenario });
  const { customerId } = await desk.getOrder(lesson.id);
  expect(
    await desk.updateCustomer(customerId, { name: 'Nino, pays late', phone: '555123456' }),
  ).toMatchObject({ name: 'Nino, pays late' });

  const expected = { customerId: null, customerName: 'Nino', customerPhone: player.phone };
  expect(await coach.getOrder(lesson.id)).toMatchObject(expected);
  expect((await coach.callApi('GET /me/coach/orders')).items).toMatchObject([expected]);
  const { student } = await coach.callApi(
    'GET /me/coach/lessons/:lessonId',
    buildLessonInput(lesson),
  );
  expect(student).toEqual({ id: player.id, displayName: 'Nino', phone: player.phone });
});

test("keeps the student of an entered lesson out of the club's customers, while the desk takes their payment", async ({
  server,
  scenario,
}) => {
  const { desk, coach } = await createCashLesson({ server, scenario });
  const { id } = await coach.callApi('POST /me/coach/lessons', {
    body: coach.buildLesson({
      startTime: '12:00',
      customerName: 'Dato',
      customerPhone: '555123456',
    }),
  });
  expect(await desk.searchCustomers()).toMatchObject([{ name: 'Nino' }]);
  expect(await desk.recordPayment(id, buildAmount(13_000))).toMatchObject({
    customerId: null,
    dueTetri: 0,
  });
});

test("hides a lesson at an external club from that club's staff", async ({ server, scenario }) => {
  const { desk, coach, lesson } = await createCashLesson(
    { server, scenario },
    { kind: 'external' },
  );
  expect(await coach.getOrder(lesson.id)).toMatchObject({ customerName: 'Nino', dueTetri: 8000 });
  const responses = [
    await desk.getOrder(lesson.id),
    await desk.recordPayment(lesson.id, buildAmount(100)),
    await desk.waiveFee(lesson.id),
    await desk.cancelBooking(lesson.id),
    await desk.sendClubRequest('POST /clubs/:clubId/reservations/:ownerId/revocation', {
      params: { ownerId: lesson.id },
    }),
  ];
  expect(responses.map(({ code }) => code)).toEqual(Array(5).fill('not_found'));
  expect([
    await desk.listOrders(),
    await desk.searchCustomers(),
    (await desk.getDay(FRIDAY)).entries,
  ]).toEqual([[], [], []]);
});

test('reports revenue by method and kind of order', async ({ server, scenario }) => {
  const { club, desk, player, coach, lesson } = await createCashLesson({ server, scenario });
  await desk.recordPayment(lesson.id, buildAmount(4000));
  await bookPaidLesson(scenario, player, coach.buildLesson({ startTime: '11:00' }));
  await cancelLesson(
    player,
    await bookPaidLesson(scenario, player, coach.buildLesson({ startTime: '12:00' })),
  );
  await desk.recordPayment(
    (await createTournament(scenario, { club })).id,
    buildAmount(28_000, 'transfer'),
  );

  expect(await getRevenue(desk)).toEqual({
    date: TODAY,
    amountsTetri: { card: 5000, cash: 4000, terminal: 0, transfer: 28_000 },
    sourceAmountsTetri: { courts: 37_000, credit: 0, products: 0, fees: 0 },
    kindAmountsTetri: {
      booking: 0,
      lesson: 9000,
      class: 0,
      tournament: 28_000,
      sale: 0,
      credit_purchase: 0,
    },
  });
});

test('lists a late cancellation for the club for 30 days, and no free one', async ({
  server,
  scenario,
  clock,
}) => {
  const { desk, player, coach, lesson } = await createCashLesson({ server, scenario });
  await cancelLesson(player, await bookLesson(player, coach.buildLesson({ startTime: '12:00' })));
  await coach.setCashPayment(lesson);
  clock.setTime(LATE_TIME);
  await cancelLesson(player, lesson);
  const listLateOrders = async () =>
    (await desk.sendClubRequest('GET /clubs/:clubId/orders', { query: { isCancelledLate: true } }))
      .items;

  expect(await listLateOrders()).toMatchObject([{ id: lesson.id, feeTetri: 13_000, dueTetri: 0 }]);
  expect(await desk.sendClubRequest('GET /clubs/:clubId/customer-totals')).toMatchObject({
    lateCancellationCount: 1,
  });
  clock.advanceMinutes(31 * 24 * 60);
  expect(await listLateOrders()).toEqual([]);
});
