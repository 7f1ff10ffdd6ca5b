import { findAdmissionProblem, requiresRating } from '@padel/core/domain/matchSeating.ts';
import { NO_LEVEL_LIMITS } from '@padel/core/domain/ratingScale.ts';
import type { Transaction } from '../../../context.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { recordOverlaps } from '../../commitments/recordOverlaps.ts';
import { listInviteeIds } from '../../invitations/invitations.ts';
import { findJoinError } from '../../ratings/assertCanJoin.ts';
import type { LockedMatch } from '../matchState.ts';
import { assertCanTakeSeat } from './schedules.ts';
import { insertSeat } from './writeSeats.ts';

/** Throws unless `match` admits `userId`. The level limits bind invitees too, but not the organiser. */
export async function assertAdmitted(
  { db, now }: Transaction,
  match: LockedMatch,
  userId: string,
): Promise<void> {
  const isOrganiser = userId === match.organiserId;
  const isInvited = !isOrganiser && (await listInviteeIds(db, match.id)).includes(userId);
  const wasRemoved = match.removedUserIds.includes(userId);
  const problem = findAdmissionProblem(match, { isOrganiser, isInvited, wasRemoved }, now);
  if (problem) throw new ApiError(problem);
  const error = await findJoinError(db, userId, { ...match, ...(isOrganiser && NO_LEVEL_LIMITS) });
  if (error && (error.code !== 'rating_required' || requiresRating(match))) throw error;
}

/** Seats the acting user, whom `assertAdmitted` has passed, if their other matches allow it. */
export async function seatPlayer(
  transaction: Transaction,
  match: LockedMatch,
  userId: string,
  seatIndex: number,
): Promise<void> {
  await assertCanTakeSeat(transaction, match, userId);
  await recordOverlaps(transaction, userId, { ...match, kind: 'match' });
  await insertSeat(transaction, match, { seatIndex, userId, guestName: null }, userId);
}
