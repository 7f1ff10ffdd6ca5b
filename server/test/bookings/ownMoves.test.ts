import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createMatch } from '../support/matches.ts';
import {
  createUnpaidBooking,
  LATE_TIME,
  listCharges,
  payByCard,
  tryBookCourt,
} from '../support/orders.ts';
import { createSharedBooking, describeLatestNotification, sendMove } from '../support/shares.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY, TOMORROW } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

const previewMove = (player, bookingId, body) =>
  player.previewEffects('PATCH /bookings/:bookingId', { params: { bookingId }, body });

test('reprices a moved booking, makes a higher price due, and returns a lower one at the end', async ({
  scenario,
  clock,
}) => {
  const { id, club, player } = await createUnpaidBooking(scenario);
  await payByCard(scenario, player, id, 7000);
  const longerSlot = buildSlot(club, { startTime: '18:30', durationMinutes: 90 });
  for (let attemptIndex = 0; attemptIndex < 2; attemptIndex += 1)
    expect((await sendMove(player, id, longerSlot)).body).toMatchObject({
      priceTetri: 10_500,
      dueTetri: 3500,
      remainingMoveCount: 4,
    });
  expect(listCharges(await player.getOrder(id))).toEqual([
    ['court', 7000],
    ['extension', 3500],
  ]);

  const cheaperSlot = buildSlot(club, { startTime: '10:00', courtIndex: 1 });
  expect(await previewMove(player, id, cheaperSlot)).toEqual([
    { type: 'bookingRepriced', params: { oldPriceTetri: 10_500, priceTetri: 5000 } },
    { type: 'moneyReturnedAfterEnd', params: { route: 'card', amountTetri: 2000 } },
    {
      type: 'freeCancellationMoved',
      params: { deadline: buildTbilisiTime('2027-03-04', '10:00') },
    },
  ]);
  const { body: booking } = await sendMove(player, id, cheaperSlot);
  expect(await tryBookCourt(player, club, { startTime: '18:30' })).toBeUndefined();
  clock.setTime(booking.endsAt);
  await scenario.runJobs();
  expect(await player.getOrder(id)).toMatchObject({
    paidTetri: 5000,
    refunds: [{ amountTetri: 2000 }],
  });
});

test('refuses a slot that is taken, repriced, of another sport or club, or too far ahead', async ({
  scenario,
}) => {
  const { id, club, desk, player, startsAt } = await createUnpaidBooking(scenario);
  await desk.createBooking({ startTime: '20:00' });
  await scenario.db
    .updateTable('courts')
    .set({ sport: 'tennis' })
    .where('id', '=', club.courts[1].id)
    .execute();
  const slotByCode = {
    slot_taken: buildSlot(club, { startTime: '19:30' }),
    price_changed: buildSlot(club, { startTime: '10:00', expectedPriceTetri: 7000 }),
    booking_sport_mismatch: buildSlot(club, { courtIndex: 1 }),
    not_found: buildSlot(await scenario.createClub()),
    beyond_booking_horizon: buildSlot(club, { date: '2027-04-01' }),
    slot_started: buildSlot(club, { date: TODAY, startTime: '09:00' }),
    value_changed: buildSlot(club, { startTime: '10:00', expected: { startsAt: LATE_TIME } }),
  };
  for (const [code, slot] of Object.entries(slotByCode))
    expect((await sendMove(player, id, slot)).error.code).toBe(code);
  expect(await player.getBooking(id)).toMatchObject({
    startsAt,
    priceTetri: 7000,
    remainingMoveCount: 5,
  });
});

test("refuses a booking that is the club's, in a tournament, moved too often or past its deadline", async ({
  scenario,
  clock,
}) => {
  const { id, club, desk, player } = await createUnpaidBooking(scenario, { maxUnpaidBookings: 5 });
  const tryMove = async (bookingId, startTime = '16:00') =>
    (await sendMove(player, bookingId, buildSlot(club, { startTime }))).error?.code;
  const deskBooking = await desk.createBooking({ startTime: '22:00', customerPhone: player.phone });
  expect(await tryMove(deskBooking.id)).toBe('booking_made_by_club');

  const usedBooking = await player.bookCourt(buildSlot(club, { date: '2027-03-06' }));
  await createTournament(scenario, { club, organiser: player, players: [], date: '2027-03-06' });
  expect(await tryMove(usedBooking.id)).toBe('booking_in_tournament');

  for (const startTime of ['10:00', '11:00', '12:00', '13:00', '14:00'])
    expect(await tryMove(id, startTime)).toBeUndefined();
  expect(await tryMove(id)).toBe('move_limit_reached');

  const otherBooking = await player.bookCourt(buildSlot(club));
  await scenario.banPlayer(club, player);
  expect(await tryMove(otherBooking.id)).toBe('banned_from_club');
  clock.setTime(LATE_TIME);
  expect(await tryMove(otherBooking.id)).toBe('move_deadline_passed');
});

test('applies the unpaid limit only to a move that adds unpaid time', async ({ scenario }) => {
  const { id, club, player } = await createUnpaidBooking(scenario, { maxUnpaidBookings: 1 });
  await payByCard(scenario, player, id, 7000);
  const unpaidBooking = await player.bookCourt(buildSlot(club, { courtIndex: 1 }));
  expect((await sendMove(player, id, buildSlot(club, { durationMinutes: 90 }))).error.code).toBe(
    'unpaid_limit_reached',
  );
  expect((await sendMove(player, id, buildSlot(club, { startTime: '20:00' }))).status).toBe(200);
  expect(
    (await sendMove(player, unpaidBooking.id, buildSlot(club, { durationMinutes: 120 }))).status,
  ).toBe(200);
});

test("counts the booking's own time as free in its booker's grid, and under the gap rule", async ({
  scenario,
}) => {
  const { id, club, player } = await createUnpaidBooking(scenario, { avoidsGaps: true });
  const slot = buildSlot(club, { startTime: '19:30' });
  async function listStarts(caller) {
    const input = { params: { clubId: club.id }, query: { date: FRIDAY, movedBookingId: id } };
    return (await caller.callApi('GET /clubs/:clubId/availability', input)).courts[0].slots.map(
      ({ startsAt }) => startsAt,
    );
  }
  expect(await listStarts(player)).toEqual(
    expect.arrayContaining([buildTbilisiTime(FRIDAY, '18:30'), slot.startsAt]),
  );
  expect(await listStarts(await scenario.createPlayer())).not.toContain(slot.startsAt);
  expect((await sendMove(player, id, slot)).status).toBe(200);
});

test('moves the match with no new grace period, and lets its players leave with their shares for 24 hours', async ({
  scenario,
  clock,
}) => {
  const { id, club, booker, friends, match, payShare, listPaidAmounts } = await createSharedBooking(
    scenario,
    { freeCancellationHours: 48 },
  );
  const slot = buildSlot(club, { date: TOMORROW });
  for (const friend of friends) await payShare(friend);
  await createMatch(club, [friends[2]], { startsAt: slot.startsAt });
  expect((await previewMove(booker, id, slot)).map(({ type }) => type)).toEqual([
    'shareReturned',
    'matchMoved',
    'seatLost',
    'freeCancellationLost',
  ]);
  expect((await sendMove(booker, id, slot)).body.freeCancellationUntil).toBe(
    buildTbilisiTime('2027-02-28', '18:00'),
  );
  expect(await Promise.all(friends.slice(1).map(describeLatestNotification))).toEqual([
    ['matches.movedWithFreeSeat', expect.stringContaining('A share is now 17.50 ₾')],
    ['matches.movedWithConflict', 'Goes back to your card: 17.50 ₾'],
  ]);

  const laterPlayer = await scenario.createPlayer();
  await match.joinMatch(laterPlayer);
  await payShare(laterPlayer);
  clock.advanceMinutes(24 * 60);
  for (const player of [laterPlayer, friends[0]]) await match.removePlayer(player, player);
  clock.advanceMinutes(1);
  await match.removePlayer(friends[1], friends[1]);
  expect(await listPaidAmounts([...friends, laterPlayer])).toEqual([0, 1750, 0, 1750]);
});
