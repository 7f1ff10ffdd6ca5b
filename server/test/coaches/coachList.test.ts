import { expect } from 'vitest';
import { toJsonb } from '../../src/database/expressions.ts';
import { createClass } from '../support/classes.ts';
import { bookLesson, createCoach, createLessonScenario } from '../support/coaches.ts';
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

test("updates the next free time after each change of the courts or the coach's time", async ({
  server,
  scenario,
  clock,
}) => {
  const clubs = [await scenario.createClub({ courtCount: 1 }), await scenario.createClub()];
  const coach = await createCoach(server, scenario, { clubs });
  const [student, player] = await scenario.createPlayers(2);
  async function expectFreeTime(time, date = TODAY) {
    const query = { coachIds: coach.id, sport: 'padel', clubId: clubs[0].id };
    const { items } = await player.callApi('GET /coaches/free-times', { query });
    expect(items[0].nextFreeAt).toBe(buildTbilisiTime(date, time));
  }
  await expectFreeTime('10:30');
  const booking = await player.bookCourt(buildSlot(clubs[0], { date: TODAY, startTime: '11:00' }));
  await expectFreeTime('12:00');
  await player.cancelBooking(booking.id);
  await expectFreeTime('10:30');

  const hold = { clubId: clubs[1].id, date: TODAY, startTime: '10:30', paymentMethod: 'card' };
  await bookLesson(student, coach.buildLesson(hold));
  await expectFreeTime('11:30');
  clock.advanceMinutes(10);
  await expectFreeTime('10:30');
  clock.advanceMinutes(20);
  await expectFreeTime('11:00');
  await scenario.db
    .updateTable('coachClubs')
    .set({ hoursByDate: toJsonb({ [TODAY]: [] }) })
    .execute();
  await expectFreeTime('09:00', TOMORROW);
});

test("counts the next date's lesson against a start before midnight", async ({
  server,
  scenario,
  clock,
}) => {
  const wholeDay = { start: 0, end: 1440 };
  const club = await scenario.createClub({
    dailyHours: [wholeDay],
    priceRules: [{ ...wholeDay, hourlyRateTetri: 5000 }],
  });
  const coach = await createCoach(server, scenario, { clubs: [club], dailyHours: [wholeDay] });
  await bookLesson(
    await scenario.createPlayer(),
    coach.buildLesson({ date: TOMORROW, startTime: '00:00' }),
  );
  clock.setTime(buildTbilisiTime(TODAY, '23:15'));
  const query = { coachIds: coach.id, sport: 'padel' };
  expect((await coach.callApi('GET /coaches/free-times', { query })).items).toEqual([
    { id: coach.id, nextFreeAt: buildTbilisiTime(TOMORROW, '01:00') },
  ]);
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
