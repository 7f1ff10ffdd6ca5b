import { expect } from 'vitest';
import { bookLesson, createCoach, getLesson, listNotificationTypes } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { bookCourtByCard, createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot, FRIDAY } from '../support/slots.ts';

const COURTS = [{}, {}, { sport: 'tennis', isIndoor: true }, { isIndoor: true }];

/** Two outdoor courts are booked at 18:00, and one indoor padel court is free. */
async function createRainyEvening(scenario) {
  const frontDesk = await createFrontDesk(scenario, { courts: COURTS });
  const { club, desk, player } = frontDesk;
  return {
    ...frontDesk,
    first: await bookCourtByCard(scenario, player, buildSlot(club)),
    second: await desk.createBooking({ courtIndex: 1 }),
    courtIds: club.courts.slice(0, 2).map(({ id }) => id),
    indoorId: club.courts[3].id,
  };
}

const listOutcomes = ({ displacements }) =>
  Object.fromEntries(
    displacements.map(({ entry, outcome, targetCourt }) => [
      entry.id,
      targetCourt?.name ?? outcome,
    ]),
  );

test('offers each free court of the same sport once, and then to the next game', async ({
  scenario,
}) => {
  const { desk, first, second, courtIds } = await createRainyEvening(scenario);
  const preview = await desk.previewCourtBlock(courtIds);
  expect(listOutcomes(preview)).toEqual({ [first.id]: 'Court 4', [second.id]: 'cancelled' });
  expect(preview.cancellations).toHaveLength(2);
  expect(
    listOutcomes(await desk.previewCourtBlock(courtIds, { unmovedOrderIds: first.id })),
  ).toEqual({
    [first.id]: 'cancelled',
    [second.id]: 'Court 4',
  });
});

test('moves the named game with its price and payment, and cancels the rest', async ({
  scenario,
}) => {
  const { club, desk, player, first, second, courtIds, indoorId } =
    await createRainyEvening(scenario);
  const request = { courtIds, moves: [{ orderId: first.id, courtId: indoorId }] };
  const { effects, digest } = await desk.createCourtBlock(request, {
    'confirmed-effects': 'dry-run',
  });
  expect(effects).toMatchObject([
    { type: 'movedToCourt', params: { name: 'Nino', courtName: 'Court 4' } },
    { type: 'bookingOrderCancelled', params: { name: 'Walk-in' } },
  ]);

  const courtBlock = await desk.createCourtBlock(request, { 'confirmed-effects': digest });
  expect(listOutcomes(courtBlock)).toEqual({ [first.id]: 'Court 4', [second.id]: 'cancelled' });
  expect(courtBlock.cancellations).toMatchObject([{ entry: { id: second.id } }]);
  expect(await desk.describeCourt(FRIDAY, club.courts[0])).toEqual(['Rain 17:00-22:00']);
  expect(await player.getBooking(first.id)).toMatchObject({
    status: 'confirmed',
    court: { id: indoorId },
    priceTetri: 7000,
    payment: { status: 'paid' },
  });
  expect(await player.listNotifications()).toMatchObject([
    { type: 'bookings.movedByClub', body: expect.stringContaining('Court 4') },
  ]);
});

test('cancels every game of a request without moves', async ({ scenario }) => {
  const { desk, courtIds } = await createRainyEvening(scenario);
  expect((await desk.createCourtBlock({ courtIds })).cancellations).toHaveLength(2);
});

test('changes nothing if a target is taken, blocked or for another sport', async ({ scenario }) => {
  const { club, desk, first, courtIds } = await createRainyEvening(scenario);
  await desk.createBooking({ courtIndex: 3, startTime: '18:30' });
  const expectedDay = await desk.getDay(FRIDAY);
  for (const { id: courtId } of [...club.courts, ...(await scenario.createClub()).courts]) {
    expect(
      await desk.createCourtBlock({ courtIds, moves: [{ orderId: first.id, courtId }] }),
    ).toMatchObject({
      code: 'block_move_unavailable',
      orderIds: [first.id],
    });
  }
  expect(await desk.getDay(FRIDAY)).toEqual(expectedDay);
});

test('moves a requested lesson, which still expires, but no card hold', async ({
  server,
  scenario,
  clock,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const [blockedCourt, freeCourt] = club.courts;
  const coach = await createCoach(server, scenario, { clubs: [club], isAutoAccepting: false });
  const lesson = await bookLesson(player, coach.buildLesson());
  const hold = await (await scenario.createPlayer()).bookCourt(buildSlot(club), 'card');
  expect(
    listOutcomes(await desk.previewCourtBlock([blockedCourt.id], { startMinute: 480 })),
  ).toEqual({
    [lesson.id]: 'Court 2',
    [hold.id]: 'cancelled',
  });

  const moves = [{ orderId: lesson.id, courtId: freeCourt.id }];
  await desk.createCourtBlock({ courtIds: [blockedCourt.id], startTime: '08:00', moves });
  expect((await getLesson(player, lesson)).status).toBe('requested');
  expect((await player.getOrder(lesson.id)).courtNames).toEqual(['Court 2']);
  for (const user of [player, coach])
    expect((await listNotificationTypes(user))[0]).toBe('lessons.movedByClub');
  expect(await desk.describeCourt(FRIDAY, freeCourt)).toEqual(['lesson 10:00-11:00']);
  clock.advanceMinutes(24 * 60);
  expect(await desk.describeCourt(FRIDAY, freeCourt)).toEqual([]);
});
