import type { Match } from '@padel/core/contract/matchViews.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { isSameJson } from '@padel/core/domain/edits.ts';
import { canChangeSeatCount } from '@padel/core/domain/matchSeating.ts';
import { hasLevelRange } from '@padel/core/domain/ratingScale.ts';
import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import { markListChanged } from '../clubs/markListChanged.ts';
import { findRating } from '../ratings/ratingStore.ts';
import { changeMatch } from './changeMatch.ts';
import { assertValidLevelRange, ORGANISER_SEAT_INDEX } from './createMatch.ts';
import { assertOrganiser, assertUpcoming, type LockedMatch, updateMatch } from './matchState.ts';
import { notifyParticipants } from './notifyParticipants.ts';
import type { Viewer } from './readMatches.ts';
import { lockConflictingSeats } from './seats/schedules.ts';
import { writeSeatIndexes } from './seats/writeSeats.ts';

/** Applies to everyone seated the rules that a seat in a competitive match is taken under. */
async function assertPlayersCanCompete(transaction: Transaction, match: LockedMatch) {
  for (const { userId } of match.seats) {
    if (userId && !(await findRating(transaction.db, userId, match.sport)))
      throw new ApiError('seated_player_unrated');
  }
  if ((await lockConflictingSeats(transaction, match)).length > 0)
    throw new ApiError('seated_player_at_limit', {
      limit: ACCOUNT_LIMITS.competitiveMatchesPerDate,
    });
}

/** Returns the params of `matches.termsChanged`. */
function describeTerms(match: LockedMatch) {
  const { visibility, matchType, minRatingMilli, maxRatingMilli } = match;
  return {
    visibility,
    matchType,
    minRatingMilli,
    maxRatingMilli,
    levelKind: hasLevelRange(match) ? 'range' : 'any',
    verification: match.isVerifiedOnly ? 'required' : 'optional',
  };
}

export function editMatch(
  context: Context,
  user: Viewer,
  matchId: string,
  request: RouteBody<'PATCH /matches/:matchId'>,
): Promise<Match> {
  const { expected, ...change } = request;
  return changeMatch(context, user, matchId, async (transaction, match) => {
    assertOrganiser(match, user.id);
    assertUpcoming(match, transaction.now);
    assertUnchanged(match, request);
    const editedMatch = { ...match, ...change };
    if (isSameJson(editedMatch, match)) return;

    assertValidLevelRange(editedMatch);
    if (editedMatch.matchType === 'competitive' && match.matchType !== 'competitive')
      await assertPlayersCanCompete(transaction, editedMatch);
    if (editedMatch.seatCount !== match.seatCount) {
      if (!canChangeSeatCount(match)) throw new ApiError('seat_count_fixed');
      const seats = match.seats.map((seat) => ({ ...seat, seatIndex: ORGANISER_SEAT_INDEX }));
      await writeSeatIndexes(transaction, match, seats);
    }
    await updateMatch(transaction, matchId, change);
    // The match may leave the lists that show it.
    if (match.visibility === 'open') markListChanged(transaction, 'match', match.clubId);
    const params = describeTerms(editedMatch);
    if (isSameJson(params, describeTerms(match))) return;
    await notifyParticipants(transaction, match, {
      type: 'matches.termsChanged',
      actorId: user.id,
      params,
    });
  });
}
