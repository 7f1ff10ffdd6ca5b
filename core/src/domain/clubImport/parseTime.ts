import { MINUTES_PER_DAY } from '../dates.ts';
import { LATEST_CLOSING_MINUTE } from '../openingHours.ts';
import { isDate } from './parseDate.ts';

const CLOCK_TIME =
  /^(?<hours>\d{1,2})(?:[:.,h-]?(?<minutes>[0-5]\d)(?::00(?:\.0+)?)?|[.,](?<tens>[0-5]))? ?(?:(?<meridiem>[ap])\.? ?m\.?|h|სთ|ч\.?|год\.?)?$/i;
/** A spreadsheet's unformatted time. `0.3` and `0.30` are half past midnight instead. */
const DAY_FRACTION = /^0[.,](?!30?$)\d+$/;
const HOURS_AND_MINUTES =
  /^(?:(?<hours>\d{1,2}(?:\.\d+)?) ?(?:h|ს|ч|г)\p{L}*\.? ?)?(?:(?<minutes>\d{1,4}) ?(?:(?:m|წ|м|хв)\p{L}*\.?)?)?$/iu;
const DATE_THEN_TIME = /^(?<date>[^:]{3,40}?)(?:T|,? (?:at |- )?)(?<time>\d{1,2}:\d\d.{0,20})$/;
const TIME_THEN_DATE = /^(?<time>.{0,15}\d:\d\d(?: ?[ap]m)?)(?:,| [-–—])? (?<date>[^:]{3,40})$/i;

/** Returns minutes from midnight. Hours from 24 to 30 lie in the following night. */
export function parseTime(text: string): number | undefined {
  if (DAY_FRACTION.test(text)) return Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY);
  const { hours, tens = 0, minutes = `${tens}0`, meridiem } = CLOCK_TIME.exec(text)?.groups ?? {};
  if (!hours || (meridiem && Number(hours) > 12)) return undefined;
  const hour = meridiem ? (Number(hours) % 12) + (/p/i.test(meridiem) ? 12 : 0) : Number(hours);
  const minute = hour * 60 + Number(minutes);
  return minute <= LATEST_CLOSING_MINUTE ? minute : undefined;
}

/** Returns minutes. A bare number up to 24 counts hours, since no booking is that few minutes. */
export function parseDuration(text: string): number | undefined {
  const normalizedText = text.replace(',', '.').replace(/^(\d+):(\d\d)(?::00)?$/, '$1h$2');
  if (/^\d{1,4}(?:\.\d+)?$/.test(normalizedText))
    return Math.round(Number(normalizedText) * (Number(normalizedText) <= 24 ? 60 : 1));
  const { hours = 0, minutes = 0 } = HOURS_AND_MINUTES.exec(normalizedText)?.groups ?? {};
  return Math.round(Number(hours) * 60 + Number(minutes)) || undefined;
}

/** Splits "5 March 2027, 18:00" and "18:00 - 5 March". Returns `undefined` unless `text` has both parts. */
export function splitDateAndTime(text: string): { date: string; time: string } | undefined {
  const { date, time } = (DATE_THEN_TIME.exec(text) ?? TIME_THEN_DATE.exec(text))?.groups ?? {};
  return date && time && isDate(date) ? { date, time } : undefined;
}

/** Returns the text of the date in `cell`, or an empty string. */
export function extractDate(cell: string): string {
  return splitDateAndTime(cell)?.date ?? (isDate(cell) ? cell : '');
}

/** Splits "18:00–19:30" and "6-7:30 pm". "18-00" and "18-30" are single times. */
export function splitTimeRange(text: string): { start: string; end: string } {
  const [, start, end] =
    /^(.{1,12}?) ?(?:[-–—]|to) ?(.{1,12})$/i.exec(
      text.replace(/(?<![\d:.])(\d{1,2})-([03]0)(?![\d:.])/g, '$1:$2'),
    ) ?? [];
  if (!start || !end) return { start: text, end: '' };
  if (!/m\.?$/i.test(end) || /m\.?$/i.test(start)) return { start, end };
  // The start takes the meridiem that gives the shorter range.
  const minutesFromAm = (parseTime(end) ?? 0) - (parseTime(`${start} am`) ?? 0) + MINUTES_PER_DAY;
  const isAm = minutesFromAm % MINUTES_PER_DAY <= MINUTES_PER_DAY / 2;
  return { start: `${start} ${isAm ? 'am' : 'pm'}`, end };
}
