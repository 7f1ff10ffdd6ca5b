// A bracket has ranks from 1. Rank 1 meets the last rank first, and the best ranks get the byes.
import { BRACKET_STAGES, createSource, type DrawnGame, parseSource } from './teamGames.ts';

function countStages(teamCount: number): number {
  return Math.ceil(Math.log2(teamCount));
}

export function countBracketByes(teamCount: number): number {
  return 2 ** countStages(teamCount) - teamCount;
}

/** Returns the ranks from the top of the bracket down: 1, 4, 2, 3 for two stages. */
function listBracketRanks(stageCount: number): number[] {
  if (stageCount === 0) return [1];
  return listBracketRanks(stageCount - 1).flatMap((rank) => [rank, 2 ** stageCount + 1 - rank]);
}

function isInTopHalf(rank: number): boolean {
  return rank % 4 < 2;
}

/**
 * Returns the qualifiers by their rank in the bracket, with the two teams of a group in opposite
 * halves. Both lists are best first. The list in which the byes end keeps its order, and each team
 * of the other takes the best rank that is left in its half.
 */
export function rankQualifiers<Team extends { groupIndex: number }>(
  winners: readonly Team[],
  runnersUp: readonly Team[],
): Team[] {
  if (runnersUp.length === 0) return [...winners];
  const groupCount = winners.length;

  function arrangeOpposite(
    teams: readonly Team[],
    firstRank: number,
    fixedTeams: readonly Team[],
    firstFixedRank: number,
  ): Team[] {
    const hasRivalOnTop = ({ groupIndex }: Team) =>
      isInTopHalf(firstFixedRank + fixedTeams.findIndex((team) => team.groupIndex === groupIndex));
    const topTeams = teams.filter((team) => !hasRivalOnTop(team));
    const bottomTeams = teams.filter(hasRivalOnTop);
    return teams.flatMap((_, index) =>
      (isInTopHalf(firstRank + index) ? topTeams : bottomTeams).splice(0, 1),
    );
  }
  return countBracketByes(2 * groupCount) > groupCount
    ? [...arrangeOpposite(winners, 1, runnersUp, groupCount + 1), ...runnersUp]
    : [...winners, ...arrangeOpposite(runnersUp, groupCount + 1, winners, 1)];
}

/** Returns the games for `sources`, which are in rank order. A bye has no game. */
export function createBracket(
  sources: readonly string[],
  { firstGameIndex, hasThirdPlaceGame }: { firstGameIndex: number; hasThirdPlaceGame: boolean },
): DrawnGame[] {
  if (sources.length === 0) return [];
  const stageCount = countStages(sources.length);
  const games: DrawnGame[] = [];
  const getLastIndex = () => firstGameIndex + games.length - 1;
  let slots = listBracketRanks(stageCount).map((rank) => sources[rank - 1]);
  for (const stage of BRACKET_STAGES.slice(0, stageCount).reverse()) {
    if (stage === 'final' && hasThirdPlaceGame) {
      games.push({
        stage: 'third_place',
        sourceA: createSource('loser', getLastIndex() - 1),
        sourceB: createSource('loser', getLastIndex()),
      });
    }
    slots = Array.from({ length: slots.length / 2 }, (_, index) => {
      const [sourceA, sourceB] = slots.slice(2 * index);
      if (!sourceA || !sourceB) return sourceA;
      games.push({ stage, sourceA, sourceB });
      return createSource('winner', getLastIndex());
    });
  }
  return games;
}

/** Returns the games whose winners meet in `game`. */
export function listPreviousGames<Game extends DrawnGame>(
  games: readonly Game[],
  { sourceA, sourceB }: DrawnGame,
): Game[] {
  return [sourceA, sourceB]
    .map(parseSource)
    .flatMap(({ kind, number }) => (kind === 'winner' ? games.slice(number, number + 1) : []));
}
