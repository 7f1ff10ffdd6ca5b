import { filterByRound, type Game, getOutcome, hasScore, splitLineup } from './games.ts';

function countPartnerships(lineup: readonly string[], games: readonly Game[]): number {
  const teams = splitLineup(lineup).flatMap(({ teamA, teamB }) => [teamA, teamB]);
  return games
    .flatMap(({ teamA, teamB }) => [teamA, teamB])
    .filter((previousTeam) =>
      teams.some((team) => team.every((entryId) => previousTeam.includes(entryId))),
    ).length;
}

/** Of the two ways to split both pairs, returns the one with fewer repeated partners. */
function splitPairs(firstPair: string[], secondPair: string[], games: readonly Game[]): string[] {
  const interleavePairs = (partners: string[]) =>
    firstPair.flatMap((entryId, index) => [entryId, ...partners.slice(index, index + 1)]);
  const straightLineup = interleavePairs(secondPair);
  const crossedLineup = interleavePairs([...secondPair].reverse());
  return countPartnerships(crossedLineup, games) < countPartnerships(straightLineup, games)
    ? crossedLineup
    : straightLineup;
}

/** Winners move up a court and losers down. The top court's winners and the last court's losers stay. */
export function buildKingOfTheHillLineup(games: readonly Game[], roundNumber: number): string[] {
  const outcomes = filterByRound(games, roundNumber - 1)
    .filter(hasScore)
    .map(getOutcome);
  return outcomes.flatMap(({ winners, losers }, courtIndex) =>
    splitPairs(
      outcomes[courtIndex - 1]?.losers ?? winners,
      outcomes[courtIndex + 1]?.winners ?? losers,
      games,
    ),
  );
}
