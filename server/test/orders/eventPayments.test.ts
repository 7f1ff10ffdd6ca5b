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
import { createDeskClient, createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

const PAYMENTS_PATH = '/clubs/:clubId/reservations/:ownerId/desk-payments';

const recordPayment = (desk, { id: ownerId }, body, headers?) =>
  desk.sendClubRequest(`POST ${PAYMENTS_PATH}`, {
    params: { ownerId },
    body: { method: 'cash', ...body },
    headers,
  });
const listOverpaid = async (desk) =>
  (await desk.sendClubRequest('GET /clubs/:clubId/overpaid-events')).items;

test("takes a tournament's price in parts, and counts it as unpaid only while something is due", async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario, { maxUnpaidBookings: 1 });
  const tournament = await createTournament(scenario, { club, organiser: player });
  const tryBooking = async () =>
    (await player.sendRequest('POST /bookings', { body: buildSlot(club, { startTime: '08:00' }) }))
      .error?.code;
  expect((await desk.getDay(FRIDAY)).summary.dueTetri).toBe(28_000);

  const firstPart = [desk, tournament, { amountTetri: 8000 }, { 'idempotency-key': 'a' }];
  await recordPayment(...firstPart);
  await recordPayment(...firstPart);
  expect((await desk.getDay(FRIDAY)).summary.dueTetri).toBe(20_000);
  expect((await tournament.getDetails()).courtDueTetri).toBe(20_000);
  expect(await tryBooking()).toBe('unpaid_limit_reached');
  expect(await recordPayment(desk, tournament, { amountTetri: 20_001 })).toMatchObject({
    code: 'desk_payment_exceeds_due',
    maxTetri: 20_000,
  });

  await recordPayment(desk, tournament, { amountTetri: 20_000, method: 'terminal' });
  await tournament.callApi('PATCH', { body: { startsAt: buildTbilisiTime(FRIDAY, '12:00') } });
  expect(await listOverpaid(desk)).toMatchObject([
    { id: tournament.id, dueTetri: 0, overpaidTetri: 8000 },
  ]);
  expect(await tryBooking()).toBeUndefined();
  const history = await desk.sendClubRequest(`GET ${PAYMENTS_PATH}`, {
    params: { ownerId: tournament.id },
  });
  expect(history.items).toMatchObject([
    {
      action: 'paid',
      params: { amountTetri: 8000, method: 'cash' },
      actor: { displayName: 'Maia' },
    },
    { action: 'paid', params: { amountTetri: 20_000, method: 'terminal' } },
  ]);
});

test("expects the court's price of a cash lesson from its acceptance on, whoever holds the cash", async ({
  clock,
  server,
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club], isAutoAccepting: false });
  const lesson = await bookLesson(player, coach.buildLesson());
  const getEntry = async () => (await desk.getDay(FRIDAY)).entries[0];
  expect((await getEntry()).dueTetri).toBe(0);

  await coach.callApi('POST /me/coach/lessons/:lessonId/acceptance', buildLessonInput(lesson));
  expect(await getEntry()).toMatchObject({ dueTetri: 5000, lessonPayment: null });
  await recordPayment(desk, lesson, { amountTetri: 2000 });
  expect((await getLesson(player, lesson)).dueTetri).toBe(11_000);

  await coach.callApi(
    'PUT /me/coach/lessons/:lessonId/cash-payment',
    buildLessonInput(lesson, { isPaidInCash: true }),
  );
  expect(await getEntry()).toMatchObject({ dueTetri: 3000, lessonPayment: 'cash' });
  clock.setTime(lesson.endsAt);
  expect((await coach.callApi('GET /me/coach/earnings')).items).toMatchObject([
    { cashCourtTetri: 3000 },
  ]);
});

test('lists what to hand back after cancellations, and returns no more than that', async ({
  server,
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const events = [
    await bookLesson(player, coach.buildLesson()),
    await createTournament(scenario, { club }),
  ];
  const payment = { amountTetri: 3000 };
  for (const event of events) await recordPayment(desk, event, payment);
  expect(await listOverpaid(desk)).toEqual([]);

  await desk.createBlock({ startTime: '08:00' });
  expect(await listOverpaid(desk)).toMatchObject(
    events.map(({ id }) => ({ id, overpaidTetri: 3000 })),
  );
  for (const event of events) {
    const sendPayment = async (isReturn) =>
      (await recordPayment(desk, event, { ...payment, isReturn }))?.code;
    expect([await sendPayment(false), await sendPayment(true), await sendPayment(true)]).toEqual([
      'desk_payment_exceeds_due',
      undefined,
      'desk_return_exceeds_paid',
    ]);
  }
  expect(await listOverpaid(desk)).toEqual([]);
});

test('records one payment when two colleagues mark a tournament paid at once', async ({
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const desks = [desk, createDeskClient(club, await scenario.createManager(club))];
  const tournament = await createTournament(scenario, { club });

  const lock = await scenario.acquireRowLock('tournaments', tournament.id);
  const requests = desks.map((client) =>
    recordPayment(client, tournament, { amountTetri: 28_000 }),
  );
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();
  expect((await Promise.all(requests)).flatMap((problem) => problem?.code ?? [])).toEqual([
    'desk_payment_exceeds_due',
  ]);
  expect(
    await scenario.db.selectFrom('reservations').select('debtorId').distinct().execute(),
  ).toEqual([{ debtorId: null }]);
});

test("reports desk payments and card lessons' courts as revenue, in step with the payouts", async ({
  server,
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  await bookPaidLesson(scenario, player, coach.buildLesson());
  await cancelLesson(
    player,
    await bookPaidLesson(scenario, player, coach.buildLesson({ startTime: '11:00' })),
  );
  const cashLesson = await bookLesson(player, coach.buildLesson({ startTime: '12:00' }));
  await recordPayment(desk, cashLesson, { amountTetri: 5000 });
  await recordPayment(desk, cashLesson, { amountTetri: 1000, isReturn: true });
  await recordPayment(desk, await createTournament(scenario, { club }), {
    amountTetri: 28_000,
    method: 'transfer',
  });

  const query = { firstDate: TODAY, lastDate: TODAY };
  expect((await desk.sendClubRequest('GET /clubs/:clubId/report', { query })).revenue).toEqual([
    { date: TODAY, amountsTetri: { card: 5000, cash: 4000, terminal: 0, transfer: 28_000 } },
  ]);
  const payouts = await (await scenario.createAdmin()).callApi('GET /admin/payouts', { query });
  expect(payouts.items.find(({ id }) => id === club.id).owedTetri).toBe(5000);
  expect((await desk.getDay(FRIDAY)).summary.dueTetri).toBe(1000);
});
