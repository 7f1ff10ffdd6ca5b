import { createTeamTournament } from '../../server/test/support/teamTournaments.ts';
import { chooseOption, clickButton, openTab, pressButton } from '../support/actions.ts';

export default async function listCases({ demo: { players, referenceClub }, scenario }) {
  const { id } = await scenario.db
    .selectFrom('tournaments')
    .select('id')
    .where('format', '=', 'groups_knockout')
    .executeTakeFirstOrThrow();
  const running = { path: `/tournaments/${id}`, role: 'admin' };
  const users = await Promise.all(players.slice(0, 11).map((player) => scenario.signIn(player)));
  const [organiser, inviter, invitee, ...others] = users;
  const { path, callApi } = await createTeamTournament(scenario, {
    club: referenceClub,
    organiser,
    maxPlayers: 16,
    groupCount: 2,
    teams: [[organiser], [inviter], ...[0, 2, 4, 6].map((index) => others.slice(index, index + 2))],
  });
  await callApi('PUT /invitations/:userId', { user: inviter, params: { userId: invitee.id } });
  const showTab = (name) => (page, t) => openTab(page, t(`teams.tabs.${name}`));
  return [
    { name: 'knockout-games', ...running },
    { name: 'knockout-groups', ...running, prepareScreen: showTab('groups') },
    { name: 'knockout-bracket', ...running, prepareScreen: showTab('bracket') },
    { name: 'knockout-score', ...running, prepareScreen: pressButton('teams.scores.enter') },
    { name: 'knockout-scoreboard', path: `${running.path}/scoreboard` },
    { name: 'knockout-invited', path, user: invitee },
    { name: 'knockout-teams', path, user: organiser },
    {
      name: 'knockout-team',
      path,
      user: organiser,
      prepareScreen: (page, t) => clickButton(page, new RegExp(t('teams.entry.partnerInvited'))),
    },
    {
      name: 'knockout-form',
      path: `${path}/edit`,
      user: organiser,
      prepareScreen: (page, t) => chooseOption(page, t('teams.gameLengths.best_of_three')),
    },
  ];
}
