import type { MatchSeat, MatchSummary } from '@padel/core/contract/matches.ts';
import { findPlayerSeat, getTeamIndex, type TeamIndex } from '@padel/core/domain/matches.ts';
import type { Sport } from '@padel/core/enums.ts';
import { abbreviateName, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/useFormat';

export function useMatchFormat() {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatName } = useFormat();
  const formatSeatName = (seat: MatchSeat) =>
    seat.displayName ? abbreviateName(seat.displayName) : formatName(seat);
  return {
    formatSeatName,
    /** Omits the sport if it is `impliedSport`. */
    formatVenue: ({ club, sport, durationMinutes }: MatchSummary, impliedSport?: Sport) =>
      joinDetails(
        club.name,
        formatDistance(club),
        sport !== impliedSport && t(`sports.${sport}`),
        formatDuration(durationMinutes),
      ),
    formatTeam: (seats: readonly MatchSeat[], teamIndex: TeamIndex, separator = ', ') =>
      seats
        .filter(({ seatIndex }) => getTeamIndex(seatIndex) === teamIndex)
        .map(formatSeatName)
        .join(separator),
    formatPlayer: (seats: readonly MatchSeat[], userId: string | null) =>
      formatName(findPlayerSeat(seats, userId ?? undefined) ?? { displayName: null }),
  };
}
