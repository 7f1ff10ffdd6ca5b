import {
  createMatch,
  insertPlayedMatch,
  PRIVATE_MATCH,
  STRAIGHT_SETS,
} from '../../server/test/support/matches.ts';
import { buildSlot, TODAY } from '../../server/test/support/slots.ts';
import { clickButton, getButton, getText } from '../support/actions.ts';

const scrollToText = (key) => (page, t) =>
  getText(page, t(key))
    .first()
    .evaluate((element) => element.scrollIntoView());

export default async function listCases({
  demo: { referenceClub, accounts, players },
  scenario,
  server,
}) {
  const [user, friend] = await Promise.all([accounts.player, players[0]].map(scenario.signIn));
  const { id: bookingId } = await user.bookCourt(
    buildSlot(await scenario.createClub(), { date: TODAY, startTime: '11:00' }),
  );
  const newPlayer = await scenario.createPlayer();
  await createMatch(referenceClub, [user, friend, newPlayer], { ...PRIVATE_MATCH, bookingId });
  await insertPlayedMatch(server, referenceClub, [friend, players[2], user, players[9]], {
    daysAgo: 3,
    sets: STRAIGHT_SETS,
  });
  const playerPath = `/players/${players.at(-1).id}`;
  return [
    { name: 'next-game', path: '/', user: newPlayer },
    { name: 'agenda', path: '/agenda', user },
    { name: 'agenda-items', path: '/agenda', user, prepareScreen: scrollToText('agenda.upcoming') },
    { name: 'agenda-history', path: '/agenda?period=past', user },
    {
      name: 'shared-record',
      path: playerPath,
      user,
      prepareScreen: scrollToText('players.sharedRecord'),
    },
    {
      name: 'invite-player',
      path: playerPath,
      user,
      prepareScreen: async (page, t) => {
        await clickButton(page, t('invitations.invite'));
        await getButton(page, t('matches.newMatch')).waitFor();
      },
    },
  ];
}
