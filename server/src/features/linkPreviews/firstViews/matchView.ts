import type { MatchPreview } from '@padel/core/contract/matchViews.ts';
import { HEADER_HEIGHT, PALETTES, RADIUS } from '@padel/core/design/tokens.ts';
import { getTeamIndex, listSeatIndexes } from '@padel/core/domain/matches.ts';
import { formatMatchStatus, formatMissingCourt } from '@padel/core/i18n/eventTexts.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { html } from '../../../http/webApp/html.ts';
import { getActiveClub } from '../../clubs/clubSnapshots.ts';
import type { FirstViewReader } from '../previewReader.ts';
import { renderLevelTerms, renderPriceRow } from './eventParts.ts';
import { createFormat, type Format, renderFrame } from './frame.ts';

const MATCH_RULES = `
  .cover { padding: 0 16px 16px; background: var(--courtDark); color: var(--onCourt) }
  .cover .muted { color: ${PALETTES.court.light.textMuted} }
  .visibility { height: ${HEADER_HEIGHT}px; padding: 0 88px 0 74px }
  .telegram .visibility { padding-left: 26px }
  .court { display: grid; grid: auto-flow dense / 1fr 1fr; margin-top: 10px; padding: 6px; border-radius: ${RADIUS.control}px;
    outline: 1px solid var(--courtLine); outline-offset: -7px; color: var(--text); text-align: center;
    background: linear-gradient(var(--courtLine) 0 0) center / 2px 96% no-repeat var(--primarySubtle) }
  .court.booked { background-color: var(--court); color: var(--onCourt) }
  .seat { padding: 12px }
  .seat::before { content: ""; display: block; width: 50px; height: 50px; margin: 5px auto 9px; border: 1px dashed;
    border-radius: 50% }
  .seat.taken::before { border-color: transparent; background: var(--courtDark) }`;

function renderCourt({ t }: Format, { seatCount, freeSeatIndexes, shareTetri }: MatchPreview) {
  const seats = listSeatIndexes(seatCount).map((seatIndex) => {
    const state = freeSeatIndexes.includes(seatIndex) ? 'free' : 'taken';
    return html`<p class="seat ${state}" style="grid-column: ${getTeamIndex(seatIndex) + 1}">
      ${t(`matches.${state}Seat`)}
    </p>`;
  });
  return html`<div class="court captionStrong ${shareTetri !== null && 'booked'}">${seats}</div>`;
}

/** Mirrors the app's `MatchLinkScreen`. */
export const readMatchView: FirstViewReader = async (context, matchId, { language, readApi }) => {
  const match = await readApi('GET /matches/:matchId/preview', { params: { matchId } });
  const { club, status, shareTetri } = match;
  const format = createFormat(context, language, await getActiveClub(context.db, club.id));
  const { t } = format;
  const venue = joinDetails(
    club.name,
    t(`sports.${match.sport}`),
    format.formatDuration(match.durationMinutes),
  );
  const needsCourt = (status === 'open' || status === 'full') && shareTetri === null;
  const hasShare = shareTetri !== null && status !== 'cancelled';
  const content = html`<div class="cover stack">
      <p class="visibility row bodyStrong">${t(`matches.visibilities.${match.visibility}`)}</p>
      <h1 class="largeTitle">${format.formatDayAndTime(match.startsAt)}</h1>
      <p class="caption muted">${venue}</p>
      ${renderLevelTerms(format, t(`matches.types.${match.matchType}`), match)}
      ${needsCourt && html`<p class="caption muted">${formatMissingCourt(t, club)}</p>`}
      ${renderCourt(format, match)}
    </div>
    <div class="content">
      <div class="card">
        <h2 class="heading">${formatMatchStatus(t, match)}</h2>
        ${hasShare && renderPriceRow(format, t('matches.courtShare'), shareTetri)}
      </div>
    </div>`;
  return renderFrame(format, MATCH_RULES, content);
};
