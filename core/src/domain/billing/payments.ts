import {
  computeBalance,
  type Entry,
  hasAmount,
  type Ledger,
  type PayeeAmount,
  PAYEES,
  type PaymentSource,
  returnsAutomatically,
  sumAmounts,
} from './ledger.ts';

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

/** Takes each payee's overpayment from the newest payments that still hold money of theirs. */
export function planReturns(ledger: Ledger): PlannedReturn[] {
  const overpaidTetriByPayee = {
    club: -computeBalance(ledger, 'club').dueTetri,
    coach: -computeBalance(ledger, 'coach').dueTetri,
  };
  const entriesByPaymentId = new Map<string, [Entry, ...Entry[]]>();
  for (const entry of ledger.entries) {
    const earlierEntries = entriesByPaymentId.get(entry.paymentId);
    entriesByPaymentId.set(entry.paymentId, earlierEntries ? [...earlierEntries, entry] : [entry]);
  }

  const plannedReturns: PlannedReturn[] = [];
  for (const entries of [...entriesByPaymentId.values()].reverse()) {
    const parts: PayeeAmount[] = [];
    for (const payee of PAYEES) {
      const remainingTetri = sumAmounts(entries.filter((entry) => entry.payee === payee));
      const amountTetri = Math.min(remainingTetri, overpaidTetriByPayee[payee]);
      if (amountTetri <= 0) continue;
      overpaidTetriByPayee[payee] -= amountTetri;
      parts.push({ payee, amountTetri });
    }
    const [{ paymentId, payerId, method, receivedBy }] = entries;
    plannedReturns.push({
      paymentId,
      payerId,
      method,
      receivedBy,
      parts,
      amountTetri: sumAmounts(parts),
    });
  }
  return plannedReturns.filter(hasAmount);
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
