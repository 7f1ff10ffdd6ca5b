// Divides the club's charges and entries into the price, products and fees. A line is divided once,
// when it is written, so a past date's figures never change.
import { type Charge, computeBalance, type Entry, type Ledger, sumAmounts } from './ledger.ts';
import { takeAmount } from './payments.ts';

/** The price of a credit purchase is `credit`, and that of any other order is `courts`. */
export const REVENUE_SOURCES = ['courts', 'credit', 'products', 'fees'] as const;
export type RevenueSource = (typeof REVENUE_SOURCES)[number];

/** The parts of a line's amount. The remainder is the price. */
export type SourceParts = Readonly<{ productTetri: number; feeTetri: number }>;

export type DividedLedger = Pick<Ledger, 'charges'> &
  Readonly<{ entries: readonly (Entry & SourceParts)[] }>;

/** In the order in which a payment covers them. */
const PART_NAMES = ['priceTetri', 'productTetri', 'feeTetri'] as const;
type PartName = (typeof PART_NAMES)[number];

function sumClubCharges(charges: readonly Charge[]): Record<PartName, number> {
  const balance = computeBalance({ charges, entries: [] }, 'club');
  const isReversed = sumAmounts(charges.filter(({ kind }) => kind === 'reversal')) !== 0;
  return isReversed ? { ...balance, priceTetri: 0, productTetri: 0 } : balance;
}

function sumClubEntries(entries: DividedLedger['entries']): Record<PartName, number> {
  const sums = { priceTetri: 0, productTetri: 0, feeTetri: 0 };
  for (const { payee, amountTetri, productTetri, feeTetri } of entries) {
    if (payee !== 'club') continue;
    sums.priceTetri += amountTetri - productTetri - feeTetri;
    sums.productTetri += productTetri;
    sums.feeTetri += feeTetri;
  }
  return sums;
}

function divideCharge(earlierCharges: readonly Charge[], charge: Charge): SourceParts {
  const previousSums = sumClubCharges(earlierCharges);
  const { productTetri, feeTetri } = sumClubCharges([...earlierCharges, charge]);
  return {
    productTetri: productTetri - previousSums.productTetri,
    feeTetri: feeTetri - previousSums.feeTetri,
  };
}

function listParts(getAmount: (name: PartName) => number) {
  return PART_NAMES.map((name) => ({ name, amountTetri: Math.max(0, getAmount(name)) }));
}

/**
 * A payment covers what is unpaid. A return or a reversal takes back the parts of its own payment,
 * first those that are no longer charged.
 */
function divideEntry({ charges, entries }: DividedLedger, entry: Entry): SourceParts {
  if (entry.payee !== 'club') return { productTetri: 0, feeTetri: 0 };
  const chargedSums = sumClubCharges(charges);
  const paidSums = sumClubEntries(entries);
  const paymentSums = sumClubEntries(
    entries.filter(({ paymentId }) => paymentId === entry.paymentId),
  );
  const getOverpaidAmount = (name: PartName) =>
    Math.min(paymentSums[name], Math.max(0, paidSums[name] - chargedSums[name]));
  const availableParts =
    entry.amountTetri > 0
      ? listParts((name) => chargedSums[name] - paidSums[name])
      : [
          ...listParts(getOverpaidAmount),
          ...listParts((name) => paymentSums[name] - getOverpaidAmount(name)),
        ];
  const parts = takeAmount(availableParts, Math.abs(entry.amountTetri)).map((part) => ({
    ...part,
    amountTetri: Math.sign(entry.amountTetri) * part.amountTetri,
  }));
  const sumPart = (partName: PartName) => sumAmounts(parts.filter(({ name }) => name === partName));
  return { productTetri: sumPart('productTetri'), feeTetri: sumPart('feeTetri') };
}

/** Adds `SourceParts` to each of `newLines`, which follow those of `ledger`. */
export function divideLines<NewCharge extends Charge, NewEntry extends Entry>(
  newLines: Readonly<{ charges: readonly NewCharge[]; entries: readonly NewEntry[] }>,
  ledger: DividedLedger = { charges: [], entries: [] },
) {
  const charges: (NewCharge & SourceParts)[] = [];
  const entries: (NewEntry & SourceParts)[] = [];
  const getCurrentLedger = () => ({
    charges: [...ledger.charges, ...charges],
    entries: [...ledger.entries, ...entries],
  });
  for (const charge of newLines.charges)
    charges.push({ ...charge, ...divideCharge(getCurrentLedger().charges, charge) });
  for (const entry of newLines.entries)
    entries.push({ ...entry, ...divideEntry(getCurrentLedger(), entry) });
  return { charges, entries };
}
