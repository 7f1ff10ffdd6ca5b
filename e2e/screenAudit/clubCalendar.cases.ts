import { createDeskClient } from '../../server/test/support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../../server/test/support/slots.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import { expectText, fillField, pressButton } from '../support/actions.ts';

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
  await deskClient.createBooking({
    startTime: '13:00',
    weekCount: 4,
    note: 'Rents two rackets',
  });
  await deskClient.createBooking({ courtIndex: 2, startTime: '11:00', customerPhone: '555123456' });
  await deskClient.createBlock({
    courtIds: club.courts.slice(2).map(({ id }) => id),
    startTime: '09:00',
  });
  await deskClient.sendClubRequest('PUT /clubs/:clubId/bans/:userId', {
    params: { userId: players[1].id },
  });
  const tournament = await createTournament(scenario, {
    club,
    organiser: player,
    courtIds: [club.courts[1].id],
    startTime: '09:00',
    title: 'Morning Cup',
  });
  const cancelledTournament = await createTournament(scenario, {
    club,
    organiser: await scenario.signIn(accounts.manager),
    courtIds: [club.courts[1].id],
    startTime: '12:00',
  });
  for (const { id: ownerId } of [tournament, cancelledTournament])
    await deskClient.sendClubRequest('POST /clubs/:clubId/reservations/:ownerId/desk-payments', {
      params: { ownerId },
      body: { amountTetri: 4000, method: 'cash' },
    });
  await cancelledTournament.callApi('POST /cancellation');

  const path = `/clubs/${club.id}/console`;
  const bookingPath = `${path}?date=${FRIDAY}&bookingId=${booking.id}`;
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
      prepareScreen: pressButton('calendar.payment.part.title'),
    },
    { name: 'banned-players', path: `${path}?section=customers` },
    {
      name: 'customer-search',
      path: `${path}?section=customers`,
      prepareScreen: async (page, t) => {
        await fillField(page, t('calendar.customers.search'), 'giorgi');
        await expectText(page, 'Giorgi B.');
      },
    },
  ].map((screenCase) => ({ ...screenCase, role: 'manager' }));
}
