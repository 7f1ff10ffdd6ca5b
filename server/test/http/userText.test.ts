import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { createDeskClient } from '../support/frontDesk.ts';
import { buildSlot, FRIDAY } from '../support/slots.ts';
import { test } from '../support/webFixtures.ts';

const NAME = '<b>=1+1</b>';

test('keeps markup and a formula as text in a link preview, a message, ICS and CSV', async ({
  server,
  scenario,
}) => {
  const club = await scenario.createClub({ name: NAME });
  const player = await scenario.createPlayer({ displayName: NAME, telegramId: '1001' });
  const desk = createDeskClient(club, await scenario.createManager(club));
  const { id: bookingId } = await player.bookCourt(buildSlot(club));
  await desk.updateBooking(bookingId, { note: '=1+1' });

  const page = await (await fetch(`${server.origin}/clubs/${club.id}`)).text();
  expect(page).toContain('property="og:title" content="&#60;b&#62;=1+1&#60;/b&#62;"');
  expect(page).not.toContain('<b>');

  const calendar = await player.callApi('GET /bookings/:bookingId/calendar-event', {
    params: { bookingId },
  });
  expect(String(calendar)).toContain(`SUMMARY:Padel: ${NAME}`);

  const file = await desk.sendClubRequest('GET /clubs/:clubId/booking-export', {
    query: { firstDate: FRIDAY, lastDate: FRIDAY },
  });
  expect(parse(file, { bom: true, columns: true })).toMatchObject([
    { Customer: NAME, Note: "'=1+1" },
  ]);

  await desk.cancelBooking(bookingId);
  await server.drainJobs();
  expect(JSON.stringify(server.dependencies.telegramNotifier.messages)).toContain(NAME);
});
