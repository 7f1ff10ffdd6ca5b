import { computeBalance, returnsAutomatically } from '@padel/core/domain/billing/ledger.ts';
import { isCustomerMoney, planReturns } from '@padel/core/domain/billing/payments.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { sumReturnsByRoute } from '@padel/core/i18n/cancellations.ts';
import type { Transaction } from '../../context.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { getSharedOrder } from '../orders/shares/readShares.ts';

/** Records what the booker's move has done to the money and the deadline of `oldBooking`. */
export async function recordMoveEffects(
  { db, now, recordEffect }: Transaction,
  { timeZone }: Club,
  oldBooking: OrderRow & { priceTetri: number },
): Promise<void> {
  const order = await getSharedOrder(db, oldBooking.id);
  const { priceTetri, dueTetri } = computeBalance(order);
  if (priceTetri !== oldBooking.priceTetri) {
    recordEffect({
      type: 'bookingRepriced',
      params: { oldPriceTetri: oldBooking.priceTetri, priceTetri },
    });
    if (dueTetri > 0 && dueTetri !== priceTetri)
      recordEffect({ type: 'differenceDue', params: { dueTetri } });
    const returns = planReturns(order);
    for (const params of sumReturnsByRoute(returns.filter(isCustomerMoney)))
      recordEffect({
        type: returnsAutomatically(params.route) ? 'moneyReturnedAfterEnd' : 'moneyReturned',
        params,
      });
    if (!returns.every(isCustomerMoney)) recordEffect({ type: 'shareExcessReturned', params: {} });
  }

  const deadline = order.freeCancellationUntil;
  if (deadline < now) recordEffect({ type: 'freeCancellationLost', params: {} });
  else if (deadline.getTime() !== oldBooking.freeCancellationUntil.getTime())
    recordEffect({
      type: 'freeCancellationMoved',
      params: { deadline: formatTimestamp(deadline, timeZone) },
    });
}
