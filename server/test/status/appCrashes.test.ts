import { sql } from 'kysely';
import { expect } from 'vitest';
import { CRASH_REPORT, reportCrashes } from '../support/crashes.ts';
import { test } from '../support/fixtures.ts';

const listRows = ({ db }) => db.selectFrom('appCrashes').selectAll().execute();

test('stores one crash report per address in 15 minutes, without the user or the address', async ({
  scenario,
  clock,
}) => {
  const admin = await scenario.createAdmin();
  const body = { ...CRASH_REPORT, message: 'Nino', userId: admin.id };
  const sendCrashReport = () => admin.callApi('POST /app-crashes', { body });
  await Promise.all(Array.from({ length: 20 }, sendCrashReport));
  clock.advanceMinutes(15);
  await sendCrashReport();

  expect((await admin.callApi('GET /admin/status')).crashes).toMatchObject([
    { ...CRASH_REPORT, reportCount: 2 },
  ]);
  const storedText = JSON.stringify(await listRows(scenario));
  for (const text of ['Nino', admin.id, '127.0.0.1']) expect(storedText).not.toContain(text);
});

test('stores 100 crash reports in 15 minutes, and keeps the latest 1,000', async ({ scenario }) => {
  await sql`
    insert into app_crashes (platform, error_name, frames, window_index, address_bucket, created_at)
    select 'web', 'Error', '{}', 0, generate_series(1, 1000), '2020-01-01'`.execute(scenario.db);
  await reportCrashes(scenario, 110);

  const rows = await listRows(scenario);
  expect(rows).toHaveLength(1000);
  expect(rows.filter(({ platform }) => platform === CRASH_REPORT.platform)).toHaveLength(100);
});

test.for([
  [{ screenName: '/players/42?name=Nino' }, 400],
  [{ errorName: 'Nino is not a function' }, 400],
  [{ appVersion: 'Nino' }, 400],
  [{ frames: ['https://padel.example/players/42.js:1:1'] }, 400],
  [{ frames: Array(6).fill('index.js:1:1') }, 400],
  [{ extra: 'x'.repeat(2048) }, 413],
])('refuses crash report %#', async ([overrides, expectedStatus], { scenario }) => {
  const body = { ...CRASH_REPORT, ...overrides };
  expect((await scenario.anonymous.sendRequest('POST /app-crashes', { body })).status).toBe(
    expectedStatus,
  );
  expect(await listRows(scenario)).toEqual([]);
});
