import { once } from 'node:events';
import { Agent, get } from 'node:http';
import { connect } from 'node:net';
import { expect } from 'vitest';
import { runWithClient } from '../../src/database/connection.ts';
import { createApiClient } from '../support/apiClient.ts';
import { subscribeToChannel } from '../support/liveClient.ts';
import { test } from '../support/productionFixtures.ts';
import { enqueueJob } from '../support/productionProcess.ts';

const FORCED_CLOSE_MESSAGE = 'closing the remaining connections';

const requestCode = (origin) =>
  createApiClient(origin).sendRequest('POST /auth/phone-codes', {
    body: { phone: '+995555123456' },
  });

test('finishes a request in progress and closes its sockets on SIGTERM', async ({
  mocks: { sms },
  environment: { PUBLIC_URL: origin },
  forkServer,
}) => {
  const server = forkServer();
  await server.waitForStart();
  const { socket } = await subscribeToChannel(origin, `club:${crypto.randomUUID()}`);
  const { heldRequests, releaseRequests } = sms.holdRequests();
  const request = requestCode(origin);
  await expect.poll(() => heldRequests).toHaveLength(1);

  const exitCode = server.stopProcess();
  await once(socket, 'close');
  releaseRequests();

  const { status, headers } = await request;
  expect([status, headers.get('connection')]).toEqual([200, 'close']);
  expect(await exitCode).toBe(0);
});

test('answers a request that arrives on an idle connection after SIGTERM', async ({
  environment: { PUBLIC_URL: origin },
  forkServer,
}) => {
  const server = forkServer();
  await server.waitForStart();
  const agent = new Agent({ keepAlive: true });
  async function requestHealth() {
    const [response] = await once(get(`${origin}/api/v1/health`, { agent }), 'response');
    await once(response.resume(), 'end');
    return [response.statusCode, response.headers.connection];
  }
  expect(await requestHealth()).toEqual([200, 'keep-alive']);

  const exitCode = server.stopProcess();
  await server.waitForLogMessage('stopping');

  expect(await requestHealth()).toEqual([200, 'close']);
  await expect(requestHealth()).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  expect(await exitCode).toBe(0);
});

test('does not wait for a WebSocket that ignores the close frame', async ({
  environment: { PUBLIC_URL: origin },
  forkServer,
  onTestFinished,
}) => {
  const server = forkServer();
  await server.waitForStart();
  const headers = {
    connection: 'upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': '13',
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  };
  const [, socket] = await once(get(`${origin}/api/v1/live`, { headers }), 'upgrade');
  onTestFinished(() => void socket.destroy());

  expect(await server.stopProcess()).toBe(0);
  expect(server.getOutput()).not.toContain(FORCED_CLOSE_MESSAGE);
});

test('closes a silent connection and one whose request waits for a hanging provider', async ({
  mocks: { sms },
  environment: { PUBLIC_URL: origin, PORT: port },
  forkServer,
}) => {
  const server = forkServer({ PROVIDER_TIMEOUT_MS: '60000' });
  await server.waitForStart();
  const socketClosure = once(connect(port, '127.0.0.1').resume(), 'close');
  const { heldRequests } = sms.holdRequests();
  const requestError = requestCode(origin).catch((error) => error);
  await expect.poll(() => heldRequests).toHaveLength(1);

  expect(await server.stopProcess()).toBe(0);
  expect(server.getOutput()).toContain(FORCED_CLOSE_MESSAGE);
  expect(await requestError).toMatchObject({ message: 'fetch failed' });
  await socketClosure;
});

test('returns a job that does not finish to its queue, and exits', async ({
  environment: { DATABASE_URL: databaseUrl },
  forkServer,
}) => {
  const server = forkServer({ DATABASE_TIMEOUT_MS: '600000' });
  await server.waitForStart();
  await runWithClient(databaseUrl, async (client) => {
    await client.query('begin; lock table notifications');
    const jobId = await enqueueJob(databaseUrl, 'deliverNotification', { notificationId: 1 });
    const getJobState = async () =>
      (await client.query('select state from pgboss.job where id = $1', [jobId])).rows[0].state;
    // An idle worker polls every 5 seconds.
    await expect.poll(getJobState, { timeout: 20_000 }).toBe('active');

    await server.stopProcess();

    expect(await getJobState()).toBe('retry');
  });
});
