import { isUtf8 } from 'node:buffer';
import type { Sheet, SheetRow } from '@padel/core/domain/clubImport/fields.ts';
import { HEADER_SEARCH_ROWS } from '@padel/core/domain/clubImport/locateTable.ts';
import { recognizeHeader } from '@padel/core/domain/clubImport/vocabulary.ts';
import { fromEpochMinute, getDurationMinutes, toEpochMinute } from '@padel/core/domain/dates.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { ApiError } from '../../../http/ApiError.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MAX_XML_BYTES = 24 * 2 ** 20;
const MAX_SHEET_CHARACTERS = 8_000_000;
const DELIMITERS = ['\t', ';', '|', ','];

const CSV_OPTIONS: Options = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

/** XLSX stores a date or a time as fractional days since 1899 or 1904, which can fall short of the minute. */
function formatDateCell(value: Date): string {
  const roundedDate = fromEpochMinute(Math.round(toEpochMinute(value)));
  const year = roundedDate.getUTCFullYear();
  if (Number.isNaN(year)) return '#####';
  const timestamp = roundedDate.toISOString();
  if (year > 1904) return timestamp.slice(0, 16).replace('T', ' ');
  // The hours pass 23 for a time such as 24:30.
  const epoch = new Date(year === 1904 ? '1904-01-01' : '1899-12-30');
  const hours = Math.floor(getDurationMinutes({ startsAt: epoch, endsAt: roundedDate }) / 60);
  return `${hours}${timestamp.slice(13, 16)}`;
}

/** Returns trimmed text without the characters that are invisible or that PostgreSQL cannot store. */
function formatCell(value: unknown): string {
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  if (typeof value !== 'string') return '';
  return value
    .normalize()
    .replace(/[^\P{Cc}\t\n]|[\p{Cs}\u200B\u200E\u200F\u202A-\u202E\uFEFF]/gu, '')
    .trim();
}

function toSheetRows(records: readonly (readonly unknown[])[]): SheetRow[] {
  let characterCount = 0;
  return records.flatMap((record, index) => {
    const cells = record.slice(0, LIMITS.importColumns).map(formatCell);
    // XLSX stores a repeated text once, so the size of the file does not bound that of its cells.
    for (const cell of cells) characterCount += cell.length;
    if (characterCount > MAX_SHEET_CHARACTERS) throw new ApiError('import_too_complex');
    return cells.some(Boolean) ? { rowNumber: index + 1, cells } : [];
  });
}

/**
 * Returns the delimiter that yields the most known headers, or else the most cells.
 * csv-parse's `delimiter_auto` throws on any character outside ASCII.
 */
function chooseDelimiter(file: Buffer): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const options = { delimiter, to: HEADER_SEARCH_ROWS, quote: false, skip_empty_lines: true };
    const cells = parse(file, { ...CSV_OPTIONS, ...options }).flat();
    const headerCount = new Set(cells.map((cell) => recognizeHeader(cell)?.field)).size;
    return { delimiter, headerCount, cellCount: cells.length };
  });
  return candidates.sort(
    (first, second) => second.headerCount - first.headerCount || second.cellCount - first.cellCount,
  )[0]?.delimiter;
}

function readCsv(file: Buffer): Sheet[] {
  if (!isUtf8(file) || file.includes(0)) throw new ApiError('import_not_utf8');
  try {
    // A spreadsheet can save a million blank rows, which share this array to save memory.
    const blankRecord: string[] = [];
    const records = parse(file, {
      ...CSV_OPTIONS,
      delimiter: chooseDelimiter(file),
      on_record: (record) => (record.some(Boolean) ? record : blankRecord),
    });
    return [{ name: '', rows: toSheetRows(records) }];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ApiError('import_malformed_csv', { rowNumber: Number(error.records) + 1 });
  }
}

/** Repacks the XML parts uncompressed, up to a limit: read-excel-file would inflate any amount. */
function inflateWorkbook(file: Buffer): Buffer {
  let xmlBytes = 0;
  const parts = unzipSync(file, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      xmlBytes += Math.max(size, originalSize);
      if (xmlBytes > MAX_XML_BYTES) throw new ApiError('import_too_complex');
      return true;
    },
  });
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

async function readXlsx(file: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(inflateWorkbook(file));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: toSheetRows(data) }));
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('import_malformed_xlsx');
  }
}

/** Reads an XLSX workbook, or else a CSV file, as text cells. */
export async function readSheets(file: Buffer): Promise<Sheet[]> {
  return file.subarray(0, 4).equals(ZIP_SIGNATURE) ? readXlsx(file) : readCsv(file);
}
