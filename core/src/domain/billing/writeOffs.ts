// A write-off covers only what would otherwise be unpaid, so it never creates money to return.
import {
  type Charge,
  computeBalance,
  type Ledger,
  type Payee,
  PAYEES,
  sumAmounts,
} from './ledger.ts';
import { computeKeptBalance } from './shareMoney.ts';

/** Sums what `payee` has written off, or else both payees. */
export function sumWriteOffs({ charges }: Pick<Ledger, 'charges'>, payee?: Payee): number {
  const writeOffs = charges.filter(({ kind }) => kind === 'write_off');
  return Math.abs(sumAmounts(writeOffs.filter((charge) => !payee || charge.payee === payee)));
}

/** Returns the charge that removes the part of `payee` from the amount due. */
export function planWriteOff(ledger: Ledger, payee: Payee): Charge[] {
  const { dueTetri } = computeBalance(ledger, payee);
  return dueTetri > 0 ? [{ kind: 'write_off', payee, amountTetri: -dueTetri }] : [];
}

/** Returns the charge that takes back what `payee` has written off, up to `maxTetri`. */
export function planWriteOffReversal(ledger: Ledger, payee: Payee, maxTetri = Infinity): Charge[] {
  const amountTetri = Math.min(sumWriteOffs(ledger, payee), maxTetri);
  return amountTetri > 0 ? [{ kind: 'write_off', payee, amountTetri }] : [];
}

/** Returns the charges that take back the part of each write-off that later lines have made excessive. */
export function planWriteOffReduction(ledger: Ledger): Charge[] {
  return PAYEES.flatMap((payee) =>
    planWriteOffReversal(ledger, payee, -computeKeptBalance(ledger, payee).dueTetri),
  );
}
