import { bookCourtByCard } from './frontDesk.ts';
import { buildSlot } from './slots.ts';

export const buildUserInput = ({ id: userId }, params?) => ({ params: { userId, ...params } });

export const createComplaint = (reporter, player, body?, headers?) =>
  reporter.sendRequest('POST /players/:userId/reports', {
    ...buildUserInput(player),
    body: { reason: 'abuse', ...body },
    headers,
  });

/** Returns the id of a 70 GEL payment whose first refund attempt the provider has rejected. */
export async function createFailingRefund(server, scenario, club, player) {
  const { paymentProvider } = server.dependencies;
  const { requestRefund } = paymentProvider;
  const booking = await bookCourtByCard(scenario, player, buildSlot(club));
  paymentProvider.requestRefund = () => Promise.resolve({ status: 'rejected' });
  await player.cancelBooking(booking.id);
  await server.drainJobs();
  paymentProvider.requestRefund = requestRefund;
  return booking.payment.id;
}
