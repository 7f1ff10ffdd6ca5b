import { findIneligibilityReason, type LevelRequirement } from '@padel/core/domain/ratingScale.ts';
import type { Sport } from '@padel/core/enums.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';
import { hasUserBlock } from '../users/readUsers.ts';
import { findRating } from './ratingStore.ts';

type JoinedEvent = LevelRequirement & { sport: Sport; organiserId: string };

/** Returns the error if `userId` misses the level limits of a match or tournament, or its organiser blocks them. */
export async function findJoinError(
  db: Database,
  userId: string,
  event: JoinedEvent,
): Promise<ApiError | undefined> {
  if (await hasUserBlock(db, { blockerId: event.organiserId, blockedId: userId }))
    return new ApiError('blocked_by_organiser');
  const rating = await findRating(db, userId, event.sport);
  const reason = findIneligibilityReason(rating, event);
  const { sport, minRatingMilli, maxRatingMilli } = event;
  const details = { sport, minRatingMilli, maxRatingMilli, ratingMilli: rating?.ratingMilli };
  return reason && new ApiError(reason, details);
}

export async function assertCanJoin(
  db: Database,
  userId: string,
  event: JoinedEvent,
): Promise<void> {
  const error = await findJoinError(db, userId, event);
  if (error) throw error;
}
