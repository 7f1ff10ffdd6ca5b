import { expect } from 'vitest';
import { bookLesson, createCoach } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { ANNOUNCEMENT, createFrontDesk } from '../support/frontDesk.ts';
import { createMatchOnBooking } from '../support/matches.ts';
import { raceWithoutDeadlock } from '../support/races.ts';
import { createBookedPlayer, registerDevice } from '../support/recipients.ts';
import { createReceptionDesk } from '../support/shifts.ts';
import { buildSlot, TODAY } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

const listAnnouncements = async (user) =>
  (await user.listNotifications()).filter(({ type }) => type === 'bookings.announcement');

test("keeps a block's unreached participants after its removal, until their game would have ended", async ({
  server,
  scenario,
  clock,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const reachedPartner = await scenario.createPlayer();
  const unreachedPartner = await scenario.createPlayer({ displayName: 'Dato' });
  const regular = await scenario.createPlayer({ displayName: 'Keti' });
  await scenario.linkCustomer(club, regular);
  await scenario.linkCustomer(await scenario.createClub(), unreachedPartner);
  for (const user of [player, reachedPartner]) await registerDevice(user);
  await createMatchOnBooking(club, [player, reachedPartner, unreachedPartner, regular]);
  await createBookedPlayer(scenario, club, { slot: { courtIndex: 1 } });
  await desk.createBooking({
    startTime: '20:00',
    customerName: 'Rezo',
    customerPhone: '555000173',
  });
  const { id: blockId } = await desk.createCourtBlock();
  await desk.removeCourtBlock(blockId);
  await server.drainJobs();

  const calls = await desk.listCalls();
  expect(calls).toMatchObject({
    uncalledCount: 2,
    items: [
      {
        order: { customerName: 'Nino' },
        isCustomerReached: true,
        others: [
          { name: 'Dato', phone: null },
          { name: 'Keti', phone: regular.phone },
        ],
      },
      {
        order: { customerPhone: '+995555000173' },
        topic: 'cancelled',
        text: 'Rain',
        isCustomerReached: false,
        others: [],
      },
    ],
  });
  expect(JSON.stringify(calls)).not.toContain(unreachedPartner.phone);
  const { displacements } = await desk.getCourtBlock(blockId);
  expect(displacements.flatMap(({ needsCall, entry }) => (needsCall ? entry.id : []))).toEqual(
    calls.items.map(({ order }) => order.id),
  );

  const callId = calls.items[0].id;
  const setCalled = (isCalled) =>
    desk.sendClubRequest('PUT /clubs/:clubId/calls/:callId', {
      params: { callId },
      body: { isCalled },
    });
  await setCalled(true);
  expect(await desk.listCalls()).toMatchObject({
    uncalledCount: 1,
    items: [{ isCalled: false }, { id: callId, isCalled: true }],
  });
  await setCalled(false);
  expect(await desk.listCalls()).toEqual(calls);
  clock.advanceMinutes(5 * 24 * 60);
  expect((await desk.listCalls()).items).toEqual([]);
});

test('drops the calls about a move and a message once their booking is cancelled', async ({
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const { id: orderId } = await desk.createBooking();
  const [sourceId, courtId] = club.courts.map(({ id }) => id);
  const listTopics = async () => (await desk.listCalls()).items.map(({ topic }) => topic).sort();
  await desk.createCourtBlock({ courtIds: [sourceId], moves: [{ orderId, courtId }] });
  await desk.sendAnnouncement();
  expect(await listTopics()).toEqual(['announcement', 'moved']);
  await desk.createCourtBlock();
  expect(await listTopics()).toEqual(['cancelled']);
});

test('counts the recipients, sends each one message, and lists those whom it did not reach', async ({
  server,
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const [partner, student, organiser, entrant, earlyPlayer] = await scenario.createPlayers(5);
  const recipients = [player, partner, student, organiser, entrant];
  for (const user of recipients) await registerDevice(user);
  const match = await createMatchOnBooking(club, [player, partner]);
  const lesson = await bookLesson(student, coach.buildLesson());
  const { path } = await createTournament(scenario, {
    club,
    organiser,
    players: [entrant, player],
    startTime: '20:00',
  });
  await desk.createBooking({ startTime: '12:00', customerName: 'Rezo' });
  await earlyPlayer.bookCourt(buildSlot(club, { startTime: '09:00' }));
  await earlyPlayer.cancelBooking(
    (await earlyPlayer.bookCourt(buildSlot(club, { startTime: '14:00' }))).id,
  );
  const query = { ...ANNOUNCEMENT, startMinute: 600, text: '<b>{{clubName}} $t(sports.padel)' };

  expect(await desk.sendClubRequest('GET /clubs/:clubId/announcement-preview', { query })).toEqual({
    recipientCount: 7,
    unreachableCount: 2,
    recentAnnouncements: [],
  });
  await desk.sendAnnouncement(query, { 'idempotency-key': 'key' });
  await desk.sendAnnouncement(query, { 'idempotency-key': 'key' });
  await server.drainJobs();

  const messages = await Promise.all([...recipients, coach, earlyPlayer].map(listAnnouncements));
  expect(messages).toMatchObject([
    [
      {
        path: `/bookings/${match.booking.id}`,
        title: `Message from ${club.name}`,
        body: query.text,
      },
    ],
    [{ path: `/matches/${match.id}` }],
    [{ path: `/lessons/${lesson.id}` }],
    [{ path }],
    [{ path }],
    [{ path: `/coach/lessons/${lesson.id}` }],
    [],
  ]);
  expect((await desk.listCalls()).items).toMatchObject([
    {
      topic: 'announcement',
      text: query.text,
      order: { id: lesson.id },
      others: [{ name: 'Levan A.' }],
    },
    { order: { customerName: 'Rezo' }, isCustomerReached: false },
  ]);
});

test('allows a club 3 announcements in 24 hours, also from concurrent senders', async ({
  server,
  scenario,
  clock,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const reception = await createReceptionDesk(scenario, club);
  await player.bookCourt(buildSlot(club));
  await desk.createBooking({ date: TODAY, startTime: '08:00' });
  expect((await desk.sendAnnouncement({ date: TODAY })).code).toBe(
    'announcement_has_no_recipients',
  );
  await desk.sendAnnouncement();
  await desk.sendAnnouncement();

  const results = await raceWithoutDeadlock(
    server,
    await scenario.acquireRowLock('clubs', club.id),
    [() => desk.sendAnnouncement(), () => reception.sendAnnouncement()],
  );
  expect(results.flatMap((result) => result?.code ?? [])).toEqual(['announcement_limit_reached']);
  clock.advanceMinutes(24 * 60);
  await desk.sendAnnouncement();
  expect(await listAnnouncements(player)).toHaveLength(4);
});
