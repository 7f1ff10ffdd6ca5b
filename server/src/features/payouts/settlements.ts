import type { CoachBalance } from '@padel/core/contract/payouts.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { planSettlement } from '@padel/core/domain/billing/settlements.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { assertCanReverseTransfer } from '../ledger/shiftMembership.ts';
import { addOrderlessTransfer, reverseOrderlessTransfer } from '../ledger/writeLedger.ts';
import { getCoachBalance } from './coachBalances.ts';
import { lockPayee } from './payees.ts';

type SettlementRequest = RouteBody<'POST /clubs/:clubId/coach-balances/:coachId/settlements'> & {
  coachId: string;
};

export async function recordSettlement(
  context: Context,
  staff: Staff,
  request: SettlementRequest,
  idempotency: IdempotentRequest | undefined,
): Promise<CoachBalance> {
  const { coachId, method } = request;
  const parties = { clubId: staff.clubId, coachId };
  await runIdempotentWrite(context, idempotency, async (transaction, transferId) => {
    const club = await beginStaffWrite(transaction, staff);
    await lockPayee(transaction, coachId);
    const { balanceTetri, ...heldAmounts } = await getCoachBalance(transaction.db, parties);
    if (balanceTetri !== request.expectedBalanceTetri)
      throw new ApiError('coach_balance_changed', { balanceTetri });
    const maxTetri = Math.abs(balanceTetri);
    const { amountTetri = maxTetri } = request;
    if (amountTetri > maxTetri)
      throw new ApiError('settlement_exceeds_balance', { field: 'amountTetri', maxTetri });
    const entries = planSettlement(heldAmounts, amountTetri);
    if (entries.length === 0) throw new ApiError('nothing_to_settle');

    await addOrderlessTransfer(transaction, {
      ...parties,
      transferId,
      kind: 'settlement',
      orderKind: 'lesson',
      method,
      actorId: staff.userId,
      businessDate: getBusinessDate(club, transaction.now),
      entries,
    });
    transaction.publishUpdate(`user:${coachId}`);
  });
  return getCoachBalance(context.db, parties);
}

export function reverseSettlement(
  context: Context,
  staff: Staff,
  { coachId, transferId, reason }: { coachId: string; transferId: string; reason: string },
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const club = await beginStaffWrite(transaction, staff);
    await lockPayee(transaction, coachId);
    await assertCanReverseTransfer(transaction, staff, { orderId: null, transferId });
    await reverseOrderlessTransfer(
      transaction,
      { clubId: club.id, coachId, transferId, kind: 'settlement' },
      { reason, actorId: staff.userId, businessDate: getBusinessDate(club, transaction.now) },
    );
    transaction.publishUpdate(`user:${coachId}`);
  });
}
