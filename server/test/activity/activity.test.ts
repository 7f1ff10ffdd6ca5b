import { randomUUID } from 'node:crypto';
import { createTimeSpan } from '@padel/core/domain/dates.ts';
import { expect } from 'vitest';
import { runTransaction } from '../../src/database/transaction.ts';
import { insertBookings } from '../../src/features/bookings/insertBookings.ts';
import { attachCustomers } from '../../src/features/customers/findOrCreateCustomer.ts';
import { bookLesson, cancelLesson, createCoach } from '../support/coaches.ts';
import { buildSale } from '../support/credit.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { createReceptionDesk } from '../support/shifts.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';

const describeItems = ({ items }) =>
  items
    .map(({ action, order, orderCount }) => `${action} ${orderCount} ${order.kind}`)
    .toReversed();

test('lists the bookings, moves and cancellations of the last 24 hours, and marks a late one', async ({
  scenario,
  clock,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const { id, startsAt } = await player.bookCourt(buildSlot(club, { date: TODAY }));
  clock.advanceMinutes(30);
  await desk.updateBooking(id, { startsAt: buildTbilisiTime(TODAY, '20:00') });
  await desk.updateBooking(id, { courtId: club.courts[1].id, note: 'Indoors' });
  await player.cancelBooking(id);

  expect((await desk.getActivity()).items).toMatchObject([
    {
      action: 'cancelledLate',
      createdAt: buildTbilisiTime(TODAY, '10:30'),
      order: { id, customerName: 'Nino', courtNames: ['Court 2'], date: TODAY, isCancelled: true },
    },
    { action: 'moved', previousStartsAt: null, previousCourtName: 'Court 1' },
    { action: 'moved', previousStartsAt: startsAt, previousCourtName: null },
    { action: 'booked' },
  ]);
  clock.advanceMinutes(24 * 60 - 1);
  expect((await desk.getActivity()).items).toHaveLength(3);
});

test('lists a card booking once it is paid, and no abandoned checkout or sale', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  await player.cancelBooking((await player.bookCourt(buildSlot(club), 'card')).id);
  const { payment } = await player.bookCourt(buildSlot(club), 'card');
  await desk.cancelSale((await desk.sellProducts(buildSale((await desk.createProduct()).id))).id);
  expect((await desk.getActivity()).items).toEqual([]);

  await scenario.finalizePayment(payment.id);
  expect(describeItems(await desk.getActivity())).toEqual(['booked 1 booking']);
});

test('lists lessons and tournaments, and one item per customer of a court block', async ({
  server,
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const coach = await createCoach(server, scenario, { clubs: [club] });
  const lesson = await bookLesson(player, coach.buildLesson());
  const [blockedCourt, freeCourt] = club.courts;
  await desk.createCourtBlock({
    courtIds: [blockedCourt.id],
    startTime: '10:00',
    endTime: '11:00',
    moves: [{ orderId: lesson.id, courtId: freeCourt.id }],
  });
  await cancelLesson(player, lesson);
  const tournament = await createTournament(scenario, { club });
  await tournament.callApi('PATCH', { body: { startsAt: buildTbilisiTime(FRIDAY, '19:00') } });
  await desk.createBooking({ startTime: '17:00' });
  await desk.createCourtBlock();

  expect(describeItems(await desk.getActivity())).toEqual([
    'booked 1 lesson',
    'moved 1 lesson',
    'cancelled 1 lesson',
    'booked 1 tournament',
    'moved 1 tournament',
    'booked 1 booking',
    'cancelled 1 tournament',
    'cancelled 1 booking',
  ]);
});

test("hides a coach's lessons from an external club", async ({ server, scenario }) => {
  const { club, desk, player } = await createFrontDesk(scenario, { kind: 'external' });
  const coach = await createCoach(server, scenario, { clubs: [club] });
  await bookLesson(player, coach.buildLesson({ expectedPriceTetri: 8000 }));
  expect((await desk.getActivity()).items).toEqual([]);
  expect((await desk.sendAnnouncement()).code).toBe('announcement_has_no_recipients');
});

test('shows a series, each change of it and an import as one item', async ({
  server,
  scenario,
}) => {
  const { club, desk, manager } = await createFrontDesk(scenario);
  const { id } = await desk.createBooking({ weekCount: 4 });
  await desk.updateBooking(id, { scope: 'following', startsAt: buildTbilisiTime(FRIDAY, '20:00') });
  await desk.cancelBooking(id, { scope: 'following' });
  await runTransaction(server.context, async (transaction) => {
    for (const startTime of ['10:00', '11:00']) {
      const chunk = club.courts.map(({ id: courtId, name }) => ({
        ...createTimeSpan(new Date(buildTbilisiTime(FRIDAY, startTime)), 60),
        id: randomUUID(),
        courtId,
        priceTetri: 5000,
        customerName: `${name} ${startTime}`,
        customerPhone: null,
      }));
      const drafts = await attachCustomers(transaction, { clubId: club.id }, chunk);
      await insertBookings(transaction, club, { source: 'import', createdBy: manager.id }, drafts);
    }
  });

  const activity = await desk.getActivity();
  expect(describeItems(activity)).toEqual([
    'booked 4 booking',
    'moved 4 booking',
    'cancelled 4 booking',
    'imported 4 booking',
  ]);
  expect(activity.items.slice(1).map(({ order }) => order.id)).toEqual([id, id, id]);
});

test("counts as unread, for each staff member, other people's actions after their marker", async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const reception = await createReceptionDesk(scenario, club);
  const markRead = (lastReadId) =>
    reception.sendClubRequest('PUT /clubs/:clubId/activity/read-marker', { body: { lastReadId } });
  await player.bookCourt(buildSlot(club));
  await desk.createBooking({ startTime: '20:00', weekCount: 3 });
  const { items, unreadCount } = await reception.getActivity({ limit: 1 });
  expect(unreadCount).toBe(2);

  await player.bookCourt(buildSlot(club, { startTime: '12:00' }));
  await markRead(items[0].id);
  await markRead(0);
  expect(await reception.getActivity()).toMatchObject({
    unreadCount: 1,
    items: [{ isUnread: true }, { isUnread: false }, { isUnread: false }],
  });
  expect((await desk.getActivity()).items.map(({ isUnread }) => isUnread)).toEqual([
    true,
    false,
    true,
  ]);
});
