import { rm, writeFile } from 'node:fs/promises';
import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { runTransaction } from '../../src/database/transaction.ts';
import { processRefundJob } from '../../src/features/payments/refunds.ts';
import { reportCrashes } from '../support/crashes.ts';
import { emitUnknownPayment } from '../support/incidents.ts';
import { registerDevice } from '../support/recipients.ts';
import { buildSlot } from '../support/slots.ts';
import { buildAnnouncements, test } from '../support/statusFixtures.ts';
import { listenOnLoopback } from '../support/testServer.ts';

const buildRecovery = (title) => buildAnnouncements(title, `Resolved: ${title}`);

test('announces once with two servers, whose failures add up', async ({
  startDeployment,
  mocks,
}) => {
  const { server, scenario, listAnnouncements } = await startDeployment();
  const servers = [server, await listenOnLoopback(server.dependencies)];
  const message = { phone: '+995555123456', code: '123456', language: 'en' };
  async function checkIncidentsConcurrently() {
    const lock = await scenario.acquireTableLock('incidents');
    const runs = servers.map(({ checkIncidents }) => checkIncidents());
    await lock.waitForBlockedTransactions(2);
    await lock.releaseLock();
    await Promise.all(runs);
  }
  for (const { context } of [...servers, server]) {
    mocks.sms.injectFault({ status: 503 });
    await expect(context.smsCodeSender.sendCode(message)).rejects.toThrow('status 503');
    await context.flushHealth();
  }

  await checkIncidentsConcurrently();
  await servers[1].context.smsCodeSender.sendCode(message);
  await servers[1].context.flushHealth();
  server.dependencies.clock.advanceMinutes(10);
  await checkIncidentsConcurrently();
  await servers[1].stopServer();

  expect(await listAnnouncements()).toEqual(buildRecovery('Codes by SMS are failing'));
});

test('announces 200 failed jobs once', async ({ startDeployment }) => {
  const { server, scenario, runMonitor, getStatus, listAnnouncements } = await startDeployment();
  await runTransaction(server.context, async ({ enqueueJob }) => {
    for (let index = 0; index < 200; index += 1)
      enqueueJob(processRefundJob, { paymentId: 'not a UUID' });
  });
  await server.drainJobs();

  await runMonitor();
  await runMonitor();
  expect((await getStatus()).queues).toMatchObject([
    { name: processRefundJob.name, failedCount: 200 },
  ]);

  await sql`update pgboss.job set completed_on = now() - interval '1 hour'`.execute(scenario.db);
  await runMonitor(10);
  expect(await listAnnouncements()).toEqual(buildRecovery('Background jobs have failed'));
});

test('announces a job that no worker has taken for 5 minutes', async ({ startDeployment }) => {
  const { server, scenario, runMonitor, listAnnouncements } = await startDeployment();
  const jobs = [{ payload: {}, delaySeconds: 3600 }];
  await server.context.jobQueue.insertJobs(scenario.db, processRefundJob.name, jobs);
  // No worker takes a blocked job.
  await sql`update pgboss.job set blocked = true`.execute(scenario.db);
  await runMonitor();
  expect(await listAnnouncements()).toEqual(buildAnnouncements());

  await sql`update pgboss.job set start_after = now() - interval '5 minutes'`.execute(scenario.db);
  await runMonitor();
  await sql`delete from pgboss.job`.execute(scenario.db);
  await runMonitor(10);
  expect(await listAnnouncements()).toEqual(buildRecovery('Background jobs are delayed'));
});

test('mails while no job can be enqueued, and notifies once one can', async ({
  startDeployment,
}) => {
  const { server, scenario, runMonitor, getStatus, listAnnouncements } = await startDeployment();
  const title = 'Background jobs are delayed';
  await sql`alter schema pgboss rename to unavailable`.execute(scenario.db);
  await server.checkIncidents();
  await server.checkIncidents();
  expect(await listAnnouncements()).toEqual({ notifications: [], mails: [title] });
  expect(await getStatus()).toMatchObject({ queues: null, incidents: [{ kind: 'jobQueue' }] });

  await sql`alter schema unavailable rename to pgboss`.execute(scenario.db);
  await runMonitor(10);
  expect(await listAnnouncements()).toEqual(buildRecovery(title));
});

test('announces an unwritable photo directory before any upload', async ({ startDeployment }) => {
  const { server, runMonitor, getStatus, getComponent, listAnnouncements } =
    await startDeployment();
  const { photoDirectory } = server.context.config;
  // Permissions do not restrict root, so a file replaces the directory.
  await rm(photoDirectory, { recursive: true });
  await writeFile(photoDirectory, '');
  for (let runCount = 0; runCount < 4; runCount += 1) await runMonitor();
  expect((await getStatus()).photoSpace).toBeNull();
  expect((await getComponent('photos')).lastFailureReason).toBe('EEXIST');

  await rm(photoDirectory);
  await runMonitor(10);
  expect(await listAnnouncements()).toEqual(
    buildRecovery('Photo storage is failing or nearly full'),
  );
});

test('announces a nearly full photo directory, which cannot be dismissed', async ({
  startDeployment,
}) => {
  const { admin, runMonitor, getStatus } = await startDeployment({
    environment: { PHOTO_MIN_FREE_MEGABYTES: String(2 ** 40) },
  });
  await runMonitor();
  const { incidents } = await getStatus();
  expect(incidents).toMatchObject([{ kind: 'photos', isDismissible: false }]);
  const params = { incidentId: incidents[0].id };
  const { error } = await admin.sendRequest('PUT /admin/incidents/:incidentId/dismissal', {
    params,
  });
  expect(error.code).toBe('not_found');
  expect((await admin.callApi('GET /admin/pending-counts')).status).toBe(1);
});

test('announces a daily total of sign-in codes that is 80% used', async ({ startDeployment }) => {
  const { scenario, runMonitor, getStatus, listAnnouncements } = await startDeployment({
    environment: { NEW_NUMBER_CODES_PER_DAY: '5' },
  });
  for (const index of [1, 2, 3, 4]) {
    expect(await listAnnouncements()).toEqual(buildAnnouncements());
    await scenario.anonymous.callApi('POST /auth/phone-codes', {
      body: { phone: `+99555512345${index}` },
      headers: { 'x-forwarded-for': `192.0.2.${index}` },
    });
    await runMonitor();
  }
  expect((await getStatus()).codeTotals).toEqual([
    { name: 'georgianNumbers', usedCount: 4, limit: 5 },
    { name: 'foreignNumbers', usedCount: 0, limit: 5 },
  ]);

  await runMonitor(MINUTES_PER_DAY);
  expect(await listAnnouncements()).toEqual(
    buildRecovery("The day's sign-in codes are running out"),
  );
});

test('reports a paid checkout that the database does not have, until it is dismissed', async ({
  startDeployment,
  mocks: { bank, smtp },
  logLines,
}) => {
  const { scenario, admin, runMonitor, getStatus, listAnnouncements } = await startDeployment();
  const [club, player] = await Promise.all([scenario.createClub(), scenario.createPlayer()]);
  const { payment } = await player.bookCourt(buildSlot(club), 'card');
  const providerPaymentId = bank.getOrder(payment.id).id;
  await scenario.db.deleteFrom('payments').execute();

  expect(await bank.finalizeOrder(payment.id, { callbackCount: 2 })).toEqual([200, 200]);
  await runMonitor();
  await runMonitor(MINUTES_PER_DAY);

  expect(logLines[0]).toMatchObject({
    providerPaymentId,
    msg: 'callback for an unknown payment',
  });
  expect(smtp.messages[0].source).toContain(providerPaymentId);
  expect(await admin.listNotifications()).toMatchObject([
    { body: expect.stringContaining(providerPaymentId), path: '/admin?section=status' },
  ]);
  const { incidents } = await getStatus();
  expect(incidents).toMatchObject([{ subject: providerPaymentId, isDismissible: true }]);

  const input = { params: { incidentId: incidents[0].id } };
  await admin.callApi('PUT /admin/incidents/:incidentId/dismissal', input);
  await admin.callApi('PUT /admin/incidents/:incidentId/dismissal', input);
  await bank.sendCallbacks(payment.id);
  await runMonitor();

  expect((await getStatus()).incidents).toEqual([]);
  expect(await listAnnouncements()).toEqual(
    buildAnnouncements('The bank reported an unknown payment'),
  );
  expect((await admin.callApi('GET /admin/actions')).items).toMatchObject([
    { action: 'unknownPaymentDismissed', targetName: providerPaymentId },
  ]);
});

test('reports neither an unsigned callback nor one for a checkout whose response was lost', async ({
  startDeployment,
  mocks: { bank },
}) => {
  const { scenario, admin, getStatus } = await startDeployment();
  const body = buildSlot(await scenario.createClub(), { paymentMethod: 'card' });
  bank.injectFault('resetAfterProcessing', '/orders');
  expect((await admin.sendRequest('POST /bookings', { body })).error.code).toBe(
    'card_payment_unavailable',
  );
  const [{ paymentId, request }] = bank.listOrders();

  expect(await bank.finalizeOrder(paymentId, { status: 'rejected' })).toEqual([200]);
  const unsignedCallback = { method: 'POST', body: '{"body":{"order_id":"unsigned"}}' };
  expect((await fetch(request.callback_url, unsignedCallback)).status).toBe(401);
  expect((await getStatus()).incidents).toEqual([]);
});

test('notifies only administrators, each in their language', async ({ startDeployment }) => {
  const { server, scenario, runMonitor } = await startDeployment();
  const player = await scenario.createPlayer();
  const admin = await scenario.createPlayer({ isAdmin: true, language: 'uk' });
  await emitUnknownPayment(server.context, 'bank-42');
  await runMonitor();
  expect(await player.listNotifications()).toEqual([]);
  expect(await admin.listNotifications()).toMatchObject([
    {
      title: 'Банк повідомив про невідомий платіж',
      body: expect.stringContaining('Платежу bank-42 немає'),
    },
  ]);
});

test("announces a burst of crashes without any of the reports' text", async ({
  startDeployment,
  mocks,
}) => {
  const { scenario, admin, runMonitor, listAnnouncements } = await startDeployment();
  const crashReport = { screenName: 'CallerText', frames: ['CallerText.js:1:1'] };
  await reportCrashes(scenario, 4, crashReport);
  await runMonitor();
  expect(await listAnnouncements()).toEqual(buildAnnouncements());

  await reportCrashes(scenario, 5, crashReport);
  await runMonitor();
  await runMonitor(15);
  expect(await listAnnouncements()).toEqual(buildRecovery('The app is crashing'));
  expect(JSON.stringify([mocks.smtp.messages, await admin.listNotifications()])).not.toContain(
    'CallerText',
  );
});

test("pushes an incident to an administrator who has muted their account's messages", async ({
  startDeployment,
  mocks,
}) => {
  const { server, admin, runMonitor } = await startDeployment();
  await registerDevice(admin);
  await admin.callApi('PATCH /me', { body: { mutedCategories: ['account'] } });
  await emitUnknownPayment(server.context);
  await runMonitor();
  expect(mocks.push.messages).toMatchObject([{ title: 'The bank reported an unknown payment' }]);
});
