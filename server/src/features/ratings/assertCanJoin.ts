import { findIneligibilityReason, type LevelRequirement } from '@padel/core/domain/ratingScale.ts';
import type { Sport } from '@padel/core/enums.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';
import { hasUserBlock } from '../users/readUsers.ts';
import { findRating } from './ratingStore.ts';

/** Throws unless `userId` meets the level limits of a match or tournament and is not blocked by its organiser. */
export async function assertCanJoin(
  db: Database,
  userId: string,
  event: LevelRequirement & { sport: Sport; organiserId: string },
): Promise<void> {
  if (await hasUserBlock(db, { blockerId: event.organiserId, blockedId: userId }))
    throw new ApiError('blocked_by_organiser');
  const rating = await findRating(db, userId, event.sport);
  const reason = findIneligibilityReason(rating, event);
  const { sport, minRatingMilli, maxRatingMilli } = event;
  if (reason)
    throw new ApiError(reason, {
      sport,
      minRatingMilli,
      maxRatingMilli,
      ratingMilli: rating?.ratingMilli,
    });
}
