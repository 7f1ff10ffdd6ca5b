import { runTransaction } from '../../server/src/database/transaction.ts';
import { writeRating } from '../../server/src/features/ratings/ratingStore.ts';
import { createMatch, STRAIGHT_SETS } from '../../server/test/support/matches.ts';
import { chooseOption, clickButton, getButton } from '../support/actions.ts';

async function enterThreeSets(page, t) {
  const getSet = (setNumber) =>
    page.getByRole('group', { name: t('results.set', { number: setNumber }) });
  await clickButton(page, t('results.actions.report'));
  await clickButton(page, t('results.addSet'));
  await getSet(2).getByRole('radio').nth(1).click();
  await clickButton(page, t('results.addSet'));
  await chooseOption(getSet(3), t('results.setKinds.tieBreak'));
}

export default async function listCases({
  demo: { busyClubs, accounts, players },
  scenario,
  server,
}) {
  const [player, partner] = await Promise.all([accounts.player, players[0]].map(scenario.signIn));
  const listMatches = async (routeKey, query?) => (await player.callApi(routeKey, { query })).items;
  const openMatch = (await listMatches('GET /matches')).find(({ seats }) => seats.length === 3);
  const [friendlyMatch, playedMatch] = await listMatches('GET /me/matches');
  const [scoredMatch] = await listMatches('GET /me/matches', { period: 'past' });
  await player.callApi('PUT /matches/:matchId/result', {
    params: { matchId: friendlyMatch.id },
    body: { sets: STRAIGHT_SETS },
  });
  const ownMatch = await createMatch(busyClubs[0], [player, partner], {
    matchType: 'friendly',
    chatUrl: 'https://t.me/+example',
  });
  await ownMatch.seatGuest(player, 2, 'კონსტანტინე ჯავახიშვილი');
  await runTransaction(server.context, (transaction) =>
    writeRating(
      transaction,
      { userId: players.at(-1).id, sport: 'padel', ratingMilli: 3750, isVerified: true },
      { reason: 'verification', actorId: accounts.coach.id },
    ),
  );

  const role = 'player';
  const openSheet = (name, getLabel) => ({
    name,
    role,
    path: ownMatch.path,
    prepareScreen: (page, t) => getButton(page, getLabel(t)).click(),
  });
  return [
    { name: 'matches', path: '/matches', role },
    {
      name: 'match-filters',
      path: '/matches',
      role,
      prepareScreen: (page, t) => clickButton(page, t('common.filters')),
    },
    { name: 'my-matches', path: '/matches?view=current', role },
    { name: 'create-match', path: '/matches/new', role },
    { name: 'open-match', path: `/matches/${openMatch.id}`, role },
    { name: 'own-match', path: ownMatch.path, role },
    openSheet('add-guest', (t) => t('matches.seatGuest')),
    openSheet('edit-match', (t) => t('matches.edit')),
    openSheet('occupied-seat', () => new RegExp(partner.displayName.match(/^\S+ \S/u)[0])),
    openSheet('attach-court', (t) => t('matches.addCourt')),
    {
      name: 'submit-score',
      path: `/matches/${playedMatch.id}`,
      role,
      prepareScreen: enterThreeSets,
    },
    { name: 'confirm-score', path: `/matches/${friendlyMatch.id}`, role: 'admin' },
    {
      name: 'dispute-score',
      path: `/matches/${friendlyMatch.id}`,
      role: 'admin',
      prepareScreen: (page, t) => clickButton(page, t('results.dispute')),
    },
    { name: 'scored-match', path: `/matches/${scoredMatch.id}`, role },
    { name: 'disputes', path: '/admin?section=disputes', role: 'admin' },
    { name: 'player', path: `/players/${players.at(-1).id}`, role },
    { name: 'rating-history', path: `/players/${players.at(-1).id}/rating-history`, role },
    { name: 'city-ranking', path: `/cities/${player.cityId}/ranking`, role },
  ];
}
