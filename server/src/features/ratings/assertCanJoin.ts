import { findIneligibilityReason, type LevelRequirement } from '@padel/core/domain/ratingScale.ts';
import type { Sport } from '@padel/core/enums.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';
import { isBannedFromClub } from '../customers/bans.ts';
import { hasPlayerBlock } from '../users/readUsers.ts';
import { findRating } from './ratingStore.ts';

type JoinTarget = LevelRequirement & { clubId: string; sport: Sport; organiserId: string };

/** Returns the error if `userId` misses the level limits of a match or tournament, or is banned by its club or blocked by its organiser. */
export async function findJoinError(
  db: Database,
  userId: string,
  target: JoinTarget,
): Promise<ApiError | undefined> {
  if (await hasPlayerBlock(db, { blockerId: target.organiserId, blockedId: userId }))
    return new ApiError('blocked_by_organiser');
  if (await isBannedFromClub(db, target.clubId, userId)) return new ApiError('banned_from_club');
  const rating = await findRating(db, userId, target.sport);
  const reason = findIneligibilityReason(rating, target);
  const { sport, minRatingMilli, maxRatingMilli } = target;
  const details = { sport, minRatingMilli, maxRatingMilli, ratingMilli: rating?.ratingMilli };
  return reason && new ApiError(reason, details);
}

export async function assertCanJoin(
  db: Database,
  userId: string,
  target: JoinTarget,
): Promise<void> {
  const error = await findJoinError(db, userId, target);
  if (error) throw error;
}
