import { gunzipSync } from 'node:zlib';
import { buildRouteUrl } from '@padel/core/contract/route.ts';
import { fastify } from 'fastify';
import { expect, vi } from 'vitest';
import { createJsonSerializer } from '../../src/http/responseBody.ts';
import { test } from '../support/fixtures.ts';

function requestGrid({ app }, club, acceptEncoding) {
  const url = buildRouteUrl('GET /clubs/:clubId/availability', { params: { clubId: club.id } });
  return app.inject({ url, headers: { 'accept-encoding': acceptEncoding } });
}

/** Returns a function that requests a route whose handler always returns `result`. */
function serveResult(result, validateResult) {
  const serializeResult = createJsonSerializer(validateResult);
  const app = fastify().get('/', (_, reply) => serializeResult(result).send(reply));
  return async () => (await app.inject('/')).json();
}

test('compresses a large response only for a client that accepts gzip', async ({
  scenario,
  server,
}) => {
  const club = await scenario.createClub({ courtCount: 8 });
  const { headers, rawPayload } = await requestGrid(server, club, 'br, gzip');
  expect(headers).toMatchObject({
    'content-type': 'application/json; charset=utf-8',
    'content-encoding': 'gzip',
    'cache-control': 'no-store',
    vary: 'accept-encoding',
  });
  const text = gunzipSync(rawPayload).toString();
  expect(JSON.parse(text).courts).toHaveLength(8);
  expect(rawPayload.length).toBeLessThan(text.length / 10);

  for (const acceptEncoding of ['', 'identity', 'gzip;q=0', 'unknown']) {
    const response = await requestGrid(server, club, acceptEncoding);
    expect(response.headers).not.toHaveProperty('content-encoding');
    expect(response).toMatchObject({ payload: text, headers: { vary: 'accept-encoding' } });
  }
});

test('sends a small response uncompressed', async ({ scenario, server }) => {
  const response = await requestGrid(server, await scenario.createClub(), 'gzip');
  expect(response.headers).not.toHaveProperty('content-encoding');
  expect(response.json().courts).toHaveLength(2);
});

test('validates a frozen result once, and sends the validated value', async () => {
  const validateResult = vi.fn(({ name }) => ({ name }));
  const fetchBody = serveResult(Object.freeze({ name: 'ვაკე', secret: 1 }), validateResult);
  expect([await fetchBody(), await fetchBody()]).toEqual([{ name: 'ვაკე' }, { name: 'ვაკე' }]);
  expect(validateResult).toHaveBeenCalledOnce();
});

test('serializes a mutable result for every request', async () => {
  const result = { rowCount: 1 };
  const fetchBody = serveResult(result, (value) => value);
  await fetchBody();
  result.rowCount = 2;
  expect(await fetchBody()).toEqual({ rowCount: 2 });
});
