import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { createMatch, createMatchOnBooking, listNotificationTypes } from '../support/matches.ts';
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

test('tells the customer what is due again when the desk removes a no-show mark', async ({
  scenario,
  clock,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const player = await scenario.createPlayer();
  const { id } = await player.bookCourt(buildSlot(club));
  clock.setTime(buildTbilisiTime(FRIDAY, '21:00'));
  await desk.setNoShow(id, { isNoShow: true });
  clock.advanceMinutes(30);

  await desk.setNoShow(id, { isNoShow: false });
  await desk.setNoShow(id, { isNoShow: false });
  expect(await player.listNotifications()).toMatchObject([
    { type: 'bookings.noShowRemoved', body: expect.stringMatching(/Unpaid 70\s₾$/) },
    { type: 'bookings.markedNoShow' },
  ]);
});

/** The organiser's first edit has opened a window for `player`, so every later one is held. */
async function createEditedMatch(scenario) {
  const { club, desk } = await createFrontDesk(scenario);
  const [organiser, player] = await scenario.createPlayers(2);
  const match = await createMatchOnBooking(club, [organiser, player]);
  await match.editMatch(organiser, { maxRatingMilli: 5000 });
  const startsAt = buildTbilisiTime(FRIDAY, '20:00');
  const edits = {
    move: () =>
      organiser.callApi('PATCH /bookings/:bookingId', {
        params: { bookingId: match.booking.id },
        body: { ...buildSlot(club), startsAt, expectedPriceTetri: 7000 },
      }),
    deskMove: () =>
      desk.updateBooking(match.booking.id, { startsAt: buildTbilisiTime(FRIDAY, '21:00') }),
    terms: () => match.editMatch(organiser, { maxRatingMilli: 4000 }),
    teams: () =>
      organiser.callApi('PUT /matches/:matchId/seats/:seatIndex/occupant', {
        params: { matchId: match.id, seatIndex: 2 },
        body: { occupantId: player.id },
      }),
  };
  return { player, edits };
}

test.for([
  [['move', 'teams', 'terms'], ['matches.moved'], /20:00.*terms\nThe seats .* changed$/s],
  [['terms', 'teams', 'move'], ['matches.moved'], /20:00.*terms\nThe seats .* changed$/s],
  [['teams', 'terms'], ['matches.termsChanged'], /4\.0.*\nThe seats .* changed$/],
  [['move', 'teams', 'deskMove'], ['matches.moved', 'matches.teamsChanged'], /you play with\.$/],
])(
  'announces every held edit of %j in one notification',
  async ([editNames, expectedTypes, expectedBody], { scenario, clock }) => {
    const { player, edits } = await createEditedMatch(scenario);
    for (const name of editNames) await edits[name]();
    clock.advanceMinutes(10);
    await scenario.runJobs();

    expect(await listNotificationTypes(player)).toEqual(['matches.termsChanged', ...expectedTypes]);
    expect((await player.listNotifications())[0].body).toMatch(expectedBody);
  },
);

test('tells an organiser who no longer sees the booking about its match', async ({ scenario }) => {
  const { club, desk, manager } = await createFrontDesk(scenario);
  const organiser = await scenario.createPlayer();
  const { id: bookingId, customerId } = await manager.callApi('POST /clubs/:clubId/bookings', {
    params: { clubId: club.id },
    body: { ...buildSlot(club), customerName: 'Nino', customerPhone: organiser.phone },
  });
  await organiser.answerLinkRequest(customerId);
  await createMatch(club, [organiser], { bookingId });
  await manager.callApi('PATCH /clubs/:clubId/customers/:customerId', {
    params: { clubId: club.id, customerId },
    body: { phone: '+995599123987' },
  });

  await desk.updateBooking(bookingId, { startsAt: buildTbilisiTime(FRIDAY, '20:00') });
  await desk.updateBooking(bookingId, { priceTetri: 9000 });
  await desk.cancelBooking(bookingId);
  expect((await listNotificationTypes(organiser)).slice(-3)).toEqual([
    'matches.moved',
    'matches.shareChanged',
    'matches.cancelled',
  ]);
});
