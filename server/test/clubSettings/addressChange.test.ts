import { expect } from 'vitest';
import { createManagedClub } from '../support/clubConsole.ts';
import { bookLesson, createCoach, listNotificationTypes } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createMatch } from '../support/matches.ts';
import { buildSlot, TOMORROW } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

const ROUTE_KEY = 'PATCH /clubs/:clubId/settings';

test('tells everyone with an upcoming game of a new address, once', async ({
  server,
  scenario,
}) => {
  const { club, manager } = await createManagedClub(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const [student, seatedPlayer, entrant, formerCustomer] = await scenario.createPlayers(4);
  await bookLesson(student, coach.buildLesson());
  await formerCustomer.cancelBooking((await formerCustomer.bookCourt(buildSlot(club))).id);
  await student.bookCourt(buildSlot(club));
  await createMatch(club, [seatedPlayer]);
  await createTournament(scenario, {
    club,
    organiser: manager,
    players: [entrant],
    date: TOMORROW,
  });
  const input = { params: { clubId: club.id }, body: { address: '2 Lake Road' } };

  expect(await manager.previewEffects(ROUTE_KEY, input)).toEqual([
    { type: 'clubAddressChanged', params: { playerCount: 4 } },
  ]);
  await manager.callApi(ROUTE_KEY, input);
  expect(await manager.previewEffects(ROUTE_KEY, input)).toEqual([]);
  for (const user of [coach, student, seatedPlayer, entrant]) {
    const types = (await listNotificationTypes(user)).filter((type) => type !== 'lessons.booked');
    expect(types).toEqual(['bookings.clubAddressChanged']);
  }
});
