import { createDeskClient } from '../../server/test/support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../../server/test/support/slots.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import { clickButton, expectText, fillField, getDialog, pressButton } from '../support/actions.ts';
import { buildBookingPath } from '../support/deskActions.ts';

export default async function listCases({
  demo: { referenceClub: club, accounts, players },
  scenario,
}) {
  const deskClient = createDeskClient(club, await scenario.signIn(accounts.manager));
  const player = await scenario.signIn(players[0]);
  const booking = await player.bookCourt(buildSlot(club, { startTime: '10:00' }));
  await deskClient.updateBooking(booking.id, {
    startsAt: buildTbilisiTime(FRIDAY, '10:30'),
    durationMinutes: 90,
  });
  await deskClient.recordPayment(booking.id, { amountTetri: 2500, method: 'terminal' });
  const firstWeek = await deskClient.createBooking({
    startTime: '13:00',
    weekCount: 4,
    note: 'Rents two rackets',
  });
  await deskClient.recordPayment(firstWeek.id, { amountTetri: 5000, method: 'cash' });
  await deskClient.createBooking({ courtIndex: 2, startTime: '11:00', customerPhone: '555123456' });
  await deskClient.createCourtBlock({
    courtIds: club.courts.slice(2).map(({ id }) => id),
    startTime: '09:00',
  });
  const tournament = await createTournament(scenario, {
    club,
    organiser: player,
    courtIds: [club.courts[1].id],
    startTime: '09:00',
    title: 'Morning Cup',
  });
  await deskClient.recordPayment(tournament.id, { amountTetri: 4000, method: 'cash' });

  const path = `/clubs/${club.id}/console`;
  const bookingPath = buildBookingPath(club, booking);
  const openEntry = (name) => (page) => page.getByRole('button', { name }).first().click();
  return [
    { name: 'calendar', path },
    { name: 'calendar-new-booking', path, prepareScreen: pressButton('calendar.newBooking') },
    { name: 'calendar-new-court-block', path, prepareScreen: pressButton('calendar.block.create') },
    {
      name: 'calendar-court-block',
      path: `${path}?date=${FRIDAY}`,
      prepareScreen: openEntry('Rain'),
    },
    {
      name: 'calendar-tournament',
      path: `${path}?date=${FRIDAY}`,
      prepareScreen: openEntry('Morning Cup'),
    },
    { name: 'calendar-booking', path: bookingPath },
    { name: 'calendar-move', path: bookingPath, prepareScreen: pressButton('calendar.move.title') },
    { name: 'calendar-edit', path: bookingPath, prepareScreen: pressButton('calendar.edit') },
    {
      name: 'calendar-payment',
      path: bookingPath,
      prepareScreen: pressButton('desk.otherAmount'),
    },
    {
      name: 'calendar-extend',
      path: bookingPath,
      prepareScreen: pressButton('calendar.extend.title'),
    },
    {
      name: 'calendar-reversal',
      path: bookingPath,
      prepareScreen: async (page, t) => {
        await clickButton(page, t('desk.reversal.action', { amountTetri: 2500 }));
        await clickButton(page, t('desk.reversal.reasons.wrongAmount'));
      },
    },
    {
      name: 'calendar-series-cancellation',
      path: buildBookingPath(club, firstWeek),
      prepareScreen: pressButton('calendar.series.cancel'),
    },
    {
      name: 'calendar-customer-suggestions',
      path,
      prepareScreen: async (page, t) => {
        await clickButton(page, t('calendar.newBooking'));
        await fillField(page, t('calendar.customerName'), 'გიორ');
        await expectText(getDialog(page), 'გიორგი');
      },
    },
  ].map((screenCase) => ({ ...screenCase, role: 'manager' }));
}
