import { listPlayers, PLAYERS_PER_GAME, type TournamentHistory } from './games.ts';

/** Exceeds the opponent cost of any lineup, so repeated partners are minimised first. */
const REPEATED_PARTNER_COST = 10_000;
const REPEATED_OPPONENT_COST = 1;
const RESTART_COUNT = 100;

/** Receives two positions of a lineup that are in one game. */
type PairVisitor = (first: number, second: number, arePartners: boolean) => void;

/** Calls `visitPair` for the six pairs of the game that includes `position`. */
function visitGamePairs(position: number, visitPair: PairVisitor): void {
  const start = position - (position % PLAYERS_PER_GAME);
  for (let first = start; first < start + PLAYERS_PER_GAME; first += 1) {
    for (let second = first + 1; second < start + PLAYERS_PER_GAME; second += 1)
      visitPair(first, second, first % 2 === 0 && second === first + 1);
  }
}

/** Returns a function for the cost of the game at `position` in a lineup of entry indexes. */
function createCostFunction({ entryIds, games }: TournamentHistory) {
  const costs = new Int32Array(2 * entryIds.length ** 2);
  const getCostIndex = (first = 0, second = 0, arePartners = false) =>
    2 * (Math.min(first, second) * entryIds.length + Math.max(first, second)) + Number(arePartners);

  for (const game of games) {
    const lineup = listPlayers(game).map((entryId) => entryIds.indexOf(entryId));
    visitGamePairs(0, (first, second, arePartners) => {
      const costIndex = getCostIndex(lineup[first], lineup[second], arePartners);
      const addedCost = arePartners ? REPEATED_PARTNER_COST : REPEATED_OPPONENT_COST;
      costs[costIndex] = (costs[costIndex] ?? 0) + addedCost;
    });
  }
  return (lineup: readonly number[], position: number): number => {
    let gameCost = 0;
    visitGamePairs(position, (first, second, arePartners) => {
      gameCost += costs[getCostIndex(lineup[first], lineup[second], arePartners)] ?? 0;
    });
    return gameCost;
  };
}

function swapPositions(lineup: number[], first: number, second: number): void {
  [lineup[first], lineup[second]] = [lineup[second] ?? 0, lineup[first] ?? 0];
}

/** Swaps players in `lineup` until no swap lowers its cost, and returns that cost. */
function improveLineup(
  lineup: number[],
  getGameCost: ReturnType<typeof createCostFunction>,
): number {
  for (let hasImproved = true; hasImproved;) {
    hasImproved = false;
    for (let first = 0; first < lineup.length; first += 1) {
      for (let second = first + 1; second < lineup.length; second += 1) {
        const previousCost = getGameCost(lineup, first) + getGameCost(lineup, second);
        swapPositions(lineup, first, second);
        if (getGameCost(lineup, first) + getGameCost(lineup, second) < previousCost)
          hasImproved = true;
        else swapPositions(lineup, first, second);
      }
    }
  }
  let totalCost = 0;
  for (let position = 0; position < lineup.length; position += PLAYERS_PER_GAME)
    totalCost += getGameCost(lineup, position);
  return totalCost;
}

/**
 * Minimises repeated partners, then repeated opponents, by hill climbing from each lineup that
 * `drawLineup` returns. The draws may differ in the entries that they omit, so the search also chooses the byes.
 */
export function searchLineup(history: TournamentHistory, drawLineup: () => string[]): string[] {
  const { entryIds } = history;
  const getGameCost = createCostFunction(history);
  let bestResult = { lineup: [] as number[], cost: Infinity };
  for (
    let restartIndex = 0;
    restartIndex < RESTART_COUNT && bestResult.cost > 0;
    restartIndex += 1
  ) {
    const lineup = drawLineup().map((entryId) => entryIds.indexOf(entryId));
    const lineupCost = improveLineup(lineup, getGameCost);
    if (lineupCost < bestResult.cost) bestResult = { lineup, cost: lineupCost };
  }
  return bestResult.lineup.flatMap((index) => entryIds[index] ?? []);
}
