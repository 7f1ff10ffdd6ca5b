import { readRecords } from '../../server/test/support/workbooks.ts';
import { clickButton } from './actions.ts';

export const DESKTOP_VIEWPORT = { width: 1360, height: 900 };

export const buildConsolePath = (club, query = {}) =>
  `/clubs/${club.id}/console?${new URLSearchParams(query)}`;
export const buildBookingPath = (club, { id, startsAt }) =>
  buildConsolePath(club, { date: startsAt.slice(0, 10), bookingId: id });
export const buildCustomersPath = (club, query = {}) =>
  buildConsolePath(club, { section: 'customers', ...query });

/** A calendar entry or a list row, by a part of its label. */
export const getEntry = (scope, name) => scope.getByRole('button', { name });
export const getPanel = (page) => page.getByRole('complementary');
export const getOrderLines = (page) => page.getByRole('group', { name: 'Charges and payments' });
export const getFilter = (page, name) => page.getByRole('radio', { name });

export async function downloadRecords(page, sheetName?) {
  const download = page.waitForEvent('download');
  await clickButton(page, 'Download XLSX');
  return readRecords(await (await download).path(), sheetName);
}
