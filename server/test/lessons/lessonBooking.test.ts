import { expect } from 'vitest';
import {
  bookLesson,
  buildLessonInput,
  createCoach,
  createLessonScenario,
  listNotificationTypes,
  tryBookLesson,
} from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient } from '../support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY, TOMORROW } from '../support/slots.ts';

const listTimes = (slots) => slots.map(({ startsAt }) => startsAt.slice(11, 16));

test('lists only bookable coaches of the sport, with their clubs and lowest price', async ({
  server,
  scenario,
}) => {
  const { club, coach, student } = await createLessonScenario(server, scenario);
  const clubs = [club];
  await createCoach(server, scenario, { clubs, isCertified: false });
  await createCoach(server, scenario, { clubs, sports: ['tennis'] });
  await createCoach(server, scenario, { clubs: [await scenario.createClub({ status: 'hidden' })] });
  await createCoach(server, scenario, {
    clubs,
    user: await scenario.createPlayer({ suspendedAt: new Date(0) }),
  });

  const { items } = await student.callApi('GET /coaches', {
    query: { cityId: club.cityId, sport: 'padel' },
  });
  expect(items).toEqual([
    {
      id: coach.id,
      displayName: 'Levan A.',
      photoId: null,
      clubIds: [club.id],
      minPriceTetri: 6000,
      languages: ['en'],
      bioExcerpt: '',
    },
  ]);
});

test('names the next free date when a date has no free hours', async ({ server, scenario }) => {
  const { coach, student } = await createLessonScenario(server, scenario, {
    dailyHours: [{ start: 540, end: 600 }],
  });
  await bookLesson(student, coach.buildLesson({ date: TOMORROW, startTime: '09:00' }));
  const getDay = (date) =>
    student.callApi('GET /coaches/:coachId/availability', {
      params: { coachId: coach.id },
      query: { date, lessonTypeId: coach.lessonTypeId },
    });

  expect(await getDay(TODAY)).toMatchObject({ slots: [], nextFreeDate: '2027-03-03' });
  expect(await getDay(FRIDAY)).toMatchObject({ slots: [{}], nextFreeDate: null });
  expect(await getDay('2027-06-01')).toMatchObject({ slots: [], nextFreeDate: null });
});

test('offers the hours with a free coach and court, at the sum of their prices', async ({
  server,
  scenario,
}) => {
  const clubOptions = { courts: [{ sport: 'padel' }, { sport: 'tennis' }] };
  const { club, coach, student } = await createLessonScenario(server, scenario, { clubOptions });
  await student.bookCourt(
    buildSlot(club, { date: TODAY, startTime: '12:00', durationMinutes: 120 }),
  );
  await bookLesson(student, coach.buildLesson({ date: TODAY, startTime: '15:00' }));

  const slots = await coach.listSlots(TODAY);
  expect(listTimes(slots)).toEqual(['10:30', '11:00', '14:00', '16:00', '16:30', '17:00']);
  expect(slots.slice(-3).map(({ priceTetri }) => priceTetri)).toEqual([13_000, 14_000, 15_000]);
  expect(await coach.listSlots('2027-03-16')).toEqual([]);
});

test('applies weekly hours past midnight and date overrides', async ({ server, scenario }) => {
  const { club, coach, student } = await createLessonScenario(server, scenario);
  const overrides = [
    { date: TOMORROW, intervals: [{ start: 600, end: 660 }] },
    { date: '2027-03-12', intervals: [] },
  ];
  const weeklyHours = [[], [], [], [], [{ start: 1410, end: 1530 }], [], []];
  await coach.callApi('PUT /me/coach/clubs/:clubId/hours', {
    params: { clubId: club.id },
    body: { weeklyHours, overrides },
  });

  expect((await coach.callApi('GET /me/coach')).coach.clubs).toMatchObject([
    { weeklyHours, overrides },
  ]);
  expect(listTimes(await coach.listSlots(TOMORROW))).toEqual(['10:00']);
  expect(await coach.listSlots('2027-03-12')).toEqual([]);
  const slots = await coach.listSlots(FRIDAY);
  expect(listTimes(slots)).toEqual(['23:30', '00:00', '00:30']);
  const body = coach.buildLesson({ startsAt: slots[2].startsAt, expectedPriceTetri: 15_000 });
  expect((await bookLesson(student, body)).status).toBe('confirmed');
});

test('reserves a court, stores both shares, and shows the lesson to the club', async ({
  server,
  scenario,
}) => {
  const { club, coach, student, otherStudent } = await createLessonScenario(server, scenario);
  const input = { body: coach.buildLesson(), headers: { 'idempotency-key': 'key' } };
  const lesson = await student.callApi('POST /lessons', input);

  expect(lesson).toMatchObject({
    status: 'confirmed',
    court: { name: 'Court 1' },
    coachPriceTetri: 8000,
    courtPriceTetri: 5000,
    dueTetri: 13_000,
  });
  expect(await student.callApi('POST /lessons', input)).toEqual(lesson);
  expect((await student.callApi('GET /lessons')).items).toEqual([lesson]);
  expect(await listNotificationTypes(coach)).toEqual(['lessons.booked']);
  const { error } = await otherStudent.sendRequest('POST /bookings', {
    body: buildSlot(club, { startTime: '10:00' }),
  });
  expect(error.code).toBe('slot_taken');
  const desk = createDeskClient(club, await scenario.createManager(club));
  expect((await desk.getDay(FRIDAY)).entries).toMatchObject([
    { title: 'Levan A.', customerPhone: student.phone, courtPriceTetri: 5000 },
  ]);
  const calendarFile = await student.callApi(
    'GET /lessons/:lessonId/calendar-event',
    buildLessonInput(lesson),
  );
  expect(calendarFile.toString()).toContain('DTSTART:20270305T060000Z');
});

test.for([
  ['lesson_not_offered', { startTime: '17:30' }],
  ['slot_not_offered', { startTime: '10:15' }],
  ['slot_started', { date: TODAY }],
  ['beyond_booking_horizon', { date: '2027-03-16' }],
  ['price_changed', { expectedPriceTetri: 8000, paymentMethod: 'card' }],
  ['price_changed', { expectedPriceTetri: 0, paymentMethod: 'card' }],
  ['not_found', { clubId: '00000000-0000-4000-8000-000000000000' }],
])(
  'returns %s for %j and stores no payment',
  async ([expectedCode, overrides], { server, scenario }) => {
    const { coach, student } = await createLessonScenario(server, scenario);
    expect(await tryBookLesson(student, coach.buildLesson(overrides))).toBe(expectedCode);
    expect(await scenario.db.selectFrom('payments').select('id').execute()).toEqual([]);
  },
);

test('refuses the coach, a blocked player and a banned player', async ({ server, scenario }) => {
  const { club, coach, student, otherStudent } = await createLessonScenario(server, scenario);
  const createdAt = new Date(0);
  await scenario.db
    .insertInto('userBlocks')
    .values({ blockerId: coach.id, blockedId: student.id, createdAt })
    .execute();
  await scenario.banPlayer(club, otherStudent);
  const errorCodes = await Promise.all(
    [coach, student, otherStudent].map((user) => tryBookLesson(user, coach.buildLesson())),
  );
  expect(errorCodes).toEqual(['own_lesson', 'blocked_by_coach', 'banned_from_club']);
});

test.for([
  ['managed', 13_000],
  ['external', 8000],
])(
  'applies the unpaid limit of a %s club until a lesson is marked paid',
  async ([kind, expectedPriceTetri], { server, scenario }) => {
    const { coach, student } = await createLessonScenario(server, scenario, {
      clubOptions: { kind },
    });
    expect((await coach.listSlots())[0].priceTetri).toBe(expectedPriceTetri);
    const bodies = ['09:00', '10:00', '11:00', '12:00'].map((startTime) =>
      coach.buildLesson({ startTime, expectedPriceTetri }),
    );
    const [lesson] = await Promise.all(bodies.slice(0, 3).map((body) => bookLesson(student, body)));
    expect(lesson.court === null).toBe(kind === 'external');
    expect(await tryBookLesson(student, bodies[3])).toBe('unpaid_limit_reached');

    await coach.callApi(
      'PUT /me/coach/lessons/:lessonId/cash-payment',
      buildLessonInput(lesson, { isPaidInCash: true }),
    );
    expect(await tryBookLesson(student, bodies[3])).toBeUndefined();
  },
);

test("exempts an external club's manager from its unpaid limit", async ({ server, scenario }) => {
  const { club, coach } = await createLessonScenario(server, scenario, {
    clubOptions: { kind: 'external', maxUnpaidBookings: 1 },
  });
  const manager = await scenario.createManager(club);
  for (const startTime of ['09:00', '10:00']) {
    const body = coach.buildLesson({ startTime, expectedPriceTetri: 8000 });
    expect(await tryBookLesson(manager, body)).toBeUndefined();
  }
});

test('refuses an overlapping request at another club while the first is only requested', async ({
  server,
  scenario,
}) => {
  const clubs = [await scenario.createClub(), await scenario.createClub()];
  const coach = await createCoach(server, scenario, { clubs, isAutoAccepting: false });
  const students = await scenario.createPlayers(2);

  const lock = await scenario.acquireRowLock('coaches', coach.id, 'user_id');
  const requests = ['10:00', '10:30'].map((startTime, index) =>
    tryBookLesson(students[index], coach.buildLesson({ startTime, clubId: clubs[index].id })),
  );
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();

  expect((await Promise.all(requests)).sort()).toEqual(['slot_taken', undefined]);
  expect(await scenario.db.selectFrom('orders').select('status').execute()).toEqual([
    { status: 'requested' },
  ]);
});

test.for(['lesson', 'booking'])(
  'gives the last free court to the %s that locks it first',
  async (firstKind, { server, scenario }) => {
    const { club, coach, student, otherStudent } = await createLessonScenario(server, scenario, {
      clubOptions: { courtCount: 1 },
    });
    const senders = [
      () => student.sendRequest('POST /lessons', { body: coach.buildLesson() }),
      () =>
        otherStudent.sendRequest('POST /bookings', {
          body: buildSlot(club, { startTime: '10:30' }),
        }),
    ];
    const lock = await scenario.acquireRowLock('courts', club.courts[0].id);
    const requests = [];
    for (const sendRequest of firstKind === 'lesson' ? senders : senders.toReversed()) {
      requests.push(sendRequest());
      await lock.waitForBlockedTransactions(requests.length);
    }
    await lock.releaseLock();

    expect((await Promise.all(requests)).map(({ error }) => error?.code)).toEqual([
      undefined,
      'slot_taken',
    ]);
    expect(await scenario.db.selectFrom('reservations').select('kind').execute()).toEqual([
      { kind: firstKind },
    ]);
  },
);

test('reminds the student and the coach once, 2 hours before the start', async ({
  server,
  scenario,
  clock,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  await bookLesson(student, coach.buildLesson());
  for (const [time, expectedTypes] of [
    ['07:59', []],
    ['08:00', ['reminders.lesson']],
    ['08:01', ['reminders.lesson']],
  ]) {
    clock.setTime(buildTbilisiTime(FRIDAY, time));
    await scenario.runJobs();
    expect(await listNotificationTypes(student)).toEqual(expectedTypes);
  }
  expect(await listNotificationTypes(coach)).toEqual(['reminders.lesson', 'lessons.booked']);
});
