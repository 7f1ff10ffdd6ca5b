import type { TeamIndex } from '../../matches.ts';
import {
  canAddSet,
  findScoreProblem,
  formatSet,
  orientSet,
  SET_TARGET_GAMES,
  type SetScore,
  TIE_BREAK_TARGET_POINTS,
} from '../../matchScore.ts';
import type { Draw, GameResult } from './teamGames.ts';

type ResultRules = Pick<Draw, 'gameLength' | 'pointsPerGame'>;
type WrittenScore = Pick<GameResult, 'scoreA' | 'scoreB'> & Partial<GameResult>;

/** A game to points counts as one set. */
export function listSets({ scoreA, scoreB, sets }: WrittenScore): SetScore[] {
  return sets ?? (scoreA === null || scoreB === null ? [] : [[scoreA, scoreB]]);
}

export function formatResult(result: WrittenScore): string {
  return listSets(result).map(formatSet).join(' ');
}

/** The inverse of `listSets`. */
export function createResult(sets: SetScore[], { gameLength }: ResultRules): GameResult {
  if (gameLength === 'best_of_three' && sets.length > 0) {
    const scoreA = sets.filter(([gamesA, gamesB]) => gamesA > gamesB).length;
    return { scoreA, scoreB: sets.length - scoreA, sets, isWalkover: false };
  }
  const [scoreA, scoreB] = sets[0] ?? [null, null];
  return { scoreA, scoreB, sets: null, isWalkover: false };
}

/** A win to nil. */
export function createWalkover(winnerIndex: TeamIndex, rules: ResultRules): GameResult {
  const target = rules.gameLength === 'points' ? rules.pointsPerGame : SET_TARGET_GAMES;
  const set = orientSet([target, 0], winnerIndex);
  const sets = rules.gameLength === 'best_of_three' ? [set, set] : [set];
  return { ...createResult(sets, rules), isWalkover: true };
}

function isCompleteGame(sets: SetScore[], { gameLength, pointsPerGame }: ResultRules): boolean {
  if (gameLength === 'points')
    return sets.every((set) => Math.max(...set) === pointsPerGame && set[0] !== set[1]);
  const score = { sets, isLastSetUnfinished: false };
  return !findScoreProblem(score) && (gameLength === 'one_set' || !canAddSet(score));
}

/**
 * Returns the result to store, or `undefined` if `score` cannot end a game. Two null scores clear a
 * result, and the scores of a walkover only name its winner.
 */
export function parseResult(score: WrittenScore, rules: ResultRules): GameResult | undefined {
  const { scoreA, scoreB } = score;
  if (score.isWalkover) {
    const hasWinner = scoreA !== null && scoreB !== null && scoreA !== scoreB;
    return hasWinner ? createWalkover(scoreA > scoreB ? 0 : 1, rules) : undefined;
  }
  const sets = listSets(score);
  const result = createResult(sets, rules);
  const isConsistent =
    result.scoreA === scoreA && result.scoreB === scoreB && listSets(result).length === sets.length;
  return isConsistent && (sets.length === 0 || isCompleteGame(sets, rules)) ? result : undefined;
}

/** Returns team A's lead in sets, and in games or points. A tie-break to 10 counts as one game. */
export function computeMargins(result: GameResult) {
  let setDifference = 0;
  let scoreDifference = 0;
  for (const [scoreA, scoreB] of listSets(result)) {
    const isTieBreak = result.sets && Math.max(scoreA, scoreB) >= TIE_BREAK_TARGET_POINTS;
    setDifference += Math.sign(scoreA - scoreB);
    scoreDifference += isTieBreak ? Math.sign(scoreA - scoreB) : scoreA - scoreB;
  }
  return { setDifference, scoreDifference };
}
