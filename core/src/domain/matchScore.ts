import type { TeamIndex } from './matches.ts';

/** Games, or tie-break points, of team A and team B. */
export type SetScore = [number, number];

/** An unfinished last set is shown but not counted. */
export type MatchScore = Readonly<{ sets: SetScore[]; isLastSetUnfinished: boolean }>;

export const MAX_SET_COUNT = 3;
export const MAX_TIE_BREAK_POINTS = 99;
export const TIE_BREAK_TARGET_POINTS = 10;
export const SET_TARGET_GAMES = 6;
const SETS_TO_WIN = 2;

/** Every score that ends a regular set, the winner's games first. */
export const FINAL_SET_SCORES: readonly SetScore[] = [
  [6, 0],
  [6, 1],
  [6, 2],
  [6, 3],
  [6, 4],
  [7, 5],
  [7, 6],
];

export function allowsTieBreak(setIndex: number): boolean {
  return setIndex === MAX_SET_COUNT - 1;
}

function isFinalScore(set: SetScore, setIndex: number): boolean {
  const [higherScore, lowerScore] = [Math.max(...set), Math.min(...set)];
  return (
    FINAL_SET_SCORES.some(
      ([winnerGames, loserGames]) => winnerGames === higherScore && loserGames === lowerScore,
    ) ||
    (allowsTieBreak(setIndex) && higherScore === Math.max(TIE_BREAK_TARGET_POINTS, lowerScore + 2))
  );
}

function isIntermediateScore(set: SetScore, setIndex: number): boolean {
  const [higherScore, lowerScore] = [Math.max(...set), Math.min(...set)];
  if (higherScore === 0) return false;
  return allowsTieBreak(setIndex)
    ? higherScore < TIE_BREAK_TARGET_POINTS || higherScore - lowerScore < 2
    : higherScore <= SET_TARGET_GAMES && !isFinalScore(set, setIndex);
}

function listFinishedSets({ sets, isLastSetUnfinished }: MatchScore): SetScore[] {
  return isLastSetUnfinished ? sets.slice(0, -1) : sets;
}

/** Returns the sets that team A won minus those that team B won. 0 is a draw. */
export function computeSetDifference(score: MatchScore): number {
  return listFinishedSets(score).reduce(
    (difference, [gamesA, gamesB]) => difference + Math.sign(gamesA - gamesB),
    0,
  );
}

export function canAddSet(score: MatchScore): boolean {
  return (
    !score.isLastSetUnfinished &&
    score.sets.length < MAX_SET_COUNT &&
    Math.abs(computeSetDifference(score)) < SETS_TO_WIN
  );
}

type ScoreProblem = {
  code: 'finished_set_required' | 'set_after_match_won' | 'invalid_set' | 'invalid_unfinished_set';
  setNumber: number;
};

/** Returns the first rule that `score` breaks, or `undefined` if it is valid. */
export function findScoreProblem(score: MatchScore): ScoreProblem | undefined {
  const finishedSetCount = listFinishedSets(score).length;
  if (finishedSetCount === 0) return { code: 'finished_set_required', setNumber: 1 };
  for (const [setIndex, set] of score.sets.entries()) {
    const setNumber = setIndex + 1;
    if (!canAddSet({ sets: score.sets.slice(0, setIndex), isLastSetUnfinished: false }))
      return { code: 'set_after_match_won', setNumber };
    if (setIndex < finishedSetCount && !isFinalScore(set, setIndex))
      return { code: 'invalid_set', setNumber };
    if (setIndex === finishedSetCount && !isIntermediateScore(set, setIndex))
      return { code: 'invalid_unfinished_set', setNumber };
  }
  return undefined;
}

/** Returns `set` with the games of `teamIndex` first. Applying it twice restores `set`. */
export function orientSet([gamesA, gamesB]: SetScore, teamIndex: TeamIndex): SetScore {
  return teamIndex === 0 ? [gamesA, gamesB] : [gamesB, gamesA];
}

export function orientScore(
  { sets, isLastSetUnfinished }: MatchScore,
  teamIndex: TeamIndex,
): MatchScore {
  return { sets: sets.map((set) => orientSet(set, teamIndex)), isLastSetUnfinished };
}

export function formatSet(set: SetScore): string {
  return set.join('–');
}

/** Returns text such as `6–3 4–6 (2–1)`, with an unfinished set in parentheses. */
function formatSets({ sets, isLastSetUnfinished }: MatchScore): string {
  return sets
    .map(formatSet)
    .map((text, index) => (isLastSetUnfinished && index === sets.length - 1 ? `(${text})` : text))
    .join(' ');
}

export type MatchOutcome = 'win' | 'loss' | 'draw';

/**
 * The only way to put a score into words: from the side of `teamIndex`, with that team's outcome.
 * The catalog's `results.summary` joins the two.
 */
export function summarizeScore(
  score: MatchScore,
  teamIndex: TeamIndex,
): { outcome: MatchOutcome; score: string } {
  const ownScore = orientScore(score, teamIndex);
  const setDifference = computeSetDifference(ownScore);
  const decidedOutcome = setDifference > 0 ? 'win' : 'loss';
  return { outcome: setDifference === 0 ? 'draw' : decidedOutcome, score: formatSets(ownScore) };
}

export function areScoresEqual(first: MatchScore, second: MatchScore): boolean {
  return formatSets(first) === formatSets(second);
}
