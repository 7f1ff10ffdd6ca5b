import { expect } from 'vitest';
import { createClass } from '../support/classes.ts';
import { createCoach, createLessonScenario } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { buildSlot, buildTbilisiTime, TODAY, TOMORROW } from '../support/slots.ts';

test('gives the next time at which both the coach and a court are free', async ({
  server,
  scenario,
}) => {
  const clubs = [await scenario.createClub({ courtCount: 1 }), await scenario.createClub()];
  const coach = await createCoach(server, scenario, { clubs });
  const morningCoach = await createCoach(server, scenario, {
    clubs,
    dailyHours: [{ start: 480, end: 600 }],
  });
  const absentCoach = await createCoach(server, scenario, { clubs, dailyHours: [] });
  const coachIds = [coach.id, morningCoach.id, absentCoach.id];
  await createClass(coach, clubs[1], { date: TODAY, startTime: '10:30' });
  await morningCoach.bookCourt(buildSlot(clubs[0], { date: TODAY, startTime: '12:00' }));
  async function listFreeTimes(clubId?) {
    const query = { coachIds: coachIds.join(), sport: 'padel', clubId };
    const { items } = await coach.callApi('GET /coaches/free-times', { query });
    return coachIds.map((coachId) => items.find(({ id }) => id === coachId).nextFreeAt);
  }

  expect(await listFreeTimes()).toEqual([
    buildTbilisiTime(TODAY, '11:30'),
    buildTbilisiTime(TOMORROW, '08:00'),
    null,
  ]);
  expect((await listFreeTimes(clubs[0].id))[0]).toBe(buildTbilisiTime(TODAY, '13:00'));
});

test("lists a coach with their account's language until they choose others", async ({
  server,
  scenario,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario, {
    bios: { en: 'Clean technique' },
  });
  const listCoaches = async () => (await student.callApi('GET /coaches')).items;
  expect(await listCoaches()).toMatchObject([{ languages: ['en'], bioExcerpt: 'Clean technique' }]);

  await coach.callApi('PATCH /me/coach', { body: { languages: ['uk', 'ka', 'uk'] } });
  expect(await listCoaches()).toMatchObject([{ languages: ['ka', 'uk'] }]);
});
