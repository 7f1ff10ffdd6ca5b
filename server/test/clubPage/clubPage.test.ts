import { expect } from 'vitest';
import { createClass } from '../support/classes.ts';
import { createCoach } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { createMatch, PRIVATE_MATCH } from '../support/matches.ts';
import { buildTbilisiTime, FRIDAY, TOMORROW } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

test("lists a club's coming open matches, tournaments, classes and coaches, without a player's name", async ({
  server,
  scenario,
  clock,
}) => {
  const [club, otherClub] = [await scenario.createClub(), await scenario.createClub()];
  const [organiser, partner, ...otherPlayers] = await scenario.createPlayers(4, {
    displayName: 'Nino',
  });
  const match = await createMatch(club, [organiser, partner]);
  await createMatch(club, [otherPlayers[0]], PRIVATE_MATCH);
  await createMatch(otherClub, [otherPlayers[1]]);
  const tournament = await createTournament(scenario, {
    club,
    organiser,
    players: [partner],
    date: TOMORROW,
  });
  const coach = await createCoach(server, scenario, { clubs: [club] });
  await createCoach(server, scenario, { clubs: [otherClub] });
  const { id: classId } = await createClass(coach, club);
  const getEvents = (caller) =>
    caller.callApi('GET /clubs/:clubId/events', { params: { clubId: club.id } });

  const response = await getEvents(scenario.anonymous);
  expect(response).toMatchObject({
    events: [
      { kind: 'tournament', id: null, playerCount: 1, maxPlayers: 8 },
      { kind: 'class', id: classId, playerCount: 0, maxPlayers: 4, priceTetri: 4000 },
      { kind: 'match', id: match.id, playerCount: 2, maxPlayers: 4 },
    ],
    coaches: [{ id: coach.id, minPriceTetri: 6000 }],
  });
  expect(JSON.stringify(response)).not.toContain('Nino');
  expect((await getEvents(partner)).events[0].id).toBe(tournament.id);

  clock.setTime(buildTbilisiTime(FRIDAY, '18:00'));
  expect((await getEvents(partner)).events).toEqual([]);
});

test('shows the chosen amenities and only the listed products, while the club is active', async ({
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const readRoute = async (path) =>
    (
      await scenario.anonymous.sendRequest(`GET /clubs/:clubId${path}`, {
        params: { clubId: club.id },
      })
    ).body;
  await desk.sendClubRequest('PATCH /clubs/:clubId/settings', {
    body: { amenities: ['cafe', 'parking', 'cafe'], expected: { amenities: [] } },
  });
  await desk.createProduct();
  await desk.sendClubRequest('PATCH /clubs/:clubId/products/:productId', {
    params: { productId: (await desk.createProduct('Staff coffee')).id },
    body: { isListed: false },
  });
  expect((await readRoute('')).amenities).toEqual(['parking', 'cafe']);
  expect(await readRoute('/listed-products')).toEqual({
    products: [{ name: 'Racket rental', priceTetri: 1000 }],
  });

  await scenario.db
    .updateTable('clubs')
    .set({ status: 'hidden' })
    .where('id', '=', club.id)
    .execute();
  for (const path of ['/listed-products', '/events'])
    expect((await readRoute(path)).code).toBe('not_found');
});
