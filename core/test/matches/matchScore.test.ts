import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  computeSetDifference,
  findScoreProblem,
  summarizeScore,
  orientScore,
} from '../../src/domain/matchScore.ts';

function parseScore(text) {
  return {
    sets: text.split(' ').map((set) => set.match(/\d+/g).map(Number)),
    isLastSetUnfinished: text.endsWith(')'),
  };
}

test.for([
  ['6–0', 1],
  ['7–5 7–6', 2],
  ['6–4 4–6', 0],
  ['6–4 4–6 3–6', -1],
  ['6–4 4–6 10–0', 1],
  ['6–4 4–6 12–14', -1],
  ['6–4 (0–5)', 1],
  ['6–4 (6–6)', 1],
  ['6–4 4–6 (11–10)', 0],
])('accepts %s with a set difference of %i', ([text, setDifference]) => {
  const score = parseScore(text);
  expect(findScoreProblem(score)).toBeUndefined();
  expect([computeSetDifference(score), summarizeScore(score, 0).score]).toEqual([
    setDifference,
    text,
  ]);
});

test.for([
  ['6–5', 'invalid_set', 1],
  ['7–4', 'invalid_set', 1],
  ['6–4 8–6', 'invalid_set', 2],
  ['6–4 10–8', 'invalid_set', 2],
  ['6–4 4–6 10–9', 'invalid_set', 3],
  ['6–4 4–6 12–9', 'invalid_set', 3],
  ['6–4 6–4 6–4', 'set_after_match_won', 3],
  ['4–6 4–6 (1–0)', 'set_after_match_won', 3],
  ['(5–4)', 'finished_set_required', 1],
  ['6–4 (6–3)', 'invalid_unfinished_set', 2],
  ['6–4 (0–0)', 'invalid_unfinished_set', 2],
  ['6–4 4–6 (10–8)', 'invalid_unfinished_set', 3],
])('rejects %s as %s', ([text, code, setNumber]) => {
  expect(findScoreProblem(parseScore(text))).toEqual({ code, setNumber });
});

test('treats both teams alike', async () => {
  const arbitraryScore = fc.record({
    sets: fc.array(fc.tuple(fc.nat(7), fc.nat(12)), { minLength: 1, maxLength: 3 }),
    isLastSetUnfinished: fc.boolean(),
  });
  await fc.assert(
    fc.property(arbitraryScore, (score) => {
      const swappedScore = orientScore(score, 1);
      expect(findScoreProblem(swappedScore)).toEqual(findScoreProblem(score));
      expect(computeSetDifference(swappedScore) + computeSetDifference(score)).toBe(0);
    }),
  );
});

test("summarizes a score from each team's own side, without counting an unfinished set", () => {
  const score = {
    sets: [
      [4, 6],
      [5, 1],
    ],
    isLastSetUnfinished: true,
  };
  expect(summarizeScore(score, 0)).toEqual({ outcome: 'loss', score: '4–6 (5–1)' });
  expect(summarizeScore(score, 1)).toEqual({ outcome: 'win', score: '6–4 (1–5)' });
  expect(
    summarizeScore(
      {
        sets: [
          [4, 6],
          [6, 1],
        ],
      },
      1,
    ).outcome,
  ).toBe('draw');
});
