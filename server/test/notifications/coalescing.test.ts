import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createDeskClient, createFrontDesk } from '../support/frontDesk.ts';
import { createMatch, listNotificationTypes } from '../support/matches.ts';
import { blockPlayer, createBookedPlayer, registerDevice } from '../support/recipients.ts';
import { buildTbilisiTime, FRIDAY } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

async function createOpenMatch(scenario) {
  const [organiser, player] = await scenario.createPlayers(2);
  return { organiser, player, match: await createMatch(await scenario.createClub(), [organiser]) };
}

async function createMovableBooking(scenario) {
  const { club, desk } = await createFrontDesk(scenario);
  const player = await createBookedPlayer(scenario, club);
  const moveBooking = (time, client = desk) =>
    client.updateBooking(player.booking.id, { startsAt: buildTbilisiTime(FRIDAY, time) });
  const listAnnouncedTimes = async () =>
    (await player.listNotifications()).map(({ body }) => /\d\d:\d\d/.exec(body)[0]).toReversed();
  return { club, desk, player, moveBooking, listAnnouncedTimes };
}

async function runJobsAfter({ scenario, clock }, minuteCount) {
  clock.advanceMinutes(minuteCount);
  await scenario.runJobs();
}

test('sends the first of 100 joins and leaves at once, and the last after 10 minutes', async ({
  scenario,
  clock,
  pushNotifier,
}) => {
  const { organiser, player, match } = await createOpenMatch(scenario);
  await registerDevice(organiser);
  for (let index = 0; index < 100; index += 1) {
    expect((await match.takeSeat(player, 1)).error).toBeUndefined();
    expect((await match.removePlayer(player, player)).error).toBeUndefined();
  }
  await runJobsAfter({ scenario, clock }, 9);
  expect(pushNotifier.messages).toHaveLength(1);

  for (const minuteCount of [1, 10]) {
    await runJobsAfter({ scenario, clock }, minuteCount);
    expect(await listNotificationTypes(organiser)).toEqual([
      'matches.seatTaken',
      'matches.seatFreed',
    ]);
    expect(pushNotifier.messages).toHaveLength(2);
  }
});

test('sends no final state that equals the first, and the next change at once', async ({
  scenario,
  clock,
}) => {
  const { organiser, player, match } = await createOpenMatch(scenario);
  await match.takeSeat(player, 1);
  await match.removePlayer(player, player);
  await match.takeSeat(player, 1);
  clock.advanceMinutes(10);
  await match.removePlayer(player, player);
  expect(await listNotificationTypes(organiser)).toEqual([
    'matches.seatTaken',
    'matches.seatFreed',
  ]);
});

test("delays no other actor's join, and drops a held free seat once the match is full", async ({
  scenario,
  clock,
}) => {
  const { organiser, player, match } = await createOpenMatch(scenario);
  await match.takeSeat(player, 1);
  await match.removePlayer(player, player);
  for (const seatIndex of [1, 2, 3]) await match.takeSeat(await scenario.createPlayer(), seatIndex);
  const expected = [...Array(3).fill('matches.seatTaken'), 'matches.full'];
  expect(await listNotificationTypes(organiser)).toEqual(expected);
  await runJobsAfter({ scenario, clock }, 10);
  expect(await listNotificationTypes(organiser)).toEqual(expected);
});

test('sends no held state to someone who has since blocked the actor', async ({
  scenario,
  clock,
}) => {
  const { organiser, player, match } = await createOpenMatch(scenario);
  await match.takeSeat(player, 1);
  await match.removePlayer(player, player);
  await blockPlayer(organiser, player);
  await runJobsAfter({ scenario, clock }, 10);
  expect(await listNotificationTypes(organiser)).toEqual(['matches.seatTaken']);
});

test('announces the first and the last of three moves', async ({ scenario, clock }) => {
  const { moveBooking, listAnnouncedTimes } = await createMovableBooking(scenario);
  for (const time of ['19:00', '20:00', '21:00']) await moveBooking(time);
  expect(await listAnnouncedTimes()).toEqual(['19:00']);
  await runJobsAfter({ scenario, clock }, 10);
  expect(await listAnnouncedTimes()).toEqual(['19:00', '21:00']);
});

test("announces a move back over another staff member's move", async ({ scenario, clock }) => {
  const { club, moveBooking, listAnnouncedTimes } = await createMovableBooking(scenario);
  await moveBooking('19:00');
  await moveBooking('20:00', createDeskClient(club, await scenario.createManager(club)));
  await moveBooking('19:00');
  await runJobsAfter({ scenario, clock }, 10);
  expect(await listAnnouncedTimes()).toEqual(['19:00', '20:00', '19:00']);
});

test.for([
  ['desk', ['bookings.movedByClub', 'bookings.cancelledByClub']],
  ['player', ['bookings.movedByClub']],
])('drops a held move when the %s cancels', async ([actorName, expected], { scenario, clock }) => {
  const { moveBooking, ...actors } = await createMovableBooking(scenario);
  for (const time of ['19:00', '20:00']) await moveBooking(time);
  await actors[actorName].cancelBooking(actors.player.booking.id);
  expect(await listNotificationTypes(actors.player)).toEqual(expected);
  await runJobsAfter({ scenario, clock }, 10);
  expect(await listNotificationTypes(actors.player)).toEqual(expected);
});

test('replaces a held no-show when the desk removes the mark', async ({ scenario, clock }) => {
  const { desk, player, moveBooking } = await createMovableBooking(scenario);
  clock.setTime(buildTbilisiTime(FRIDAY, '16:58'));
  await moveBooking('17:00');
  clock.advanceMinutes(5);
  for (const isNoShow of [true, false])
    expect(await desk.setNoShow(player.booking.id, { isNoShow })).toMatchObject({ isNoShow });
  await runJobsAfter({ scenario, clock }, 10);
  expect(await listNotificationTypes(player)).toEqual([
    'bookings.movedByClub',
    'bookings.noShowRemoved',
  ]);
});

test('drops a held no-show when the booking moves into the future', async ({ scenario, clock }) => {
  const { desk, player, moveBooking } = await createMovableBooking(scenario);
  clock.setTime(buildTbilisiTime(FRIDAY, '16:58'));
  await moveBooking('17:00');
  clock.advanceMinutes(5);
  await desk.setNoShow(player.booking.id, { isNoShow: true });
  await moveBooking('20:00');
  await runJobsAfter({ scenario, clock }, 10);
  expect(await player.listNotifications()).toMatchObject([
    { type: 'bookings.movedByClub', body: expect.not.stringContaining('missed') },
    { type: 'bookings.movedByClub' },
  ]);
});

test('drops the held removal of a no-show that another staff member marks again', async ({
  scenario,
  clock,
}) => {
  const { club, desk, player } = await createMovableBooking(scenario);
  const otherDesk = createDeskClient(club, await scenario.createManager(club));
  clock.setTime(buildTbilisiTime(FRIDAY, '21:00'));
  for (const isNoShow of [true, false]) await desk.setNoShow(player.booking.id, { isNoShow });
  await otherDesk.setNoShow(player.booking.id, { isNoShow: true });
  await runJobsAfter({ scenario, clock }, 10);
  expect(await listNotificationTypes(player)).toEqual(Array(2).fill('bookings.markedNoShow'));
});

test("drops the staff's held notice of a tournament that is cancelled", async ({
  scenario,
  clock,
}) => {
  const { club, manager } = await createFrontDesk(scenario);
  const tournament = await createTournament(scenario, { club });
  await tournament.callApi('PATCH', { body: { startsAt: buildTbilisiTime(FRIDAY, '19:00') } });
  await tournament.callApi('POST /cancellation');
  await runJobsAfter({ scenario, clock }, 10);
  expect(await listNotificationTypes(manager)).toEqual(['clubs.tournamentBooked']);
});
