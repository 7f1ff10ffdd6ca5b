import { addDays } from '../dates.ts';
import type { DateOrder } from './fields.ts';
import { findMonthNumber } from './vocabulary.ts';

/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_EPOCH = '1899-12-30';

/** Returns `undefined` unless the date exists and lies in the years 2000 to 2099. */
function buildDate(year = '', month = '', day = ''): string | undefined {
  const date = `${year.length === 2 ? '20' : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return /^20\d\d-\d\d-\d\d$/.test(date) && new Date(date).getUTCDate() === Number(day)
    ? date
    : undefined;
}

/** Returns `text` as `YYYY-MM-DD`. `order` applies only to three numbers that end in the year. */
export function parseDate(text: string, order: DateOrder): string | undefined {
  if (/^\d{5}$/.test(text)) return buildDate(...addDays(SERIAL_EPOCH, Number(text)).split('-'));
  if (/^\d{8}$/.test(text)) return buildDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  const [first, second, third, ...extraNumbers] = text.match(/\d+/g) ?? [];
  if (!first || !second || extraNumbers.length > 0) return undefined;
  if (!third) {
    const month = findMonthNumber(text)?.toString();
    return first.length === 4 ? buildDate(first, month, second) : buildDate(second, month, first);
  }
  if (first.length === 4) return buildDate(first, second, third);
  return order === 'dayFirst' ? buildDate(third, second, first) : buildDate(third, first, second);
}

export type AmbiguousDate = Readonly<Record<'text' | DateOrder, string>>;

/**
 * Returns the order that `texts` prove: by a date that exists in only one order, or else by dots,
 * which are always written day first. Without one such order, returns a date that depends on it.
 */
export function inferDateOrder(texts: readonly string[]): DateOrder | AmbiguousDate {
  const provenOrders = new Set<DateOrder>();
  const ambiguousDates: AmbiguousDate[] = [];
  for (const text of new Set(texts)) {
    const dayFirst = parseDate(text, 'dayFirst');
    const monthFirst = parseDate(text, 'monthFirst');
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) ambiguousDates.push({ text, dayFirst, monthFirst });
    else provenOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  const [provenOrder, conflictingOrder] = provenOrders;
  if (conflictingOrder) return ambiguousDates[0] ?? 'dayFirst';
  return provenOrder ?? ambiguousDates.find(({ text }) => !/\d\.\d/.test(text)) ?? 'dayFirst';
}
