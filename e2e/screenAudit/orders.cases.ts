import {
  bookLesson,
  buildLessonInput,
  cancelLesson,
  createCoach,
} from '../../server/test/support/coaches.ts';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { buildAmount } from '../../server/test/support/orders.ts';
import { buildSlot, buildTbilisiTime, TOMORROW } from '../../server/test/support/slots.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import { buildConfirmPath, chooseOption, clickButton } from '../support/actions.ts';

const openRow = (key) => (page, t) => clickButton(page, new RegExp(`^${t(key)} `));

async function listCoachCases({ scenario, server }, { club, player }) {
  const user = await createCoach(server, scenario, { clubs: [club] });
  const bookCourtTomorrow = (startTime) =>
    bookLesson(player, user.buildLesson({ date: TOMORROW, startTime }));
  async function bookCashPaidLesson(startTime) {
    const input = buildLessonInput(await bookCourtTomorrow(startTime), { isPaidInCash: true });
    return user.callApi('PUT /me/coach/lessons/:lessonId/cash-payment', input);
  }
  const unpaidLesson = await bookCourtTomorrow('09:00');
  const returnedLesson = await cancelLesson(player, await bookCashPaidLesson('11:00'));
  const paidLesson = await bookCashPaidLesson('13:00');
  const lateLesson = await bookCashPaidLesson('15:00');
  server.context.clock.setTime(buildTbilisiTime(TOMORROW, '10:00'));
  await cancelLesson(player, lateLesson);
  return [
    { name: 'coach-balances', path: '/coach', user },
    {
      name: 'coach-returns',
      path: '/coach',
      user,
      prepareScreen: openRow('coachConsole.money.overpaid'),
    },
    { name: 'coach-unpaid-lesson', path: `/coach/lessons/${unpaidLesson.id}`, user },
    { name: 'coach-fee', path: `/coach/lessons/${lateLesson.id}`, user },
    {
      name: 'coach-cancellation',
      path: `/coach/lessons/${paidLesson.id}`,
      user,
      prepareScreen: async (page, t) => {
        await clickButton(page, t('lessons.cancel'));
        await chooseOption(page, t('coachConsole.schedule.studentCancels'));
      },
    },
    { name: 'lesson-to-return', path: `/lessons/${returnedLesson.id}`, user: player },
  ];
}

export default async function listCases({ scenario, server }) {
  const frontDesk = await createFrontDesk(scenario, {
    name: 'Old Mill Padel',
    chargesLateCancellations: true,
    maxUnpaidBookings: 5,
  });
  const { club, desk, player: user } = frontDesk;
  const lateBooking = await user.bookCourt(buildSlot(club, { date: TOMORROW }));
  await desk.recordPayment(lateBooking.id, buildAmount(3050, 'transfer'));
  // Moves the clock past the deadline of `lateBooking`.
  const coachCases = await listCoachCases({ scenario, server }, frontDesk);
  await user.cancelBooking(lateBooking.id);

  await user.bookCourt(buildSlot(club, { durationMinutes: 120 }));
  const tournament = await createTournament(scenario, { club, organiser: user });
  const hold = await user.bookCourt(buildSlot(club, { startTime: '10:00' }), 'card');
  await scenario.finalizePayment(hold.payment.id, 'failed');
  return [
    {
      name: 'confirm-with-fee',
      path: buildConfirmPath(buildSlot(club, { startTime: '12:00' })),
      user,
    },
    { name: 'declined-card', path: `/bookings/${hold.id}`, user },
    { name: 'booking-fee', path: `/bookings/${lateBooking.id}`, user },
    { name: 'booking-balances', path: '/bookings?period=past', user },
    {
      name: 'tournament-orders',
      path: tournament.path,
      user,
      prepareScreen: openRow('payments.courtCosts'),
    },
    ...coachCases,
  ];
}
