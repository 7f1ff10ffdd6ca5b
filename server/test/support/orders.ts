import { createFrontDesk } from './frontDesk.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from './slots.ts';

/** After the free-cancellation deadline of Friday's default booking and lesson, and before their start. */
export const LATE_TIME = buildTbilisiTime(FRIDAY, '09:00');

export const buildAmount = (amountTetri, method = 'cash') => ({ amountTetri, method });

export const listCharges = ({ charges }) =>
  charges.map(({ kind, amountTetri }) => [kind, amountTetri]);

export const listTransfers = ({ transfers }) =>
  transfers.map(({ kind, method, amountTetri }) => [kind, method, amountTetri]);

/** Creates a front desk whose player has booked Friday at 18:00 for 70 GEL, and has not paid. */
export async function createUnpaidBooking(scenario, clubOptions?) {
  const frontDesk = await createFrontDesk(scenario, clubOptions);
  const { id, startsAt, endsAt } = await frontDesk.player.bookCourt(buildSlot(frontDesk.club));
  return { ...frontDesk, id, startsAt, endsAt };
}

/** Pays the order's amount due by card, and returns the payment's id. */
export async function payByCard(scenario, payer, orderId, amountTetri) {
  const { id } = await payer.openCheckout(orderId, amountTetri);
  await scenario.finalizePayment(id);
  return id;
}

/** Resolves to the error code of a refused cash booking, or to `undefined`. */
export const tryBookCourt = async (player, club, options?) =>
  (await player.sendRequest('POST /bookings', { body: buildSlot(club, options) })).error?.code;
