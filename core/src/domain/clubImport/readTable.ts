import type { ImportLayout, ImportOptions } from '../../contract/clubImport.ts';
import { LIMITS } from '../../limits.ts';
import { chooseSheetIndex, detectTableKind } from './chooseTable.ts';
import type { CourtFinder } from './courtNames.ts';
import { BOOKING_FIELDS, CUSTOMER_FIELDS, type ImportField, type Sheet } from './fields.ts';
import { mapColumns } from './headers.ts';
import { locateTable } from './locateTable.ts';
import { extractDate } from './parseTime.ts';
import { readGrid } from './readGrid.ts';
import { readList } from './readList.ts';
import type { ImportRecord } from './records.ts';

type TableContent = Pick<
  ImportLayout,
  'rowCount' | 'columns' | 'missingFields' | 'isDateMissing'
> & {
  records: ImportRecord[];
};
type Table = TableContent & Pick<ImportLayout, 'tableKind' | 'sheetIndex' | 'omittedSheetNames'>;

/** Returns the fields that give a booking its time and court. A club's only court needs no column. */
function listSlotFields(fields: readonly (ImportField | null)[], findCourt: CourtFinder) {
  const requiredFields: ImportField[] = ['date', 'startTime'];
  if (!fields.includes('duration')) requiredFields.push('endTime');
  if (!findCourt('')) requiredFields.push('court');
  return requiredFields;
}

function readListTable(
  sheet: Sheet,
  options: ImportOptions,
  findCourt: CourtFinder,
  timeZone: string,
): TableContent {
  const hasBookings = options.tableKind === 'list';
  const { titles, rows } = locateTable(sheet);
  const fields =
    options.fields?.map((field) => field || null) ??
    mapColumns(titles, hasBookings ? BOOKING_FIELDS : CUSTOMER_FIELDS);
  const records = readList(sheet, rows.slice(0, LIMITS.importRows), fields, timeZone);
  const slotFields = hasBookings ? listSlotFields(fields, findCourt) : [];
  return {
    records,
    rowCount: rows.length,
    columns: titles.map((title, index) => ({
      title: title.slice(0, LIMITS.nameLength),
      sample:
        rows.find(({ cells }) => cells[index])?.cells[index]?.slice(0, LIMITS.nameLength) ?? '',
      field: fields[index] ?? null,
    })),
    // A field can also be part of another column's cells, as the end of a range is.
    missingFields: [...slotFields, 'customerName' as const].filter(
      (field) => !fields.includes(field) && !records.some((record) => record[field]),
    ),
    isDateMissing: false,
  };
}

function readGridTable(
  sheets: readonly Sheet[],
  { firstDate }: ImportOptions,
  findCourt: CourtFinder,
): TableContent {
  const readRecords = (sheetDate?: string) =>
    sheets.flatMap((sheet) => readGrid(sheet, findCourt, sheetDate));
  const detectedRecords = readRecords();
  // One answer cannot date several sheets.
  const isDateMissing = sheets.length === 1 && detectedRecords[0]?.date === '';
  const records = isDateMissing ? readRecords(firstDate) : detectedRecords;
  return { records, rowCount: records.length, columns: [], missingFields: [], isDateMissing };
}

/** Reads one list, or the grids of all visible sheets unless `options` choose one. */
export function readTable(
  sheets: readonly Sheet[],
  options: ImportOptions,
  findCourt: CourtFinder,
  timeZone: string,
): Table {
  const sheetIndex = options.sheetIndex ?? chooseSheetIndex(sheets, findCourt, options.tableKind);
  const mainSheet = sheets[sheetIndex] ?? { name: '', rows: [] };
  const detectedKind = options.fields ? undefined : detectTableKind(mainSheet, findCourt);
  const tableKind = options.tableKind ?? detectedKind ?? 'list';
  const readsAllGrids = tableKind === 'grid' && options.sheetIndex === undefined;
  const isVisibleGrid = (sheet: Sheet) =>
    !sheet.isHidden && (extractDate(sheet.name) || detectTableKind(sheet, findCourt) === 'grid');
  const chosenSheets = sheets.filter(
    (sheet) => sheet === mainSheet || (readsAllGrids && isVisibleGrid(sheet)),
  );
  return {
    tableKind,
    sheetIndex,
    omittedSheetNames: sheets
      .filter((sheet) => !chosenSheets.includes(sheet))
      .map(({ name }) => name),
    ...(tableKind === 'grid'
      ? readGridTable(chosenSheets, options, findCourt)
      : readListTable(mainSheet, { ...options, tableKind }, findCourt, timeZone)),
  };
}
