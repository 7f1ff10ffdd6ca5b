import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { buildRouteUrl, splitRouteKey } from '@padel/core/contract/route.ts';
import { expect, onTestFinished, vi } from 'vitest';
import { prepareRequest } from '../permissions/prepareRequest.ts';
import { test } from '../support/fixtures.ts';
import { createImage, createImageBuilder } from '../support/images.ts';
import { createScenario } from '../support/scenario.ts';
import { startTestServer } from '../support/testServer.ts';

const MEGABYTE = 2 ** 20;

/** Sends the headers of an upload. The caller writes as much of the body as it wants. */
function startUpload({ origin }, { token }, routeKey, { input, byteCount } = {}) {
  const request = createRequest(origin + buildRouteUrl(routeKey, input), {
    method: splitRouteKey(routeKey).method,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/octet-stream',
      ...(byteCount !== undefined && { 'content-length': byteCount }),
    },
  });
  request.on('error', () => {}).flushHeaders();
  onTestFinished(() => void request.destroy());
  return request;
}

const readResponse = async (request) => json((await once(request, 'response'))[0]);

test.for([
  ['PUT /me/photo', 15],
  ['POST /clubs/:clubId/photos', 15],
  ['PUT /me/coach/application', 15],
  ['POST /clubs/:clubId/import-previews', 5],
  ['POST /clubs/:clubId/imports', 5],
])(
  '%s refuses more than %i MB before the body is sent',
  async ([routeKey, maxMegabytes], { scenario, server }) => {
    const { caller, input } = await prepareRequest({ scenario, server }, routeKey, 'manager');
    const byteCount = maxMegabytes * MEGABYTE + 1;
    const problem = await readResponse(startUpload(server, caller, routeKey, { input, byteCount }));
    expect(problem).toMatchObject({ status: 413, maxMegabytes });
  },
);

test('refuses an upload with no declared length once it passes the limit', async ({
  scenario,
  server,
}) => {
  const request = startUpload(server, await scenario.createPlayer(), 'PUT /me/photo');
  request.write(Buffer.alloc(15 * MEGABYTE + 1));
  expect(await readResponse(request)).toMatchObject({ status: 413, maxMegabytes: 15 });
});

test.for([0, undefined])(
  'refuses an empty upload with the Content-Length %s',
  async (byteCount, { scenario, server }) => {
    const player = await scenario.createPlayer();
    const request = startUpload(server, player, 'PUT /me/photo', { byteCount }).end();
    expect(await readResponse(request)).toMatchObject({ status: 400, issues: [{ field: 'file' }] });
  },
);

test("serves uploads while another account's uploads stall, and after they abort", async ({
  scenario,
  server,
}) => {
  const [stallingPlayer, player] = await scenario.createPlayers(2);
  const file = await createImage();
  const stalledRequests = Array.from({ length: 5 }, () =>
    startUpload(server, stallingPlayer, 'PUT /me/photo', { byteCount: 15 * MEGABYTE }),
  );
  // The first response comes after the server has received the stalled requests.
  await player.callApi('PUT /me/photo', { file });
  expect((await player.sendRequest('PUT /me/photo', { file })).status).toBe(200);

  for (const request of stalledRequests) request.destroy();
  expect((await stallingPlayer.sendRequest('PUT /me/photo', { file })).status).toBe(200);
});

test.for([
  [
    'more than 16,384 pixels on one side',
    () => createImageBuilder({ width: 16_385, height: 1 }).png(),
    { code: 'photo_edge_exceeded', limit: 16_384 },
  ],
  [
    'an interlaced 16-bit encoding of more than 16 megapixels',
    () =>
      createImageBuilder({ width: 4001, height: 4000 })
        .ensureAlpha()
        .toColourspace('rgb16')
        .png({ progressive: true, compressionLevel: 1 }),
    { code: 'photo_resolution_exceeded', maxMegapixels: 16 },
  ],
])('refuses a photo with %s', async ([, createBuilder, expectedError], { scenario }) => {
  const player = await scenario.createPlayer();
  const file = await createBuilder().toBuffer();
  expect((await player.sendRequest('PUT /me/photo', { file })).error).toMatchObject(expectedError);
});

test.for([
  ['name', 80, 'PATCH /clubs/:clubId/settings', (size) => ({ body: { name: 'ა'.repeat(size) } })],
  [
    'description',
    2000,
    'PATCH /clubs/:clubId/settings',
    (size) => ({ body: { description: 'ა'.repeat(size) } }),
  ],
  ['limit', 100, 'GET /clubs', (size) => ({ query: { limit: size } })],
])(
  'accepts a %s of size %i, and names that limit for a larger one',
  async ([field, limit, routeKey, buildInput], { scenario, server }) => {
    const { caller, input } = await prepareRequest({ scenario, server }, routeKey, 'manager');
    const getError = async (size) =>
      (await caller.sendRequest(routeKey, { ...input, ...buildInput(size) })).error;
    expect(await getError(limit)).toBeUndefined();
    expect(await getError(limit + 1)).toMatchObject({ status: 400, issues: [{ field, limit }] });
  },
);

test("limits an account's writes per minute, but not its reads or other accounts", async () => {
  const server = await startTestServer({ environment: { WRITES_PER_ACCOUNT_PER_MINUTE: '3' } });
  onTestFinished(server.stopServer);
  const [player, otherPlayer] = await createScenario(server).createPlayers(2);
  for (let writeCount = 0; writeCount < 3; writeCount += 1) await player.callApi('PATCH /me');

  const { error, headers } = await player.sendRequest('PATCH /me');
  expect(error).toMatchObject({ status: 429, code: 'write_limit_reached', limit: 3 });
  expect(headers.get('retry-after')).toBe(String(error.retryAfterSeconds));
  expect((await player.sendRequest('GET /me')).status).toBe(200);
  expect((await otherPlayer.sendRequest('PATCH /me')).status).toBe(200);

  const nextMinuteMs = performance.now() + 60_000;
  const timeSpy = vi.spyOn(performance, 'now').mockReturnValue(nextMinuteMs);
  onTestFinished(() => timeSpy.mockRestore());
  expect((await player.sendRequest('PATCH /me')).status).toBe(200);
});

test('limits the scoreboard codes that one address can try in a minute', async () => {
  const server = await startTestServer();
  onTestFinished(server.stopServer);
  const { anonymous } = createScenario(server);
  const statuses = [];
  for (let attemptIndex = 0; attemptIndex <= 120; attemptIndex += 1) {
    const params = { code: `code${attemptIndex}` };
    statuses.push((await anonymous.sendRequest('GET /scoreboard-codes/:code', { params })).status);
  }

  expect(statuses).toEqual([...Array(120).fill(404), 429]);
});
