import { expect } from 'vitest';
import {
  bookLesson,
  buildLessonInput,
  createLessonScenario,
  listNotificationTypes,
  tryBookLesson,
} from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';

const LESSON_TYPE = {
  sport: 'padel',
  kind: 'private_lesson',
  durationMinutes: 60,
  priceTetri: 8000,
};

const saveLessonType = (coach, change) =>
  coach.callApi('PUT /me/coach/lesson-types', { body: { ...LESSON_TYPE, ...change } });

const enterSeries = async (coach, options) =>
  (
    await coach.sendRequest('POST /me/coach/lessons', {
      body: coach.buildLesson({ customerName: 'Nino', ...options }),
    })
  ).body;

test('charges the booker one total for up to 3 extra students, where the lesson type has their price', async ({
  server,
  scenario,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  const body = coach.buildLesson({ extraStudentCount: 3, expectedPriceTetri: 19_000 });
  expect(await tryBookLesson(student, body)).toBe('validation_failed');

  await saveLessonType(coach, { extraStudentPriceTetri: 2000 });
  expect((await saveLessonType(coach, {})).extraStudentPriceTetri).toBe(2000);
  expect(await tryBookLesson(student, { ...body, extraStudentCount: 4 })).toBe('validation_failed');
  expect(await tryBookLesson(student, { ...body, extraStudentCount: 2 })).toBe('price_changed');
  expect(await bookLesson(student, body)).toMatchObject({
    extraStudentCount: 3,
    coachPriceTetri: 14_000,
    dueTetri: 19_000,
  });
});

test('enters a weekly series past the horizon without its conflicts, and cancels the following weeks', async ({
  server,
  scenario,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  await bookLesson(student, coach.buildLesson({ date: '2027-03-12' }));
  const series = { customerPhone: student.phone, weekCount: 5 };
  const listDates = async () =>
    (await student.callApi('GET /lessons')).items.map(({ startsAt }) => startsAt.slice(5, 10));
  const { code, conflictDates } = await enterSeries(coach, series);
  expect([code, conflictDates]).toEqual(['series_conflict', ['2027-03-12']]);

  await enterSeries(coach, { ...series, skippedDates: conflictDates });
  const [{ customerId }] = (await student.callApi('GET /me/link-requests')).items;
  await student.answerLinkRequest(customerId);
  expect(await listDates()).toEqual(['03-05', '03-12', '03-19', '03-26', '04-02']);
  const { items } = await student.callApi('GET /lessons');
  const cancelWeeks = (lesson, scope) =>
    coach.callApi(
      'POST /me/coach/lessons/:lessonId/cancellation',
      buildLessonInput(lesson, { scope }),
    );
  await cancelWeeks(items[3], 'following');
  await cancelWeeks(items[0], 'single');

  expect(await listDates()).toEqual(['03-12', '03-19']);
  await enterSeries(coach, { ...series, startTime: '15:00' });
  expect(await listNotificationTypes(student)).toEqual([
    'lessons.seriesConfirmed',
    'lessons.cancelled',
    'lessons.seriesCancelled',
    'bookings.linkRequested',
  ]);
});

test("counts every week of a series in the coach's limit", async ({ server, scenario }) => {
  const { coach } = await createLessonScenario(server, scenario);
  await enterSeries(coach, { weekCount: 9 });
  expect((await enterSeries(coach, { weekCount: 52, startTime: '12:00' })).code).toBe(
    'entered_lesson_limit_reached',
  );
});
