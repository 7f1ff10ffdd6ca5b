import type { MatchSeat } from '@padel/core/contract/matchViews.ts';
import { findTeamIndex, type TeamIndex } from '@padel/core/domain/matches.ts';
import {
  computeSetDifference,
  type MatchScore,
  summarizeScore,
} from '@padel/core/domain/matchScore.ts';
import { listTeamSeats } from '@padel/core/domain/matchTeams.ts';
import { formatDistinctNames } from '@padel/core/domain/names.ts';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../state/session';
import { useFormat } from '../../ui/useFormat';

/** Fits a quarter of the large court. */
export const SHORT_NAME_LENGTH = 14;

/** A line breaks between two names, and never inside one. */
export function joinNames(names: readonly string[]): string {
  return names.map((name) => name.replaceAll(' ', '\u00A0')).join(', ');
}

/** Names the occupants of `seats`, so that no two read the same. */
export function useSeatNames(seats: readonly MatchSeat[]) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const ownTeamIndex = findTeamIndex(seats, useUserId());
  // This order keeps the numbers of namesakes when they change seats.
  const occupants = [...seats].sort((a, b) => a.occupantId.localeCompare(b.occupantId));

  function getName(occupantId: string | null, maxLength?: number): string {
    const index = occupants.findIndex((seat) => seat.occupantId === occupantId);
    return (
      formatDistinctNames(occupants.map(formatName), maxLength)[index] ?? t('common.unnamedPlayer')
    );
  }
  const getShortName = ({ occupantId }: MatchSeat) => getName(occupantId, SHORT_NAME_LENGTH);
  const formatTeam = (teamIndex: TeamIndex, separator = ', ') =>
    listTeamSeats(seats, teamIndex).map(getShortName).join(separator);

  /** Reads from the viewer's side, or from that of the winners, whom it then names. */
  function formatResult(score: MatchScore): string {
    const teamIndex = ownTeamIndex ?? (computeSetDifference(score) < 0 ? 1 : 0);
    const summary = t('results.summary', summarizeScore(score, teamIndex));
    return ownTeamIndex === undefined ? `${summary} (${formatTeam(teamIndex)})` : summary;
  }
  return { getName, getShortName, formatTeam, formatResult };
}
