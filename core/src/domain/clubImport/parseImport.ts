import type { ImportLayout, ImportOptions } from '../../contract/clubImport.ts';
import { LIMITS } from '../../limits.ts';
import type { ImportField, Sheet } from './fields.ts';
import { chooseSheetIndex, locateTable, mapColumns } from './locateTable.ts';
import { inferDateOrder } from './parseDate.ts';
import {
  type ImportClub,
  type ImportCourt,
  type ParsedRow,
  type PhoneParser,
  readBooking,
} from './readBooking.ts';
import { type ImportRecord, readRecord } from './readRecord.ts';
import { buildCourtKey } from './vocabulary.ts';

/** `rows` is empty while `layout` has missing fields, an ambiguous date or too many rows. */
export type ParsedImport = { layout: ImportLayout; rows: ParsedRow[] };

/** Returns the one court that `label` names. An empty label names a club's only court. */
function findCourt(courts: readonly ImportCourt[], label: string): ImportCourt | undefined {
  const key = buildCourtKey(label);
  return [
    courts.filter(({ name }) => name === label),
    courts.filter(({ name }) => !label || buildCourtKey(name) === key),
  ].find((matches) => matches.length === 1)?.[0];
}

/** `courtIds[index]` is the manager's choice for `unknownCourts[index]`. */
function resolveCourts(
  records: readonly ImportRecord[],
  courts: readonly ImportCourt[],
  courtIds: readonly string[] = [],
) {
  const labels = [
    ...new Set(records.filter((record) => record.startTime).map(({ court }) => court)),
  ];
  const courtByLabel = new Map<string, ImportCourt | undefined>();
  for (const { court: label } of records) {
    if (!courtByLabel.has(label)) courtByLabel.set(label, findCourt(courts, label));
  }
  const unknownCourts = labels
    .filter((label) => label && !courtByLabel.get(label))
    .slice(0, LIMITS.courtsPerClub);
  for (const [index, label] of unknownCourts.entries()) {
    const chosenCourt = courts.find(({ id }) => id === courtIds[index]);
    courtByLabel.set(label, chosenCourt);
  }
  return { courtByLabel, unknownCourts };
}

/** Returns the required fields that neither have a column nor are part of another column's cells. */
function listMissingFields(
  fields: readonly (ImportField | null)[],
  records: readonly ImportRecord[],
  courtCount: number,
): ImportField[] {
  const requiredFields: ImportField[] = ['date', 'startTime'];
  if (!fields.includes('duration')) requiredFields.push('endTime');
  if (courtCount !== 1) requiredFields.push('court');
  requiredFields.push('customerName');
  return requiredFields.filter(
    (field) => !fields.includes(field) && !records.some((record) => record[field]),
  );
}

/** Reads the bookings of one of `sheets`, without regard to what is already reserved. */
export function parseImport(
  sheets: readonly Sheet[],
  club: ImportClub,
  options: ImportOptions,
  parsePhone: PhoneParser,
): ParsedImport {
  const sheetIndex = options.sheetIndex ?? chooseSheetIndex(sheets);
  const table = locateTable(sheets[sheetIndex] ?? { name: '', rows: [] });
  const fields = options.fields?.map((field) => field || null) ?? mapColumns(table.titles);
  const records = table.rows
    .slice(0, LIMITS.importRows)
    .map((row) => readRecord(row, fields, club.timeZone));
  const { courtByLabel, unknownCourts } = resolveCourts(records, club.courts, options.courtIds);
  const inferredOrder = inferDateOrder(records.map(({ date }) => date));
  const isOrderKnown = typeof inferredOrder === 'string';
  const dateOrder = options.dateOrder ?? (isOrderKnown ? inferredOrder : undefined);
  const layout = {
    sheetNames: sheets.map(({ name }) => name),
    sheetIndex,
    rowCount: table.rows.length,
    columns: table.titles.map((title, index) => ({
      title: title.slice(0, LIMITS.nameLength),
      sample: (table.rows.find(({ cells }) => cells[index])?.cells[index] ?? '').slice(
        0,
        LIMITS.nameLength,
      ),
      field: fields[index] ?? null,
    })),
    missingFields: listMissingFields(fields, records, club.courts.length),
    ambiguousDate: isOrderKnown ? null : inferredOrder,
    unknownCourts,
  };
  if (!dateOrder || layout.missingFields.length > 0 || layout.rowCount > LIMITS.importRows)
    return { layout, rows: [] };

  // A date that is written once, or in merged cells, applies to the rows below it.
  let date = '';
  const rows = records.map((record): ParsedRow => {
    date = record.date || date;
    const court = courtByLabel.get(record.court);
    const row = readBooking({ ...record, date }, court, { club, dateOrder, parsePhone });
    if (row.issue) return row;
    if (!record.date) return { ...row, issue: { code: 'inheritedDate' } };
    // XLSX also gives an empty cell for a formula that failed.
    return fields.includes('price') && !record.price
      ? { ...row, issue: { code: 'listPrice' } }
      : row;
  });
  return { layout, rows };
}
