import { getWallMinute } from '@padel/core/domain/dates.ts';
import { expect } from 'vitest';
import { createLessonScenario, tryBookLesson } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildMatch } from '../support/matches.ts';
import { raceWithoutDeadlock } from '../support/races.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY, TOMORROW } from '../support/slots.ts';
import { buildTournament } from '../support/tournaments.ts';

test.for([
  [
    '2027-03-19',
    '18:00',
    'beyond_booking_horizon',
    { reason: 'beyond_horizon', bookingOpenDate: FRIDAY },
  ],
  [TODAY, '10:00', 'slot_started', { reason: 'started' }],
  [FRIDAY, '21:30', 'slot_not_offered', { reason: 'closed' }],
  [FRIDAY, '07:00', 'slot_not_offered', { reason: 'unpriced' }],
  [FRIDAY, '18:30', 'slot_taken', { reason: 'taken' }],
  [FRIDAY, '19:30', 'slot_leaves_gap', { reason: 'leaves_gap' }],
])(
  'the search, the quote and the booking give one reason for %s %s',
  async ([date, startTime, code, slotRefusal], { scenario }) => {
    const { club, desk, player } = await createFrontDesk(scenario, {
      courtCount: 1,
      avoidsGaps: true,
      dailyHours: [{ start: 420, end: 1320 }],
    });
    await desk.createBooking();
    const slot = buildSlot(club, { date, startTime });
    const fromMinute = getWallMinute(slot.startsAt);

    const { items } = await player.callApi('GET /clubs', {
      query: { date, fromMinute, toMinute: fromMinute + 60 },
    });
    expect(items).toMatchObject([{ slots: [], slotRefusal }]);
    const { options } = await player.callApi('GET /courts/:courtId/quote', {
      params: slot,
      query: { startsAt: slot.startsAt },
    });
    expect(options[0]).toMatchObject({ priceTetri: null, slotRefusal });
    const { error } = await player.sendRequest('POST /bookings', { body: slot });
    expect(error).toMatchObject({ code, ...slotRefusal });
  },
);

test('gives the reason for each court that has no slot on a date', async ({ scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario, {
    courts: [{}, { priceRules: [] }, {}],
    dailyHours: [{ start: 1080, end: 1140 }],
  });
  await desk.createBooking();
  const listReasons = async (date) => {
    const input = { params: { clubId: club.id }, query: { date } };
    const { courts } = await player.callApi('GET /clubs/:clubId/availability', input);
    return courts.map(({ slotRefusal }) => slotRefusal?.reason);
  };
  expect(await listReasons(FRIDAY)).toEqual(['taken', 'unpriced', undefined]);
  expect(await listReasons('2027-03-16')).toEqual(Array(3).fill('beyond_horizon'));
});

test('hides a start that leaves a gap until 3 hours before it, and lets staff book it', async ({
  scenario,
  clock,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const slot = buildSlot(club, { startTime: '19:30' });
  const isOffered = async () => {
    const { courts } = await desk.sendClubRequest('GET /clubs/:clubId/availability', {
      query: { date: FRIDAY },
    });
    return courts[0].slots.some(({ startsAt }) => startsAt === slot.startsAt);
  };
  await desk.createBooking();
  expect(await isOffered()).toBe(true);

  await desk.sendClubRequest('PATCH /clubs/:clubId/settings', { body: { avoidsGaps: true } });
  expect(await desk.createBooking({ startTime: '16:30' })).toMatchObject({ status: 'confirmed' });
  clock.setTime(buildTbilisiTime(FRIDAY, '16:29'));
  expect(await isOffered()).toBe(false);
  clock.advanceMinutes(1);
  expect(await isOffered()).toBe(true);
  expect(await player.bookCourt(slot)).toMatchObject({ status: 'confirmed' });
});

test.for(['managed', 'external'])(
  'refuses a lesson, a match and a tournament while a %s club is closed',
  async (kind, { server, scenario }) => {
    const { club, coach, student } = await createLessonScenario(server, scenario, {
      clubOptions: { kind, dailyHours: [{ start: 600, end: 720 }] },
    });
    const admin = await scenario.createAdmin();
    await admin.callApi('PUT /clubs/:clubId/hours-overrides/:date', {
      params: { clubId: club.id, date: TOMORROW },
      body: { intervals: [] },
    });
    expect(await coach.listSlots(TOMORROW)).toEqual([]);
    expect((await coach.listSlots()).map(({ startsAt }) => getWallMinute(startsAt))).toEqual([
      600, 630, 660,
    ]);

    const getErrorCode = async (routeKey, body) =>
      (await student.sendRequest(routeKey, { body })).error?.code;
    for (const [date, startTime] of [
      [TOMORROW, '10:00'],
      [FRIDAY, '11:30'],
    ]) {
      const startsAt = buildTbilisiTime(date, startTime);
      expect(await tryBookLesson(student, coach.buildLesson({ startsAt }))).toBe(
        'slot_not_offered',
      );
      expect(await getErrorCode('POST /matches', buildMatch(club, { startsAt }))).toBe(
        'club_closed',
      );
      expect(await getErrorCode('POST /tournaments', buildTournament(club, { startsAt }))).toBe(
        'slot_not_offered',
      );
    }
    const lastStartsAt = buildTbilisiTime(FRIDAY, '10:30');
    expect(
      await getErrorCode('POST /matches', buildMatch(club, { startsAt: lastStartsAt })),
    ).toBeUndefined();
  },
);

test('refuses the bookings that waited for a court while the club became external', async ({
  server,
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario, {
    courtCount: 1,
    phone: '+995555000111',
  });
  const admin = await scenario.createAdmin();
  const lock = await scenario.acquireRowLock('courts', club.courts[0].id);
  const results = await raceWithoutDeadlock(server, lock, [
    () =>
      admin.sendRequest('PATCH /admin/clubs/:clubId', {
        params: { clubId: club.id },
        body: { kind: 'external' },
      }),
    () => player.sendRequest('POST /bookings', { body: buildSlot(club) }),
    () => desk.createBooking({ startTime: '20:00' }),
  ]);
  expect(results).toMatchObject([
    { status: 204 },
    { error: { code: 'slot_not_offered' } },
    { code: 'external_club_has_no_calendar' },
  ]);
});
