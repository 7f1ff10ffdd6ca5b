import type { Match } from '@padel/core/contract/matchViews.ts';
import {
  deriveMatchState,
  isMatchUpcoming,
  type MatchCancellationReason,
} from '@padel/core/domain/matches.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import type { Context, Transaction } from '../../context.ts';
import { isPastSeatingDeadline } from '../../database/matchExpressions.ts';
import type { Database } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { ShareReturn } from '../../events.ts';
import { processRows } from '../../processRows.ts';
import { recordSubjectEffect } from '../clubs/recordSubjectEffect.ts';
import { removeCandidates } from '../invitations/candidates.ts';
import { getSharedOrder } from '../orders/shares/readShares.ts';
import { releaseShares } from '../orders/shares/writeShares.ts';
import { changeMatch } from './changeMatch.ts';
import { hasParticipant } from './listMatches.ts';
import {
  assertOrganiser,
  assertUpcoming,
  type LockedMatch,
  lockMatch,
  updateMatch,
} from './matchState.ts';
import { notifyParticipants, toJoinableMatch } from './notifyParticipants.ts';
import type { Viewer } from './readMatches.ts';

const NOTIFICATION_TYPES: Record<MatchCancellationReason, NotificationType> = {
  organiser: 'matches.cancelled',
  organiser_unavailable: 'matches.organiserUnavailable',
  booking_cancelled: 'matches.cancelled',
  not_filled: 'matches.notFilled',
  result_voided: 'matches.resultVoided',
};

/** What the cancellation of the match's booking has already done. */
type BookingOutcome = { earlierReturns?: readonly ShareReturn[]; informedUserId?: string | null };

/**
 * Cancels the locked `match` and notifies its participants. Its booking stays. Before the start, this
 * needs the order's lock, and returns the shares that are not among `earlierReturns`.
 */
export async function cancelMatch(
  transaction: Transaction,
  match: LockedMatch,
  reason: MatchCancellationReason,
  actorId: string | null,
  { earlierReturns = [], informedUserId }: BookingOutcome = {},
): Promise<void> {
  await updateMatch(transaction, match.id, { status: 'cancelled', cancellationReason: reason });
  if (actorId) await recordSubjectEffect(transaction, match, 'matchCancelled');
  await removeCandidates(transaction, toJoinableMatch(match));
  // The court time of such a match is long over, so nobody's plans change.
  if (reason === 'not_filled' && match.bookingId) return;
  const shareReturns = [...earlierReturns];
  if (match.bookingId && isMatchUpcoming(match, transaction.now)) {
    const order = await getSharedOrder(transaction.db, match.bookingId);
    shareReturns.push(...(await releaseShares(transaction, order, actorId)));
  }
  await notifyParticipants(transaction, match, {
    type: NOTIFICATION_TYPES[reason],
    actorId,
    informedUserId,
    shareReturns,
  });
}

export function cancelOwnMatch(context: Context, user: Viewer, matchId: string): Promise<Match> {
  return changeMatch(context, user, matchId, async (transaction, match) => {
    assertOrganiser(match, user.id);
    if (deriveMatchState(match, transaction.now).status === 'cancelled') return;
    assertUpcoming(match, transaction.now);
    await cancelMatch(transaction, match, 'organiser', user.id);
  });
}

function selectUnfilledMatches(db: Database, now: Date) {
  return db.selectFrom('matches').select('id').where(isPastSeatingDeadline(now));
}

async function cancelMatchIfUnfilled(transaction: Transaction, matchId: string): Promise<void> {
  const match = await lockMatch(transaction, matchId);
  if (match.status === 'open' && deriveMatchState(match, transaction.now).status === 'cancelled')
    await cancelMatch(transaction, match, 'not_filled', null);
}

export async function cancelUnfilledMatches(context: Context, now: Date): Promise<void> {
  await processRows(context, await selectUnfilledMatches(context.db, now).execute(), ({ id }) =>
    runTransaction(context, (transaction) => cancelMatchIfUnfilled(transaction, id)),
  );
}

/**
 * Does the periodic job's work for one user, so that an unfilled match never blocks a new seat. Call it
 * before the seat's transaction, which must lock no other match.
 */
export async function cancelUnfilledMatchesOfUser(context: Context, userId: string): Promise<void> {
  const matches = await selectUnfilledMatches(context.db, context.clock.getTime())
    .where(hasParticipant(userId))
    .execute();
  // The clock has already cancelled them, so a dry run stores this too.
  const jobContext = { ...context, confirmedEffects: undefined };
  for (const { id } of matches)
    await runTransaction(jobContext, (transaction) => cancelMatchIfUnfilled(transaction, id));
}
