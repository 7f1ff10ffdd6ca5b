import { buildSlot, buildTbilisiTime, FRIDAY } from './slots.ts';

const BOOKING_PATH = '/clubs/:clubId/bookings/:bookingId';

/** Returns a `POST /clubs/:clubId/bookings` body. It takes the options of `buildSlot`. */
export function buildStaffBooking(club, options?) {
  return buildSlot(club, { customerName: 'Walk-in', ...options });
}

/** Returns a `POST /clubs/:clubId/court-blocks` body: by default every court on Friday evening. */
export function buildBlock(
  club,
  { date = FRIDAY, startTime = '17:00', endTime = '22:00', ...overrides } = {},
) {
  return {
    courtIds: club.courts.map(({ id }) => id),
    startsAt: buildTbilisiTime(date, startTime),
    endsAt: buildTbilisiTime(date, endTime),
    reason: 'Rain',
    ...overrides,
  };
}

/** Calls the calendar's routes as `manager`. Each method resolves to the response or its problem document. */
export function createDeskClient(club, manager) {
  async function sendClubRequest(routeKey, { params, ...input } = {}) {
    return (
      await manager.sendRequest(routeKey, { ...input, params: { clubId: club.id, ...params } })
    ).body;
  }
  const bindBookingRoute = (routeKey) => (bookingId, body?, headers?) =>
    sendClubRequest(routeKey, { params: { bookingId }, body, headers });
  return {
    sendClubRequest,
    getDay: (date?) => sendClubRequest('GET /clubs/:clubId/calendar', { query: { date } }),
    createBooking: (options?, headers?) =>
      sendClubRequest('POST /clubs/:clubId/bookings', {
        body: buildStaffBooking(club, options),
        headers,
      }),
    getBooking: bindBookingRoute(`GET ${BOOKING_PATH}`),
    updateBooking: bindBookingRoute(`PATCH ${BOOKING_PATH}`),
    recordPayment: bindBookingRoute(`POST ${BOOKING_PATH}/desk-payments`),
    setNoShow: bindBookingRoute(`PUT ${BOOKING_PATH}/no-show`),
    cancelBooking: bindBookingRoute(`POST ${BOOKING_PATH}/cancellation`),
    createBlock: (options?, headers?) =>
      sendClubRequest('POST /clubs/:clubId/court-blocks', {
        body: buildBlock(club, options),
        headers,
      }),
    liftBlock: (blockId, query?) =>
      sendClubRequest('DELETE /clubs/:clubId/court-blocks/:blockId', {
        params: { blockId },
        query,
      }),
  };
}

/** Creates a club with a manager named Maia and a player named Nino. */
export async function createFrontDesk(scenario, clubOptions?) {
  const club = await scenario.createClub(clubOptions);
  const manager = await scenario.createManager(club, { displayName: 'Maia' });
  const player = await scenario.createPlayer({ displayName: 'Nino' });
  return { club, manager, player, desk: createDeskClient(club, manager) };
}

export async function bookByCard(scenario, player, slot) {
  const booking = await player.bookCourt(slot, 'card');
  await scenario.settlePayment(booking.payment.id);
  return booking;
}
