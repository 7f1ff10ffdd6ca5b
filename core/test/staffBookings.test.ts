import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { computePrice } from '../src/domain/pricing.ts';
import { computeChangedPrice } from '../src/domain/staffBookings.ts';

const RULES = [
  { start: 480, end: 1020, hourlyRateTetri: 5000 },
  { start: 1020, end: 1560, hourlyRateTetri: 7000 },
];
const generateGridMinute = (min, max) =>
  fc.integer({ min: min / 30, max: max / 30 }).map((step) => step * 30);
const startMinute = generateGridMinute(480, 1320);
const duration = generateGridMinute(30, 240);

function buildSpan(start, durationMinutes, overrides?) {
  const findListPrice = (from, to) => computePrice(RULES, { start: start + from, end: start + to });
  return {
    durationMinutes,
    findListPrice,
    priceTetri: findListPrice(0, durationMinutes),
    cardPaidTetri: 0,
    ...overrides,
  };
}

test('a move keeps any price', async () => {
  await fc.assert(
    fc.property(
      startMinute,
      startMinute,
      duration,
      fc.nat(100_000),
      (from, to, minutes, priceTetri) => {
        expect(
          computeChangedPrice(buildSpan(from, minutes, { priceTetri }), buildSpan(to, minutes)),
        ).toBe(priceTetri);
      },
    ),
  );
});

test('a booking at the list price stays at the list price after any change of duration', async () => {
  await fc.assert(
    fc.property(startMinute, duration, duration, (start, fromMinutes, toMinutes) => {
      const target = buildSpan(start, toMinutes);
      expect(computeChangedPrice(buildSpan(start, fromMinutes), target)).toBe(target.priceTetri);
    }),
  );
});

test('shortening keeps a discount in proportion, and stops at the card payment', () => {
  const target = buildSpan(1080, 60);
  expect(computeChangedPrice(buildSpan(1080, 120, { priceTetri: 4000 }), target)).toBe(2000);
  expect(computeChangedPrice(buildSpan(1080, 120, { cardPaidTetri: 10_500 }), target)).toBe(10_500);
});

test('an extension past closing time has no price', () => {
  expect(computeChangedPrice(buildSpan(1500, 60), buildSpan(1500, 90))).toBeUndefined();
});
