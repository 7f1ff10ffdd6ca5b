import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createManagedClub } from '../support/clubConsole.ts';
import {
  bookPaidLesson,
  createCoach,
  createLessonScenario,
  tryBookLesson,
} from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { bookCourtByCard } from '../support/frontDesk.ts';
import { createImage } from '../support/images.ts';
import { createMatch, createPlayedMatch, listNotificationTypes } from '../support/matches.ts';
import { buildUserInput, createFailingRefund, createComplaint } from '../support/moderation.ts';
import { buildSlot, START_TIME } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

const listItems = async (user, path, query?) =>
  (await user.callApi(`GET ${path}`, { query })).items;
const listActions = async (admin) =>
  (await listItems(admin, '/admin/actions')).map(({ action }) => action).toReversed();

async function searchItems(caller, path, body = {}) {
  return (await caller.callApi(`POST ${path}`, { body })).items;
}

test("keeps a blocked player out of the blocker's matches, tournaments and lessons", async ({
  server,
  scenario,
}) => {
  const { club, coach, student } = await createLessonScenario(server, scenario);
  const match = await createMatch(club, [coach]);
  const tournament = await createTournament(scenario, { organiser: coach, startTime: '20:00' });
  await coach.callApi('PUT /me/blocks/:userId', buildUserInput(student));
  await coach.callApi('PUT /me/blocks/:userId', buildUserInput(student));

  expect(await listItems(coach, '/me/blocks')).toEqual([
    { id: student.id, displayName: student.displayName, photoId: null },
  ]);
  expect(await listItems(student, '/me/blocks')).toEqual([]);
  expect((await match.takeSeat(student, 1)).error.code).toBe('blocked_by_organiser');
  expect(await tournament.getErrorCode('POST /entries', { user: student })).toBe(
    'blocked_by_organiser',
  );
  expect(await tryBookLesson(student, coach.buildLesson())).toBeDefined();

  await coach.callApi('DELETE /me/blocks/:userId', buildUserInput(student));
  expect((await match.takeSeat(student, 1)).status).toBe(200);
  expect(await tryBookLesson(student, coach.buildLesson())).toBeUndefined();
});

test('refuses a complaint or a player block for oneself, an unknown account or a deleted one', async ({
  scenario,
}) => {
  const [player, deletedPlayer] = await scenario.createPlayers(2);
  await deletedPlayer.callApi('DELETE /me');
  for (const [target, code] of [
    [player, 'validation_failed'],
    [{ id: randomUUID() }, 'not_found'],
    [deletedPlayer, 'not_found'],
  ]) {
    const playerBlockResponse = await player.sendRequest(
      'PUT /me/blocks/:userId',
      buildUserInput(target),
    );
    const complaintResponse = await createComplaint(player, target);
    expect([playerBlockResponse.error.code, complaintResponse.error.code]).toEqual([code, code]);
  }
});

test('sends a complaint to the administrators, and notifies only its sender of the closure', async ({
  scenario,
}) => {
  const admin = await scenario.createAdmin();
  const [complainant, player] = await scenario.createPlayers(2);
  const sendComplaint = () =>
    createComplaint(complainant, player, { comment: 'Shouted' }, { 'idempotency-key': 'first' });
  await sendComplaint();
  const params = { reportId: (await sendComplaint()).body.id };
  const complaint = {
    reporter: { id: complainant.id },
    reportedUser: { id: player.id },
    comment: 'Shouted',
    createdAt: START_TIME,
  };
  expect(await listItems(admin, '/admin/reports')).toMatchObject([complaint]);

  await admin.callApi('PUT /admin/reports/:reportId/closure', { params });
  await admin.callApi('PUT /admin/reports/:reportId/closure', { params });

  expect(await listItems(admin, '/admin/reports')).toEqual([]);
  expect(await listItems(admin, '/admin/reports', { isClosed: true })).toMatchObject([complaint]);
  expect(await listItems(admin, '/admin/actions')).toMatchObject([
    { action: 'reportClosed', admin: { id: admin.id }, targetName: player.displayName },
  ]);
  expect(await Promise.all([admin, complainant, player].map(listNotificationTypes))).toEqual([
    ['account.playerReported'],
    ['account.reportClosed'],
    [],
  ]);
});

test('limits a player to 10 open complaints', async ({ scenario }) => {
  const [complainant, player] = await scenario.createPlayers(2);
  const responses = await Promise.all(
    Array.from({ length: 11 }, () => createComplaint(complainant, player)),
  );
  expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual(['report_limit_reached']);
});

test('finds an account by id or by part of its name or number, with no wildcards', async ({
  scenario,
}) => {
  const admin = await scenario.createPlayer({ isAdmin: true, displayName: 'Otar', phone: null });
  const { id } = await scenario.createPlayer({ displayName: 'Nino K.', phone: '+995555123456' });
  for (const text of ['nino', '555 12', '0555123456', id])
    expect(await searchItems(admin, '/admin/user-searches', { text })).toMatchObject([{ id }]);
  expect(await searchItems(admin, '/admin/user-searches', { text: '%' })).toEqual([]);
});

test('removes a name, photo and bio once each, and tells their owner', async ({
  server,
  scenario,
}) => {
  const admin = await scenario.createAdmin();
  const { coach } = await createLessonScenario(server, scenario, { bios: { ru: 'Реклама' } });
  const { photoId } = await coach.callApi('PUT /me/photo', { file: await createImage() });
  const getDetails = () => admin.callApi('GET /admin/users/:userId', buildUserInput(coach));
  expect((await getDetails()).bios).toEqual(['Реклама']);

  for (const field of ['name', 'photo', 'bio', 'name', 'photo', 'bio'])
    await admin.callApi(
      'DELETE /admin/users/:userId/profile/:field',
      buildUserInput(coach, { field }),
    );
  await scenario.runJobs();

  expect(await getDetails()).toMatchObject({ displayName: null, photoId: null, bios: [] });
  const params = { photoId, size: 'small' };
  expect((await coach.sendRequest('GET /photos/:photoId/:size', { params })).status).toBe(404);
  const actions = ['nameRemoved', 'photoRemoved', 'bioRemoved'];
  expect(await listActions(admin)).toEqual(actions);
  expect(await listNotificationTypes(coach)).toEqual(actions.map((name) => `account.${name}`));
  expect(await searchItems(admin, '/admin/coach-searches')).toMatchObject([{ id: coach.id }]);
});

test('keeps a name or a bio that its owner changed after the administrator read it', async ({
  server,
  scenario,
}) => {
  const admin = await scenario.createAdmin();
  const { coach } = await createLessonScenario(server, scenario, { bios: { ru: 'Реклама' } });
  const removeField = (field, seenValue) =>
    admin.sendRequest('DELETE /admin/users/:userId/profile/:field', {
      ...buildUserInput(coach, { field }),
      body: { expected: { [field]: seenValue } },
    });
  await coach.callApi('PATCH /me', { body: { displayName: 'Keti' } });
  await coach.callApi('PATCH /me/coach', { body: { bios: { ru: 'Тренер' } } });

  for (const [field, seenValue, currentValue] of [
    ['name', coach.displayName, 'Keti'],
    ['bio', ['Реклама'], ['Тренер']],
  ]) {
    expect((await removeField(field, seenValue)).error).toMatchObject({
      code: 'value_changed',
      currentValues: { [field]: currentValue },
    });
    expect((await removeField(field, currentValue)).status).toBe(204);
    expect((await removeField(field, currentValue)).status).toBe(204);
  }
  expect(await listActions(admin)).toEqual(['nameRemoved', 'bioRemoved']);
});

test('suspends at once, ends what others depend on, and keeps paid bookings', async ({
  server,
  scenario,
  payments,
}) => {
  const admin = await scenario.createAdmin();
  const { club, coach, student } = await createLessonScenario(server, scenario);
  const lesson = await bookPaidLesson(scenario, student, coach.buildLesson());
  const booking = await bookCourtByCard(scenario, coach, buildSlot(club));
  const match = await createMatch(club, [coach, student]);

  await admin.callApi('PUT /admin/users/:userId/suspension', buildUserInput(coach));
  await admin.callApi('PUT /admin/users/:userId/suspension', buildUserInput(coach));
  await scenario.runJobs();

  expect((await coach.sendRequest('GET /me')).error.code).toBe('account_suspended');
  expect(payments.listRefunds()).toMatchObject([{ paymentId: lesson.payment.id }]);
  expect((await match.getDetails(student)).status).toBe('cancelled');
  expect(await listItems(student, '/coaches')).toEqual([]);
  expect(await searchItems(admin, '/admin/user-searches', { isSuspended: true })).toMatchObject([
    { id: coach.id },
  ]);

  await admin.callApi('DELETE /admin/users/:userId/suspension', buildUserInput(coach));
  expect((await coach.sendRequest('GET /me')).status).toBe(401);
  expect((await (await scenario.signIn(coach)).getBooking(booking.id)).status).toBe('confirmed');
  expect(await listItems(student, '/coaches')).toMatchObject([{ id: coach.id }]);
  expect(await listActions(admin)).toEqual(['userSuspended', 'suspensionLifted']);
});

test('neither suspends an administrator nor deletes the last one', async ({ scenario }) => {
  const admin = await scenario.createAdmin();
  const getErrorCode = async (routeKey) =>
    (await admin.sendRequest(routeKey, buildUserInput(admin))).error.code;
  expect(await getErrorCode('PUT /admin/users/:userId/suspension')).toBe(
    'administrator_not_suspendable',
  );
  expect(await getErrorCode('DELETE /admin/users/:userId')).toBe('last_administrator');
});

test('deletes a suspended account on request once, and lists who deleted each account', async ({
  server,
  scenario,
  clock,
}) => {
  const [admin, player] = await Promise.all([scenario.createAdmin(), scenario.createPlayer()]);
  const suspendedPlayer = await scenario.createPlayer({ suspendedAt: clock.getTime() });
  await player.callApi('DELETE /me');
  clock.advanceMinutes(1);
  await admin.callApi('DELETE /admin/users/:userId', buildUserInput(suspendedPlayer));
  await admin.callApi('DELETE /admin/users/:userId', buildUserInput(suspendedPlayer));
  await scenario.runJobs();

  expect(await listItems(admin, '/admin/deletions')).toMatchObject([
    { id: suspendedPlayer.id, admin: { id: admin.id } },
    { id: player.id, admin: null },
  ]);
  expect(await searchItems(admin, '/admin/user-searches')).toMatchObject([{ id: admin.id }]);
  expect(await listActions(admin)).toEqual(['userDeleted']);
  expect(server.dependencies.mailer.listMails()).toHaveLength(2);
});

test('counts only the work that an administrator can act on', async ({ server, scenario }) => {
  const admin = await scenario.createAdmin();
  const { club, players, match } = await createPlayedMatch(server, scenario);
  await match.submitResult(players[0]);
  await match.disputeResult(players[2]);
  await createManagedClub(scenario, { status: 'pending' });
  await createManagedClub(scenario, { status: 'pending', courtCount: 0 });
  await createCoach(server, scenario, { isCertified: false });
  const coach = await createCoach(server, scenario);
  for (const { id: clubId } of [club, await scenario.createClub({ kind: 'external' })])
    await coach.callApi('PUT /me/coach/clubs/:clubId', { params: { clubId } });
  await createFailingRefund(server, scenario, club, players[0]);
  await createComplaint(players[0], players[1]);
  const complaintId = (await createComplaint(players[0], players[2])).body.id;
  await admin.callApi('PUT /admin/reports/:reportId/closure', {
    params: { reportId: complaintId },
  });

  expect(await admin.callApi('GET /admin/pending-counts')).toEqual({
    clubs: 1,
    coaches: 2,
    disputes: 1,
    reports: 1,
    refunds: 1,
    status: 0,
  });
});
