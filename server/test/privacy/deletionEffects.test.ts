import { expect } from 'vitest';
import { createManagedClub } from '../support/clubConsole.ts';
import { bookLesson, createCoach } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createMatch } from '../support/matches.ts';
import { buildSlot, TOMORROW } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

test('lists what a deletion and a suspension would end', async ({ server, scenario }) => {
  const { club, manager } = await createManagedClub(scenario);
  const admin = await scenario.createAdmin();
  const user = await createCoach(server, scenario, { user: manager, clubs: [club] });
  await bookLesson(admin, user.buildLesson());
  await user.bookCourt(buildSlot(club, { startTime: '12:00' }));
  await createMatch(club, [admin, user]);
  await createTournament(scenario, { club, players: [user], date: TOMORROW });
  const listTypes = async (caller, ...request) =>
    (await caller.previewEffects(...request)).map(({ type }) => type);

  const expected = [
    'lessonOrderCancelled',
    'entryWithdrawn',
    'bookingOrderCancelled',
    'seatWithdrawn',
  ];
  expect(
    await listTypes(admin, 'PUT /admin/users/:userId/suspension', { params: { userId: user.id } }),
  ).toEqual(expected);
  expect(await listTypes(user, 'DELETE /me')).toEqual(['clubHidden', ...expected]);
});
