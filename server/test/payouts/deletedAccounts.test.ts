import { formatReference } from '@padel/core/domain/orders.ts';
import { expect } from 'vitest';
import { createClass, enrollByCard } from '../support/classes.ts';
import { bookLesson, bookPaidLesson } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { bookCourtByCard } from '../support/frontDesk.ts';
import { buildAmount } from '../support/orders.ts';
import {
  bookLessonPaidToCoach,
  createSettlementScenario,
  recordPayout,
  recordSettlement,
} from '../support/payouts.ts';
import { buildSlot, buildTbilisiTime, TODAY, TOMORROW } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

test("previews a coach's balances, which can still be paid under their reference after the deletion", async ({
  server,
  scenario,
  clock,
}) => {
  const admin = await scenario.createAdmin();
  const resources = await createSettlementScenario(server, scenario);
  const { club, coach, student, desk } = resources;
  await bookPaidLesson(scenario, student, coach.buildLesson({ date: TOMORROW }));
  await bookPaidLesson(scenario, student, coach.buildLesson({ startTime: '12:00' }));
  await bookLessonPaidToCoach(resources);
  clock.setTime(buildTbilisiTime(TOMORROW, '12:00'));
  await recordPayout(admin, coach, 1000);

  const reference = formatReference(coach.id);
  const preview = await coach.callApi('GET /me/deletion-preview');
  expect(preview.openAmounts).toEqual([
    { kind: 'payout', amountTetri: 7000, counterpartyName: null, reference },
    { kind: 'owedToClub', amountTetri: 5000, counterpartyName: club.name, reference },
    { kind: 'owedToStudents', amountTetri: 13_000, counterpartyName: null, reference },
  ]);
  const params = { userId: coach.id };
  expect(await admin.callApi('GET /admin/users/:userId/deletion-preview', { params })).toEqual(
    preview,
  );

  await coach.callApi('DELETE /me');
  const deletedCoach = { id: coach.id, displayName: null, isDeleted: true };
  expect((await admin.callApi('GET /admin/payees')).items[0]).toMatchObject({
    ...deletedCoach,
    balanceTetri: 7000,
  });
  expect((await desk.sendClubRequest('GET /clubs/:clubId/coach-balances')).items).toMatchObject([
    { coach: deletedCoach, balanceTetri: -5000 },
  ]);
  expect((await recordPayout(admin, coach, 7000, 'TRF-2')).body.balanceTetri).toBe(0);
  expect((await recordSettlement(desk, coach, { expectedBalanceTetri: -5000 })).balanceTetri).toBe(
    0,
  );
});

test("previews the debts and returns in person that the club sees after a player's deletion", async ({
  server,
  scenario,
  clock,
}) => {
  const resources = await createSettlementScenario(server, scenario, {
    clubOptions: { chargesLateCancellations: true, maxUnpaidBookings: 5 },
  });
  const { club, student, desk } = resources;
  await student.bookCourt(buildSlot(club, { date: TODAY, startTime: '12:00' }));
  await student.bookCourt(buildSlot(club, { date: TODAY, startTime: '20:00' }));
  await bookCourtByCard(scenario, student, buildSlot(club, { startTime: '08:00' }));
  await bookLessonPaidToCoach(resources);
  const tournament = await createTournament(scenario, { club, organiser: student });
  await desk.sendClubRequest('POST /clubs/:clubId/orders/:orderId/desk-payments', {
    params: { orderId: tournament.id },
    body: { amountTetri: 9000, method: 'terminal' },
  });
  clock.setTime(buildTbilisiTime(TODAY, '19:00'));

  const preview = await student.callApi('GET /me/deletion-preview');
  await student.callApi('DELETE /me');

  const { items: orders } = await desk.sendClubRequest('GET /clubs/:clubId/orders');
  expect(orders.map(({ dueTetri }) => dueTetri)).toEqual([-9000, -13_000, 0, 7000, 5000]);
  const reference = formatReference(orders[0].customerId);
  expect(preview).toMatchObject({
    refundTetri: 5000,
    forfeitedTetri: 0,
    openAmounts: [
      { kind: 'debt', amountTetri: 12_000, counterpartyName: club.name, reference },
      { kind: 'return', amountTetri: 13_000, counterpartyName: 'Levan A.', reference },
      { kind: 'return', amountTetri: 9000, counterpartyName: club.name, reference },
    ],
  });
});

test("previews a coach's part of unpaid lessons, except those that the deletion cancels", async ({
  server,
  scenario,
  clock,
}) => {
  const { coach, student } = await createSettlementScenario(server, scenario);
  const { endsAt } = await bookLesson(student, coach.buildLesson({ date: TOMORROW }));
  await bookLesson(student, coach.buildLesson());
  clock.setTime(endsAt);
  expect((await coach.callApi('GET /me/deletion-preview')).openAmounts).toMatchObject([
    { kind: 'owedByStudents', amountTetri: 8000 },
  ]);
});

test("previews the return of a class's prepaid court, and no payout for its students", async ({
  server,
  scenario,
}) => {
  const { club, coach, student, desk } = await createSettlementScenario(server, scenario);
  const groupClass = await createClass(coach, club);
  await enrollByCard(scenario, groupClass, student);
  expect((await coach.callApi('GET /me/deletion-preview')).openAmounts).toEqual([]);

  await desk.recordPayment(groupClass.id, buildAmount(2000));
  expect((await coach.callApi('GET /me/deletion-preview')).openAmounts).toMatchObject([
    { kind: 'return', amountTetri: 2000, counterpartyName: club.name },
  ]);
});
