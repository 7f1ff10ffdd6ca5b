import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { previewCancellation } from '../../src/domain/billing/fees.ts';
import { computeBalance } from '../../src/domain/billing/ledger.ts';
import { planWriteOff, planWriteOffReversal } from '../../src/domain/billing/writeOffs.ts';
import { anyLedger, appendCharges } from './ledgers.ts';

const applyWriteOff = (ledger) => appendCharges(ledger, planWriteOff(ledger));

test("a write-off clears only the club's amount due, and its reversal restores it", async () => {
  await fc.assert(
    fc.property(anyLedger, (ledger) => {
      const newLedger = applyWriteOff(ledger);
      expect(computeBalance(newLedger, 'club').dueTetri).toBe(
        Math.min(0, computeBalance(ledger, 'club').dueTetri),
      );
      expect(computeBalance(newLedger, 'coach')).toEqual(computeBalance(ledger, 'coach'));
      expect(computeBalance(appendCharges(newLedger, planWriteOffReversal(newLedger)))).toEqual(
        computeBalance(ledger),
      );
    }),
  );
});

test('a write-off does not change what a later cancellation returns', async () => {
  const anyTerms = fc.record({ isFree: fc.boolean(), chargesLateCancellations: fc.boolean() });
  await fc.assert(
    fc.property(anyLedger, anyTerms, (ledger, terms) => {
      expect(previewCancellation(applyWriteOff(ledger), terms).returns).toEqual(
        previewCancellation(ledger, terms).returns,
      );
    }),
  );
});
