import * as fc from 'fast-check';
import { negateAmounts } from '../../src/domain/billing/ledger.ts';
import { allocatePayment } from '../../src/domain/billing/payments.ts';

export const appendCharges = (ledger, charges) => ({
  ...ledger,
  charges: [...ledger.charges, ...charges],
});

export function appendPayment(ledger, payment) {
  const source = {
    paymentId: `payment-${ledger.entries.length}`,
    payerId: null,
    method: 'cash',
    receivedBy: 'club',
    ...payment,
  };
  const entries = allocatePayment(ledger, payment.amountTetri).map((part) => ({
    ...source,
    ...part,
  }));
  return { ...ledger, entries: [...ledger.entries, ...entries] };
}

export function appendReturns(ledger, plannedReturns) {
  const entries = plannedReturns.flatMap(({ parts, ...source }) =>
    negateAmounts(parts).map((part) => ({ ...source, ...part })),
  );
  return { ...ledger, entries: [...ledger.entries, ...entries] };
}

/** Returns an unpaid order's ledger. A booking has no `coachTetri`, and a lesson at an external club no `courtTetri`. */
export function buildLedger({ courtTetri, coachTetri }) {
  const charges = [
    { kind: 'court', payee: 'club', amountTetri: courtTetri },
    { kind: 'coaching', payee: 'coach', amountTetri: coachTetri },
  ];
  return { charges: charges.filter(({ amountTetri }) => amountTetri !== undefined), entries: [] };
}

const anyPrice = fc.nat(20_000);

const anyPayment = fc
  .tuple(
    fc.integer({ min: 1, max: 15_000 }),
    fc.constantFrom(
      ['card', 'operator'],
      ['cash', 'club'],
      ['transfer', 'club'],
      ['cash', 'coach'],
    ),
  )
  .map(([amountTetri, [method, receivedBy]]) => ({ amountTetri, method, receivedBy }));

/** A booking or lesson that is unpaid, partly paid or overpaid. */
export const anyLedger = fc
  .tuple(
    fc.oneof(
      fc.record({ courtTetri: anyPrice }),
      fc.record({ coachTetri: anyPrice }),
      fc.record({ courtTetri: anyPrice, coachTetri: anyPrice }),
    ),
    fc.array(anyPayment, { maxLength: 5 }),
  )
  .map(([prices, payments]) => payments.reduce(appendPayment, buildLedger(prices)));
