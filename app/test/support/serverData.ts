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

/** Resolves to the match's id. */
export async function createPrivateMatch({ callApi }, venue) {
  const body = {
    ...venue,
    sport: 'padel',
    matchType: 'friendly',
    visibility: 'private',
    minRatingMilli: 1000,
    maxRatingMilli: 7000,
    isVerifiedOnly: false,
  };
  return (await callApi('POST /matches', { body })).id;
}

/** Creates a new player's unpaid booking on `date`, with a private match in which Otar has a seat. */
export async function createSharedBooking(date) {
  const [booker, friend] = [await createAccount(), await createAccount()];
  friend.session.user = await friend.callApi('PATCH /me', { body: { displayName: 'Otar' } });
  const {
    id: bookingId,
    club,
    startsAt,
  } = await booker.bookCourt(await findFreeSlot(booker, date));
  const matchId = await createPrivateMatch(booker, { clubId: club.id, bookingId, startsAt });
  await friend.callApi('POST /matches/:matchId/players', { params: { matchId } });
  return { booker, friend, bookingId, matchId };
}
