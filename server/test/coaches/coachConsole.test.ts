import { addDays } from '@padel/core/domain/dates.ts';
import { expect } from 'vitest';
import {
  bookLesson,
  bookPaidLesson,
  buildLessonInput,
  cancelLesson,
  createCoach,
  createLessonScenario,
  getLesson,
  listNotificationTypes,
  PDF_FILE,
} from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createImage } from '../support/images.ts';
import { buildTbilisiTime, FRIDAY, TODAY } from '../support/slots.ts';

const sendApplication = (user, sports, file = PDF_FILE) =>
  user.sendRequest('PUT /me/coach/application', { query: { sports }, file });
const sendReview = (admin, { id }, body) =>
  admin.sendRequest('PUT /admin/coaches/:coachId/certification', { params: { coachId: id }, body });
const getAccount = async (user) => (await user.callApi('GET /me/coach')).coach;

test('rejects, certifies and revokes an applicant, and logs each decision once', async ({
  scenario,
}) => {
  const [applicant, admin] = [await scenario.createPlayer(), await scenario.createAdmin()];
  const getPublicStatus = async () =>
    (await admin.sendRequest('GET /coaches/:coachId', { params: { coachId: applicant.id } }))
      .status;
  expect(await getAccount(applicant)).toBeNull();
  await sendApplication(applicant, 'padel');
  await sendApplication(applicant, 'padel');
  expect(await listNotificationTypes(admin)).toEqual(['account.coachApplied']);

  await sendReview(admin, applicant, { status: 'rejected', reviewNote: 'Unreadable' });
  expect((await getAccount(applicant)).application).toMatchObject({
    status: 'rejected',
    reviewNote: 'Unreadable',
  });
  await sendApplication(applicant, 'tennis,padel');
  expect(await getPublicStatus()).toBe(404);
  await sendReview(admin, applicant, { status: 'certified' });
  await sendReview(admin, applicant, { status: 'certified' });
  expect(await getPublicStatus()).toBe(200);
  expect((await sendReview(admin, applicant, { status: 'rejected' })).error.code).toBe(
    'coach_application_decided',
  );
  await sendReview(admin, applicant, { status: 'revoked' });
  expect(await getPublicStatus()).toBe(404);

  const logEntries = await scenario.db
    .selectFrom('adminActions')
    .select('action')
    .orderBy('id')
    .execute();
  expect(logEntries.map(({ action }) => action)).toEqual([
    'coachRejected',
    'coachCertified',
    'coachRevoked',
  ]);
});

test("changes a certified coach's sports only after a review", async ({ server, scenario }) => {
  const coach = await createCoach(server, scenario);
  await sendApplication(coach, 'tennis');
  expect(await getAccount(coach)).toMatchObject({ isCertified: true, sports: ['padel'] });
  await sendReview(await scenario.createAdmin(), coach, { status: 'certified' });
  expect(await getAccount(coach)).toMatchObject({ sports: ['tennis'], lessonTypes: [] });
});

test('refuses to certify an application that was replaced after the administrator saw it', async ({
  scenario,
}) => {
  const [applicant, admin] = [await scenario.createPlayer(), await scenario.createAdmin()];
  await sendApplication(applicant, 'padel');
  const expected = { applicationId: (await getAccount(applicant)).application.id };
  await sendApplication(applicant, 'tennis', await createImage());

  const { error } = await sendReview(admin, applicant, { status: 'certified', expected });
  expect(error.code).toBe('value_changed');
  expect((await getAccount(applicant)).isCertified).toBe(false);
  await sendReview(admin, applicant, { status: 'certified', expected: error.currentValues });
  expect(await getAccount(applicant)).toMatchObject({ isCertified: true, sports: ['tennis'] });
});

test('keeps the approved certificate when a later application is rejected, and revokes that one', async ({
  server,
  scenario,
}) => {
  const [coach, admin] = [await createCoach(server, scenario), await scenario.createAdmin()];
  const { application: approvedApplication } = await getAccount(coach);
  await sendApplication(coach, 'tennis', await createImage());
  await sendReview(admin, coach, { status: 'rejected' });

  expect((await admin.callApi('POST /admin/coach-searches')).items).toMatchObject([
    { isCertified: true, approvedApplication, application: { status: 'rejected' } },
  ]);
  expect(await listNotificationTypes(coach)).toEqual(['account.coachChangeRejected']);
  for (const [applicationId, contentType] of [
    [approvedApplication.id, 'application/pdf'],
    [undefined, 'image/webp'],
  ]) {
    const input = { params: { coachId: coach.id }, query: { applicationId } };
    const { headers } = await admin.sendRequest('GET /coaches/:coachId/certificate', input);
    expect(headers.get('content-type')).toBe(contentType);
  }

  await sendReview(admin, coach, { status: 'revoked' });
  expect(await getAccount(coach)).toMatchObject({
    application: { ...approvedApplication, status: 'revoked' },
    approvedApplication: null,
  });
});

test('stores a PDF or a photo as the certificate, and refuses other input', async ({
  scenario,
}) => {
  const applicant = await scenario.createPlayer();
  const fetchCertificate = () =>
    applicant.sendRequest('GET /coaches/:coachId/certificate', {
      params: { coachId: applicant.id },
    });
  expect((await sendApplication(applicant, 'padel', Buffer.from('<html>'))).error.code).toBe(
    'invalid_certificate',
  );
  expect((await sendApplication(applicant, 'golf')).error.issues[0].field).toMatch(/^sports/);

  await sendApplication(applicant, 'padel');
  const { body, headers } = await fetchCertificate();
  expect(body).toEqual(PDF_FILE);
  expect(headers.get('content-disposition')).toMatch(/^attachment/);
  await sendApplication(applicant, 'padel', await createImage());
  expect((await fetchCertificate()).headers.get('content-type')).toBe('image/webp');
});

test('sends a request at an external club to the administrators', async ({ server, scenario }) => {
  const club = await scenario.createClub({ kind: 'external' });
  const [coach, admin] = [await createCoach(server, scenario), await scenario.createAdmin()];
  const params = { clubId: club.id, coachId: coach.id };
  await coach.callApi('PUT /me/coach/clubs/:clubId', { params });
  expect(await listNotificationTypes(admin)).toEqual(['clubs.coachRequested']);
  expect((await admin.callApi('GET /admin/coach-requests')).items).toMatchObject([
    { clubId: club.id },
  ]);
  expect((await admin.callApi('GET /coaches/:coachId', { params })).clubs).toEqual([]);

  await admin.callApi('PUT /clubs/:clubId/coaches/:coachId', { params });
  const changes = [{ clubId: club.id, day: 0, intervals: [{ start: 540, end: 1080 }] }];
  await coach.callApi('PATCH /me/coach/hours', { body: { changes } });
  expect((await admin.callApi('GET /coaches/:coachId', { params })).clubs).toHaveLength(1);
  expect(await scenario.db.selectFrom('adminActions').select('action').execute()).toEqual([
    { action: 'coachAcceptedAtClub' },
  ]);
});

test('keeps a lesson when its type is repriced or removed, or the coach leaves another club', async ({
  server,
  scenario,
}) => {
  const clubs = [await scenario.createClub(), await scenario.createClub()];
  const [coach, student] = [
    await createCoach(server, scenario, { clubs }),
    await scenario.createPlayer(),
  ];
  const lesson = await bookLesson(student, coach.buildLesson());
  const { id: lessonTypeId } = await coach.callApi('PUT /me/coach/lesson-types', {
    body: { sport: 'padel', kind: 'private_lesson', durationMinutes: 60, priceTetri: 9000 },
  });
  expect(lessonTypeId).toBe(coach.lessonTypeId);
  await coach.callApi('DELETE /me/coach/lesson-types/:lessonTypeId', { params: { lessonTypeId } });
  await coach.callApi('DELETE /me/coach/clubs/:clubId', { params: { clubId: clubs[1].id } });
  expect(await getLesson(student, lesson)).toEqual({ ...lesson, lessonTypeId: null });
});

test('shows an entered lesson in the account that claims it, and only the typed name to the coach', async ({
  server,
  scenario,
}) => {
  const { coach } = await createLessonScenario(server, scenario);
  const student = await scenario.createPlayer({ phone: '+995555123456' });
  const body = coach.buildLesson({
    startTime: '20:00',
    customerName: 'Nino',
    customerPhone: '555 12 34 56',
    coachPriceTetri: 5000,
    note: 'Backhand',
  });
  const lesson = await coach.callApi('POST /me/coach/lessons', { body });

  expect(lesson).toMatchObject({
    status: 'confirmed',
    priceTetri: 12_000,
    student: { id: null, displayName: 'Nino', phone: student.phone },
  });
  expect((await coach.sendRequest('POST /me/coach/lessons', { body })).error.code).toBe(
    'coach_busy',
  );
  expect((await student.callApi('GET /lessons')).items).toEqual([]);
  const { items: linkRequests } = await student.callApi('GET /me/link-requests');
  await student.answerLinkRequest(linkRequests[0].customerId);
  expect(await getLesson(student, lesson)).not.toHaveProperty('note');
  expect((await cancelLesson(student, lesson)).status).toBe('cancelled');
  expect(JSON.stringify(await coach.listNotifications())).not.toContain(student.displayName);
});

test("sums the coach's share of finished lessons and kept payments per month", async ({
  server,
  scenario,
  clock,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  const bookCourtByCard = (options) =>
    bookPaidLesson(scenario, student, coach.buildLesson(options));
  await bookCourtByCard({ startTime: '09:00' });
  await cancelLesson(student, await bookCourtByCard({ startTime: '10:00' }));
  await cancelLesson(student, await bookCourtByCard({ date: TODAY, startTime: '12:00' }));
  const cashLesson = await bookLesson(student, coach.buildLesson({ startTime: '11:00' }));
  await coach.callApi(
    'PUT /me/coach/lessons/:lessonId/cash-payment',
    buildLessonInput(cashLesson, { isPaidInCash: true }),
  );
  await bookLesson(student, coach.buildLesson({ startTime: '12:00' }));
  await bookLesson(student, coach.buildLesson({ startTime: '13:00' }));

  clock.setTime(buildTbilisiTime(FRIDAY, '13:00'));
  expect((await coach.callApi('GET /me/coach/earnings')).items).toEqual([
    {
      month: '2027-03-01',
      lessonCount: 4,
      enrollmentCount: 0,
      totalTetri: 32_000,
      cardTetri: 16_000,
      cashTetri: 8000,
      unpaidTetri: 8000,
      cashCourtTetri: 5000,
      classCourtTetri: 0,
      classCourtDueTetri: 0,
    },
  ]);
});

test("pages through earnings by the club's month, and skips a month without lessons", async ({
  server,
  scenario,
  clock,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario, {
    dailyHours: [{ start: 1380, end: 1560 }],
  });
  for (const [date, startTime] of [
    ['2027-03-31', '23:00'],
    ['2027-04-01', '00:00'],
    ['2027-06-01', '00:00'],
  ]) {
    clock.setTime(buildTbilisiTime(addDays(date, -1), '10:00'));
    await bookLesson(student, coach.buildLesson({ date, startTime, expectedPriceTetri: 15_000 }));
  }

  clock.setTime(buildTbilisiTime('2027-06-01', '01:00'));
  const listEarnings = (cursor?) =>
    coach.callApi('GET /me/coach/earnings', { query: { limit: 2, cursor } });
  const { items, nextCursor } = await listEarnings();
  expect(items).toMatchObject([
    { month: '2027-06-01', lessonCount: 1 },
    { month: '2027-04-01', lessonCount: 1 },
  ]);
  expect(await listEarnings(nextCursor)).toMatchObject({
    items: [{ month: '2027-03-01', lessonCount: 1 }],
    nextCursor: null,
  });
});
