import type { Interval } from '../intervals.ts';
import { type Charge, computeBalance, type Ledger, sumAmounts } from './ledger.ts';

type PricedSpan = Readonly<{
  durationMinutes: number;
  /** Returns the list price of the minutes [`start`, `end`) from the booking's start, if it has one. */
  findListPrice: (start: number, end: number) => number | undefined;
}>;

/** What staff typed instead of the list price: the booking's total, or the price of the added time. */
export type TypedPrices = Readonly<{ priceTetri?: number; extensionPriceTetri?: number }>;

type Segment = { kind: 'extension' | 'shortening'; amountTetri: number; durationMinutes: number };

/** Returns the extensions that have not been reverted, oldest first. */
function listExtensions(charges: readonly Charge[]): Segment[] {
  const extensions: Segment[] = [];
  for (const { kind, amountTetri, durationMinutes } of charges) {
    if (kind !== 'extension' || !durationMinutes) continue;
    const latestExtension = durationMinutes < 0 ? extensions.pop() : undefined;
    const extension = {
      kind,
      amountTetri: amountTetri + (latestExtension?.amountTetri ?? 0),
      durationMinutes: durationMinutes + (latestExtension?.durationMinutes ?? 0),
    };
    if (extension.durationMinutes > 0) extensions.push(extension);
  }
  return extensions;
}

/** Returns the share of `interval` that lies before `minute`: by list price, or else by time. */
function computeShareBefore(
  { findListPrice }: PricedSpan,
  { start, end }: Interval,
  minute: number,
): number {
  if (minute === start) return 0;
  const listPriceTetri = findListPrice(start, end);
  return listPriceTetri
    ? (findListPrice(start, minute) ?? 0) / listPriceTetri
    : (minute - start) / (end - start);
}

/** Takes time off the latest extensions first, then off the original booking. */
function planShortening(ledger: Ledger, span: PricedSpan, targetMinutes: number): Charge[] {
  const extensions = listExtensions(ledger.charges);
  const originalSegment: Segment = {
    kind: 'shortening',
    amountTetri: Math.max(0, computeBalance(ledger).priceTetri - sumAmounts(extensions)),
    durationMinutes: extensions.reduce(
      (minutes, { durationMinutes }) => minutes - durationMinutes,
      span.durationMinutes,
    ),
  };
  const charges: Charge[] = [];
  let end = span.durationMinutes;
  for (const { kind, amountTetri, durationMinutes } of [originalSegment, ...extensions].reverse()) {
    if (end <= targetMinutes) break;
    const start = end - durationMinutes;
    const newEnd = Math.max(start, targetMinutes);
    const remainingTetri = Math.round(
      amountTetri * computeShareBefore(span, { start, end }, newEnd),
    );
    charges.push({
      kind,
      payee: 'club',
      amountTetri: remainingTetri - amountTetri,
      durationMinutes: newEnd - end,
    });
    end = start;
  }
  return charges;
}

/**
 * Returns the charges of a change by staff, or `undefined` if the added time has neither a list
 * price nor a typed one. A move keeps the price.
 */
export function planRepricing(
  ledger: Ledger,
  currentSpan: PricedSpan,
  targetSpan: PricedSpan,
  typedPrices: TypedPrices = {},
): Charge[] | undefined {
  const { priceTetri } = computeBalance(ledger);
  const charges = planShortening(ledger, currentSpan, targetSpan.durationMinutes);
  const durationMinutes = targetSpan.durationMinutes - currentSpan.durationMinutes;
  if (durationMinutes > 0) {
    const amountTetri =
      typedPrices.extensionPriceTetri ??
      (typedPrices.priceTetri === undefined
        ? targetSpan.findListPrice(currentSpan.durationMinutes, targetSpan.durationMinutes)
        : Math.max(0, typedPrices.priceTetri - priceTetri));
    if (amountTetri === undefined) return undefined;
    charges.push({ kind: 'extension', payee: 'club', amountTetri, durationMinutes });
  }
  const computedTetri = priceTetri + sumAmounts(charges);
  const adjustmentTetri = (typedPrices.priceTetri ?? Math.max(0, computedTetri)) - computedTetri;
  if (adjustmentTetri !== 0)
    charges.push({ kind: 'adjustment', payee: 'club', amountTetri: adjustmentTetri });
  return charges;
}
