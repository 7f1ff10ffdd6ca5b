import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeBalance } from '../../src/domain/billing/ledger.ts';
import { planRepricing } from '../../src/domain/billing/repricing.ts';
import { computePrice } from '../../src/domain/pricing.ts';
import { appendCharges, buildLedger } from './ledgers.ts';

const RULES = [
  { start: 480, end: 1020, hourlyRateTetri: 5000 },
  { start: 1020, end: 1560, hourlyRateTetri: 7000 },
];
const generateGridMinute = (min, max) =>
  fc.integer({ min: min / 30, max: max / 30 }).map((step) => step * 30);
const anyStart = generateGridMinute(480, 1320);
const anyDuration = generateGridMinute(30, 240);
const anyPrice = fc.nat(100_000);

function buildSpan(start, durationMinutes) {
  const findListPrice = (from, to) => computePrice(RULES, { start: start + from, end: start + to });
  return { durationMinutes, findListPrice };
}

/** Applies `changes` in turn to a booking, by default at the list price, and returns its price after each. */
function listPrices(booking, changes) {
  let span = buildSpan(booking.start, booking.durationMinutes);
  let ledger = buildLedger({
    courtTetri: booking.priceTetri ?? span.findListPrice(0, span.durationMinutes),
  });
  return changes.map(
    ({ start = booking.start, durationMinutes = span.durationMinutes, ...typedPrices }) => {
      const targetSpan = buildSpan(start, durationMinutes);
      ledger = appendCharges(ledger, planRepricing(ledger, span, targetSpan, typedPrices));
      span = targetSpan;
      return computeBalance(ledger).priceTetri;
    },
  );
}

const toChange = (durationMinutes) => ({ durationMinutes });

test('a move keeps any price, also into closed time', async () => {
  await fc.assert(
    fc.property(
      anyStart,
      generateGridMinute(0, 1800),
      anyDuration,
      anyPrice,
      (start, targetStart, durationMinutes, priceTetri) => {
        expect(
          listPrices({ start, durationMinutes, priceTetri }, [{ start: targetStart }]),
        ).toEqual([priceTetri]);
      },
    ),
  );
});

test('a booking at the list price stays at the list price after any changes of duration', async () => {
  await fc.assert(
    fc.property(
      anyStart,
      anyDuration,
      fc.array(anyDuration),
      (start, durationMinutes, durationsMinutes) => {
        expect(listPrices({ start, durationMinutes }, durationsMinutes.map(toChange))).toEqual(
          durationsMinutes.map((minutes) => computePrice(RULES, { start, end: start + minutes })),
        );
      },
    ),
  );
});

test('the agreed price returns with the original duration, after any moves and extensions', async () => {
  const anyChange = fc.record({
    start: anyStart,
    durationMinutes: generateGridMinute(60, 240),
    extensionPriceTetri: fc.option(anyPrice, { nil: undefined }),
  });
  await fc.assert(
    fc.property(anyStart, anyPrice, fc.array(anyChange), (start, priceTetri, changes) => {
      const booking = { start, durationMinutes: 60, priceTetri };
      expect(listPrices(booking, [...changes, toChange(60)]).at(-1)).toBe(priceTetri);
    }),
  );
});

test('a typed total is the price, and shortening then keeps it between 0 and that total', async () => {
  const anyChange = fc.record({ durationMinutes: anyDuration, priceTetri: anyPrice });
  await fc.assert(
    fc.property(anyStart, fc.array(anyChange, { minLength: 1 }), (start, changes) => {
      const prices = listPrices({ start, durationMinutes: 60 }, [...changes, toChange(30)]);
      const shortenedTetri = prices.pop();
      expect(prices).toEqual(changes.map(({ priceTetri }) => priceTetri));
      expect(shortenedTetri).toSatisfy(Number.isInteger);
      expect(shortenedTetri).toBeGreaterThanOrEqual(0);
      expect(shortenedTetri).toBeLessThanOrEqual(prices.at(-1));
    }),
  );
});

test('shortening reverses the latest extension first, then prorates a discount', () => {
  const booking = { start: 1080, durationMinutes: 120, priceTetri: 4000 };
  const extensions = [toChange(150), { durationMinutes: 210, extensionPriceTetri: 1000 }];
  expect(listPrices(booking, [...extensions, ...[180, 150, 60].map(toChange)])).toEqual([
    7500, 8500, 8000, 7500, 2000,
  ]);
});

test('an extension past closing time has no price', () => {
  expect(
    planRepricing(buildLedger({ courtTetri: 7000 }), buildSpan(1500, 60), buildSpan(1500, 90)),
  ).toBeUndefined();
});
