import type { TFunction } from 'i18next';
import { addDays, getWallDate } from '../domain/dates.ts';
import type { Language, Sport } from '../enums.ts';
import {
  appendNight,
  type DateStyle,
  formatDate,
  formatNight,
  formatPrice,
  formatPriceChange,
  formatTime,
  formatTimeRange,
  toSentenceCase,
} from './format.ts';

const REFERENCE_MONDAY = '2024-01-01';

/** Returns the formatters of a screen. `t` translates into `language`. */
export function createFormatters(t: TFunction, language: Language, today: string) {
  /** Returns "Today" or "Tomorrow", or `undefined` for any other date. */
  function formatRelativeDay(dateOrTimestamp: string): string | undefined {
    const date = getWallDate(dateOrTimestamp);
    if (date === today) return t('common.today');
    return date === addDays(today, 1) ? t('common.tomorrow') : undefined;
  }

  function formatDateLabel(dateOrTimestamp: string, style: DateStyle): string {
    return toSentenceCase(formatDate(dateOrTimestamp, language, style), language);
  }

  /** "Today", "Fri, 5 Mar", or "Sat, 6 Mar (night from Fri to Sat)". */
  function formatDay(dateOrTimestamp: string): string {
    const day = formatRelativeDay(dateOrTimestamp) ?? formatDateLabel(dateOrTimestamp, 'short');
    return appendNight(day, dateOrTimestamp, language);
  }

  return {
    formatPrice: (amountTetri: number) => formatPrice(amountTetri, language),
    formatPriceChange: (amountTetri: number) => formatPriceChange(amountTetri, language),
    formatDate: formatDateLabel,
    formatWeekday: (weekdayIndex: number, style: 'weekday' | 'shortWeekday' = 'weekday') =>
      formatDateLabel(addDays(REFERENCE_MONDAY, weekdayIndex), style),
    formatDay,
    /** "5 Mar", or "6 Mar (night from Fri to Sat)". */
    formatShortDay: (timestamp: string) =>
      appendNight(formatDateLabel(timestamp, 'shortDayMonth'), timestamp, language),
    /** "Fri, 5 Mar", or "5 Mar – 9 Mar". The last date has its year unless that is the current one. */
    formatDateRange: ({ firstDate, lastDate }: { firstDate: string; lastDate: string }) => {
      const year = lastDate.slice(0, 4);
      const text =
        firstDate === lastDate
          ? formatDateLabel(firstDate, 'short')
          : [firstDate, lastDate].map((date) => formatDateLabel(date, 'shortDayMonth')).join(' – ');
      return today.startsWith(year) ? text : `${text} ${year}`;
    },
    formatDayAndTime: (timestamp: string) => `${formatDay(timestamp)}, ${formatTime(timestamp)}`,
    formatDayAndTimeRange: (timeRange: { startsAt: string; endsAt: string }) =>
      `${formatDay(timeRange.startsAt)}, ${formatTimeRange(timeRange)}`,
    /** "Today, Monday, 1 March", or "Friday, 5 March". */
    formatLongDay: (dateOrTimestamp: string) => {
      const parts = [
        formatRelativeDay(dateOrTimestamp),
        formatDate(dateOrTimestamp, language, 'long'),
      ];
      return toSentenceCase(parts.filter(Boolean).join(', '), language);
    },
    /** Returns `undefined` from 06:00 until midnight. */
    formatNight: (timestamp: string) => {
      const night = formatNight(timestamp, language);
      return night && toSentenceCase(night, language);
    },
    formatDuration: (minutes: number) => t('common.minutes', { minutes }),
    formatSports: (sports: readonly Sport[]) =>
      sports.map((sport) => t(`sports.${sport}`)).join(', '),
    formatName: ({ displayName }: { displayName: string | null }) =>
      displayName ?? t('common.unnamedPlayer'),
  };
}
