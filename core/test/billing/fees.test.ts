import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  computeCancellationFee,
  planCancellationCharges,
  planRestorationCharges,
  previewCancellation,
} from '../../src/domain/billing/fees.ts';
import { computeBalance, PAYEES, sumAmounts } from '../../src/domain/billing/ledger.ts';
import { anyLedger, appendCharges, buildLedger } from './ledgers.ts';

const anyTerms = fc.record({ isFree: fc.boolean(), chargesLateCancellations: fc.boolean() });
const anyFeeKind = fc.constantFrom('cancellation_fee', 'no_show_fee');

const applyCancellation = (ledger, feeKind, terms) =>
  appendCharges(ledger, planCancellationCharges(ledger, feeKind, terms));
const listBalances = (ledger) => PAYEES.map((payee) => computeBalance(ledger, payee));

test('a fee is 0 when free, the price if the club charges it, and otherwise never a debt', async () => {
  await fc.assert(
    fc.property(fc.nat(20_000), fc.nat(20_000), (priceTetri, paidTetri) => {
      const computeFee = (isFree, chargesLateCancellations) =>
        computeCancellationFee({ priceTetri, paidTetri }, { isFree, chargesLateCancellations });
      expect([computeFee(true, false), computeFee(true, true), computeFee(false, true)]).toEqual([
        0,
        0,
        priceTetri,
      ]);
      expect(computeFee(false, false)).toBe(paidTetri < priceTetri ? paidTetri : priceTetri);
    }),
  );
});

test("a cancellation replaces each payee's price with their fee, and a repeat adds nothing", async () => {
  await fc.assert(
    fc.property(anyLedger, anyFeeKind, anyTerms, (ledger, feeKind, terms) => {
      const cancelledLedger = applyCancellation(ledger, feeKind, terms);
      expect(listBalances(cancelledLedger)).toEqual(
        listBalances(ledger).map((balance) => {
          const feeTetri = computeCancellationFee(balance, terms);
          return {
            ...balance,
            feeTetri,
            totalTetri: feeTetri,
            dueTetri: feeTetri - balance.paidTetri,
          };
        }),
      );
      expect(planCancellationCharges(cancelledLedger, feeKind, terms)).toEqual([]);
    }),
  );
});

test('a cancellation after a no-show charges one fee', async () => {
  await fc.assert(
    fc.property(anyLedger, anyTerms, (ledger, terms) => {
      const missedLedger = applyCancellation(ledger, 'no_show_fee', { ...terms, isFree: false });
      expect(listBalances(applyCancellation(missedLedger, 'cancellation_fee', terms))).toEqual(
        listBalances(applyCancellation(ledger, 'cancellation_fee', terms)),
      );
    }),
  );
});

test('a restoration undoes any cancellation, and adds nothing to an order in force', async () => {
  await fc.assert(
    fc.property(anyLedger, anyFeeKind, anyTerms, (ledger, feeKind, terms) => {
      const cancelledLedger = applyCancellation(ledger, feeKind, terms);
      const restoredLedger = appendCharges(
        cancelledLedger,
        planRestorationCharges(cancelledLedger),
      );
      expect(listBalances(restoredLedger)).toEqual(listBalances(ledger));
      expect(planRestorationCharges(restoredLedger)).toEqual([]);
    }),
  );
});

test('a preview divides what was paid into the paid part of the fee and the returns', async () => {
  await fc.assert(
    fc.property(anyLedger, anyTerms, (ledger, terms) => {
      const { feeTetri, dueTetri, returns } = previewCancellation(ledger, terms);
      expect(feeTetri - dueTetri + sumAmounts(returns)).toBe(sumAmounts(ledger.entries));
    }),
  );
});

test('a waived fee stays waived at any new price, until the order is restored', async () => {
  const terms = { isFree: false, chargesLateCancellations: true };
  const missedLedger = applyCancellation(buildLedger({ courtTetri: 7000 }), 'no_show_fee', terms);
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 20_000 }), anyFeeKind, (priceTetri, feeKind) => {
      const repricedLedger = appendCharges(missedLedger, [
        { kind: 'waiver', payee: 'club', amountTetri: -7000 },
        { kind: 'adjustment', payee: 'club', amountTetri: priceTetri - 7000 },
      ]);
      const ledger = applyCancellation(repricedLedger, feeKind, terms);
      expect(computeBalance(ledger)).toMatchObject({ feeTetri: 0, dueTetri: 0 });
      expect(sumAmounts(planRestorationCharges(ledger))).toBe(priceTetri);
    }),
  );
});
