import type { Precondition } from '@padel/core/contract/primitives.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { addCreditEntries, lockCreditBalance } from '../ledger/writeCredit.ts';
import { announceCreditChange } from '../orders/notifyCustomer.ts';

type CreditCorrection = RouteBody<'PUT /clubs/:clubId/customers/:customerId/credit'> & {
  customerId: string;
};

export async function correctCredit(
  context: Context,
  staff: Staff,
  correction: CreditCorrection,
  idempotency?: IdempotentRequest,
): Promise<void> {
  const { clubId, userId: actorId } = staff;
  const { customerId, reason } = correction;
  await runIdempotentWrite(context, idempotency, async (transaction) => {
    const club = await beginStaffWrite(transaction, staff);
    const { creditTetri } = await lockCreditBalance(transaction, clubId, customerId);
    assertUnchanged({ creditTetri }, correction);
    const amountTetri = correction.creditTetri - creditTetri;
    if (amountTetri === 0) return;
    const entry = { kind: 'correction', customerId, amountTetri, reason } as const;
    await addCreditEntries(transaction, club, [entry], actorId);
    await announceCreditChange(
      transaction,
      { clubId, customerId },
      'bookings.creditCorrected',
      actorId,
    );
  });
}

/** Records that the linked account is the person who bought the record's credit. */
export function confirmLink(
  context: Context,
  staff: Staff,
  customerId: string,
  precondition: Precondition,
): Promise<void> {
  const { clubId, userId: actorId } = staff;
  return runTransaction(context, async (transaction) => {
    await beginStaffWrite(transaction, staff);
    const { phone, userId, creditUserId } = await lockCreditBalance(
      transaction,
      clubId,
      customerId,
    );
    assertUnchanged({ phone }, precondition);
    if (!userId) throw new ApiError('customer_not_linked');
    if (creditUserId === userId) return;
    await transaction.db
      .updateTable('customers')
      .set({ creditUserId: userId })
      .where('id', '=', customerId)
      .execute();
    await announceCreditChange(
      transaction,
      { clubId, customerId },
      'bookings.creditConfirmed',
      actorId,
    );
  });
}
