import { expect, onTestFinished, vi } from 'vitest';
import {
  bookPaidLesson,
  buildLessonInput,
  cancelLesson,
  createLessonScenario,
  getLesson,
  listNotificationTypes,
  tryBookLesson,
} from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { buildTbilisiTime, FRIDAY, TODAY, TOMORROW } from '../support/slots.ts';

test.for([
  ['America/Los_Angeles', `${TODAY}T23:59:59+04:00`, 'refunded'],
  ['America/Los_Angeles', `${TOMORROW}T00:00:00+04:00`, 'paid'],
  ['Pacific/Auckland', `${TODAY}T23:59:59.999+04:00`, 'refunded'],
  ['Pacific/Auckland', `${TOMORROW}T00:00:00+04:00`, 'paid'],
])(
  'on a server in %s, a cancellation at %s leaves the payment %s',
  async ([hostTimeZone, now, expectedStatus], { server, scenario, clock }) => {
    vi.stubEnv('TZ', hostTimeZone);
    onTestFinished(() => vi.unstubAllEnvs());
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(hostTimeZone);
    const { coach, student } = await createLessonScenario(server, scenario);
    const lesson = await bookPaidLesson(scenario, student, coach.buildLesson({ date: TOMORROW }));
    expect(lesson.freeCancellationUntil).toBe(`${TODAY}T23:59:59+04:00`);

    clock.setTime(now);
    await cancelLesson(student, lesson);
    await cancelLesson(student, lesson);
    await scenario.runJobs();
    expect(await getLesson(student, lesson)).toMatchObject({
      status: 'cancelled',
      payment: { status: expectedStatus },
    });
    expect(await listNotificationTypes(coach)).toEqual([
      'lessons.cancelledByStudent',
      'lessons.booked',
    ]);
  },
);

test('gives no 10-minute grace period, and no cancellation after the start', async ({
  server,
  scenario,
  clock,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  const lesson = await bookPaidLesson(
    scenario,
    student,
    coach.buildLesson({ date: TODAY, startTime: '12:00' }),
  );
  const sendCancellation = (body) =>
    student.sendRequest('POST /lessons/:lessonId/cancellation', buildLessonInput(lesson, body));

  expect((await sendCancellation({ isRefundExpected: true })).error.code).toBe(
    'free_cancellation_ended',
  );
  clock.advanceMinutes(120);
  expect((await sendCancellation({})).error.code).toBe('lesson_started');
});

test('refunds a same-day request that the coach has not accepted', async ({ server, scenario }) => {
  const { coach, student } = await createLessonScenario(server, scenario, {
    isAutoAccepting: false,
  });
  const lesson = await bookPaidLesson(
    scenario,
    student,
    coach.buildLesson({ date: TODAY, startTime: '12:00' }),
  );
  expect(lesson).toMatchObject({ status: 'requested', expiresAt: lesson.startsAt });
  await cancelLesson(student, lesson);
  await scenario.runJobs();
  expect((await getLesson(student, lesson)).payment.status).toBe('refunded');
});

test('keeps an accepted request and its court beyond 24 hours', async ({
  server,
  scenario,
  clock,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario, {
    isAutoAccepting: false,
  });
  const lesson = await bookPaidLesson(scenario, student, coach.buildLesson());
  await coach.callApi('POST /me/coach/lessons/:lessonId/acceptance', buildLessonInput(lesson));
  await coach.callApi('POST /me/coach/lessons/:lessonId/acceptance', buildLessonInput(lesson));
  clock.advanceMinutes(25 * 60);
  await scenario.runJobs();

  expect((await getLesson(student, lesson)).status).toBe('confirmed');
  expect(await scenario.db.selectFrom('reservations').select('holdExpiresAt').execute()).toEqual([
    { holdExpiresAt: null },
  ]);
  expect(await listNotificationTypes(student)).toEqual(['lessons.confirmed']);
});

test('closes a request after 24 hours without waiting for a job', async ({
  server,
  scenario,
  clock,
  payments,
}) => {
  const { coach, student, otherStudent } = await createLessonScenario(server, scenario, {
    isAutoAccepting: false,
  });
  const lesson = await bookPaidLesson(scenario, student, coach.buildLesson());
  clock.advanceMinutes(24 * 60);

  const { error } = await coach.sendRequest(
    'POST /me/coach/lessons/:lessonId/acceptance',
    buildLessonInput(lesson),
  );
  expect(error.code).toBe('lesson_request_closed');
  expect(await tryBookLesson(otherStudent, coach.buildLesson())).toBeUndefined();
  await server.drainJobs();
  expect(payments.listRefunds()).toHaveLength(1);
});

const cancelLessonAsCoach = ({ coach, lesson }) =>
  coach.callApi('POST /me/coach/lessons/:lessonId/cancellation', buildLessonInput(lesson));

test.for([
  {
    cause: 'the coach declines',
    reason: 'declined',
    isAutoAccepting: false,
    applyCause: cancelLessonAsCoach,
  },
  {
    cause: 'the request expires',
    reason: 'request_expired',
    isAutoAccepting: false,
    applyCause: ({ clock }) => clock.advanceMinutes(60),
  },
  { cause: 'the coach cancels', reason: 'coach', applyCause: cancelLessonAsCoach },
  {
    cause: 'the club closes the court',
    reason: 'club',
    applyCause: ({ admin, club, lesson: { court, startsAt, endsAt } }) =>
      admin.callApi('POST /clubs/:clubId/court-blocks', {
        params: { clubId: club.id },
        body: { courtIds: [court.id], startsAt, endsAt, reason: 'Rain' },
      }),
  },
  {
    cause: 'the club removes the coach',
    reason: 'coach_unavailable',
    applyCause: ({ admin, club, coach }) =>
      admin.callApi('DELETE /clubs/:clubId/coaches/:coachId', {
        params: { clubId: club.id, coachId: coach.id },
      }),
  },
  {
    cause: 'the certificate is revoked',
    reason: 'coach_unavailable',
    applyCause: ({ admin, coach }) =>
      admin.callApi('PUT /admin/coaches/:coachId/certification', {
        params: { coachId: coach.id },
        body: { status: 'revoked' },
      }),
  },
])(
  'refunds after the deadline and frees the court when $cause',
  async ({ reason, isAutoAccepting, applyCause }, { server, scenario, clock, payments }) => {
    clock.setTime(buildTbilisiTime(FRIDAY, '09:00'));
    const { club, coach, student } = await createLessonScenario(server, scenario, {
      isAutoAccepting,
    });
    const lesson = await bookPaidLesson(scenario, student, coach.buildLesson());
    await applyCause({ clock, club, coach, lesson, admin: await scenario.createAdmin() });
    await scenario.runJobs();

    expect((await getLesson(student, lesson)).cancellationReason).toBe(reason);
    expect(payments.listRefunds()).toEqual([{ paymentId: lesson.payment.id, amountTetri: 13_000 }]);
    expect(await listNotificationTypes(student)).toEqual([expect.stringMatching(/WithRefund$/)]);
    expect(
      await scenario.db
        .selectFrom('reservations')
        .select('kind')
        .where('ownerId', '=', lesson.id)
        .execute(),
    ).toEqual([]);
  },
);
