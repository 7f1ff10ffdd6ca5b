import { sql } from 'kysely';
import { createClass } from './classes.ts';
import { bookPaidLesson, createCoach, createLessonScenario } from './coaches.ts';
import { bookCourtByCard, createDeskClient } from './frontDesk.ts';
import { createImage } from './images.ts';
import { createMatch, insertPlayedMatch, STRAIGHT_SETS } from './matches.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY, TOMORROW } from './slots.ts';
import { createTournament } from './tournaments.ts';

export const IDENTITY = {
  displayName: 'Zviadauri',
  phone: '+995555987654',
  telegramId: '8877665544',
};
export const PUSH_TOKEN = 'ExponentPushToken[personal-device]';

const { displayName, phone } = IDENTITY;
const TEXT = `Ask for ${displayName} on ${phone}`;
const ORGANISER_TEXTS = { description: TEXT, chatUrl: `https://wa.me/${phone}` };
const CUSTOMER = { customerName: displayName, customerPhone: phone, note: `Staff note: ${TEXT}` };

/** Returns the tables, in any schema, with a row that contains one of `texts` as text or as bytes. */
export async function listTablesContaining(db, texts) {
  const searchTexts = texts.flatMap((text) => [
    text.toLowerCase(),
    Buffer.from(text).toString('hex'),
  ]);
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1, 2`.execute(db);
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      select from ${sql.id(schemaname, tablename)} as scanned, unnest(${searchTexts}::text[]) as search_text
      where strpos(lower(scanned::text), search_text) > 0`.execute(db);
    if (rows.length > 0) tableNames.push(`${schemaname}.${tablename}`);
  }
  return tableNames;
}

async function useAccountFeatures({ user, otherPlayer, club }) {
  await user.callApi('POST /auth/phone-codes', { body: { phone, language: 'en' } });
  await user.callApi('PUT /me/push-token', { body: { token: PUSH_TOKEN, platform: 'ios' } });
  await user.callApi('PUT /me/photo', { file: await createImage() });
  await user.callApi('PUT /me/photo', { file: await createImage() });
  await user.callApi('POST /slot-alerts', {
    body: {
      clubId: club.id,
      sport: 'padel',
      date: TOMORROW,
      fromMinute: 1080,
      toMinute: 1140,
      durationMinutes: 60,
    },
  });
  for (const [actor, { id: userId }] of [
    [user, otherPlayer],
    [otherPlayer, user],
  ]) {
    await actor.callApi('PUT /me/blocks/:userId', { params: { userId } });
    await actor.callApi('POST /players/:userId/reports', {
      params: { userId },
      body: { reason: 'abuse', comment: TEXT },
      headers: { 'idempotency-key': actor.displayName },
    });
  }
}

async function useClubFeatures({ scenario, user, club, manager }) {
  const desk = createDeskClient(club, manager);
  const booking = await bookCourtByCard(scenario, user, buildSlot(club));
  const { customerId } = await desk.updateBooking(booking.id, { note: CUSTOMER.note });
  await desk.updateCustomer(customerId, { note: CUSTOMER.note });
  await user.cancelBooking(
    (await bookCourtByCard(scenario, user, buildSlot(club, { startTime: '19:00' }))).id,
  );
  const { id } = await desk.createBooking({ ...CUSTOMER, date: TODAY, startTime: '10:00' });
  const { transfers } = await desk.recordPayment(id, { amountTetri: 5000, method: 'cash' });
  await desk.reverseTransfer(id, transfers[0].id, CUSTOMER.note);
  await desk.sellCredit(customerId, { amountTetri: 2000, method: 'cash' });
  await desk.correctCredit(customerId, { creditTetri: 3000, reason: CUSTOMER.note });
  await scenario.banPlayer(await scenario.createClub({ courtCount: 0 }), user);
  await manager.callApi('POST /clubs/:clubId/imports', {
    params: { clubId: club.id },
    file: Buffer.from(
      `Date,Start,End,Court,Customer,Phone\n${FRIDAY},21:00,22:00,Court 1,${displayName},${phone}`,
    ),
  });
  await manager.callApi('POST /clubs/:clubId/invitations', {
    params: { clubId: club.id },
    body: { phone },
  });
  await user.callApi('POST /clubs', {
    body: { name: 'Hillside Padel', address: '1 Hill Street', cityId: club.cityId, phone },
  });
}

async function useLessonFeatures({ server, scenario, user, otherPlayer, club, coach }) {
  await bookPaidLesson(scenario, user, coach.buildLesson());
  await coach.callApi('POST /me/coach/lessons', {
    body: coach.buildLesson({ ...CUSTOMER, startTime: '12:00' }),
  });
  const { items: linkRequests } = await user.callApi('GET /me/link-requests');
  await user.answerLinkRequest(linkRequests[0].customerId);
  await coach.callApi('POST /verifications', {
    body: { playerId: user.id, sport: 'padel', ratingMilli: 3500 },
  });
  const ownCoach = await createCoach(server, scenario, {
    user,
    clubs: [club],
    bios: { en: TEXT },
    certificate: { certificate: Buffer.from(`%PDF-1.7 ${TEXT}`), certificateFormat: 'pdf' },
  });
  await bookPaidLesson(scenario, otherPlayer, ownCoach.buildLesson({ startTime: '14:00' }));
  const date = '2027-03-08';
  await (await createClass(coach, club, { date })).enrollStudent(user);
  const ownClass = await createClass(ownCoach, club, { date, startTime: '14:00', title: TEXT });
  await ownClass.enrollStudent(otherPlayer);
  await user.callApi('POST /me/coach/lessons', {
    body: ownCoach.buildLesson({
      startTime: '15:00',
      customerName: otherPlayer.displayName,
      customerPhone: otherPlayer.phone,
    }),
  });
}

async function useGameFeatures({ server, scenario, user, otherPlayer, club, coach, manager }) {
  const players = [otherPlayer, coach, user, manager];
  const sets = STRAIGHT_SETS;
  await createMatch(club, [user, otherPlayer], ORGANISER_TEXTS);
  await insertPlayedMatch(server, club, players, { sets, daysAgo: 2, isConfirmed: true });
  await (await insertPlayedMatch(server, club, players, { sets })).disputeResult(user, TEXT);
  const coachMatch = await createMatch(club, [coach], {
    startsAt: buildTbilisiTime(FRIDAY, '22:00'),
    inviteeIds: [user.id],
  });
  await coachMatch.subscribeToSeats(user);
  const { id: bookingId } = await otherPlayer.bookCourt(
    buildSlot(club, { date: TOMORROW, startTime: '08:00' }),
  );
  await createMatch(club, [otherPlayer, user], { bookingId });
  const desk = createDeskClient(club, manager);
  const { transfers } = await desk.recordPayment(bookingId, {
    amountTetri: 1250,
    method: 'cash',
    occupantIds: [user.id],
  });
  await desk.reverseTransfer(bookingId, transfers[0].id, CUSTOMER.note);
  const tournament = await createTournament(scenario, {
    ...ORGANISER_TEXTS,
    title: `${displayName} Cup`,
    date: TOMORROW,
    club,
    organiser: user,
    players,
    guestCount: 4,
  });
  await tournament.startRound(1);
  await tournament.scoreRemainingGames();
}

/** Returns a user who has used every feature, with their name and number in every text they could. */
export async function createUserOfEveryFeature(server, scenario) {
  const { club, coach, student: otherPlayer } = await createLessonScenario(server, scenario);
  const manager = await scenario.createManager(club, { isAdmin: true });
  const user = await scenario.createPlayer({ ...IDENTITY, isAdmin: true });
  const participants = { server, scenario, user, otherPlayer, club, coach, manager };
  await useClubFeatures(participants);
  await useLessonFeatures(participants);
  await useGameFeatures(participants);
  await useAccountFeatures(participants);
  await user.callApi('POST /admin/administrators', { body: { phone: coach.phone } });
  await server.drainJobs();
  return participants;
}
