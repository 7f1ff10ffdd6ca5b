import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect } from 'vitest';
import { createManagedClub } from '../support/clubConsole.ts';
import { test } from '../support/fixtures.ts';
import { createImage } from '../support/images.ts';
import { subscribeToChannel } from '../support/liveClient.ts';
import { buildSlot } from '../support/slots.ts';

const SETTINGS_ROUTE = 'PATCH /clubs/:clubId/settings';
const NEW_COURT = { name: 'Centre', sport: 'padel', isIndoor: true };

const fetchPhoto = (scenario, photoId) =>
  scenario.anonymous.sendRequest('GET /photos/:photoId/:size', {
    params: { photoId, size: 'small' },
  });

test('changes the profile, hides the phone from players and publishes the change', async ({
  scenario,
  server,
}) => {
  const { club, client } = await createManagedClub(scenario);
  const { messageTypes } = await subscribeToChannel(server.origin, `club:${club.id}`);
  const pin = { latitude: 41.75, longitude: 44.75 };
  const profile = { name: 'ვაკე <b>', websiteUrl: 'https://club.example/book?court=1' };
  await client.callApi(SETTINGS_ROUTE, {
    body: { ...profile, pin, phone: '032 212 34 56', isPhoneHidden: true, status: 'hidden' },
  });

  expect(await client.callApi('GET /clubs/:clubId')).toMatchObject({
    ...profile,
    ...pin,
    phone: null,
  });
  expect(await client.getSettings()).toMatchObject({ phone: '+995322123456', status: 'active' });
  await expect.poll(() => messageTypes).toEqual(['subscribed', 'changed']);
});

test.for([
  ['websiteUrl', 'http://club.example'],
  ['websiteUrl', 'javascript:alert(1)'],
  ['websiteUrl', 'https://bank.example@club.example'],
  ['websiteUrl', 'https://club.example/\0'],
  ['timeZone', 'Asia/Atlantis'],
  ['timeZone', '+04:00'],
  ['timeZone', ''],
  ['phone', '123'],
  ['cityId', '00000000-0000-4000-8000-000000000000'],
  ['pin', { latitude: 91, longitude: 44 }],
  ['bookingHorizonDays', 1e9],
  ['maxUnpaidBookings', 0],
])('rejects %s = %j and names the field', async ([field, value], { scenario }) => {
  const { client } = await createManagedClub(scenario);
  const { status, error } = await client.sendRequest(SETTINGS_ROUTE, { body: { [field]: value } });
  expect(status).toBeOneOf([400, 404]);
  expect(error.field ?? error.issues[0].field).toContain(field);
});

test('changes the time zone only until the first booking', async ({ scenario }) => {
  const { club, client, manager } = await createManagedClub(scenario);
  const setTimeZone = (timeZone) => client.sendRequest(SETTINGS_ROUTE, { body: { timeZone } });
  await setTimeZone('Europe/Istanbul');
  const booking = await manager.bookCourt(buildSlot(club));
  expect(booking.startsAt).toBe('2027-03-05T17:00:00+03:00');

  expect((await setTimeZone('Europe/Istanbul')).status).toBe(204);
  expect((await setTimeZone('Asia/Tbilisi')).error.code).toBe('time_zone_locked');
  expect(await manager.getBooking(booking.id)).toEqual(booking);
});

test('applies a new booking policy, and keeps the terms of an existing booking', async ({
  scenario,
}) => {
  const { club, client } = await createManagedClub(scenario);
  const player = await scenario.createPlayer();
  const booking = await player.bookCourt(buildSlot(club));
  await client.callApi(SETTINGS_ROUTE, {
    body: {
      bookingHorizonDays: 7,
      freeCancellationHours: 48,
      maxUnpaidBookings: 1,
    },
  });

  expect(await player.getBooking(booking.id)).toMatchObject({
    startsAt: '2027-03-05T18:00:00+04:00',
    freeCancellationUntil: '2027-03-04T18:00:00+04:00',
  });
  const { bookableDates } = await client.callApi('GET /clubs/:clubId/availability');
  expect(bookableDates.lastDate).toBe('2027-03-08');
  const body = buildSlot(club, { startTime: '20:00' });
  expect((await player.sendRequest('POST /bookings', { body })).error.code).toBe(
    'unpaid_limit_reached',
  );
});

test('uploads, reorders and deletes photos, and stores a replayed upload once', async ({
  scenario,
}) => {
  const { client } = await createManagedClub(scenario);
  const file = await createImage();
  for (const key of ['a', 'b', 'b', 'c']) {
    const headers = { 'idempotency-key': key };
    await client.callApi('POST /clubs/:clubId/photos', { file, headers });
  }
  const [firstId, secondId, thirdId] = (await client.getSettings()).photoIds;
  await client.callApi('PUT /clubs/:clubId/photos/:photoId/index', {
    params: { photoId: thirdId },
    body: { index: 0 },
  });
  await client.callApi('DELETE /clubs/:clubId/photos/:photoId', { params: { photoId: firstId } });
  await scenario.runJobs();

  expect((await client.callApi('GET /clubs/:clubId')).photoIds).toEqual([thirdId, secondId]);
  expect((await fetchPhoto(scenario, firstId)).status).toBe(404);
  expect((await fetchPhoto(scenario, secondId)).status).toBe(200);
});

test('refuses photo 21 and keeps no file of it', async ({ scenario, server }) => {
  const photoIds = Array.from({ length: 19 }, () => randomUUID());
  const { client } = await createManagedClub(scenario, { photoIds });
  const file = await createImage();
  await client.callApi('POST /clubs/:clubId/photos', { file });
  const listFileNames = () => readdir(server.context.config.photoDirectory);
  const fileNames = await listFileNames();
  const { error } = await client.sendRequest('POST /clubs/:clubId/photos', { file });
  expect(error).toMatchObject({ code: 'club_photo_limit_reached', limit: 20 });
  expect(await listFileNames()).toEqual(fileNames);
});

test('accepts one of two concurrent requests for court 64', async ({ scenario }) => {
  const club = await scenario.createClub({ courtCount: 63 });
  const managers = [await scenario.createManager(club), await scenario.createManager(club)];
  const lock = await scenario.acquireRowLock('clubs', club.id);
  const requests = managers.map((manager) =>
    manager.sendRequest('POST /clubs/:clubId/courts', {
      params: { clubId: club.id },
      body: { ...NEW_COURT, name: manager.id },
    }),
  );
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();
  expect((await Promise.all(requests)).flatMap(({ error }) => error ?? [])).toMatchObject([
    { code: 'club_court_limit_reached', limit: 64 },
  ]);
});

test('refuses a court name that differs from another only in letter case', async ({ scenario }) => {
  const { client } = await createManagedClub(scenario);
  const body = { ...NEW_COURT, name: 'COURT 1' };
  const { error } = await client.sendRequest('POST /clubs/:clubId/courts', { body });
  expect(error).toMatchObject({ code: 'court_name_taken', field: 'name' });
});

test('archives a court, which keeps and lists its booking and takes no new one', async ({
  scenario,
}) => {
  const { club, client } = await createManagedClub(scenario);
  const player = await scenario.createPlayer();
  const booking = await player.bookCourt(buildSlot(club));
  const updateCourt = (body) =>
    client.sendRequest('PATCH /clubs/:clubId/courts/:courtId', {
      params: { courtId: club.courts[0].id },
      body,
    });
  const sendBooking = () =>
    player.sendRequest('POST /bookings', { body: buildSlot(club, { startTime: '20:00' }) });

  expect((await updateCourt({ sport: 'tennis' })).error.code).toBe('court_sport_locked');
  await updateCourt({ isArchived: true });
  expect(await player.getBooking(booking.id)).toEqual(booking);
  expect((await sendBooking()).error.code).toBe('slot_not_offered');
  expect(await client.callApi('GET /clubs/:clubId/reservations-outside-hours')).toMatchObject({
    items: [{ ownerId: booking.id, isCourtArchived: true }],
  });

  await updateCourt({ isArchived: false });
  expect((await sendBooking()).status).toBe(201);
});

test("changes nothing when another club's ids are sent under the caller's clubId", async ({
  scenario,
}) => {
  const { club, client } = await createManagedClub(scenario);
  const otherClub = await createManagedClub(scenario);
  await otherClub.client.callApi('POST /clubs/:clubId/photos', { file: await createImage() });
  await otherClub.client.invitePhone('555 12 34 56');
  const readState = () =>
    Promise.all([otherClub.client.getSettings(), otherClub.client.getTeam(), client.getSettings()]);
  const initialState = await readState();
  const [settings, team] = initialState;
  const params = {
    courtId: settings.courts[0].id,
    photoId: settings.photoIds[0],
    invitationId: team.invitations[0].id,
    userId: otherClub.manager.id,
  };
  const priceEdit = {
    courtIds: [club.courts[0].id, params.courtId],
    weekdayIndexes: [0],
    start: 480,
    end: 600,
    hourlyRateTetri: 0,
  };

  // A deletion is idempotent, so it answers 204 for any id that the club does not have.
  for (const [routeKey, body, expectedStatus] of [
    ['PATCH /clubs/:clubId/courts/:courtId', { isArchived: true }, 404],
    ['PATCH /clubs/:clubId/prices', priceEdit, 404],
    ['PUT /clubs/:clubId/photos/:photoId/index', { index: 0 }, 404],
    [SETTINGS_ROUTE, { id: otherClub.club.id, photoIds: [params.photoId] }, 204],
    ['DELETE /clubs/:clubId/photos/:photoId', undefined, 204],
    ['DELETE /clubs/:clubId/invitations/:invitationId', undefined, 204],
    ['DELETE /clubs/:clubId/managers/:userId', undefined, 204],
  ]) {
    const { status } = await client.sendRequest(routeKey, { params, body });
    expect({ routeKey, status }).toEqual({ routeKey, status: expectedStatus });
  }
  await scenario.runJobs();
  expect(await readState()).toEqual(initialState);
  expect((await fetchPhoto(scenario, params.photoId)).status).toBe(200);
});
