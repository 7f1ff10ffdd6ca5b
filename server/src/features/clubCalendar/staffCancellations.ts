import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import type { ProviderCancellation } from '@padel/core/contract/orders.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { computeBalance } from '@padel/core/domain/billing/ledger.ts';
import { computeCustomerDue } from '@padel/core/domain/billing/payments.ts';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { discardHeldNotifications } from '../notifications/coalescing.ts';
import { type CancellationRequest, cancelOrder } from '../orders/cancelOrder.ts';
import { notifyCustomer } from '../orders/notifyCustomer.ts';
import { lockOrder } from '../orders/orderRows.ts';
import { revokeTournamentCourts } from '../tournaments/closeTournament.ts';
import { getSeriesSubject } from './announceRevisions.ts';
import type { ClubBookingRow } from './bookingRows.ts';
import { getClubBooking } from './readClubBookings.ts';
import { lockWeeksInScope } from './seriesWeeks.ts';
import { lockLinkedTournament } from './staffLocks.ts';

function toCancellationRequest(
  { userId }: Staff,
  { isCustomerRequest, ...expectations }: ProviderCancellation,
): CancellationRequest {
  return { ...expectations, reason: isCustomerRequest ? 'player' : 'club', actorId: userId };
}

/** Sends one message per customer. The expectations of `request` are about the week `bookingId`. */
async function cancelWeeks(
  transaction: Transaction,
  allWeeks: readonly ClubBookingRow[],
  bookingId: string,
  request: CancellationRequest,
): Promise<void> {
  const { reason, actorId } = request;
  if (allWeeks.some(({ tournamentId }) => tournamentId))
    throw new ApiError('booking_in_tournament');
  for (const weeks of Map.groupBy(allWeeks, ({ customerId }) => customerId).values()) {
    const totals = { feeTetri: 0, balanceTetri: 0, cardReturnTetri: 0, creditReturnTetri: 0 };
    for (const week of weeks) {
      const cancellation = { ...(week.id === bookingId && request), reason, actorId };
      const amounts = await cancelOrder(transaction, week, { ...cancellation, isSilent: true });
      await discardHeldNotifications(transaction, getSeriesSubject(week));
      const ledger = await getLedger(transaction.db, week.id);
      totals.feeTetri += computeBalance(ledger).feeTetri;
      totals.balanceTetri += computeCustomerDue(ledger);
      totals.cardReturnTetri += amounts?.refundTetri ?? 0;
      totals.creditReturnTetri += amounts?.creditReturnTetri ?? 0;
    }
    const type =
      reason === 'club'
        ? 'bookings.seriesCancelledByClub'
        : (`bookings.seriesCancelledOnRequest${totals.feeTetri > 0 ? 'WithFee' : ''}` as const);
    if (weeks[0]) await notifyCustomer(transaction, weeks[0], { type, actorId, params: totals });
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
    const { booking, weeks } = await lockWeeksInScope(transaction, staff.clubId, bookingId, scope);
    if (scope === 'following' && booking.seriesId)
      await cancelWeeks(transaction, weeks, bookingId, request);
    else await cancelOrder(transaction, booking, request);
  });
  return getClubBooking(context, staff.clubId, bookingId);
}

/** Withdraws the courts of the lesson, class or tournament `ownerId`, which must not be over. */
export async function revokeReservation(
  context: Context,
  staff: Staff,
  { ownerId, ...cancellation }: ProviderCancellation & { ownerId: string },
  idempotency?: IdempotentRequest,
): Promise<void> {
  await runIdempotentWrite(context, idempotency, async (transaction) => {
    await beginStaffWrite(transaction, staff);
    const { kind } = await transaction.db
      .selectFrom('reservations')
      .innerJoin('courts', 'courts.id', 'reservations.courtId')
      .select('kind')
      .where((eb) => eb.and({ ownerId, clubId: staff.clubId }))
      .where('kind', 'not in', ['booking', 'block'])
      .where('endsAt', '>', transaction.now)
      .executeTakeFirstOrThrow(() => createNotFoundError('ownerId'));
    const request = toCancellationRequest(staff, cancellation);
    if (kind === 'tournament') await revokeTournamentCourts(transaction, ownerId, staff.userId);
    else await cancelOrder(transaction, await lockOrder(transaction, ownerId), request);
  });
}
