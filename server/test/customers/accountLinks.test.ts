import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildSlot } from '../support/slots.ts';

const listBookingIds = async (player) =>
  (await player.callApi('GET /bookings')).items.map(({ id }) => id);
const listLinkRequests = async (player) => (await player.callApi('GET /me/link-requests')).items;

/** Staff have booked for "Dato", with the number of the front desk's player. */
async function createUnlinkedBooking(scenario) {
  const frontDesk = await createFrontDesk(scenario);
  const booking = await frontDesk.desk.createBooking({
    customerName: 'Dato',
    customerPhone: frontDesk.player.phone,
  });
  return { ...frontDesk, booking, customerId: booking.customerId };
}

test("shows an account only the club and the next booking's time until it claims the record", async ({
  scenario,
}) => {
  const { club, desk, player, booking, customerId } = await createUnlinkedBooking(scenario);
  const nextBooking = await desk.createBooking({ customerId, startTime: '10:00' });
  await desk.updateBooking(booking.id, { durationMinutes: 90 });
  expect(await listLinkRequests(player)).toEqual([
    { customerId, clubName: club.name, startsAt: nextBooking.startsAt },
  ]);
  expect(await listBookingIds(player)).toEqual([]);
  for (const sendRequest of [player.getBooking, player.getOrder, player.cancelBooking])
    await expect(sendRequest(booking.id)).rejects.toThrow('not_found');
  const notifications = await player.listNotifications();
  expect(new Set(notifications.map(({ type }) => type))).toEqual(
    new Set(['bookings.linkRequested']),
  );
  expect(JSON.stringify([notifications, await player.callApi('GET /me/export')])).not.toContain(
    'Dato',
  );

  await (await scenario.createPlayer()).answerLinkRequest(customerId);
  expect((await desk.getCustomer(customerId)).isLinked).toBe(false);
  await player.answerLinkRequest(customerId);
  expect(await listBookingIds(player)).toEqual([nextBooking.id, booking.id]);
  expect(await listLinkRequests(player)).toEqual([]);
});

test('links the record when its number books in the app', async ({ scenario }) => {
  const { club, desk, player, booking, customerId } = await createUnlinkedBooking(scenario);
  const { id } = await player.bookCourt(buildSlot(club, { startTime: '20:00' }));
  expect(await listBookingIds(player)).toEqual([booking.id, id]);
  expect(await desk.searchCustomers()).toMatchObject([
    { id: customerId, name: 'Dato', isLinked: true },
  ]);
});

test('removes a number whose owner rejects the link request, keeps the booking, and tells staff once', async ({
  scenario,
}) => {
  const { club, desk, manager, player, booking, customerId } =
    await createUnlinkedBooking(scenario);
  const receptionist = await scenario.createReceptionist(club);
  for (const isMine of [false, false, true]) await player.answerLinkRequest(customerId, isMine);

  expect(await desk.getBooking(booking.id)).toMatchObject({
    status: 'confirmed',
    customerName: 'Dato',
    customerPhone: null,
  });
  expect(await listBookingIds(player)).toEqual([]);
  for (const member of [manager, receptionist]) {
    const notifications = await member.listNotifications();
    expect(notifications).toMatchObject([{ type: 'clubs.wrongNumber' }]);
    expect(JSON.stringify(notifications)).not.toContain('Nino');
  }
});

test('gives staff the same responses for a number with an account as for one without', async ({
  scenario,
}) => {
  async function readStaffResponses(customerPhone) {
    const { desk } = await createFrontDesk(scenario);
    const booking = await desk.createBooking({ customerPhone });
    const responses = [
      booking,
      await desk.searchCustomers({ text: customerPhone }),
      await desk.getOrder(booking.id),
      await desk.createCourtBlock(),
      await desk.updateCustomer(booking.customerId, { isBanned: true }),
    ];
    return JSON.stringify(responses)
      .replaceAll(customerPhone, 'PHONE')
      .replaceAll(/[\da-f-]{36}/g, 'ID');
  }
  const { phone } = await scenario.createPlayer({ telegramId: '1' });
  const responses = await readStaffResponses(phone);
  expect(responses).toContain('"needsCall":true');
  expect(responses).toBe(await readStaffResponses('+995555123456'));
});

test('sends a corrected number one link request', async ({ scenario }) => {
  const { desk, customerId } = await createUnlinkedBooking(scenario);
  const customer = await scenario.createPlayer();
  await desk.updateCustomer(customerId, { phone: customer.phone });
  expect(await customer.listNotifications()).toMatchObject([{ type: 'bookings.linkRequested' }]);
});

test('unlinks a renumbered record, and leaves the player the bookings that they made', async ({
  scenario,
}) => {
  const { club, desk, player, booking, customerId } = await createUnlinkedBooking(scenario);
  const otherPlayer = await scenario.createPlayer();
  const { id } = await player.bookCourt(buildSlot(club, { startTime: '20:00' }));
  expect((await desk.updateCustomer(customerId, { phone: player.phone.slice(4) })).isLinked).toBe(
    true,
  );
  expect((await desk.updateCustomer(customerId, { phone: otherPlayer.phone })).isLinked).toBe(
    false,
  );

  await otherPlayer.answerLinkRequest(customerId);
  expect([await listBookingIds(player), await listBookingIds(otherPlayer)]).toEqual([
    [id],
    [booking.id],
  ]);
});

test('takes only the number from an unlinked record when its owner deletes their account', async ({
  scenario,
}) => {
  const { desk, player, booking } = await createUnlinkedBooking(scenario);
  expect((await player.callApi('GET /me/deletion-preview')).counts.bookings).toBe(0);
  await player.callApi('DELETE /me');
  expect(await desk.getBooking(booking.id)).toMatchObject({
    status: 'confirmed',
    dueTetri: 7000,
    customerName: 'Dato',
    customerPhone: null,
  });
});
