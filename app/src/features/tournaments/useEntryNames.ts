import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import { formatDistinctNames } from '@padel/core/domain/names.ts';
import { filterByRound } from '@padel/core/domain/tournaments/games.ts';
import { getByePoints } from '@padel/core/domain/tournaments/scoring.ts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/useFormat';

/** An entry or a substitution. */
type Player = { id: string | number; displayName: string | null };

type TeamNameOptions = { gameId?: string; separator?: string };

/** Names a tournament's players so that no two read the same, within `maxLength` characters. */
export function useEntryNames(
  scoreboard: Scoreboard & { waitlist?: Scoreboard['entries'] },
  maxLength?: number,
) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { entries, waitlist = [], substitutions, byes, pointsPerGame } = scoreboard;
  // A replaced player stays at their entry's position, so that a substitution renumbers nobody.
  const players: Player[] = [
    ...entries.flatMap((entry) => [
      ...substitutions.filter(({ entryId, hasReturned }) => entryId === entry.id && !hasReturned),
      entry,
    ]),
    ...waitlist,
  ];
  const labels = formatDistinctNames(players.map(formatName), maxLength);

  function formatPlayer(player: Player): string {
    const label = labels[players.findIndex(({ id }) => id === player.id)];
    return label ?? formatDistinctNames([formatName(player)], maxLength).join();
  }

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
      .map(formatPlayer)
      .join(separator);
  }

  /** Returns those who played `gameId` for the team, or its current players without it. */
  function listTeamPlayers(teamId: string | undefined, gameId?: string) {
    const laterSubstitutions = substitutions.filter(({ teamGameIds }) =>
      teamGameIds.some((id) => id === gameId),
    );
    return [...entries, ...waitlist]
      .filter((entry) => entry.teamId === teamId)
      .map((entry) => laterSubstitutions.find(({ entryId }) => entryId === entry.id) ?? entry);
  }

  function formatTeam(
    teamId: string | undefined,
    { gameId, separator = ', ' }: TeamNameOptions = {},
  ): string {
    return listTeamPlayers(teamId, gameId).map(formatPlayer).join(separator);
  }

  /** Names the teams of a game. */
  function formatPairing(gameId: string, seeds: readonly number[]): string {
    return seeds.map((seed) => formatTeam(scoreboard.teams[seed - 1]?.id, { gameId })).join(' – ');
  }

  /** Returns `undefined` if the round has no byes. */
  function formatByes(roundNumber: number): string | undefined {
    const entryIds = filterByRound(byes, roundNumber).map(({ entryId }) => entryId);
    if (entryIds.length === 0) return undefined;
    const names = formatEntries(entryIds, roundNumber);
    return t('tournaments.live.byes', { points: getByePoints(pointsPerGame), names });
  }
  return { listTeamPlayers, formatPlayer, formatEntries, formatTeam, formatPairing, formatByes };
}
