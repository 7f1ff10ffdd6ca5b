import { createApiClient } from '../../../server/test/support/apiClient.ts';
import { callDevRoute } from './renderApp';

/** Returns the session of a new player, or of the demo account of `role`, with an API client. */
export async function createAccount(role?) {
  const session = await callDevRoute('sessions', role ? { role } : { ratingMilli: 3000 });
  return { session, ...createApiClient(process.env.EXPO_PUBLIC_SERVER_URL, session.token) };
}

/** Returns a `POST /bookings` body for the first free hour of Blue Ridge Padel on `date`. */
export async function findFreeSlot({ callApi }, date) {
  const { items } = await callApi('GET /clubs');
  const clubId = items.find(({ name }) => name === 'Blue Ridge Padel').id;
  const { courts } = await callApi('GET /clubs/:clubId/availability', {
    params: { clubId },
    query: { date, durationMinutes: 60 },
  });
  const [{ startsAt, priceTetri }] = courts[0].slots;
  return { courtId: courts[0].id, startsAt, durationMinutes: 60, expectedPriceTetri: priceTetri };
}
