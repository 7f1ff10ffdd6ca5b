import type {
  Match,
  MatchResult,
  MatchSeat,
  MatchSummary,
} from '@padel/core/contract/matchViews.ts';
import { PRICE_CHARGE_KINDS } from '@padel/core/domain/billing/ledger.ts';
import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import { computeSeatShare, deriveMatchState } from '@padel/core/domain/matches.ts';
import { findClosedSeatingReason } from '@padel/core/domain/matchSeating.ts';
import type { RatingChange } from '@padel/core/domain/ratings.ts';
import { formatTimeSpan, formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { type InferResult, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { attachClubs, type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { selectInviteeIds } from '../invitations/invitations.ts';
import { hasSeatSubscription } from '../invitations/seatSubscriptions.ts';
import { selectChargeSum } from '../ledger/readLedger.ts';
import { selectUserSummaries, selectUserSummary } from '../users/readUsers.ts';
import { listParticipantIds, MATCH_COLUMNS, OCCUPANT_ID } from './matchState.ts';

export type Viewer = Pick<SessionUser, 'id' | 'isAdmin'>;

/** The rating change of the `match_seats` row in scope. */
export const SEAT_RATING_CHANGE = sql<RatingChange | null>`
  case when match_seats.after_milli is not null then json_build_object(
    'beforeMilli', match_seats.before_milli, 'afterMilli', match_seats.after_milli,
    'kFactorMilli', k_factor_milli, 'expectedScore', expected_score) end`;

const SEAT_RATINGS = sql`select rating_history.after_milli from rating_history
  where rating_history.user_id = match_seats.user_id and rating_history.sport = matches.sport`;

/** The player's last rating up to the start, or their first one if the history begins later. */
const RATING_AT_START = sql`coalesce(
  (${SEAT_RATINGS} and created_at <= matches.starts_at order by rating_history.id desc limit 1),
  (${SEAT_RATINGS} order by rating_history.id limit 1))`;

const SEATS = sql<MatchSeat[]>`(
  select coalesce(json_agg(seat order by seat_index), '[]') from (
    select seat_index, match_seats.user_id, coalesce(guest_name, display_name) as display_name,
      ${OCCUPANT_ID} as occupant_id, photo_id, ${RATING_AT_START} as rating_milli,
      ${SEAT_RATING_CHANGE} as rating_change
    from match_seats
    left join users on users.id = match_seats.user_id
    where match_id = matches.id) as seat)`;

export function selectMatchSummaries(db: Database) {
  return db
    .selectFrom('matches')
    .innerJoin('clubs', 'clubs.id', 'matches.clubId')
    .select([...MATCH_COLUMNS, 'clubs.revision', SEATS.as('seats')])
    .select(selectChargeSum(PRICE_CHARGE_KINDS, 'matches.bookingId').as('priceTetri'));
}

type SummaryRow = InferResult<ReturnType<typeof selectMatchSummaries>>[number];

export function toMatchSummary(
  row: SummaryRow & { club: Club },
  now: Date,
): MatchSummary & Pick<Match, 'cancellationReason'> {
  return {
    ...row,
    ...deriveMatchState(row, now),
    ...formatTimeSpan(row, row.club.timeZone),
    durationMinutes: getDurationMinutes(row),
    shareTetri: row.bookingId ? computeSeatShare(row.priceTetri, row.seatCount) : null,
  };
}

export function selectMatches(db: Database, viewer: Viewer) {
  const matchId = sql.ref<string>('matches.id');
  return selectMatchSummaries(db).select((eb) => [
    'matches.description',
    'matches.chatUrl',
    selectUserSummary('matches.organiserId').as('organiser'),
    selectUserSummaries(selectInviteeIds(matchId)).as('invitees'),
    selectUserSummaries(sql.ref('matches.removedUserIds')).as('removedPlayers'),
    hasSeatSubscription(matchId, viewer.id).as('hasSeatSubscription'),
    sql<boolean>`exists (select from shares where user_id = ${viewer.id} and match_id = matches.id)`.as(
      'hasShare',
    ),
    eb
      .selectFrom('bookings')
      .select('courtId')
      .whereRef('bookings.id', '=', 'matches.bookingId')
      .as('courtId'),
    jsonObjectFrom(
      eb
        .selectFrom('matchResults')
        .select(['sets', 'isLastSetUnfinished', 'matchResults.status', 'reportedBy'])
        .select(['autoConfirmsAt', 'disputedBy', 'disputeReason', 'resolution'])
        .whereRef('matchId', '=', 'matches.id'),
    )
      .$castTo<MatchResult | null>()
      .as('result'),
  ]);
}

/** Hides what `viewer` may not see: the chat link, the dispute's reason, and who is invited or removed. */
export async function toMatches(
  { db, clock }: Context,
  viewer: Viewer,
  rows: InferResult<ReturnType<typeof selectMatches>>,
): Promise<Match[]> {
  const now = clock.getTime();
  return (await attachClubs(db, rows)).map((row) => {
    const { club, courtId, priceTetri, result, organiser, removedPlayers } = row;
    const invitees = findClosedSeatingReason(row, now) ? [] : row.invitees;
    const isParticipant = listParticipantIds(row).includes(viewer.id);
    return {
      ...toMatchSummary(row, now),
      description: row.description,
      chatUrl: isParticipant ? row.chatUrl : null,
      court: courtId ? { name: getCourt(club, courtId).name, priceTetri } : null,
      organiser,
      invitees: isParticipant ? invitees : [],
      removedPlayers: viewer.id === organiser.id ? removedPlayers : [],
      isInvited: invitees.some(({ id }) => id === viewer.id),
      wasRemoved: removedPlayers.some(({ id }) => id === viewer.id),
      hasSeatSubscription: row.hasSeatSubscription,
      canSeeShares: row.hasShare || (isParticipant && priceTetri > 0 && row.status !== 'cancelled'),
      result: result && {
        ...result,
        autoConfirmsAt: formatTimestamp(new Date(result.autoConfirmsAt), club.timeZone),
        disputeReason: isParticipant || viewer.isAdmin ? result.disputeReason : null,
      },
    };
  });
}

export async function getMatch(context: Context, viewer: Viewer, matchId: string): Promise<Match> {
  const rows = await selectMatches(context.db, viewer).where('matches.id', '=', matchId).execute();
  const [match] = await toMatches(context, viewer, rows);
  if (!match) throw createNotFoundError('matchId');
  return match;
}
