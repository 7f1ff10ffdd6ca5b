import type { CourtOffer } from '@padel/core/contract/tournamentViews.ts';
import type { RouteQuery, RouteResponse } from '@padel/core/contract/types.ts';
import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import {
  createTimeSpan,
  fromEpochInterval,
  type TimeSpan,
  toEpochInterval,
} from '@padel/core/domain/dates.ts';
import { subtractIntervals } from '@padel/core/domain/intervals.ts';
import { findOrderRefusal } from '@padel/core/domain/orderLimits.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../../context.ts';
import { isAnyOf, selectValue } from '../../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../../database/prepareQuery.ts';
import type { Database } from '../../../database/schema.ts';
import {
  assertBookableStart,
  findCustomerPrice,
  isSpanOpen,
} from '../../availability/quoteCourtTime.ts';
import { type Club, getActiveClub } from '../../clubs/clubSnapshots.ts';
import { getPlayerDiscount } from '../../customers/discounts.ts';
import { getBookerStanding, IS_NOT_FULLY_PAID } from '../../orders/bookerStanding.ts';
import { selectOrders } from '../../orders/orderRows.ts';
import { listReservations } from '../../reservations/readReservations.ts';

const HAS_NO_MATCH = sql<SqlBool>`not exists (
  select from matches where booking_id = bookings.id and matches.status <> 'cancelled')`;

const selectReservingOrders = prepareQuery(
  (db, bindParameter: ParameterBinder<{ ownerIds: string[] }>) =>
    selectOrders(db)
      .leftJoin('bookings', 'bookings.id', 'orders.id')
      .select(['tournamentId', HAS_NO_MATCH.as('hasNoMatch')])
      .where(isAnyOf('orders.id', bindParameter('ownerIds'))),
);

export type OfferRequest = Readonly<{
  club: Club;
  span: TimeSpan;
  organiserId: string;
  /** True for the club's staff and its trusted customers. */
  isExempt: boolean;
  /** The time that this tournament holds counts as free. */
  tournamentId?: string;
}>;

/** `unbookedSpans` is what the tournament must reserve beside `linkedBookingIds`. */
type CourtPlan = CourtOffer & { unbookedSpans: TimeSpan[] };

/** An exempt organiser may plan beyond the booking horizon. */
function assertStartIsAllowed({ club, span, isExempt }: OfferRequest, now: Date): void {
  if (!isExempt || span.startsAt <= now) assertBookableStart(club, span.startsAt, now);
}

/** Returns the reservations in the span. `ownBooking` is set if the tournament may link it. */
async function listOverlaps(db: Database, request: OfferRequest, now: Date) {
  const { club, span, organiserId, tournamentId } = request;
  const courtIds = club.courts.map(({ id }) => id);
  const reservations = await listReservations(db, courtIds, span, now);
  const ownerIds = reservations.map(({ ownerId }) => ownerId);
  const { rows: orders } = await selectReservingOrders(db, { ownerIds });
  const ownOrders = orders.filter(({ userId }) => userId === organiserId);
  const ownBookings = ownOrders
    .filter(({ kind, hasNoMatch }) => kind === 'booking' && hasNoMatch)
    .filter((booking) => booking.tournamentId === null || booking.tournamentId === tournamentId);
  const ownHoldId = ownOrders.find(({ status }) => status === 'held')?.id;
  return reservations
    .filter(({ ownerId }) => ownerId !== tournamentId && ownerId !== ownHoldId)
    .map((row) => ({ ...row, ownBooking: ownBookings.find(({ id }) => id === row.ownerId) }));
}

export async function listCourtPlans(
  db: Database,
  request: OfferRequest,
  now: Date,
): Promise<CourtPlan[]> {
  const { club, span } = request;
  assertStartIsAllowed(request, now);
  const clubOverlaps = await listOverlaps(db, request, now);
  const discountPercent = await getPlayerDiscount(db, club.id, request.organiserId);
  return listOpenCourts(club).map((court) => {
    const overlaps = clubOverlaps.filter(({ courtId }) => courtId === court.id);
    const linkedBookings = overlaps.filter(({ ownBooking }) => ownBooking?.status === 'confirmed');
    // An external club takes no reservations: the organiser books with it directly.
    const unbookedIntervals =
      club.kind === 'managed'
        ? subtractIntervals(toEpochInterval(span), linkedBookings.map(toEpochInterval))
        : [];
    const unbookedSpans = unbookedIntervals.map(fromEpochInterval);
    const pricesTetri = unbookedSpans.flatMap(
      (part) => findCustomerPrice(club, court.id, part, discountPercent) ?? [],
    );
    // Staff may have given the organiser a booking outside the opening hours.
    const isClosed = linkedBookings.length === 0 && !isSpanOpen(club, span);

    let refusal: CourtOffer['refusal'] = null;
    if (overlaps.some(({ ownBooking }) => !ownBooking)) refusal = 'slot_taken';
    if (isClosed || pricesTetri.length < unbookedSpans.length) refusal = 'slot_not_offered';
    return {
      ...court,
      refusal,
      linkedDueTetri: linkedBookings.reduce(
        (totalTetri, { ownBooking }) => totalTetri + Math.max(0, ownBooking?.dueTetri ?? 0),
        0,
      ),
      priceTetri: pricesTetri.reduce((totalTetri, priceTetri) => totalTetri + priceTetri, 0),
      hasOwnBooking: linkedBookings.length > 0,
      needsBooking: unbookedSpans.length > 0,
      linkedBookingIds: linkedBookings.map(({ ownerId }) => ownerId),
      unbookedSpans,
    };
  });
}

function isOwnOrderPaid(db: Database, orderId: string, userId: string): Promise<boolean> {
  return selectValue(
    db,
    sql<boolean>`exists (
    select from orders where id = ${orderId} and booker_id = ${userId} and not ${IS_NOT_FULLY_PAID})`,
  );
}

export async function getTournamentQuote(
  { db, clock }: Context,
  organiserId: string,
  clubId: string,
  { startsAt, durationMinutes, tournamentId }: RouteQuery<'GET /clubs/:clubId/tournament-quote'>,
): Promise<RouteResponse<'GET /clubs/:clubId/tournament-quote'>> {
  const now = clock.getTime();
  const club = await getActiveClub(db, clubId);
  const kind = 'tournament';
  const standing = await getBookerStanding({ db, now }, club, {
    kind,
    userId: organiserId,
    orderId: tournamentId,
  });
  const span = createTimeSpan(startsAt, durationMinutes);
  const request = { club, span, organiserId, isExempt: standing.isExempt, tournamentId };
  // Whether a change leaves a paid tournament unpaid depends on the chosen courts, so the write decides that.
  const isUnpaid = !tournamentId || !(await isOwnOrderPaid(db, tournamentId, organiserId));
  return {
    courts: await listCourtPlans(db, request, now),
    isExempt: standing.isExempt,
    refusals: {
      withCourts: findOrderRefusal(standing, { kind, hasCourts: true, isUnpaid }),
      withoutCourts: findOrderRefusal(standing, { kind, hasCourts: false, isUnpaid: false }),
    },
  };
}
