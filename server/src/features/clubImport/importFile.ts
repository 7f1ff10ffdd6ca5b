import { setImmediate } from 'node:timers/promises';
import type {
  ImportLayout,
  ImportOptions,
  ImportPreview,
  ImportRow,
} from '@padel/core/contract/clubImport.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { listNewRows, type ParsedRow } from '@padel/core/domain/clubImport/parsedRows.ts';
import { needsFirstDate } from '@padel/core/domain/clubImport/parseImport.ts';
import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { splitIntoChunks } from '../../chunks.ts';
import type { Context } from '../../context.ts';
import { analyzeGrownTables } from '../../database/analyzeGrownTables.ts';
import type { Database } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { lockClub } from '../clubSettings/editClub.ts';
import { lockCourts } from '../reservations/lockCourts.ts';
import { checkBookingRows } from './checkBookingRows.ts';
import { checkCustomerRows } from './checkCustomerRows.ts';
import { insertImportedBookings } from './insertImportedBookings.ts';
import { insertImportedCustomers } from './insertImportedCustomers.ts';
import { markOtherNames } from './markOtherNames.ts';
import { parseFile } from './parseFile.ts';

type Upload = { clubId: string; file: Uint8Array; options: ImportOptions };

async function parseUpload({ db, clock }: Context, { clubId, file, options }: Upload) {
  const snapshot = await getClub(db, clubId);
  if (snapshot.kind === 'external') throw new ApiError('external_club_has_no_calendar');
  const club = { ...snapshot, courts: listOpenCourts(snapshot) };
  return { club, ...(await parseFile({ file, club, options, now: clock.getTime() })) };
}

type ParsedUpload = Awaited<ReturnType<typeof parseUpload>>;

function checkRows(db: Database, { club, layout, rows }: ParsedUpload, now: Date) {
  return layout.tableKind === 'customers'
    ? checkCustomerRows(db, rows, club.id)
    : checkBookingRows(db, rows, now);
}

function toImportRow(
  { cellName, booking, customer, ...row }: ParsedRow,
  timeZone: string,
): ImportRow {
  const [issue] = row.issues;
  return {
    ...row,
    ...(cellName && { cellName }),
    ...(issue && { issue }),
    ...(customer && { customer }),
    ...(booking && {
      booking: {
        ...booking,
        ...formatTimeSpan(booking, timeZone),
        paidTetri: sumAmounts(booking.payments),
      },
    }),
  };
}

export async function previewImport(context: Context, upload: Upload): Promise<ImportPreview> {
  const parsedUpload = await parseUpload(context, upload);
  const { club, layout } = parsedUpload;
  const checkedRows = await checkRows(context.db, parsedUpload, context.clock.getTime());
  const rows: ImportRow[] = [];
  for (const chunk of splitIntoChunks(await markOtherNames(context.db, checkedRows, club.id))) {
    rows.push(...chunk.map((row) => toImportRow(row, club.timeZone)));
    await setImmediate();
  }
  return { ...layout, courts: club.courts, unknownCourts: layout.unknownValues.court, rows };
}

function assertQuestionsAnswered(layout: ImportLayout, options: ImportOptions): void {
  const { missingFields, ambiguousDate } = layout;
  if (missingFields.length > 0) throw new ApiError('import_missing_columns', { missingFields });
  if (ambiguousDate && !options.dateOrder)
    throw new ApiError('import_ambiguous_date', ambiguousDate);
  if (needsFirstDate(layout) && !options.firstDate) throw new ApiError('import_missing_date');
}

/** Idempotent: a repeated request skips every row that the first one created. */
export async function importFile(context: Context, upload: Upload & Staff) {
  const parsedUpload = await parseUpload(context, upload);
  const { club, layout } = parsedUpload;
  assertQuestionsAnswered(layout, upload.options);
  const courtIds = new Set(
    listNewRows(parsedUpload.rows, 'booking').map(({ booking }) => booking.courtId),
  );

  return runTransaction(context, async (transaction) => {
    await beginStaffWrite(transaction, upload);
    if (layout.tableKind === 'customers') await lockClub(transaction, club.id);
    if (courtIds.size > 0) await lockCourts(transaction, [...courtIds], club.id);

    const rows = await checkRows(transaction.db, parsedUpload, transaction.now);
    const failure = rows.find(({ result }) => result === 'error');
    if (failure)
      throw new ApiError('import_has_errors', {
        rowNumber: failure.rowNumber,
        issue: failure.issues[0],
      });

    const bookings = listNewRows(rows, 'booking').map(({ booking }) => booking);
    const customers = listNewRows(rows, 'customer').map(({ customer }) => customer);
    for (const chunk of splitIntoChunks(bookings)) {
      await insertImportedBookings(transaction, club, chunk, upload.userId);
      await analyzeGrownTables(transaction);
    }
    for (const chunk of splitIntoChunks(customers)) {
      await insertImportedCustomers(transaction, club, chunk, upload.userId);
      await analyzeGrownTables(transaction);
    }
    const createdCount = bookings.length + customers.length;
    return { createdCount, skippedCount: rows.length - createdCount };
  });
}
