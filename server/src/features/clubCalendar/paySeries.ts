import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { takeAmount } from '@padel/core/domain/billing/payments.ts';
import { listPayableWeeks } from '@padel/core/domain/weeklySeries.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { assertWithinAmountDue } from '../ledger/transfers.ts';
import { publishOrderUpdate } from '../orders/orderRows.ts';
import { takePayment } from '../orders/payeeActions.ts';
import { getClubBooking } from './readClubBookings.ts';
import { lockWeeksInScope } from './seriesWeeks.ts';

/** Divides the amount into one payment per week, so that a cancelled week returns its own money. */
export async function paySeries(
  context: Context,
  staff: Staff,
  bookingId: string,
  payment: RouteBody<'POST /clubs/:clubId/bookings/:bookingId/series-payments'>,
  idempotency?: IdempotentRequest,
): Promise<ClubBookingDetails> {
  await runIdempotentWrite(context, idempotency, async (transaction) => {
    await beginStaffWrite(transaction, staff);
    const { booking, weeks } = await lockWeeksInScope(
      transaction,
      staff.clubId,
      bookingId,
      'following',
    );
    const payableWeeks = listPayableWeeks(weeks, booking.customerId);
    const dueTetri = sumAmounts(payableWeeks);
    if (dueTetri !== (payment.expectedDueTetri ?? dueTetri))
      throw new ApiError('amount_due_changed', { dueTetri });
    assertWithinAmountDue(payment.amountTetri, dueTetri);

    const actor = { payee: 'club', actorId: staff.userId } as const;
    for (const { amountTetri, ...week } of takeAmount(payableWeeks, payment.amountTetri)) {
      await takePayment(transaction, week, actor, { amountTetri, method: payment.method });
      publishOrderUpdate(transaction, week);
    }
  });
  return getClubBooking(context, staff.clubId, bookingId);
}
