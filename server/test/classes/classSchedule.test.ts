import { expect } from 'vitest';
import {
  cancelEnrollment,
  createClass,
  createClassScenario,
  getEnrollment,
  listClassIds,
  tryCreateClass,
} from '../support/classes.ts';
import {
  bookLesson,
  createCoach,
  createLessonScenario,
  listNotificationTypes,
  tryBookLesson,
} from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient } from '../support/frontDesk.ts';
import { trustPlayer } from '../support/limits.ts';
import { LATE_TIME } from '../support/orders.ts';
import { raceWithoutDeadlock } from '../support/races.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY } from '../support/slots.ts';

test("orders the court for the coach's own record, outside their unpaid limits", async ({
  server,
  scenario,
}) => {
  const { club, coach, student, groupClass } = await createClassScenario(server, scenario, {
    weekCount: 12,
    durationMinutes: 90,
  });
  const desk = createDeskClient(club, await scenario.createManager(club));
  await groupClass.enrollStudent(student);

  expect(groupClass.weeks).toHaveLength(12);
  expect((await desk.getDay(FRIDAY)).entries).toMatchObject([
    {
      kind: 'class',
      customerName: 'Levan A.',
      dueTetri: 7500,
      playerCount: 1,
      maxPlayers: 4,
      students: [{ id: student.id }],
    },
  ]);
  expect(
    await desk.recordPayment(groupClass.id, { amountTetri: 7500, method: 'cash' }),
  ).toMatchObject({ dueTetri: 0, courtNames: ['Court 1'] });
  expect(new Set((await desk.listOrders()).map(({ kind }) => kind))).toEqual(new Set(['class']));
  expect((await coach.callApi('GET /me/coach/orders')).items).toMatchObject([
    { kind: 'enrollment' },
  ]);
  expect(await coach.bookCourt(buildSlot(club))).toMatchObject({ status: 'confirmed' });
});

test("lists a series' conflicts first, and prices its courts with the coach's discount", async ({
  server,
  scenario,
}) => {
  const { club, coach, student } = await createLessonScenario(server, scenario);
  const desk = createDeskClient(club, await scenario.createManager(club));
  await desk.updateCustomer(await scenario.linkCustomer(club, coach), { discountPercent: 20 });
  await bookLesson(student, coach.buildLesson({ startTime: '11:30' }));
  await desk.createCourtBlock({ date: '2027-03-19', startTime: '11:00' });
  const query = {
    kind: 'class',
    clubId: club.id,
    sport: 'padel',
    date: FRIDAY,
    startMinute: 660,
    durationMinutes: 60,
    weekCount: 4,
  };
  const { occurrences } = await coach.callApi('GET /me/coach/schedule-quote', { query });
  expect(occurrences.map(({ conflict, priceTetri }) => conflict ?? priceTetri)).toEqual([
    'busy',
    4000,
    'taken',
    4000,
  ]);

  const skippedDates = [FRIDAY, '2027-03-19'];
  expect(await tryCreateClass(coach, club, { weekCount: 4 })).toMatchObject({
    code: 'series_conflict',
    conflictDates: skippedDates,
  });
  const options = { weekCount: 4, skippedDates };
  expect(
    await tryCreateClass(coach, club, { ...options, expectedCourtPriceTetri: 10_000 }),
  ).toMatchObject({ code: 'price_changed', priceTetri: 8000 });
  const { weeks } = await createClass(coach, club, { ...options, expectedCourtPriceTetri: 8000 });
  expect(weeks.map(({ startsAt }) => startsAt.slice(0, 10))).toEqual(['2027-03-12', '2027-03-26']);
});

test('refuses a class that the coach, the club or its own terms rule out', async ({
  server,
  scenario,
}) => {
  const { club, coach } = await createLessonScenario(server, scenario);
  const getCode = async (options) => (await tryCreateClass(coach, club, options)).code;

  expect(await getCode({ minStudents: 5 })).toBe('validation_failed');
  expect(await getCode({ minRatingMilli: 4000, maxRatingMilli: 3000 })).toBe('validation_failed');
  expect(await getCode({ sport: 'tennis' })).toBe('sport_not_taught');
  expect(await getCode({ clubId: (await scenario.createClub()).id })).toBe('not_found');
  expect(await getCode({ startTime: '06:00' })).toBe('slot_not_offered');
  expect(await getCode({ date: TODAY, startTime: '10:00' })).toBe('slot_started');
  expect(await getCode({ date: '2027-06-01' })).toBe('beyond_booking_horizon');
});

test('gives a coach either a class or a simultaneous lesson at another club', async ({
  server,
  scenario,
}) => {
  const clubs = [await scenario.createClub(), await scenario.createClub({ kind: 'external' })];
  const coach = await createCoach(server, scenario, { clubs });
  const student = await scenario.createPlayer();

  const lock = await scenario.acquireRowLock('coaches', coach.id, 'user_id');
  const [groupClass, lessonCode] = await raceWithoutDeadlock(server, lock, [
    () => createClass(coach, clubs[1], { startTime: '10:30' }),
    () => tryBookLesson(student, coach.buildLesson()),
  ]);
  expect([groupClass.court, lessonCode]).toEqual([null, 'slot_taken']);

  const lesson = await bookLesson(student, coach.buildLesson({ startTime: '12:00' }));
  const overlap = scenario.db
    .updateTable('coachReservations')
    .set({ startsAt: buildTbilisiTime(FRIDAY, '11:00') })
    .where('orderId', '=', lesson.id);
  await expect(overlap.execute()).rejects.toThrow('coach_reservations_no_overlap');
  await groupClass.cancelClass();
  expect(await tryBookLesson(student, coach.buildLesson())).toBeUndefined();
});

test("limits a coach's classes to 150 hours, unless trusted", async ({ server, scenario }) => {
  const { club, coach } = await createLessonScenario(server, scenario);
  const buildSeries = (hour) => ({ startTime: `${hour}:00`, durationMinutes: 120, weekCount: 12 });
  for (const hour of [10, 12, 14, 16, 18, 20]) await createClass(coach, club, buildSeries(hour));

  expect((await tryCreateClass(coach, club, { ...buildSeries(22), weekCount: 4 })).code).toBe(
    'class_limit_reached',
  );
  await trustPlayer(scenario, club, coach);
  expect(await tryCreateClass(coach, club, buildSeries(22))).toBeUndefined();
});

test('lists coming classes by period, club, coach and sport, with the own spot', async ({
  server,
  scenario,
  clock,
}) => {
  const { club, coach, student, groupClass } = await createClassScenario(server, scenario, {
    weekCount: 2,
  });
  const other = await createClassScenario(server, scenario, { startTime: '12:00' });
  const [firstId, secondId] = groupClass.weeks.map(({ id }) => id);
  const { id } = await groupClass.enrollStudent(student);

  expect(await listClassIds(scenario.anonymous, { cityId: club.cityId })).toEqual([
    firstId,
    other.groupClass.id,
    secondId,
  ]);
  expect(await listClassIds(student, { period: 'later' })).toEqual([secondId]);
  expect(await listClassIds(student, { coachId: coach.id })).toEqual([firstId, secondId]);
  expect(await listClassIds(student, { sport: 'tennis' })).toEqual([]);
  const { items } = await student.callApi('GET /classes', {
    query: { clubId: club.id, period: 'week' },
  });
  expect(items).toMatchObject([{ studentCount: 1, ownEnrollmentId: id }]);

  await groupClass.updateClass({ ignoresMinimum: true });
  clock.setTime(groupClass.startsAt);
  expect(await listClassIds(student)).toEqual([secondId]);
});

test("tells the club's staff of the courts that a coach's class reserves", async ({
  server,
  scenario,
}) => {
  const { club, coach } = await createLessonScenario(server, scenario);
  const manager = await scenario.createManager(club);
  await createClass(coach, club, { weekCount: 12 });

  expect(await manager.listNotifications()).toMatchObject([
    {
      type: 'clubs.courtReservedByCoach',
      body: expect.stringContaining('Weeks: 12. Coach: Levan A.'),
      path: `/clubs/${club.id}/console?section=calendar&date=${FRIDAY}`,
    },
  ]);
});

test('shrinks a class only to its students, keeps their price, and refuses an outdated edit', async ({
  server,
  scenario,
}) => {
  const { student, otherStudent, groupClass } = await createClassScenario(server, scenario);
  const first = await groupClass.enrollStudent(student);
  await groupClass.addStudent();
  const third = await groupClass.enrollStudent(otherStudent);
  expect((await groupClass.updateClass({ maxStudents: 2 })).error.code).toBe(
    'class_has_more_students',
  );

  await cancelEnrollment(student, first);
  const { body } = await groupClass.updateClass({ maxStudents: 2, priceTetri: 6000 });
  expect(body).toMatchObject({ studentCount: 2, maxStudents: 2, priceTetri: 6000 });
  expect((await getEnrollment(otherStudent, third)).priceTetri).toBe(4000);
  expect(await groupClass.tryEnrollStudent(student)).toBe('price_changed');
  expect(
    (await groupClass.updateClass({ priceTetri: 1, expected: { priceTetri: 4000 } })).error.code,
  ).toBe('value_changed');
});

test('reminds the coach and the students once', async ({ server, scenario, clock }) => {
  const { coach, student, groupClass } = await createClassScenario(server, scenario, {
    minStudents: 1,
  });
  await groupClass.enrollStudent(student);
  clock.setTime(LATE_TIME);
  await scenario.runJobs();
  await scenario.runJobs();

  expect(await listNotificationTypes(student)).toEqual(['reminders.class']);
  expect(await listNotificationTypes(coach)).toEqual(['reminders.class', 'lessons.classJoined']);
});
