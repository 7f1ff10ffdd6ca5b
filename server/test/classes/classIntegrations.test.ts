// Where classes meet court blocks, moderation, privacy and the other features.
import { expect } from 'vitest';
import { createClassScenario, enrollByCard, getEnrollment } from '../support/classes.ts';
import { listNotificationTypes } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient } from '../support/frontDesk.ts';
import { listTablesContaining } from '../support/personalData.ts';
import { buildSlot, FRIDAY } from '../support/slots.ts';

const CANCELLING_WRITES = [
  ['POST /clubs/:clubId/reservations/:ownerId/revocation', 'club'],
  ['DELETE /clubs/:clubId/coaches/:coachId', 'coach_unavailable'],
  ['PUT /admin/coaches/:coachId/certification', 'coach_unavailable', { status: 'revoked' }],
  ['PUT /admin/users/:userId/suspension', 'coach_unavailable'],
  ['DELETE /admin/users/:userId', 'coach_unavailable'],
];

test.for(CANCELLING_WRITES)(
  '%s cancels a class, refunds each student once and tells them',
  async ([routeKey, cancellationReason, body], { server, scenario, payments }) => {
    const { club, coach, student, groupClass } = await createClassScenario(server, scenario);
    const enrollment = await enrollByCard(scenario, groupClass, student);
    const admin = await scenario.createAdmin();
    const params = { clubId: club.id, ownerId: groupClass.id, coachId: coach.id, userId: coach.id };
    await admin.callApi(routeKey, { params, body });
    await server.drainJobs();

    expect(await admin.getOrder(groupClass.id)).toMatchObject({
      cancellationReason,
      totalTetri: 0,
    });
    expect(await getEnrollment(student, enrollment)).toMatchObject({ cancellationReason });
    expect(payments.listRefunds()).toEqual([
      { paymentId: enrollment.payment.id, amountTetri: 4000 },
    ]);
    expect(await listNotificationTypes(student)).toEqual(['lessons.classCancelled']);
    expect(await scenario.db.selectFrom('reservations').select('kind').execute()).toEqual([]);
  },
);

test('moves a class off a blocked court, and cancels it when none is left', async ({
  server,
  scenario,
}) => {
  const { club, coach, student, groupClass } = await createClassScenario(server, scenario);
  const enrollment = await groupClass.enrollStudent(student);
  const desk = createDeskClient(club, await scenario.createManager(club));
  const [firstId, secondId] = club.courts.map(({ id }) => id);
  const moves = [{ orderId: groupClass.id, courtId: secondId }];

  await desk.createCourtBlock({ startTime: '11:00', courtIds: [firstId], moves });
  expect((await getEnrollment(student, enrollment)).court.name).toBe('Court 2');
  const { displacements } = await desk.createCourtBlock({
    startTime: '11:00',
    courtIds: [secondId],
  });
  expect(displacements).toMatchObject([{ outcome: 'cancelled', entry: { kind: 'class' } }]);
  for (const user of [coach, student])
    expect((await listNotificationTypes(user)).slice(0, 2)).toEqual([
      'lessons.classCancelled',
      'lessons.classCourtChanged',
    ]);
});

test('reserves a court for a class, at no charge, when its club becomes managed', async ({
  server,
  scenario,
}) => {
  const { club, groupClass } = await createClassScenario(server, scenario, {
    clubOptions: { kind: 'external' },
  });
  const manager = await scenario.createManager(club);
  const admin = await scenario.createAdmin();
  await admin.callApi('PATCH /admin/clubs/:clubId', {
    params: { clubId: club.id },
    body: { kind: 'managed' },
  });

  expect(await manager.getOrder(groupClass.id)).toMatchObject({
    courtNames: ['Court 1'],
    totalTetri: 0,
  });
  await expect(
    admin.bookCourt(buildSlot(club, { startTime: '11:00', expectedPriceTetri: 5000 })),
  ).rejects.toThrow('slot_taken');
});

test.for(['PUT /admin/users/:userId/suspension', 'DELETE /admin/users/:userId'])(
  "%s frees a student's unpaid spot",
  async (routeKey, { server, scenario, clock }) => {
    const { coach, student, groupClass } = await createClassScenario(server, scenario);
    await groupClass.enrollStudent(student);
    clock.advanceMinutes(10);
    await (await scenario.createAdmin()).callApi(routeKey, { params: { userId: student.id } });

    expect(await groupClass.getDetails()).toMatchObject({ status: 'confirmed', studentCount: 0 });
    expect((await listNotificationTypes(coach))[0]).toBe('lessons.classLeft');
  },
);

test("exports classes and spots, and erases a deleted coach's title", async ({
  server,
  scenario,
}) => {
  const { coach, student, groupClass } = await createClassScenario(server, scenario, {
    title: 'Levan’s clinic',
  });
  await groupClass.enrollStudent(student);

  expect((await student.callApi('GET /me/export')).enrollments).toMatchObject([
    { classId: groupClass.id, priceTetri: 4000 },
  ]);
  expect((await coach.callApi('GET /me/export')).taughtClasses).toMatchObject([
    { title: groupClass.title, spotPriceTetri: 4000 },
  ]);
  await coach.callApi('DELETE /me');
  expect(await listTablesContaining(scenario.db, [groupClass.title])).toEqual([]);
});

test("sends a club's announcement to the students, and shows its staff the class but no spot", async ({
  server,
  scenario,
}) => {
  const { club, student, groupClass } = await createClassScenario(server, scenario);
  const { id } = await groupClass.enrollStudent(student);
  const desk = createDeskClient(club, await scenario.createManager(club));
  const body = { text: 'Use the side gate', date: FRIDAY, startMinute: 600, endMinute: 720 };
  await desk.sendClubRequest('POST /clubs/:clubId/announcements', { body });

  expect(await student.listNotifications()).toMatchObject([
    { type: 'bookings.announcement', path: `/enrollments/${id}` },
  ]);
  expect((await desk.sendClubRequest('GET /clubs/:clubId/activity')).items).toMatchObject([
    { order: { kind: 'class', courtNames: ['Court 1'] } },
  ]);
});

test('makes confirmed students co-players', async ({ server, scenario }) => {
  const { student, otherStudent, groupClass } = await createClassScenario(server, scenario);
  for (const user of [student, otherStudent]) await groupClass.enrollStudent(user);
  await groupClass.enrollStudent(await scenario.createPlayer(), 'card');
  await groupClass.addStudent();

  expect((await student.callApi('GET /me/co-players')).items).toMatchObject([
    { id: otherStudent.id, sharedGameCount: 1 },
  ]);
});

test('warns the coach and a student, once each, of a booking during their class', async ({
  server,
  scenario,
}) => {
  const { club, coach, student, groupClass } = await createClassScenario(server, scenario);
  await groupClass.enrollStudent(student);
  const input = { body: buildSlot(club, { courtIndex: 1, startTime: '11:30' }) };

  expect(await coach.previewEffects('POST /bookings', input)).toMatchObject([
    { type: 'classOverlaps' },
  ]);
  expect(await student.previewEffects('POST /bookings', input)).toMatchObject([
    { type: 'enrollmentOverlaps' },
  ]);
});
