import type { PayeeSummary } from '@padel/core/contract/payouts.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { getLocalDate } from '@padel/core/domain/timeZones.ts';
import type { Context, Transaction } from '../../context.ts';
import { mapConstraintErrors } from '../../database/mapConstraintErrors.ts';
import { ApiError } from '../../http/ApiError.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { logAdminAction } from '../adminLog/logAdminAction.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { addOrderlessTransfer } from '../ledger/writeLedger.ts';
import { getAdminTimeZone } from '../users/cities.ts';
import { lockActingUser } from '../users/locks.ts';
import { getPayee, getPayoutBalance, lockPayee } from './payees.ts';

type PayoutRequest = RouteBody<'POST /admin/payees/:payeeId/payouts'> & { payeeId: string };

/** A coach has no business day of their own, so their payout takes the administrator's date. */
async function describePayee({ db, now }: Transaction, { id, kind }: PayeeSummary) {
  return kind === 'club'
    ? { clubId: id, businessDate: getBusinessDate(await getClub(db, id), now) }
    : { coachId: id, businessDate: getLocalDate(now, await getAdminTimeZone(db)) };
}

export async function recordPayout(
  context: Context,
  adminId: string,
  { payeeId, amountTetri, bankReference }: PayoutRequest,
  idempotency: IdempotentRequest | undefined,
) {
  const id = await runIdempotentWrite(context, idempotency, async (transaction, transferId) => {
    await lockActingUser(transaction, adminId);
    const payee = await getPayee(transaction.db, payeeId);
    await lockPayee(transaction, payeeId);
    const maxTetri = Math.max(0, await getPayoutBalance(transaction.db, payeeId));
    if (amountTetri > maxTetri)
      throw new ApiError('payout_exceeds_balance', { field: 'amountTetri', maxTetri });

    await addOrderlessTransfer(transaction, {
      ...(await describePayee(transaction, payee)),
      transferId,
      kind: 'payout',
      method: 'transfer',
      bankReference,
      actorId: adminId,
      entries: [{ payee: payee.kind, receivedBy: 'operator', amountTetri: -amountTetri }],
    }).catch(
      mapConstraintErrors(
        { ledger_entries_unique_bank_reference: 'bank_reference_used' },
        { field: 'bankReference' },
      ),
    );
    const targetKind = payee.kind === 'club' ? 'club' : 'user';
    await logAdminAction(transaction, {
      adminId,
      action: 'payoutRecorded',
      targetKind,
      targetId: payeeId,
    });
    transaction.publishUpdate(`${targetKind}:${payeeId}`);
  });
  return { id, balanceTetri: await getPayoutBalance(context.db, payeeId) };
}
