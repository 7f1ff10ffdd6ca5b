import type { DayGrid } from '@padel/core/contract/availability.ts';
import {
  applySearch,
  computeMinColumnWidth,
  type GridCourt,
  type GridRow,
  HEADER_ROW_HEIGHT,
  listRoofGroups,
  listRowGroups,
  ROW_HEIGHT,
} from '@padel/core/design/slotGridLayout.ts';
import { type CourtSearch, toSearchParams } from '@padel/core/domain/courtSearch.ts';
import { getRoofKey } from '@padel/core/i18n/courts.ts';
import { formatNight, formatTime } from '@padel/core/i18n/format.ts';
import { formatSlotRefusal } from '@padel/core/i18n/slotRefusals.ts';
import { html, type Markup } from '../../../http/webApp/html.ts';
import type { OpenedLink } from '../previewReader.ts';
import { renderChoice } from './clubControls.ts';
import { buildHref, type Format } from './frame.ts';
import { buildGridRules } from './slotGridRules.ts';

/** Bounds the page's size. No window shows more courts without scrolling. */
const MAX_COURT_COUNT = 13;

type ClubGrid = { clubId: string; link: OpenedLink; grid: DayGrid; search: CourtSearch };

function renderTime({ language }: Format, { startsAt, minute }: GridRow): Markup {
  const night = formatNight(startsAt, language, 'short');
  return html`<p class="${minute % 60 === 0 ? 'captionStrong' : 'caption muted'}">
    ${formatTime(startsAt)} ${night && html`<span class="tabLabel muted">${night}</span>`}
  </p>`;
}

function renderRoof({ t }: Format, courts: [GridCourt, ...GridCourt[]]): Markup {
  const variant = courts.length > 1 ? 'caption' : 'tabLabel';
  const label = t(getRoofKey(courts[0]));
  return html`<span class="${variant}" style="flex: ${courts.length}">${label}</span>`;
}

function renderCell(
  format: Format,
  court: GridCourt,
  startsAt: string,
  search: CourtSearch,
): Markup {
  const slot = court.slots.find((candidate) => candidate.startsAt === startsAt);
  if (!slot) return html`<i></i>`;
  const price = format.formatPrice(slot.priceTetri);
  const label = `${court.name}, ${formatTime(startsAt)}, ${price}`;
  const href = buildHref(`/book/${court.id}`, {
    startsAt,
    duration: String(search.durationMinutes),
  });
  return html`<a aria-label="${label}" href="${href}">${price}</a>`;
}

function renderFullRow({ t }: Format, alertParams: OpenedLink['query']): Markup {
  return html`<a class="full caption" href="${buildHref('/slot-alerts/new', alertParams)}">
    <span class="muted">${t('bookings.unavailable')}</span> ${t('slotAlerts.notifyMe')}
  </a>`;
}

/** Mirrors the app's `ClubGrid`. */
export function renderSlotGrid(format: Format, { clubId, link, grid, search }: ClubGrid) {
  const { t } = format;
  const {
    courts: matchingCourts,
    rows,
    earlierRowCount,
    refusal,
    alertSearch,
  } = applySearch(grid, search);
  if (refusal)
    return {
      rules: '',
      markup: html`<p class="card heading">${formatSlotRefusal(t, refusal)}</p>`,
    };

  const courts = matchingCourts.slice(0, MAX_COURT_COUNT);
  const rowGroups = listRowGroups(rows.slice(earlierRowCount));

  function renderCells({ startsAt, minute, isFull }: GridRow) {
    if (!isFull) return courts.map((court) => renderCell(format, court, startsAt, search));
    const window = { start: minute, end: minute + search.durationMinutes };
    const params = toSearchParams({ ...alertSearch, window });
    return renderFullRow(format, { ...params, clubId, sport: courts[0]?.sport });
  }
  const renderRow = (row: GridRow) =>
    html`<p class="${row.minute === search.window?.start && 'searched'}">${renderCells(row)}</p>`;
  const filters = [
    earlierRowCount > 0 &&
      renderChoice(link, { from: undefined, to: undefined }, false, t('courts.earlierTimes')),
    matchingCourts.length < grid.courts.length &&
      renderChoice(link, { indoor: undefined }, true, `✓ ${t('courts.indoor')}`),
  ];
  const timeGroups = rowGroups.map(
    (group) => html`<div class="times">${group.map((row) => renderTime(format, row))}</div>`,
  );
  const roofs = listRoofGroups(courts).map((group) => renderRoof(format, group));
  const cellGroups = rowGroups.map(
    (group) =>
      html`<div style="height: ${HEADER_ROW_HEIGHT + group.length * ROW_HEIGHT}px">
        <p>${courts.map(({ name }) => html`<span>${name}</span>`)}</p>
        ${group.map(renderRow)}
      </div>`,
  );
  return {
    rules: buildGridRules(computeMinColumnWidth(matchingCourts, format), courts.length),
    markup: html`<div class="filters captionStrong">${filters}</div>
      <div class="grid">
        <div class="times">${timeGroups}</div>
        <div class="viewport">
          <div class="courts captionStrong">
            <p class="roofs muted">${roofs}</p>
            ${cellGroups}
          </div>
        </div>
      </div>`,
  };
}
