import type { TFunction } from 'i18next';
// The texts of a match or a tournament that both the app and the server's first view show.
import type { MatchPreview } from '../contract/matchViews.ts';
import type { TournamentHeader } from '../contract/tournamentViews.ts';
import { hasLevelRange } from '../domain/ratingScale.ts';
import { countSpots, getFormatKind, getTeamSize } from '../domain/tournaments/formats.ts';
import { hasExpired } from '../domain/tournaments/setup.ts';

export function formatLevelRange(
  t: TFunction,
  { minRatingMilli, maxRatingMilli }: { minRatingMilli: number; maxRatingMilli: number },
): string {
  const range = { minRatingMilli, maxRatingMilli };
  return hasLevelRange(range) ? t('level.range', range) : t('level.any');
}

export function formatMatchStatus(t: TFunction, { status, freeSeatIndexes }: MatchPreview): string {
  if (status === 'open') return t('matches.seatsLeft', { count: freeSeatIndexes.length });
  return t(status === 'scored' ? 'results.confirmed' : `matches.statuses.${status}`);
}

/** At an external club the app cannot know whether a court is booked. */
export function formatMissingCourt(t: TFunction, { kind }: MatchPreview['club']): string {
  return t(kind === 'external' ? 'matches.courtByOrganiser' : 'matches.courtNotBooked');
}

export function formatTournamentStatus(
  t: TFunction,
  tournament: TournamentHeader,
  now: Date,
): string {
  const { currentRound, roundCount } = tournament;
  const status = hasExpired(tournament, now) ? 'expired' : tournament.status;
  return status === 'running' && getFormatKind(tournament) === 'teams'
    ? t('teams.running')
    : t(`tournaments.statuses.${status}`, { currentRound, roundCount });
}

export function formatFreeSpots(
  t: TFunction,
  tournament: TournamentHeader & Record<'maxPlayers' | 'entryCount' | 'teamCount', number>,
): string {
  const count = countSpots(tournament) - tournament.teamCount;
  const seatCount = tournament.maxPlayers - tournament.entryCount;
  if (count > 0)
    return t(getTeamSize(tournament) > 1 ? 'teams.spotsLeft' : 'tournaments.spotsLeft', { count });
  return seatCount > 0 ? t('teams.openSeats', { seatCount }) : t('tournaments.full');
}
