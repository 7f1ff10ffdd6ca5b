export const PLAYERS_PER_GAME = 4;

/** Each team is two entry ids. */
export type Pairing = Readonly<{ teamA: string[]; teamB: string[] }>;
export type Score = Readonly<{ scoreA: number; scoreB: number }>;
export type Game = Pairing &
  Readonly<{ roundNumber: number; scoreA: number | null; scoreB: number | null }>;
type Bye = Readonly<{ roundNumber: number; entryId: string }>;

/** The rounds published so far. `games` is ordered by round, then from the top court down. */
export type TournamentHistory = Readonly<{
  entryIds: readonly string[];
  games: readonly Game[];
  byes: readonly Bye[];
}>;

export function hasScore<Item extends Game>(game: Item): game is Item & Score {
  return game.scoreA !== null && game.scoreB !== null;
}

export function listPlayers({ teamA, teamB }: Pairing): string[] {
  return [...teamA, ...teamB];
}

export function filterByRound<Item extends { roundNumber: number }>(
  items: readonly Item[],
  roundNumber: number,
): Item[] {
  return items.filter((item) => item.roundNumber === roundNumber);
}

/** `game` must not be drawn. */
export function getOutcome({ teamA, teamB, scoreA, scoreB }: Pairing & Score) {
  return scoreA > scoreB ? { winners: teamA, losers: teamB } : { winners: teamB, losers: teamA };
}

/** In a lineup, each group of four [a, b, c, d] is one game: a and b against c and d. */
export function splitLineup(lineup: readonly string[]): Pairing[] {
  return Array.from({ length: lineup.length / PLAYERS_PER_GAME }, (_, gameIndex) => {
    const start = gameIndex * PLAYERS_PER_GAME;
    return { teamA: lineup.slice(start, start + 2), teamB: lineup.slice(start + 2, start + 4) };
  });
}
