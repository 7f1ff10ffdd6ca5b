import { expect } from 'vitest';
import { seedDemoData } from '../../dev/seed/index.ts';
import { test } from '../support/fixtures.ts';

test('seeds 12 clubs, a city without clubs, and a reference club that is free from the third day on', async ({
  scenario,
  server,
}) => {
  const { referenceClub, accounts } = await seedDemoData(server.context);
  const { anonymous, db } = scenario;
  const { cities } = await anonymous.callApi('GET /config');
  const clubLists = await Promise.all(
    cities.map(({ id }) => anonymous.callApi('GET /clubs', { query: { cityId: id } })),
  );
  expect(clubLists.map(({ items }) => items.length)).toEqual([12, 0]);
  expect(clubLists[0].items.at(-1).kind).toBe('external');

  const laterReservations = await db
    .selectFrom('reservations')
    .select('startsAt')
    .where(
      'courtId',
      'in',
      referenceClub.courts.map(({ id }) => id),
    )
    .where('endsAt', '>', '2027-03-03T00:00:00+04:00')
    .execute();
  expect(laterReservations).toEqual([]);
  const manager = await scenario.signIn(accounts.manager);
  expect((await manager.callApi('GET /me')).managedClubs).toMatchObject([
    { name: 'Blue Ridge Padel' },
  ]);
});
