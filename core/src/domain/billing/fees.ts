import {
  type Balance,
  type Charge,
  type ChargeKind,
  FEE_CHARGE_KINDS,
  hasAmount,
  type Ledger,
  type Payee,
  PAYEES,
  sumAmounts,
} from './ledger.ts';
import { planReturns } from './payments.ts';
import { computeKeptBalance } from './shareMoney.ts';
import { planWriteOffReduction } from './writeOffs.ts';

export type FeeTerms = Readonly<{
  isFree: boolean;
  /** The club's setting when a court was booked. */
  chargesLateCancellations: boolean;
}>;

type FeeKind = 'cancellation_fee' | 'no_show_fee';

/** Returns what a cancellation or a no-show costs, in tetri. */
export function computeCancellationFee(
  { priceTetri, paidTetri }: Pick<Balance, 'priceTetri' | 'paidTetri'>,
  { isFree, chargesLateCancellations }: FeeTerms,
): number {
  if (isFree) return 0;
  return chargesLateCancellations ? priceTetri : Math.min(priceTetri, paidTetri);
}

function sumCharges({ charges }: Ledger, payee: Payee, kind: ChargeKind): number {
  return sumAmounts(charges.filter((charge) => charge.payee === payee && charge.kind === kind));
}

/** Returns the charges that bring each payee's reversal and fees to the given sums, by default 0. */
function planChargeSums(
  ledger: Ledger,
  getSums: (payee: Payee) => Partial<Record<ChargeKind, number>>,
): Charge[] {
  return PAYEES.flatMap((payee) => {
    const sumByKind = getSums(payee);
    return (['reversal', ...FEE_CHARGE_KINDS] as const).map((kind) => ({
      kind,
      payee,
      amountTetri: (sumByKind[kind] ?? 0) - sumCharges(ledger, payee, kind),
    }));
  }).filter(hasAmount);
}

/**
 * Returns the charges that replace the price and the products with the fee. A payee's earlier waiver
 * covers their new fee. A cancellation releases every share, and a no-show keeps them.
 */
export function planCancellationCharges(
  ledger: Ledger,
  feeKind: FeeKind,
  terms: FeeTerms,
): Charge[] {
  const shares = feeKind === 'no_show_fee' ? ledger.shares : [];
  return planChargeSums(ledger, (payee) => {
    const balance = computeKeptBalance({ ...ledger, shares }, payee);
    const feeTetri = computeCancellationFee(balance, terms);
    const isWaived = sumCharges(ledger, payee, 'waiver') < 0;
    return {
      reversal: -(balance.priceTetri + balance.productTetri),
      [feeKind]: feeTetri,
      waiver: isWaived ? -feeTetri : 0,
    };
  });
}

/** Returns the charges that undo `planCancellationCharges`, so that the price is due again. */
export function planRestorationCharges(ledger: Ledger): Charge[] {
  return planChargeSums(ledger, () => ({}));
}

/** Returns the charges that take the unpaid part off each payee's fee. */
export function planFeeReductions(ledger: Ledger, kind: FeeKind): Charge[] {
  return PAYEES.map((payee) => {
    const { feeTetri, dueTetri } = computeKeptBalance(ledger, payee);
    return { kind, payee, amountTetri: -Math.min(feeTetri, Math.max(0, dueTetri)) };
  }).filter(hasAmount);
}

/** Returns the fee of a cancellation, the part of it that would be unpaid, and what would go back. */
export function previewCancellation(ledger: Ledger, terms: FeeTerms) {
  const charges = [
    ...ledger.charges,
    ...planCancellationCharges(ledger, 'cancellation_fee', terms),
  ];
  const cancelledLedger = { charges, entries: ledger.entries, shares: [] };
  charges.push(...planWriteOffReduction(cancelledLedger));
  const { feeTetri, dueTetri } = computeKeptBalance(cancelledLedger);
  return { feeTetri, dueTetri: Math.max(0, dueTetri), returns: planReturns(cancelledLedger) };
}
