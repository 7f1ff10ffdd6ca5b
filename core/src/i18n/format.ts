// Formats without Intl: Chromium has no Georgian locale data, and Hermes has only part of Intl.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { formatMinuteOfDay, getWallDate } from '../domain/dates.ts';
import type { Interval } from '../domain/intervals.ts';
import { findEveningDate } from '../domain/openingHours.ts';
import { roundRating } from '../domain/ratingScale.ts';
import type { Language } from '../enums.ts';

dayjs.extend(utc);

const NO_BREAK_SPACE = '\u00A0';

const DATE_PATTERNS = {
  day: 'D',
  weekday: 'dddd',
  shortWeekday: 'ddd',
  dayMonth: 'D MMMM',
  shortDayMonth: 'D MMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM YYYY',
  short: 'ddd, D MMM',
  long: 'dddd, D MMMM',
  shortWithYear: 'ddd, D MMM YYYY',
  withYear: 'D MMMM YYYY',
} as const;
export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats a date, or the wall date of a timestamp. The catalog of `language` must be loaded. */
export function formatDate(dateOrTimestamp: string, language: Language, style: DateStyle): string {
  // Russian and Ukrainian abbreviate weekdays to two letters.
  const isCyrillic = language === 'ru' || language === 'uk';
  const pattern = isCyrillic ? DATE_PATTERNS[style].replace(/^ddd\b/, 'dd') : DATE_PATTERNS[style];
  return dayjs.utc(getWallDate(dateOrTimestamp)).locale(language).format(pattern);
}

/** Georgian has no sentence case: its upper case is another script. */
export function toSentenceCase(text: string, language: Language): string {
  return language === 'ka' ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the wall time of `timestamp`, whatever the host's time zone. */
export function formatTime(timestamp: string): string {
  return timestamp.slice(11, 16);
}

const NIGHT_PATTERNS: Record<Language, (from: string, to: string) => string> = {
  en: (from, to) => `night from ${from} to ${to}`,
  ka: (from, to) => `ღამე: ${from}–${to}`,
  ru: (from, to) => `ночь: ${from}–${to}`,
  uk: (from, to) => `ніч: ${from}–${to}`,
};

/** Names the night of a timestamp before 06:00: "night from Fri to Sat", or "Fri–Sat" if `short`. */
export function formatNight(
  timestamp: string,
  language: Language,
  style: 'long' | 'short' = 'long',
): string | undefined {
  const eveningDate = findEveningDate(timestamp);
  if (!eveningDate) return undefined;
  const from = formatDate(eveningDate, language, 'shortWeekday');
  const to = formatDate(timestamp, language, 'shortWeekday');
  return style === 'short' ? `${from}–${to}` : NIGHT_PATTERNS[language](from, to);
}

/** Adds its night to `dateText`, because people read "Saturday, 01:00" as either of two nights. */
export function appendNight(dateText: string, dateOrTimestamp: string, language: Language): string {
  const night = dateOrTimestamp.includes('T') && formatNight(dateOrTimestamp, language);
  return night ? `${dateText} (${night})` : dateText;
}

export function formatTimeRange({
  startsAt,
  endsAt,
}: {
  startsAt: string;
  endsAt: string;
}): string {
  return `${formatTime(startsAt)}–${formatTime(endsAt)}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatIntervals(intervals: readonly Interval[]): string {
  return intervals
    .map(({ start, end }) => `${formatMinuteOfDay(start)}–${formatMinuteOfDay(end)}`)
    .join(', ');
}

function getGroupSeparator(language: Language): string {
  return language === 'en' ? ',' : NO_BREAK_SPACE;
}

export function formatDecimal(value: number, fractionDigits: number, language: Language): string {
  const [integerPart = '', fractionPart] = value.toFixed(fractionDigits).split('.');
  const groupedDigits = integerPart.replace(/\B(?=(\d{3})+$)/g, getGroupSeparator(language));
  return fractionPart
    ? `${groupedDigits}${language === 'en' ? '.' : ','}${fractionPart}`
    : groupedDigits;
}

/** Returns `minutes` in hours, with up to two fraction digits and no trailing zero. */
export function formatHourCount(minutes: number, language: Language): string {
  return formatDecimal(minutes / 60, 2, language).replace(/(?:[.,]0)?0$/, '');
}

function formatAmount(amountTetri: number, language: Language): string {
  return formatDecimal(amountTetri / 100, amountTetri % 100 === 0 ? 0 : 2, language);
}

export function formatPrice(amountTetri: number, language: Language): string {
  const sign = amountTetri < 0 ? '−' : '';
  return `${sign}${formatAmount(Math.abs(amountTetri), language)}${NO_BREAK_SPACE}₾`;
}

/** Formats a change in a balance, with its sign unless it is 0. */
export function formatPriceChange(amountTetri: number, language: Language): string {
  return (amountTetri > 0 ? '+' : '') + formatPrice(amountTetri, language);
}

/** Returns lari as a user types them, with no digit grouping or currency sign. */
export function formatEditableAmount(amountTetri: number, language: Language): string {
  return formatAmount(amountTetri, language).replaceAll(getGroupSeparator(language), '');
}

export function formatRating(ratingMilli: number): string {
  return (roundRating(ratingMilli) / 1000).toFixed(2);
}

/** Shortens "Nino Kapanadze" to "Nino K.". A name that is not two or more words is unchanged. */
export function abbreviateName(name: string): string {
  return name.replace(/^(\S+)\s+(\p{L})\p{L}{2}.*/u, '$1 $2.');
}

/** Groups the digits of a Georgian E.164 number. Any other number is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(
    /^(\+995)(\d{3})(\d\d)(\d\d)(\d\d)$/,
    ['$1', '$2', '$3', '$4', '$5'].join(NO_BREAK_SPACE),
  );
}
