import {
  AUTOMATIC_RETURN_METHODS,
  returnsAutomatically,
} from '@padel/core/domain/billing/ledger.ts';
import { planAutomaticReturns } from '@padel/core/domain/billing/payments.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { processRows } from '../../processRows.ts';
import { HAS_PENDING_RETURNS, LEDGER_SELECTIONS, selectPaidSum } from '../ledger/readLedger.ts';
import { refundOverpayment } from '../ledger/transfers.ts';
import { notifyCustomer } from './notifyCustomer.ts';
import { lockOrder, publishOrderUpdate } from './orderRows.ts';
import { announceShareReturns, refundShares } from './shares/shareReturns.ts';

/** Returns overpaid card money and credit once an order has ended. Until then its price may rise again. */
export async function refundEndedOrders(context: Context, now: Date): Promise<void> {
  const ledgers = await context.db
    .selectFrom('orders')
    .select(['id', ...LEDGER_SELECTIONS])
    .where(HAS_PENDING_RETURNS)
    .where((eb) => eb('endsAt', '<=', now).or('status', '=', 'cancelled'))
    .where(selectPaidSum(AUTOMATIC_RETURN_METHODS), '>', 0)
    .execute();
  const overpaidOrders = ledgers.filter((ledger) => planAutomaticReturns(ledger).length > 0);
  await processRows(context, overpaidOrders, ({ id }) =>
    runTransaction(context, async (transaction) => {
      const order = await lockOrder(transaction, id);
      publishOrderUpdate(transaction, order);
      const shareReturns = await refundShares(transaction, order, null, ({ method }) =>
        returnsAutomatically(method),
      );
      await announceShareReturns(transaction, order, shareReturns);
      const params = await refundOverpayment(transaction, order, null);
      if (params.refundTetri + params.creditReturnTetri === 0) return;
      const type =
        params.refundTetri > 0 ? 'bookings.overpaymentRefunded' : 'bookings.overpaymentCredited';
      await notifyCustomer(transaction, order, { type, params });
    }),
  );
}
