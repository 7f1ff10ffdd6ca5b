import { DESK_PAYMENT_METHODS } from '../../enums.ts';
import type { SeatCount } from '../matches.ts';

/** In the order in which a payment covers their charges. */
export const PAYEES = ['club', 'coach'] as const;
export type Payee = (typeof PAYEES)[number];

/** The operator receives card payments. */
export const RECEIVERS = ['operator', ...PAYEES] as const;
export type Receiver = (typeof RECEIVERS)[number];

/** Money that came by these returns by itself. Its receiver records any other return. */
export const AUTOMATIC_RETURN_METHODS = ['card', 'credit'] as const;

export const LEDGER_METHODS = [...AUTOMATIC_RETURN_METHODS, ...DESK_PAYMENT_METHODS] as const;
export type LedgerMethod = (typeof LEDGER_METHODS)[number];

export function returnsAutomatically(
  method: string,
): method is (typeof AUTOMATIC_RETURN_METHODS)[number] {
  return AUTOMATIC_RETURN_METHODS.some((automaticMethod) => automaticMethod === method);
}

/** These sum to the agreed price, also after a cancellation. */
export const PRICE_CHARGE_KINDS = [
  'court',
  'coaching',
  'credit',
  'extension',
  'shortening',
  'adjustment',
] as const;
export const FEE_CHARGE_KINDS = ['cancellation_fee', 'no_show_fee', 'waiver'] as const;
/** A `reversal` takes the price and the products off an order that is cancelled or missed. */
export const CHARGE_KINDS = [
  ...PRICE_CHARGE_KINDS,
  'product',
  'reversal',
  ...FEE_CHARGE_KINDS,
  'write_off',
] as const;
export type ChargeKind = (typeof CHARGE_KINDS)[number];

export type PayeeAmount = Readonly<{ payee: Payee; amountTetri: number }>;

export type Charge = PayeeAmount &
  Readonly<{
    kind: ChargeKind;
    /** The time that an `extension` adds or, if negative, takes off the latest one. */
    durationMinutes?: number | null;
    productId?: string | null;
    productName?: string | null;
    /** The units that a `product` charge adds or, if negative, takes off. */
    quantity?: number | null;
  }>;

/** How a payment arrived, and so how its money returns. */
export type PaymentSource = Readonly<{
  paymentId: string;
  /** The account that paid in the app. Null for a payment in person. */
  payerId: string | null;
  /** The other player's share that it pays. Any other payment is the customer's. */
  shareId?: string | null;
  method: LedgerMethod;
  receivedBy: Receiver;
}>;

/** One payee's part of a payment or, if negative, of its return or reversal. */
export type Entry = PayeeAmount & PaymentSource;

/**
 * The holder of an `active` share has a seat. One who left late is `retained` until a replacement
 * pays. All the money of a `released` share goes back.
 */
export const SHARE_STATUSES = ['active', 'retained', 'released'] as const;
export type ShareStatus = (typeof SHARE_STATUSES)[number];

export type StoredShare = Readonly<{
  id: string;
  occupantId: string;
  seatCount: SeatCount;
  status: ShareStatus;
  isPaidDirectly: boolean;
  /** The occupants who were seated when a `retained` share's holder left, or have replaced another. */
  nonReplacementIds: readonly string[];
}>;

/** An order's charges, entries and shares, each oldest first. An absent share counts as released. */
export type Ledger = Readonly<{
  charges: readonly Charge[];
  entries: readonly Entry[];
  shares?: readonly StoredShare[];
}>;

export function sumAmounts(lines: readonly { amountTetri: number }[]): number {
  return lines.reduce((totalTetri, { amountTetri }) => totalTetri + amountTetri, 0);
}

/** Returns what `charges` take off an order's total, or 0 if they raise it. */
export function sumReduction(charges: readonly Charge[]): number {
  return Math.max(0, -sumAmounts(charges));
}

export function negateAmounts<Line extends PayeeAmount>(lines: readonly Line[]): Line[] {
  return lines.map((line) => ({ ...line, amountTetri: -line.amountTetri }));
}

export function hasAmount({ amountTetri }: { amountTetri: number }): boolean {
  return amountTetri !== 0;
}

/** Returns the balance with `payee`, or else of the whole order. A negative `dueTetri` is money to return. */
export function computeBalance({ charges, entries }: Ledger, payee?: Payee) {
  const isIncluded = (line: PayeeAmount) => payee === undefined || line.payee === payee;
  const sumCharges = (kinds: readonly ChargeKind[]) =>
    sumAmounts(charges.filter((charge) => isIncluded(charge) && kinds.includes(charge.kind)));
  const totalTetri = sumCharges(CHARGE_KINDS);
  const paidTetri = sumAmounts(entries.filter(isIncluded));
  return {
    priceTetri: sumCharges(PRICE_CHARGE_KINDS),
    productTetri: sumCharges(['product']),
    feeTetri: sumCharges(FEE_CHARGE_KINDS),
    totalTetri,
    paidTetri,
    dueTetri: totalTetri - paidTetri,
  };
}

export type Balance = ReturnType<typeof computeBalance>;

/** Divides a signed amount due into two amounts that are never negative. */
export function splitAmountDue(dueTetri: number) {
  return { dueTetri: Math.max(0, dueTetri), overpaidTetri: Math.max(0, -dueTetri) };
}
