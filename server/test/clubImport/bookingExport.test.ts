import { LANGUAGES } from '@padel/core/enums.ts';
import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { bookCourtByCard, createFrontDesk } from '../support/frontDesk.ts';
import { importFile, listBookings, previewFile } from '../support/imports.ts';
import { buildSlot, FRIDAY } from '../support/slots.ts';

const exportFridayBookings = (desk, language?) =>
  desk.sendClubRequest('GET /clubs/:clubId/booking-export', {
    query: { firstDate: FRIDAY, lastDate: FRIDAY, language },
  });

test.for(LANGUAGES)(
  'exports UTF-8 with a BOM and escaped formulas in %s, and the import restores it',
  async (language, { scenario }) => {
    const { desk } = await createFrontDesk(scenario);
    const bookings = [
      { customerName: 'ნინო', customerPhone: '+995555123456', priceTetri: 7050 },
      { customerName: 'Ґалина', note: 'Two rackets, "Pro";\nballs' },
      { customerName: '=1+1', note: '@home' },
    ];
    for (const [index, booking] of bookings.entries()) {
      const { id } = await desk.createBooking({ ...booking, startTime: `1${index}:00` });
      await desk.recordPayment(id, {
        amountTetri: 1000,
        method: ['cash', 'terminal', 'transfer'][index],
      });
    }
    await desk.cancelBooking((await desk.createBooking()).id);
    const file = await exportFridayBookings(desk, language);
    expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(file.toString()).toContain(",'=1+1,");
    expect(await importFile(desk, file)).toEqual({ createdCount: 0, skippedCount: 4 });

    const target = await createFrontDesk(scenario);
    expect(await importFile(target.desk, file)).toEqual({ createdCount: 3, skippedCount: 1 });
    expect(await listBookings(scenario, target.club)).toMatchObject(bookings);
    expect(file.toString()).toContain(
      (await exportFridayBookings(target.desk, language)).toString(),
    );
  },
);

test("exports a player's card payment on its business date, and no unpaid hold", async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  await bookCourtByCard(
    scenario,
    player,
    buildSlot(club, { date: '2027-03-06', startTime: '00:30' }),
  );
  await player.bookCourt(buildSlot(club), 'card');
  expect((await exportFridayBookings(desk)).toString().split('\r\n').slice(1, -1)).toEqual([
    `2027-03-06,00:30,01:30,Court 1,Nino,'${player.phone},70,70,Card in the app,Confirmed,,70,0,0,0,0,0,0,0,0`,
  ]);
});

test('offers a template that the import reads without an issue', async ({ scenario }) => {
  const { desk } = await createFrontDesk(scenario);
  const template = await desk.sendClubRequest('GET /clubs/:clubId/import-template', {
    query: { language: 'uk' },
  });
  const { columns, rows } = await previewFile(desk, template);
  expect(columns.filter(({ field }) => !field)).toEqual([]);
  expect(rows).toEqual([
    {
      rowNumber: 2,
      result: 'new',
      issues: [],
      booking: expect.objectContaining({ paidTetri: 5000 }),
    },
  ]);
});
