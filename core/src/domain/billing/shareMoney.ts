// How much of the other players' money an order keeps. Shares pay only the club.
import { computeSeatShare } from '../matches.ts';
import {
  type Balance,
  computeBalance,
  type Entry,
  type Ledger,
  type Payee,
  type StoredShare,
  sumAmounts,
} from './ledger.ts';

/** A null `shareId` selects the customer's entries. */
export function listPayerEntries({ entries }: Ledger, shareId: string | null): Entry[] {
  return entries.filter((entry) => (entry.shareId ?? null) === shareId);
}

export function listPaidShareIds({ entries }: Ledger): string[] {
  return [...new Set(entries.flatMap(({ shareId }) => shareId ?? []))];
}

export function computeKeptAmount(ledger: Ledger, share: StoredShare | undefined): number {
  if (!share || share.status === 'released') return 0;
  const shareTetri = computeSeatShare(computeBalance(ledger).priceTetri, share.seatCount);
  return Math.min(shareTetri, sumAmounts(listPayerEntries(ledger, share.id)));
}

/** Returns what goes back to the holder of `shareId`, whether or not the order is overpaid. */
export function computeShareExcess(ledger: Ledger, shareId: string): number {
  const share = ledger.shares?.find(({ id }) => id === shareId);
  return sumAmounts(listPayerEntries(ledger, shareId)) - computeKeptAmount(ledger, share);
}

/** Like `computeBalance`, once the excess of every share has gone back. */
export function computeKeptBalance(ledger: Ledger, payee?: Payee): Balance {
  const balance = computeBalance(ledger, payee);
  const excessTetri = (payee === 'coach' ? [] : listPaidShareIds(ledger)).reduce(
    (totalTetri, shareId) => totalTetri + computeShareExcess(ledger, shareId),
    0,
  );
  return {
    ...balance,
    paidTetri: balance.paidTetri - excessTetri,
    dueTetri: balance.dueTetri + excessTetri,
  };
}

/** Returns the retained share that goes back once `occupantId` has paid their own. */
export function findReplacedShare(ledger: Ledger, occupantId: string): StoredShare | undefined {
  return ledger.shares?.find(
    (share) =>
      share.status === 'retained' &&
      !share.nonReplacementIds.includes(occupantId) &&
      computeKeptAmount(ledger, share) > 0,
  );
}
