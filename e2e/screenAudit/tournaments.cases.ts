import { chooseOption, clickButton, pressButton } from '../support/actions.ts';

export default async function listCases({ demo: { players }, scenario }) {
  const rows = await scenario.db
    .selectFrom('tournaments')
    .select('id')
    .orderBy('startsAt')
    .execute();
  const [finished, running, ready, open, full] = rows.map(({ id }) => `/tournaments/${id}`);
  const role = 'player';
  const user = await scenario.signIn(players[0]);
  const openEntry = (page) => page.getByRole('button', { name: players[1].displayName }).click();
  const scrollTo = (key) => (page, t) =>
    page.getByText(t(key), { exact: true }).evaluate((element) => element.scrollIntoView());
  return [
    { name: 'tournaments', path: '/tournaments', role },
    { name: 'tournaments-empty', path: '/tournaments?period=mine', role: 'coach' },
    { name: 'tournament-open', path: open, role },
    { name: 'tournament-waitlisted', path: full, user: await scenario.signIn(players.at(-1)) },
    { name: 'tournament-ready', path: ready, role },
    {
      name: 'tournament-guest',
      path: ready,
      role,
      prepareScreen: pressButton('tournaments.entries.addGuest'),
    },
    { name: 'tournament-new', path: '/tournaments/new', role },
    {
      name: 'tournament-edit',
      path: `${ready}/edit`,
      role,
      prepareScreen: scrollTo('common.date'),
    },
    { name: 'tournament-live', path: running, user },
    {
      name: 'tournament-score',
      path: running,
      user,
      prepareScreen: async (page) => {
        await page.getByRole('group', { name: 'Court' }).last().getByRole('button').first().click();
        await chooseOption(page, '15');
      },
    },
    {
      name: 'tournament-log',
      path: running,
      role,
      prepareScreen: pressButton('tournaments.scores.log'),
    },
    {
      name: 'tournament-entry',
      path: `${running}?section=details`,
      user,
      prepareScreen: openEntry,
    },
    {
      name: 'tournament-substitute',
      path: `${running}?section=details`,
      user,
      prepareScreen: async (page, t) => {
        await openEntry(page);
        await clickButton(page, t('tournaments.entries.substitute'));
      },
    },
    {
      name: 'tournament-qr-code',
      path: running,
      role,
      prepareScreen: pressButton('tournaments.scoreboard.title'),
    },
    { name: 'tournament-finished', path: finished, role },
    {
      name: 'tournament-results',
      path: '/profile',
      role,
      prepareScreen: scrollTo('tournaments.results'),
    },
    { name: 'scoreboard', path: `${running}/scoreboard` },
    { name: 'scoreboard-finished', path: `${finished}/scoreboard` },
  ];
}
