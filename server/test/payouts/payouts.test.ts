import { expect } from 'vitest';
import { bookPaidLesson, cancelLesson } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { bookCourtByCard, createFrontDesk } from '../support/frontDesk.ts';
import {
  bookLessonPaidAtDesk,
  createSettlementScenario,
  readStatementFile,
  recordPayout,
} from '../support/payouts.ts';
import {
  buildSlot,
  buildTbilisiTime,
  FRIDAY,
  START_TIME,
  TODAY,
  TOMORROW,
} from '../support/slots.ts';

test('adds a payment to the balance without waiting for a transaction that is changing it', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const payForCourt = (startTime) =>
    bookCourtByCard(scenario, player, buildSlot(club, { startTime }));
  await payForCourt('18:00');
  const lock = await scenario.acquireRowLock('payout_balances', club.id, 'payee_id');
  await payForCourt('19:00').finally(lock.releaseLock);
  const query = { firstDate: TOMORROW, lastDate: TOMORROW };
  expect(await desk.sendClubRequest('GET /clubs/:clubId/statement', { query })).toMatchObject({
    openingTetri: 14_000,
    balanceTetri: 14_000,
  });

  await payForCourt('20:00');
  const rows = scenario.db
    .selectFrom('payoutBalances')
    .select('amountTetri')
    .where('payeeId', '=', club.id);
  expect(await rows.execute()).toEqual([{ amountTetri: 21_000 }]);
});

test('pays out at most the balance, once per request key and bank reference', async ({
  server,
  scenario,
}) => {
  const admin = await scenario.createAdmin();
  const resources = await createSettlementScenario(server, scenario);
  const { club, coach, student } = resources;
  await bookPaidLesson(scenario, student, coach.buildLesson());
  await bookLessonPaidAtDesk(resources);

  const sendFirstPayout = () =>
    recordPayout(admin, coach, 6000, 'trf-1', { 'idempotency-key': 'a' });
  const { body } = await sendFirstPayout();
  expect(body.balanceTetri).toBe(2000);
  expect((await sendFirstPayout()).body).toEqual(body);
  expect((await recordPayout(admin, coach, 2001, 'TRF-2')).error).toMatchObject({
    code: 'payout_exceeds_balance',
    maxTetri: 2000,
  });
  expect((await recordPayout(admin, coach, 2000, ' TRF-1 ')).error).toMatchObject({
    code: 'bank_reference_used',
    field: 'bankReference',
  });
  expect((await recordPayout(admin, student, 1)).status).toBe(404);
  expect((await recordPayout(admin, club, 1000, 'TRF-1')).body.balanceTetri).toBe(4000);

  expect(await admin.callApi('GET /admin/payees')).toMatchObject({
    totalTetri: 6000,
    items: [
      { id: club.id, kind: 'club', balanceTetri: 4000, lastPayoutDate: TODAY },
      { id: coach.id, kind: 'coach', balanceTetri: 2000, isDeleted: false },
    ],
  });
  expect((await admin.callApi('GET /admin/actions')).items).toMatchObject([
    { action: 'payoutRecorded', targetName: club.name },
    { action: 'payoutRecorded', targetName: 'Levan A.' },
  ]);
});

test('reverses a payout once, on the day of the reversal, and frees its bank reference', async ({
  scenario,
  clock,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  await bookCourtByCard(scenario, player, buildSlot(club));
  const admin = await scenario.createAdmin();
  const transferId = (await recordPayout(admin, club, 7000)).body.id;
  const getStatement = (date) =>
    desk.sendClubRequest('GET /clubs/:clubId/statement', {
      query: { firstDate: date, lastDate: date },
    });
  const reversePayout = async ({ id: payeeId }) =>
    (
      await admin.sendRequest('PUT /admin/payees/:payeeId/payouts/:transferId/reversal', {
        params: { payeeId, transferId },
        body: { reason: 'Typo' },
      })
    ).status;
  expect((await getStatement(TODAY)).items).toMatchObject([
    { reversibleTransferId: transferId },
    { reversibleTransferId: null },
  ]);

  clock.setTime(buildTbilisiTime(TOMORROW, '12:00'));
  expect(await reversePayout(await scenario.createClub())).toBe(404);
  expect([await reversePayout(club), await reversePayout(club)]).toEqual([204, 204]);
  expect(await getStatement(TODAY)).toMatchObject({
    closingTetri: 0,
    items: [{ kind: 'payout', reversibleTransferId: null }, { kind: 'payment' }],
  });
  expect(await getStatement(TOMORROW)).toMatchObject({
    openingTetri: 0,
    paidOutTetri: -7000,
    closingTetri: 7000,
    items: [{ kind: 'reversal', amountTetri: 7000, reason: 'Typo', reversibleTransferId: null }],
  });
  expect((await admin.callApi('GET /admin/payees')).items).toMatchObject([
    { balanceTetri: 7000, lastPayoutDate: null },
  ]);
  expect((await admin.callApi('GET /admin/actions')).items).toMatchObject([
    { action: 'payoutReversed' },
    { action: 'payoutRecorded' },
  ]);

  expect((await recordPayout(admin, club, 700)).body.balanceTetri).toBe(6300);
  expect((await recordPayout(admin, club, 700)).error.code).toBe('bank_reference_used');
});

test('records exactly one of 3 concurrent payouts of the whole balance', async ({ scenario }) => {
  const { club, player } = await createFrontDesk(scenario);
  await bookCourtByCard(scenario, player, buildSlot(club));
  const admins = await scenario.createPlayers(3, { isAdmin: true });

  const lock = await scenario.acquireTableLock('ledger_entries');
  const requests = admins.map((admin, index) => recordPayout(admin, club, 7000, `TRF-${index}`));
  await lock.waitForBlockedTransactions(admins.length);
  await lock.releaseLock();

  const errorCodes = (await Promise.all(requests)).flatMap(({ error }) => error?.code ?? []);
  expect(errorCodes).toEqual(Array(2).fill('payout_exceeds_balance'));
  expect((await admins[0].callApi('GET /admin/payees')).items).toMatchObject([{ balanceTetri: 0 }]);
});

test('carries a negative balance forward after a refund of money that was paid out', async ({
  scenario,
}) => {
  const admin = await scenario.createAdmin();
  const { club, player } = await createFrontDesk(scenario);
  const booking = await bookCourtByCard(scenario, player, buildSlot(club, { startTime: '10:00' }));
  await recordPayout(admin, club, 5000);
  await player.cancelBooking(booking.id);
  expect(await admin.callApi('GET /admin/payees')).toMatchObject({
    totalTetri: 0,
    items: [{ balanceTetri: -5000 }],
  });
  expect((await recordPayout(admin, club, 1, 'TRF-2')).error.maxTetri).toBe(0);

  await bookCourtByCard(scenario, player, buildSlot(club));
  expect((await recordPayout(admin, club, 7000, 'TRF-2')).error.maxTetri).toBe(2000);
});

test('gives the payee and the administrator one statement, whose past periods do not change', async ({
  server,
  scenario,
  clock,
}) => {
  const admin = await scenario.createAdmin();
  const { club, coach, student, desk } = await createSettlementScenario(server, scenario);
  const getStatement = ({ id: payeeId }, query) =>
    admin.callApi('GET /admin/payees/:payeeId/statement', { params: { payeeId }, query });
  const lesson = await bookPaidLesson(scenario, student, coach.buildLesson());
  clock.advanceMinutes(24 * 60);
  await bookCourtByCard(scenario, student, buildSlot(club));
  await recordPayout(admin, club, 4000);
  await cancelLesson(student, lesson);

  const query = { firstDate: TOMORROW, lastDate: TOMORROW, limit: 2 };
  const statement = await getStatement(club, query);
  expect(statement).toMatchObject({
    openingTetri: 5000,
    paidTetri: 7000,
    refundedTetri: 5000,
    paidOutTetri: 4000,
    closingTetri: 3000,
    items: [
      { kind: 'return', amountTetri: -5000, order: { kind: 'lesson' } },
      { kind: 'payout', amountTetri: -4000, order: null, bankReference: 'TRF-1' },
    ],
  });
  expect(
    (await getStatement(club, { ...query, cursor: statement.nextCursor })).items,
  ).toMatchObject([{ kind: 'payment', amountTetri: 7000, order: { kind: 'booking' } }]);
  expect(await desk.sendClubRequest('GET /clubs/:clubId/statement', { query })).toEqual(statement);

  const firstDay = { firstDate: TODAY, lastDate: TODAY };
  const coachStatement = await coach.callApi('GET /me/coach/statement', { query: firstDay });
  expect(coachStatement).toEqual(await getStatement(coach, firstDay));
  expect(coachStatement).toMatchObject({ openingTetri: 0, closingTetri: 8000, balanceTetri: 0 });
  expect(coachStatement.items).toEqual([
    {
      id: expect.any(Number),
      reason: null,
      reversibleTransferId: null,
      kind: 'payment',
      businessDate: TODAY,
      occurredAt: START_TIME,
      amountTetri: 8000,
      order: { kind: 'lesson', startsAt: buildTbilisiTime(FRIDAY, '10:00') },
      bankReference: null,
    },
  ]);
});

test('exports date and number cells, and keeps a reference that looks like a formula or a number as text', async ({
  scenario,
}) => {
  const admin = await scenario.createAdmin();
  const { club, player, desk } = await createFrontDesk(scenario);
  await bookCourtByCard(scenario, player, buildSlot(club));
  await recordPayout(admin, club, 1234, '=1+1');
  await recordPayout(admin, club, 100, '007');

  const file = await desk.sendClubRequest('GET /clubs/:clubId/statement-export', {
    query: { firstDate: TODAY, lastDate: TODAY, language: 'en' },
  });
  const { totals, lines } = await readStatementFile(file);
  expect(totals).toMatchObject({
    From: new Date(TODAY),
    'Opening balance': 0,
    'Card payments': 70,
    'Card refunds': 0,
    Payouts: -13.34,
    'Closing balance': 56.66,
  });
  const times = [new Date(TODAY), new Date(`${TODAY}T10:00Z`)];
  expect(lines).toEqual([
    [...times, 'Card payment', 'Booking', new Date(`${FRIDAY}T18:00Z`), null, 70],
    [...times, 'Payout', null, null, '=1+1', -12.34],
    [...times, 'Payout', null, null, '007', -1],
  ]);
});
