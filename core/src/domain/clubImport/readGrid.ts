import type { RowIssue } from '../../contract/clubImport.ts';
import type { CourtFinder } from './courtNames.ts';
import { type ImportField, PAID_FIELDS, type Sheet, type SheetRow } from './fields.ts';
import { type GridBlock, splitIntoBlocks } from './gridBlocks.ts';
import { hasUnparsedDetails, readCell, splitCellText } from './gridCells.ts';
import { type BookedSlot, joinSlots, listSlots } from './gridSlots.ts';
import { labelHalfHourRows } from './gridTimes.ts';
import { mapColumns, recognizeHeader } from './headers.ts';
import { fillMergedCells } from './mergedCells.ts';
import { LEAP_YEAR_START, parseDate } from './parseDate.ts';
import { extractDate } from './parseTime.ts';
import { EMPTY_FIELDS, type ImportRecord } from './records.ts';
import { EMPTY_VALUE_PATTERN, TOTAL_PATTERN } from './vocabulary.ts';

/** The fields that a court can have columns for, after its own. */
const DETAIL_FIELDS = [
  'phone',
  'price',
  ...PAID_FIELDS,
  'paymentMethod',
  'status',
  'note',
] as const;

type GridContext = Readonly<{
  sheetName: string;
  hasHalfHourRows: boolean;
  /** Merged cells are not filled, so that a merged amount counts once. */
  cellsByRowNumber: ReadonlyMap<number, SheetRow['cells']>;
  formatsByRowNumber: Sheet['formatsByRowNumber'];
}>;

/** Returns `A` for 0 and `AA` for 26. */
function formatColumnName(index: number): string {
  const letter = String.fromCodePoint(65 + (index % 26));
  return index < 26 ? letter : formatColumnName(Math.floor(index / 26) - 1) + letter;
}

/** A field that the first court lacks is the whole row's, as a last column of notes or sums is. */
function listCourtColumns(titles: readonly string[]) {
  const courts = [...titles.entries()].filter(
    ([, title]) =>
      title && !TOTAL_PATTERN.test(title) && (recognizeHeader(title) ?? 'court') === 'court',
  );
  let fields: readonly ImportField[] = DETAIL_FIELDS;
  return courts.map(([columnIndex, title], index) => {
    const detailFields = mapColumns(titles.slice(columnIndex + 1, courts[index + 1]?.[0]), fields);
    if (index === 0) fields = detailFields.filter((field) => field !== null);
    return { columnIndex, court: title.replace(/\s+/g, ' '), detailFields };
  });
}

function readDetails(fields: readonly (ImportField | null)[], cells: readonly string[] = []) {
  const details = new Map<ImportField, string>();
  for (const [index, field] of fields.entries()) {
    const text = cells[index] ?? '';
    if (field && !EMPTY_VALUE_PATTERN.test(text)) details.set(field, text);
  }
  return details;
}

function listWarnings(span: BookedSlot, { hasHalfHourRows }: GridContext): RowIssue[] {
  const warnings: RowIssue[] = [];
  const isOnHalfHour = [span.startTime, span.endTime].some((time) => time.endsWith(':30'));
  if (span.precedesGap || (hasHalfHourRows && isOnHalfHour))
    warnings.push({ code: 'inferredTime' });
  if (hasUnparsedDetails(span.text)) warnings.push({ code: 'detailsInCell' });
  return warnings;
}

function readBlock(block: GridBlock, context: GridContext): ImportRecord[] {
  const { dates, titles, timeColumnIndex } = block;
  const { sheetName, cellsByRowNumber, formatsByRowNumber } = context;
  const slots = listSlots(block);
  return listCourtColumns(titles).flatMap(({ columnIndex, court, detailFields }) => {
    const date = dates.slice(0, columnIndex + 1).findLast(Boolean) ?? dates.find(Boolean) ?? '';
    const bookedSlots = slots.flatMap((slot) => {
      const text = readCell(slot, columnIndex, timeColumnIndex);
      if (!text) return [];
      const detailCells = cellsByRowNumber.get(slot.rowNumber)?.slice(columnIndex + 1);
      const formats = formatsByRowNumber?.get(slot.rowNumber)?.[columnIndex] ?? [];
      return { ...slot, text, formats, details: readDetails(detailFields, detailCells) };
    });
    return joinSlots(bookedSlots).map((span): ImportRecord => {
      const { rowNumber, startTime, endTime, details } = span;
      const contact = splitCellText(span.text);
      return {
        ...EMPTY_FIELDS,
        ...contact,
        ...Object.fromEntries(details),
        note: [contact.note, details.get('note')].filter(Boolean).join('\n'),
        rowNumber,
        cellName: `${sheetName && `${sheetName}!`}${formatColumnName(columnIndex)}${rowNumber}`,
        date,
        startTime,
        endTime,
        court,
        formats: [span.formats],
        warnings: listWarnings(span, context),
      };
    });
  });
}

function readMonthAndDay(text: string): string | undefined {
  return parseDate(text, 'dayFirst', LEAP_YEAR_START)?.slice(5);
}

/** Returns one record per booking. `sheetDate` applies down to the first heading with a date. */
export function readGrid(
  { name, rows, mergedRanges = [], formatsByRowNumber }: Sheet,
  findCourt: CourtFinder,
  sheetDate = extractDate(name),
): ImportRecord[] {
  const halfHourRows = labelHalfHourRows(rows);
  const filledRows = fillMergedCells(halfHourRows ?? rows, mergedRanges);
  const blocks = splitIntoBlocks(filledRows, findCourt, sheetDate);
  const context = {
    sheetName: name,
    formatsByRowNumber,
    hasHalfHourRows: halfHourRows !== undefined,
    cellsByRowNumber: new Map(rows.map(({ rowNumber, cells }) => [rowNumber, cells])),
  };
  const records = blocks.flatMap((block) => readBlock(block, context));
  // A sheet that was copied from another day can keep that day's heading.
  const hasSheetDate = blocks.some(({ dates }) =>
    dates.map(readMonthAndDay).includes(readMonthAndDay(sheetDate)),
  );
  if (!sheetDate || hasSheetDate) return records;
  return records.map((record) => ({
    ...record,
    warnings: [{ code: 'conflictingDate', value: name }, ...(record.warnings ?? [])],
  }));
}
