import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { planCancellationCharges, previewCancellation } from '../../src/domain/billing/fees.ts';
import { computeBalance, sumAmounts } from '../../src/domain/billing/ledger.ts';
import { planReturns } from '../../src/domain/billing/payments.ts';
import { findReplacedShare, listPayerEntries } from '../../src/domain/billing/shareMoney.ts';
import { computeShares, findSeatShare } from '../../src/domain/billing/shares.ts';
import { appendCharges, appendPayment, appendReturns, buildLedger } from './ledgers.ts';

const NOW = new Date(0);
const BOOKER_ID = 'booker';
const PLAYER_IDS = ['a', 'b', 'c', 'd', 'e'];

const buildSeat = (occupantId, seatIndex) => ({ occupantId, userId: occupantId, seatIndex });
const sumPaid = (order, shareId) => sumAmounts(listPayerEntries(order, shareId));
const replaceSeats = (order, seats) => ({ ...order, seating: { ...order.seating, seats } });
const updateShare = (order, id, change) => ({
  ...order,
  shares: order.shares.map((share) => (share.id === id ? { ...share, ...change } : share)),
});

function buildOrder(courtTetri, seatCount) {
  const occupantIds = [BOOKER_ID, ...PLAYER_IDS].slice(0, seatCount);
  return {
    ...buildLedger({ courtTetri }),
    userId: BOOKER_ID,
    status: 'confirmed',
    endsAt: new Date(1),
    seating: { seatCount, seats: occupantIds.map(buildSeat) },
    shares: PLAYER_IDS.map((id) => ({
      id,
      occupantId: id,
      seatCount,
      status: occupantIds.includes(id) ? 'active' : 'released',
    })),
  };
}

/** Each applies one action as the server does, or leaves the order unchanged if that is refused. */
const STEPS = {
  payShare: (order, { playerId, method }) => {
    const amountTetri = findSeatShare(computeShares(order, NOW), playerId)?.payableTetri;
    if (!amountTetri) return order;
    const paidOrder = appendPayment(order, { amountTetri, method, shareId: playerId });
    return updateShare(paidOrder, findReplacedShare(order, playerId)?.id, { status: 'released' });
  },
  payAsBooker: (order, { method, amountTetri }) =>
    appendPayment(order, {
      method,
      amountTetri: Math.min(amountTetri, Math.max(0, computeBalance(order).dueTetri)),
    }),
  leaveSeat: (order, { playerId, isLate }) => {
    const { seats } = order.seating;
    const nonReplacementIds = seats.map(({ occupantId }) => occupantId);
    if (!nonReplacementIds.includes(playerId)) return order;
    return replaceSeats(
      updateShare(order, playerId, { status: isLate ? 'retained' : 'released', nonReplacementIds }),
      seats.filter(({ occupantId }) => occupantId !== playerId),
    );
  },
  takeSeat: (order, { playerId }) => {
    const { seats, seatCount } = order.seating;
    if (seats.length === seatCount || seats.some(({ occupantId }) => occupantId === playerId))
      return order;
    return replaceSeats(updateShare(order, playerId, { status: 'active' }), [
      ...seats,
      buildSeat(playerId, seats.length),
    ]);
  },
  changePrice: (order, { amountTetri }) =>
    appendCharges(order, [
      {
        kind: 'adjustment',
        payee: 'club',
        amountTetri: amountTetri - computeBalance(order).priceTetri,
      },
    ]),
};

const anyStep = fc.record({
  name: fc.constantFrom('payShare', 'payShare', ...Object.keys(STEPS)),
  playerId: fc.constantFrom(...PLAYER_IDS),
  method: fc.constantFrom('card', 'credit', 'cash'),
  amountTetri: fc.nat(20_000),
  isLate: fc.boolean(),
});
const anyOrder = fc
  .tuple(fc.nat(20_000), fc.constantFrom(2, 4), fc.array(anyStep, { minLength: 4, maxLength: 20 }))
  .map(([priceTetri, seatCount, steps]) =>
    steps.reduce((order, step) => STEPS[step.name](order, step), buildOrder(priceTetri, seatCount)),
  );

test("the shares of a full match sum to the price, and only the booker's has the remainder", async () => {
  await fc.assert(
    fc.property(fc.nat(20_000), fc.constantFrom(2, 4), (priceTetri, seatCount) => {
      const shares = computeShares(buildOrder(priceTetri, seatCount), NOW);
      expect(sumAmounts(shares)).toBe(priceTetri);
      for (const share of shares.filter(({ isBooker }) => !isBooker))
        expect(share.payableTetri).toBe(Math.floor(priceTetri / seatCount));
    }),
  );
});

test('after the returns, nobody has paid more than their part, and no return was unnecessary', async () => {
  await fc.assert(
    fc.property(anyOrder, (order) => {
      const { priceTetri } = computeBalance(order);
      const settledOrder = appendReturns(order, planReturns(order));
      let bookerPartTetri = priceTetri;
      let claimTetri = 0;
      for (const { id, status, seatCount } of order.shares) {
        const partTetri = status === 'released' ? 0 : Math.floor(priceTetri / seatCount);
        expect(sumPaid(settledOrder, id)).toBeGreaterThanOrEqual(0);
        expect(sumPaid(settledOrder, id)).toBeLessThanOrEqual(partTetri);
        bookerPartTetri -= sumPaid(settledOrder, id);
        claimTetri += Math.min(partTetri, sumPaid(order, id));
      }
      expect(priceTetri - bookerPartTetri).toBe(Math.min(priceTetri, claimTetri));
      expect(sumPaid(settledOrder, null)).toBe(Math.min(bookerPartTetri, sumPaid(order, null)));
    }),
  );
});

test("making one payer's return leaves the other returns unchanged", async () => {
  await fc.assert(
    fc.property(anyOrder, (order) => {
      const plannedReturns = planReturns(order);
      for (const [index, plannedReturn] of plannedReturns.entries())
        expect(planReturns(appendReturns(order, [plannedReturn]))).toEqual(
          plannedReturns.toSpliced(index, 1),
        );
    }),
  );
});

test("a late cancellation returns all the other payers' money, and takes its fee from the booker", async () => {
  await fc.assert(
    fc.property(anyOrder, fc.boolean(), (order, chargesLateCancellations) => {
      const { priceTetri } = computeBalance(order);
      const { feeTetri, dueTetri, returns } = previewCancellation(order, {
        isFree: false,
        chargesLateCancellations,
      });
      const settledOrder = appendReturns(order, returns);
      expect(feeTetri).toBe(
        chargesLateCancellations ? priceTetri : Math.min(priceTetri, sumPaid(order, null)),
      );
      expect(PLAYER_IDS.filter((id) => sumPaid(settledOrder, id) !== 0)).toEqual([]);
      expect(sumPaid(settledOrder, null) + dueTetri).toBe(feeTetri);
    }),
  );
});

test.for([
  [false, [['a', 0]]],
  [
    true,
    [
      [BOOKER_ID, 1750],
      ['a', 0],
      ['b', 1750],
      ['c', 1750],
    ],
  ],
])(
  'a no-show leaves shares unpaid only if it costs the whole price (%s)',
  ([chargesLateCancellations, expected]) => {
    const order = STEPS.payShare(buildOrder(7000, 4), { playerId: 'a', method: 'card' });
    const charges = planCancellationCharges(order, 'no_show_fee', {
      isFree: false,
      chargesLateCancellations,
    });
    const shares = computeShares({ ...appendCharges(order, charges), isNoShow: true }, NOW);
    expect(shares.map(({ occupantId, unpaidTetri }) => [occupantId, unpaidTetri])).toEqual(
      expected,
    );
  },
);

test('a no-show returns what the end of the game would, and its waiver returns the rest', async () => {
  await fc.assert(
    fc.property(anyOrder, (order) => {
      const terms = { isFree: false, chargesLateCancellations: false };
      const missedOrder = appendCharges(
        order,
        planCancellationCharges(order, 'no_show_fee', terms),
      );
      expect(planReturns(missedOrder)).toEqual(planReturns(order));
      const waiver = {
        kind: 'waiver',
        payee: 'club',
        amountTetri: -computeBalance(missedOrder).feeTetri,
      };
      expect(sumAmounts(planReturns(appendCharges(missedOrder, [waiver])))).toBe(
        sumAmounts(order.entries),
      );
    }),
  );
});

test('the desk is offered no more than is due, and no share once the booker has paid all in cash', async () => {
  await fc.assert(
    fc.property(anyOrder, (order) => {
      const { priceTetri, dueTetri } = computeBalance(order);
      const shares = computeShares(order, NOW);
      expect(
        shares.reduce((totalTetri, share) => totalTetri + share.dueTetri, 0),
      ).toBeLessThanOrEqual(Math.max(0, dueTetri));
      const cashTetri = sumAmounts(
        listPayerEntries(order, null).filter(({ method }) => method === 'cash'),
      );
      for (const { payableTetri } of shares)
        expect(payableTetri).toBeLessThanOrEqual(Math.max(0, priceTetri - cashTetri));
    }),
  );
});
