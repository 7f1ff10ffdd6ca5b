import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import { filterByRound } from '@padel/core/domain/tournaments/games.ts';
import { getByePoints } from '@padel/core/domain/tournaments/scoring.ts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/useFormat';

export function useEntryNames({ entries, substitutions, byes, pointsPerGame }: Scoreboard) {
  const { t } = useTranslation();
  const { formatName } = useFormat();

  /** Formats the player names of `entryIds` in `roundNumber`, or the current ones without it. */
  function formatEntries(
    entryIds: readonly string[],
    roundNumber = Infinity,
    separator = ', ',
  ): string {
    const findPlayer = (entryId: string) =>
      substitutions.find((row) => row.entryId === entryId && row.lastRoundNumber >= roundNumber) ??
      entries.find(({ id }) => id === entryId);
    return entryIds
      .flatMap((entryId) => findPlayer(entryId) ?? [])
      .map(formatName)
      .join(separator);
  }

  /** Returns `undefined` if the round has no byes. */
  function formatByes(roundNumber: number): string | undefined {
    const entryIds = filterByRound(byes, roundNumber).map(({ entryId }) => entryId);
    if (entryIds.length === 0) return undefined;
    const names = formatEntries(entryIds, roundNumber);
    return t('tournaments.live.byes', { points: getByePoints(pointsPerGame), names });
  }
  return { formatEntries, formatByes };
}
