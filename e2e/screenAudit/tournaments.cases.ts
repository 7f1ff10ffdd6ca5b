import { createTournament } from '../../server/test/support/tournaments.ts';
import { chooseOption, clickButton, expectText, pressButton } from '../support/actions.ts';

export default async function listCases({ demo: { players, referenceClub }, scenario }) {
  const rows = await scenario.db
    .selectFrom('tournaments')
    .select(['id', 'scoreboardCode'])
    .where('format', '<>', 'groups_knockout')
    .orderBy('startsAt')
    .execute();
  const [finishedPath, runningPath, readyPath, openPath, fullPath] = rows.map(
    ({ id }) => `/tournaments/${id}`,
  );
  const role = 'player';
  const user = await scenario.signIn(players[0]);
  const openEntry = (page) => page.getByRole('button', { name: players[1].displayName }).click();
  const scrollToText = (key) => (page, t) =>
    page.getByText(t(key), { exact: true }).evaluate((element) => element.scrollIntoView());
  const { entries } = await user.callApi('GET /tournaments/:tournamentId', {
    params: { tournamentId: rows[1].id },
  });
  await user.callApi('POST /tournaments/:tournamentId/entries/:entryId/substitutions', {
    params: { tournamentId: rows[1].id, entryId: entries[3].id },
    body: { guestName: entries[4].displayName },
  });
  const unfilledTournament = await createTournament(scenario, {
    club: referenceClub,
    maxPlayers: 16,
    guestCount: 8,
  });
  return [
    { name: 'tournaments', path: '/tournaments', role },
    { name: 'tournaments-empty', path: '/tournaments?period=mine', role: 'coach' },
    { name: 'tournament-open', path: openPath, role },
    { name: 'tournament-waitlisted', path: fullPath, user: await scenario.signIn(players.at(-1)) },
    { name: 'tournament-ready', path: readyPath, role },
    {
      name: 'tournament-guest',
      path: readyPath,
      role,
      prepareScreen: pressButton('tournaments.entries.addGuest'),
    },
    {
      name: 'tournament-start',
      path: unfilledTournament.path,
      user: unfilledTournament.organiser,
      prepareScreen: async (page, t) => {
        await clickButton(page, t('tournaments.start'));
        await page.getByRole('switch').click();
        await expectText(page, t('effects.unusedCourtsReleased', { courtNames: '' }));
      },
    },
    { name: 'tournament-new', path: '/tournaments/new', role },
    {
      name: 'tournament-edit',
      path: `${readyPath}/edit`,
      role,
      prepareScreen: scrollToText('common.date'),
    },
    { name: 'tournament-live', path: runningPath, user },
    {
      name: 'tournament-score',
      path: runningPath,
      user,
      prepareScreen: async (page) => {
        await page.getByRole('group', { name: 'Court' }).last().getByRole('button').first().click();
        await chooseOption(page, '15');
      },
    },
    {
      name: 'tournament-log',
      path: runningPath,
      role,
      prepareScreen: pressButton('tournaments.scores.log'),
    },
    {
      name: 'tournament-courts',
      path: runningPath,
      user,
      prepareScreen: pressButton('tournaments.courts.title'),
    },
    {
      name: 'tournament-entry',
      path: `${runningPath}?section=details`,
      user,
      prepareScreen: openEntry,
    },
    {
      name: 'tournament-substitute',
      path: `${runningPath}?section=details`,
      user,
      prepareScreen: async (page, t) => {
        await openEntry(page);
        await clickButton(page, t('tournaments.entries.substitute'));
      },
    },
    {
      name: 'tournament-replaced',
      path: `${runningPath}?section=details`,
      user,
      prepareScreen: scrollToText('tournaments.entries.replaced'),
    },
    {
      name: 'tournament-qr-code',
      path: runningPath,
      role,
      prepareScreen: pressButton('tournaments.scoreboard.title'),
    },
    { name: 'tournament-finished', path: finishedPath, role },
    {
      name: 'tournament-results',
      path: '/profile',
      role,
      prepareScreen: scrollToText('tournaments.results'),
    },
    { name: 'scoreboard', path: `/tv/${rows[1].scoreboardCode}` },
    { name: 'scoreboard-finished', path: `${finishedPath}/scoreboard` },
  ];
}
