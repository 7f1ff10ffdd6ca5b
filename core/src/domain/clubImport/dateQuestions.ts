// What a file's dates leave open. Each question is asked once for the whole file.
import type { Period } from '../../contract/primitives.ts';
import { countDaysBetween } from '../dates.ts';
import type { DateOrder } from './fields.ts';
import { LEAP_YEAR_START, parseDate } from './parseDate.ts';

const DAYS_PER_LEAP_YEAR = 366;
const YEAR_OFFSETS = [-2, -1, 0, 1];

type AmbiguousDate = Readonly<Record<'text' | DateOrder, string>>;

/**
 * Returns the order that `texts` prove: by a date that exists in only one order, or else by dots,
 * which are always written day first. Without one such order, returns a date that depends on it.
 */
export function inferDateOrder(texts: readonly string[]): DateOrder | AmbiguousDate {
  const provenOrders = new Set<DateOrder>();
  const ambiguousDates: AmbiguousDate[] = [];
  for (const text of texts) {
    const dayFirst = parseDate(text, 'dayFirst', LEAP_YEAR_START);
    const monthFirst = parseDate(text, 'monthFirst', LEAP_YEAR_START);
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) ambiguousDates.push({ text, dayFirst, monthFirst });
    else provenOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  const [provenOrder, conflictingOrder] = provenOrders;
  if (conflictingOrder) return ambiguousDates[0] ?? 'dayFirst';
  return provenOrder ?? ambiguousDates.find(({ text }) => !/\d\.\d/.test(text)) ?? 'dayFirst';
}

/**
 * Returns the periods that those of `texts` with no year may cover. One starts at their earliest day
 * of a year, and one after their longest gap, as in a file from December to January.
 */
export function listPossiblePeriods(
  texts: readonly string[],
  order: DateOrder,
  currentYear: number,
): Period[] {
  const days = texts
    .flatMap((text) => {
      const date = parseDate(text, order, LEAP_YEAR_START);
      return date && !parseDate(text, order) ? { text, date } : [];
    })
    .sort((first, second) => first.date.localeCompare(second.date));
  const ranges = days.map((first, index) => {
    const last = days.at(index - 1) ?? first;
    const gapDays = countDaysBetween(last.date, first.date) + (index ? 0 : DAYS_PER_LEAP_YEAR);
    return { first, last, gapDays };
  });
  const [shortestRange] = ranges.toSorted((first, second) => second.gapDays - first.gapDays);
  const candidates = ranges.filter((range, index) => index === 0 || range === shortestRange);
  return YEAR_OFFSETS.flatMap((yearOffset) =>
    candidates.flatMap(({ first, last }) => {
      const firstDate = parseDate(first.text, order, `${currentYear + yearOffset}-01-01`);
      const lastDate = parseDate(last.text, order, firstDate);
      return firstDate && lastDate ? { firstDate, lastDate } : [];
    }),
  );
}
