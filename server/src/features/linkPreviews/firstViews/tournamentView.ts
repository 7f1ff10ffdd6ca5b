import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { HEADER_HEIGHT } from '@padel/core/design/tokens.ts';
import { countTeams } from '@padel/core/domain/tournaments/teams/seeding.ts';
import { formatFreeSpots, formatTournamentStatus } from '@padel/core/i18n/eventTexts.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { html } from '../../../http/webApp/html.ts';
import { getActiveClub } from '../../clubs/clubSnapshots.ts';
import { getTournament } from '../../tournaments/getTournament.ts';
import type { FirstViewReader } from '../previewReader.ts';
import { renderLevelTerms, renderPriceRow } from './eventParts.ts';
import { createFormat, type Format, renderFrame } from './frame.ts';

const TOURNAMENT_RULES = `
  .header { height: ${HEADER_HEIGHT}px; padding-left: 56px }
  .telegram .header { padding-left: 16px }`;

function renderEntryTerms(format: Format, tournament: Tournament) {
  const { t } = format;
  const { entries, entryFeeTetri } = tournament;
  const counts = { entryCount: entries.length, teamCount: countTeams(entries) };
  return html`<h2 class="heading">${formatFreeSpots(t, { ...tournament, ...counts })}</h2>
    ${entryFeeTetri > 0 && renderPriceRow(format, t('tournaments.feeToOrganiser'), entryFeeTetri)}`;
}

/** Mirrors the top of the app's `DetailsView`. The entry terms are public while the club's page lists them. */
export const readTournamentView: FirstViewReader = async (context, tournamentId, { language }) => {
  const now = context.clock.getTime();
  const tournament = await getTournament(context.db, tournamentId);
  const { club, title, sport, status, startsAt } = tournament;
  const format = createFormat(context, language, await getActiveClub(context.db, club.id));
  const { t } = format;
  const formatLabel = t(`tournaments.formats.${tournament.format}`);
  const summary =
    status === 'open' && new Date(startsAt) > now
      ? renderEntryTerms(format, tournament)
      : html`<h2 class="heading">${formatTournamentStatus(t, tournament, now)}</h2>`;
  const content = html`<p class="header row heading">${t('tournaments.tournament')}</p>
    <div class="content stack">
      <h1 class="largeTitle">${title || formatLabel}</h1>
      <p class="heading">${format.formatDayAndTimeRange(tournament)}</p>
      <p class="caption muted">${joinDetails(club.name, t(`sports.${sport}`))}</p>
      ${renderLevelTerms(format, title && formatLabel, tournament)}
      <div class="card">
        ${summary}
        <p class="caption muted">${t(`tournaments.formatHints.${tournament.format}`)}</p>
      </div>
    </div>`;
  return renderFrame(format, TOURNAMENT_RULES, content);
};
