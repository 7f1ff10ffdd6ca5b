import { sql } from 'kysely';
import { expect } from 'vitest';
import { runWithClient } from '../../src/database/connection.ts';
import { features } from '../../src/features/index.ts';
import { periodicJobTest as test } from '../support/jobQueues.ts';
import { bookEveryCourt, createBookedPlayer } from '../support/recipients.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';

const REMINDER_TIME = buildTbilisiTime(FRIDAY, '16:00');

async function openCheckouts(scenario, courtCount) {
  const club = await scenario.createClub({ courtCount });
  return bookEveryCourt(scenario, club, () => ({ paymentMethod: 'card' }));
}

test("gives each periodic job its own schedule, and removes the first release's", async ({
  server,
  boss,
}) => {
  await boss.createQueue('runPeriodicJobs');
  await boss.schedule('runPeriodicJobs', '* * * * *');
  await boss.send('runPeriodicJobs');
  await server.schedulePeriodicJobs();

  const schedules = await boss.getSchedules();
  expect(schedules).toHaveLength(features.flatMap(({ periodicJobs = [] }) => periodicJobs).length);
  expect(Object.fromEntries(schedules.map(({ name, cron }) => [name, cron]))).toMatchObject({
    sendBookingReminders: '* * * * *',
    deleteUnreferencedFiles: '0 0 * * *',
  });
  expect(await boss.getQueue('runPeriodicJobs')).toBeNull();
});

test('sends a reminder while the bank hangs on 40 pending checkouts', async ({
  server,
  scenario,
  clock,
  mocks: { bank, push },
  periodicQueues: { enqueueJob, runJob },
}) => {
  await openCheckouts(scenario, 40);
  const player = await createBookedPlayer(scenario, await scenario.createClub());
  clock.setTime(REMINDER_TIME);
  const { heldRequests, releaseRequests } = bank.holdRequests(({ path }) => /receipt/.test(path));
  await enqueueJob('checkPendingPayments');
  await expect.poll(() => heldRequests).toHaveLength(8);

  expect(await runJob('sendBookingReminders')).toBe('completed');
  await expect.poll(() => push.messages).toMatchObject([{ to: player.pushToken }]);
  expect(await enqueueJob('checkPendingPayments')).toBeNull();
  expect(heldRequests).toHaveLength(8);

  releaseRequests();
  await server.drainJobs();
  expect(heldRequests).toHaveLength(40);
});

test.for([
  ['sendBookingReminders', 'cash', 'bookings', 'reminded_starts_at is not null'],
  ['expireHolds', 'card', 'orders', "status = 'cancelled'"],
])(
  '%s processes the other 9 rows when the first throws, and is recorded as failed',
  async (
    [jobName, paymentMethod, tableName, isProcessed],
    { scenario, clock, logLines, periodicQueues: { runJob } },
  ) => {
    const executeSql = (text) => sql.raw(text).execute(scenario.db);
    const listUnprocessedRows = async () =>
      (await executeSql(`select id from ${tableName} where not (${isProcessed})`)).rows;
    const club = await scenario.createClub({ courtCount: 10 });
    const [{ booking }] = await bookEveryCourt(scenario, club, () => ({ paymentMethod }));
    await executeSql(`alter table ${tableName} add constraint injected_fault
      check (not (id = '${booking.id}' and ${isProcessed}))`);
    clock.setTime(REMINDER_TIME);

    expect(await runJob(jobName)).toBe('failed');
    expect(await listUnprocessedRows()).toEqual([{ id: booking.id }]);
    expect(logLines).toMatchObject([{ rowId: booking.id }, { job: jobName }]);
    expect(Object.keys(logLines[0].err)).toEqual(['code', 'stack']);

    await executeSql(`alter table ${tableName} drop constraint injected_fault`);
    expect(await runJob(jobName)).toBe('completed');
    expect(await listUnprocessedRows()).toEqual([]);
  },
);

test('answers requests while more jobs wait for a lock than the pool has connections', async ({
  scenario,
  clock,
  periodicQueues: { enqueueJob },
}) => {
  const [player] = await openCheckouts(scenario, 8);
  const club = await scenario.createClub();
  clock.advanceMinutes(5);
  const tableNameByJobName = {
    checkPendingPayments: 'payments',
    deleteExpiredAlerts: 'slot_alerts',
    deleteExpiredInvitations: 'club_invitations',
    checkPushReceipts: 'push_receipts',
  };
  const lock = await scenario.acquireTableLock(Object.values(tableNameByJobName).join(', '));
  for (const jobName of Object.keys(tableNameByJobName)) await enqueueJob(jobName);
  await lock.waitForBlockedTransactions(4);

  // All 10 connections of the requests' pool are free if 10 requests can wait for a lock together.
  const userLock = await scenario.acquireRowLock('users', player.id);
  const requests = Array.from({ length: 10 }, () =>
    player.sendRequest('POST /bookings', { body: buildSlot(club) }),
  );
  await lock.waitForBlockedTransactions(4 + 10);
  await userLock.releaseLock();
  expect((await Promise.all(requests)).map(({ status }) => status)).toContain(201);
  await lock.releaseLock();
});

test('logs at most one short line per connection that PostgreSQL closes', async ({
  server,
  scenario,
  logLines,
}) => {
  await scenario.runJobs();
  const { rowCount } = await runWithClient(server.context.config.databaseUrl, (client) =>
    client.query(`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`),
  );
  await expect.poll(() => logLines.map(({ msg }) => msg)).toContain('job queue error');
  await scenario.runJobs();

  expect(logLines.length).toBeLessThanOrEqual(rowCount);
  for (const line of logLines.map((fields) => JSON.stringify(fields))) {
    expect(line.length).toBeLessThan(300);
    expect(line).not.toContain('secretKey');
  }
});
