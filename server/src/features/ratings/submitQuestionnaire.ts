import { computeInitialRating } from '@padel/core/domain/questionnaire.ts';
import type { Sport } from '@padel/core/enums.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { lockActingUser } from '../users/locks.ts';
import { lockRatings, writeRating } from './ratingStore.ts';

export function submitQuestionnaire(
  context: Context,
  userId: string,
  sport: Sport,
  answers: readonly number[],
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockActingUser(transaction, userId);
    const [current] = await lockRatings(transaction, [userId], sport);
    if (current && (current.isVerified || current.ratedMatchCount > 0))
      throw new ApiError('questionnaire_locked');
    const ratingMilli = computeInitialRating(answers);
    if (ratingMilli !== current?.ratingMilli)
      await writeRating(transaction, { userId, sport, ratingMilli }, { reason: 'questionnaire' });
  });
}
