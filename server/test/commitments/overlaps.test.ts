import { expect } from 'vitest';
import { createLessonScenario } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { buildMatch } from '../support/matches.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';
import { createTournament, listNotificationTitles } from '../support/tournaments.ts';

async function listEffectTypes(user, routeKey, input) {
  const { error } = await user.sendRequest(routeKey, {
    ...input,
    headers: { 'confirmed-effects': 'dry-run' },
  });
  return error.effects.map(({ type }) => type);
}

test('accepts one of two concurrent entries in simultaneous tournaments, and one in the next', async ({
  scenario,
}) => {
  const user = await scenario.createPlayer();
  const tournaments = [
    await createTournament(scenario),
    await createTournament(scenario, { startTime: '19:00' }),
  ];

  const lock = await scenario.acquireRowLock('users', user.id);
  const requests = tournaments.map(({ getErrorCode }) => getErrorCode('POST /entries', { user }));
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();
  expect((await Promise.all(requests)).filter(Boolean)).toEqual(['tournament_overlap']);

  const nextTournament = await createTournament(scenario, { startTime: '21:00' });
  expect(await nextTournament.getErrorCode('POST /entries', { user })).toBeUndefined();
});

test('removes and notifies a player whose tournament moves onto another of theirs', async ({
  scenario,
}) => {
  const player = await scenario.createPlayer({ displayName: 'Nino' });
  await createTournament(scenario, { players: [player] });
  const tournament = await createTournament(scenario, {
    players: [player],
    guestCount: 8,
    startTime: '20:00',
  });
  const body = { startsAt: buildTbilisiTime(FRIDAY, '19:00') };

  expect(await tournament.previewEffects('PATCH', { body })).toEqual({
    entryConflicts: { name: 'Nino' },
    entryPromoted: { name: 'Guest 8' },
  });
  const { entries } = await tournament.callApi('PATCH', { body });
  expect(entries.map(({ userId }) => userId)).toEqual(Array(8).fill(null));
  expect(await listNotificationTitles(player)).toEqual([
    'A tournament moved, and you are no longer in it',
  ]);
});

test.for(['booking', 'lesson', 'match', 'tournament'])(
  'warns of a simultaneous %s before each other kind of commitment',
  async (kind, { server, scenario }) => {
    const { coach, student } = await createLessonScenario(server, scenario);
    const startTime = '12:00';
    const lesson = coach.buildLesson({ date: FRIDAY, startTime });
    const tournament = await createTournament(scenario, { startTime });
    const slot = buildSlot(await scenario.createClub(), { startTime });
    const { [kind]: existingWrite, ...otherWrites } = {
      booking: ['POST /bookings', { body: { ...slot, paymentMethod: 'cash' } }],
      lesson: ['POST /lessons', { body: lesson }],
      match: ['POST /matches', { body: buildMatch(tournament.club, { startsAt: slot.startsAt }) }],
      tournament: [
        'POST /tournaments/:tournamentId/entries',
        { params: { tournamentId: tournament.id } },
      ],
    };
    await student.callApi(...existingWrite);
    for (const write of Object.values(otherWrites))
      expect(await listEffectTypes(student, ...write)).toEqual([`${kind}Overlaps`]);
  },
);

test('does not warn of the booking that is the court of a match or a tournament', async ({
  scenario,
}) => {
  const [club, player] = [await scenario.createClub(), await scenario.createPlayer()];
  const { id: bookingId } = await player.bookCourt(buildSlot(club));
  expect(
    await listEffectTypes(player, 'POST /matches', { body: buildMatch(club, { bookingId }) }),
  ).toEqual([]);
  const tournament = await createTournament(scenario, { club, organiser: player });
  expect(await tournament.previewEffects('POST /entries')).toEqual({});

  const slot = buildSlot(club, { startTime: '10:00' });
  await player.callApi('POST /matches', { body: buildMatch(club, { startsAt: slot.startsAt }) });
  expect(
    await listEffectTypes(player, 'POST /bookings', { body: { ...slot, paymentMethod: 'cash' } }),
  ).toEqual([]);
});
