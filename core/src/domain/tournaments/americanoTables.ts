// A starter is the lineup of round 1 as player indexes. Rotating it gives the other rounds.
import { listPlayers, PLAYERS_PER_GAME, type TournamentHistory } from './games.ts';

type Starters = Readonly<Record<number, readonly number[]>>;

/** Whist designs: in `playerCount - 1` rounds, each pair partners once and opposes twice. */
const WHIST_STARTERS: Starters = {
  8: [7, 1, 0, 3, 6, 5, 4, 2],
  12: [11, 10, 0, 6, 3, 5, 8, 7, 4, 1, 2, 9],
  16: [15, 10, 11, 6, 14, 13, 4, 2, 12, 1, 9, 3, 7, 0, 5, 8],
  20: [19, 10, 11, 17, 14, 13, 5, 9, 4, 6, 7, 0, 12, 3, 1, 15, 18, 2, 8, 16],
  24: [23, 21, 17, 0, 1, 16, 2, 4, 14, 15, 6, 20, 10, 13, 8, 3, 18, 11, 7, 19, 9, 5, 22, 12],
};

/** In `playerCount / 2 - 1` rounds, no partner and no opponent repeats. There is no table for 12. */
const HALF_LENGTH_STARTERS: Starters = {
  8: [4, 0, 1, 7, 6, 3, 2, 5],
  16: [8, 12, 1, 7, 15, 2, 4, 11, 10, 5, 13, 14, 9, 0, 6, 3],
  20: [4, 13, 10, 14, 9, 11, 0, 6, 2, 7, 3, 5, 15, 1, 19, 17, 16, 18, 12, 8],
  24: [5, 11, 4, 9, 14, 6, 17, 15, 21, 22, 19, 7, 23, 8, 2, 13, 1, 16, 10, 20, 12, 3, 18, 0],
};

/** Returns each round's lineup. Indexes rotate in cycles of `cycleLength`; the remainder is fixed. */
function expandTable(
  starters: Starters,
  cycleLength: number,
  entryIds: readonly string[],
): string[][] {
  const starter = starters[entryIds.length];
  if (!starter) return [];
  const firstFixedIndex = starter.length - (starter.length % cycleLength);
  return Array.from({ length: cycleLength }, (_, roundIndex) => {
    const lineup = starter.flatMap((index) => {
      const rotatedIndex = index - (index % cycleLength) + ((index + roundIndex) % cycleLength);
      return entryIds[index < firstFixedIndex ? rotatedIndex : index] ?? [];
    });
    // The games rotate too, or a fixed index would stay on one court.
    const offset = (roundIndex * PLAYERS_PER_GAME) % lineup.length;
    return [...lineup.slice(offset), ...lineup.slice(0, offset)];
  });
}

/**
 * Returns the lineup of `roundNumber` from the table that all earlier rounds followed, if there is
 * one. Round 1 takes the half-length table if that covers `roundCount`.
 */
export function findTableLineup(
  { entryIds, games }: TournamentHistory,
  roundNumber: number,
  roundCount: number,
): string[] | undefined {
  const whistTable = expandTable(WHIST_STARTERS, entryIds.length - 1, entryIds);
  const halfLengthTable = expandTable(HALF_LENGTH_STARTERS, entryIds.length / 2 - 1, entryIds);
  if (roundNumber === 1)
    return (roundCount <= halfLengthTable.length ? halfLengthTable : whistTable)[0];
  const playedIds = games.flatMap(listPlayers).join();
  const isFollowed = (table: string[][]) => table.slice(0, roundNumber - 1).join() === playedIds;
  return [whistTable, halfLengthTable].find(isFollowed)?.[roundNumber - 1];
}
