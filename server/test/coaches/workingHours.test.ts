import { expect } from 'vitest';
import { createCoach } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { buildTbilisiTime, FRIDAY } from '../support/slots.ts';

const DAILY_HOURS = [{ start: 540, end: 1080 }];
const MORNING = [{ start: 540, end: 720 }];

const sendChanges = (coach, changes) =>
  coach.sendRequest('PATCH /me/coach/hours', { body: { changes } });
const listClubs = async (coach) => (await coach.callApi('GET /me/coach')).coach.clubs;

async function getVisibility(coach) {
  const { clubs } = await coach.callApi('GET /coaches/:coachId', { params: { coachId: coach.id } });
  return {
    reason: (await listClubs(coach))[0].unbookableReason,
    listedCount: (await coach.callApi('GET /coaches')).items.length,
    clubCount: clubs.length,
  };
}

test('keeps a day off when another device changes a weekday, and refuses a stale change as a whole', async ({
  server,
  scenario,
}) => {
  const clubs = [
    await scenario.createClub({ name: 'A' }),
    await scenario.createClub({ name: 'B' }),
  ];
  const coach = await createCoach(server, scenario, { clubs });
  const buildMonday = ({ id }, intervals) => ({
    clubId: id,
    day: 0,
    intervals,
    expected: { intervals: DAILY_HOURS },
  });
  await sendChanges(
    coach,
    clubs.map(({ id }) => ({
      clubId: id,
      day: FRIDAY,
      intervals: [],
      expected: { intervals: null },
    })),
  );
  await sendChanges(coach, [buildMonday(clubs[1], MORNING)]);

  expect(await coach.listSlots(FRIDAY)).toEqual([]);
  const { error } = await sendChanges(
    coach,
    clubs.map((club) => buildMonday(club, [])),
  );
  expect(error).toMatchObject({ code: 'value_changed', currentValues: { intervals: MORNING } });
  expect((await listClubs(coach)).map(({ weeklyHours }) => weeklyHours[0])).toEqual([
    DAILY_HOURS,
    MORNING,
  ]);
});

test.for([
  ['no_hours', {}, { dailyHours: [] }],
  ['club_hidden', { status: 'hidden' }, {}],
  ['no_court', {}, { sports: ['tennis'] }],
])(
  'reports %s to the coach, and hides them from players',
  async ([reason, clubOptions, coachOptions], { server, scenario }) => {
    const clubs = [await scenario.createClub(clubOptions)];
    const coach = await createCoach(server, scenario, { ...coachOptions, clubs });
    expect(await getVisibility(coach)).toEqual({ reason, listedCount: 0, clubCount: 0 });
  },
);

test('lists a coach without weekly hours until their last special hours end', async ({
  server,
  scenario,
  clock,
}) => {
  const club = await scenario.createClub();
  const coach = await createCoach(server, scenario, { clubs: [club], dailyHours: [] });
  await sendChanges(coach, [{ clubId: club.id, day: FRIDAY, intervals: MORNING }]);

  clock.setTime(buildTbilisiTime(FRIDAY, '11:00'));
  expect(await getVisibility(coach)).toEqual({ reason: null, listedCount: 1, clubCount: 1 });
  clock.advanceMinutes(60);
  expect(await getVisibility(coach)).toEqual({ reason: 'no_hours', listedCount: 0, clubCount: 0 });
});
