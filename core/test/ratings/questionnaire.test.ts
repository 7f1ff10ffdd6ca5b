import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeInitialRating } from '../../src/domain/ratingQuestionnaire.ts';
import { findIneligibilityReason } from '../../src/domain/ratingScale.ts';

test('spans 1.0 to 5.0 and rises with every answer', async () => {
  expect([0, 3].map((answer) => computeInitialRating(Array(8).fill(answer)))).toEqual([1000, 5000]);
  await fc.assert(
    fc.property(
      fc.array(fc.nat(2), { minLength: 8, maxLength: 8 }),
      fc.nat(7),
      (answers, index) => {
        expect(computeInitialRating(answers.with(index, answers[index] + 1))).toBeGreaterThan(
          computeInitialRating(answers),
        );
      },
    ),
  );
});

test('compares level limits with the rating as shown', () => {
  const requirement = { minRatingMilli: 3000, maxRatingMilli: 4000, isVerifiedOnly: false };
  const reasons = [2994, 2995, 4004, 4005].map((ratingMilli) =>
    findIneligibilityReason({ ratingMilli, isVerified: false }, requirement),
  );
  expect(reasons).toEqual(['rating_out_of_range', undefined, undefined, 'rating_out_of_range']);
});
