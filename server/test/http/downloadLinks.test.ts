import { routes } from '@padel/core/contract/index.ts';
import { buildRouteUrl } from '@padel/core/contract/route.ts';
import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';
import { prepareRequest, rules } from '../permissions/prepareRequest.ts';
import { test } from '../support/fixtures.ts';
import { createScenario } from '../support/scenario.ts';
import { startTestServer } from '../support/testServer.ts';

const TEMPLATE_ROUTE = 'GET /clubs/:clubId/import-template';

async function createLink(user, routeKey = 'GET /me/export', input?) {
  const body = { path: buildRouteUrl(routeKey, input) };
  return (await user.callApi('POST /download-links', { body })).url;
}

async function fetchStatus(url) {
  const response = await fetch(url);
  await response.arrayBuffer();
  return response.status;
}

test.for(Object.keys(routes).filter((key) => routes[key].downloadType))(
  'serves %s through a link, with the headers that Telegram requires',
  async (routeKey, { scenario, server }) => {
    const [callerKind] = rules[routeKey].allowedCallers;
    const { caller, input } = await prepareRequest({ scenario, server }, routeKey, callerKind);
    const response = await fetch(await createLink(caller, routeKey, input));

    expect(response.status).toBe(200);
    expect(response.headers.get('content-disposition')).toMatch(/^attachment/);
    expect(response.headers.get('access-control-allow-origin')).toBe('https://web.telegram.org');
    expect((await response.arrayBuffer()).byteLength).toBeGreaterThan(0);
  },
);

test('binds the token to its path and query', async ({ scenario }) => {
  const [club, otherClub] = [await scenario.createClub(), await scenario.createClub()];
  const admin = await scenario.createAdmin();
  const input = { params: { clubId: club.id }, query: { language: 'en' } };
  const url = await createLink(admin, TEMPLATE_ROUTE, input);
  const linkToken = new URL(url).searchParams.get('downloadToken');

  expect(await fetchStatus(url)).toBe(200);
  for (const refusedUrl of [
    url.replace(club.id, otherClub.id),
    url.replace('language=en', 'language=ka'),
    url.replace(linkToken, linkToken.slice(0, -4)),
    url.replace(linkToken, admin.token),
    await createLink(admin, 'GET /me'),
  ])
    expect(await fetchStatus(refusedUrl), refusedUrl).toBe(401);
  const headers = { authorization: `Bearer ${linkToken}` };
  expect((await scenario.anonymous.sendRequest('GET /me', { headers })).status).toBe(401);
});

test("applies the linked route's access level", async ({ scenario }) => {
  const params = { clubId: (await scenario.createClub()).id };
  const url = await createLink(await scenario.createPlayer(), TEMPLATE_ROUTE, { params });
  expect(await fetchStatus(url)).toBe(403);
});

test('expires a link after 5 minutes, and with its session', async ({ scenario, clock }) => {
  const player = await scenario.createPlayer();
  const olderUrl = await createLink(player);
  clock.advanceMinutes(4);
  const newerUrl = await createLink(player);
  clock.advanceMinutes(1);
  expect([await fetchStatus(olderUrl), await fetchStatus(newerUrl)]).toEqual([401, 200]);

  await player.callApi('DELETE /auth/session');
  expect(await fetchStatus(newerUrl)).toBe(401);
});

test('creates no link to a path outside the API', async ({ scenario }) => {
  const player = await scenario.createPlayer();
  const { error } = await player.sendRequest('POST /download-links', { body: { path: '/terms' } });
  expect(error.code).toBe('validation_failed');
});

test('does not log the token', async () => {
  const logLines = [];
  const logger = pino({ level: 'debug' }, { write: (line) => logLines.push(line) });
  const server = await startTestServer({ logger });
  onTestFinished(server.stopServer);
  const url = await createLink(await createScenario(server).createPlayer());
  expect(await fetchStatus(url)).toBe(200);

  await expect.poll(() => logLines.join()).toContain('/me/export');
  expect(logLines.join()).not.toContain(new URL(url).searchParams.get('downloadToken'));
});
