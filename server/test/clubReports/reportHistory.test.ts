import { readFile } from 'node:fs/promises';
import { addDays, listDates } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createManagedClub } from '../support/clubConsole.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient } from '../support/frontDesk.ts';
import { buildTbilisiTime, FRIDAY, TODAY, TOMORROW } from '../support/slots.ts';

const YESTERDAY = addDays(TODAY, -1);
const SATURDAY = addDays(FRIDAY, 1);
const NEXT_FRIDAY = addDays(FRIDAY, 7);
/** One court from 08:00 to 02:00. */
const COURT_DAY_MINUTES = 1080;

async function createReportClient(scenario, clubOptions?) {
  const { club, manager, client } = await createManagedClub(scenario, clubOptions);
  const desk = createDeskClient(club, manager);
  async function getTotals(date) {
    const query = { firstDate: date, lastDate: date };
    const { occupancy } = await client.callApi('GET /clubs/:clubId/report', { query });
    const sumMinutes = (key) =>
      occupancy.reduce((totalMinutes, cell) => totalMinutes + cell[key], 0);
    return {
      availableMinutes: sumMinutes('availableMinutes'),
      bookedMinutes: sumMinutes('bookedMinutes'),
      bookedPercent: (await desk.getDay(date)).summary.bookedPercent,
    };
  }
  const countCourts = async (date) => (await getTotals(date)).availableMinutes / COURT_DAY_MINUTES;
  return {
    ...client,
    ...desk,
    club,
    getTotals,
    listCourtCounts: (firstDate, lastDate) =>
      Promise.all(listDates(firstDate, lastDate).map(countCourts)),
    setClosingMinute: (end) =>
      client.callApi('PATCH /clubs/:clubId/weekly-hours', {
        body: { weekdayIndexes: [0, 1, 2, 3, 4, 5, 6], intervals: [{ start: 480, end }] },
      }),
    addCourt: (name) =>
      client.callApi('POST /clubs/:clubId/courts', {
        body: { name, sport: 'padel', isIndoor: false },
      }),
    updateFirstCourt: (body) =>
      client.callApi('PATCH /clubs/:clubId/courts/:courtId', {
        params: { courtId: club.courts[0].id },
        body,
      }),
    importBooking: (date, courtName) =>
      client.callApi('POST /clubs/:clubId/imports', {
        file: Buffer.from(
          `Date,Start,End,Court,Customer,Price\n${date},18:00,19:30,${courtName},Nino,90`,
        ),
      }),
  };
}

test('keeps the minutes and bookings of a past date when the closing time changes', async ({
  scenario,
  clock,
}) => {
  const client = await createReportClient(scenario);
  await client.createBooking({ startTime: '22:00', durationMinutes: 120 });
  await client.createBooking({ date: SATURDAY, startTime: '00:00', durationMinutes: 120 });
  clock.setTime(buildTbilisiTime(SATURDAY, '10:00'));
  const expectedDay = await client.getDay(FRIDAY);

  await client.setClosingMinute(1200);
  await client.setClosingMinute(1320);
  expect(await client.getDay(FRIDAY)).toEqual(expectedDay);
  clock.setTime(buildTbilisiTime(NEXT_FRIDAY, '10:00'));
  await client.setClosingMinute(1380);

  expect(await Promise.all([FRIDAY, SATURDAY, NEXT_FRIDAY].map(client.getTotals))).toEqual([
    { availableMinutes: 2160, bookedMinutes: 240, bookedPercent: 11 },
    { availableMinutes: 1680, bookedMinutes: 0, bookedPercent: 0 },
    { availableMinutes: 1800, bookedMinutes: 0, bookedPercent: 0 },
  ]);
});

test('keeps the hours of the business date in progress if its new closing time would end it', async ({
  scenario,
  clock,
}) => {
  const client = await createReportClient(scenario);
  await client.createBooking({ date: SATURDAY, startTime: '00:00', durationMinutes: 90 });
  clock.setTime(buildTbilisiTime(SATURDAY, '01:00'));
  await client.setClosingMinute(1200);
  await client.setClosingMinute(1320);

  expect(await Promise.all([FRIDAY, SATURDAY].map(client.getTotals))).toMatchObject([
    { availableMinutes: 2160, bookedMinutes: 90 },
    { availableMinutes: 1680, bookedMinutes: 0 },
  ]);
});

test('counts a booking outside the opening hours as booked and available', async ({ scenario }) => {
  const client = await createReportClient(scenario);
  await client.createBooking({ startTime: '21:30', durationMinutes: 90 });
  await client.setClosingMinute(1320);
  expect(await client.getTotals(FRIDAY)).toEqual({
    availableMinutes: 1680 + 60,
    bookedMinutes: 90,
    bookedPercent: 5,
  });
});

test('refuses to delete the special hours of a past date', async ({ scenario, clock }) => {
  const client = await createReportClient(scenario);
  const params = { date: FRIDAY };
  const body = { intervals: [{ start: 480, end: 600 }] };
  await client.callApi('PUT /clubs/:clubId/hours-overrides/:date', { params, body });
  clock.setTime(buildTbilisiTime(SATURDAY, '10:00'));

  const { error } = await client.sendRequest('DELETE /clubs/:clubId/hours-overrides/:date', {
    params,
  });
  expect(error.issues).toMatchObject([{ field: 'date' }]);
  expect((await client.getTotals(FRIDAY)).availableMinutes).toBe(240);
});

test('keeps the minutes of past dates when a court is archived and restored', async ({
  scenario,
  clock,
}) => {
  const client = await createReportClient(scenario);
  await client.createBooking({ date: TODAY, startTime: '12:00', durationMinutes: 120 });
  await client.createBooking({ date: TODAY, startTime: '14:00', durationMinutes: 120 });
  const expected = { availableMinutes: 2160, bookedMinutes: 240, bookedPercent: 11 };

  clock.setTime(buildTbilisiTime(addDays(TODAY, 2), '10:00'));
  await client.updateFirstCourt({ isArchived: true });
  expect(await client.getTotals(TODAY)).toEqual(expected);
  expect(await client.listCourtCounts(TODAY, SATURDAY)).toEqual([2, 2, 1, 1, 1, 1]);
  expect((await client.getDay(TOMORROW)).courts).toHaveLength(2);
  expect((await client.getDay(FRIDAY)).courts).toHaveLength(1);

  clock.setTime(buildTbilisiTime(FRIDAY, '10:00'));
  for (const isArchived of [true, false, true, false])
    await client.updateFirstCourt({ isArchived });
  expect(await client.getTotals(TODAY)).toEqual(expected);
  expect(await client.listCourtCounts(TODAY, SATURDAY)).toEqual([2, 2, 1, 1, 2, 2]);
});

test('counts an archived court on a date with a remaining booking, and not with only a court block', async ({
  scenario,
}) => {
  const client = await createReportClient(scenario);
  await client.createBooking({ durationMinutes: 90 });
  await client.createCourtBlock({ date: SATURDAY, courtIds: [client.club.courts[0].id] });
  await client.updateFirstCourt({ isArchived: true });
  expect(await Promise.all([FRIDAY, SATURDAY].map(client.getTotals))).toEqual([
    { availableMinutes: 2160, bookedMinutes: 90, bookedPercent: 4 },
    { availableMinutes: 1080, bookedMinutes: 0, bookedPercent: 0 },
  ]);
});

test('counts a new court from today, and on a past date with an imported booking', async ({
  scenario,
}) => {
  const client = await createReportClient(scenario);
  const importedDate = addDays(TODAY, -2);
  await client.addCourt('Center');
  expect(await client.listCourtCounts(importedDate, TOMORROW)).toEqual([2, 2, 3, 3]);

  await client.importBooking(importedDate, 'Center');
  expect(await client.listCourtCounts(importedDate, TOMORROW)).toEqual([3, 2, 3, 3]);
  expect(await client.getTotals(importedDate)).toMatchObject({
    bookedMinutes: 90,
    bookedPercent: 3,
  });
});

test('applies the hours that a club sets before its approval to its imported dates', async ({
  scenario,
}) => {
  const options = { status: 'pending', dailyHours: [], courtCount: 0 };
  const client = await createReportClient(scenario, options);
  await client.addCourt('Center');
  await client.importBooking(YESTERDAY, 'Center');
  await client.setClosingMinute(1200);
  await client.setClosingMinute(1380);
  expect(await client.getTotals(YESTERDAY)).toEqual({
    availableMinutes: 900,
    bookedMinutes: 90,
    bookedPercent: 10,
  });
});

test('migrates an archived court as in service until its last reservation', async ({
  scenario,
}) => {
  const client = await createReportClient(scenario, { courtCount: 3 });
  await client.importBooking('2024-06-10', 'Court 1');
  const migration = await readFile(
    new URL('../../src/database/migrations/0122_schedule_history.sql', import.meta.url),
    'utf8',
  );
  await sql
    .raw(
      `alter table clubs drop column weekly_hours_history;
      alter table courts drop column service_history;
      update courts set is_archived = true where club_id = '${client.club.id}' and sort_index < 2;
      ${migration}`,
    )
    .execute(scenario.db);
  expect(await client.listCourtCounts('2024-06-09', '2024-06-11')).toEqual([2, 2, 1]);
});
