import { createFrontDesk } from './frontDesk.ts';
import { createMatchOnBooking, PRIVATE_MATCH } from './matches.ts';
import { buildAmount } from './orders.ts';

/** A quarter of the default booking's 70 GEL. */
export const SHARE_TETRI = 1750;

export const CARD_LINE = 'Goes back to your card: 17.50 ₾';
export const CREDIT_LINE = 'Returned to your credit: 17.50 ₾';
export const CASH_LINE = 'To be returned in person: 17.50 ₾';

export const sendSharePayment = (
  player,
  orderId,
  method = 'card',
  expectedAmountTetri = SHARE_TETRI,
) =>
  player.sendRequest('POST /orders/:orderId/payments', {
    params: { orderId },
    body: { method, scope: 'share', expectedAmountTetri },
  });

export const sendMove = (player, bookingId, body, headers?) =>
  player.sendRequest('PATCH /bookings/:bookingId', { params: { bookingId }, body, headers });

/** Creates Nino's unpaid booking on Friday at 18:00, and a private match on it with `friendCount` friends. */
export async function createSharedBooking(scenario, { friendCount = 3, ...clubOptions } = {}) {
  const { player: booker, ...frontDesk } = await createFrontDesk(scenario, clubOptions);
  const { club, desk } = frontDesk;
  const friends = await Promise.all(
    ['Mariam', 'Otar', 'Ivan']
      .slice(0, friendCount)
      .map((displayName) => scenario.createPlayer({ displayName })),
  );
  const { booking, ...match } = await createMatchOnBooking(
    club,
    [booker, ...friends],
    PRIVATE_MATCH,
  );
  const { id } = booking;

  /** For `credit`, the player first buys that much. */
  async function payShare(player, method = 'card', amountTetri = SHARE_TETRI) {
    if (method === 'credit')
      await desk.sellCredit(await scenario.linkCustomer(club, player), buildAmount(amountTetri));
    const response = ['card', 'credit'].includes(method)
      ? (await sendSharePayment(player, id, method, amountTetri)).body
      : await desk.recordPayment(id, { amountTetri, method, occupantIds: [player.id] });
    if (response.code) throw new Error(`paying a share failed: ${JSON.stringify(response)}`);
    if (method === 'card') await scenario.finalizePayment(response.payment.id);
  }
  return {
    ...frontDesk,
    id,
    booking,
    booker,
    friends,
    match,
    payShare,
    setDirectPayment: ({ id: occupantId }, isPaidDirectly = true, caller = booker) =>
      caller.sendRequest('PUT /orders/:orderId/shares/:occupantId', {
        params: { orderId: id, occupantId },
        body: { isPaidDirectly },
      }),
    /** Resolves to what each of `players` has paid and not had back. */
    listPaidAmounts: async (players = [booker, ...friends]) => {
      const { shares, transfers } = await desk.getOrder(id);
      const getPayerId = ({ shareId }) =>
        shareId ? shares.find((share) => share.id === shareId).occupantId : booker.id;
      return players.map((player) =>
        transfers
          .filter((transfer) => getPayerId(transfer) === player.id)
          .reduce((totalTetri, { amountTetri }) => totalTetri + amountTetri, 0),
      );
    },
  };
}

/** Resolves to the type and the lines after the first of the player's latest notification. */
export async function describeLatestNotification(player) {
  const [{ type, body }] = await player.listNotifications();
  return [type, ...body.replaceAll('\u00A0', ' ').split('\n').slice(1)];
}

/** The friends have paid by card, from credit and in cash. */
export async function createPaidShares(scenario, clubOptions?) {
  const booking = await createSharedBooking(scenario, clubOptions);
  for (const [index, method] of ['card', 'credit', 'cash'].entries())
    await booking.payShare(booking.friends[index], method);
  return booking;
}
