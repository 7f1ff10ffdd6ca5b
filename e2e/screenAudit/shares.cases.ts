import { createDeskClient } from '../../server/test/support/frontDesk.ts';
import { createMatchOnBooking, PRIVATE_MATCH } from '../../server/test/support/matches.ts';
import { buildAmount } from '../../server/test/support/orders.ts';
import { buildBookingPath } from '../support/deskActions.ts';

const scrollToGroup = (key) => (page, t) =>
  page
    .getByRole('group', { name: t(key), exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));

export default async function listCases({
  demo: { referenceClub: club, accounts, players },
  scenario,
}) {
  const [manager, player, booker, ...friends] = await Promise.all(
    [accounts.manager, accounts.player, ...players.slice(-3)].map(scenario.signIn),
  );
  const { items } = await player.callApi('GET /me/matches');
  const ownMatch = items.find(
    ({ organiserId, bookingId }) => organiserId === player.id && bookingId,
  );
  const { booking, ...match } = await createMatchOnBooking(
    club,
    [booker, player, ...friends],
    PRIVATE_MATCH,
  );
  const { shareTetri } = await match.getDetails(booker);
  await createDeskClient(club, manager).recordPayment(booking.id, {
    ...buildAmount(2 * shareTetri),
    occupantIds: friends.map(({ id }) => id),
  });
  await match.removePlayer(friends[0], friends[0]);

  const role = 'player';
  const movePath = `/bookings/${ownMatch.bookingId}/move`;
  return [
    {
      name: 'booker-shares',
      path: `/matches/${ownMatch.id}`,
      role,
      prepareScreen: scrollToGroup('shares.title'),
    },
    { name: 'player-shares', path: match.path, role, prepareScreen: scrollToGroup('shares.title') },
    {
      name: 'desk-payers',
      path: buildBookingPath(club, booking),
      role: 'manager',
      prepareScreen: scrollToGroup('shares.desk.title'),
    },
    { name: 'shared-booking', path: `/bookings/${ownMatch.bookingId}`, role },
    { name: 'move-booking', path: movePath, role },
    {
      name: 'confirm-move',
      path: movePath,
      role,
      prepareScreen: async (page) => {
        await page.getByRole('button', { name: /₾$/ }).last().click();
        await page.getByRole('listitem').first().waitFor();
      },
    },
  ];
}
