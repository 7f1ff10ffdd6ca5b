import { expect, onTestFinished, vi } from 'vitest';
import { bookLesson, cancelLesson, createCoach } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

/** Friday, 18:00 to 20:00. */
const SEARCH = {
  sport: 'padel',
  date: FRIDAY,
  fromMinute: 1080,
  toMinute: 1200,
  durationMinutes: 60,
};

const createAlert = async (player, overrides?) =>
  (await player.sendRequest('POST /slot-alerts', { body: { ...SEARCH, ...overrides } })).body;
const listAlerts = async (player) => (await player.callApi('GET /slot-alerts')).items;

/** The club's only court has bookings at 18:00 and 19:00. */
async function createSoldOutClub(scenario, clubOptions?) {
  const frontDesk = await createFrontDesk(scenario, { courtCount: 1, ...clubOptions });
  const bookings = await Promise.all(
    ['18:00', '19:00'].map((startTime) => frontDesk.desk.createBooking({ startTime })),
  );
  return { ...frontDesk, bookings };
}

test('sends one notification with a link to the freed slot, and removes the alert', async ({
  scenario,
}) => {
  const { club, desk, player, bookings } = await createSoldOutClub(scenario);
  await createAlert(player);
  expect(await listAlerts(player)).toMatchObject([{ ...SEARCH, clubName: null }]);
  for (const { id } of bookings.toReversed()) {
    await desk.cancelBooking(id);
    await scenario.runJobs();
  }
  const startsAt = encodeURIComponent(buildTbilisiTime(FRIDAY, '19:00'));
  expect(await player.listNotifications()).toMatchObject([
    {
      path: `/book/${club.courts[0].id}?startsAt=${startsAt}&duration=60`,
      body: 'Blue Ridge Padel, 5 March, 19:00, 60 min for 70\u00A0₾',
    },
  ]);
  expect(await listAlerts(player)).toEqual([]);
});

test('fires when a move frees the whole duration, and not before', async ({ scenario }) => {
  const { desk, player, bookings } = await createSoldOutClub(scenario);
  await createAlert(player);
  for (const [startTime, expectedCount] of [
    ['19:30', 0],
    ['20:00', 1],
  ]) {
    await desk.updateBooking(bookings[1].id, { startsAt: buildTbilisiTime(FRIDAY, startTime) });
    await scenario.runJobs();
    expect(await player.listNotifications()).toHaveLength(expectedCount);
  }
});

test('ignores the cancellations of a rain closure, and fires when its court block is removed', async ({
  scenario,
}) => {
  const { desk, player } = await createSoldOutClub(scenario);
  await createAlert(player);
  const courtBlock = await desk.createCourtBlock();
  await scenario.runJobs();
  expect(await player.listNotifications()).toEqual([]);
  await desk.removeCourtBlock(courtBlock.id);
  await scenario.runJobs();
  expect(await player.listNotifications()).toHaveLength(1);
});

test.for([
  ['3 hours before it', ({ clock }) => clock.advanceMinutes(1)],
  ['when the booking beside it is cancelled', ({ desk, id }) => desk.cancelBooking(id)],
])('fires for a start that would leave a gap %s', async ([, offerSlot], { scenario, clock }) => {
  const { desk, player } = await createFrontDesk(scenario, { courtCount: 1, avoidsGaps: true });
  const { id } = await desk.createBooking({ startTime: '16:30' });
  await createAlert(player, { toMinute: 1140 });
  clock.setTime(buildTbilisiTime(FRIDAY, '14:59'));
  await scenario.runJobs();
  expect(await player.listNotifications()).toEqual([]);

  await offerSlot({ clock, desk, id });
  await scenario.runJobs();
  expect(await player.listNotifications()).toMatchObject([
    { body: expect.stringContaining('5 March, 18:00') },
  ]);
});

test('sends one notification when the jobs of two freed courts overlap', async ({ scenario }) => {
  const { desk, player } = await createFrontDesk(scenario);
  const bookings = await Promise.all(
    [0, 1].map((courtIndex) => desk.createBooking({ courtIndex, durationMinutes: 120 })),
  );
  const lock = await scenario.acquireRowLock('slot_alerts', (await createAlert(player)).id);
  for (const { id } of bookings) await desk.cancelBooking(id);
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();
  await scenario.runJobs();
  expect(await player.listNotifications()).toHaveLength(1);
});

/** Each reserves the only court on Friday at 10:00, and returns a function by which `actor` frees it. */
const OWN_RELEASES = {
  'cancels a booking': async ({ club, actor }) => {
    const { id } = await actor.bookCourt(buildSlot(club, { startTime: '10:00' }));
    return () => actor.cancelBooking(id);
  },
  'cancels a lesson': async ({ server, scenario, club, actor }) => {
    const coach = await createCoach(server, scenario, { clubs: [club] });
    const lesson = await bookLesson(actor, coach.buildLesson());
    return () => cancelLesson(actor, lesson);
  },
  'cancels a tournament': async ({ scenario, club, actor: organiser }) => {
    const tournament = await createTournament(scenario, { club, organiser, startTime: '10:00' });
    return () => tournament.callApi('POST /cancellation');
  },
  'moves a booking': async ({ desk }) => {
    const { id } = await desk.createBooking({ startTime: '10:00' });
    return () => desk.updateBooking(id, { startsAt: buildTbilisiTime(FRIDAY, '12:00') });
  },
  'removes a court block': async ({ desk }) => {
    const { id } = await desk.createCourtBlock({ startTime: '10:00' });
    return () => desk.removeCourtBlock(id);
  },
};

test.for(Object.keys(OWN_RELEASES))(
  'alerts others, and not the user who %s',
  async (action, { server, scenario }) => {
    const {
      club,
      desk,
      player,
      manager: actor,
    } = await createFrontDesk(scenario, { courtCount: 1 });
    const releaseCourt = await OWN_RELEASES[action]({ server, scenario, club, desk, actor });
    for (const user of [actor, player]) await createAlert(user, { fromMinute: 600, toMinute: 660 });
    await releaseCourt();
    await scenario.runJobs();
    expect(await listAlerts(actor)).toHaveLength(1);
    expect(await player.listNotifications()).toMatchObject([{ type: 'slotAlerts.courtFreed' }]);
  },
);

test('fires when a card hold expires', async ({ scenario, clock }) => {
  const { club, player, manager } = await createFrontDesk(scenario, { courtCount: 1 });
  await manager.bookCourt(buildSlot(club, { durationMinutes: 120 }), 'card');
  await createAlert(player);
  clock.setTime(buildTbilisiTime(TODAY, '10:11'));
  await scenario.runJobs();
  expect(await player.listNotifications()).toHaveLength(1);
});

test('keeps the alerts for another club, sport, roof or duration, and those of a banned player', async ({
  scenario,
}) => {
  const { club, desk, player, bookings } = await createSoldOutClub(scenario);
  const indoorClub = await createSoldOutClub(scenario, { courts: [{ isIndoor: true }] });
  await createSoldOutClub(scenario, { courts: [{ sport: 'tennis' }] });
  for (const overrides of [
    { clubId: indoorClub.club.id },
    { sport: 'tennis' },
    { isIndoorOnly: true },
    { durationMinutes: 90 },
  ])
    await createAlert(player, overrides);
  await createAlert(indoorClub.player);
  await scenario.banPlayer(club, indoorClub.player);

  await desk.cancelBooking(bookings[0].id);
  await scenario.runJobs();
  expect(await listAlerts(player)).toHaveLength(4);
  expect(await listAlerts(indoorClub.player)).toHaveLength(1);
});

test("enqueues a job only for a release that overlaps an alert's window", async ({
  scenario,
  server,
}) => {
  const { desk, player, bookings } = await createSoldOutClub(scenario);
  await createAlert(player);
  const insertJobs = vi.spyOn(server.context.jobQueue, 'insertJobs');
  onTestFinished(() => insertJobs.mockRestore());
  await desk.cancelBooking((await desk.createBooking({ startTime: '20:00' })).id);
  await desk.cancelBooking(bookings[0].id);
  expect(insertJobs.mock.calls.filter(([, name]) => name === 'matchSlotAlerts')).toHaveLength(1);
});

test.for([
  [
    { toMinute: 1260 },
    { code: 'slot_alert_has_free_slot', startsAt: buildTbilisiTime(FRIDAY, '20:00') },
  ],
  [{ toMinute: 1110 }, { code: 'slot_alert_window_too_short' }],
  [{ date: '2027-02-26' }, { code: 'slot_alert_not_offered' }],
  [{ sport: 'tennis' }, { code: 'slot_alert_not_offered' }],
  [{ date: '2027-03-16' }, { code: 'beyond_booking_horizon', horizonDays: 14 }],
])('refuses an alert with %j', async ([overrides, expected], { scenario }) => {
  const { player } = await createSoldOutClub(scenario);
  expect(await createAlert(player, overrides)).toMatchObject(expected);
});

test('keeps one alert per search and at most 10 per player', async ({ scenario }) => {
  const { desk, player } = await createFrontDesk(scenario);
  await desk.createCourtBlock({ startTime: '08:00' });
  for (const index of [0, ...Array(10).keys()])
    await createAlert(player, { fromMinute: 480 + index * 30 });
  expect(await createAlert(player)).toMatchObject({
    code: 'slot_alert_limit_reached',
    maxAlerts: 10,
  });
  expect(new Set((await listAlerts(player)).map(({ fromMinute }) => fromMinute)).size).toBe(10);
});

test('lets only its owner delete an alert', async ({ scenario }) => {
  const { player, manager } = await createSoldOutClub(scenario);
  const params = { alertId: (await createAlert(player)).id };
  await manager.callApi('DELETE /slot-alerts/:alertId', { params });
  expect(await listAlerts(player)).toHaveLength(1);
  await player.callApi('DELETE /slot-alerts/:alertId', { params });
  expect(await listAlerts(player)).toEqual([]);
});

test('expires an alert at the latest start in its window', async ({ scenario, clock }) => {
  const { player } = await createSoldOutClub(scenario);
  await createAlert(player);
  clock.setTime(buildTbilisiTime(FRIDAY, '19:00'));
  expect(await listAlerts(player)).toEqual([]);
  await scenario.runJobs();
  expect(await scenario.db.selectFrom('slotAlerts').select('id').execute()).toEqual([]);
});
