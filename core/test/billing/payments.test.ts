import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeBalance, PAYEES, sumAmounts } from '../../src/domain/billing/ledger.ts';
import { allocatePayment, planReturns } from '../../src/domain/billing/payments.ts';
import { anyLedger, appendCharges, appendPayment, appendReturns, buildLedger } from './ledgers.ts';

/** A ledger whose club price staff have lowered by a percentage after its payments. */
const anyRepricedLedger = fc.tuple(anyLedger, fc.nat(100)).map(([ledger, percent]) => {
  const amountTetri = -Math.floor((computeBalance(ledger, 'club').priceTetri * percent) / 100);
  return appendCharges(ledger, [{ kind: 'adjustment', payee: 'club', amountTetri }]);
});

test("the amount due is charges minus entries, and the sum of the payees' amounts", async () => {
  await fc.assert(
    fc.property(anyRepricedLedger, (ledger) => {
      const balance = computeBalance(ledger);
      expect(balance.dueTetri).toBe(sumAmounts(ledger.charges) - sumAmounts(ledger.entries));
      const [club, coach] = PAYEES.map((payee) => computeBalance(ledger, payee));
      for (const [name, amountTetri] of Object.entries(balance))
        expect(club[name] + coach[name]).toBe(amountTetri);
    }),
  );
});

test('a cancelled order keeps its agreed price, and totals its fee', () => {
  const ledger = appendCharges(
    appendPayment(buildLedger({ courtTetri: 7000 }), { amountTetri: 3000 }),
    [
      { kind: 'reversal', payee: 'club', amountTetri: -7000 },
      { kind: 'cancellation_fee', payee: 'club', amountTetri: 2000 },
    ],
  );
  expect(computeBalance(ledger)).toEqual({
    priceTetri: 7000,
    productTetri: 0,
    feeTetri: 2000,
    totalTetri: 2000,
    paidTetri: 3000,
    dueTetri: -1000,
  });
});

test('a payment is allocated in full, and reaches the coach only once the club is paid', async () => {
  await fc.assert(
    fc.property(anyRepricedLedger, fc.integer({ min: 1, max: 40_000 }), (ledger, amountTetri) => {
      const parts = allocatePayment(ledger, amountTetri);
      expect(sumAmounts(parts)).toBe(amountTetri);
      expect(parts.filter((part) => part.amountTetri <= 0)).toEqual([]);

      const oldDueTetri = computeBalance(ledger, 'club').dueTetri;
      const isLesson = ledger.charges.some(({ payee }) => payee === 'coach');
      const minDueTetri = isLesson ? Math.min(0, oldDueTetri) : -Infinity;
      expect(computeBalance(appendPayment(ledger, { amountTetri }), 'club').dueTetri).toBe(
        Math.max(minDueTetri, oldDueTetri - amountTetri),
      );
    }),
  );
});

test("returns remove exactly each payee's overpayment, and never exceed their payment", async () => {
  await fc.assert(
    fc.property(anyRepricedLedger, (ledger) => {
      const plannedReturns = planReturns(ledger);
      for (const payee of PAYEES) {
        expect(computeBalance(appendReturns(ledger, plannedReturns), payee).dueTetri).toBe(
          Math.max(0, computeBalance(ledger, payee).dueTetri),
        );
      }
      for (const { paymentId, method, receivedBy, parts } of plannedReturns) {
        for (const { payee, amountTetri } of parts) {
          const payment = ledger.entries.find(
            (entry) => entry.paymentId === paymentId && entry.payee === payee,
          );
          expect(payment).toMatchObject({ method, receivedBy });
          expect(amountTetri).toBeLessThanOrEqual(payment.amountTetri);
        }
      }
    }),
  );
});

test('making any one of the planned returns leaves the others unchanged', async () => {
  await fc.assert(
    fc.property(anyRepricedLedger, (ledger) => {
      const plannedReturns = planReturns(ledger);
      for (const [index, plannedReturn] of plannedReturns.entries())
        expect(planReturns(appendReturns(ledger, [plannedReturn]))).toEqual(
          plannedReturns.toSpliced(index, 1),
        );
    }),
  );
});

test('an overpayment returns from the newest payment first', () => {
  const ledger = [
    { amountTetri: 5000, method: 'transfer' },
    { amountTetri: 2000, method: 'card' },
    { amountTetri: 1500, method: 'cash' },
  ].reduce(appendPayment, buildLedger({ courtTetri: 6000 }));
  expect(planReturns(ledger)).toMatchObject([
    { method: 'cash', amountTetri: 1500 },
    { method: 'card', amountTetri: 1000 },
  ]);
});
