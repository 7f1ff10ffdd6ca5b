import { readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { storePhoto } from '../../src/features/photos/photoStore.ts';
import { RETENTION_BATCH_SIZE } from '../../src/features/privacy/retention.ts';
import { test } from '../support/fixtures.ts';
import { createImage } from '../support/images.ts';

const countRows = async ({ db }, table) =>
  (await db.selectFrom(table).select(db.fn.countAll().as('rowCount')).executeTakeFirst()).rowCount;

test.for([
  ['phoneCodes', 1],
  ['idempotencyRecords', 7],
  ['notifications', 90],
  ['sessions', 180],
  ['userReports', 365],
])('deletes %s after %i days', async ([table, dayCount], { scenario, clock }) => {
  const [player, admin] = await Promise.all([scenario.createPlayer(), scenario.createAdmin()]);
  await player.callApi('POST /auth/phone-codes', { body: { phone: player.phone, language: 'en' } });
  const { id: reportId } = await player.callApi('POST /players/:userId/reports', {
    params: { userId: admin.id },
    body: { reason: 'other' },
    headers: { 'idempotency-key': 'first' },
  });
  await admin.callApi('PUT /admin/reports/:reportId/closure', { params: { reportId } });

  clock.advanceMinutes(dayCount * MINUTES_PER_DAY - 1);
  await scenario.runJobs();
  expect(await countRows(scenario, table)).toBeGreaterThan(0);
  clock.advanceMinutes(1);
  await scenario.runJobs();
  expect(await countRows(scenario, table)).toBe(0);
});

test('works through a backlog one batch per run', async ({ scenario }) => {
  const { id } = await scenario.createPlayer();
  await sql`
    insert into notifications (user_id, type, params, path, created_at)
    select ${id}, 'account.reportClosed', '{}', '/', '2020-01-01'
    from generate_series(0, ${RETENTION_BATCH_SIZE})`.execute(scenario.db);

  await scenario.runJobs();
  expect(await countRows(scenario, 'notifications')).toBe(1);
  await scenario.runJobs();
  expect(await countRows(scenario, 'notifications')).toBe(0);
});

test('deletes only the unreferenced photos of this database that are a day old', async ({
  server: { context },
  scenario,
  clock,
}) => {
  const { photoDirectory } = context.config;
  const listFileNames = (photoId) => [`${photoId}-large.webp`, `${photoId}-small.webp`];
  async function createPhoto(dayOffset) {
    const photoId = await storePhoto(context, await createImage());
    const time = addMinutes(clock.getTime(), dayOffset * MINUTES_PER_DAY);
    for (const name of listFileNames(photoId)) await utimes(join(photoDirectory, name), time, time);
    return photoId;
  }
  await rm(photoDirectory, { recursive: true, force: true });
  const [avatarId, clubPhotoId, recentId, earlierId] = await Promise.all(
    [1, 1, 2.5, -1].map(createPhoto),
  );
  await createPhoto(1);
  await writeFile(join(photoDirectory, 'logo.webp'), '');
  await scenario.createPlayer({ photoId: avatarId });
  await scenario.createClub({ photoIds: [clubPhotoId] });

  clock.advanceMinutes(3 * MINUTES_PER_DAY);
  await scenario.runJobs();

  expect(new Set(await readdir(photoDirectory))).toEqual(
    new Set([...[avatarId, clubPhotoId, recentId, earlierId].flatMap(listFileNames), 'logo.webp']),
  );
});
