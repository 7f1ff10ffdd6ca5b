import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumAmounts } from '../../src/domain/billing/ledger.ts';
import { planSettlement } from '../../src/domain/billing/settlements.ts';

const heldTetri = fc.integer({ min: -20, max: 20 });

test('a settlement moves exactly amountTetri, and leaves only the rest of the balance held', async () => {
  await fc.assert(
    fc.property(heldTetri, heldTetri, fc.nat(), (heldByClubTetri, heldByCoachTetri, seed) => {
      const balanceTetri = heldByClubTetri - heldByCoachTetri;
      const amountTetri = seed % (Math.abs(balanceTetri) + 1);
      const entries = planSettlement({ heldByClubTetri, heldByCoachTetri }, amountTetri);
      const sumEntries = (payee, receivedBy) =>
        sumAmounts(
          entries.filter((entry) => entry.payee === payee && entry.receivedBy === receivedBy),
        );

      expect(sumEntries('club', 'club') + sumEntries('club', 'coach')).toBe(0);
      expect(sumEntries('coach', 'club') + sumEntries('coach', 'coach')).toBe(0);
      const clubReceiptTetri = sumEntries('club', 'club') + sumEntries('coach', 'club');
      expect(clubReceiptTetri + Math.sign(balanceTetri) * amountTetri).toBe(0);
      expect(
        Math.abs(heldByClubTetri + sumEntries('coach', 'club')) +
          Math.abs(heldByCoachTetri + sumEntries('club', 'coach')),
      ).toBe(Math.abs(balanceTetri) - amountTetri);
    }),
  );
});
