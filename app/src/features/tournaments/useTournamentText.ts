import type { Scoreboard, TournamentHeader } from '@padel/core/contract/tournamentViews.ts';
import { getFormatKind } from '@padel/core/domain/tournaments/formats.ts';
import { hasExpired } from '@padel/core/domain/tournaments/setup.ts';
import type { Stage } from '@padel/core/domain/tournaments/teams/teamGames.ts';
import { formatTournamentStatus } from '@padel/core/i18n/eventTexts.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../state/serverTime';
import { useFormat } from '../../ui/useFormat';

export function getCourtName(
  { courts }: Scoreboard,
  { courtId }: { courtId: string | null },
): string {
  return courts.find(({ id }) => id === courtId)?.name ?? '';
}

/** Names the game of a queued or logged score. */
export function formatScoredGame(
  t: TFunction,
  {
    roundNumber,
    stage,
    courtName,
  }: { roundNumber: number; stage?: Stage | null; courtName: string },
): string {
  return joinDetails(
    stage ? t(`teams.stages.${stage}`) : t('tournaments.round', { roundNumber }),
    courtName,
  );
}

export function useTournamentText(tournament: TournamentHeader) {
  const { t } = useTranslation();
  const { formatDayAndTimeRange } = useFormat();
  const { id, club, startsAt, format } = tournament;
  const formatLabel = t(`tournaments.formats.${format}`);
  const now = new Date(useNow());
  const isExpired = hasExpired(tournament, now);
  const title = tournament.title || formatLabel;
  const hasRounds = getFormatKind(tournament) === 'rounds';
  return {
    isExpired,
    title,
    formatLabel,
    statusLabel: formatTournamentStatus(t, tournament, now),
    /** What a rank rests on. */
    formatTotal: ({ points, gamesWon }: { points: number; gamesWon: number }) =>
      hasRounds
        ? t('tournaments.pointCount', { count: points })
        : t('teams.winCount', { count: gamesWon }),
    link: {
      text: joinDetails(title, club.name, t('common.dateAndTime', { timestamp: startsAt })),
      path: `/tournaments/${id}`,
    },
    timeLabel: formatDayAndTimeRange(tournament),
  };
}
