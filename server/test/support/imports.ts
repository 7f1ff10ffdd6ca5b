import { selectClubBookings } from '../../src/features/clubCalendar/bookingRows.ts';

export const buildFile = (...lines) => Buffer.from(lines.join('\n'));

export const previewFile = (desk, file, query?) =>
  desk.sendClubRequest('POST /clubs/:clubId/import-previews', { file, query });

export const importFile = (desk, file, query?) =>
  desk.sendClubRequest('POST /clubs/:clubId/imports', { file, query });

export const listBookings = ({ db }, club) =>
  selectClubBookings(db).where('orders.clubId', '=', club.id).orderBy('startsAt').execute();
