import { expect } from 'vitest';
import {
  bookLesson,
  bookPaidLesson,
  buildLessonInput,
  cancelLesson,
  createLessonScenario,
  listNotificationTypes,
} from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { registerDevice } from '../support/recipients.ts';
import { buildTbilisiTime, FRIDAY } from '../support/slots.ts';

test('tells the coach and the student that a request has expired', async ({
  server,
  scenario,
  clock,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario, {
    isAutoAccepting: false,
  });
  await bookLesson(student, coach.buildLesson());
  clock.advanceMinutes(24 * 60);
  await scenario.runJobs();
  expect(await listNotificationTypes(coach)).toEqual([
    'lessons.requestExpired',
    'lessons.requested',
  ]);
  expect(await listNotificationTypes(student)).toEqual(['lessons.notAccepted']);
});

test('announces only the first and the final state of a time that is booked and cancelled repeatedly', async ({
  server,
  scenario,
  clock,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  for (let index = 0; index < 5; index += 1)
    await cancelLesson(student, await bookLesson(student, coach.buildLesson()));
  await bookLesson(student, coach.buildLesson({ startTime: '12:00' }));
  clock.advanceMinutes(10);
  await scenario.runJobs();
  expect(await listNotificationTypes(coach)).toEqual([
    'lessons.cancelledByStudent',
    'lessons.booked',
    'lessons.booked',
  ]);
});

test('sends a coach 10 messages a day about one student, and keeps the rest in the inbox', async ({
  server,
  scenario,
  clock,
  pushNotifier,
}) => {
  const { coach, student, otherStudent } = await createLessonScenario(server, scenario);
  await registerDevice(coach);
  for (let index = 0; index < 8; index += 1) {
    const lesson = await bookLesson(student, coach.buildLesson());
    clock.advanceMinutes(10);
    await cancelLesson(student, lesson);
    clock.advanceMinutes(10);
  }
  await scenario.runJobs();
  expect(pushNotifier.messages).toHaveLength(10);
  expect(await coach.listNotifications()).toHaveLength(16);

  await bookLesson(otherStudent, coach.buildLesson({ startTime: '12:00' }));
  clock.advanceMinutes(24 * 60);
  await bookLesson(student, coach.buildLesson());
  await scenario.runJobs();
  expect(pushNotifier.messages).toHaveLength(12);
});

test.for([
  ['card', /80\s₾ goes back to your card\.$/],
  ['coach', /To be returned in person: 80\s₾$/],
])(
  'says how a waived fee returns by the route %s',
  async ([route, expectedBody], { server, scenario, clock }) => {
    const { coach, student } = await createLessonScenario(server, scenario);
    const body = coach.buildLesson();
    const lesson = await (route === 'card'
      ? bookPaidLesson(scenario, student, body)
      : coach.setCashPayment(await bookLesson(student, body)));
    clock.setTime(buildTbilisiTime(FRIDAY, '08:00'));
    await cancelLesson(student, lesson);
    const request = [
      'PUT /me/coach/orders/:orderId/fee-waiver',
      { params: { orderId: lesson.id } },
    ];

    expect(await coach.previewEffects(...request)).toEqual([
      { type: 'moneyReturned', params: { route, amountTetri: 8000 } },
    ]);
    await coach.callApi(...request);
    expect((await student.listNotifications())[0].body).toMatch(expectedBody);
  },
);

test('tells the student when an undone payment or a removed no-show makes the price due again', async ({
  server,
  scenario,
  clock,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  const lesson = await coach.setCashPayment(await bookLesson(student, coach.buildLesson()));
  await coach.setCashPayment(lesson, false);
  for (const [time, isNoShow] of [
    ['10:30', true],
    ['11:00', false],
  ]) {
    clock.setTime(buildTbilisiTime(FRIDAY, time));
    await coach.callApi(
      'PUT /me/coach/lessons/:lessonId/no-show',
      buildLessonInput(lesson, { isNoShow }),
    );
  }
  expect(await student.listNotifications()).toMatchObject([
    { type: 'lessons.noShowRemoved', body: expect.stringMatching(/Unpaid 130\s₾$/) },
    { type: 'lessons.markedNoShow' },
    { type: 'bookings.paymentCorrected' },
  ]);
});
