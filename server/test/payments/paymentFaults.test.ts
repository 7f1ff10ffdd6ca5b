import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/providerFixtures.ts';
import { buildSlot } from '../support/slots.ts';

const BAD_GATEWAY = { status: 502, body: 'Bad Gateway' };

test("keeps a retry's checkout when the first attempt fails after it", async ({
  scenario,
  mocks: { bank },
}) => {
  const [club, player] = await Promise.all([scenario.createClub(), scenario.createPlayer()]);
  const request = {
    body: buildSlot(club, { paymentMethod: 'card' }),
    headers: { 'idempotency-key': randomUUID() },
  };
  const delayedFault = Promise.withResolvers();
  bank.injectFault(delayedFault.promise, '/orders');
  const firstAttempt = player.sendRequest('POST /bookings', request);
  await expect.poll(() => bank.requests.at(-1)?.path).toContain('/orders');

  const booking = await player.callApi('POST /bookings', request);
  delayedFault.resolve(BAD_GATEWAY);
  await firstAttempt;
  await bank.finalizeOrder(booking.payment.id, { callbackCount: 0 });
  await scenario.runJobs();

  expect(await player.getBooking(booking.id)).toMatchObject({
    status: 'confirmed',
    payment: { status: 'paid' },
  });
});

test('answers a callback with 503 if the bank does not return the receipt', async ({
  scenario,
  mocks: { bank },
}) => {
  const [club, player] = await Promise.all([scenario.createClub(), scenario.createPlayer()]);
  const booking = await player.bookCourt(buildSlot(club), 'card');
  bank.injectFault(BAD_GATEWAY, '/receipt');

  expect(await bank.finalizeOrder(booking.payment.id)).toEqual([503]);
  await scenario.runJobs();
  expect((await player.getBooking(booking.id)).status).toBe('confirmed');
});
