import {
  type Balance,
  type Charge,
  type ChargeKind,
  computeBalance,
  FEE_CHARGE_KINDS,
  hasAmount,
  type Ledger,
  PAYEES,
  sumAmounts,
} from './ledger.ts';
import { planReturns } from './payments.ts';

export type FeeTerms = Readonly<{
  isFree: boolean;
  /** The club's setting when a court was booked. */
  chargesLateCancellations: boolean;
}>;

export type FeeKind = 'cancellation_fee' | 'no_show_fee';

/** Returns what a cancellation or a no-show costs, in tetri. */
export function computeCancellationFee(
  { priceTetri, paidTetri }: Pick<Balance, 'priceTetri' | 'paidTetri'>,
  { isFree, chargesLateCancellations }: FeeTerms,
): number {
  if (isFree) return 0;
  return chargesLateCancellations ? priceTetri : Math.min(priceTetri, paidTetri);
}

/** Returns the charges that bring each payee's reversal and fees to the given sums, by default 0. */
function planChargeSums(
  ledger: Ledger,
  getSums: (balance: Balance) => Partial<Record<ChargeKind, number>>,
): Charge[] {
  return PAYEES.flatMap((payee) => {
    const sumByKind = getSums(computeBalance(ledger, payee));
    return (['reversal', ...FEE_CHARGE_KINDS] as const).map((kind) => {
      const charges = ledger.charges.filter(
        (charge) => charge.payee === payee && charge.kind === kind,
      );
      return { kind, payee, amountTetri: (sumByKind[kind] ?? 0) - sumAmounts(charges) };
    });
  }).filter(hasAmount);
}

/** Returns the charges that replace the price with the fee. */
export function planCancellationCharges(
  ledger: Ledger,
  feeKind: FeeKind,
  terms: FeeTerms,
): Charge[] {
  return planChargeSums(ledger, (balance) => ({
    reversal: -balance.priceTetri,
    [feeKind]: computeCancellationFee(balance, terms),
  }));
}

/** Returns the charges that undo `planCancellationCharges`, so that the price is due again. */
export function planRestorationCharges(ledger: Ledger): Charge[] {
  return planChargeSums(ledger, () => ({}));
}

/** Returns the charges that take the unpaid part off each payee's fee. */
export function planFeeReductions(ledger: Ledger, kind: FeeKind): Charge[] {
  return PAYEES.map((payee) => {
    const { feeTetri, dueTetri } = computeBalance(ledger, payee);
    return { kind, payee, amountTetri: -Math.min(feeTetri, Math.max(0, dueTetri)) };
  }).filter(hasAmount);
}

/** Returns the fee of a cancellation, the part of it that would be unpaid, and what would go back. */
export function previewCancellation(ledger: Ledger, terms: FeeTerms) {
  const charges = [
    ...ledger.charges,
    ...planCancellationCharges(ledger, 'cancellation_fee', terms),
  ];
  const cancelledLedger = { charges, entries: ledger.entries };
  const { feeTetri, dueTetri } = computeBalance(cancelledLedger);
  return { feeTetri, dueTetri: Math.max(0, dueTetri), returns: planReturns(cancelledLedger) };
}
