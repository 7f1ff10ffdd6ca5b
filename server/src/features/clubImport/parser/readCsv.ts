import { isUtf8 } from 'node:buffer';
import type { Sheet } from '@padel/core/domain/clubImport/fields.ts';
import { recognizeHeader } from '@padel/core/domain/clubImport/headers.ts';
import {
  countKnownHeaders,
  HEADER_SEARCH_ROWS,
} from '@padel/core/domain/clubImport/locateTable.ts';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { ApiError } from '../../../http/ApiError.ts';
import { toSheetRows } from './toSheetRows.ts';

const UTF16_BOM = Buffer.from([0xff, 0xfe]);
const ENCODING_SAMPLE_LENGTH = 4096;
const DELIMITERS = ['\t', ';', '|', ','];

const CSV_OPTIONS: Options = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

/** Also accepts Excel's "Unicode text", and its Windows-1251 CSV if Cyrillic headers prove that code page. */
function convertToUtf8(file: Buffer): Buffer {
  if (file.subarray(0, 2).equals(UTF16_BOM)) return Buffer.from(file.toString('utf16le'));
  if (isUtf8(file) && !file.includes(0)) return file;
  const text = new TextDecoder('windows-1251').decode(file);
  const cells = text.slice(0, ENCODING_SAMPLE_LENGTH).match(/\p{Script=Cyrillic}{3,}/gu) ?? [];
  if (file.includes(0) || countKnownHeaders({ cells }) < 2) throw new ApiError('import_not_utf8');
  return Buffer.from(text);
}

/**
 * Returns the delimiter that yields the most known headers, or else the most cells.
 * csv-parse's `delimiter_auto` throws on any character outside ASCII.
 */
function chooseDelimiter(file: Buffer): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const options = { delimiter, to: HEADER_SEARCH_ROWS, quote: false, skip_empty_lines: true };
    const cells = parse(file, { ...CSV_OPTIONS, ...options }).flat();
    const headerCount = new Set(cells.map(recognizeHeader)).size;
    return { delimiter, headerCount, cellCount: cells.length };
  });
  return candidates.sort(
    (first, second) => second.headerCount - first.headerCount || second.cellCount - first.cellCount,
  )[0]?.delimiter;
}

export function readCsv(encodedFile: Buffer): Sheet[] {
  const file = convertToUtf8(encodedFile);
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
