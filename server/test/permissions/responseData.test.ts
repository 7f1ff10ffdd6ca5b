// Stores one of each private value, reads every GET route as each kind of user, and records who saw it.
import { routes } from '@padel/core/contract/index.ts';
import { expect } from 'vitest';
import { createClass } from '../support/classes.ts';
import { bookLesson, createCoach } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { createMatch, insertPlayedMatch, STRAIGHT_SETS } from '../support/matches.ts';
import { buildSlot, FRIDAY, TOMORROW } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

const TEXTS = {
  playerPhone: '995555100001',
  managerPhone: '995555100002',
  coachPhone: '995555100003',
  walkInPhone: '995555100004',
  hiddenClubPhone: '995555100005',
  playerTelegramId: '700100200300',
  staffNote: 'Owes for a racket',
  customerNote: 'Always late',
  customerName: 'Nino the lefty',
  reversalReason: 'Counted twice',
  blockReason: 'Private party',
  shiftNote: 'Short of change',
  coachNote: 'Weak backhand',
  typedStudentName: 'Dato the dentist',
  disputeReason: 'They miscounted',
  matchChatUrl: 'https://t.me/+match',
  tournamentChatUrl: 'https://t.me/+tournament',
};

async function createResources(server, scenario) {
  const { club, manager, player, desk } = await createFrontDesk(scenario, {
    phone: `+${TEXTS.hiddenClubPhone}`,
    isPhoneHidden: true,
  });
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const [partner, otherPlayer, ...opponents] = await scenario.createPlayers(4);
  const updateUser = ({ id }, columns) =>
    scenario.db.updateTable('users').set(columns).where('id', '=', id).execute();
  await updateUser(player, { phone: `+${TEXTS.playerPhone}`, telegramId: TEXTS.playerTelegramId });
  await updateUser(manager, { phone: `+${TEXTS.managerPhone}` });
  await updateUser(coach, { phone: `+${TEXTS.coachPhone}` });

  const slot = buildSlot(club);
  const booking = await player.bookCourt(slot);
  const { customerId } = await desk.updateBooking(booking.id, { note: TEXTS.staffNote });
  await desk.updateCustomer(customerId, { name: TEXTS.customerName, note: TEXTS.customerNote });
  const { transfers } = await desk.recordPayment(booking.id, { amountTetri: 100, method: 'cash' });
  await desk.reverseTransfer(booking.id, transfers[0].id, TEXTS.reversalReason);
  await desk.createBooking({ startTime: '20:00', customerPhone: `+${TEXTS.walkInPhone}` });
  const courtBlock = await desk.createCourtBlock({ startTime: '21:00', reason: TEXTS.blockReason });
  const shift = await desk.closeShift({ note: TEXTS.shiftNote });
  const lesson = await bookLesson(player, coach.buildLesson());
  await coach.setCashPayment(lesson);
  await coach.callApi('POST /me/coach/lessons', {
    body: coach.buildLesson({
      startTime: '12:00',
      customerName: 'Nino',
      customerPhone: `+${TEXTS.playerPhone}`,
      note: TEXTS.coachNote,
    }),
  });
  const groupClass = await createClass(coach, club);
  const enrollment = await groupClass.enrollStudent(player);
  await groupClass.addStudent({ customerName: TEXTS.typedStudentName });

  const match = await createMatch(club, [player, partner], { chatUrl: TEXTS.matchChatUrl });
  const playedMatch = await insertPlayedMatch(server, club, [...opponents, player, partner], {
    sets: STRAIGHT_SETS,
  });
  await playedMatch.disputeResult(player, TEXTS.disputeReason);
  const tournament = await createTournament(scenario, {
    club,
    organiser: player,
    players: [partner],
    date: TOMORROW,
    chatUrl: TEXTS.tournamentChatUrl,
  });
  const { payment } = await player.bookCourt(buildSlot(club, { startTime: '15:00' }), 'card');
  const { scoreboardCode } = await tournament.getDetails();
  await server.drainJobs();

  const otherManager = await scenario.createManager(await scenario.createClub());
  const receptionist = await scenario.createReceptionist(club);
  const admin = await scenario.createAdmin();
  const { anonymous } = scenario;
  return {
    texts: { ...TEXTS, checkoutUrl: payment.checkoutUrl },
    callers: {
      player,
      partner,
      coach,
      manager,
      receptionist,
      admin,
      otherManager,
      otherPlayer,
      anonymous,
    },
    inputs: [match, playedMatch].map(({ id: matchId }) => ({
      params: {
        matchId,
        clubId: club.id,
        slug: club.slug,
        cityId: club.cityId,
        courtId: slot.courtId,
        userId: player.id,
        coachId: coach.id,
        bookingId: booking.id,
        orderId: booking.id,
        customerId,
        payeeId: club.id,
        blockId: courtBlock.id,
        shiftId: shift.id,
        lessonId: lesson.id,
        classId: groupClass.id,
        enrollmentId: enrollment.id,
        tournamentId: tournament.id,
        code: scoreboardCode,
      },
      query: {
        ...slot,
        courtIds: club.courts.map(({ id }) => id).join(),
        lessonTypeId: coach.lessonTypeId,
        coachIds: coach.id,
        clubId: club.id,
        kind: 'class',
        sport: 'padel',
        startMinute: 480,
        endMinute: 1380,
        ...Object.fromEntries(
          ['date', 'firstDate', 'lastDate', 'startDate', 'endDate'].map((name) => [name, FRIDAY]),
        ),
      },
    })),
  };
}

test('shows phone numbers, notes and links only to those whom they concern', async ({
  server,
  scenario,
}) => {
  const { texts, callers, inputs } = await createResources(server, scenario);
  const routeKeys = Object.keys(routes).filter(
    (routeKey) => /^GET (?!\/photos)/.test(routeKey) || routes[routeKey].isSearch,
  );
  const answeredKeys = new Set();
  const viewersByName = {};
  for (const [kind, caller] of Object.entries(callers)) {
    let content = '';
    for (const routeKey of routeKeys) {
      for (const input of routeKey.includes(':matchId') ? inputs : [inputs[0]]) {
        const { body, error } = await caller.sendRequest(
          routeKey,
          routes[routeKey].isSearch
            ? {
                ...input,
                body: { sport: 'padel', text: routeKey.endsWith('suggestions') ? 'Ni' : '' },
              }
            : input,
        );
        if (!error) answeredKeys.add(routeKey);
        content += Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
      }
    }
    for (const [name, text] of Object.entries(texts))
      if (content.includes(text)) (viewersByName[name] ??= []).push(kind);
  }

  expect(routeKeys.filter((routeKey) => !answeredKeys.has(routeKey))).toEqual([]);
  expect(viewersByName).toEqual({
    playerPhone: ['player', 'coach', 'manager', 'receptionist', 'admin'],
    managerPhone: ['manager', 'admin'],
    // The court of a class makes its coach a customer of the club.
    coachPhone: ['coach', 'manager', 'receptionist', 'admin'],
    walkInPhone: ['manager', 'receptionist', 'admin'],
    hiddenClubPhone: ['manager', 'admin'],
    playerTelegramId: ['player'],
    staffNote: ['manager', 'receptionist', 'admin'],
    customerNote: ['manager', 'receptionist', 'admin'],
    // The player's export lists the name that each club stores for them.
    customerName: ['player', 'manager', 'receptionist', 'admin'],
    reversalReason: ['manager', 'receptionist', 'admin'],
    blockReason: ['manager', 'receptionist', 'admin'],
    shiftNote: ['manager', 'receptionist', 'admin'],
    coachNote: ['coach'],
    typedStudentName: ['coach', 'manager', 'receptionist', 'admin'],
    disputeReason: ['player', 'partner', 'admin'],
    matchChatUrl: ['player', 'partner'],
    tournamentChatUrl: ['player', 'partner'],
    checkoutUrl: ['player'],
  });
});
