import { once } from 'node:events';
import { LIVE_PATH } from '@padel/core/contract/live.ts';
import { API_PREFIX } from '@padel/core/contract/route.ts';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { deletePhotoJob } from '../../src/features/photos/photoStore.ts';
import { buildSlot } from '../support/slots.ts';
import { test } from '../support/statusFixtures.ts';

test('has no metrics unless METRICS_PORT is set', async ({ startDeployment }) => {
  expect((await startDeployment()).server.metricsApp).toBeUndefined();
});

test('counts requests by route key, provider calls, jobs and sockets', async ({
  startDeployment,
  mocks,
}) => {
  const { server, scenario, admin } = await startDeployment({
    environment: { METRICS_PORT: '9464' },
  });
  const body = buildSlot(await scenario.createClub(), { paymentMethod: 'card' });
  mocks.bank.injectFault({ status: 502 });
  await admin.sendRequest('POST /bookings', { body });
  const booking = await admin.callApi('POST /bookings', { body });
  await admin.getBooking(booking.id);
  await fetch(`${server.origin}/unknown/${booking.id}`);
  const jobs = [{ payload: {}, delaySeconds: 3600 }];
  await server.context.jobQueue.insertJobs(scenario.db, deletePhotoJob.name, jobs);
  await sql`update pgboss.job set state = 'failed', completed_on = now()`.execute(scenario.db);
  const socket = new WebSocket(server.origin + API_PREFIX + LIVE_PATH);
  await once(socket, 'open');

  const { body: text } = await server.metricsApp.inject('/metrics');
  socket.close();

  for (const line of [
    'padel_http_request_duration_seconds_count{route="POST /bookings",status="503"} 1',
    'padel_http_request_duration_seconds_count{route="GET /bookings/:bookingId",status="200"} 1',
    'padel_http_request_duration_seconds_count{route="unmatched",status="404"} 1',
    'padel_provider_call_duration_seconds_count{component="bank",method="createPayment",outcome="failure"} 1',
    'padel_jobs{queue="deletePhoto",state="failed"} 1',
    'padel_websockets 1',
  ]) {
    expect(text.split('\n')).toContain(line);
  }
  expect(text).toMatch(/^padel_pool_connections\{pool="requests",state="idle"\} [1-9]/m);
  expect(text).toMatch(/^padel_queue_age_seconds \d/m);
  expect(text).toMatch(/^process_cpu_seconds_total \d/m);
  expect(text).not.toContain(booking.id);
});
