import { buildSlot } from './slots.ts';

/** Sends `requestCount` requests in turn, and returns how many had each error code, or `accepted`. */
export async function countOutcomes(requestCount, sendRequest) {
  const outcomeCounts = {};
  for (let index = 0; index < requestCount; index += 1) {
    const { error } = await sendRequest(index);
    const outcome = error?.limitName ?? error?.code ?? 'accepted';
    outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
  }
  return outcomeCounts;
}

export const createClubs = (scenario, clubCount, options?) =>
  Promise.all(Array.from({ length: clubCount }, () => scenario.createClub(options)));

/** Books the account's 12 unpaid hours at two new clubs, and returns the six bookings. */
export async function bookUnpaidLimit(scenario, player) {
  const bookings = [];
  for (const club of await createClubs(scenario, 2)) {
    for (const startTime of ['08:00', '12:00', '14:00'])
      bookings.push(await player.bookCourt(buildSlot(club, { startTime, durationMinutes: 120 })));
  }
  return bookings;
}

export async function trustPlayer(scenario, club, player) {
  const customerId = await scenario.linkCustomer(club, player);
  await scenario.db
    .updateTable('customers')
    .set({ isTrusted: true })
    .where('id', '=', customerId)
    .execute();
}

/** The test server trusts loopback as its proxy, so `address` becomes the client's. */
export const requestCode = ({ anonymous }, phone, address?) =>
  anonymous.sendRequest('POST /auth/phone-codes', {
    body: { phone },
    headers: address && { 'x-forwarded-for': address },
  });

export const submitCode = ({ anonymous }, phone, code, address?) =>
  anonymous.sendRequest('POST /auth/phone-sessions', {
    body: { phone, code },
    headers: address && { 'x-forwarded-for': address },
  });
