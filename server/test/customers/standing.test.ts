import { expect } from 'vitest';
import { createCoach, tryBookLesson } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildMatch, createMatch } from '../support/matches.ts';
import { tryBookCourt } from '../support/orders.ts';
import { buildSlot, TOMORROW } from '../support/slots.ts';
import { buildTournament, createTournament } from '../support/tournaments.ts';

const tryCreateTournament = async (user, club, options?) =>
  (await user.sendRequest('POST /tournaments', { body: buildTournament(club, options) })).error
    ?.code;

test("refuses a banned player's bookings, lessons, matches and tournaments at that club until the ban is removed", async ({
  server,
  scenario,
}) => {
  const { club, desk, manager, player } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const match = await createMatch(club, [manager]);
  const tournament = await createTournament(scenario, { club, date: TOMORROW });
  const hold = await player.bookCourt(buildSlot(club, { startTime: '12:00' }), 'card');
  const { customerId } = await desk.getBooking(hold.id);
  await desk.updateCustomer(customerId, { isBanned: true });
  await desk.updateCustomer(customerId, { isBanned: true });
  expect(await desk.searchCustomers({ filter: 'banned' })).toMatchObject([{ name: 'Nino' }]);

  expect([
    await tryBookCourt(player, club),
    (
      await player.sendRequest('POST /orders/:orderId/confirmation', {
        params: { orderId: hold.id },
      })
    ).error?.code,
    await tryBookLesson(player, coach.buildLesson()),
    (await player.sendRequest('POST /matches', { body: buildMatch(club) })).error?.code,
    (await match.takeSeat(player, 1)).error?.code,
    await tryCreateTournament(player, club),
    await tournament.getErrorCode('POST /entries', { user: player }),
  ]).toEqual(Array(7).fill('banned_from_club'));
  expect(await tryBookCourt(player, await scenario.createClub())).toBeUndefined();

  await desk.updateCustomer(customerId, { isBanned: false });
  expect(await tryBookCourt(player, club)).toBeUndefined();
});

test('refuses what staff or a coach enter for a banned number that has no account', async ({
  server,
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const contact = { customerName: 'Dato', customerPhone: '555123456' };
  const { customerId } = await desk.createBooking({ ...contact, startTime: '08:00' });
  const { id } = await desk.createBooking({ startTime: '09:00' });
  await desk.updateCustomer(customerId, { isBanned: true });

  const refusals = [
    await desk.createBooking(contact),
    await desk.createBooking({ customerId }),
    await desk.updateBooking(id, contact),
    (await coach.sendRequest('POST /me/coach/lessons', { body: coach.buildLesson(contact) })).body,
  ];
  expect(refusals.map(({ code }) => code)).toEqual(Array(4).fill('customer_banned'));
});

test('keeps a ban after its account is deleted, until a manager removes it on a new record', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const { phone } = player;
  await desk.updateCustomer(await scenario.linkCustomer(club, player), { isBanned: true });
  await player.callApi('DELETE /me');
  const newAccount = await scenario.createPlayer({ phone });
  expect(await tryBookCourt(newAccount, club)).toBe('banned_from_club');
  const { id } = await desk.createBooking({ startTime: '09:00' });
  expect((await desk.updateBooking(id, { customerPhone: phone })).code).toBe('customer_banned');

  const customer = await desk.sendClubRequest('POST /clubs/:clubId/customers', {
    body: { name: 'Nino', phone },
  });
  expect(customer).toMatchObject({ isBanned: true, isLinked: false });
  await desk.updateCustomer(customer.id, { isBanned: false });
  expect(await tryBookCourt(newAccount, club)).toBeUndefined();
});

test('exempts a trusted customer from the unpaid and tournament limits, at that club only', async ({
  server,
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario, { maxUnpaidBookings: 1 });
  const otherClub = await scenario.createClub({ maxUnpaidBookings: 1 });
  await desk.updateCustomer(await scenario.linkCustomer(club, player), { isTrusted: true });
  async function listErrorCodes(venue) {
    const coach = await createCoach(server, scenario, { clubs: [venue] });
    await player.bookCourt(buildSlot(venue, { startTime: '08:00' }));
    return [
      await tryBookCourt(player, venue, { startTime: '09:00' }),
      await tryBookLesson(player, coach.buildLesson()),
      await tryCreateTournament(player, venue, { durationMinutes: 270 }),
    ];
  }
  expect(await listErrorCodes(club)).toEqual([undefined, undefined, undefined]);
  expect(await listErrorCodes(otherClub)).toEqual([
    'unpaid_limit_reached',
    'unpaid_limit_reached',
    'tournament_too_long',
  ]);
});
