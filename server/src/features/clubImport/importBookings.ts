import { setImmediate } from 'node:timers/promises';
import type { ImportOptions, ImportPreview, ImportRow } from '@padel/core/contract/clubImport.ts';
import { listNewRows } from '@padel/core/domain/clubImport/markOverlaps.ts';
import type { ParsedRow } from '@padel/core/domain/clubImport/readBooking.ts';
import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import { splitIntoChunks } from '../../chunks.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { lockCourts } from '../reservations/lockCourts.ts';
import { checkRows } from './checkRows.ts';
import { insertImportedBookings } from './insertImportedBookings.ts';
import { parseFile } from './parseFile.ts';

type ImportRequest = { clubId: string; file: Uint8Array; options: ImportOptions };

async function parseRequest({ db }: Context, { clubId, file, options }: ImportRequest) {
  const snapshot = await getClub(db, clubId);
  if (snapshot.kind === 'external') throw new ApiError('external_club_has_no_calendar');
  const club = { ...snapshot, courts: listOpenCourts(snapshot) };
  return { club, ...(await parseFile({ file, club, options })) };
}

function toImportRow({ booking, ...row }: ParsedRow, timeZone: string): ImportRow {
  if (!booking) return row;
  const { courtId, customerName, customerPhone, priceTetri, paidTetri } = booking;
  const { startsAt, endsAt } = formatTimeSpan(booking, timeZone);
  return {
    ...row,
    booking: { courtId, startsAt, endsAt, customerName, customerPhone, priceTetri, paidTetri },
  };
}

export async function previewImport(
  context: Context,
  request: ImportRequest,
): Promise<ImportPreview> {
  const { club, layout, rows: parsedRows } = await parseRequest(context, request);
  const checkedRows = await checkRows(context.db, parsedRows, context.clock.getTime());
  const rows: ImportRow[] = [];
  for (const chunk of splitIntoChunks(checkedRows)) {
    rows.push(...chunk.map((row) => toImportRow(row, club.timeZone)));
    await setImmediate();
  }
  return { ...layout, courts: club.courts, rows };
}

/** Idempotent: a repeated request skips every row that the first one created. */
export async function importBookings(context: Context, request: ImportRequest & Staff) {
  const { club, layout, rows: parsedRows } = await parseRequest(context, request);
  const { missingFields, ambiguousDate } = layout;
  if (missingFields.length > 0) throw new ApiError('import_missing_columns', { missingFields });
  if (ambiguousDate && !request.options.dateOrder)
    throw new ApiError('import_ambiguous_date', ambiguousDate);

  return runTransaction(context, async (transaction) => {
    await beginStaffWrite(transaction, request);
    const courtIds = new Set(listNewRows(parsedRows).map(({ booking }) => booking.courtId));
    if (courtIds.size > 0) await lockCourts(transaction, [...courtIds], club.id);

    const rows = await checkRows(transaction.db, parsedRows, transaction.now);
    const failure = rows.find(({ result }) => result === 'error');
    if (failure)
      throw new ApiError('import_has_errors', {
        rowNumber: failure.rowNumber,
        issue: failure.issue,
      });
    const bookings = listNewRows(rows).map(({ booking }) => booking);
    for (const chunk of splitIntoChunks(bookings))
      await insertImportedBookings(transaction, club, chunk, request.userId);
    // Invalidates plans cached while the table was small, which would scan it for every checked row.
    await sql`analyze (skip_locked) imported_slots`.execute(transaction.db);
    return { createdCount: bookings.length, skippedCount: rows.length - bookings.length };
  });
}
