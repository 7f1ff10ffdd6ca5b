import { buildSlot, buildTbilisiTime, FRIDAY } from './slots.ts';

const BOOKING_PATH = '/clubs/:clubId/bookings/:bookingId';
const ORDER_PATH = '/clubs/:clubId/orders/:orderId';
const CUSTOMER_PATH = '/clubs/:clubId/customers/:customerId';

/** Returns a `POST /clubs/:clubId/bookings` body. It takes the options of `buildSlot`. */
export function buildStaffBooking(club, options?) {
  return buildSlot(club, { customerName: 'Walk-in', ...options });
}

/** Returns a `POST /clubs/:clubId/court-blocks` body: by default every court on Friday evening. */
export function buildCourtBlock(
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

/** A `POST /clubs/:clubId/announcements` body for all of Friday. */
export const ANNOUNCEMENT = {
  date: FRIDAY,
  startMinute: 480,
  endMinute: 1560,
  text: 'The car park is closed',
};

/** Calls the front desk's routes as `staffMember`. Each method resolves to the response or its problem document. */
export function createDeskClient(club, staffMember) {
  async function sendClubRequest(routeKey, { params, ...input } = {}) {
    return (
      await staffMember.sendRequest(routeKey, { ...input, params: { clubId: club.id, ...params } })
    ).body;
  }
  const bindRoute = (idName) => (routeKey) => (id, body?, headers?) =>
    sendClubRequest(routeKey, { params: { [idName]: id }, body, headers });
  const bindBookingRoute = bindRoute('bookingId');
  const bindOrderRoute = bindRoute('orderId');
  const bindCustomerRoute = bindRoute('customerId');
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
    setNoShow: bindBookingRoute(`PUT ${BOOKING_PATH}/no-show`),
    cancelBooking: bindBookingRoute(`POST ${BOOKING_PATH}/cancellation`),
    paySeries: bindBookingRoute(`POST ${BOOKING_PATH}/series-payments`),
    /** By default: an hour on the first court, on Friday at 18:00. */
    getQuote: (query?) =>
      sendClubRequest('GET /clubs/:clubId/booking-quote', {
        query: {
          courtId: club.courts[0].id,
          date: FRIDAY,
          startMinute: 1080,
          durationMinutes: 60,
          ...query,
        },
      }),
    getOrder: bindOrderRoute('GET /orders/:orderId'),
    listOrders: async (query?) =>
      (await sendClubRequest('GET /clubs/:clubId/orders', { query })).items,
    recordPayment: bindOrderRoute(`POST ${ORDER_PATH}/desk-payments`),
    recordReturn: bindOrderRoute(`POST ${ORDER_PATH}/desk-returns`),
    reverseTransfer: (orderId, transferId, reason = 'Wrong booking', replacement?) =>
      sendClubRequest(`PUT ${ORDER_PATH}/transfers/:transferId/reversal`, {
        params: { orderId, transferId },
        body: { reason, replacement },
      }),
    waiveFee: bindOrderRoute(`PUT ${ORDER_PATH}/fee-waiver`),
    searchCustomers: async (body = {}) =>
      (await sendClubRequest('POST /clubs/:clubId/customer-searches', { body })).items,
    suggestCustomers: async (text) =>
      (await sendClubRequest('POST /clubs/:clubId/customer-suggestions', { body: { text } })).items,
    getCustomerTotals: () => sendClubRequest('GET /clubs/:clubId/customer-totals'),
    collectDebt: bindCustomerRoute(`POST ${CUSTOMER_PATH}/debt-payments`),
    writeOffDebts: (body, headers?) =>
      sendClubRequest('POST /clubs/:clubId/write-offs', { body, headers }),
    reverseWriteOff: bindOrderRoute(`DELETE ${ORDER_PATH}/write-off`),
    getCustomer: bindCustomerRoute(`GET ${CUSTOMER_PATH}`),
    updateCustomer: bindCustomerRoute(`PATCH ${CUSTOMER_PATH}`),
    mergeCustomers: bindCustomerRoute(`POST ${CUSTOMER_PATH}/merges`),
    sellCredit: bindCustomerRoute(`POST ${CUSTOMER_PATH}/credit-purchases`),
    correctCredit: bindCustomerRoute(`PUT ${CUSTOMER_PATH}/credit`),
    confirmLink: bindCustomerRoute(`PUT ${CUSTOMER_PATH}/link-confirmation`),
    listCreditEntries: bindCustomerRoute(`GET ${CUSTOMER_PATH}/credit-entries`),
    createProduct: (name = 'Racket rental', priceTetri = 1000) =>
      sendClubRequest('POST /clubs/:clubId/products', { body: { name, priceTetri } }),
    createCreditPackage: (amountTetri = 50_000, bonusTetri = 10_000) =>
      sendClubRequest('POST /clubs/:clubId/credit-packages', { body: { amountTetri, bonusTetri } }),
    setProductQuantity: (orderId, productId, quantity, expected?) =>
      sendClubRequest(`PUT ${ORDER_PATH}/products/:productId`, {
        params: { orderId, productId },
        body: { quantity, expected },
      }),
    sellProducts: (body, headers?) =>
      sendClubRequest('POST /clubs/:clubId/sales', { body, headers }),
    cancelSale: bindOrderRoute('POST /clubs/:clubId/sales/:orderId/cancellation'),
    createCourtBlock: (options?, headers?) =>
      sendClubRequest('POST /clubs/:clubId/court-blocks', {
        body: buildCourtBlock(club, options),
        headers,
      }),
    /** By default: Friday from 17:00 to 22:00. */
    previewCourtBlock: (courtIds, query?) =>
      sendClubRequest('GET /clubs/:clubId/court-block-preview', {
        query: {
          courtIds: courtIds.join(),
          startDate: FRIDAY,
          startMinute: 1020,
          endDate: FRIDAY,
          endMinute: 1320,
          ...query,
        },
      }),
    /** Describes each entry of `court` by its reason or kind, and its time. */
    describeCourt: async (date, court) =>
      (await sendClubRequest('GET /clubs/:clubId/calendar', { query: { date } })).entries
        .filter(({ courtId }) => courtId === court.id)
        .map(
          ({ kind, reason, startsAt, endsAt }) =>
            `${reason ?? kind} ${startsAt.slice(11, 16)}-${endsAt.slice(11, 16)}`,
        ),
    getShift: (query?) => sendClubRequest('GET /clubs/:clubId/shifts/current', { query }),
    getClosedShift: (shiftId, query?) =>
      sendClubRequest('GET /clubs/:clubId/shifts/:shiftId', { params: { shiftId }, query }),
    closeShift: (body?, headers?) =>
      sendClubRequest('POST /clubs/:clubId/shifts', {
        body: { countedCashTetri: 0, remainingCashTetri: 0, ...body },
        headers,
      }),
    getActivity: (query?) => sendClubRequest('GET /clubs/:clubId/activity', { query }),
    listCalls: () => sendClubRequest('GET /clubs/:clubId/calls'),
    sendAnnouncement: (body?, headers?) =>
      sendClubRequest('POST /clubs/:clubId/announcements', {
        body: { ...ANNOUNCEMENT, ...body },
        headers,
      }),
    getCourtBlock: bindRoute('blockId')('GET /clubs/:clubId/court-blocks/:blockId'),
    removeCourtBlock: (courtBlockId, query?) =>
      sendClubRequest('DELETE /clubs/:clubId/court-blocks/:blockId', {
        params: { blockId: courtBlockId },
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

export async function bookCourtByCard(scenario, player, slot) {
  const booking = await player.bookCourt(slot, 'card');
  await scenario.finalizePayment(booking.payment.id);
  return booking;
}
