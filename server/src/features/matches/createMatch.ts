import type { Match } from '@padel/core/contract/matchViews.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import { findMatchCreationRefusal } from '@padel/core/domain/commitments.ts';
import { addMinutes, createTimeSpan, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { MATCH_HORIZON_DAYS } from '@padel/core/domain/matches.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError, assertNoRefusal, createValidationError } from '../../http/ApiError.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { isSpanOpen } from '../availability/quoteCourtTime.ts';
import { getActiveClub } from '../clubs/clubSnapshots.ts';
import { lockActingUser } from '../users/locks.ts';
import { cancelUnfilledMatchesOfUser } from './cancelMatch.ts';
import { lockBookedVenue, type Venue } from './matchBookings.ts';
import { sendInvitations } from './matchInvitations.ts';
import { lockMatch, rethrowMatchError } from './matchState.ts';
import { getMatch } from './readMatches.ts';
import { assertAdmitted, seatPlayer } from './seats/admitPlayer.ts';
import { countOrganisedMatches } from './seats/schedules.ts';

type MatchRequest = RouteBody<'POST /matches'>;

export const ORGANISER_SEAT_INDEX = 0;
const REQUIRED_WITHOUT_BOOKING = 'is required unless bookingId is given';

async function getUnbookedVenue(
  { db, now }: Transaction,
  { clubId, sport, startsAt, durationMinutes }: MatchRequest,
): Promise<Venue> {
  if (!clubId) throw createValidationError('clubId', REQUIRED_WITHOUT_BOOKING);
  if (!sport) throw createValidationError('sport', REQUIRED_WITHOUT_BOOKING);
  if (!startsAt) throw createValidationError('startsAt', REQUIRED_WITHOUT_BOOKING);
  const club = await getActiveClub(db, clubId);
  if (!listOpenCourts(club).some((court) => court.sport === sport))
    throw new ApiError('match_sport_unavailable', { field: 'sport' });
  if (startsAt <= now || startsAt > addMinutes(now, MATCH_HORIZON_DAYS * MINUTES_PER_DAY)) {
    throw new ApiError('match_start_out_of_range', {
      field: 'startsAt',
      horizonDays: MATCH_HORIZON_DAYS,
    });
  }
  const span = createTimeSpan(startsAt, durationMinutes);
  if (!isSpanOpen(club, span)) throw new ApiError('club_closed', { field: 'startsAt' });
  return { clubId, sport, bookingId: null, ...span };
}

export function assertValidLevelRange(
  range: Pick<MatchRequest, 'minRatingMilli' | 'maxRatingMilli'>,
): void {
  if (range.maxRatingMilli < range.minRatingMilli)
    throw createValidationError('maxRatingMilli', 'must be at least minRatingMilli');
}

export async function createMatch(
  context: Context,
  user: SessionUser,
  request: MatchRequest,
  idempotency?: IdempotentRequest,
): Promise<Match> {
  const { matchType, minRatingMilli, maxRatingMilli, isVerifiedOnly, description, chatUrl } =
    request;
  assertValidLevelRange(request);
  await cancelUnfilledMatchesOfUser(context, user.id);
  const matchId = await runIdempotentWrite(context, idempotency, async (transaction, id) => {
    await lockActingUser(transaction, user.id);
    const organisedMatches = await countOrganisedMatches(transaction.db, user.id, transaction.now);
    assertNoRefusal(findMatchCreationRefusal(organisedMatches));
    const venue = request.bookingId
      ? await lockBookedVenue(transaction, user.id, request.bookingId)
      : await getUnbookedVenue(transaction, request);
    await transaction.db
      .insertInto('matches')
      .values({
        ...venue,
        id,
        organiserId: user.id,
        matchType,
        minRatingMilli,
        maxRatingMilli,
        isVerifiedOnly,
        description,
        chatUrl,
        visibility: request.visibility,
        seatCount: request.seatCount,
        createdAt: transaction.now,
      })
      .execute()
      .catch(rethrowMatchError);
    const match = await lockMatch(transaction, id);
    await assertAdmitted(transaction, match, user.id);
    await seatPlayer(transaction, match, user.id, ORGANISER_SEAT_INDEX);
    if (request.inviteeIds) await sendInvitations(transaction, match, request.inviteeIds);
  });
  return getMatch(context, user, matchId);
}
