import { expect } from 'vitest';
import { listNotificationTypes } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { buildAmount } from '../support/orders.ts';
import { createSeries } from '../support/series.ts';
import { buildTbilisiTime, FRIDAY } from '../support/slots.ts';

const scope = 'following';
const describeStart = ({ startsAt }) => startsAt.slice(5, 16);

test('lists the conflicts of a move first, then moves the other weeks with one message', async ({
  scenario,
}) => {
  const { desk, ids, mapWeeks, listNewNotifications } = await createSeries(scenario);
  await desk.createBooking({ date: '2027-03-20', startTime: '10:30' });
  const { occurrences } = await desk.getQuote({
    movedBookingId: ids[1],
    scope,
    date: '2027-03-13',
    startMinute: 600,
  });
  expect(occurrences).toMatchObject([
    { date: '2027-03-13', priceTetri: 7000, conflict: null },
    { date: '2027-03-20', conflict: 'taken' },
    { date: '2027-03-27', priceTetri: 7000, conflict: null },
  ]);

  const move = { scope, startsAt: buildTbilisiTime('2027-03-13', '10:00') };
  const { code, conflictDates } = await desk.updateBooking(ids[1], move);
  expect([code, conflictDates]).toEqual(['series_conflict', ['2027-03-20']]);
  await desk.updateBooking(ids[1], { ...move, skippedDates: conflictDates });
  await desk.updateBooking(ids[1], { ...move, skippedDates: conflictDates });
  expect(await mapWeeks(describeStart)).toEqual([
    '03-05T18:00',
    '03-13T10:00',
    '03-19T18:00',
    '03-27T10:00',
  ]);
  expect(await listNewNotifications()).toMatchObject([
    {
      type: 'bookings.seriesChangedByClub',
      body: expect.stringMatching(/2 weeks.*13 Mar.*10:00–11:00/),
    },
  ]);
});

test('postpones every week into the time of the next, unless the last one cannot leave', async ({
  scenario,
}) => {
  const { desk, ids, mapWeeks } = await createSeries(scenario);
  const move = { scope, startsAt: buildTbilisiTime('2027-03-12', '18:00') };
  const other = await desk.createBooking({ date: '2027-04-02' });
  expect((await desk.updateBooking(ids[0], move)).conflictDates).toHaveLength(4);
  await desk.cancelBooking(other.id);
  await desk.updateBooking(ids[0], move);
  expect(await mapWeeks(describeStart)).toEqual([
    '03-12T18:00',
    '03-19T18:00',
    '03-26T18:00',
    '04-02T18:00',
  ]);
});

test('extends the later weeks, each of which keeps its own court, price and note', async ({
  scenario,
}) => {
  const { club, desk, ids, mapWeeks } = await createSeries(scenario);
  await desk.updateBooking(ids[2], {
    courtId: club.courts[1].id,
    priceTetri: 5000,
    note: 'Birthday',
  });
  const { occurrences } = await desk.getQuote({
    movedBookingId: ids[0],
    scope,
    durationMinutes: 90,
    extensionPriceTetri: 1000,
  });
  expect(occurrences.map(({ priceTetri }) => priceTetri)).toEqual([8000, 8000, 6000, 8000]);
  await desk.updateBooking(ids[1], { scope, durationMinutes: 90, note: 'Rackets' });
  expect(await mapWeeks(({ court, priceTetri, note }) => [court.name, priceTetri, note])).toEqual([
    ['Court 1', 7000, ''],
    ['Court 1', 10_500, 'Rackets'],
    ['Court 2', 8500, 'Birthday'],
    ['Court 1', 10_500, 'Rackets'],
  ]);
});

test('re-prices only weeks that have not started, and asks again if one changed meanwhile', async ({
  scenario,
  clock,
}) => {
  const { desk, ids, mapWeeks } = await createSeries(scenario);
  clock.setTime(buildTbilisiTime('2027-03-12', '18:00'));
  const changePrice = (digest) =>
    desk.updateBooking(ids[0], { scope, priceTetri: 6000 }, { 'confirmed-effects': digest });
  const outdatedPreview = await changePrice('none');
  await desk.updateBooking(ids[3], { priceTetri: 0 });

  const { effects, digest } = await changePrice(outdatedPreview.digest);
  expect(effects).toMatchObject([
    { type: 'weekRepriced', params: { oldPriceTetri: 7000, priceTetri: 6000 } },
    { type: 'weekRepriced', params: { oldPriceTetri: 0, priceTetri: 6000 } },
  ]);
  await changePrice(digest);
  expect(await mapWeeks(({ priceTetri }) => priceTetri)).toEqual([7000, 7000, 6000, 6000]);
  clock.setTime(buildTbilisiTime('2027-03-26', '18:00'));
  expect((await changePrice('none')).code).toBe('series_ended');
});

test('gives the later weeks to one new record, unless one of them holds money', async ({
  scenario,
}) => {
  const { desk, ids, customerId, mapWeeks } = await createSeries(scenario);
  await desk.recordPayment(ids[1], buildAmount(100));
  const change = { scope, customerId: null, customerName: 'Dato', customerPhone: null };
  expect((await desk.updateBooking(ids[0], change)).code).toBe('order_has_payments');

  const newId = (await desk.updateBooking(ids[2], change)).customerId;
  expect(newId).not.toBe(customerId);
  expect(await mapWeeks((week) => week.customerId)).toEqual([customerId, customerId, newId, newId]);
});

test('tells the former and the new customer once each', async ({ scenario }) => {
  const { club, desk, ids, listNewNotifications } = await createSeries(scenario);
  const successor = await scenario.createPlayer();
  await desk.updateBooking(ids[1], {
    scope,
    customerId: await scenario.linkCustomer(club, successor),
  });
  expect(await listNewNotifications()).toMatchObject([{ type: 'bookings.seriesCancelledByClub' }]);
  expect(await listNotificationTypes(successor)).toEqual(['bookings.seriesBookedByClub']);
});

test('extends a series after its last week, within its club and its limit', async ({
  scenario,
}) => {
  const { desk, ids, customerId } = await createSeries(scenario);
  async function extendSeries(weekCount) {
    const { seriesId, series } = await desk.getBooking(ids[1]);
    return desk.createBooking({ seriesId, customerId, weekCount, date: series.extensionDate });
  }
  expect(await extendSeries(1)).toMatchObject({ date: '2027-04-02', seriesId: ids[0] });
  await extendSeries(52);
  expect((await desk.getBooking(ids[0])).series.weeks).toHaveLength(57);
  expect(await extendSeries(48)).toMatchObject({ code: 'series_too_long', maxWeeks: 104 });

  const { desk: otherDesk } = await createSeries(scenario);
  expect(
    await otherDesk.createBooking({ seriesId: ids[0], date: FRIDAY, startTime: '10:00' }),
  ).toMatchObject({
    code: 'not_found',
    field: 'seriesId',
  });
});
