import { expect } from 'vitest';
import { createCreditCustomer } from '../support/credit.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildAmount, tryBookCourt } from '../support/orders.ts';
import { buildSlot } from '../support/slots.ts';

const CREDIT_SLOT = { startTime: '20:00', paymentMethod: 'credit' };

const listCredits = async (player) => (await player.callApi('GET /me/credits')).items;

test('spends credit from before the link at the desk, and in the app once staff confirm the link', async ({
  scenario,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  const { id, customerId } = await desk.createBooking({ customerPhone: player.phone });
  await desk.sellCredit(customerId, buildAmount(20_000));
  expect(await listCredits(player)).toEqual([]);
  expect(await tryBookCourt(player, club, CREDIT_SLOT)).toBe('insufficient_credit');
  expect((await desk.confirmLink(customerId)).code).toBe('customer_not_linked');

  await player.answerLinkRequest(customerId);
  await desk.recordPayment(id, buildAmount(7000, 'credit'));
  expect(await listCredits(player)).toMatchObject([
    { creditTetri: 13_000, needsLinkConfirmation: true },
  ]);
  expect(await tryBookCourt(player, club, CREDIT_SLOT)).toBe('insufficient_credit');

  expect((await desk.confirmLink(customerId, { expected: { phone: '+995555123456' } })).code).toBe(
    'value_changed',
  );
  await desk.confirmLink(customerId, { expected: { phone: player.phone } });
  expect((await desk.getCustomer(customerId)).needsLinkConfirmation).toBe(false);
  expect(await tryBookCourt(player, club, CREDIT_SLOT)).toBeUndefined();
});

test("keeps credit on a renumbered record, and its later returns from the new number's account", async ({
  scenario,
}) => {
  const { club, desk, player, customerId, getCredit } = await createCreditCustomer(scenario, 7000);
  const otherPlayer = await scenario.createPlayer();
  const change = { phone: otherPlayer.phone };
  expect(
    (await desk.updateCustomer(customerId, change, { 'confirmed-effects': 'none' })).effects,
  ).toContainEqual({ type: 'creditUnlinked', params: { creditTetri: 7000 } });

  const booking = await player.bookCourt(buildSlot(club), 'credit');
  await desk.updateCustomer(customerId, change);
  await scenario.linkCustomer(club, otherPlayer);
  await player.cancelBooking(booking.id);

  expect(await getCredit()).toBe(7000);
  expect(await listCredits(player)).toEqual([]);
  expect(await tryBookCourt(otherPlayer, club, CREDIT_SLOT)).toBe('insufficient_credit');
});

test.for([
  [0, false],
  [5000, true],
])(
  'merges a linked record into an unlinked one with %i tetri of credit',
  async ([creditTetri, needsLinkConfirmation], { scenario }) => {
    const {
      desk,
      customerId: duplicateId,
      purchase,
      getCredit,
    } = await createCreditCustomer(scenario);
    const { customerId } = await desk.createBooking();
    await desk.correctCredit(customerId, { creditTetri, reason: 'Gift' });

    expect(await desk.mergeCustomers(customerId, { duplicateId })).toMatchObject({
      creditTetri: 10_000 + creditTetri,
      needsLinkConfirmation,
    });
    await desk.cancelSale(purchase.id);
    expect(await getCredit(customerId)).toBe(creditTetri);
  },
);

test("names the credit in the deletion's preview, and keeps it on the anonymous record", async ({
  scenario,
}) => {
  const { club, desk, player, customerId } = await createCreditCustomer(scenario);
  await player.bookCourt(buildSlot(club), 'credit');
  const reference = customerId.slice(0, 8);
  expect((await player.callApi('GET /me/deletion-preview')).openAmounts).toEqual([
    { kind: 'credit', counterpartyName: club.name, amountTetri: 10_000, reference },
  ]);

  await player.callApi('DELETE /me');
  expect(await desk.searchCustomers()).toMatchObject([
    { id: customerId, name: null, creditTetri: 10_000 },
  ]);
});
