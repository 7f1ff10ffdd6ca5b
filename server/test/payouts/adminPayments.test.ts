import { expect } from 'vitest';
import {
  bookLesson,
  bookPaidLesson,
  cancelLesson,
  createLessonScenario,
} from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { bookCourtByCard, createFrontDesk } from '../support/frontDesk.ts';
import { createFailingRefund } from '../support/moderation.ts';
import { buildSlot, TODAY, TOMORROW } from '../support/slots.ts';

test('lists a failing refund, and concurrent retries refund it once', async ({
  server,
  scenario,
  payments,
}) => {
  const admin = await scenario.createAdmin();
  const { club, player } = await createFrontDesk(scenario);
  const paymentId = await createFailingRefund(server, scenario, club, player);
  expect((await admin.callApi('GET /admin/failing-refunds')).items).toMatchObject([
    { id: paymentId, payer: { id: player.id }, failureCount: 1, lastFailure: 'rejected' },
  ]);

  const retryRefund = () =>
    admin.callApi('POST /admin/failing-refunds/:paymentId/attempts', { params: { paymentId } });
  for (const result of await Promise.all([retryRefund(), retryRefund()]))
    expect(result).toEqual({ isCompleted: true });

  expect(payments.listRefunds()).toEqual([{ paymentId, amountTetri: 7000 }]);
  expect((await admin.callApi('GET /admin/failing-refunds')).items).toEqual([]);
  expect((await admin.callApi('GET /admin/actions')).items[0]).toMatchObject({
    action: 'refundRetried',
    targetName: 'Nino',
  });
});

test('splits card payments between clubs and coaches, and counts a refund on its own date', async ({
  server,
  scenario,
  clock,
}) => {
  const admin = await scenario.createAdmin();
  const { club, coach, student } = await createLessonScenario(server, scenario);
  const requestPayouts = (firstDate, lastDate) =>
    admin.sendRequest('GET /admin/payouts', { query: { firstDate, lastDate } });
  async function getOwedTetri(firstDate, lastDate) {
    const { items } = (await requestPayouts(firstDate, lastDate)).body;
    return Object.fromEntries(items.map(({ displayName, owedTetri }) => [displayName, owedTetri]));
  }
  const lateBooking = await bookCourtByCard(scenario, student, buildSlot(club, { date: TODAY }));
  clock.advanceMinutes(120);
  await student.cancelBooking(lateBooking.id);
  const lesson = await bookPaidLesson(scenario, student, coach.buildLesson());
  await bookLesson(student, coach.buildLesson({ startTime: '12:00' }));
  await student.bookCourt(buildSlot(club), 'card');
  clock.advanceMinutes(12 * 60);
  await cancelLesson(student, lesson);

  expect(await getOwedTetri(TODAY, TODAY)).toEqual({ [club.name]: 12_000, 'Levan A.': 8000 });
  expect(await getOwedTetri(TOMORROW, TOMORROW)).toEqual({ [club.name]: -5000, 'Levan A.': -8000 });
  expect(await getOwedTetri(TODAY, TOMORROW)).toEqual({ [club.name]: 7000, 'Levan A.': 0 });
  expect((await requestPayouts(TOMORROW, TODAY)).error.issues).toMatchObject([
    { field: 'lastDate' },
  ]);
});

test('does not list an external club, which has no share of a lesson', async ({
  server,
  scenario,
}) => {
  const admin = await scenario.createAdmin();
  const { coach, student } = await createLessonScenario(server, scenario, {
    clubOptions: { kind: 'external' },
  });
  await bookPaidLesson(scenario, student, coach.buildLesson({ expectedPriceTetri: 8000 }));
  const query = { firstDate: TODAY, lastDate: TODAY };
  expect((await admin.callApi('GET /admin/payouts', { query })).items).toMatchObject([
    { kind: 'coach', owedTetri: 8000 },
  ]);
});
