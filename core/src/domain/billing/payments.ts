import {
  computeBalance,
  hasAmount,
  type Ledger,
  type Payee,
  type PayeeAmount,
  PAYEES,
  type PaymentSource,
  returnsAutomatically,
  sumAmounts,
} from './ledger.ts';
import { computeKeptBalance, computeShareExcess, listPaidShareIds } from './shareMoney.ts';

/** Divides a payment so that it covers the club's charges first. Any excess is the last payee's. */
export function allocatePayment(ledger: Ledger, amountTetri: number): PayeeAmount[] {
  const hasCoach = ledger.charges.some(({ payee }) => payee === 'coach');
  const clubDueTetri = Math.max(0, computeBalance(ledger, 'club').dueTetri);
  const clubTetri = hasCoach ? Math.min(amountTetri, clubDueTetri) : amountTetri;
  const parts: PayeeAmount[] = [
    { payee: 'club', amountTetri: clubTetri },
    { payee: 'coach', amountTetri: amountTetri - clubTetri },
  ];
  return parts.filter(hasAmount);
}

/** Returns the most that credit can pay: what is due to the club, and never a coach's part. */
export function computeCreditPayable(ledger: Ledger): number {
  const clubDueTetri = computeBalance(ledger, 'club').dueTetri;
  return Math.max(0, Math.min(clubDueTetri, computeBalance(ledger).dueTetri));
}

/** Divides a payment that replaces one of `ledger`, so that each payee keeps their part of it. */
export function allocateReplacement(
  ledger: Ledger,
  replacedParts: readonly PayeeAmount[],
  amountTetri: number,
): PayeeAmount[] {
  const keptParts = takeAmount(replacedParts, amountTetri);
  const parts = [...keptParts, ...allocatePayment(ledger, amountTetri - sumAmounts(keptParts))];
  return PAYEES.map((payee) => ({
    payee,
    amountTetri: sumAmounts(parts.filter((part) => part.payee === payee)),
  })).filter(hasAmount);
}

/** The money of one payment that goes back. `amountTetri` is the sum of `parts`, and positive. */
export type PlannedReturn = PaymentSource & Readonly<{ amountTetri: number; parts: PayeeAmount[] }>;

type HeldPayment = Readonly<{
  source: PaymentSource;
  heldTetriByPayee: Record<Payee, number>;
  returnedTetriByPayee: Record<Payee, number>;
}>;

/** Returns the payments, newest first, with what each still holds. */
function listHeldPayments({ entries }: Ledger): HeldPayment[] {
  const paymentById = new Map<string, HeldPayment>();
  for (const {
    paymentId,
    payerId,
    shareId = null,
    method,
    receivedBy,
    payee,
    amountTetri,
  } of entries) {
    const payment = paymentById.get(paymentId) ?? {
      source: { paymentId, payerId, shareId, method, receivedBy },
      heldTetriByPayee: { club: 0, coach: 0 },
      returnedTetriByPayee: { club: 0, coach: 0 },
    };
    payment.heldTetriByPayee[payee] += amountTetri;
    paymentById.set(paymentId, payment);
  }
  return [...paymentById.values()].reverse();
}

/** Moves up to `maxTetri` of the money of `payee` from held to returned, in the order of `payments`. */
function takeReturn(payments: readonly HeldPayment[], payee: Payee, maxTetri: number): void {
  let remainingTetri = Math.max(0, maxTetri);
  for (const { heldTetriByPayee, returnedTetriByPayee } of payments) {
    const amountTetri = Math.min(heldTetriByPayee[payee], remainingTetri);
    heldTetriByPayee[payee] -= amountTetri;
    returnedTetriByPayee[payee] += amountTetri;
    remainingTetri -= amountTetri;
  }
}

/**
 * Returns to each other payer the excess of their share, and to the customer the rest of each payee's
 * overpayment, from the newest payments first. What exceeds the customer's payments is the others'.
 */
export function planReturns(ledger: Ledger): PlannedReturn[] {
  const payments = listHeldPayments(ledger);
  const listPayerPayments = (shareId: string | null) =>
    payments.filter(({ source }) => source.shareId === shareId);
  for (const shareId of listPaidShareIds(ledger))
    takeReturn(listPayerPayments(shareId), 'club', computeShareExcess(ledger, shareId));
  for (const payee of PAYEES)
    takeReturn(
      [...listPayerPayments(null), ...payments],
      payee,
      -computeKeptBalance(ledger, payee).dueTetri,
    );

  return payments
    .map(({ source, returnedTetriByPayee }) => {
      const parts = PAYEES.map((payee) => ({
        payee,
        amountTetri: returnedTetriByPayee[payee],
      })).filter(hasAmount);
      return { ...source, parts, amountTetri: sumAmounts(parts) };
    })
    .filter(hasAmount);
}

export function isCustomerMoney({ shareId }: Pick<PaymentSource, 'shareId'>): boolean {
  return !shareId;
}

/** Returns the amount due once the other payers have had their returns. A negative one is the customer's. */
export function computeCustomerDue(ledger: Ledger): number {
  return (
    computeBalance(ledger).dueTetri +
    sumAmounts(planReturns(ledger).filter(({ shareId }) => shareId))
  );
}

export function planAutomaticReturns(ledger: Ledger): PlannedReturn[] {
  return planReturns(ledger).filter(({ method }) => returnsAutomatically(method));
}

/** Returns the first `amountTetri` of `lines`, whose amounts are positive. */
export function takeAmount<Line extends { amountTetri: number }>(
  lines: readonly Line[],
  amountTetri: number,
): Line[] {
  let remainingTetri = amountTetri;
  return lines
    .map((line) => {
      const takenTetri = Math.min(line.amountTetri, remainingTetri);
      remainingTetri -= takenTetri;
      return { ...line, amountTetri: takenTetri };
    })
    .filter(hasAmount);
}
