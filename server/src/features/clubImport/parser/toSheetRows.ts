import type { SheetRow } from '@padel/core/domain/clubImport/fields.ts';
import { fromEpochMinute, getDurationMinutes, toEpochMinute } from '@padel/core/domain/dates.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { ApiError } from '../../../http/ApiError.ts';

const MAX_SHEET_CHARACTERS = 8_000_000;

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

export function toSheetRows(records: readonly (readonly unknown[])[]): SheetRow[] {
  const maxColumns = LIMITS.importColumns;
  let characterCount = 0;
  return records.flatMap((record, index) => {
    if (record.slice(maxColumns).some(formatCell))
      throw new ApiError('import_too_many_columns', { maxColumns });
    const cells = record.slice(0, maxColumns).map(formatCell);
    // XLSX stores a repeated text once, so the size of the file does not bound that of its cells.
    for (const cell of cells) characterCount += cell.length;
    if (characterCount > MAX_SHEET_CHARACTERS) throw new ApiError('import_too_complex');
    return cells.some(Boolean) ? { rowNumber: index + 1, cells } : [];
  });
}
