import type { PayeeSummary } from '@padel/core/contract/payouts.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { getLocalDate } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { selectValue } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { logAdminAction } from '../adminLog/logAdminAction.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { addOrderlessTransfer, reverseOrderlessTransfer } from '../ledger/writeLedger.ts';
import { getAdminTimeZone } from '../users/cities.ts';
import { lockActingUser } from '../users/locks.ts';
import { getPayee, getPayoutBalance, IS_UNREVERSED_PAYOUT, lockPayee } from './payees.ts';

type PayoutRequest = RouteBody<'POST /admin/payees/:payeeId/payouts'> & { payeeId: string };

/** Locks the payee. A coach has no business day of their own, so they take the administrator's date. */
async function beginPayoutWrite(transaction: Transaction, adminId: string, payeeId: string) {
  const { db, now } = transaction;
  await lockActingUser(transaction, adminId);
  const payee = await getPayee(db, payeeId);
  await lockPayee(transaction, payeeId);
  return payee.kind === 'club'
    ? {
        payee,
        owner: { clubId: payeeId },
        businessDate: getBusinessDate(await getClub(db, payeeId), now),
      }
    : {
        payee,
        owner: { coachId: payeeId },
        businessDate: getLocalDate(now, await getAdminTimeZone(db)),
      };
}

async function logPayoutAction(
  transaction: Transaction,
  adminId: string,
  { id: targetId, kind }: PayeeSummary,
  action: 'payoutRecorded' | 'payoutReversed',
): Promise<void> {
  const targetKind = kind === 'club' ? 'club' : 'user';
  await logAdminAction(transaction, { adminId, action, targetKind, targetId });
  transaction.publishUpdate(`${targetKind}:${targetId}`);
}

/** A reversal frees the reference, so the payee's lock keeps it unique, and no index does. */
function isBankReferenceUsed(db: Database, payeeId: string, bankReference: string) {
  return selectValue(
    db,
    sql<boolean>`exists (select from ledger_entries where payee_id = ${payeeId}
      and ${IS_UNREVERSED_PAYOUT} and lower(bank_reference) = lower(${bankReference}))`,
  );
}

export async function recordPayout(
  context: Context,
  adminId: string,
  { payeeId, amountTetri, bankReference }: PayoutRequest,
  idempotency: IdempotentRequest | undefined,
) {
  const id = await runIdempotentWrite(context, idempotency, async (transaction, transferId) => {
    const { payee, owner, businessDate } = await beginPayoutWrite(transaction, adminId, payeeId);
    const maxTetri = Math.max(0, await getPayoutBalance(transaction.db, payeeId));
    if (amountTetri > maxTetri)
      throw new ApiError('payout_exceeds_balance', { field: 'amountTetri', maxTetri });
    if (await isBankReferenceUsed(transaction.db, payeeId, bankReference))
      throw new ApiError('bank_reference_used', { field: 'bankReference' });

    await addOrderlessTransfer(transaction, {
      ...owner,
      transferId,
      kind: 'payout',
      method: 'transfer',
      bankReference,
      actorId: adminId,
      businessDate,
      entries: [{ payee: payee.kind, receivedBy: 'operator', amountTetri: -amountTetri }],
    });
    await logPayoutAction(transaction, adminId, payee, 'payoutRecorded');
  });
  return { id, balanceTetri: await getPayoutBalance(context.db, payeeId) };
}

export function reversePayout(
  context: Context,
  adminId: string,
  { payeeId, transferId, reason }: { payeeId: string; transferId: string; reason: string },
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { payee, owner, businessDate } = await beginPayoutWrite(transaction, adminId, payeeId);
    const isReversed = await reverseOrderlessTransfer(
      transaction,
      { ...owner, transferId, kind: 'payout' },
      { reason, actorId: adminId, businessDate },
    );
    if (isReversed) await logPayoutAction(transaction, adminId, payee, 'payoutReversed');
  });
}
