import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { buildMatch } from '../support/matches.ts';
import { buildSlot } from '../support/slots.ts';

async function createBooking(scenario) {
  const [club, player] = await Promise.all([scenario.createClub(), scenario.createPlayer()]);
  const booking = await player.bookCourt(buildSlot(club));
  const sendCancellation = (confirmedEffects) =>
    player.sendRequest('POST /bookings/:bookingId/cancellation', {
      params: { bookingId: booking.id },
      headers: { 'confirmed-effects': confirmedEffects },
    });
  return { club, player, booking, sendCancellation };
}

test.for(['none', 'dry-run'])(
  'rolls back a write with confirmed-effects: %s, and commits it with the returned digest',
  async (header, { scenario }) => {
    const { player, booking, sendCancellation } = await createBooking(scenario);

    const { error } = await sendCancellation(header);
    expect(error).toMatchObject({ status: 409, code: 'effects_unconfirmed' });
    expect(error.effects).toEqual([
      {
        type: 'bookingOrderCancelled',
        params: { name: booking.club.name, startsAt: booking.startsAt, endsAt: booking.endsAt },
        outcome: { feeTetri: 0, dueTetri: 0, returns: [] },
      },
    ]);
    expect((await player.getBooking(booking.id)).status).toBe('confirmed');

    expect((await sendCancellation(error.digest)).body.status).toBe('cancelled');
    expect((await sendCancellation(error.digest)).body.status).toBe('cancelled');
  },
);

test('refuses a digest once the write has another effect', async ({ scenario }) => {
  const { club, player, booking, sendCancellation } = await createBooking(scenario);
  const { digest } = (await sendCancellation('dry-run')).error;
  await player.callApi('POST /matches', { body: buildMatch(club, { bookingId: booking.id }) });

  const { error } = await sendCancellation(digest);
  expect(error.effects.map(({ type }) => type)).toEqual([
    'bookingOrderCancelled',
    'matchCancelled',
  ]);
  expect((await player.getBooking(booking.id)).status).toBe('confirmed');
});

test('commits a write without effects, unless it is a dry run', async ({ scenario }) => {
  const [club, player] = await Promise.all([scenario.createClub(), scenario.createPlayer()]);
  const sendBooking = (confirmedEffects) =>
    player.sendRequest('POST /bookings', {
      body: { ...buildSlot(club), paymentMethod: 'cash' },
      headers: { 'confirmed-effects': confirmedEffects, 'idempotency-key': 'key' },
    });

  expect((await sendBooking('dry-run')).error.effects).toEqual([]);
  expect((await sendBooking('none')).status).toBe(201);
});
