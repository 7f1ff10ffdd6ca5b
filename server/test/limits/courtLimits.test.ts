import { addDays, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { expect, vi } from 'vitest';
import {
  bookLesson,
  createCoach,
  createLessonScenario,
  listNotificationTypes,
  tryBookLesson,
} from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { bookUnpaidLimit, countOutcomes, createClubs, trustPlayer } from '../support/limits.ts';
import { buildUserInput } from '../support/moderation.ts';
import { LATE_TIME, payByCard, tryBookCourt } from '../support/orders.ts';
import { buildSlot, TODAY, TOMORROW } from '../support/slots.ts';
import { buildTournament, createTournament } from '../support/tournaments.ts';

const HOURS_REFUSAL = { code: 'unpaid_hours_limit_reached', details: { limit: 12 } };

const sendTournament = (organiser, club, options?) =>
  organiser.sendRequest('POST /tournaments', { body: buildTournament(club, options) });

/** Returns the refusals of 60, 90 and 120 minutes. */
async function listQuotedRefusals(player, club) {
  const { courtId, startsAt } = buildSlot(club);
  const input = { params: { courtId }, query: { startsAt } };
  const { options } = await player.callApi('GET /courts/:courtId/quote', input);
  return options.map(({ refusals }) => refusals);
}

async function getLessonRefusals(user, club, { lessonTypeId }) {
  const input = { params: { clubId: club.id }, query: { lessonTypeId } };
  return (await user.callApi('GET /clubs/:clubId/lesson-quote', input)).refusals;
}

test('gives one account 2 tournaments and 12 unpaid hours across 30 clubs, and tells their staff', async ({
  scenario,
}) => {
  const clubs = await createClubs(scenario, 30, { courtCount: 4 });
  const staff = [
    await scenario.createManager(clubs[0]),
    await scenario.createReceptionist(clubs[0]),
  ];
  const player = await scenario.createPlayer();

  const tournamentOutcomes = await countOutcomes(60, (index) =>
    sendTournament(player, clubs[Math.floor(index / 2)], {
      startTime: index % 2 ? '21:00' : '17:00',
      durationMinutes: 240,
      maxPlayers: 16,
    }),
  );
  const bookingOutcomes = await countOutcomes(30, (index) =>
    player.sendRequest('POST /bookings', {
      body: buildSlot(clubs[index], { startTime: '10:00', durationMinutes: 120 }),
    }),
  );

  expect(tournamentOutcomes).toEqual({ accepted: 2, court_tournament_limit_reached: 58 });
  expect(bookingOutcomes).toEqual({ accepted: 6, unpaid_hours_limit_reached: 24 });
  for (const member of staff)
    expect(await listNotificationTypes(member)).toEqual(Array(2).fill('clubs.tournamentBooked'));
});

test('accepts 12 unpaid hours of concurrent bookings at different clubs', async ({ scenario }) => {
  const [clubs, player] = [await createClubs(scenario, 8), await scenario.createPlayer()];
  const lock = await scenario.acquireRowLock('users', player.id);
  const requests = clubs.map((club) => tryBookCourt(player, club, { durationMinutes: 120 }));
  await lock.waitForBlockedTransactions(clubs.length);
  await lock.releaseLock();

  expect((await Promise.all(requests)).filter(Boolean)).toEqual(Array(2).fill(HOURS_REFUSAL.code));
});

test('quotes the limit per duration, and frees hours on a cancellation, a payment and a start', async ({
  scenario,
  clock,
}) => {
  const [club, player] = [await scenario.createClub(), await scenario.createPlayer()];
  const [startedBooking, cancelledBooking, paidBooking] = await bookUnpaidLimit(scenario, player);
  const listCashRefusals = async () =>
    (await listQuotedRefusals(player, club)).map(({ cash }) => cash);
  expect(await listQuotedRefusals(player, club)).toEqual(
    Array(3).fill({ cash: HOURS_REFUSAL, card: null }),
  );

  await player.cancelBooking(cancelledBooking.id);
  await player.bookCourt(buildSlot(club, { startTime: '16:00' }));
  expect(await listCashRefusals()).toEqual([null, HOURS_REFUSAL, HOURS_REFUSAL]);
  await payByCard(scenario, player, paidBooking.id, paidBooking.priceTetri);
  await player.bookCourt(buildSlot(club, { startTime: '21:00', durationMinutes: 120 }));
  expect(await listCashRefusals()).toEqual([null, HOURS_REFUSAL, HOURS_REFUSAL]);
  clock.setTime(new Date(startedBooking.startsAt));
  expect(await listCashRefusals()).toEqual([null, null, null]);
});

test('allows a card hold at the limit, but not its change to payment at the club', async ({
  scenario,
}) => {
  const [club, player] = [await scenario.createClub(), await scenario.createPlayer()];
  await bookUnpaidLimit(scenario, player);
  const { id: orderId, payment } = await player.bookCourt(buildSlot(club), 'card');

  expect((await player.getOrder(orderId)).refusals).toEqual({ cash: HOURS_REFUSAL, card: null });
  const { error } = await player.sendRequest('POST /orders/:orderId/confirmation', {
    params: { orderId },
  });
  expect(error.code).toBe(HOURS_REFUSAL.code);
  await scenario.finalizePayment(payment.id);
  expect((await player.getBooking(orderId)).status).toBe('confirmed');
});

test('counts a lesson request in the unpaid hours until it expires', async ({
  server,
  scenario,
  clock,
}) => {
  const { club, coach, student } = await createLessonScenario(server, scenario, {
    isAutoAccepting: false,
  });
  const [booking] = await bookUnpaidLimit(scenario, student);
  expect(await getLessonRefusals(student, club, coach)).toEqual({
    cash: HOURS_REFUSAL,
    card: null,
  });
  expect(await tryBookLesson(student, coach.buildLesson())).toBe(HOURS_REFUSAL.code);

  await student.cancelBooking(booking.id);
  expect((await bookLesson(student, coach.buildLesson())).status).toBe('requested');
  expect(await tryBookCourt(student, club, { durationMinutes: 90 })).toBe(HOURS_REFUSAL.code);
  clock.advanceMinutes(MINUTES_PER_DAY);
  expect(await tryBookCourt(student, club, { durationMinutes: 90 })).toBeUndefined();
});

test.for(['staff', 'trusted'])(
  'exempts what a %s account books at that club, and only there',
  async (role, { scenario }) => {
    const [club, otherClub] = await createClubs(scenario, 2);
    const player = await (role === 'staff'
      ? scenario.createReceptionist(club)
      : scenario.createPlayer());
    if (role === 'trusted') await trustPlayer(scenario, club, player);
    for (let index = 0; index < 7; index += 1) {
      const date = addDays(TOMORROW, index);
      await player.bookCourt(buildSlot(club, { date, startTime: '08:00', durationMinutes: 120 }));
      await createTournament(scenario, { club, organiser: player, date, startTime: '12:00' });
    }

    await bookUnpaidLimit(scenario, player);
    expect((await sendTournament(player, otherClub, { date: TOMORROW })).status).toBe(201);
    expect(await tryBookCourt(player, otherClub)).toBe(HOURS_REFUSAL.code);
    expect(await tryBookCourt(player, club)).toBeUndefined();
  },
);

test("refuses to move a third tournament off its organiser's own booking", async ({ scenario }) => {
  const [club, ...otherClubs] = await createClubs(scenario, 3, { courtCount: 1 });
  const organiser = await scenario.createPlayer();
  const first = await createTournament(scenario, { club: otherClubs[0], organiser });
  await createTournament(scenario, { club: otherClubs[1], organiser });
  await organiser.bookCourt(buildSlot(club, { durationMinutes: 120 }));
  const third = await createTournament(scenario, { club, organiser });
  const body = { startsAt: buildTournament(club, { date: TOMORROW }).startsAt };
  const code = 'court_tournament_limit_reached';

  const { refusals } = await organiser.callApi('GET /clubs/:clubId/tournament-quote', {
    params: { clubId: club.id },
    query: { ...body, durationMinutes: 120, tournamentId: third.id },
  });
  expect(refusals).toEqual({ withCourts: { code, details: { limit: 2 } }, withoutCourts: null });
  expect(await third.getErrorCode('PATCH', { body })).toBe(code);
  expect(await first.getErrorCode('PATCH', { body })).toBeUndefined();
  await first.callApi('POST /cancellation');
  expect(await third.getErrorCode('PATCH', { body })).toBeUndefined();
});

test('limits the lessons that a coach enters to 60 court hours, unless trusted', async ({
  server,
  scenario,
}) => {
  const { club, coach } = await createLessonScenario(server, scenario);
  function enterLesson(index) {
    const slot = {
      date: addDays(TOMORROW, index % 10),
      startTime: `${10 + Math.floor(index / 10)}:00`,
    };
    const body = { ...coach.buildLesson(slot), customerName: 'Dato' };
    return coach.sendRequest('POST /me/coach/lessons', { body });
  }

  expect(await countOutcomes(61, enterLesson)).toEqual({
    accepted: 60,
    entered_lesson_limit_reached: 1,
  });
  const lesson = await scenario.db.selectFrom('lessons').select('id').executeTakeFirst();
  await coach.setCashPayment(lesson);
  const { refusal } = await coach.callApi('GET /me/coach/schedule-quote', {
    query: {
      kind: 'enteredLesson',
      clubId: club.id,
      sport: 'padel',
      date: TOMORROW,
      startMinute: 1200,
      durationMinutes: 60,
    },
  });
  expect(refusal.code).toBe('entered_lesson_limit_reached');
  expect(await tryBookCourt(coach, club)).toBeUndefined();
  await trustPlayer(scenario, club, coach);
  expect((await enterLesson(60)).status).toBe(201);
});

test('opens 10 bank orders an hour for 300 restarted checkouts, on every path', async ({
  server,
  scenario,
  payments,
  clock,
}) => {
  const { club, coach, student } = await createLessonScenario(server, scenario);
  const { id } = await student.bookCourt(buildSlot(club, { courtIndex: 1 }));
  const createPayment = vi.spyOn(payments, 'createPayment');
  const body = buildSlot(club, { paymentMethod: 'card' });
  const code = 'checkout_limit_reached';

  expect(await countOutcomes(300, () => student.sendRequest('POST /bookings', { body }))).toEqual({
    accepted: 10,
    [code]: 290,
  });
  clock.advanceMinutes(59);
  expect(await tryBookLesson(student, coach.buildLesson({ paymentMethod: 'card' }))).toBe(code);
  await expect(student.openCheckout(id, 7000)).rejects.toThrow(code);
  const refusals = { cash: null, card: { code, details: { limit: 10, waitMinutes: 1 } } };
  expect((await listQuotedRefusals(student, club))[0]).toEqual(refusals);
  expect((await student.getOrder(id)).refusals).toEqual(refusals);
  expect(createPayment).toHaveBeenCalledTimes(10);

  clock.advanceMinutes(1);
  expect((await student.openCheckout(id, 7000)).status).toBe('pending');
});

test('cancels the unpaid future orders of a suspended account, with no fee', async ({
  server,
  scenario,
  clock,
}) => {
  const { club, coach, student, otherStudent } = await createLessonScenario(server, scenario, {
    clubOptions: { chargesLateCancellations: true, maxUnpaidBookings: 4 },
  });
  const startedBooking = await student.bookCourt(buildSlot(club, { startTime: '08:30' }));
  const unpaidBooking = await student.bookCourt(buildSlot(club));
  const paidBooking = await student.bookCourt(buildSlot(club, { courtIndex: 1 }));
  await payByCard(scenario, student, paidBooking.id, 7000);
  const lesson = await bookLesson(student, coach.buildLesson());
  const admin = await scenario.createAdmin();

  clock.setTime(new Date(LATE_TIME));
  await admin.callApi('PUT /admin/users/:userId/suspension', buildUserInput(student));

  const expectedCancellation = {
    status: 'cancelled',
    cancellationReason: 'account_suspended',
    dueTetri: 0,
  };
  expect(
    await Promise.all(
      [startedBooking, paidBooking, unpaidBooking, lesson].map(({ id }) => admin.getOrder(id)),
    ),
  ).toMatchObject([
    { status: 'confirmed' },
    { status: 'confirmed' },
    expectedCancellation,
    expectedCancellation,
  ]);
  expect(await listNotificationTypes(coach)).toContain('lessons.cancelled');
  expect(await tryBookCourt(otherStudent, club)).toBeUndefined();
});

test('refuses nothing to a player with three games, a lesson and a tournament a week', async ({
  server,
  scenario,
  clock,
}) => {
  const [firstClub, secondClub] = await createClubs(scenario, 2);
  const coach = await createCoach(server, scenario, { clubs: [secondClub] });
  const player = await scenario.createPlayer();
  const bindGame = (club) => async (date) => {
    const { id } = await player.bookCourt(buildSlot(club, { date, durationMinutes: 90 }));
    const body = {
      bookingId: id,
      matchType: 'competitive',
      minRatingMilli: 1000,
      maxRatingMilli: 7000,
    };
    return player.sendRequest('POST /matches', { body });
  };
  const weekdayActions = [
    bindGame(firstClub),
    (date) => player.sendRequest('POST /lessons', { body: coach.buildLesson({ date }) }),
    bindGame(secondClub),
    bindGame(firstClub),
    (date) => sendTournament(player, firstClub, { date }),
  ];

  // At 21:00 after each one, the player books the same time a week ahead.
  const outcomes = await countOutcomes(30, (index) => {
    const date = addDays(TODAY, 7 * Math.floor(index / 5) + (index % 5));
    clock.setTime(new Date(`${date}T21:00:00+04:00`));
    return weekdayActions[index % 5](addDays(date, 7));
  });
  expect(outcomes).toEqual({ accepted: 30 });
});
