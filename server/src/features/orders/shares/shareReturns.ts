import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { type PlannedReturn, planReturns } from '@padel/core/domain/billing/payments.ts';
import { sumReturnsByRoute } from '@padel/core/i18n/cancellations.ts';
import type { Transaction } from '../../../context.ts';
import type { ShareReturn } from '../../../events.ts';
import type { OrderRow } from '../../../orderHandlers.ts';
import { notifyAboutSubject, type SubjectMessage } from '../../clubs/notifyAboutSubject.ts';
import { getLedger } from '../../ledger/readLedger.ts';
import { recordAutomaticReturns } from '../../ledger/transfers.ts';
import type { SharedOrder } from './readShares.ts';

/** Only the holder's own action names the method, which other players may not see. */
function recordReturnEffects(
  { recordEffect }: Transaction,
  { userId, displayName: name }: SharedOrder['shares'][number],
  returns: PlannedReturn[],
  actorId: string | null,
): void {
  const amountTetri = sumAmounts(returns);
  if (!userId) recordEffect({ type: 'guestShareReturned', params: { amountTetri } });
  else if (userId !== actorId)
    recordEffect({ type: 'shareReturned', params: { name, amountTetri } });
  else
    for (const params of sumReturnsByRoute(returns))
      recordEffect({ type: 'ownShareReturned', params });
}

/**
 * Makes the automatic returns of the locked order's shares, among those that `isIncluded` selects.
 * The caller notifies of the result, which also names what goes back in person.
 */
export async function refundShares(
  transaction: Transaction,
  order: OrderRow,
  actorId: string | null,
  isIncluded: (plannedReturn: PlannedReturn) => boolean = () => true,
): Promise<ShareReturn[]> {
  const ledger = await getLedger(transaction.db, order.id);
  const plannedReturns = planReturns(ledger).filter(isIncluded);
  const shareReturns: ShareReturn[] = [];
  for (const share of ledger.shares) {
    const returns = plannedReturns.filter(({ shareId }) => shareId === share.id);
    if (returns.length === 0) continue;
    recordReturnEffects(transaction, share, returns, actorId);
    const { refundTetri, creditReturnTetri } = await recordAutomaticReturns(
      transaction,
      order,
      returns,
      actorId,
    );
    const balanceTetri = refundTetri + creditReturnTetri - sumAmounts(returns);
    const params = { cardReturnTetri: refundTetri, creditReturnTetri, balanceTetri };
    shareReturns.push({ userId: share.userId, matchId: share.matchId, params });
  }
  return shareReturns;
}

/** The notification links to the match, since only the booker can open the booking. */
export function notifyAboutShare(
  transaction: Transaction,
  { clubId, startsAt }: Pick<OrderRow, 'clubId' | 'startsAt'>,
  { userId, matchId }: Pick<ShareReturn, 'userId' | 'matchId'>,
  message: SubjectMessage,
): Promise<void> {
  const subject = { clubId, startsAt, path: `/matches/${matchId}` };
  return notifyAboutSubject(transaction, [userId], subject, {
    ...message,
    subject: `shares:${matchId}`,
  });
}

/** Notifies of returns that no other notification names. */
export async function announceShareReturns(
  transaction: Transaction,
  order: Pick<OrderRow, 'clubId' | 'startsAt'>,
  shareReturns: readonly ShareReturn[],
): Promise<void> {
  for (const { params, ...holder } of shareReturns)
    await notifyAboutShare(transaction, order, holder, { type: 'matches.shareReturned', params });
}
