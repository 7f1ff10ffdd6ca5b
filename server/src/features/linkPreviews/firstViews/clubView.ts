import type { ClubDetails } from '@padel/core/contract/clubs.ts';
import { LocalDate } from '@padel/core/contract/primitives.ts';
import {
  COMPACT_MAX_WIDTH,
  GALLERY_SIZE,
  HEADER_HEIGHT,
  MIN_TOUCH_SIZE,
  RADIUS,
} from '@padel/core/design/tokens.ts';
import { type ClubTab, filterGridByTab, resolveClubTab } from '@padel/core/domain/clubTabs.ts';
import { parseCourtSearch } from '@padel/core/domain/courtSearch.ts';
import { buildDirectionsUrl } from '@padel/core/domain/directions.ts';
import { getOpeningIntervals } from '@padel/core/domain/openingHours.ts';
import { SPORTS } from '@padel/core/enums.ts';
import { formatIntervals, formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import { html } from '../../../http/webApp/html.ts';
import { getBookableDates } from '../../availability/clubDays.ts';
import { getActiveClub } from '../../clubs/clubSnapshots.ts';
import type { FirstViewReader, OpenedLink } from '../previewReader.ts';
import { CONTROL_RULES, renderChoice, renderSearchControls } from './clubControls.ts';
import { createFormat, type Format, renderFrame } from './frame.ts';
import { renderSlotGrid } from './slotGrid.ts';

// The gallery has no photo, whose download would delay the app's.
const CLUB_RULES = `
  .gallery { display: flex; align-items: end; width: 100%; aspect-ratio: ${GALLERY_SIZE.aspectRatio};
    max-height: ${GALLERY_SIZE.maxHeight}px; background: var(--primarySubtle) }
  .gallery.empty { height: ${HEADER_HEIGHT + 16}px; background: var(--court) }
  .gallery::after { content: ""; flex: 1; height: 16px; margin-bottom: -4px;
    border-radius: ${RADIUS.card}px ${RADIUS.card}px 0 0; background: var(--background) }
  .directions { height: ${MIN_TOUCH_SIZE}px; padding: 0 17px; border-radius: ${RADIUS.control}px;
    background: var(--primarySubtle); color: var(--primary); fill: none; stroke: var(--primary); stroke-width: 2 }
  @media (max-width: ${COMPACT_MAX_WIDTH}px) { .directions { gap: 0; padding: 0 13px; font-size: 0 } }
  .tabs { display: flex; margin: 4px -16px 16px; padding: 0 6px; border-bottom: 1px solid var(--border) }
  .tabs a { flex: none; margin: 0 10px; line-height: ${MIN_TOUCH_SIZE}px; color: var(--textMuted) }
  .tabs [aria-current] { color: var(--text); box-shadow: inset 0 -3px var(--primary) }
  .description { white-space: pre-line }
  .phone { line-height: ${MIN_TOUCH_SIZE}px; color: var(--primary) }
  ${CONTROL_RULES}`;

function renderHeader({ t }: Format, club: ClubDetails, date: string) {
  const summary = joinDetails(
    t('courts.courtCount', { count: club.courts.length }),
    formatIntervals(getOpeningIntervals(club, date)) || t('courts.closed'),
  );
  return html`<div class="row">
    <div class="flexible">
      <h1 class="title">${club.name}</h1>
      <p class="caption muted">${summary}</p>
    </div>
    <a class="row directions bodyStrong" target="_blank" href="${buildDirectionsUrl(club)}">
      <svg width="18" viewBox="0 0 24 24"><path d="M3 11 22 2 13 21 11 13Z" /></svg>
      ${t('courts.directions')}
    </a>
  </div>`;
}

function renderTabs({ t }: Format, link: OpenedLink, club: ClubDetails, tab: ClubTab) {
  const bookingTabs = tab.hasBothSports
    ? SPORTS.map((section) => ({ section, label: t(`sports.${section}`) }))
    : [{ section: 'book', label: t('courts.sections.book') }];
  const selectedSection = tab.section === 'book' && tab.hasBothSports ? tab.sport : tab.section;
  const tabs = [
    ...(club.kind === 'managed' ? bookingTabs : []),
    { section: 'events', label: t('clubPage.events') },
    { section: 'info', label: t('courts.sections.info') },
  ].map(({ section, label }) =>
    renderChoice(link, { section }, section === selectedSection, label),
  );
  return html`<div class="tabs scrollRow bodyStrong">${tabs}</div>`;
}

function renderInfo({ t }: Format, { kind, description, address, phone }: ClubDetails) {
  return html`<div class="card body">
    ${kind === 'external' && html`<h2 class="heading">${t('courts.bookDirectly')}</h2>`}
    ${description && html`<p class="description">${description}</p>`}
    <p>${address}</p>
    ${phone && html`<a class="phone bodyStrong" href="tel:${phone}">${formatPhone(phone)}</a>`}
  </div>`;
}

/** Mirrors the app's `ClubScreen`. A date that is malformed or no longer offered means today. */
export const readClubView: FirstViewReader = async (context, clubId, link) => {
  const now = context.clock.getTime();
  const snapshot = await getActiveClub(context.db, clubId);
  const params = { clubId };
  const club = await link.readApi('GET /clubs/:clubId', { params });
  const tab = resolveClubTab(club, link.query.section, 'padel');
  if (tab.section === 'events') return undefined;

  const format = createFormat(context, link.language, snapshot);
  const search = parseCourtSearch(link.query);
  const { today, firstDate } = getBookableDates(snapshot, now);
  const date = LocalDate.allows(search.date) && search.date >= firstDate ? search.date : undefined;

  async function renderBookingSection() {
    const query = { date, durationMinutes: search.durationMinutes };
    const grid = filterGridByTab(
      await link.readApi('GET /clubs/:clubId/availability', { params, query }),
      tab,
    );
    const { rules, markup } = renderSlotGrid(format, { clubId, link, grid, search });
    return { rules, markup: html`${renderSearchControls(format, link, grid, search)}${markup}` };
  }
  const section =
    tab.section === 'book'
      ? await renderBookingSection()
      : { rules: '', markup: renderInfo(format, club) };
  const content = html`<div class="gallery ${club.photoIds.length === 0 && 'empty'}"></div>
    <div class="content">
      ${renderHeader(format, club, date ?? today)} ${renderTabs(format, link, club, tab)}
      ${section.markup}
    </div>`;
  return renderFrame(format, CLUB_RULES + section.rules, content);
};
