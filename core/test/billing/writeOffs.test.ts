import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { previewCancellation } from '../../src/domain/billing/fees.ts';
import { computeBalance, PAYEES } from '../../src/domain/billing/ledger.ts';
import { planWriteOff, planWriteOffReversal } from '../../src/domain/billing/writeOffs.ts';
import { anyLedger, appendCharges } from './ledgers.ts';

const applyWriteOff = (ledger, payee) => appendCharges(ledger, planWriteOff(ledger, payee));

test.for([PAYEES, PAYEES.toReversed()])(
  "the %s's write-off clears their amount due and not the %s's, and its reversal restores it",
  async ([payee, otherPayee]) => {
    await fc.assert(
      fc.property(anyLedger, (ledger) => {
        const newLedger = applyWriteOff(ledger, payee);
        expect(computeBalance(newLedger, payee).dueTetri).toBe(
          Math.min(0, computeBalance(ledger, payee).dueTetri),
        );
        expect(computeBalance(newLedger, otherPayee)).toEqual(computeBalance(ledger, otherPayee));
        expect(
          computeBalance(appendCharges(newLedger, planWriteOffReversal(newLedger, payee))),
        ).toEqual(computeBalance(ledger));
      }),
    );
  },
);

test.for(PAYEES)(
  "the %s's write-off does not change what a later cancellation returns",
  async (payee) => {
    const anyTerms = fc.record({ isFree: fc.boolean(), chargesLateCancellations: fc.boolean() });
    await fc.assert(
      fc.property(anyLedger, anyTerms, (ledger, terms) => {
        expect(previewCancellation(applyWriteOff(ledger, payee), terms).returns).toEqual(
          previewCancellation(ledger, terms).returns,
        );
      }),
    );
  },
);
