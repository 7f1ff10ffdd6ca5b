import {
  canRetakeQuestionnaire,
  computeInitialRating,
} from '@padel/core/domain/ratingQuestionnaire.ts';
import type { Sport } from '@padel/core/enums.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { assertWithinDailyLimit } from '../users/dailyLimits.ts';
import { lockActingUser } from '../users/locks.ts';
import { listCompetitiveSports } from './listCompetitiveSports.ts';
import { lockRatings, writeRating } from './ratingStore.ts';

export function submitQuestionnaire(
  context: Context,
  userId: string,
  sport: Sport,
  answers: readonly number[],
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await lockActingUser(transaction, userId);
    const [currentRating] = await lockRatings(transaction, [userId], sport);
    if (
      currentRating &&
      !canRetakeQuestionnaire(currentRating, await listCompetitiveSports(db, userId, now))
    )
      throw new ApiError('questionnaire_locked');
    const ratingMilli = computeInitialRating(answers);
    if (ratingMilli === currentRating?.ratingMilli) return;
    const isOwnAnswer = sql<boolean>`user_id = ${userId} and sport = ${sport} and reason = 'questionnaire'`;
    await assertWithinDailyLimit(transaction, 'questionnairesPerDay', 'ratingHistory', isOwnAnswer);
    await writeRating(transaction, { userId, sport, ratingMilli }, { reason: 'questionnaire' });
  });
}
