import { expect } from 'vitest';
import { createConsoleClient, createManagedClub } from '../support/clubConsole.ts';
import { bookLesson, createCoach, getLesson, listNotificationTypes } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { buildSlot } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

const ROUTE_KEY = 'PATCH /admin/clubs/:clubId';
const body = { kind: 'managed' };

async function addLesson({ server, scenario }, club) {
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const student = await scenario.createPlayer();
  const lesson = await bookLesson(student, coach.buildLesson({ expectedPriceTetri: 8000 }));
  return { coach, student, lesson };
}

test('reserves a court for an upcoming lesson, at the same price, when its club becomes managed', async ({
  server,
  scenario,
}) => {
  const { club, manager } = await createManagedClub(scenario, { kind: 'external', courtCount: 1 });
  const { coach, student, lesson } = await addLesson({ server, scenario }, club);
  const admin = await scenario.createAdmin();
  const input = { params: { clubId: club.id }, body };
  expect(await admin.previewEffects(ROUTE_KEY, input)).toMatchObject([
    { type: 'lessonCourtAssigned', params: { courtName: 'Court 1', startsAt: lesson.startsAt } },
  ]);
  await admin.callApi(ROUTE_KEY, input);

  expect(await getLesson(student, lesson)).toMatchObject({
    court: { name: 'Court 1' },
    priceTetri: 8000,
  });
  expect((await manager.getOrder(lesson.id)).dueTetri).toBe(8000);
  for (const user of [coach, student])
    expect((await listNotificationTypes(user))[0]).toBe('lessons.courtAssigned');
  const { error } = await admin.sendRequest('POST /bookings', {
    body: { ...buildSlot(club, { startTime: '10:00' }), expectedPriceTetri: 5000 },
  });
  expect(error.code).toBe('slot_taken');
});

test('refuses the change, and lists the lessons that do not fit and the tournaments', async ({
  server,
  scenario,
}) => {
  const { club, client } = await createManagedClub(scenario, { kind: 'external', courtCount: 1 });
  const bookings = [
    await addLesson({ server, scenario }, club),
    await addLesson({ server, scenario }, club),
  ];
  await createTournament(scenario, { club });
  const admin = createConsoleClient(await scenario.createAdmin(), club.id);

  expect((await admin.sendRequest(ROUTE_KEY, { body })).error).toMatchObject({
    code: 'courts_not_reservable',
    conflicts: [{ kind: 'lesson', name: 'Levan A.' }, { kind: 'tournament' }],
  });
  expect((await client.getSettings()).kind).toBe('external');
  for (const { student, lesson } of bookings)
    expect(await getLesson(student, lesson)).toEqual(lesson);
});
