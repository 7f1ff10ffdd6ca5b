import { expect } from 'vitest';
import { bookPaidLesson, createCoach, getLesson } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

/** Creates a club with a paid lesson at 10:00 and a tournament on both courts at 18:00 on Friday. */
async function createLessonAndTournament(server, scenario) {
  const { club, desk, player } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const lesson = await bookPaidLesson(scenario, player, coach.buildLesson());
  const tournament = await createTournament(scenario, { club, title: 'Cup', guestCount: 3 });

  async function getStatuses() {
    await scenario.runJobs();
    const { status, payment } = await getLesson(player, lesson);
    return [status, payment.status, (await tournament.getDetails()).status];
  }
  return { club, desk, ownerIds: [lesson.id, tournament.id], getStatuses };
}

/** Creates a tournament from 18:00 to 20:00 that links its organiser's booking from 18:30 to 19:30. */
async function createLinkedBooking(scenario) {
  const { club, desk, player } = await createFrontDesk(scenario, { courtCount: 1 });
  const booking = await player.bookCourt(buildSlot(club, { startTime: '18:30' }));
  return {
    desk,
    booking,
    tournament: await createTournament(scenario, { club, organiser: player }),
  };
}

test('shows lessons and tournaments', async ({ server, scenario }) => {
  const { desk } = await createLessonAndTournament(server, scenario);
  const tournament = { kind: 'tournament', title: 'Cup', playerCount: 3, maxPlayers: 8 };
  expect((await desk.getDay(FRIDAY)).entries).toMatchObject([
    { kind: 'lesson', title: 'Levan A.', customerName: 'Nino', courtPriceTetri: 5000 },
    tournament,
    tournament,
  ]);
});

test('cancels each lesson and tournament under a court block once', async ({
  server,
  scenario,
}) => {
  const { desk, ownerIds, getStatuses } = await createLessonAndTournament(server, scenario);
  const { cancellations } = await desk.createCourtBlock({ startTime: '08:00' });
  expect(cancellations.map(({ entry }) => entry.id)).toEqual(ownerIds);
  expect(await getStatuses()).toEqual(['cancelled', 'refunded', 'cancelled']);
  expect((await desk.getDay(FRIDAY)).entries.map(({ kind }) => kind)).toEqual(['block', 'block']);
});

test('lets only its own club cancel a lesson or a tournament', async ({ server, scenario }) => {
  const { desk, ownerIds, getStatuses } = await createLessonAndTournament(server, scenario);
  const revokeReservations = ({ sendClubRequest }) =>
    Promise.all(
      ownerIds.map((ownerId) =>
        sendClubRequest('POST /clubs/:clubId/reservations/:ownerId/revocation', {
          params: { ownerId },
        }),
      ),
    );
  expect(await revokeReservations((await createFrontDesk(scenario)).desk)).toMatchObject([
    { code: 'not_found' },
    { code: 'not_found' },
  ]);
  expect(await getStatuses()).toEqual(['confirmed', 'paid', 'open']);
  await revokeReservations(desk);
  expect(await getStatuses()).toEqual(['cancelled', 'refunded', 'cancelled']);
});

test("does not move a tournament's booking, and cancels the tournament with it", async ({
  scenario,
}) => {
  const { desk, booking, tournament } = await createLinkedBooking(scenario);
  const startsAt = buildTbilisiTime(FRIDAY, '10:00');
  expect((await desk.updateBooking(booking.id, { startsAt })).code).toBe('booking_in_tournament');
  await desk.cancelBooking(booking.id);
  expect((await tournament.getDetails()).status).toBe('cancelled');
});

test('skips the later reservations of a tournament that has started', async ({
  scenario,
  clock,
}) => {
  const { desk } = await createLinkedBooking(scenario);
  clock.setTime(buildTbilisiTime(FRIDAY, '18:10'));
  expect((await desk.createCourtBlock({ startTime: '18:30' })).cancellations).toEqual([]);
  expect((await desk.getDay(FRIDAY)).entries.map(({ kind }) => kind)).toEqual([
    'tournament',
    'booking',
    'tournament',
    'block',
  ]);
});
