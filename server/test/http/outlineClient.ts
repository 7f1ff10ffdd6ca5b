// Plain `fetch` with no use of the contract, as an external script sends its requests.
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { seedDemoData } from '../../dev/seed/index.ts';
import { START_TIME } from '../support/slots.ts';
import { startTestServer } from '../support/testServer.ts';

const SEED_TIMEOUT_MS = 600_000;

let server;

/** Gives the calling test file one server on the demo data, which the functions below address. */
export function registerDemoServerHooks() {
  beforeAll(async () => {
    server = await startTestServer();
    await seedDemoData(server.context);
  }, SEED_TIMEOUT_MS);
  beforeEach(() => setClock(START_TIME));
  afterAll(() => server.stopServer());
}

/** Declares a JSON body even when there is none, as many HTTP clients do. */
export async function sendRequest(route, { token, body, headers } = {}) {
  const [method, path] = route.split(' ');
  const response = await fetch(server.origin + (path.startsWith('/dev') ? '' : '/api/v1') + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, body: await (isJson ? response.json() : response.text()) };
}

export async function callRoute(route, body?, token?) {
  const response = await sendRequest(route, { token, body });
  expect(response.status, `${route}: ${JSON.stringify(response.body)}`).toBeLessThan(300);
  return response.body;
}

export async function setClock(now) {
  await callRoute('PUT /dev/clock', { now });
}

export async function signIn(body, route = 'POST /dev/sessions') {
  const { token, user } = await callRoute(route, body);
  return { id: user.id, token, callRoute: (key, fields?) => callRoute(key, fields, token) };
}

export function createPlayers(playerCount) {
  return Promise.all(Array.from({ length: playerCount }, () => signIn({ ratingMilli: 3000 })));
}

/** Returns the id of Blue Ridge Padel and its courts, with their free hours on `date`. */
export async function getReferenceClub(date) {
  const { cityId } = await (await signIn({ role: 'player' })).callRoute('GET /me');
  const { items } = await callRoute(`GET /clubs?cityId=${cityId}&sport=padel&date=${date}`);
  const clubId = items.find(({ name }) => name === 'Blue Ridge Padel').id;
  const { courts } = await callRoute(
    `GET /clubs/${clubId}/availability?date=${date}&durationMinutes=60`,
  );
  return { clubId, courts };
}

export function findSlot({ slots }, time) {
  return slots.find(({ startsAt }) => startsAt.endsWith(`T${time}:00+04:00`));
}

export function buildBookingRequest(court, time, paymentMethod = 'cash') {
  const { startsAt, priceTetri: expectedPriceTetri } = findSlot(court, time);
  return { courtId: court.id, startsAt, durationMinutes: 60, paymentMethod, expectedPriceTetri };
}
