import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { planCancellationCharges, planRestorationCharges } from '../../src/domain/billing/fees.ts';
import { computeBalance } from '../../src/domain/billing/ledger.ts';
import { planReturns } from '../../src/domain/billing/payments.ts';
import { divideLines } from '../../src/domain/billing/sources.ts';

const buildCharge = (kind, amountTetri) => ({ kind, amountTetri, payee: 'club' });
const buildEntry = (paymentId, amountTetri) => ({ paymentId, amountTetri, payee: 'club' });
const sumField = (lines, field) => lines.reduce((sum, line) => sum + line[field], 0);

function appendLines(ledger, { charges = [], entries = [] }) {
  const lines = divideLines({ charges, entries }, ledger);
  return {
    charges: [...ledger.charges, ...lines.charges],
    entries: [...ledger.entries, ...lines.entries],
  };
}

const BOOKING = divideLines({
  charges: [buildCharge('court', 7000), buildCharge('product', 2000)],
  entries: [],
});

test('covers the price before the products, and returns what is no longer charged', () => {
  const paidLedger = appendLines(BOOKING, {
    entries: [buildEntry('a', 5000), buildEntry('b', 4000)],
  });
  const { entries } = appendLines(paidLedger, {
    charges: [buildCharge('shortening', -3500)],
    entries: [buildEntry('b', -1500), buildEntry('b', -2000)],
  });
  expect(entries.map(({ productTetri }) => productTetri)).toEqual([0, 2000, 0, -1500]);
});

const isMissed = ({ charges }) =>
  sumField(
    charges.filter(({ kind }) => kind === 'reversal'),
    'amountTetri',
  ) !== 0;

const OPERATIONS = [
  (ledger, amountTetri) => ({
    charges: isMissed(ledger) ? [] : [buildCharge('product', amountTetri)],
  }),
  (ledger, amountTetri) => ({
    entries: [buildEntry(`payment${ledger.entries.length}`, amountTetri)],
  }),
  (ledger, amountTetri) => ({
    entries: planReturns(ledger).map((plan) =>
      buildEntry(plan.paymentId, -Math.min(amountTetri, plan.amountTetri)),
    ),
  }),
  (ledger, amountTetri) => ({
    charges: planCancellationCharges(ledger, 'no_show_fee', {
      isFree: amountTetri % 2 === 0,
      chargesLateCancellations: true,
    }),
  }),
  (ledger) => ({ charges: planRestorationCharges(ledger) }),
];

test('keeps the parts of every payment non-negative, and those of the charges equal to the balance', async () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...OPERATIONS), fc.integer({ min: 1, max: 9000 })),
    { minLength: 5, maxLength: 30 },
  );
  await fc.assert(
    fc.property(steps, (operations) => {
      let ledger = BOOKING;
      for (const [planLines, amountTetri] of operations) {
        ledger = appendLines(ledger, planLines(ledger, amountTetri));
        const { productTetri, feeTetri } = computeBalance(ledger);
        expect(sumField(ledger.charges, 'productTetri')).toBe(isMissed(ledger) ? 0 : productTetri);
        expect(sumField(ledger.charges, 'feeTetri')).toBe(feeTetri);
      }
      for (const entries of Map.groupBy(ledger.entries, ({ paymentId }) => paymentId).values()) {
        const [totalTetri, productTetri, feeTetri] = [
          'amountTetri',
          'productTetri',
          'feeTetri',
        ].map((field) => sumField(entries, field));
        expect(
          Math.min(productTetri, feeTetri, totalTetri - productTetri - feeTetri),
        ).toBeGreaterThanOrEqual(0);
      }
    }),
  );
});
