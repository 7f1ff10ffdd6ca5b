import { type Entry, hasAmount } from './ledger.ts';

/**
 * What a club and a coach hold of each other's money. An amount is negative if its holder has
 * returned money to a student after settling it.
 */
export type HeldAmounts = Readonly<{ heldByClubTetri: number; heldByCoachTetri: number }>;

/** Positive if the club owes the coach. */
export function computeCoachBalance({ heldByClubTetri, heldByCoachTetri }: HeldAmounts): number {
  return heldByClubTetri - heldByCoachTetri;
}

/** False for equal amounts too: their balance is 0, but the club's part is not yet revenue. */
export function isSettled({ heldByClubTetri, heldByCoachTetri }: HeldAmounts): boolean {
  return heldByClubTetri === 0 && heldByCoachTetri === 0;
}

/**
 * Returns the entries of a settlement in which the debtor pays `amountTetri`, at most the balance.
 * Opposite debts are always offset in full, and the club's money is settled before the coach's.
 */
export function planSettlement(
  heldAmounts: HeldAmounts,
  amountTetri: number,
): Pick<Entry, 'payee' | 'receivedBy' | 'amountTetri'>[] {
  const { heldByClubTetri, heldByCoachTetri } = heldAmounts;
  const balanceTetri = computeCoachBalance(heldAmounts);
  const sign = Math.sign(balanceTetri);
  const remainderTetri = Math.abs(balanceTetri) - amountTetri;
  const coachRemainderTetri = Math.min(remainderTetri, Math.max(0, sign * heldByClubTetri));
  const coachTetri = heldByClubTetri - sign * coachRemainderTetri;
  const clubTetri = heldByCoachTetri + sign * (remainderTetri - coachRemainderTetri);
  const entries = [
    { payee: 'club', receivedBy: 'coach', amountTetri: -clubTetri },
    { payee: 'club', receivedBy: 'club', amountTetri: clubTetri },
    { payee: 'coach', receivedBy: 'club', amountTetri: -coachTetri },
    { payee: 'coach', receivedBy: 'coach', amountTetri: coachTetri },
  ] as const;
  return entries.filter(hasAmount);
}
