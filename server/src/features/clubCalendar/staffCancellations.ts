import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import type { ProviderCancellation } from '@padel/core/contract/orders.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Context, Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { selectBookings } from '../bookings/bookingRows.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { type CancellationRequest, cancelOrder } from '../orders/cancelOrder.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { lockOrder, lockOrderIds } from '../orders/orderRows.ts';
import { revokeTournamentCourts } from '../tournaments/closeTournament.ts';
import { type ClubBookingRow, isInRestOfSeries } from './bookingRows.ts';
import type { Reservation } from './calendarEntries.ts';
import { getClubBooking } from './readClubBookings.ts';
import { lockClubBooking, lockLinkedTournament } from './staffLocks.ts';

function toCancellationRequest(
  { userId }: Staff,
  { isCustomerRequest, ...expectations }: ProviderCancellation,
): CancellationRequest {
  return { ...expectations, reason: isCustomerRequest ? 'player' : 'club', actorId: userId };
}

/** Cancels the booking, lesson or tournament that owns a reservation. */
export async function cancelReservationOwner(
  transaction: Transaction,
  { kind, ownerId }: Pick<Reservation, 'kind' | 'ownerId'>,
  request: CancellationRequest,
): Promise<void> {
  if (kind === 'tournament') return revokeTournamentCourts(transaction, ownerId, request.actorId);
  if (kind === 'booking') await lockLinkedTournament(transaction, ownerId);
  await cancelOrder(transaction, await lockOrder(transaction, ownerId), request);
}

/** Sends one message per customer. The expectations of `request` are about the first week. */
async function cancelFollowingWeeks(
  transaction: Transaction,
  firstWeek: ClubBookingRow,
  request: CancellationRequest,
): Promise<void> {
  const { reason, actorId } = request;
  const bookingIds = await lockOrderIds(transaction, isInRestOfSeries(firstWeek));
  const bookings = await selectBookings(transaction.db)
    .where(isAnyOf('orders.id', bookingIds))
    .orderBy('startsAt')
    .execute();
  if (bookings.some(({ tournamentId }) => tournamentId))
    throw new ApiError('booking_in_tournament');
  for (const weeks of Map.groupBy(bookings, ({ customerId }) => customerId).values()) {
    for (const [index, booking] of weeks.entries()) {
      await cancelOrder(transaction, booking, {
        ...(booking.id === firstWeek.id && request),
        reason,
        actorId,
        isSilent: true,
      });
      const type =
        reason === 'club' ? 'bookings.seriesCancelledByClub' : 'bookings.seriesCancelledOnRequest';
      if (index === 0) await notifyCustomer(transaction, booking, { type, actorId });
    }
  }
}

export async function cancelClubBooking(
  context: Context,
  staff: Staff,
  bookingId: string,
  { scope, ...cancellation }: RouteBody<'POST /clubs/:clubId/bookings/:bookingId/cancellation'>,
): Promise<ClubBookingDetails> {
  const request = toCancellationRequest(staff, cancellation);
  await runTransaction(context, async (transaction) => {
    await beginStaffWrite(transaction, staff);
    await lockLinkedTournament(transaction, bookingId);
    const booking = await lockClubBooking(transaction, staff.clubId, bookingId);
    if (scope === 'following' && booking.seriesId)
      await cancelFollowingWeeks(transaction, booking, request);
    else await cancelOrder(transaction, booking, request);
  });
  return getClubBooking(context, staff.clubId, bookingId);
}

/** Withdraws the courts of the lesson or tournament `ownerId`, which must not be over. */
export async function revokeReservation(
  context: Context,
  staff: Staff,
  { ownerId, ...cancellation }: ProviderCancellation & { ownerId: string },
  idempotency?: IdempotentRequest,
): Promise<void> {
  await runIdempotentWrite(context, idempotency, async (transaction) => {
    await beginStaffWrite(transaction, staff);
    const reservation = await transaction.db
      .selectFrom('reservations')
      .innerJoin('courts', 'courts.id', 'reservations.courtId')
      .select(['kind', 'ownerId'])
      .where((eb) => eb.and({ ownerId, clubId: staff.clubId }))
      .where('kind', 'in', ['lesson', 'tournament'])
      .where('endsAt', '>', transaction.now)
      .executeTakeFirstOrThrow(() => createNotFoundError('ownerId'));
    await cancelReservationOwner(
      transaction,
      reservation,
      toCancellationRequest(staff, cancellation),
    );
  });
}
