import type {
  Scoreboard,
  TournamentGame,
  TournamentHeader,
} from '@padel/core/contract/tournamentViews.ts';
import { hasExpired } from '@padel/core/domain/tournaments/setup.ts';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../state/serverTime';
import { useFormat } from '../../ui/useFormat';

export function getCourtName({ courts }: Scoreboard, { courtId }: TournamentGame): string {
  return courts.find(({ id }) => id === courtId)?.name ?? '';
}

export function useTournamentText(tournament: TournamentHeader) {
  const { t } = useTranslation();
  const { formatDayAndTimeRange } = useFormat();
  const { title, format, status, currentRound, roundCount } = tournament;
  const formatLabel = t(`tournaments.formats.${format}`);
  const isExpired = hasExpired(tournament, new Date(useNow()));
  return {
    isExpired,
    title: title || formatLabel,
    formatLabel,
    statusLabel: t(`tournaments.statuses.${isExpired ? 'expired' : status}`, {
      currentRound,
      roundCount,
    }),
    timeLabel: formatDayAndTimeRange(tournament),
  };
}
