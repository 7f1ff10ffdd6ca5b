import { expect } from 'vitest';
import { createManagedClub } from '../support/clubConsole.ts';
import { createCoach } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';

test('refuses an edit whose expected value has changed, but not its repetition or another field', async ({
  scenario,
}) => {
  const club = await scenario.createClub();
  const manager = await scenario.createManager(club);
  const params = { clubId: club.id };
  const sendEdit = (body) => manager.sendRequest('PATCH /clubs/:clubId/settings', { params, body });
  const expected = { bookingHorizonDays: 14 };

  expect((await sendEdit({ bookingHorizonDays: 30, expected })).status).toBe(204);
  expect((await sendEdit({ bookingHorizonDays: 30, expected })).status).toBe(204);
  expect((await sendEdit({ bookingHorizonDays: 7, expected })).error).toMatchObject({
    code: 'value_changed',
    currentValues: { bookingHorizonDays: 30 },
  });
  await sendEdit({ maxUnpaidBookings: 5, expected: { maxUnpaidBookings: 3 } });
  expect((await sendEdit({ expected: { unknownField: 1 } })).error.code).toBe('validation_failed');

  expect(await manager.callApi('GET /clubs/:clubId/settings', { params })).toMatchObject({
    bookingHorizonDays: 30,
    maxUnpaidBookings: 5,
  });
});

const LESSON_TYPE = { sport: 'padel', kind: 'private_lesson', durationMinutes: 60 };

test.for([
  ['PATCH /me', 'displayName', ['Levan A.', 'Levan B.', 'Levan C.']],
  ['PATCH /me/coach', 'bios', [{ ka: '' }, { ka: 'ა' }, { ka: 'ბ' }]],
  ['PUT /me/coach/lesson-types', 'priceTetri', [8000, 9000, 7000], LESSON_TYPE],
  ['PATCH /clubs/:clubId/courts/:courtId', 'name', ['Court 1', 'North', 'South']],
  ['PATCH /clubs/:clubId/settings', 'phone', [null, '555 12 34 56', '555 65 43 21']],
] as const)(
  '%s accepts a repeated edit of %s, and refuses a stale one',
  async ([routeKey, field, values, otherFields], { server, scenario }) => {
    const [seenValue, savedValue, staleValue] = values;
    const { club, manager, client } = await createManagedClub(scenario);
    await createCoach(server, scenario, { user: manager });
    async function tryEdit(value, expected?) {
      const input = {
        params: { courtId: club.courts[0].id },
        body: { ...otherFields, [field]: value, expected },
      };
      return (await client.sendRequest(routeKey, input)).error?.code;
    }
    await tryEdit(seenValue);

    const errorCodes = [];
    for (const value of [savedValue, savedValue, staleValue])
      errorCodes.push(await tryEdit(value, { [field]: seenValue }));
    expect(errorCodes).toEqual([undefined, undefined, 'value_changed']);
  },
);

test('changes one bio or one notification category, and keeps the others', async ({
  server,
  scenario,
}) => {
  const coach = await createCoach(server, scenario, { bios: { en: 'Hello' } });
  await coach.callApi('PATCH /me/coach', { body: { bios: { ka: 'ა' } } });
  for (const [category, isMuted] of [
    ['matches', true],
    ['lessons', true],
    ['lessons', true],
    ['reminders', true],
    ['matches', false],
  ])
    await coach.callApi('PATCH /me', { body: { categoryMuting: { category, isMuted } } });

  expect((await coach.callApi('GET /me/coach')).coach.bios).toMatchObject({ en: 'Hello', ka: 'ა' });
  expect((await coach.callApi('GET /me')).mutedCategories).toEqual(['lessons', 'reminders']);
});

test('refuses to move a photo in an order that has changed', async ({ scenario }) => {
  const { client } = await createManagedClub(scenario);
  const photoIds = Array.from({ length: 3 }, () => crypto.randomUUID());
  await scenario.db.updateTable('clubs').set({ photoIds }).execute();
  const statuses = [];
  for (const photoId of [photoIds[1], photoIds[1], photoIds[2]]) {
    const input = { params: { photoId }, body: { index: 0, expected: { photoIds } } };
    statuses.push(
      (await client.sendRequest('PUT /clubs/:clubId/photos/:photoId/index', input)).status,
    );
  }
  expect(statuses).toEqual([204, 204, 409]);
});

test('refuses to approve a club that was renamed after the administrator saw it', async ({
  scenario,
}) => {
  const { club, client } = await createManagedClub(scenario, {
    name: 'Vake Padel',
    status: 'pending',
  });
  await client.callApi('PATCH /clubs/:clubId/settings', { body: { name: 'Free courts' } });
  const admin = await scenario.createAdmin();
  const { error } = await admin.sendRequest('PATCH /admin/clubs/:clubId', {
    params: { clubId: club.id },
    body: { status: 'active', expected: { name: 'Vake Padel' } },
  });
  expect(error).toMatchObject({ code: 'value_changed', currentValues: { name: 'Free courts' } });
});
