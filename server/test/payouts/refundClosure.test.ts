import { expect } from 'vitest';
import { bookPaidLesson, cancelLesson } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { createFailingRefund } from '../support/moderation.ts';
import { createSettlementScenario } from '../support/payouts.ts';
import { buildTbilisiTime, FRIDAY } from '../support/slots.ts';

const listRefunds = async (admin, query?) =>
  (await admin.callApi('GET /admin/failing-refunds', { query })).items;

/** Resolves to the error code of a refused closure, or to `undefined`. */
const closeRefund = async (admin, { refundId }) =>
  (await admin.sendRequest('PUT /admin/refunds/:refundId/closure', { params: { refundId } })).error
    ?.code;

const retryRefund = (admin, { id: paymentId }) =>
  admin.callApi('POST /admin/failing-refunds/:paymentId/attempts', { params: { paymentId } });

async function createRejectedRefund(server, scenario) {
  const admin = await scenario.createAdmin();
  const { club, player } = await createFrontDesk(scenario);
  await createFailingRefund(server, scenario, club, player);
  const [refund] = await listRefunds(admin);
  return { admin, refund };
}

test('makes no attempt after a closure, and tells a second administrator not to repay', async ({
  server,
  scenario,
  clock,
  payments,
}) => {
  const { admin, refund } = await createRejectedRefund(server, scenario);
  expect(refund.isClosable).toBe(true);
  expect(await closeRefund(admin, refund)).toBeUndefined();
  expect(await closeRefund(admin, refund)).toBeUndefined();
  expect(await closeRefund(await scenario.createAdmin(), refund)).toBe('refund_already_completed');

  clock.advanceMinutes(60);
  await scenario.runJobs();
  await retryRefund(admin, refund);
  expect(payments.listRefunds()).toEqual([]);
  expect(await listRefunds(admin)).toEqual([]);
  expect(await listRefunds(admin, { isClosed: true })).toMatchObject([
    { amountTetri: 7000, closedBy: { id: admin.id }, isClosable: false },
  ]);
  expect((await admin.callApi('GET /admin/actions')).items).toMatchObject([
    { action: 'refundClosed', targetName: 'Nino' },
  ]);
});

test('refuses a closure while an attempt is at the bank, and after it has succeeded', async ({
  server,
  scenario,
  payments,
}) => {
  const { admin, refund } = await createRejectedRefund(server, scenario);
  const { requestRefund } = payments;
  const errorCodes = [];
  payments.requestRefund = async (request) => {
    errorCodes.push(await closeRefund(admin, refund));
    return requestRefund(request);
  };
  await retryRefund(admin, refund);
  errorCodes.push(await closeRefund(admin, refund));

  expect(errorCodes).toEqual(['refund_not_closable', 'refund_already_completed']);
  expect(payments.listRefunds()).toEqual([{ paymentId: refund.id, amountTetri: 7000 }]);
  expect(await listRefunds(admin, { isClosed: true })).toEqual([]);
});

test('does not call the bank for an attempt that overlaps an earlier closure', async ({
  server,
  scenario,
  payments,
}) => {
  const { admin, refund } = await createRejectedRefund(server, scenario);
  const lock = await scenario.acquireRowLock('refunds', refund.refundId);
  const closure = closeRefund(admin, refund);
  await lock.waitForBlockedTransactions(1);
  const attempt = retryRefund(await scenario.createAdmin(), refund);
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();

  expect(await Promise.all([closure, attempt])).toEqual([undefined, { isCompleted: true }]);
  expect(payments.listRefunds()).toEqual([]);
});

test.for([
  ['is pending', () => Promise.resolve({ status: 'pending', providerRefundId: '1' })],
  ['has an unknown outcome', () => Promise.reject(new Error('timeout'))],
])(
  'refuses a closure if the attempt after a rejection %s',
  async ([, requestRefund], { server, scenario, payments }) => {
    const { admin, refund } = await createRejectedRefund(server, scenario);
    payments.requestRefund = requestRefund;
    await retryRefund(admin, refund);
    expect(await listRefunds(admin)).toMatchObject([{ isClosable: false }]);
    expect(await closeRefund(admin, refund)).toBe('refund_not_closable');
  },
);

test("sends a payment's later refund once its rejected one is closed", async ({
  server,
  scenario,
  clock,
  payments,
}) => {
  const admin = await scenario.createAdmin();
  const { coach, student, desk } = await createSettlementScenario(server, scenario);
  const lesson = await bookPaidLesson(scenario, student, coach.buildLesson());
  clock.setTime(buildTbilisiTime(FRIDAY, '09:00'));
  await cancelLesson(student, lesson);
  const { requestRefund } = payments;
  payments.requestRefund = () => Promise.resolve({ status: 'rejected' });
  const params = { orderId: lesson.id };
  await desk.sendClubRequest('PUT /clubs/:clubId/orders/:orderId/fee-waiver', { params });
  await coach.callApi('PUT /me/coach/orders/:orderId/fee-waiver', { params });
  await server.drainJobs();
  payments.requestRefund = requestRefund;

  const refunds = await listRefunds(admin);
  expect(refunds).toMatchObject([{ amountTetri: 5000 }]);
  await closeRefund(admin, refunds[0]);
  await server.drainJobs();
  expect(payments.listRefunds()).toEqual([{ paymentId: lesson.payment.id, amountTetri: 8000 }]);
});
