import { routes } from '@padel/core/contract/index.ts';
import { expect } from 'vitest';
import { dropDatabase } from '../../dev/databases.ts';
import { prepareDemoDatabase } from '../../dev/demoDatabase.ts';
import { readConfig } from '../../src/config.ts';
import { hasDemoMarker } from '../../src/database/demoMarker.ts';
import { test } from '../support/fixtures.ts';
import { createTestDatabase } from '../support/testDatabase.ts';

test('describes every route in the OpenAPI document', async ({ scenario }) => {
  const { paths } = await scenario.anonymous.callApi('GET /openapi.json');
  const routeKeys = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(new Set(routeKeys)).toEqual(new Set(Object.keys(routes)));
  expect(paths['/bookings'].post.requestBody.content['application/json'].schema.required).toContain(
    'expectedPriceTetri',
  );
  const isBodyRequired = (path) => paths[path].post.requestBody.required;
  expect(isBodyRequired('/bookings')).toBe(true);
  expect(isBodyRequired('/clubs/{clubId}/reservations/{ownerId}/revocation')).toBe(false);
  expect(isBodyRequired('/me/coach/lessons/{lessonId}/cancellation')).toBe(false);
});

test('answers malformed, oversized and unknown requests with problem documents', async ({
  scenario: { anonymous },
}) => {
  const malformedResponse = await anonymous.sendRequest('POST /auth/phone-codes', {
    file: '{',
    headers: { 'content-type': 'application/json' },
  });
  expect(malformedResponse.error).toMatchObject({ status: 400, code: 'malformed_request' });
  expect(malformedResponse.headers.get('content-type')).toContain('application/problem+json');

  const oversizedResponse = await anonymous.sendRequest('POST /auth/phone-codes', {
    body: { phone: '5'.repeat(256 * 1024) },
  });
  expect(oversizedResponse.error).toMatchObject({
    status: 413,
    detail: 'body must be at most 262144 bytes',
  });
  expect((await anonymous.sendRequest('GET /unknown')).error.code).toBe('not_found');
  expect((await anonymous.sendRequest('GET /clubs/1')).error.issues).toMatchObject([
    { field: 'clubId' },
  ]);
});

test('serves the /dev routes to loopback clients only', async ({ server: { app } }) => {
  expect((await app.inject({ url: '/dev' })).statusCode).toBe(200);
  expect((await app.inject({ url: '/dev', remoteAddress: '192.0.2.1' })).statusCode).toBe(403);
  expect((await app.inject({ url: '/dev', headers: { host: 'rebound.example' } })).statusCode).toBe(
    403,
  );
});

test('names each missing configuration variable', () => {
  expect(() =>
    readConfig({ DATABASE_URL: 'postgres://localhost/padel', SESSION_SECRET: '' }),
  ).toThrow(/SESSION_SECRET[^]*PUBLIC_URL/);
});

test('marks an empty database as demo, and refuses an unmarked one that holds data', async ({
  scenario,
  server,
  onTestFinished,
}) => {
  const emptyDatabaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(emptyDatabaseUrl));
  await prepareDemoDatabase(emptyDatabaseUrl, { shouldReset: false });
  expect(await hasDemoMarker(emptyDatabaseUrl)).toBe(true);

  await scenario.createPlayer();
  await expect(
    prepareDemoDatabase(server.context.config.databaseUrl, { shouldReset: true }),
  ).rejects.toThrow('is not a demo database');
});

test('sends security headers and no CORS header with API responses', async ({ scenario }) => {
  const headers = { origin: 'https://other.example' };
  for (const routeKey of ['GET /config', 'GET /me']) {
    const response = await scenario.anonymous.sendRequest(routeKey, { headers });
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'cache-control': 'no-store',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
    expect(response.headers.has('access-control-allow-origin')).toBe(false);
  }
});
