import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { RETENTION_BATCH_SIZE } from '../../src/features/privacy/retention.ts';
import { CRASH_REPORT } from '../support/crashes.ts';
import { test } from '../support/fixtures.ts';

const countRows = async ({ db }, table) =>
  (await db.selectFrom(table).select(db.fn.countAll().as('rowCount')).executeTakeFirst()).rowCount;

test.for([
  ['phoneCodes', 1],
  ['idempotencyRecords', 7],
  ['appCrashes', 30],
  ['notifications', 90],
  ['sessions', 180],
  ['userReports', 365],
])('deletes %s after %i days', async ([table, dayCount], { scenario, clock }) => {
  const [player, admin] = await Promise.all([scenario.createPlayer(), scenario.createAdmin()]);
  await player.callApi('POST /auth/phone-codes', { body: { phone: player.phone, language: 'en' } });
  await player.callApi('POST /app-crashes', { body: CRASH_REPORT });
  const { id: complaintId } = await player.callApi('POST /players/:userId/reports', {
    params: { userId: admin.id },
    body: { reason: 'other' },
    headers: { 'idempotency-key': 'first' },
  });
  await admin.callApi('PUT /admin/reports/:reportId/closure', {
    params: { reportId: complaintId },
  });

  clock.advanceMinutes(dayCount * MINUTES_PER_DAY - 1);
  await scenario.runJobs();
  expect(await countRows(scenario, table)).toBeGreaterThan(0);
  clock.advanceMinutes(1);
  await scenario.runJobs();
  expect(await countRows(scenario, table)).toBe(0);
});

test('processes a backlog one batch per run', async ({ scenario }) => {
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
