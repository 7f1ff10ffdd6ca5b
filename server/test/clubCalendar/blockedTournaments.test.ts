import { expect } from 'vitest';
import { listNotificationTypes } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

test('takes only the blocked court from a tournament, reduces its charge and notifies', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario, { courtCount: 4 });
  const tournament = await createTournament(scenario, { club, maxPlayers: 16, players: [player] });
  const courtIds = [club.courts[1].id];
  expect(await desk.previewCourtBlock(courtIds, { startMinute: 1170 })).toMatchObject({
    cancellations: [],
    displacements: [{ outcome: 'reduced' }],
    tournaments: [{ isCancelled: false, lostCourtNames: ['Court 2'], reductionTetri: 14_000 }],
  });

  await desk.createCourtBlock({ courtIds, startTime: '19:30' });
  expect(await tournament.getDetails()).toMatchObject({
    status: 'open',
    courts: [{ name: 'Court 1' }, { name: 'Court 3' }, { name: 'Court 4' }],
    courtPriceTetri: 42_000,
  });
  expect(await desk.describeCourt(FRIDAY, club.courts[0])).toEqual(['tournament 18:00-20:00']);
  expect(await desk.describeCourt(FRIDAY, club.courts[1])).toEqual(['Rain 19:30-22:00']);
  expect(await listNotificationTypes(player)).toEqual(['tournaments.courtsWithdrawn']);
  expect(await tournament.organiser.listNotifications()).toMatchObject([
    { body: expect.stringMatching(/closed Court 2\. The courts cost 140\s₾ less/) },
  ]);
});

test('previews and cancels a whole King of the Hill that lacks a court for four players', async ({
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const tournament = await createTournament(scenario, { club, format: 'king_of_hill' });
  const courtIds = [club.courts[1].id];
  expect((await desk.previewCourtBlock(courtIds)).tournaments).toMatchObject([
    { id: tournament.id, isCancelled: true },
  ]);
  await desk.createCourtBlock({ courtIds });
  expect((await tournament.getDetails()).status).toBe('cancelled');
  expect(await desk.describeCourt(FRIDAY, club.courts[0])).toEqual([]);
});

test('keeps a tournament that was started early, and lists it with the other games in progress', async ({
  scenario,
  clock,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const tournament = await createTournament(scenario, { club, guestCount: 8 });
  const booking = await desk.createBooking({ startTime: '17:00', courtIndex: 1 });
  clock.setTime(buildTbilisiTime(FRIDAY, '17:50'));
  await tournament.startRound(1);
  const courtIds = [club.courts[1].id];
  expect(await desk.previewCourtBlock(courtIds)).toMatchObject({
    displacements: [],
    tournaments: [],
    startedEntries: [{ id: booking.id }, { id: tournament.id }],
  });
  await desk.createCourtBlock({ courtIds });
  expect((await tournament.getDetails()).status).toBe('running');
  expect(await desk.describeCourt(FRIDAY, club.courts[1])).toEqual([
    'booking 17:00-18:00',
    'tournament 18:00-20:00',
    'Rain 20:00-22:00',
  ]);
});

test.for([
  [2, { status: 'open', courtPriceTetri: 14_000 }],
  [1, { status: 'cancelled', courtPriceTetri: 0 }],
])(
  'cancels the linked booking of a tournament on %i courts, and leaves %j',
  async ([courtCount, expected], { scenario }) => {
    const { club, desk, player } = await createFrontDesk(scenario, { courtCount });
    const booking = await player.bookCourt(buildSlot(club, { durationMinutes: 120 }));
    const tournament = await createTournament(scenario, { club, organiser: player });
    const courtIds = [booking.court.id];
    expect(await desk.previewCourtBlock(courtIds)).toMatchObject({
      displacements: [{ entry: { id: booking.id }, outcome: 'cancelled' }],
      tournaments: [{ isCancelled: expected.status === 'cancelled', reductionTetri: 0 }],
    });
    await desk.createCourtBlock({ courtIds });
    expect(await tournament.getDetails()).toMatchObject(expected);
    expect((await player.getBooking(booking.id)).status).toBe('cancelled');
  },
);
