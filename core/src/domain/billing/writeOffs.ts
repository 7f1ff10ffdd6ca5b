// A write-off covers only what would otherwise be unpaid, so it never creates money to return.
import { type Charge, computeBalance, type Ledger, sumAmounts } from './ledger.ts';
import { computeKeptBalance } from './shareMoney.ts';

export function sumWriteOffs({ charges }: Pick<Ledger, 'charges'>): number {
  return Math.abs(sumAmounts(charges.filter(({ kind }) => kind === 'write_off')));
}

/** Returns the charge that removes the club's part of the amount due. A coach's part stays. */
export function planWriteOff(ledger: Ledger): Charge[] {
  const { dueTetri } = computeBalance(ledger, 'club');
  return dueTetri > 0 ? [{ kind: 'write_off', payee: 'club', amountTetri: -dueTetri }] : [];
}

/** Returns the charge that takes back what was written off, up to `maxTetri`. */
export function planWriteOffReversal(ledger: Ledger, maxTetri = Infinity): Charge[] {
  const amountTetri = Math.min(sumWriteOffs(ledger), maxTetri);
  return amountTetri > 0 ? [{ kind: 'write_off', payee: 'club', amountTetri }] : [];
}

/** Returns the charge that takes back the part of a write-off that later lines have made excessive. */
export function planWriteOffReduction(ledger: Ledger): Charge[] {
  return planWriteOffReversal(ledger, -computeKeptBalance(ledger, 'club').dueTetri);
}
