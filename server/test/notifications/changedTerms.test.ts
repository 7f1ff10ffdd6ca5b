import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { createMatchOnBooking, listNotificationTypes } from '../support/matches.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';

test('tells the customer of a booking that is over its new price, but not its new court', async ({
  scenario,
  clock,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const player = await scenario.createPlayer();
  const { id } = await player.bookCourt(buildSlot(club));
  clock.setTime(buildTbilisiTime(FRIDAY, '21:00'));

  await desk.updateBooking(id, { courtId: club.courts[1].id });
  expect(await player.listNotifications()).toEqual([]);
  await desk.updateBooking(id, { priceTetri: 9000 });
  expect(await player.listNotifications()).toMatchObject([
    { type: 'bookings.changedByClub', body: expect.stringMatching(/Court 2.*90\s₾/s) },
  ]);
});

test('keeps a held move when its actor then edits the match', async ({ scenario, clock }) => {
  const club = await scenario.createClub();
  const [organiser, player] = await scenario.createPlayers(2);
  const match = await createMatchOnBooking(club, [organiser, player]);

  await match.editMatch(organiser, { maxRatingMilli: 5000 });
  await organiser.callApi('PATCH /bookings/:bookingId', {
    params: { bookingId: match.booking.id },
    body: {
      ...buildSlot(club),
      startsAt: buildTbilisiTime(FRIDAY, '20:00'),
      expectedPriceTetri: 7000,
    },
  });
  await match.editMatch(organiser, { maxRatingMilli: 4000 });
  clock.advanceMinutes(10);
  await scenario.runJobs();
  expect(await listNotificationTypes(player)).toEqual(['matches.termsChanged', 'matches.moved']);
});
