import { rankQualifiers } from './bracket.ts';
import { computeGroupTable, type TableRow } from './groupTable.ts';
import { createWalkover } from './results.ts';
import { dealGroups } from './seeding.ts';
import {
  createSource,
  type Draw,
  findWinnerSeed,
  type GameResult,
  hasEnteredResult,
  NO_RESULT,
  type StoredGame,
  type TeamGame,
} from './teamGames.ts';

export type GroupTable = Readonly<{ groupIndex: number; rows: TableRow[]; isComplete: boolean }>;

export type ResolvedDraw = Omit<Draw, 'teamGames'> &
  Readonly<{ teamGames: TeamGame[]; tables: GroupTable[] }>;

export function hasWithdrawn({ teams }: Pick<Draw, 'teams'>, seed: number): boolean {
  return Boolean(teams[seed - 1]?.withdrawal);
}

/** If both teams have withdrawn, team A goes on, so that the next game has a team to give a walkover. */
function findWalkover(draw: Draw, seedA: number | null, seedB: number | null): GameResult {
  if (seedA === null || seedB === null) return NO_RESULT;
  if (hasWithdrawn(draw, seedB)) return createWalkover(0, draw);
  return hasWithdrawn(draw, seedA) ? createWalkover(1, draw) : NO_RESULT;
}

function listGroupWithdrawals({ teams }: Draw): number[] {
  return teams.filter(({ withdrawal }) => withdrawal === 'group').map(({ seed }) => seed);
}

function computeTables(draw: Draw, groupGames: readonly TeamGame[]): GroupTable[] {
  const seeds = draw.teams.map(({ seed }) => seed);
  const withdrawnSeeds = listGroupWithdrawals(draw);
  return dealGroups(seeds, draw.groupCount).map((groupSeeds, groupIndex) => {
    const rows = computeGroupTable(groupSeeds, groupGames, withdrawnSeeds);
    const isComplete =
      rows.length > 1 && rows.every(({ playedCount }) => playedCount === rows.length - 1);
    return { groupIndex, rows, isComplete };
  });
}

/** Returns the sources that the complete groups decide, each with its seed. */
function listQualifiers(draw: Draw, tables: readonly GroupTable[]): [string, number][] {
  const withdrawnSeeds = listGroupWithdrawals(draw);
  const getWinShare = ({ seed, winCount, playedCount }: TableRow) =>
    withdrawnSeeds.includes(seed) ? -1 : winCount / playedCount;
  const completeTables = tables.filter(({ isComplete }) => isComplete);
  const [winners = [], runnersUp = []] = (['first', 'second'] as const)
    .slice(0, draw.qualifiersPerGroup)
    .map((kind, rowIndex) =>
      completeTables
        .flatMap(({ groupIndex, rows }) => {
          const row = rows[rowIndex];
          return row ? { kind, groupIndex, seed: row.seed, winShare: getWinShare(row) } : [];
        })
        .sort((first, second) => second.winShare - first.winShare || first.seed - second.seed),
    );
  const sources = [...winners, ...runnersUp].map(({ kind, groupIndex, seed }): [string, number] => [
    createSource(kind, groupIndex),
    seed,
  ]);
  if (completeTables.length < tables.length) return sources;
  for (const [index, { seed }] of rankQualifiers(winners, runnersUp).entries())
    sources.push([createSource('qualifier', index + 1), seed]);
  return sources;
}

/** Derives the tables, the teams of each game and the walkovers of withdrawn teams. `teams` is in seed order. */
export function resolveDraw(draw: Draw): ResolvedDraw {
  const seedBySource = new Map<string, number | null>(
    draw.teams.map(({ seed }) => [createSource('seed', seed), seed]),
  );
  function resolveGame(game: StoredGame): TeamGame {
    const seedA = seedBySource.get(game.sourceA) ?? null;
    const seedB = seedBySource.get(game.sourceB) ?? null;
    if (hasEnteredResult(game)) return { ...game, seedA, seedB };
    const courtId = draw.status === 'running' ? game.courtId : null;
    return { ...game, ...findWalkover(draw, seedA, seedB), seedA, seedB, courtId };
  }

  const teamGames = draw.teamGames.filter(({ stage }) => stage === 'group').map(resolveGame);
  const tables = computeTables(draw, teamGames);
  for (const [source, seed] of listQualifiers(draw, tables)) seedBySource.set(source, seed);
  for (const storedGame of draw.teamGames.slice(teamGames.length)) {
    const game = resolveGame(storedGame);
    const winnerSeed = findWinnerSeed(game);
    if (winnerSeed !== null) {
      const loserSeed = winnerSeed === game.seedA ? game.seedB : game.seedA;
      seedBySource.set(createSource('winner', teamGames.length), winnerSeed);
      seedBySource.set(createSource('loser', teamGames.length), loserSeed);
    }
    teamGames.push(game);
  }
  return { ...draw, teamGames, tables };
}
