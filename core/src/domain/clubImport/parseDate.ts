import { addDays } from '../dates.ts';
import { DATE_ORDERS, type DateOrder } from './fields.ts';
import { findMonthNumber } from './vocabulary.ts';

/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_EPOCH = '1899-12-30';

/** "9-10:30" and "9-10.30" also have three numbers. */
const TIME_RANGE = /\d:\d|\.\d+ ?[-–] ?\d|\d ?[-–] ?\d+\.\d/;

/** The default name of a sheet in Russian, which also abbreviates November in Ukrainian. */
const DEFAULT_SHEET_NAME = /лист ?\d{1,3}(?!\d)/i;

/** A `firstDate` with which every day and month has a date. */
export const LEAP_YEAR_START = '2000-01-01';

function formatMonthAndDay(month = '', day = ''): string {
  return `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Returns `undefined` unless the date exists and lies in the years 2000 to 2099. */
function buildDate(year = '', month = '', day = ''): string | undefined {
  const date = `${year.length === 2 ? '20' : ''}${year}-${formatMonthAndDay(month, day)}`;
  return /^20\d\d-\d\d-\d\d$/.test(date) && new Date(date).getUTCDate() === Number(day)
    ? date
    : undefined;
}

/** Returns the date with `month` and `day` in the twelve months from `firstDate`. */
function completeDate(firstDate?: string, month?: string, day?: string): string | undefined {
  if (!firstDate) return undefined;
  const yearOffset = formatMonthAndDay(month, day) < firstDate.slice(5) ? 1 : 0;
  return buildDate(String(Number.parseInt(firstDate) + yearOffset), month, day);
}

/**
 * Returns `text` as `YYYY-MM-DD`. `order` applies to three numbers that end in the year, and to two
 * around a slash. A date with no year needs `firstDate`, the earliest date of its file.
 */
export function parseDate(text: string, order: DateOrder, firstDate?: string): string | undefined {
  if (/^\d{5}$/.test(text)) return buildDate(...addDays(SERIAL_EPOCH, Number(text)).split('-'));
  if (/^\d{8}$/.test(text)) return buildDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  const [first, second, third, ...extraNumbers] = text.match(/\d+/g) ?? [];
  if (!first || extraNumbers.length > 0 || TIME_RANGE.test(text)) return undefined;
  const [month, day] = order === 'dayFirst' ? [second, first] : [first, second];
  if (third)
    return first.length === 4 ? buildDate(first, second, third) : buildDate(third, month, day);
  if (/\d\/\d/.test(text)) return completeDate(firstDate, month, day);
  if (/\d\.\d\d/.test(text)) return completeDate(firstDate, second, first);
  // "14-20 June" is a range, and the number 14.1 may have been typed as 14.10.
  if (/\d ?[-–.] ?\d/.test(text) || DEFAULT_SHEET_NAME.test(text)) return undefined;

  const namedMonth = findMonthNumber(text)?.toString();
  if (!second) return completeDate(firstDate, namedMonth, first);
  return first.length === 4
    ? buildDate(first, namedMonth, second)
    : buildDate(second, namedMonth, first);
}

/** Whether `text` is a date in either order, with or without a year. */
export function isDate(text: string): boolean {
  return DATE_ORDERS.some((order) => parseDate(text, order, LEAP_YEAR_START));
}
