import { expect, vi } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createUnpaidBooking, LATE_TIME, payByCard } from '../support/orders.ts';

test.for([
  ['pending', () => Promise.resolve({ status: 'pending', providerRefundId: 'refund-1' })],
  ['rejected', () => Promise.resolve({ status: 'rejected' })],
  ['unanswered', () => Promise.reject(new Error('timeout'))],
])(
  'sends no second refund of a payment while the first is %s',
  async ([, answerRequest], { scenario, clock, payments }) => {
    const { desk, player, id } = await createUnpaidBooking(scenario);
    await payByCard(scenario, player, id, 7000);
    await desk.updateBooking(id, { priceTetri: 5000 });
    const requestRefund = vi.spyOn(payments, 'requestRefund').mockImplementation(answerRequest);
    const getRefundStatus = vi.spyOn(payments, 'getRefundStatus').mockResolvedValue('pending');
    const listRequestedAmounts = () =>
      requestRefund.mock.calls.map(([{ refundTetri }]) => refundTetri);
    const listPendingFlags = async () =>
      (await player.getOrder(id)).transfers.map(({ isPending }) => isPending);

    clock.setTime(LATE_TIME);
    await player.cancelBooking(id);
    await desk.waiveFee(id);
    clock.advanceMinutes(30);
    await scenario.runJobs();
    expect(new Set(listRequestedAmounts())).toEqual(new Set([2000]));
    expect(await listPendingFlags()).toEqual([false, true, true]);
    expect(await player.getOrder(id)).toMatchObject({
      paidTetri: 0,
      refunds: [{ amountTetri: 2000 }, { amountTetri: 5000 }],
      payment: { status: 'refund_pending' },
    });

    requestRefund.mockResolvedValue({ status: 'completed' });
    getRefundStatus.mockResolvedValue('completed');
    clock.advanceMinutes(30);
    await scenario.runJobs();
    expect(listRequestedAmounts().filter((amountTetri) => amountTetri !== 2000)).toEqual([5000]);
    expect(await listPendingFlags()).toEqual([false, false, false]);
    expect((await player.getOrder(id)).payment.status).toBe('refunded');
  },
);
