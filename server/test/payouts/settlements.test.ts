import { expect } from 'vitest';
import { insertStaffMember } from '../../dev/fixtures.ts';
import { cancelLesson } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient } from '../support/frontDesk.ts';
import {
  bookLessonPaidAtDesk,
  bookLessonPaidToCoach,
  createSettlementScenario,
  recordSettlement,
} from '../support/payouts.ts';
import { TODAY } from '../support/slots.ts';

async function getRevenue(desk) {
  const query = { firstDate: TODAY, lastDate: TODAY };
  return (await desk.sendClubRequest('GET /clubs/:clubId/report', { query })).revenue[0];
}

test('offsets opposite debts, settles the rest in parts, and shows both sides the same lines', async ({
  server,
  scenario,
}) => {
  const resources = await createSettlementScenario(server, scenario);
  const { club, coach, desk } = resources;
  await bookLessonPaidToCoach(resources);
  await bookLessonPaidAtDesk(resources);
  const balances = await desk.sendClubRequest('GET /clubs/:clubId/coach-balances');
  expect(balances.items).toMatchObject([
    { coach: { id: coach.id }, heldByClubTetri: 8000, heldByCoachTetri: 5000, balanceTetri: 3000 },
  ]);
  expect(await coach.callApi('GET /me/coach/club-balances')).toEqual(balances);
  expect((await getRevenue(desk)).kindAmountsTetri.lesson).toBe(5000);

  const firstPart = { expectedBalanceTetri: 3000, amountTetri: 1000, method: 'transfer' };
  await recordSettlement(desk, coach, firstPart, { 'idempotency-key': 'a' });
  expect(await recordSettlement(desk, coach, firstPart, { 'idempotency-key': 'a' })).toMatchObject({
    heldByClubTetri: 2000,
    heldByCoachTetri: 0,
  });
  expect((await getRevenue(desk)).kindAmountsTetri.lesson).toBe(10_000);
  expect(await recordSettlement(desk, coach, firstPart)).toMatchObject({
    code: 'coach_balance_changed',
    balanceTetri: 2000,
  });
  expect(
    await recordSettlement(desk, coach, { expectedBalanceTetri: 2000, amountTetri: 2001 }),
  ).toMatchObject({ code: 'settlement_exceeds_balance', maxTetri: 2000 });
  await recordSettlement(desk, coach, { expectedBalanceTetri: 2000 });

  const params = { clubId: club.id, coachId: coach.id };
  const details = await coach.callApi('GET /me/coach/club-balances/:clubId', { params });
  expect(details).toMatchObject({
    balanceTetri: 0,
    items: [
      { kind: 'settlement', amountTetri: -2000, method: 'cash', order: null },
      { kind: 'settlement', amountTetri: -1000, method: 'transfer' },
      { kind: 'payment', amountTetri: 8000, order: { kind: 'lesson' } },
      { kind: 'payment', amountTetri: -5000 },
    ],
  });
  expect(
    await desk.sendClubRequest('GET /clubs/:clubId/coach-balances/:coachId', { params }),
  ).toEqual(details);
  expect((await getRevenue(desk)).kindAmountsTetri.lesson).toBe(10_000);
});

test('reverses a settlement with its offset and revenue once, and erases the reason with the coach', async ({
  server,
  scenario,
}) => {
  const resources = await createSettlementScenario(server, scenario);
  const { club, coach, desk } = resources;
  await bookLessonPaidToCoach(resources);
  await bookLessonPaidAtDesk(resources);
  await recordSettlement(desk, coach, { expectedBalanceTetri: 3000 });
  const getBalance = () =>
    coach.callApi('GET /me/coach/club-balances/:clubId', { params: { clubId: club.id } });
  const [{ reversibleTransferId: transferId }] = (await getBalance()).items;

  for (const reason of ['Typo', 'Repeated'])
    await desk.sendClubRequest(
      'PUT /clubs/:clubId/coach-balances/:coachId/settlements/:transferId/reversal',
      {
        params: { coachId: coach.id, transferId },
        body: { reason },
      },
    );
  expect(await getBalance()).toMatchObject({
    heldByClubTetri: 8000,
    heldByCoachTetri: 5000,
    items: [
      { kind: 'reversal', amountTetri: 3000, reason: 'Typo', reversibleTransferId: null },
      { kind: 'settlement', amountTetri: -3000, reversibleTransferId: null },
      { kind: 'payment' },
      { kind: 'payment' },
    ],
  });
  expect((await getRevenue(desk)).kindAmountsTetri.lesson).toBe(5000);

  await coach.callApi('DELETE /me');
  const { items } = await desk.sendClubRequest('GET /clubs/:clubId/coach-balances/:coachId', {
    params: { coachId: coach.id },
  });
  expect(items[0]).toMatchObject({ kind: 'reversal', reason: null });
});

test('closes a zero balance of equal amounts once, which makes the court revenue', async ({
  server,
  scenario,
}) => {
  const resources = await createSettlementScenario(server, scenario);
  const { coach, desk } = resources;
  await bookLessonPaidAtDesk(resources);
  await recordSettlement(desk, coach, { expectedBalanceTetri: 8000, amountTetri: 3000 });
  await bookLessonPaidToCoach(resources);
  expect((await getRevenue(desk)).amountsTetri.cash).toBe(5000);

  expect(await recordSettlement(desk, coach, { expectedBalanceTetri: 0 })).toMatchObject({
    heldByClubTetri: 0,
    heldByCoachTetri: 0,
  });
  expect((await getRevenue(desk)).amountsTetri.cash).toBe(10_000);
  expect((await recordSettlement(desk, coach, { expectedBalanceTetri: 0 })).code).toBe(
    'nothing_to_settle',
  );
});

test('makes the club owe a settled court that the coach has returned to the student', async ({
  server,
  scenario,
}) => {
  const resources = await createSettlementScenario(server, scenario);
  const { coach, student, desk } = resources;
  const lesson = await bookLessonPaidToCoach(resources);
  await recordSettlement(desk, coach, { expectedBalanceTetri: -5000 });
  await cancelLesson(student, lesson);
  await coach.callApi('POST /me/coach/orders/:orderId/cash-returns', {
    params: { orderId: lesson.id },
    body: { amountTetri: 13_000 },
  });
  expect((await getRevenue(desk)).amountsTetri.cash).toBe(5000);

  expect(await recordSettlement(desk, coach, { expectedBalanceTetri: 5000 })).toMatchObject({
    heldByCoachTetri: 0,
    balanceTetri: 0,
  });
  expect((await getRevenue(desk)).amountsTetri.cash).toBe(0);
});

test('records exactly one of the concurrent settlements of a manager and a receptionist', async ({
  server,
  scenario,
}) => {
  const resources = await createSettlementScenario(server, scenario);
  const { club, coach, desk } = resources;
  await bookLessonPaidToCoach(resources);
  const receptionist = await scenario.createPlayer();
  await insertStaffMember(server.context, club.id, receptionist.id, 'receptionist');

  const lock = await scenario.acquireTableLock('ledger_entries');
  const requests = [desk, createDeskClient(club, receptionist)].map((client) =>
    recordSettlement(client, coach, { expectedBalanceTetri: -5000 }),
  );
  await lock.waitForBlockedTransactions(requests.length);
  await lock.releaseLock();

  expect((await Promise.all(requests)).flatMap(({ code }) => code ?? [])).toEqual([
    'coach_balance_changed',
  ]);
  expect((await getRevenue(desk)).amountsTetri.cash).toBe(5000);
});
