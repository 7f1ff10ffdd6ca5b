import { expect } from 'vitest';
import { bookLesson, buildLessonInput, createLessonScenario } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildAmount, createUnpaidBooking, payByCard } from '../support/orders.ts';
import { createTournament } from '../support/tournaments.ts';

async function getLatestBodyLines(user) {
  const [{ body }] = await user.listNotifications();
  return body.replaceAll('\u00A0', ' ').split('\n');
}

test('states the card refund and the cash to return when the club cancels', async ({
  scenario,
}) => {
  const { desk, player, id } = await createUnpaidBooking(scenario);
  await desk.recordPayment(id, buildAmount(3000));
  await payByCard(scenario, player, id, 4000);
  await desk.createCourtBlock();
  expect(await getLatestBodyLines(player)).toEqual([
    'Blue Ridge Padel, 5 March, 18:00. 40 ₾ goes back to your card.',
    'To be returned in person: 30 ₾',
  ]);
});

test('states the cash to return when the coach cancels', async ({ server, scenario }) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  const lesson = await coach.setCashPayment(await bookLesson(student, coach.buildLesson()));
  await coach.callApi(
    'POST /me/coach/lessons/:lessonId/cancellation',
    buildLessonInput(lesson, {}),
  );
  expect(await getLatestBodyLines(student)).toContain('To be returned in person: 130 ₾');
});

test.for([
  [true, ['Unpaid 70 ₾']],
  [false, []],
])(
  'states any debt of a no-show with chargesLateCancellations %s',
  async ([chargesLateCancellations, expectedLines], { scenario, clock }) => {
    const { desk, player, id, endsAt } = await createUnpaidBooking(scenario, {
      chargesLateCancellations,
    });
    clock.setTime(endsAt);
    await desk.setNoShow(id, { isNoShow: true });
    expect((await getLatestBodyLines(player)).slice(1)).toEqual(expectedLines);
  },
);

test("states a tournament's refund only to its organiser", async ({ scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const { id, organiser } = await createTournament(scenario, { club, players: [player] });
  await payByCard(scenario, organiser, id, 28_000);
  await desk.createCourtBlock();
  expect(await getLatestBodyLines(organiser)).toEqual([
    'Blue Ridge Padel, 5 March, 18:00. 280 ₾ goes back to your card.',
  ]);
  expect(await getLatestBodyLines(player)).toEqual(['Blue Ridge Padel, 5 March, 18:00']);
});
