import { createMatchOnBooking, listIds, PRIVATE_MATCH } from '../../server/test/support/matches.ts';
import { buildSlot } from '../../server/test/support/slots.ts';
import { clickButton, getButton } from '../support/actions.ts';

export default async function listCases({ demo: { referenceClub, accounts, players }, scenario }) {
  const [player, ...friends] = await Promise.all(
    [accounts.player, players[0], players[3]].map(scenario.signIn),
  );
  const listItems = async (routeKey, query?) => (await player.callApi(routeKey, { query })).items;
  const [invitation] = await listItems('GET /me/matches', { period: 'prospective' });
  const [singles] = await listItems('GET /matches', { seatCount: 2 });
  await friends[0].callApi('POST /matches/:matchId/players', { params: { matchId: singles.id } });
  const { path } = await createMatchOnBooking(referenceClub, [player, ...friends], {
    ...PRIVATE_MATCH,
    inviteeIds: listIds([players[1]]),
  });
  const booking = await player.bookCourt(buildSlot(referenceClub, { startTime: '21:00' }));

  const role = 'player';
  return [
    {
      name: 'just-booked',
      path: `/bookings/${booking.id}`,
      role,
      prepareScreen: (page, t) => getButton(page, t('invitations.samePlayers')).waitFor(),
    },
    { name: 'private-match', path, role },
    {
      name: 'invite-players',
      path,
      role,
      prepareScreen: (page, t) => clickButton(page, t('invitations.invite')),
    },
    { name: 'match-link', path },
    { name: 'match-invitation', path: `/matches/${invitation.id}`, role },
    { name: 'full-singles', path: `/matches/${singles.id}`, role },
  ];
}
