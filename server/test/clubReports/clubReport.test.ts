import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { bookCourtByCard, createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY, TODAY, TOMORROW } from '../support/slots.ts';

const getReport = (desk, firstDate, lastDate) =>
  desk.sendClubRequest('GET /clubs/:clubId/report', { query: { firstDate, lastDate } });

test('counts occupancy by business weekday and hour, without blocked time or cancelled bookings', async ({
  scenario,
}) => {
  const { desk, club } = await createFrontDesk(scenario);
  await desk.createBooking({ startTime: '23:30', durationMinutes: 90 });
  await desk.cancelBooking((await desk.createBooking({ startTime: '12:00' })).id);
  await desk.createCourtBlock({
    courtIds: [club.courts[1].id],
    startTime: '17:00',
    endTime: '17:30',
  });

  const { occupancy } = await getReport(desk, TODAY, '2027-03-14');
  expect(occupancy).toHaveLength(7 * 18);
  expect(
    occupancy.filter((cell) => cell.bookedMinutes !== 0 || cell.availableMinutes !== 240),
  ).toEqual([
    { weekdayIndex: 4, hour: 17, availableMinutes: 210, bookedMinutes: 0 },
    { weekdayIndex: 4, hour: 23, availableMinutes: 240, bookedMinutes: 30 },
    { weekdayIndex: 4, hour: 24, availableMinutes: 240, bookedMinutes: 60 },
  ]);
});

test("counts one club's payments minus refunds by method, on the business date on which each was made", async ({
  scenario,
  clock,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  await bookCourtByCard(scenario, player, buildSlot(await scenario.createClub()));
  await bookCourtByCard(scenario, player, buildSlot(club, { startTime: '10:00' }));
  const refundedBooking = await bookCourtByCard(
    scenario,
    player,
    buildSlot(club, { startTime: '20:00' }),
  );
  await player.bookCourt(buildSlot(club, { startTime: '12:00' }), 'card');
  const { id } = await desk.createBooking();
  await desk.recordPayment(id, { amountTetri: 3000, method: 'cash' });
  clock.setTime(buildTbilisiTime(TOMORROW, '01:00'));
  await desk.recordPayment(id, { amountTetri: 2500, method: 'terminal' });
  clock.setTime(buildTbilisiTime(TOMORROW, '09:00'));
  await desk.recordPayment(id, { amountTetri: 1500, method: 'transfer' });
  await desk.updateBooking(id, { priceTetri: 6500 });
  await desk.recordReturn(id, { amountTetri: 500, method: 'transfer' });
  await player.cancelBooking(refundedBooking.id);

  expect((await getReport(desk, TODAY, TOMORROW)).revenue).toEqual([
    {
      date: TODAY,
      amountsTetri: { card: 12_000, cash: 3000, terminal: 2500, transfer: 0 },
      kindAmountsTetri: {
        booking: 17_500,
        lesson: 0,
        class: 0,
        tournament: 0,
        sale: 0,
        credit_purchase: 0,
      },
      sourceAmountsTetri: { courts: 17_500, credit: 0, products: 0, fees: 0 },
    },
    {
      date: TOMORROW,
      amountsTetri: { card: -7000, cash: 0, terminal: 0, transfer: 1000 },
      kindAmountsTetri: {
        booking: -6000,
        lesson: 0,
        class: 0,
        tournament: 0,
        sale: 0,
        credit_purchase: 0,
      },
      sourceAmountsTetri: { courts: -6000, credit: 0, products: 0, fees: 0 },
    },
  ]);
});

test('accepts a period of 366 days, and names lastDate in a longer or reversed one', async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  expect((await getReport(desk, '2028-01-01', '2028-12-31')).revenue).toHaveLength(366);
  for (const period of [
    ['2028-01-01', '2029-01-01'],
    [FRIDAY, TODAY],
  ])
    expect((await getReport(desk, ...period)).issues).toMatchObject([{ field: 'lastDate' }]);
});
