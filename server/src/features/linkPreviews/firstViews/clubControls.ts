import type { DayGrid } from '@padel/core/contract/availability.ts';
import { MIN_TOUCH_SIZE, RADIUS, WIDE_MIN_WIDTH } from '@padel/core/design/tokens.ts';
import type { CourtSearch } from '@padel/core/domain/courtSearch.ts';
import { listDates } from '@padel/core/domain/dates.ts';
import { BOOKING_DURATIONS_MINUTES } from '@padel/core/enums.ts';
import { html, type Markup } from '../../../http/webApp/html.ts';
import type { OpenedLink } from '../previewReader.ts';
import { buildHref, type Format } from './frame.ts';

const MAX_DAY_COUNT = 15;

export const CONTROL_RULES = `
  .scrollRow { overflow: auto hidden; scrollbar-width: none }
  .days { display: flex; flex: 1; margin-left: -16px; padding: 0 16px }
  @media (min-width: ${WIDE_MIN_WIDTH}px) { .days { scrollbar-width: auto } }
  .days a, .durations a { flex: none; min-width: ${MIN_TOUCH_SIZE}px; padding: 4px; border-radius: ${RADIUS.control}px;
    text-align: center }
  .days [aria-current] { background: var(--text); color: var(--background); --textMuted: var(--background) }
  .durations { display: flex; border-radius: ${RADIUS.control}px; background: var(--border) }
  .durations a { padding: 1px 2px; border: 3px solid var(--border) }
  .durations [aria-current] { background: var(--surfaceRaised); font-weight: 600 }`;

/** A link to the same screen with `change` in its query. The page's script loads its view in place. */
export function renderChoice(
  { path, query }: OpenedLink,
  change: OpenedLink['query'],
  isSelected: boolean,
  label: string | Markup | Markup[],
): Markup {
  const href = buildHref(path, { ...query, ...change });
  return html`<a data-in-place ${isSelected && html`aria-current="true"`} href="${href}"
    >${label}</a
  >`;
}

/** Mirrors the app's `DayStrip`, which is scrolled to the day before the selected one, and the durations. */
export function renderSearchControls(
  { t, formatDate, formatDuration }: Format,
  link: OpenedLink,
  grid: DayGrid,
  { durationMinutes }: CourtSearch,
): Markup {
  const { today, firstDate, lastDate } = grid.bookableDates;
  const dates = listDates(firstDate, lastDate);
  const firstIndex = Math.max(0, dates.indexOf(grid.date) - 1);
  const days = dates.slice(firstIndex, firstIndex + MAX_DAY_COUNT).map((date) => {
    const caption =
      date > today
        ? formatDate(date, 'shortWeekday')
        : t(date === today ? 'common.today' : 'common.tonight');
    const label = html`<p class="caption muted">${caption}</p>
      <p class="heading">${formatDate(date, 'day')}</p>`;
    return renderChoice(
      link,
      { date: date === today ? undefined : date },
      date === grid.date,
      label,
    );
  });
  const durations = BOOKING_DURATIONS_MINUTES.map((minutes) => {
    const lines = formatDuration(minutes)
      .split(/\s/)
      .map((word) => html`<p>${word}</p>`);
    return renderChoice(link, { duration: String(minutes) }, minutes === durationMinutes, lines);
  });
  return html`<div class="row">
    <div class="days scrollRow">${days}</div>
    <div class="durations caption">${durations}</div>
  </div>`;
}
