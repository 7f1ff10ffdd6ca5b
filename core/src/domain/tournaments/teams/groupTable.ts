import { groupDescending } from '../groupDescending.ts';
import { computeMargins } from './results.ts';
import { isDecided, type TeamGame } from './teamGames.ts';

export type TableRow = {
  seed: number;
  playedCount: number;
  winCount: number;
  setDifference: number;
  /** In games, or in points. */
  scoreDifference: number;
};

/** Counts only the games among `seeds`. */
function tallyGames(seeds: readonly number[], games: readonly TeamGame[]): TableRow[] {
  const rows = seeds.map((seed) => ({
    seed,
    playedCount: 0,
    winCount: 0,
    setDifference: 0,
    scoreDifference: 0,
  }));
  function addGame(row: TableRow, setDifference: number, scoreDifference: number) {
    row.playedCount += 1;
    row.winCount += Number(setDifference > 0);
    row.setDifference += setDifference;
    row.scoreDifference += scoreDifference;
  }
  for (const game of games) {
    const rowA = rows.find(({ seed }) => seed === game.seedA);
    const rowB = rowA && rows.find(({ seed }) => seed === game.seedB);
    if (!rowA || !rowB || !isDecided(game)) continue;
    const { setDifference, scoreDifference } = computeMargins(game);
    addGame(rowA, setDifference, scoreDifference);
    addGame(rowB, -setDifference, -scoreDifference);
  }
  return rows;
}

/** Between two teams, the set difference is the result of their game. */
function breakTie(rows: TableRow[], games: readonly TeamGame[]): TableRow[] {
  if (rows.length === 1) return rows;
  const mutualRows = tallyGames(
    rows.map(({ seed }) => seed),
    games,
  );
  for (const criterion of ['setDifference', 'scoreDifference'] as const) {
    const ties = groupDescending(rows, (_, index) => mutualRows[index]?.[criterion] ?? 0);
    if (ties.length > 1) return ties.flatMap((tie) => breakTie(tie, games));
  }
  return [...rows].sort(
    (first, second) =>
      second.setDifference - first.setDifference ||
      second.scoreDifference - first.scoreDifference ||
      first.seed - second.seed,
  );
}

/**
 * Orders a group by wins. A tie goes by the set difference, then the game or point difference, among
 * the tied teams, starting again whenever it gets smaller; then by the overall differences, then by
 * seed. `withdrawnSeeds` are last.
 */
export function computeGroupTable(
  seeds: readonly number[],
  games: readonly TeamGame[],
  withdrawnSeeds: readonly number[],
): TableRow[] {
  return groupDescending(tallyGames(seeds, games), ({ seed, winCount }) =>
    withdrawnSeeds.includes(seed) ? -1 : winCount,
  ).flatMap((tie) => breakTie(tie, games));
}
