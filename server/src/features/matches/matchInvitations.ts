import type { Match } from '@padel/core/contract/matchViews.ts';
import { listAvailableSeatIndexes } from '@padel/core/domain/matchSeating.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { removeCandidates } from '../invitations/candidates.ts';
import { inviteCoPlayers, listInviteeIds } from '../invitations/invitations.ts';
import { subscribeToSeats } from '../invitations/seatSubscriptions.ts';
import { changeMatch, runMatchTransaction } from './changeMatch.ts';
import { markMatchChanged } from './markMatchChanged.ts';
import {
  assertOrganiser,
  assertSeatingOpen,
  assertUpcoming,
  listParticipantIds,
  type LockedMatch,
} from './matchState.ts';
import { notifyParticipants, toJoinableMatch } from './notifyParticipants.ts';
import type { Viewer } from './readMatches.ts';
import { assertAdmitted } from './seats/admitPlayer.ts';

/** Invites, for the locked organiser, those of `userIds` who are not in the locked `match`. */
export async function sendInvitations(
  transaction: Transaction,
  match: LockedMatch,
  userIds: readonly string[],
): Promise<void> {
  assertSeatingOpen(match, transaction.now);
  const inviteeIds = userIds.filter((userId) => !listParticipantIds(match).includes(userId));
  const sentCount = await inviteCoPlayers(
    transaction,
    toJoinableMatch(match),
    { inviteeIds, formerPlayerIds: match.removedUserIds },
    { type: 'matches.invited', actorId: match.organiserId },
  );
  // A repeated request sends nothing, so it succeeds even if the match has filled since.
  if (sentCount === 0) return;
  if (listAvailableSeatIndexes(match, transaction.now).length === 0)
    throw new ApiError('match_full');
  markMatchChanged(transaction, match.id);
}

export function inviteToMatch(
  context: Context,
  user: Viewer,
  matchId: string,
  inviteeIds: readonly string[],
): Promise<Match> {
  return changeMatch(context, user, matchId, async (transaction, match) => {
    assertOrganiser(match, user.id);
    await sendInvitations(transaction, match, inviteeIds);
  });
}

/** The invitee declines, which the organiser is told of, or the organiser withdraws the invitation. */
export function endInvitation(
  context: Context,
  user: Viewer,
  { matchId, userId }: { matchId: string; userId: string },
): Promise<void> {
  return runMatchTransaction(context, user, matchId, async (transaction, match) => {
    if (userId !== user.id) assertOrganiser(match, user.id);
    if (!(await listInviteeIds(transaction.db, matchId)).includes(userId)) return;
    await removeCandidates(transaction, toJoinableMatch(match), userId);
    markMatchChanged(transaction, matchId);
    await notifyParticipants(transaction, match, {
      type: 'matches.invitationDeclined',
      actorId: user.id,
      recipientIds: [match.organiserId],
    });
  });
}

/** A participant needs no subscription, since they are told of every free seat. */
export function subscribeToMatch(context: Context, user: Viewer, matchId: string): Promise<void> {
  return runMatchTransaction(context, user, matchId, async (transaction, match) => {
    if (listParticipantIds(match).includes(user.id)) return;
    assertUpcoming(match, transaction.now);
    await assertAdmitted(transaction, match, user.id);
    await subscribeToSeats(transaction, toJoinableMatch(match), user.id);
  });
}
