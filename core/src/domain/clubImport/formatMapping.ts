import type { RowIssue } from '../../contract/clubImport.ts';
import {
  CELL_FORMATS,
  type CellFormat,
  IMPORT_STATUSES,
  type ImportStatus,
  type Sheet,
} from './fields.ts';
import { hasCustomer, type ImportRecord } from './records.ts';

/** Returns, by column, the colors that all `records` have. They tell no record from another. */
function listColumnColors(records: readonly ImportRecord[]) {
  return (records[0]?.formats ?? []).map((cellFormats, columnIndex) =>
    cellFormats?.filter(
      (format) =>
        format !== 'strikethrough' &&
        records.every(({ formats }) => formats?.[columnIndex]?.includes(format)),
    ),
  );
}

/** `answers[index]` is the status that the manager chose for `unknownFormats[index]`. */
export function createFormatMapping(
  records: readonly ImportRecord[],
  answers: readonly (ImportStatus | '')[] = [],
) {
  const columnColors = listColumnColors(records.filter(hasCustomer));
  function listFormats(record: ImportRecord): CellFormat[] {
    if (!record.formats || !hasCustomer(record)) return [];
    return record.formats.flatMap(
      (cellFormats, columnIndex) =>
        cellFormats?.filter((format) => !columnColors[columnIndex]?.includes(format)) ?? [],
    );
  }
  const usedFormats = new Set(records.flatMap(listFormats));
  const unknownFormats = CELL_FORMATS.filter((format) => usedFormats.has(format));

  /**
   * Returns the last of `IMPORT_STATUSES` that `textStatus` or a format gives `record`. Adds an error
   * to `issues` if a format is unanswered.
   */
  function readStatus(record: ImportRecord, issues: RowIssue[], textStatus?: ImportStatus) {
    const statuses = listFormats(record).map((format) => answers[unknownFormats.indexOf(format)]);
    if (!statuses.every(Boolean)) issues.push({ code: 'unknownFormat' });
    return IMPORT_STATUSES.findLast((status) => status === textStatus || statuses.includes(status));
  }
  const ignoredFormats = unknownFormats.filter((_, index) => answers[index] === 'confirmed');
  return { unknownFormats, ignoredFormats, readStatus };
}

export type FormatMapping = ReturnType<typeof createFormatMapping>;

export function removeFormats(sheet: Sheet, removedFormats: readonly CellFormat[]): Sheet {
  const formatsByRowNumber = new Map(
    Array.from(sheet.formatsByRowNumber ?? [], ([rowNumber, rowFormats]) => [
      rowNumber,
      rowFormats.map((formats) => formats?.filter((format) => !removedFormats.includes(format))),
    ]),
  );
  return { ...sheet, formatsByRowNumber };
}
