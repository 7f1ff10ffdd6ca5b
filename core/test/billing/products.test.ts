import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  planCancellationCharges,
  planRestorationCharges,
  previewCancellation,
} from '../../src/domain/billing/fees.ts';
import { computeBalance, sumAmounts } from '../../src/domain/billing/ledger.ts';
import { buildProductCharge, listProductLines } from '../../src/domain/billing/products.ts';
import { anyLedger, appendCharges } from './ledgers.ts';

const RACKET = { id: 'racket', name: 'Racket rental', priceTetri: 1000 };

const anyTerms = fc.record({ isFree: fc.boolean(), chargesLateCancellations: fc.boolean() });

test("a product's line has the last quantity that was set, and the sum of its charges", async () => {
  await fc.assert(
    fc.property(fc.array(fc.nat(5)), (quantities) => {
      const charges = quantities.map((quantity, index) =>
        buildProductCharge({ ...RACKET, quantity: quantity - (quantities[index - 1] ?? 0) }),
      );
      const quantity = quantities.at(-1) ?? 0;
      expect(listProductLines(charges)).toEqual(quantity > 0 ? [{ ...RACKET, quantity }] : []);
      expect(sumAmounts(charges)).toBe(RACKET.priceTetri * quantity);
    }),
  );
});

test("products change neither a cancellation's fee nor its returns, and a restoration charges them again", async () => {
  await fc.assert(
    fc.property(anyLedger, anyTerms, fc.integer({ min: 1, max: 9 }), (ledger, terms, quantity) => {
      const productLedger = appendCharges(ledger, [buildProductCharge({ ...RACKET, quantity })]);
      expect(previewCancellation(productLedger, terms)).toEqual(previewCancellation(ledger, terms));

      const missedLedger = appendCharges(
        productLedger,
        planCancellationCharges(productLedger, 'no_show_fee', terms),
      );
      const restoredLedger = appendCharges(missedLedger, planRestorationCharges(missedLedger));
      expect(computeBalance(restoredLedger)).toEqual(computeBalance(productLedger));
    }),
  );
});
