import { expect } from 'vitest';
import { createClassScenario } from '../support/classes.ts';
import { bookLesson, createLessonScenario } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import {
  createMatch,
  createMatchOnBooking,
  createPlayedMatch,
  insertPlayedMatch,
  listIds,
  PRIVATE_MATCH,
  STRAIGHT_SETS,
} from '../support/matches.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY, TOMORROW } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

const listItems = async (user, period = 'upcoming') =>
  (await user.callApi('GET /me/agenda', { query: { period } })).items;

test('lists every kind in both sports by start, and no sale', async ({ server, scenario }) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  const { club, desk } = await createFrontDesk(scenario, { courts: [{ sport: 'tennis' }] });
  const tournament = await createTournament(scenario, { players: [student], guestCount: 4 });
  const lesson = await bookLesson(student, coach.buildLesson());
  const booking = await student.bookCourt(buildSlot(club, { date: TOMORROW }));
  const match = await createMatch(tournament.club, [tournament.organiser, student], {
    startsAt: buildTbilisiTime(TODAY, '20:00'),
  });
  const { customerId } = await desk.getBooking(booking.id);
  const purchase = await desk.sellCredit(customerId, { amountTetri: 5000, method: 'cash' });
  expect(purchase.code).toBeUndefined();

  expect(await listItems(student)).toMatchObject([
    { kind: 'match', id: match.id, sport: 'padel', court: null, role: 'player' },
    {
      kind: 'booking',
      id: booking.id,
      sport: 'tennis',
      startsAt: booking.startsAt,
      dueTetri: 7000,
    },
    { kind: 'lesson', id: lesson.id, people: [{ userId: coach.id }], dueTetri: 13_000 },
    { kind: 'tournament', id: tournament.id, capacity: { playerCount: 5, maxPlayers: 8 } },
  ]);
  expect(await listItems(student, 'past')).toEqual([]);
  expect(await listItems(coach)).toMatchObject([
    { id: lesson.id, role: 'coach', people: [{ userId: student.id }], dueTetri: 0 },
  ]);
});

test('lists a class once for its coach, and hides the names that they typed from a student', async ({
  server,
  scenario,
}) => {
  const { coach, student, groupClass } = await createClassScenario(server, scenario);
  const { id } = await groupClass.enrollStudent(student);
  await groupClass.addStudent({ customerName: 'Dato' });
  const expected = {
    classId: groupClass.id,
    title: groupClass.title,
    capacity: { playerCount: 2, maxPlayers: 4 },
  };
  expect(await listItems(student)).toMatchObject([
    {
      ...expected,
      kind: 'enrollment',
      id,
      dueTetri: 4000,
      people: [{ userId: student.id }, { displayName: null }],
    },
  ]);
  expect(await listItems(coach)).toMatchObject([
    {
      ...expected,
      kind: 'class',
      role: 'coach',
      dueTetri: 5000,
      people: [{}, { displayName: 'Dato' }],
    },
  ]);
});

test('merges a booking with its match, and shows its amounts only to the booker', async ({
  scenario,
}) => {
  const [club, players] = [await scenario.createClub(), await scenario.createPlayers(3)];
  const match = await createMatchOnBooking(club, players, PRIVATE_MATCH);
  const expected = {
    kind: 'match',
    id: match.id,
    bookingId: match.booking.id,
    court: { name: 'Court 1' },
  };
  expect(await listItems(players[1])).toMatchObject([
    { ...expected, capacity: { playerCount: 3, maxPlayers: 4 }, priceTetri: 0, dueTetri: 0 },
  ]);
  expect(await listItems(players[0])).toMatchObject([{ ...expected, dueTetri: 7000 }]);

  await match.removePlayer(players[0], players[0]);
  expect(await listItems(players[0])).toMatchObject([{ ...expected, role: 'organiser' }]);

  await match.sendRequest(players[0], 'POST /matches/:matchId/cancellation');
  expect(await listItems(players[0])).toMatchObject([{ kind: 'booking', id: match.booking.id }]);
  expect(await listItems(players[0], 'past')).toEqual([]);
  expect(await listItems(players[1])).toEqual([]);
  expect(await listItems(players[1], 'past')).toMatchObject([
    { id: match.id, status: 'cancelled' },
  ]);
});

test('moves an unfilled match to the history at its end, and a day later shows its booking', async ({
  scenario,
  clock,
}) => {
  const player = await scenario.createPlayer();
  const match = await createMatchOnBooking(await scenario.createClub(), [player], PRIVATE_MATCH);
  clock.setTime(buildTbilisiTime(FRIDAY, '18:59'));
  expect(listIds(await listItems(player))).toEqual([match.id]);

  clock.advanceMinutes(1);
  expect(await listItems(player)).toEqual([]);
  expect(await listItems(player, 'past')).toMatchObject([{ id: match.id, status: 'completed' }]);

  clock.advanceMinutes(24 * 60);
  const expected = [{ id: match.booking.id, status: 'completed', dueTetri: 7000 }];
  expect(await listItems(player, 'past')).toMatchObject(expected);
  await scenario.runJobs();
  expect(await listItems(player, 'past')).toMatchObject(expected);
});

test('shows a card hold only to its student, and drops it when it expires', async ({
  server,
  scenario,
  clock,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  await bookLesson(student, coach.buildLesson({ paymentMethod: 'card' }));
  expect(await listItems(student)).toMatchObject([{ status: 'held', dueTetri: 0 }]);
  expect(await listItems(coach)).toEqual([]);

  clock.advanceMinutes(10);
  expect([await listItems(student), await listItems(student, 'past')]).toEqual([[], []]);
});

test('shows a tournament once, with what its organiser owes for all its courts', async ({
  scenario,
}) => {
  const [club, organiser] = [await scenario.createClub(), await scenario.createPlayer()];
  await organiser.bookCourt(buildSlot(club));
  const { id } = await createTournament(scenario, { club, organiser, players: [organiser] });
  expect(await listItems(organiser)).toMatchObject([{ id, role: 'organiser', dueTetri: 28_000 }]);
});

test('follows a waitlisted entry to the new date of its tournament', async ({
  scenario,
  clock,
}) => {
  const user = await scenario.createPlayer();
  const tournament = await createTournament(scenario, { date: TOMORROW, guestCount: 8 });
  await tournament.callApi('POST /entries', { user });
  const startsAt = buildTbilisiTime(FRIDAY, '18:00');
  await tournament.callApi('PATCH', { body: { startsAt } });

  clock.setTime(buildTbilisiTime(FRIDAY, '10:00'));
  expect(await listItems(user)).toMatchObject([
    { id: tournament.id, startsAt, role: 'waitlisted' },
  ]);
  expect(await listItems(tournament.organiser)).toMatchObject([{ startsAt, role: 'organiser' }]);
});

test("pages the history across kinds, with each score from the caller's side", async ({
  server,
  scenario,
  clock,
}) => {
  const result = { sets: STRAIGHT_SETS, isConfirmed: true };
  const { club, players, match } = await createPlayedMatch(server, scenario, result);
  const player = players[3];
  const ownMatch = await insertPlayedMatch(server, club, players.toReversed(), {
    ...result,
    daysAgo: 2,
  });
  const expectedIds = [match.id, ownMatch.id];
  for (const daysAgo of [3, 4, 5, 6])
    expectedIds.push((await insertPlayedMatch(server, club, players, { daysAgo })).id);
  for (const [matchTime, startTime] of [
    ['11:00', '13:00'],
    ['14:00', '16:00'],
  ]) {
    const { id } = await createMatch(club, [player], {
      startsAt: buildTbilisiTime(TODAY, matchTime),
    });
    expectedIds.unshift(
      (await player.bookCourt(buildSlot(club, { date: TODAY, startTime }))).id,
      id,
    );
  }
  clock.setTime(buildTbilisiTime(TOMORROW, '10:00'));

  const items = [];
  for (let cursor = '0'; cursor;) {
    const page = await player.callApi('GET /me/agenda', {
      query: { period: 'past', limit: 1, cursor },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(listIds(items)).toEqual(expectedIds);
  expect(items.filter(({ score }) => score).map(({ score }) => score.sets[0])).toEqual([
    [3, 6],
    [6, 3],
  ]);
});
