import { filterByRound, type Game, getOutcome, hasScore, type TournamentHistory } from './games.ts';
import { groupDescending } from './groupDescending.ts';
import { getByePoints } from './scoring.ts';

export type Standing = { entryId: string; rank: number; points: number; gamesWon: number };

type Tally = Omit<Standing, 'rank'> & { results: { opponents: string[]; margin: number }[] };

function tallyEntries(
  { entryIds, games, byes }: TournamentHistory,
  pointsPerGame: number,
): Tally[] {
  const tallyById = new Map<string, Tally>(
    entryIds.map((entryId) => [entryId, { entryId, points: 0, gamesWon: 0, results: [] }]),
  );
  function addResult(team: string[], opponents: string[], points: number, margin: number) {
    for (const entryId of team) {
      const tally = tallyById.get(entryId);
      if (!tally) throw new Error(`entryIds must include ${entryId}`);
      tally.points += points;
      tally.gamesWon += Number(margin > 0);
      tally.results.push({ opponents, margin });
    }
  }
  for (const { teamA, teamB, scoreA, scoreB } of games.filter(hasScore)) {
    addResult(teamA, teamB, scoreA, scoreA - scoreB);
    addResult(teamB, teamA, scoreB, scoreB - scoreA);
  }
  // A bye counts once its round is complete, so that it never leads those who are still playing.
  for (const { entryId, roundNumber } of byes) {
    if (filterByRound(games, roundNumber).every(hasScore))
      addResult([entryId], [], getByePoints(pointsPerGame), 0);
  }
  return [...tallyById.values()];
}

function groupByHeadToHead(tiedTallies: Tally[]): Tally[][] {
  if (tiedTallies.length === 1) return [tiedTallies];
  const groups = groupDescending(tiedTallies, ({ results }) =>
    results
      .filter(({ opponents }) => tiedTallies.some(({ entryId }) => opponents.includes(entryId)))
      .reduce((sum, { margin }) => sum + margin, 0),
  );
  return groups.length === 1 ? groups : groups.flatMap(groupByHeadToHead);
}

/**
 * Ranks by points, then games won, then the point difference in games against the other tied
 * entries, repeated on each smaller tied group. A shared rank keeps the order of `entryIds`.
 */
export function computeStandings(history: TournamentHistory, pointsPerGame: number): Standing[] {
  const groups = groupDescending(tallyEntries(history, pointsPerGame), ({ points }) => points)
    .flatMap((group) => groupDescending(group, ({ gamesWon }) => gamesWon))
    .flatMap(groupByHeadToHead);
  const standings: Standing[] = [];
  for (const group of groups) {
    const rank = standings.length + 1;
    for (const { entryId, points, gamesWon } of group)
      standings.push({ entryId, rank, points, gamesWon });
  }
  return standings;
}

/** Returns the winners of the last scored game on the top court of a King of the Hill. */
export function findTopCourtWinners(games: readonly Game[]): string[] | undefined {
  const lastGame = games
    .filter(({ roundNumber }, index) => roundNumber !== games[index - 1]?.roundNumber)
    .findLast(hasScore);
  return lastGame && getOutcome(lastGame).winners;
}
