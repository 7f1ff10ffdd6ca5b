import { addDays } from '@padel/core/domain/dates.ts';
import { expect } from 'vitest';
import { bindClass, buildClass, createClass, MINIMUM_CHECK_TIME } from '../support/classes.ts';
import { createLessonScenario } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { trustPlayer } from '../support/limits.ts';
import { buildTbilisiTime, FRIDAY } from '../support/slots.ts';

const SECOND_CHECK_TIME = buildTbilisiTime(addDays(FRIDAY, 6), '20:00');

/** Schedules six classes of 2 hours on each of 4 Fridays. */
async function createEmptySeries(server, scenario) {
  const { club, coach } = await createLessonScenario(server, scenario);
  const series = [];
  for (const hour of [10, 12, 14, 16, 18, 20]) {
    const options = { startTime: `${hour}:00`, durationMinutes: 120, weekCount: 4 };
    const { weeks } = await createClass(coach, club, options);
    series.push(weeks.map((week) => bindClass(coach, week)));
  }
  const body = buildClass(club, { date: addDays(FRIDAY, 18), durationMinutes: 120, weekCount: 7 });
  return {
    club,
    coach,
    listWeek: (weekIndex) => series.map((weeks) => weeks[weekIndex]),
    listUpcomingIds: async () => (await coach.callApi('GET /classes')).items.map(({ id }) => id),
    tryCreateSeries: async () => (await coach.sendRequest('POST /classes', { body })).error?.code,
  };
}

test('limits a coach to 12 hours of classes after 24 have lapsed in a row, until one takes place', async ({
  server,
  scenario,
  clock,
}) => {
  const { coach, listWeek, listUpcomingIds, tryCreateSeries } = await createEmptySeries(
    server,
    scenario,
  );
  const [joinedClass] = listWeek(3);
  await joinedClass.addStudent();
  clock.setTime(MINIMUM_CHECK_TIME);
  await scenario.runJobs();
  expect(await listUpcomingIds()).toHaveLength(18);

  clock.setTime(SECOND_CHECK_TIME);
  await scenario.runJobs();
  expect(await listUpcomingIds()).toEqual([...listWeek(2), joinedClass].map(({ id }) => id));
  expect(await coach.listNotifications()).toContainEqual(
    expect.objectContaining({ title: 'Empty classes cancelled: 5' }),
  );
  expect(await tryCreateSeries()).toBe('lapsed_class_limit_reached');

  const [heldClass] = listWeek(2);
  await heldClass.updateClass({ ignoresMinimum: true });
  clock.setTime(heldClass.startsAt);
  await scenario.runJobs();
  expect(await tryCreateSeries()).toBeUndefined();
});

test.for([
  ['empty classes on their eve', { daysAhead: 1 }, 'lapsed_class_limit_reached'],
  ['empty classes 3 days ahead', { daysAhead: 3 }, undefined],
  ['classes on their eve, some with a student', { daysAhead: 1, hasStudent: true }, undefined],
  ['empty classes on their eve where trusted', { daysAhead: 1, isTrusted: true }, undefined],
])(
  'counts the lapses of a coach who cancels 24 hours of %s',
  async ([, { daysAhead, hasStudent, isTrusted }, expectedCode], { server, scenario, clock }) => {
    const { club, coach, listWeek, tryCreateSeries } = await createEmptySeries(server, scenario);
    if (isTrusted) await trustPlayer(scenario, club, coach);
    if (hasStudent) await listWeek(0)[0].addStudent();
    for (const weekIndex of [0, 1]) {
      clock.setTime(buildTbilisiTime(addDays(FRIDAY, 7 * weekIndex - daysAhead), '09:00'));
      for (const groupClass of listWeek(weekIndex)) await groupClass.cancelClass();
    }
    expect(await tryCreateSeries()).toBe(expectedCode);
  },
);
